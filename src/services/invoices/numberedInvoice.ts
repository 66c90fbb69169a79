import { getInvoiceCounter, raiseInvoiceCounter } from '../../database/queries/invoiceCounters';
import { findHighestSequence } from '../../database/queries/invoices';
import type { EntityInput, EntityRecord } from '../../domain/entities/registry';
import { buildInvoiceNumber, buildSeriesPrefix } from '../../domain/invoices/invoiceNumber';
import type { DocumentTransaction } from '../documents/documentTransaction';
import { queueRecordPdf } from '../documents/letterRecords';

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
  await queueRecordPdf(transaction, 'invoice', invoice);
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
