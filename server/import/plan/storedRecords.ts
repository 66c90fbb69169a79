import type { EntityName, EntityRecord, EntityValues } from '../../../src/domain/entities/registry';

export interface StoredRecord<Name extends EntityName> {
  current: EntityRecord<Name>;
  /** What earlier lists said about the record. Undefined if none named it. */
  imported?: Partial<EntityValues<Name>>;
}

export interface StoredProperty extends StoredRecord<'property'> {
  units: StoredRecord<'unit'>[];
  contacts: StoredRecord<'contact'>[];
  installations: StoredRecord<'installation'>[];
}
