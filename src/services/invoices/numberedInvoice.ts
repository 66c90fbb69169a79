import { getInvoiceCounter, raiseInvoiceCounter } from '../../database/queries/invoiceCounters';
import { findHighestSequence } from '../../database/queries/invoices';
import { markPdfPending } from '../../database/queries/pendingPdfs';
import type { EntityInput, EntityRecord } from '../../domain/entities/registry';
import { buildInvoiceNumber, buildSeriesPrefix } from '../../domain/invoices/invoiceNumber';
import type { DocumentTransaction } from '../documents/documentTransaction';
import { saveRecordHtml } from '../documents/letterRecords';

/** Stores an invoice or cancellation under the device's next number, and queues its PDF. */
export async function createNumberedInvoice(
  transaction: DocumentTransaction,
  input: EntityInput<'invoice'>,
): Promise<EntityRecord<'invoice'>> {
  const invoice = await transaction.writer.createRecord('invoice', {
    ...input,
    userId: transaction.user.id,
    number: await allocateNumber(transaction),
    createdAt: transaction.timestamp,
  });
  // Only a replacement shows what can change before its PDF is rendered: its predecessor's payments.
  if (invoice.replacesInvoiceId) await saveRecordHtml(transaction, 'invoice', invoice);
  else await markPdfPending(transaction.writer.db, { entity: 'invoice', recordId: invoice.id });
  return invoice;
}

/**
 * The counter covers the invoices that have left the device: the trigger `invoice_keepSequence`
 * raises it. The stored ones can be above it after the phone's backup was restored.
 */
async function allocateNumber({ writer, user, device }: DocumentTransaction): Promise<string> {
  const seriesPrefix = buildSeriesPrefix(user.id, device.number);
  const counter = await getInvoiceCounter(writer.db, seriesPrefix);
  const sequence = (await findHighestSequence(writer.db, seriesPrefix, counter)) + 1;
  await raiseInvoiceCounter(writer.db, seriesPrefix, sequence);
  return buildInvoiceNumber(seriesPrefix, sequence);
}
