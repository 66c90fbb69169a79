import { fetchDebitFile, requestBatchWithdrawal, requestDebitBatch } from '../../api/bankingApi';
import { findInvoiceCollection } from '../../database/queries/directDebits';
import { buildMessageId } from '../../domain/banking/debitReferences';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { negateAmount } from '../../domain/invoices/invoiceTotals';
import { shareBytes } from '../files/fileExchange';
import type { Session } from '../session/session';

export type BankingSession = Pick<Session, 'api' | 'platform' | 'sync'>;

/** The server decides what is still collectible, so that no two devices collect one invoice. */
export async function createDebitBatch(
  { api, sync }: BankingSession,
  invoiceIds: string[],
): Promise<string> {
  try {
    return (await requestDebitBatch(api, invoiceIds)).id;
  } finally {
    // After a lost response the batch may exist, and after a refusal the list is out of date.
    await sync.syncRecords();
  }
}

export async function shareDebitFile(
  { api, platform }: BankingSession,
  batchId: string,
  title: string,
): Promise<void> {
  const fileName = `Lastschriften_${buildMessageId(batchId)}.xml`;
  const bytes = await fetchDebitFile(api, batchId);
  await shareBytes(platform, bytes, { fileName, mediaType: 'application/xml', title });
}

export async function withdrawDebitBatch(
  { api, sync }: BankingSession,
  batchId: string,
): Promise<void> {
  await requestBatchWithdrawal(api, batchId);
  await sync.syncRecords();
}

/** Types the credit, if it is missing, and the return. A later statement confirms both. */
export function recordDebitReturn(
  { platform, store }: Pick<Session, 'platform' | 'store'>,
  propertyId: string,
  invoiceId: string,
): Promise<void> {
  const createdAt = platform.clock.getNow().toISOString();
  return store.write(async (writer) => {
    const collection = await findInvoiceCollection(writer.db, propertyId, invoiceId);
    if (!collection || collection.state === 'returned') return;
    const { amount, invoiceNumber } = collection;
    const payment = {
      propertyId,
      invoiceId: collection.invoiceId,
      invoiceNumber,
      method: 'directDebit',
      date: toLocalDate(createdAt),
      createdAt,
    } as const;
    if (collection.state === 'submitted')
      await writer.createRecord('payment', { ...payment, amount });
    await writer.createRecord('payment', { ...payment, amount: negateAmount(amount) });
  });
}
