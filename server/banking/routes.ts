import type { FastifyInstance } from 'fastify';
import * as yup from 'yup';
import { MAX_BATCH_COLLECTIONS } from '../../src/domain/banking/bankingLimits';
import {
  MAX_ASSIGNMENTS_PER_REQUEST,
  MAX_STATEMENT_BYTES,
  statementLineSchema,
} from '../../src/domain/banking/statements';
import { toLocalDate } from '../../src/domain/dates/calendarDate';
import { uuidSchema } from '../../src/domain/entities/schemas';
import { requireMaster } from '../auth/principal';
import { periodSchema } from '../exports/periodSchema';
import { acceptFileUploads, getUploadedBytes } from '../http/fileUpload';
import { parseInput } from '../http/validation';
import { createKeyedLimiter } from '../scheduling/keyedLimiter';
import { WORKER_CONCURRENCY } from '../scheduling/workerThread';
import type { WriteContext } from '../sync/listeners';
import { createDatevArchive } from './datev/datevArchive';
import { createDebitBatch, withdrawDebitBatch } from './debits/debitBatches';
import { buildDebitFile } from './debits/debitFile';
import { assignLines } from './matching/assignLines';
import { importStatement } from './matching/importStatement';
import { undoBooking } from './matching/undoBooking';
import { readStatementInWorker } from './statements/readStatementInWorker';

// Validation takes time for each item of a list, so these bodies stay small.
const LIST_ROUTE_OPTIONS = { bodyLimit: 1_000_000 };

const paramsSchema = yup.object({ id: uuidSchema });
const invoiceIdsSchema = yup.array(uuidSchema).min(1).max(MAX_BATCH_COLLECTIONS).required();
const batchSchema = yup.object({ invoiceIds: invoiceIdsSchema });
const assignmentSchema = yup.object({
  line: statementLineSchema,
  occurrence: yup.number().integer().min(0).required(),
  invoiceIds: invoiceIdsSchema,
});
const assignmentsSchema = yup.object({
  assignments: yup.array(assignmentSchema).max(MAX_ASSIGNMENTS_PER_REQUEST).required(),
});

export function registerBankingRoutes(app: FastifyInstance, context: WriteContext): void {
  const runLimited = createKeyedLimiter(WORKER_CONCURRENCY);
  app.addHook('onRequest', async (request) => requireMaster(request.principal));
  acceptFileUploads(app);

  app.post('/banking/debit-batches', LIST_ROUTE_OPTIONS, async ({ principal, body }, reply) => {
    const { invoiceIds } = parseInput(batchSchema, body);
    return reply.status(201).send({ id: await createDebitBatch(context, principal, invoiceIds) });
  });

  app.get('/banking/debit-batches/:id/file', async ({ principal, params }, reply) => {
    const { id } = parseInput(paramsSchema, params);
    const xml = await buildDebitFile(context.db, principal.districtId, id);
    return reply.type('application/xml; charset=utf-8').send(xml);
  });

  app.post('/banking/debit-batches/:id/withdrawal', async ({ principal, params }, reply) => {
    await withdrawDebitBatch(context, principal, parseInput(paramsSchema, params).id);
    return reply.status(204).send();
  });

  app.post(
    '/banking/statements',
    { bodyLimit: MAX_STATEMENT_BYTES },
    async ({ principal, body }) => {
      const request = { bytes: getUploadedBytes(body), today: toLocalDate(context.getNow()) };
      const statement = await runLimited(principal.districtId, () =>
        readStatementInWorker(request),
      );
      return importStatement(context, principal, statement);
    },
  );

  app.post('/banking/bookings', LIST_ROUTE_OPTIONS, async ({ principal, body }, reply) => {
    await assignLines(context, principal, parseInput(assignmentsSchema, body).assignments);
    return reply.status(204).send();
  });

  app.post('/banking/bookings/:id/void', ({ principal, params }) =>
    undoBooking(context, principal, parseInput(paramsSchema, params).id),
  );

  app.get('/exports/datev', { compress: false }, async ({ principal, query }, reply) => {
    const period = parseInput(periodSchema, query);
    const archive = await runLimited(principal.districtId, () =>
      createDatevArchive(context, principal, period),
    );
    return reply.type('application/zip').send(archive);
  });
}
