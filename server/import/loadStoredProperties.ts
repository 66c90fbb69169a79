import { sql } from 'kysely';
import { groupItems } from '../../src/domain/collections/groupItems';
import type { EntityName, EntityRecord, EntityValues } from '../../src/domain/entities/registry';
import type { ServerDatabase } from '../database/database';
import { matchAny, selectRecords } from '../sync/recordQueries';
import type { StoredProperty, StoredRecord } from './plan/storedRecords';

export async function loadProperties(
  db: ServerDatabase,
  districtId: string,
): Promise<StoredRecord<'property'>[]> {
  const query = selectRecords(db, 'property').where('districtId', '=', districtId);
  return [
    ...(await addImportedValues<'property'>(db, await query.execute())),
    ...(await loadDeletedRecords(db, 'property', 'districtId', [districtId])),
  ];
}

/** Returns `properties` with their flats, contacts, installations and decrees, by id. */
export async function loadChildren(
  db: ServerDatabase,
  properties: StoredRecord<'property'>[],
): Promise<Map<string, StoredProperty>> {
  const propertyIds = properties.map(({ current }) => current.id);
  const unitGroups = await loadByProperty(db, 'unit', propertyIds);
  const contactGroups = await loadByProperty(db, 'contact', propertyIds);
  const installationGroups = await loadByProperty(db, 'installation', propertyIds);
  const decrees = await selectRecords(db, 'decree')
    .where('propertyId', '=', matchAny(propertyIds))
    .execute();
  const decreeGroups = groupItems(decrees, ({ propertyId }) => propertyId);
  return new Map(
    properties.map((property) => {
      const { id } = property.current;
      const children = {
        units: unitGroups.get(id) ?? [],
        contacts: contactGroups.get(id) ?? [],
        installations: installationGroups.get(id) ?? [],
        decrees: decreeGroups.get(id) ?? [],
      };
      return [id, { ...property, ...children }];
    }),
  );
}

async function loadByProperty<Name extends 'unit' | 'contact' | 'installation'>(
  db: ServerDatabase,
  entity: Name,
  propertyIds: string[],
): Promise<Map<string, StoredRecord<Name>[]>> {
  const records = await selectRecords(db, entity)
    .where(sql<boolean>`"propertyId" = ${matchAny(propertyIds)}`)
    .orderBy(sql`id`)
    .execute();
  // The deleted ones last, so that each matching rule prefers a record that exists.
  const storedRecords = [
    ...(await addImportedValues<Name>(db, records as EntityRecord<Name>[])),
    ...(await loadDeletedRecords(db, entity, 'propertyId', propertyIds)),
  ];
  return groupItems(storedRecords, ({ current }) => String(current.propertyId));
}

async function loadDeletedRecords<Name extends EntityName>(
  db: ServerDatabase,
  entity: Name,
  ownerColumn: 'districtId' | 'propertyId',
  ownerIds: string[],
): Promise<StoredRecord<Name>[]> {
  const rows = await db
    .selectFrom('tombstone')
    .select(['recordId', 'values'])
    .where('entity', '=', entity)
    .where(ownerColumn, '=', matchAny(ownerIds))
    .execute();
  const records = rows.map(
    ({ recordId, values }) => ({ ...values, id: recordId }) as EntityRecord<Name>,
  );
  const storedRecords = await addImportedValues<Name>(db, records);
  return storedRecords.flatMap((stored) => (stored.imported ? { ...stored, isDeleted: true } : []));
}

async function addImportedValues<Name extends EntityName>(
  db: ServerDatabase,
  records: EntityRecord<Name>[],
): Promise<StoredRecord<Name>[]> {
  const rows = await db
    .selectFrom('importedRecord')
    .select(['recordId', 'values'])
    .where('recordId', '=', matchAny(records.map(({ id }) => id)))
    .execute();
  const valuesById = new Map(rows.map(({ recordId, values }) => [recordId, values]));
  return records.map((current) => ({
    current,
    imported: valuesById.get(current.id) as Partial<EntityValues<Name>> | undefined,
  }));
}
