import Decimal from 'decimal.js';
import { sql } from 'kysely';
import type { StatementLine } from '../../../src/domain/banking/statements';
import { splitIntoChunks } from '../../../src/domain/collections/splitIntoChunks';
import { addDays } from '../../../src/domain/dates/calendarDate';
import type { Period } from '../../../src/domain/dates/period';
import type { EntityRecord } from '../../../src/domain/entities/registry';
import { listEffectiveRecords } from '../../../src/domain/entities/voids';
import { buildAccounts, listCountedPayments } from '../../../src/domain/payments/invoiceAccount';
import { sumPayments } from '../../../src/domain/payments/payments';
import { listFieldValues } from '../../../src/domain/sync/recordReader';
import { iterateInSlices, mapInSlices } from '../../scheduling/timeSlices';
import { matchAny } from '../../sync/recordQueries';
import { loadConfirmedIds, selectIssuedInvoices, selectUnpaidInvoices } from '../bankingQueries';
import type { BankingTransaction } from '../bankingTransaction';
import { listCompactNumbers } from './invoiceNumbers';
import { MAX_DAYS_TYPED_AFTER, MAX_DAYS_TYPED_BEFORE, type Receivable } from './receivable';

type Invoice = EntityRecord<'invoice'>;

/** A cancelled invoice and its cancellation lead to the receivable of their replacement. */
export type Receivables = Map<Invoice, Receivable>;

const LINES_PER_QUERY = 1000;

/** The invoices that `lines` may pay: the unpaid, the named, and those with a typed transfer. */
export async function listCandidateIds(
  transaction: BankingTransaction,
  lines: StatementLine[],
  { firstDate, lastDate }: Period,
): Promise<string[]> {
  if (lines.length === 0) return [];
  const rows = [await selectUnpaidInvoices(transaction).clearSelect().select('id').execute()];
  for (const chunk of splitIntoChunks(lines, LINES_PER_QUERY)) {
    const numbers = (await mapInSlices(chunk, listCompactNumbers)).flat();
    const isNamed = sql<boolean>`replace(number, '-', '') = ${matchAny(numbers)}`;
    rows.push(
      await selectIssuedInvoices(transaction).clearSelect().select('id').where(isNamed).execute(),
    );
  }
  rows.push(
    await transaction.db
      .selectFrom('payment')
      .select('invoiceId as id')
      .where('districtId', '=', transaction.districtId)
      .where('date', '>=', addDays(firstDate, -MAX_DAYS_TYPED_BEFORE.onlyPayment))
      .where('date', '<=', addDays(lastDate, MAX_DAYS_TYPED_AFTER))
      .where('method', '=', 'transfer')
      .where('bankBookingId', 'is', null)
      .execute(),
  );
  return listFieldValues(rows.flat(), 'id');
}

export async function loadReceivables(
  transaction: BankingTransaction,
  invoiceIds: string[],
): Promise<Receivables> {
  const invoices = await loadRelatedInvoices(transaction, invoiceIds);
  const allPayments = await transaction.readRecords('payment', {
    propertyId: listFieldValues(invoices, 'propertyId'),
    invoiceId: listFieldValues(invoices, 'id'),
  });
  const confirmedIds = await loadConfirmedIds(transaction, allPayments);
  const accounts = buildAccounts(invoices, allPayments);

  const receivables: Receivables = new Map();
  // By the invoice in force, or by the account if it has none.
  const receivablesByOwner = new Map<object, Receivable>();
  for await (const invoice of iterateInSlices(invoices)) {
    const account = accounts.get(invoice.id);
    if (!account) continue;
    const { invoicesInForce } = account;
    const inForce = invoicesInForce.includes(invoice) ? invoice : invoicesInForce[0];
    const payments = listEffectiveRecords(
      inForce ? listCountedPayments(account, inForce.id) : account.payments,
    );
    const receivable = receivablesByOwner.get(inForce ?? account) ?? {
      invoice: inForce ?? invoice,
      payments,
      unconfirmedPayments: payments.filter(
        ({ id, method }) => method !== 'cash' && !confirmedIds.has(id),
      ),
      openAmount: Decimal.sub(inForce?.total ?? 0, sumPayments(payments)),
    };
    receivablesByOwner.set(inForce ?? account, receivable);
    receivables.set(invoice, receivable);
  }
  return receivables;
}

/** Adds the cancellations and replacements at the same properties, with their originals. */
async function loadRelatedInvoices(
  transaction: BankingTransaction,
  invoiceIds: string[],
): Promise<Invoice[]> {
  const { rows: successors } = await sql<{ id: string; originalId: string }>`
    select id, coalesce("cancelsInvoiceId", "replacesInvoiceId") as "originalId" from invoice
    where "propertyId" in (select "propertyId" from invoice where id = ${matchAny(invoiceIds)})
      and coalesce("cancelsInvoiceId", "replacesInvoiceId") is not null`.execute(transaction.db);
  const relatedIds = successors.flatMap(({ id, originalId }) => [id, originalId]);
  return selectIssuedInvoices(transaction)
    .where('id', '=', matchAny([...invoiceIds, ...relatedIds]))
    .orderBy('createdAt')
    .orderBy('number')
    .execute();
}
