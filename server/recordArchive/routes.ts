import type { FastifyInstance } from 'fastify';
import * as yup from 'yup';
import { textSchema, uuidSchema } from '../../src/domain/entities/schemas';
import { ARCHIVED_ENTITIES } from '../../src/domain/recordArchive/recordArchive';
import { requireMaster } from '../auth/principal';
import { parseInput } from '../http/validation';
import type { WriteContext } from '../sync/listeners';
import { restoreArchivedRecord } from './restoreArchivedRecord';
import { searchArchive } from './searchArchive';

const searchSchema = yup.object({ search: textSchema.default('') });
const recordSchema = yup.object({
  entity: yup.string().oneOf(ARCHIVED_ENTITIES).required(),
  recordId: uuidSchema,
});

export function registerRecordArchiveRoutes(app: FastifyInstance, context: WriteContext): void {
  app.get('/record-archive', async ({ principal, query }) => {
    requireMaster(principal);
    return searchArchive(context.db, principal.districtId, parseInput(searchSchema, query).search);
  });

  app.post('/record-archive/restorations', async ({ principal, body }, reply) => {
    requireMaster(principal);
    await restoreArchivedRecord(context, principal, parseInput(recordSchema, body));
    return reply.code(204).send();
  });
}
