import type { EntityRecord } from '../../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../../src/domain/entities/validation';
import { listEffectiveRecords } from '../../../../src/domain/entities/voids';
import { listBilledIds } from '../../../../src/domain/invoices/billedWork';
import { findDuplicateInvoice } from '../../../../src/domain/invoices/duplicateInvoices';
import { listInvoicesInForce } from '../../../../src/domain/payments/invoiceAccount';
import { buildAttestedPayment } from '../../../../src/domain/payments/payments';
import { isFinalRecord } from '../../../../src/domain/sync/finality';
import { saveValues } from '../../write/mutations';
import { toRecord, type RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';
import { flagForReview } from '../reviewFlags';
import { listCurrentRecords } from './currentRecords';

type Invoice = EntityRecord<'invoice'>;

/** An issued invoice always stands, because the customer has it. Its contradictions are flagged. */
export async function applyInvoiceRules(
  push: PushContext,
  earlierValues: UntypedValues | null,
  state: RecordState,
): Promise<void> {
  const wasIssued = earlierValues !== null && isFinalRecord('invoice', earlierValues);
  if (wasIssued || !isFinalRecord('invoice', state.values)) return;
  const invoice = toRecord(state) as Invoice;
  const { id, propertyId } = invoice;
  const invoices = await listCurrentRecords(push.unit, 'invoice', propertyId);
  const others = invoices.filter((other) => other.id !== id);

  if (isCancelledTwice(invoice, others))
    await flagForReview(push, state, propertyId, 'cancelledTwice');
  else await addCashPayment(push, invoice);
  if (isBilledTwice(invoice, others) || (await overlapsBillingRun(push, invoice, others)))
    await flagForReview(push, state, propertyId, 'billedTwice');
  if (await isNumberRepeated(push, invoice))
    await flagForReview(push, state, propertyId, 'repeatedNumber');
}

/**
 * A cash invoice is a receipt, so it is never stored without its payment. The cash of a replacement
 * depends on the payments that its device knew, and only that device's own payment tells it.
 */
async function addCashPayment({ unit }: PushContext, invoice: Invoice): Promise<void> {
  if (!invoice.paidCash || invoice.replacesInvoiceId) return;
  const { id: recordId, ...values } = buildAttestedPayment({ ...invoice, paidOn: null });
  if (await unit.cache.findState('payment', recordId)) return;
  await saveValues(unit, { entity: 'payment', recordId }, values);
}

function isCancelledTwice({ cancelsInvoiceId }: Invoice, others: Invoice[]): boolean {
  return (
    cancelsInvoiceId !== null && others.some((other) => other.cancelsInvoiceId === cancelsInvoiceId)
  );
}

function isBilledTwice(invoice: Invoice, others: Invoice[]): boolean {
  if (invoice.cancelsInvoiceId) return false;
  if (findDuplicateInvoice(invoice, others)) return true;
  // Two devices can each bill one appointment without a stored draft or a common work entry.
  return listInvoicesInForce(others).some(
    ({ appointmentId, total, recipient }) =>
      appointmentId !== null &&
      appointmentId === invoice.appointmentId &&
      total === invoice.total &&
      recipient?.name === invoice.recipient?.name,
  );
}

/**
 * A run bills only work for which it knows no invoice. So an invoice that stands for some of that
 * work without naming it, such as one of free text, was written without sight of the other.
 */
async function overlapsBillingRun(
  { unit }: PushContext,
  invoice: Invoice,
  others: Invoice[],
): Promise<boolean> {
  if (invoice.cancelsInvoiceId) return false;
  const candidates = listInvoicesInForce(others).filter(
    (other) =>
      (other.isFromBillingRun || invoice.isFromBillingRun) &&
      isIssuedSinceService(other, invoice) &&
      isIssuedSinceService(invoice, other),
  );
  if (candidates.length === 0) return false;
  const records = {
    entries: listEffectiveRecords(await listCurrentRecords(unit, 'workEntry', invoice.propertyId)),
    visits: await listCurrentRecords(unit, 'visit', invoice.propertyId),
  };
  const billedIds = new Set(listBilledIds(invoice, records));
  return candidates.some((other) => listBilledIds(other, records).some((id) => billedIds.has(id)));
}

/** Spares the invoices of earlier months a look at the property's work. */
function isIssuedSinceService({ issuedOn }: Invoice, { serviceDate }: Invoice): boolean {
  return issuedOn !== null && serviceDate !== null && issuedOn >= serviceDate;
}

async function isNumberRepeated({ unit }: PushContext, { id, number }: Invoice): Promise<boolean> {
  const isInThisPush = unit.transitions.some(
    ({ after }) =>
      after.entity === 'invoice' && after.recordId !== id && after.values.number === number,
  );
  if (isInThisPush) return true;
  const stored = await unit.db
    .selectFrom('invoice')
    .select('id')
    .where('districtId', '=', unit.districtId)
    .where('number', '=', number)
    .where('id', '!=', id)
    .executeTakeFirst();
  return stored !== undefined;
}
