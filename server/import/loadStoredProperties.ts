import type { EntityRecord, EntityValues } from '../../src/domain/entities/registry';
import type { ImportedEntity } from '../../src/domain/import/importProtocol';
import type { ServerDatabase } from '../database/database';
import { matchAny, selectRecords } from '../sync/recordQueries';
import { groupBy } from './plan/groupBy';
import type { StoredProperty, StoredRecord } from './plan/storedRecords';

export async function loadProperties(
  db: ServerDatabase,
  districtId: string,
): Promise<StoredRecord<'property'>[]> {
  const query = selectRecords(db, 'property').where('districtId', '=', districtId);
  return addImportedValues<'property'>(db, await query.execute());
}

/** Returns `properties` with their flats, contacts and installations, by id. */
export async function loadChildren(
  db: ServerDatabase,
  properties: StoredRecord<'property'>[],
): Promise<Map<string, StoredProperty>> {
  const propertyIds = matchAny(properties.map(({ current }) => current.id));
  const units = await selectRecords(db, 'unit').where('propertyId', '=', propertyIds).execute();
  const contacts = await addImportedValues<'contact'>(
    db,
    await selectRecords(db, 'contact')
      .where('propertyId', '=', propertyIds)
      .orderBy('id')
      .execute(),
  );
  const installations = await addImportedValues<'installation'>(
    db,
    await selectRecords(db, 'installation')
      .where('propertyId', '=', propertyIds)
      .orderBy('id')
      .execute(),
  );

  const unitGroups = groupBy(units, (unit) => unit.propertyId);
  const contactGroups = groupBy(contacts, ({ current }) => current.propertyId);
  const installationGroups = groupBy(installations, ({ current }) => current.propertyId);
  return new Map(
    properties.map((property) => {
      const { id } = property.current;
      const children = {
        units: unitGroups.get(id) ?? [],
        contacts: contactGroups.get(id) ?? [],
        installations: installationGroups.get(id) ?? [],
      };
      return [id, { ...property, ...children }];
    }),
  );
}

async function addImportedValues<Name extends ImportedEntity>(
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
