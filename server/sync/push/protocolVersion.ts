import { DONE_DATE_FIELDS } from '../../../src/domain/dueWork/dueWorkFields';
import { isEntityName, type EntityName } from '../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import { AppError } from '../../../src/domain/errors/appError';
import { PROTOCOL_VERSION } from '../../../src/domain/sync/protocol';

/** An operation before its validation. */
interface UncheckedOperation extends UntypedValues {
  payload: UntypedValues;
}

/** Recognises the operations of protocol version 1 that would now be ignored or refused. */
const OUTDATED_OPERATION_TESTS: {
  [Name in EntityName]?: (operation: UncheckedOperation) => boolean;
} = {
  // Only work entries move a last date now, and an undo must void them.
  installation: ({ baseVersion, payload }) =>
    DONE_DATE_FIELDS.some((name) => (baseVersion ? name in payload : payload[name])),
  visit: ({ op, payload: { tasks, replacedDates } }) =>
    op === 'delete' ||
    [tasks, replacedDates].some((list) => Array.isArray(list) && list.length > 0),

  // A new invoice may say that it is unpaid.
  invoice: ({ payload, baseVersion }) =>
    baseVersion ? 'paidOn' in payload : payload.paidOn != null,
};

/**
 * Fails the whole request if it has an outdated operation. Unlike a refused operation, it then stays
 * in the device's queue, where the updated app converts it.
 */
export function checkProtocolVersion(protocolVersion: number, operations: UntypedValues[]): void {
  if (protocolVersion >= PROTOCOL_VERSION) return;
  const outdated = operations.find(isOutdatedOperation);
  if (!outdated) return;
  throw new AppError(
    'appOutdated',
    `Operation ${outdated.id} on ${outdated.entity} needs protocolVersion ${PROTOCOL_VERSION}, but the request has ${protocolVersion}`,
  );
}

function isOutdatedOperation(operation: UntypedValues): boolean {
  const { entity, payload } = operation;
  if (typeof entity !== 'string' || !isEntityName(entity)) return false;
  const values = typeof payload === 'object' ? { ...payload } : {};
  return OUTDATED_OPERATION_TESTS[entity]?.({ ...operation, payload: values }) ?? false;
}
