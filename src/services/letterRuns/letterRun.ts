import { createKeyedQueue } from '../../concurrency/keyedQueue';
import { listRecords } from '../../database/queries/records';
import {
  addRunItems,
  deleteFinishedItems,
  deleteItemsOfEmail,
  listRunItems,
  updateRunItem,
} from '../../database/queries/runItems';
import type { DocumentReference } from '../../domain/entities/email';
import type { EntityRecord } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';
import type { LetterRunKind, RunItem } from '../../domain/letterRuns/runItem';
import { sortNaturally } from '../../domain/text/naturalOrder';
import { issueBillingRequest, type BillingRequest } from '../billing/billingRequests';
import {
  commitDocuments,
  type DocumentSession,
  type DocumentTransaction,
} from '../documents/documentTransaction';
import { renderPendingPdfs } from '../documents/pdfRendering';
import { issueReminder, type ReminderRequest } from '../reminders/reminders';
import type { SyncEngine } from '../sync/syncEngine';
import { deliverIssuedItems } from './runDelivery';
import { ITEMS_PER_TRANSACTION, skipRunItem } from './runItems';

export interface RunSession extends DocumentSession {
  sync: Pick<SyncEngine, 'syncRecords'>;
}

export interface RunRequests {
  invoices: BillingRequest;
  reminders: ReminderRequest;
}

const enqueueRun = createKeyedQueue();

/** Stores a run for `advanceRun`. It takes over the letters of the last run that have not gone out. */
export function storeRun<Kind extends LetterRunKind>(
  { store }: DocumentSession,
  kind: Kind,
  requests: readonly RunRequests[Kind][],
): Promise<void> {
  const items = requests.map((request) => ({
    state: 'pending' as const,
    propertyId: request.propertyId,
    requestJson: JSON.stringify(request),
    documentsJson: '[]',
  }));
  return store.write(async ({ db }) => {
    await deleteFinishedItems(db, kind);
    await addRunItems(db, kind, items);
  });
}

/** Adds the invoices of a collective e-mail that was not sent to the billing run, for `advanceRun`. */
export function storeRedelivery(
  { store }: DocumentSession,
  email: EntityRecord<'email'>,
): Promise<void> {
  return store.write(async ({ db }) => {
    const invoices = await listRecords(
      db,
      'invoice',
      email.attachments.map(({ recordId }) => recordId),
    );
    const items = sortNaturally(invoices, ({ number }) => number ?? '').map(
      ({ id, propertyId }) => ({
        state: 'issued' as const,
        propertyId,
        requestJson: null,
        documentsJson: JSON.stringify([{ entity: 'invoice', recordId: id }]),
      }),
    );
    await deleteItemsOfEmail(db, email.id);
    await addRunItems(db, 'invoices', items);
  });
}

/**
 * Issues what the stored run has left, and queues or sets aside each letter. Every step commits
 * together with its item's state, so it can be interrupted and called again at any time.
 */
export function advanceRun(session: RunSession, kind: LetterRunKind): Promise<void> {
  const { db } = session.store;
  const listNextItems = (): Promise<RunItem[]> =>
    listRunItems(db, kind, 'pending', ITEMS_PER_TRANSACTION);

  return enqueueRun(`${session.device.id}/${kind}`, async () => {
    let items = await listNextItems();
    // What others have billed or been paid must count. Offline, the run goes on without it.
    if (items.length > 0) await session.sync.syncRecords();
    while (items.length > 0) {
      await issueItems(session, items);
      items = await listNextItems();
    }
    const issuedItems = await listRunItems(db, kind, 'issued');
    if (issuedItems.length === 0) return;
    await deliverIssuedItems(session, issuedItems);
    void renderPendingPdfs(session);
  });
}

/** An item that is refused is skipped, and uses no invoice number. */
async function issueItems(session: RunSession, items: RunItem[]): Promise<void> {
  try {
    await commitDocuments(session, async (transaction) => {
      for (const item of items) {
        const documents = await issueRequest(transaction, item);
        await updateRunItem(transaction.writer.db, item, {
          state: 'issued',
          requestJson: null,
          documentsJson: JSON.stringify(documents),
        });
      }
    });
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    for (const item of items) {
      if (items.length > 1) await issueItems(session, [item]);
      else await skipRunItem(session.store.db, item, error.code);
    }
  }
}

function issueRequest(
  transaction: DocumentTransaction,
  { kind, requestJson }: RunItem,
): Promise<DocumentReference[]> {
  const request: unknown = JSON.parse(String(requestJson));
  return kind === 'invoices'
    ? issueBillingRequest(transaction, request as BillingRequest)
    : issueReminder(transaction, request as ReminderRequest);
}
