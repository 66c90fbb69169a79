import { field } from '../../../src/domain/entities/fields';
import { getEntity, type EntityName } from '../../../src/domain/entities/registry';
import { uuidSchema } from '../../../src/domain/entities/schemas';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import type { RecordReference } from '../../../src/domain/sync/protocol';
import { getPropertyId } from '../../../src/domain/sync/recordValues';
import { getPackedColumnName } from '../recordQueries';
import type { Audience, Recovery, WriteAction } from '../tables';

/** A record or its tombstone, as the write path sees it. */
export interface RecordState extends RecordReference {
  districtId: string;
  audience: Audience;
  version: number;
  updatedAt: string;
  values: UntypedValues;
  /** Null unless the record is deleted. */
  deletedWithId: string | null;
}

/** A step from one state of a record to the next. With an equal version it only restamps. */
export interface Transition {
  before: RecordState | null;
  after: RecordState;
  recovery: Recovery | null;
}

const MAX_VERSION = 2 ** 31 - 1;
const userIdSchema = field.userId().schema;

export function isRecordId(entity: EntityName, value: unknown): value is string {
  const schema = entity === 'user' ? userIdSchema : uuidSchema;
  return typeof value === 'string' && schema.isValidSync(value, { disableStackTrace: true });
}

export function isVersion(value: unknown): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= MAX_VERSION;
}

export function buildRecordKey({ entity, recordId }: RecordReference): string {
  return `${entity}/${recordId}`;
}

export function isDeleted(state: RecordState): boolean {
  return state.deletedWithId !== null;
}

export function getStatePropertyId({ entity, recordId, values }: RecordState): string | null {
  return getPropertyId(entity, recordId, values);
}

/** Null if the transition only restamps the record. */
export function getWriteAction({ before, after }: Transition): WriteAction | null {
  if (before?.version === after.version) return null;
  if (isDeleted(after)) return 'delete';
  return before && !isDeleted(before) ? 'update' : 'create';
}

export function toRecord({ recordId, version, updatedAt, values }: RecordState): UntypedValues {
  return { id: recordId, version, updatedAt, ...values };
}

/** The row of a live record in its entity's table. */
export function toTableRow(state: RecordState, stamp: number): UntypedValues {
  const { entity, districtId, audience, values } = state;
  const jsonLength = JSON.stringify(values).length;
  const row = Object.assign(toRecord(state), { districtId, audience, stamp, jsonLength });
  for (const [name, { codec }] of Object.entries(getEntity(entity).fields)) {
    const value = values[name];
    if (codec && typeof value === 'string') {
      row[getPackedColumnName(entity, name)] = codec.packText(value);
    }
  }
  return row;
}
