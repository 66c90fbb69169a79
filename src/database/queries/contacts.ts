import { sql } from 'kysely';
import type { EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';
import { listUnits } from './units';

/** Orders a property's contacts so that the one to ring for at the door comes first. */
export const DOOR_CONTACT_ORDER = sql`
  "contact"."unitId" is not null,
  case "contact"."role" when 'operator' then 0 when 'tenant' then 1 when 'manager' then 2 else 3 end,
  "contact"."sortKey"`;

export function listContacts(
  db: Database,
  ...propertyIds: string[]
): Promise<EntityRecord<'contact'>[]> {
  return db
    .selectFrom('contact')
    .selectAll()
    .where('propertyId', 'in', propertyIds)
    .orderBy(DOOR_CONTACT_ORDER)
    .execute();
}

/** What `findAddressee` chooses from. */
export async function loadAddressBook(
  db: Database,
  propertyId: string,
): Promise<{ contacts: EntityRecord<'contact'>[]; units: EntityRecord<'unit'>[] }> {
  return { contacts: await listContacts(db, propertyId), units: await listUnits(db, propertyId) };
}
