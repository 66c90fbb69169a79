import { listBillingProposals } from '../../src/database/queries/billing';
import { listReminderRows } from '../../src/database/queries/overdueInvoices';
import { toLocalDate } from '../../src/domain/dates/calendarDate';
import type { LetterRunKind } from '../../src/domain/letterRuns/runItem';
import { buildBillingRequests } from '../../src/services/billing/billingRequests';
import type { DocumentSession } from '../../src/services/documents/documentTransaction';
import { renderPendingPdfs } from '../../src/services/documents/pdfRendering';
import { advanceRun, storeRun, type RunSession } from '../../src/services/letterRuns/letterRun';
import { buildReminderRequests } from '../../src/services/reminders/reminders';

const getToday = ({ platform }: DocumentSession) => toLocalDate(platform.clock.getNow());

/** For a device that has no server, or whose syncs the test schedules itself. */
export const omitSync = (session: DocumentSession): RunSession => ({
  ...session,
  sync: { syncRecords: async () => {} },
});

export const listProposals = (session: DocumentSession) =>
  listBillingProposals(session.store.db, session.user.id, getToday(session));

export const listOverdueRows = (session: DocumentSession) =>
  listReminderRows(session.store.db, getToday(session));

/** Selects every proposal that can be issued, and returns them. */
export async function storeBillingRun(session: DocumentSession) {
  const proposals = (await listProposals(session)).filter(({ problem }) => !problem);
  await storeRun(session, 'invoices', buildBillingRequests(proposals));
  return proposals;
}

/** Selects every invoice with a due stage, and returns the requests. */
export async function storeReminderRun(session: DocumentSession) {
  const requests = buildReminderRequests(await listOverdueRows(session));
  await storeRun(session, 'reminders', requests);
  return requests;
}

/** Also waits for the PDFs, so that no write follows. */
export async function finishRun(session: RunSession, kind: LetterRunKind) {
  await advanceRun(session, kind);
  await renderPendingPdfs(session);
}
