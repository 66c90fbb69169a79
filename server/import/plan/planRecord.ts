import { randomUUID } from 'node:crypto';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import type { ImportedEntity, ImportOutcome } from '../../../src/domain/import/importProtocol';
import { listChangedFields } from '../../../src/domain/sync/recordValues';
import { computeChanges } from './computeChanges';
import type { StoredRecord } from './storedRecords';

export interface PlannedRecord {
  entity: ImportedEntity | 'unit';
  id: string;
  outcome: ImportOutcome;
  /** All values of a new record, or the changed ones of a stored record. */
  values: UntypedValues;
  /** What to remember for the next import. Undefined if the list says nothing new. */
  importedValues?: UntypedValues;
  /** Set for a record that only holds a value of a listed one, and is not counted. */
  isAuxiliary?: boolean;
}

export function planRecord<Name extends PlannedRecord['entity']>(
  entity: Name,
  input: object,
  stored: StoredRecord<Name> | undefined,
): PlannedRecord {
  const entries = Object.entries(input).filter(([, value]) => value !== undefined && value !== '');
  const listed: UntypedValues = Object.fromEntries(entries);
  if (!stored) {
    const id = randomUUID();
    return { entity, id, outcome: 'created', values: { ...input }, importedValues: listed };
  }
  const { id } = stored.current;
  if (stored.isDeleted) return { entity, id, outcome: 'skipped', values: {} };
  const imported: UntypedValues = stored.imported ?? {};
  const values = computeChanges(listed, stored.current, imported);
  const hasNewValues = listChangedFields(imported, listed).length > 0;
  return {
    entity,
    id,
    outcome: Object.keys(values).length > 0 ? 'updated' : 'unchanged',
    values,
    importedValues: hasNewValues ? { ...imported, ...listed } : undefined,
  };
}
