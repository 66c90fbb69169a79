import type { FastifyInstance } from 'fastify';
import * as yup from 'yup';
import { ENTITY_NAMES } from '../../src/domain/entities/registry';
import { AppError } from '../../src/domain/errors/appError';
import { requireMaster } from '../auth/principal';
import type { DatabaseContext } from '../database/database';
import { parseInput } from '../http/validation';
import { isRecordId } from '../sync/write/recordState';
import { readRecordHistory } from './readRecordHistory';

const recordSchema = yup.object({
  entity: yup.string().oneOf(ENTITY_NAMES).required(),
  recordId: yup.string().required(),
});

export function registerHistoryRoutes(app: FastifyInstance, context: DatabaseContext): void {
  app.get('/history/:entity/:recordId', async (request) => {
    requireMaster(request.principal);
    const record = parseInput(recordSchema, request.params);
    if (!isRecordId(record.entity, record.recordId)) {
      throw new AppError('invalidRequest', `recordId is not the id of a ${record.entity}`);
    }
    return readRecordHistory(context.db, request.principal.districtId, record);
  });
}
