import {
  findRecord,
  listPropertyRecords,
  type PropertyChildName,
} from '../database/queries/records';
import type { EntityName, EntityRecord } from '../domain/entities/registry';
import { useLocalQuery } from './useLocalQuery';

/** Undefined while it loads; null without an `id` or if the record is not on this device. */
export function useRecord<Name extends EntityName>(
  entity: Name,
  id: string | null | undefined,
): EntityRecord<Name> | null | undefined {
  const record = useLocalQuery(findRecord<Name>, entity, id);
  return id == null ? null : record;
}

export function usePropertyRecords<Name extends PropertyChildName>(
  entity: Name,
  propertyId: string,
): EntityRecord<Name>[] | undefined {
  return useLocalQuery(listPropertyRecords<Name>, entity, propertyId);
}
