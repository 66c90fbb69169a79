import { AppError } from '../../../src/domain/errors/appError';
import {
  createEpochChangedError,
  type OperationResult,
  type PushResponse,
} from '../../../src/domain/sync/protocol';
import type { Principal } from '../../auth/principal';
import type { ServerDatabase } from '../../database/database';
import type { Logger } from '../../logging';
import { iterateInSlices } from '../../scheduling/timeSlices';
import type { WriteContext } from '../listeners';
import { buildBulkInsert, matchAny } from '../recordQueries';
import { runDistrictTransaction } from '../write/districtTransaction';
import type { UnitOfWork } from '../write/unitOfWork';
import { applyOperation } from './applyOperation';
import { parseOperation, parsePushRequest, type RawOperation } from './parseRequest';
import { createPushContext, type Operation } from './pushContext';
import { describePushedRecords } from './pushedRecords';
import { flagTakenSlots } from './rules/announcedAppointments';
import { flagDuplicateAppointments } from './rules/duplicateAppointments';

type ResultsById = Map<string, OperationResult>;

const MAX_MESSAGE_LENGTH = 300;

/** Applies a request's operations in order, in one transaction. A known id replays its result. */
export async function pushOperations(
  context: WriteContext,
  principal: Principal,
  body: unknown,
): Promise<PushResponse> {
  const { ops, epoch, queue } = parsePushRequest(body);
  const { districtId, userId, deviceId } = principal;
  const origin = {
    userId,
    deviceId,
    oldestSequence: queue?.oldest,
    newestSequence: queue?.newest,
    createdAt: context.getNow(),
  };
  const author = { kind: 'device', userId, deviceId } as const;
  return runDistrictTransaction(context, districtId, author, async (unit) => {
    if (epoch !== undefined && epoch !== unit.lock.epoch) {
      throw createEpochChangedError(unit.lock.epoch);
    }
    const storedResults = await loadResults(unit.db, userId, ops);
    const newOps = ops.filter(({ id }) => !storedResults.has(id));
    const newResults = await applyOperations(unit, principal, newOps, context.log);
    const rows = [...newResults].map(([id, result]) => ({ ...origin, id, result }));
    await buildBulkInsert('operationResult', rows).execute(unit.db);

    const results = ops.flatMap(({ id }) => newResults.get(id) ?? storedResults.get(id) ?? []);
    const records = await describePushedRecords(unit, principal, ops, results);
    return { results, ...records, epoch: unit.lock.epoch };
  });
}

async function loadResults(
  db: ServerDatabase,
  userId: string,
  ops: RawOperation[],
): Promise<ResultsById> {
  const rows = await db
    .selectFrom('operationResult')
    .select(['id', 'result'])
    .where('userId', '=', userId)
    .where('id', '=', matchAny(ops.map(({ id }) => id)))
    .execute();
  return new Map(rows.map(({ id, result }) => [id, result]));
}

async function applyOperations(
  unit: UnitOfWork,
  principal: Principal,
  rawOperations: RawOperation[],
  log: Logger,
): Promise<ResultsById> {
  const results: ResultsById = new Map();
  const operationsById = new Map<string, Operation>();
  for await (const raw of iterateInSlices(rawOperations)) {
    if (results.has(raw.id) || operationsById.has(raw.id)) continue;
    try {
      operationsById.set(raw.id, parseOperation(raw));
    } catch (error) {
      results.set(raw.id, buildRefusal(raw.id, error, log));
    }
  }
  const push = await createPushContext(unit, principal, [...operationsById.values()]);
  for await (const [id, operation] of iterateInSlices(operationsById)) {
    try {
      results.set(id, { id, ...(await unit.runAtomically(() => applyOperation(push, operation))) });
    } catch (error) {
      results.set(id, buildRefusal(id, error, log));
    }
  }
  await flagDuplicateAppointments(push);
  await flagTakenSlots(push);
  return results;
}

/** Rethrows a database error, which has aborted the transaction. */
function buildRefusal(id: string, error: unknown, log: Logger): OperationResult {
  if (error instanceof AppError) {
    // The message may quote input, and cutting it may split a surrogate pair.
    const message = error.message.slice(0, MAX_MESSAGE_LENGTH).replace(/[\0\p{Surrogate}]/gu, '');
    return { id, status: 'refused', version: 0, code: error.code, message };
  }
  // A value that a schema or a rule cannot handle must not block the operations behind it.
  if (!(error instanceof TypeError || error instanceof RangeError)) throw error;
  log.warn({ err: error }, 'Operation could not be evaluated');
  return buildRefusal(
    id,
    new AppError('invalidRecord', 'payload has a value of a wrong type'),
    log,
  );
}
