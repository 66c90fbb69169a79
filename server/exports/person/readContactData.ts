import { sql } from 'kysely';
import { isSameName } from '../../../src/domain/documents/addressee';
import type { EntityRecord } from '../../../src/domain/entities/registry';
import {
  PERSONAL_ENTITIES,
  selectPersonRecords,
  type PersonalRecords,
} from '../../../src/domain/personExport/personRecords';
import type { ExportedEntity } from '../../../src/domain/personExport/personTables';
import { selectRecords } from '../../sync/recordQueries';
import { createRecordReader } from '../../sync/recordReader';
import type { ArchiveJob } from '../archiveJob';

type Contact = EntityRecord<'contact'>;

interface ContactData {
  property: EntityRecord<'property'>;
  /** With the neighbours' records. */
  house: PersonalRecords;
  /** Those about the contact. */
  records: { [Name in ExportedEntity]?: EntityRecord<Name>[] };
}

export async function readContactData(job: ArchiveJob, contact: Contact): Promise<ContactData> {
  const readRecords = createRecordReader(job.snapshot, job.districtId);
  const lists: [string, unknown[]][] = [];
  for (const entity of PERSONAL_ENTITIES) {
    lists.push([entity, await readRecords(entity, { propertyId: [contact.propertyId] })]);
  }
  const house = Object.fromEntries(lists) as PersonalRecords;
  const property = await selectRecords(job.snapshot, 'property')
    .where('id', '=', contact.propertyId)
    .executeTakeFirstOrThrow();
  const { earlierStates, renamedAt } = await readContactHistory(job, contact);
  const records = selectPersonRecords(house, contact, renamedAt);
  const bookings = await readBankBookings(job, records.payment ?? []);
  return {
    property,
    house,
    records: {
      ...records,
      property: [property],
      // A new owner is often typed over the old one, whose details the earlier states then hold.
      contact: renamedAt ? [contact] : [contact, ...earlierStates],
      bankBooking: bookings.filter(({ name }) => isSameName(name, contact.name)),
    },
  };
}

/** `earlierStates` are newest first. `renamedAt` is the last change of the name. */
async function readContactHistory(
  { snapshot }: ArchiveJob,
  contact: Contact,
): Promise<{ earlierStates: Contact[]; renamedAt: string | null }> {
  const changes = await snapshot
    .selectFrom('history')
    .select(['version', 'earlierValues', 'changedAt'])
    .where('entity', '=', 'contact')
    .where('recordId', '=', contact.id)
    .where('action', '=', 'update')
    .orderBy('version', 'desc')
    .execute();
  const earlierStates: Contact[] = [];
  for (const { version, earlierValues } of changes) {
    const laterState = earlierStates.at(-1) ?? contact;
    earlierStates.push({ ...laterState, ...earlierValues, version: version - 1 });
  }
  const renaming = changes.find(({ earlierValues }) => 'name' in earlierValues);
  return { earlierStates, renamedAt: renaming?.changedAt.toISOString() ?? null };
}

function readBankBookings(
  { snapshot, districtId }: ArchiveJob,
  payments: readonly EntityRecord<'payment'>[],
): Promise<EntityRecord<'bankBooking'>[]> {
  const paymentIds = payments.map(({ id }) => id);
  return selectRecords(snapshot, 'bankBooking')
    .where('districtId', '=', districtId)
    .where(sql<boolean>`"paymentIds"::jsonb ?| ${paymentIds}`)
    .execute();
}
