import type { EntityRecord } from '../../domain/entities/registry';
import { sortNaturally } from '../../domain/text/naturalOrder';
import type { Database } from '../schema';
import { listPropertyRecords } from './records';

export async function listUnits(
  db: Database,
  ...propertyIds: string[]
): Promise<EntityRecord<'unit'>[]> {
  return sortNaturally(await listPropertyRecords(db, 'unit', ...propertyIds), (unit) => unit.label);
}
