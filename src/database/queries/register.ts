import { formatAddress, formatStreetLine } from '../../domain/addresses/addressFormat';
import { buildRecipient, listAddressLines } from '../../domain/documents/parties';
import type { EntityRecord } from '../../domain/entities/registry';
import { buildHouseBook } from '../../domain/register/houseBook';
import { readHouseRecords } from '../../domain/register/houseRecords';
import type { HouseBook } from '../../domain/register/registerEntry';
import type { RegisterYear } from '../../domain/register/registerYear';
import { listFieldValues } from '../../domain/sync/recordReader';
import { sortNaturally } from '../../domain/text/naturalOrder';
import type { Database } from '../schema';
import { createRecordReader } from './recordReader';
import { findRecord, listRecords } from './records';

export type Closing = EntityRecord<'registerClosing'> & { userName: string };

export interface Attachment {
  id: string;
  title: string;
  streetLine: string;
}

export interface SameNameContact extends Pick<EntityRecord<'contact'>, 'id' | 'role'> {
  propertyAddress: string;
  /** The name with the postal address. */
  postalLine: string;
  /** It has the name and the postal address of the contact that was asked for. */
  isSamePerson: boolean;
}

export function listClosings(db: Database): Promise<Closing[]> {
  return db
    .selectFrom('registerClosing')
    .leftJoin('user', 'user.id', 'registerClosing.userId')
    .selectAll('registerClosing')
    .select(({ fn, val }) => fn.coalesce('user.name', val('')).as('userName'))
    .execute();
}

/** The district's own houses, in the order of their addresses. */
export async function listRegisteredPropertyIds(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('property')
    .select('id')
    .where('foreignDecree', 'is', null)
    .orderBy('sortKey')
    .execute();
  return rows.map(({ id }) => id);
}

export async function hasWorkInYear(db: Database, year: number): Promise<boolean> {
  const entry = await db
    .selectFrom('workEntry')
    .select('id')
    .where('date', 'like', `${year}-%`)
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

/** The book as the records state it today; null if the district has no such house. */
export async function findCurrentBook(
  db: Database,
  propertyId: string,
  year: RegisterYear,
): Promise<HouseBook | null> {
  const houses = await readHouseRecords(createRecordReader(db), [propertyId], year);
  const house = houses.get(propertyId);
  return house ? buildHouseBook(house, year) : null;
}

/** The PDFs that users have attached to the district's own houses. */
export async function listAttachments(db: Database): Promise<Attachment[]> {
  const rows = await db
    .selectFrom('document')
    .innerJoin('property', 'property.id', 'document.propertyId')
    .select(['document.id', 'document.title', 'property.street', 'property.houseNo'])
    .where('document.kind', '=', 'other')
    .where('property.foreignDecree', 'is', null)
    .orderBy('property.sortKey')
    .execute();
  return rows.map((row) => ({ id: row.id, title: row.title, streetLine: formatStreetLine(row) }));
}

/** The contact, and all others with its name. One person has a contact for each house and role. */
export async function listSameNameContacts(
  db: Database,
  contactId: string,
): Promise<SameNameContact[]> {
  const person = await findRecord(db, 'contact', contactId);
  if (!person) return [];
  const contacts = await db
    .selectFrom('contact')
    .selectAll()
    .where((eb) => eb.or({ sortKey: person.sortKey, name: person.name }))
    .execute();
  const properties = await listRecords(db, 'property', listFieldValues(contacts, 'propertyId'));
  const sameNameContacts = sortNaturally(properties, formatAddress).flatMap((property) =>
    contacts
      .filter(({ propertyId }) => propertyId === property.id)
      .map((contact) => ({
        id: contact.id,
        role: contact.role,
        propertyAddress: formatAddress(property),
        postalLine: listAddressLines(buildRecipient(contact, property)).join(', '),
      })),
  );
  const ownLine = sameNameContacts.find(({ id }) => id === contactId)?.postalLine;
  return sameNameContacts.map((item) => ({ ...item, isSamePerson: item.postalLine === ownLine }));
}
