import type { EntityRecord, EntityValues } from '../../../src/domain/entities/registry';
import type { ImportedEntity } from '../../../src/domain/import/importProtocol';

export interface StoredRecord<Name extends ImportedEntity> {
  current: EntityRecord<Name>;
  /** What earlier lists said about the record. Undefined if none named it. */
  imported?: Partial<EntityValues<Name>>;
}

export interface StoredProperty extends StoredRecord<'property'> {
  units: EntityRecord<'unit'>[];
  contacts: StoredRecord<'contact'>[];
  installations: StoredRecord<'installation'>[];
}
