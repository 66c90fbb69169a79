import type { FastifyInstance, FastifyReply } from 'fastify';
import * as yup from 'yup';
import {
  collapseEvents,
  EVENTS_PER_BATCH,
  LONG_POLL_SECONDS,
  type AppointmentEventBatch,
} from '../../src/domain/push/appointmentEvent';
import { authenticateRequest, type Principal } from '../auth/principal';
import type { ServerDatabase } from '../database/database';
import { parseInput } from '../http/validation';
import type { SignalContext } from './userSignals';
import { listenForUserSignals, type UserSignals } from './userSignals';

const querySchema = yup.object({
  after: yup.number().integer().min(0).max(Number.MAX_SAFE_INTEGER).default(0),
  waitSeconds: yup.number().min(0).max(LONG_POLL_SECONDS).default(0),
});

export function registerPushRoutes(app: FastifyInstance, context: SignalContext): void {
  const signals = listenForUserSignals(context);
  app.addHook('preClose', () => signals.close());

  app.get('/push/events', async (request, reply) => {
    const { principal } = request;
    const { after, waitSeconds } = parseInput(querySchema, request.query);
    // The wait starts before the query, so that an event between the two is not missed.
    const signalled = waitForSignal(signals, principal.userId, waitSeconds, reply);
    const batch = await readEventBatch(context.db, principal, after);
    if (batch.appointmentCount > 0 || waitSeconds === 0) return batch;

    await signalled;
    if (reply.raw.destroyed) return batch;
    // Access can have been revoked during the wait.
    await authenticateRequest(context, request);
    return readEventBatch(context.db, principal, after);
  });
}

/** Resolves on the user's signal, after `timeoutSeconds`, or when the response is closed. */
function waitForSignal(
  signals: UserSignals,
  userId: string,
  timeoutSeconds: number,
  reply: FastifyReply,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  let unsubscribe: () => void;
  return new Promise<void>((resolve) => {
    timer = setTimeout(resolve, timeoutSeconds * 1000);
    unsubscribe = signals.subscribe(userId, resolve);
    reply.raw.once('close', resolve);
  }).finally(() => {
    clearTimeout(timer);
    unsubscribe();
  });
}

/** Omits events from before the device's first sign-in. */
async function readEventBatch(
  db: ServerDatabase,
  { userId, deviceId }: Principal,
  after: number,
): Promise<AppointmentEventBatch> {
  const deviceCreatedAt = db.selectFrom('device').select('createdAt').where('id', '=', deviceId);
  const rows = await db
    .selectFrom('appointmentEvent')
    .select(['cursor', 'events'])
    .where('userId', '=', userId)
    .where('cursor', '>', String(after))
    .where('createdAt', '>=', deviceCreatedAt)
    .orderBy('cursor')
    .execute();
  const events = collapseEvents(rows.flatMap((row) => row.events));
  return {
    events: events.slice(0, EVENTS_PER_BATCH),
    appointmentCount: events.length,
    cursor: Number(rows.at(-1)?.cursor ?? after),
  };
}
