import Decimal from 'decimal.js';
import type { Collection } from '../../../src/domain/banking/mandates';
import type { LineAssignment, StatementLine } from '../../../src/domain/banking/statements';
import { groupItems } from '../../../src/domain/collections/groupItems';
import { listEffectiveRecords } from '../../../src/domain/entities/voids';
import { AppError } from '../../../src/domain/errors/appError';
import { sumPayments } from '../../../src/domain/payments/payments';
import { listFieldValues } from '../../../src/domain/sync/recordReader';
import { iterateInSlices } from '../../scheduling/timeSlices';
import type { WriteContext } from '../../sync/listeners';
import { loadBookingDates } from '../bankingQueries';
import { runBankingTransaction, type Master } from '../bankingTransaction';
import { deriveBookingId } from './bookingIds';
import { allocateAmount, Ledger, type Allocation } from './ledger';
import { loadReceivables } from './loadReceivables';
import type { Receivable } from './receivable';

type CollectionFinder = (receivable: Receivable) => Collection | undefined;

/** Books lines on the invoices that the master chose. A line that is booked already is skipped. */
export function assignLines(
  context: WriteContext,
  master: Master,
  assignments: LineAssignment[],
): Promise<void> {
  return runBankingTransaction(context, master, async (transaction) => {
    const { readRecords, districtId } = transaction;
    const newAssignments = new Map(
      assignments.map((item) => [deriveBookingId(districtId, item.line, item.occurrence), item]),
    );
    const storedBookings = await readRecords('bankBooking', { id: [...newAssignments.keys()] });
    for (const { id } of storedBookings) newAssignments.delete(id);

    const chosenIds = assignments.flatMap(({ invoiceIds }) => invoiceIds);
    const allReceivables = await loadReceivables(transaction, chosenIds);
    const ledger = new Ledger(transaction, allReceivables);
    const invoices = [...allReceivables.keys()];
    const collections = listEffectiveRecords(
      await readRecords('debitCollection', {
        propertyId: listFieldValues(invoices, 'propertyId'),
        invoiceId: listFieldValues(invoices, 'id'),
      }),
    );
    const collectionsByReceivable = groupItems(
      collections,
      ({ invoiceId }) => ledger.getReceivable(invoiceId).invoice.id,
    );
    const bookingDates = await loadBookingDates(transaction, collections);

    for await (const [bookingId, { line, invoiceIds }] of iterateInSlices(newAssignments)) {
      const receivables = [...new Set(invoiceIds.map((id) => ledger.getReceivable(id)))];
      const dates = bookingDates[line.isReturn ? 'return' : 'credit'];
      const findCollection: CollectionFinder = ({ invoice }) =>
        collectionsByReceivable.get(invoice.id)?.find(({ id }) => !dates.has(id));
      const allocate = line.isReturn ? allocateReturn : allocateTransfer;
      const allocations = allocate(receivables, line, findCollection);
      for (const { collection } of allocations) if (collection) dates.set(collection.id, line.date);
      ledger.bookLine(bookingId, line, allocations);
    }
    await ledger.saveRecords();
  });
}

/** A credit without a payer, or with a mandate, is that of the invoices' direct debits. */
function allocateTransfer(
  receivables: Receivable[],
  line: StatementLine,
  findCollection: CollectionFinder,
): Allocation[] {
  const isDebitCredit = line.iban === '' || line.mandateReference !== '';
  return allocateAmount(receivables, line).map((allocation) => {
    const collection = isDebitCredit ? findCollection(allocation.receivable) : undefined;
    return collection?.amount === allocation.amount ? { ...allocation, collection } : allocation;
  });
}

/** Takes back no more than was collected or paid, because the rest is the banks' charge. */
function allocateReturn(
  receivables: Receivable[],
  line: StatementLine,
  findCollection: CollectionFinder,
): Allocation[] {
  const allocations: Allocation[] = [];
  let rest = Decimal.abs(line.originalAmount ?? line.amount);
  for (const receivable of receivables) {
    const collection = findCollection(receivable);
    const part = Decimal.min(rest, collection?.amount ?? sumPayments(receivable.payments));
    if (part.lte(0)) {
      const { id, number } = receivable.invoice;
      throw new AppError('nothingToReturn', `invoice ${id} has no payment to take back`, {
        number: number ?? '',
      });
    }
    rest = rest.minus(part);
    allocations.push({ receivable, collection, amount: part.negated().toFixed(2) });
  }
  return allocations;
}
