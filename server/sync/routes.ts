import type { FastifyInstance } from 'fastify';
import * as yup from 'yup';
import { timestampSchema } from '../../src/domain/entities/schemas';
import { LIMITS } from '../../src/domain/limits';
import { recordDeviceSync } from '../auth/devices';
import type { FileContext } from '../files/fileStorage';
import { encodeBody } from '../http/encodeBody';
import { parseInput } from '../http/validation';
import type { WriteContext } from './listeners';
import { pullChanges } from './pull/pullChanges';
import { pushOperations } from './push/pushOperations';
import { compareRecords } from './restore/compareRecords';

const pullQuerySchema = yup.object({
  since: timestampSchema.optional(),
  limit: yup.number().integer().min(1).max(LIMITS.rowsPerPull).default(LIMITS.rowsPerPull),
});

export function registerSyncRoutes(
  app: FastifyInstance,
  context: WriteContext & FileContext,
): void {
  app.post('/sync/push', (request) => pushOperations(context, request.principal, request.body));

  app.get('/sync/pull', async (request, reply) => {
    const query = parseInput(pullQuerySchema, request.query);
    const { content, headers = {} } = await pullChanges(
      context.db,
      request.principal,
      query,
      (pieces) => encodeBody(request, pieces),
    );
    await recordDeviceSync(context, request.principal.deviceId);
    return reply.type('application/json; charset=utf-8').headers(headers).send(content);
  });

  app.post('/sync/compare', (request) => compareRecords(context, request.principal, request.body));
}
