import { getRecord } from '../../database/queries/records';
import { updateRunItem } from '../../database/queries/runItems';
import type { Database } from '../../database/schema';
import { buildPdfFileName } from '../../documents/documentTitle';
import {
  buildCollectiveMessage,
  buildSummaryLetter,
  type InvoiceBundle,
} from '../../documents/invoiceSummary';
import { groupItems } from '../../domain/collections/groupItems';
import { splitIntoChunks } from '../../domain/collections/splitIntoChunks';
import { MAX_ATTACHMENTS } from '../../domain/entities/email';
import { hasErrorCode } from '../../domain/errors/appError';
import type { RunItem } from '../../domain/letterRuns/runItem';
import { MAX_ATTACHMENT_BYTES, splitAtLimits } from '../../domain/mail/mailLimits';
import {
  commitDocuments,
  type DocumentSession,
  type DocumentTransaction,
} from '../documents/documentTransaction';
import { ensurePdf } from '../documents/pdfRendering';
import { storeLetter } from '../documents/storeReport';
import type { CheckedDocument } from '../mail/attachmentChecks';
import { groupByAddressee } from '../mail/emailRecipient';
import { buildDocumentMessage, findServerMailAddress, queueEmail } from '../mail/queueEmail';
import { ITEMS_PER_TRANSACTION, listDocumentsToSend } from './runItems';

type AddressedItem = RunItem & { toAddress: string | null };

/**
 * Queues an e-mail for each item whose addressee has an address, and sets the others aside for
 * printing. The invoices of several properties to one address travel together.
 */
export async function deliverIssuedItems(
  session: DocumentSession,
  items: readonly RunItem[],
): Promise<void> {
  const addressedItems: AddressedItem[] = [];
  for (const item of items) {
    addressedItems.push({ ...item, toAddress: await findAddress(session.store.db, item) });
  }
  const groups = groupItems(addressedItems, ({ toAddress }) => toAddress?.toLowerCase() ?? '');
  const bundles = [...groups].filter(([toAddress, group]) => toAddress && isBundle(group));
  const bundledItems = new Set(bundles.flatMap(([, group]) => group));
  const singleItems = addressedItems.filter((item) => !bundledItems.has(item));

  for (const chunk of splitIntoChunks(singleItems, ITEMS_PER_TRANSACTION)) {
    await commitDocuments(session, async (transaction) => {
      for (const item of chunk) await deliverSingleItem(transaction, item);
    });
  }
  for (const [toAddress, group] of bundles) await deliverBundle(session, toAddress, group);
}

async function findAddress(
  db: Database,
  { propertyId, documents }: RunItem,
): Promise<string | null> {
  try {
    const [group] = await groupByAddressee(db, propertyId, documents.slice(0, 1));
    return await findServerMailAddress(db, group?.addressee ?? null);
  } catch (error) {
    // The letter was deleted, so `listDocumentsToSend` will skip its item.
    if (hasErrorCode(error, 'recordNotFound')) return null;
    throw error;
  }
}

function isBundle(items: readonly RunItem[]): boolean {
  const propertyIds = new Set(items.map(({ propertyId }) => propertyId));
  return propertyIds.size > 1 && items.every(({ kind }) => kind === 'invoices');
}

async function deliverSingleItem(
  transaction: DocumentTransaction,
  item: AddressedItem,
): Promise<void> {
  const {
    writer: { db },
    letterhead,
  } = transaction;
  const { propertyId, toAddress } = item;
  if (!toAddress) return updateRunItem(db, item, { state: 'toPrint' });
  const documents = await listDocumentsToSend(transaction, item);
  if (documents.length === 0) return;
  const message = await buildDocumentMessage(db, letterhead, { propertyId, toAddress }, documents);
  const email = await queueEmail(transaction, message);
  await updateRunItem(db, item, { state: 'mailed', emailId: email.id });
}

/** Renders the PDFs first, because their sizes decide where the bundle is split. */
async function deliverBundle(
  session: DocumentSession,
  toAddress: string,
  items: readonly RunItem[],
): Promise<void> {
  const sizedItems: (RunItem & { byteCount: number })[] = [];
  for (const item of items)
    sizedItems.push({ ...item, byteCount: await measurePdfs(session, item) });
  // A summary has the letterhead of an invoice, and a longer table.
  const summaryByteCount = 2 * Math.max(...sizedItems.map(({ byteCount }) => byteCount));
  const parts = splitAtLimits(sizedItems, {
    itemCount: MAX_ATTACHMENTS - 1,
    byteCount: MAX_ATTACHMENT_BYTES - summaryByteCount,
  });
  for (const [index, partItems] of parts.entries()) {
    const head = { toAddress, part: index + 1, partCount: parts.length };
    await commitDocuments(session, (transaction) =>
      queueCollectiveEmail(transaction, head, partItems),
    );
  }
}

async function measurePdfs(session: DocumentSession, { documents }: RunItem): Promise<number> {
  let byteCount = 0;
  for (const reference of documents) {
    const fileKey = await ensurePdf(session, reference);
    byteCount += (await session.files.readFile({ ...reference, fileKey })).length;
  }
  return byteCount;
}

/** Each part has a summary of its own, so that a cancellation withdraws only that part. */
async function queueCollectiveEmail(
  transaction: DocumentTransaction,
  head: Pick<InvoiceBundle, 'toAddress' | 'part' | 'partCount'>,
  items: readonly RunItem[],
): Promise<void> {
  const {
    writer: { db },
    letterhead,
    today,
  } = transaction;
  const invoicesByItem = new Map<RunItem, CheckedDocument>();
  for (const item of items) {
    const [invoice] = await listDocumentsToSend(transaction, item);
    if (invoice) invoicesByItem.set(item, invoice);
  }
  const documents = [...invoicesByItem.values()];
  if (documents.length === 0) return;

  const invoices = await Promise.all(
    documents.map(({ recordId }) => getRecord(db, 'invoice', recordId)),
  );
  const bundle = { ...head, invoices, date: today };
  const { id, title } = await storeLetter(transaction, buildSummaryLetter(letterhead, bundle), {
    kind: 'invoiceSummary',
  });
  const attachments = [{ entity: 'document', recordId: id, title } as const, ...documents].map(
    (attached) => ({
      entity: attached.entity,
      recordId: attached.recordId,
      fileName: buildPdfFileName(attached.title),
    }),
  );
  const email = await queueEmail(transaction, {
    ...buildCollectiveMessage(letterhead, bundle),
    propertyId: null,
    toAddress: head.toAddress,
    attachments,
  });
  for (const item of invoicesByItem.keys())
    await updateRunItem(db, item, { state: 'mailed', emailId: email.id });
}
