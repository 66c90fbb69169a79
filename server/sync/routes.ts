import type { FastifyInstance, FastifyReply } from 'fastify';
import * as yup from 'yup';
import { HOUR_MS } from '../../src/domain/dates/durations';
import { timestampSchema } from '../../src/domain/entities/schemas';
import { LIMITS } from '../../src/domain/limits';
import { PAGE_FORMATS } from '../../src/domain/sync/protocol';
import { recordDeviceSync } from '../auth/devices';
import type { FileContext } from '../files/fileStorage';
import { encodeBody, type BodyEncoder, type EncodedBody } from '../http/encodeBody';
import { parseInput } from '../http/validation';
import type { WriteContext } from './listeners';
import { pullChanges } from './pull/pullChanges';
import { pullDay } from './pull/pullDay';
import { pushOperations } from './push/pushOperations';
import { compareRecords } from './restore/compareRecords';

const pullQuerySchema = yup.object({
  since: timestampSchema.optional(),
  limit: yup.number().integer().min(1).max(LIMITS.rowsPerPull).default(LIMITS.rowsPerPull),
  format: yup.string().oneOf(PAGE_FORMATS).default('rows'),
  removals: yup.boolean().default(true),
});

// The day on which daylight saving time ends.
const MAX_DAY_HOURS = 25;

const dayQuerySchema = yup
  .object({ start: timestampSchema, end: timestampSchema })
  .test(
    'day',
    `end must be at most ${MAX_DAY_HOURS} hours after start`,
    ({ start, end }) => Date.parse(end) - Date.parse(start) <= MAX_DAY_HOURS * HOUR_MS,
  );

export function registerSyncRoutes(
  app: FastifyInstance,
  context: WriteContext & FileContext,
): void {
  async function sendPage(
    reply: FastifyReply,
    readPage: (encodeText: BodyEncoder) => Promise<EncodedBody>,
  ): Promise<FastifyReply> {
    const { content, headers = {} } = await readPage((pieces) => encodeBody(reply.request, pieces));
    await recordDeviceSync(context, reply.request.principal.deviceId);
    return reply.type('application/json; charset=utf-8').headers(headers).send(content);
  }

  app.post('/sync/push', (request) => pushOperations(context, request.principal, request.body));

  app.get('/sync/pull', (request, reply) => {
    const query = parseInput(pullQuerySchema, request.query);
    return sendPage(reply, (encodeText) =>
      pullChanges(context.db, request.principal, query, encodeText),
    );
  });

  app.get('/sync/pull/day', (request, reply) => {
    const day = parseInput(dayQuerySchema, request.query);
    return sendPage(reply, (encodeText) => pullDay(context.db, request.principal, day, encodeText));
  });

  app.post('/sync/compare', (request) => compareRecords(context, request.principal, request.body));
}
