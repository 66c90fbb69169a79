import * as yup from 'yup';
import { getEntity, isEntityName } from '../../../src/domain/entities/registry';
import { textSchema } from '../../../src/domain/entities/schemas';
import { validateFields, type UntypedValues } from '../../../src/domain/entities/validation';
import { AppError } from '../../../src/domain/errors/appError';
import { LIMITS } from '../../../src/domain/limits';
import type { QueuePosition, RecordReference } from '../../../src/domain/sync/protocol';
import { checkRecordLimits } from '../../../src/domain/sync/recordLimits';
import { omitFields } from '../../../src/domain/sync/recordValues';
import { parseInput } from '../../http/validation';
import { isRecordId, isVersion } from '../write/recordState';
import { checkProtocolVersion } from './protocolVersion';
import type { Operation } from './pushContext';

/** An operation of which only the id has been validated. */
export type RawOperation = UntypedValues & { id: string };

// A client may send a whole record as it holds it.
const IGNORED_FIELDS = ['id', 'version', 'updatedAt', 'cached', 'uploaded'];
const MAX_SEQUENCE = 2 ** 31 - 1;

const operationIdSchema = textSchema
  .strict()
  .max(LIMITS.operationIdLength)
  .required()
  .label('ops[].id');
const sequenceSchema = yup.number().strict().integer().min(0).max(MAX_SEQUENCE).required();
const queueSchema = yup.object({ oldest: sequenceSchema, newest: sequenceSchema }).label('queue');
const epochSchema = yup.string().strict().label('epoch');
const protocolVersionSchema = yup.number().strict().integer().label('protocolVersion');

/** Refuses only what no result can be given for. Any other fault refuses one operation. */
export function parsePushRequest(body: unknown): {
  ops: RawOperation[];
  epoch?: string;
  queue?: QueuePosition;
} {
  if (!isObject(body) || !Array.isArray(body.ops)) {
    throw new AppError('invalidRequest', 'ops must be an array');
  }
  if (body.ops.length > LIMITS.operationsPerPush) {
    throw new AppError(
      'requestTooLarge',
      `ops has more than ${LIMITS.operationsPerPush} operations`,
    );
  }
  const ops = body.ops.map((operation: unknown) => {
    if (!isObject(operation)) throw new AppError('invalidRequest', 'ops must contain objects');
    return { ...operation, id: parseInput(operationIdSchema, operation.id) };
  });
  checkProtocolVersion(parseInput(protocolVersionSchema, body.protocolVersion) ?? 1, ops);
  return {
    ops,
    epoch: parseInput(epochSchema, body.epoch),
    queue: body.queue === undefined ? undefined : parseInput(queueSchema, body.queue),
  };
}

export function findRecordReference({ entity, recordId }: RawOperation): RecordReference | null {
  const isValid = typeof entity === 'string' && isEntityName(entity);
  return isValid && isRecordId(entity, recordId) ? { entity, recordId } : null;
}

export function parseOperation(raw: RawOperation): Operation {
  const { id, op, baseVersion = 0, payload } = raw;
  const reference = findRecordReference(raw);
  if (!reference) throw createOperationError('entity must name an entity, and recordId be an id');
  if (op !== 'upsert' && op !== 'delete' && op !== 'recover') {
    throw createOperationError('op must be upsert, delete or recover');
  }
  if (!isVersion(baseVersion)) throw createOperationError('baseVersion must be a version or 0');
  const { deletedIds, deletedVersions = [] } = isObject(payload) ? payload : ({} as UntypedValues);
  if (op === 'delete' || (op === 'recover' && deletedIds !== undefined)) {
    if (deletedIds !== undefined && !Array.isArray(deletedIds)) {
      throw createOperationError('payload.deletedIds must be an array');
    }
    if (!Array.isArray(deletedVersions) || !deletedVersions.every(isVersion)) {
      throw createOperationError('payload.deletedVersions must be an array of versions');
    }
    return { id, ...reference, op, baseVersion, payload: {}, deletedIds, deletedVersions };
  }
  if (!isObject(payload)) throw createOperationError('payload must be an object');

  const { entity } = reference;
  checkRecordLimits(entity, payload);
  // A recovered e-mail keeps its status, so that it is not sent again.
  const serverFields = op === 'recover' ? [] : (getEntity(entity).serverFields ?? []);
  const values = validateFields(entity, omitFields(payload, [...IGNORED_FIELDS, ...serverFields]));
  const createdAt = typeof raw.createdAt === 'string' ? raw.createdAt : undefined;
  return { id, ...reference, op, baseVersion, payload: values, createdAt };
}

function isObject(value: unknown): value is UntypedValues {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function createOperationError(message: string): AppError {
  return new AppError('invalidOperation', message);
}
