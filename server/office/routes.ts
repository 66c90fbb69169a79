import type { FastifyInstance } from 'fastify';
import * as yup from 'yup';
import { uuidSchema } from '../../src/domain/entities/schemas';
import { newOfficeKeySchema } from '../../src/domain/office/officeKey';
import { requireMaster } from '../auth/principal';
import type { DatabaseContext } from '../database/database';
import { parseInput } from '../http/validation';
import { createOfficeKey, listOfficeKeys, revokeOfficeKey } from './officeKeys';

const keyParamsSchema = yup.object({ keyId: uuidSchema });

export function registerOfficeKeyRoutes(app: FastifyInstance, context: DatabaseContext): void {
  app.addHook('onRequest', async (request) => {
    requireMaster(request.principal);
  });

  app.get('/office-keys', (request) => listOfficeKeys(context, request.principal.districtId));

  app.post('/office-keys', async (request, reply) => {
    const { name } = parseInput(newOfficeKeySchema, request.body);
    const key = await createOfficeKey(context, request.principal, name);
    return reply.status(201).send(key);
  });

  app.delete('/office-keys/:keyId', async (request, reply) => {
    const { keyId } = parseInput(keyParamsSchema, request.params);
    await revokeOfficeKey(context, request.principal.districtId, keyId);
    return reply.status(204).send();
  });
}
