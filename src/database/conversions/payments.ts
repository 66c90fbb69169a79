import { groupItems } from '../../domain/collections/groupItems';
import { deriveRecordId } from '../../domain/entities/recordId';
import type { EntityRecord } from '../../domain/entities/registry';
import { IS_COUNTED } from '../../domain/invoices/countedInvoices';
import { buildAttestedPayment, buildVoid, type Payment } from '../../domain/payments/payments';
import { listRecords } from '../queries/records';
import { saveProvisionalRows } from '../sync/provisionalRows';
import { buildValueList } from '../sync/recordRows';
import { createRecordWriter, type WriteContext } from '../sync/recordWriter';
import type { QueuedOperation } from '../sync/syncTables';

/** Turns the `paidOn` and `paidCash` of version 1.0 into payments, as the server's migration does. */
export async function convertPaidInvoices(context: WriteContext): Promise<void> {
  const { db } = context;
  const unsentPayments = await listUnsentPayments(context);
  const paidInvoices = await db
    .selectFrom('invoice')
    .select(['id', 'propertyId', 'number', 'userId', 'total', 'paidCash', 'paidOn'])
    .select(['issuedOn', 'createdAt', 'updatedAt'])
    .where('status', '!=', 'draft')
    .where('paidOn', 'is not', null)
    .where(IS_COUNTED)
    .where('id', 'not in', buildValueList(unsentPayments.map(({ invoiceId }) => invoiceId)))
    .execute();
  await saveProvisionalRows(context, 'payment', paidInvoices.map(buildAttestedPayment));
  await createRecordWriter(db, context).createRecords('payment', unsentPayments);
}

/**
 * The payments for the `paidOn` of waiting operations, which the server now ignores. It writes the
 * payment of a cash invoice itself.
 */
async function listUnsentPayments({ db }: WriteContext): Promise<Payment[]> {
  const operations = await db
    .selectFrom('syncOp')
    .selectAll()
    .where('entity', '=', 'invoice')
    .where('state', '=', 'waiting')
    .orderBy('sequence')
    .execute();
  const operationsById = groupItems(
    operations.filter(({ payload }) => 'paidOn' in payload),
    ({ recordId }) => recordId,
  );
  const invoices = await listRecords(db, 'invoice', [...operationsById.keys()]);
  return invoices
    .filter(({ status, paidCash }) => status !== 'draft' && !paidCash)
    .flatMap((invoice) => replayPaymentDates(invoice, operationsById.get(invoice.id) ?? []));
}

/**
 * Each change of `paidOn` voids the payment before it. The first payment has the id that the server's
 * migration uses, so the result is the same however many of `operations` the server had applied.
 */
function replayPaymentDates(
  invoice: EntityRecord<'invoice'>,
  operations: QueuedOperation[],
): Payment[] {
  const payments: Payment[] = [];
  const earlierDate = operations[0]?.earlierValues.paidOn;
  if (typeof earlierDate === 'string') {
    payments.push(buildAttestedPayment({ ...invoice, paidOn: earlierDate }));
  }
  for (const { id, payload, createdAt } of operations) {
    const previous = payments.at(-1);
    if (previous?.voidsId === null) payments.push(buildVoid(previous, createdAt));
    if (typeof payload.paidOn !== 'string') continue;
    const payment = buildAttestedPayment({ ...invoice, paidOn: payload.paidOn, createdAt });
    payments.push(previous ? { ...payment, id: deriveRecordId(id, 'payment') } : payment);
  }
  return payments;
}
