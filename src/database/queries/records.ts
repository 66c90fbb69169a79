import type { EntityName, EntityRecord, EntityTables } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';
import type { Database } from '../schema';
import { buildValueList } from '../sync/recordRows';

/** The entities whose records belong to a property. */
export type PropertyChildName = {
  [Name in EntityName]: 'propertyId' extends keyof EntityTables[Name] ? Name : never;
}[EntityName];

export async function findRecord<Name extends EntityName>(
  db: Database,
  entity: Name,
  id: string | null | undefined,
): Promise<EntityRecord<Name> | null> {
  if (id == null) return null;
  const record = await db
    .selectFrom<EntityName>(entity)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return (record ?? null) as EntityRecord<Name> | null;
}

export async function getRecord<Name extends EntityName>(
  db: Database,
  entity: Name,
  id: string,
): Promise<EntityRecord<Name>> {
  const record = await findRecord(db, entity, id);
  if (!record) throw new AppError('recordNotFound', `${entity} ${id} is not on this device`);
  return record;
}

/** Those of the records `ids` that are on this device, in no particular order. */
export async function listRecords<Name extends EntityName>(
  db: Database,
  entity: Name,
  ids: string[],
): Promise<EntityRecord<Name>[]> {
  const records = await db
    .selectFrom<EntityName>(entity)
    .selectAll()
    .where('id', 'in', buildValueList(ids))
    .execute();
  return records as unknown as EntityRecord<Name>[];
}

export async function listPropertyRecords<Name extends PropertyChildName>(
  db: Database,
  entity: Name,
  ...propertyIds: string[]
): Promise<EntityRecord<Name>[]> {
  const records = await db
    .selectFrom<PropertyChildName>(entity)
    .selectAll()
    .where('propertyId', 'in', propertyIds)
    .execute();
  return records as unknown as EntityRecord<Name>[];
}
