import type { EntityName, EntityRecord, EntityValues } from '../../../src/domain/entities/registry';

export interface StoredRecord<Name extends EntityName> {
  current: EntityRecord<Name>;
  /** What earlier lists said about the record. Undefined if none named it. */
  imported?: Partial<EntityValues<Name>>;
  /** A list named it, and it was deleted in the app since. `current` holds its last values. */
  isDeleted?: boolean;
}

export interface StoredProperty extends StoredRecord<'property'> {
  units: StoredRecord<'unit'>[];
  contacts: StoredRecord<'contact'>[];
  installations: StoredRecord<'installation'>[];
  decrees: EntityRecord<'decree'>[];
}

export function listLiveRecords<Name extends EntityName>(
  records: StoredRecord<Name>[],
): EntityRecord<Name>[] {
  return records.filter(({ isDeleted }) => !isDeleted).map(({ current }) => current);
}
