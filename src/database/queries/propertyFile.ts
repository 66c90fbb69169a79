import type { EntityRecord } from '../../domain/entities/registry';
import { sortNaturally } from '../../domain/text/naturalOrder';
import type { Database } from '../schema';
import { listContacts } from './contacts';
import { listDefects } from './findings';
import { listCustomerNotes } from './notices';
import { findRecord, listPropertyRecords } from './records';
import { listUnits } from './units';
import { getUserNames } from './users';

export interface PropertyFile {
  property: EntityRecord<'property'>;
  /** By user id. */
  userNames: Partial<Record<string, string>>;
  /** The one to ring for comes first. */
  contacts: EntityRecord<'contact'>[];
  units: EntityRecord<'unit'>[];
  /** By flat and location; the decommissioned ones last. */
  installations: EntityRecord<'installation'>[];
  appointments: EntityRecord<'appointment'>[];
  visits: EntityRecord<'visit'>[];
  /** The open ones first. */
  defects: EntityRecord<'defect'>[];
  /** Oldest first. */
  customerNotes: EntityRecord<'noticeReply'>[];
}

/** One result, so that a property's screens appear in one piece and share one cache entry. */
export async function findPropertyFile(
  db: Database,
  propertyId: string,
): Promise<PropertyFile | null> {
  // Queued together, so that they overlap and no write runs between them.
  const [
    property,
    userNames,
    contacts,
    units,
    installations,
    appointments,
    visits,
    defects,
    customerNotes,
  ] = await Promise.all([
    findRecord(db, 'property', propertyId),
    getUserNames(db),
    listContacts(db, propertyId),
    listUnits(db, propertyId),
    listPropertyRecords(db, 'installation', propertyId),
    listPropertyRecords(db, 'appointment', propertyId),
    listPropertyRecords(db, 'visit', propertyId),
    listDefects(db, propertyId),
    listCustomerNotes(db, propertyId),
  ]);
  if (!property) return null;
  return {
    property,
    userNames,
    contacts,
    units,
    installations: sortInstallations(installations, units),
    appointments,
    visits,
    defects,
    customerNotes,
  };
}

export function sortInstallations(
  installations: readonly EntityRecord<'installation'>[],
  units: readonly EntityRecord<'unit'>[],
): EntityRecord<'installation'>[] {
  return sortNaturally(installations, (installation) => {
    const unitNumber = units.findIndex((unit) => unit.id === installation.unitId) + 1;
    return `${installation.decommissionedOn ? 1 : 0} ${unitNumber} ${installation.location ?? ''}`;
  });
}
