import type { FastifyInstance } from 'fastify';
import { archiveRequestSchema } from '../../src/domain/office/archiveLink';
import { requireMaster } from '../auth/principal';
import type { DatabaseContext } from '../database/database';
import { parseInput } from '../http/validation';
import { createArchiveLink } from './archiveLinks';
import { buildInvoiceJournal } from './invoiceJournal';
import { buildPaymentJournal } from './paymentJournal';
import { periodSchema } from './periodSchema';

const JOURNAL_BUILDERS = {
  '/exports/invoice-journal': buildInvoiceJournal,
  '/exports/payment-journal': buildPaymentJournal,
};

export function registerExportRoutes(app: FastifyInstance, context: DatabaseContext): void {
  app.addHook('onRequest', async (request) => requireMaster(request.principal));

  for (const [path, buildJournal] of Object.entries(JOURNAL_BUILDERS)) {
    app.get(path, async (request, reply) => {
      const period = parseInput(periodSchema, request.query);
      const csv = await buildJournal(context.db, request.principal.districtId, period);
      return reply.type('text/csv; charset=utf-8').send(csv);
    });
  }

  app.post('/exports/archive-links', async ({ body, principal }, reply) => {
    const request = parseInput(archiveRequestSchema, body);
    return reply.status(201).send(await createArchiveLink(context, principal.deviceId, request));
  });
}
