import Decimal from 'decimal.js';
import { findCancellation } from '../../database/queries/invoices';
import { getRecord } from '../../database/queries/records';
import { assertFirmDetails, listInvoiceFirmDetails } from '../../domain/documents/firmDetails';
import type { EntityRecord } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';
import { calculateTotals, negateAmount, negateItems } from '../../domain/invoices/invoiceTotals';
import type { DocumentTransaction } from '../documents/documentTransaction';
import { captureLetterValues } from '../documents/letterRecords';
import { createPayment, type PaymentInput } from '../payments/payments';
import { saveInvoiceDraft } from './invoiceDrafts';
import { createNumberedInvoice } from './numberedInvoice';

type Invoice = EntityRecord<'invoice'>;

/**
 * Issues the cancellation copy (UStDV § 31(5)): its own number, and the original's amounts negated.
 * It moves no money but the `refund`, whose amount is positive.
 */
export async function cancelInvoice(
  transaction: DocumentTransaction,
  invoiceId: string,
  refund: PaymentInput | null = null,
): Promise<Invoice> {
  const { writer, letterhead } = transaction;
  const original = await getRecord(writer.db, 'invoice', invoiceId);
  if (
    original.status === 'draft' ||
    original.cancelsInvoiceId ||
    (await findCancellation(writer.db, invoiceId))
  ) {
    throw new AppError(
      'invoiceNotCancellable',
      `invoice ${invoiceId} is a draft, a cancellation or cancelled`,
    );
  }
  assertFirmDetails(letterhead.issuer, listInvoiceFirmDetails(null));
  if (refund && new Decimal(refund.amount).gt(original.paidAmount)) {
    throw new AppError(
      'refundAbovePayments',
      `refund.amount ${refund.amount} exceeds invoice.paidAmount ${original.paidAmount}`,
    );
  }
  const { propertyId, appointmentId, serviceDate, taxRate, language } = original;
  const items = negateItems(original.items);
  const cancellation = await createNumberedInvoice(transaction, {
    ...(await captureLetterValues(writer.db, transaction, original)),
    // The VAT that the original showed is reversed even if the firm's tax status has changed.
    issuer: { ...letterhead.issuer, smallBusiness: original.issuer?.smallBusiness ?? false },
    propertyId,
    appointmentId,
    serviceDate,
    language,
    items,
    taxRate,
    total: calculateTotals(items, taxRate).total,
    isStatutoryFee: original.isStatutoryFee,
    cancelsInvoiceId: invoiceId,
    status: 'issued',
  });
  if (refund) {
    await createPayment(transaction, cancellation, {
      ...refund,
      amount: negateAmount(refund.amount),
    });
  }
  return cancellation;
}

/** Cancels an invoice and returns the draft of its replacement. */
export async function correctInvoice(
  transaction: DocumentTransaction,
  invoiceId: string,
  refund: PaymentInput | null = null,
): Promise<Invoice> {
  await cancelInvoice(transaction, invoiceId, refund);
  const original = await getRecord(transaction.writer.db, 'invoice', invoiceId);
  // Cash is taken again only if the user says so.
  return saveInvoiceDraft(transaction, {
    ...original,
    id: undefined,
    replacesInvoiceId: invoiceId,
    paidCash: false,
  });
}
