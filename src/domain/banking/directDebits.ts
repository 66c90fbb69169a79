import Decimal from 'decimal.js';
import { indexById } from '../collections/indexById';
import { getLaterDate } from '../dates/calendarDate';
import type { EntityRecord } from '../entities/registry';
import { listEffectiveRecords } from '../entities/voids';
import { loadBilledTwiceIds } from '../invoices/flaggedInvoices';
import { subtractAmount, sumAmounts } from '../invoices/invoiceTotals';
import { buildAccounts, type InvoiceAccount } from '../payments/invoiceAccount';
import { type Payment } from '../payments/payments';
import { listFieldValues, type RecordReader } from '../sync/recordReader';
import { getEarliestCollectionDate } from './collectionDates';
import { getMandateState, loadMandateRecords, type Collection, type Mandate } from './mandates';

type Invoice = EntityRecord<'invoice'>;

export type CollectionState = 'submitted' | 'credited' | 'returned';

/**
 * - `collectible`: the next file may contain it
 * - `submitted`: a file contains it, or the invoice that it replaces, and no statement shows that yet
 * - `billedTwice`: it waits until the master has closed its review flag
 * - `returned`, `mandateInvalid`: the customer has to pay in another way
 */
export type DebitState =
  'collectible' | 'submitted' | 'billedTwice' | 'returned' | 'mandateInvalid';

/** An unpaid invoice that has announced a direct debit. */
export interface DebitItem {
  invoiceId: string;
  invoiceNumber: string;
  mandate: Mandate;
  state: DebitState;
  /** What is open and in no file. */
  amount: string;
  /** The collection date in a file of today. */
  date: string;
}

/** Whether the customer can expect the debit, and so must not be reminded. */
export function isInCollection({ state }: DebitItem): boolean {
  return state !== 'returned' && state !== 'mandateInvalid';
}

/** A payment that was known before the file was made is not the credit of its debit. */
export function isEnteredAfter(payment: Payment, collection: Collection): boolean {
  return (payment.createdAt ?? '') >= collection.createdAt;
}

/** `payments` are those of the invoice's account. A master without statements types the credit. */
export function getCollectionState(
  collection: Collection,
  payments: readonly Payment[],
): CollectionState {
  const effectivePayments = listEffectiveRecords(payments);
  const debits = effectivePayments.filter(
    ({ method, invoiceId }) => method === 'directDebit' && invoiceId === collection.invoiceId,
  );
  if (debits.some(({ amount }) => new Decimal(amount).lt(0))) return 'returned';
  const isTyped = effectivePayments.some(
    (payment) =>
      payment.method === 'transfer' &&
      payment.bankBookingId === null &&
      payment.amount === collection.amount &&
      isEnteredAfter(payment, collection),
  );
  return debits.length > 0 || isTyped ? 'credited' : 'submitted';
}

/** The items of `invoices`, which are in force, unpaid and name a mandate, in their order. */
export async function loadDebitItems(
  readRecords: RecordReader,
  invoices: Invoice[],
  today: string,
): Promise<DebitItem[]> {
  if (invoices.length === 0) return [];
  const propertyId = listFieldValues(invoices, 'propertyId');
  const { mandates, collections } = await loadMandateRecords(readRecords, { propertyId });
  const mandatesById = new Map<string | null, Mandate>(mandates.map((item) => [item.id, item]));
  const accounts = await loadAccounts(readRecords, invoices);
  const billedTwiceIds = await loadBilledTwiceIds(readRecords, invoices);
  const earliestDate = getEarliestCollectionDate(today);

  const collectionsByAccount = new Map<InvoiceAccount, Collection[]>();
  for (const collection of collections) {
    const account = accounts.get(collection.invoiceId);
    if (!account) continue;
    collectionsByAccount.set(account, [...(collectionsByAccount.get(account) ?? []), collection]);
  }

  function buildItem(invoice: Invoice, mandate: Mandate, account: InvoiceAccount): DebitItem {
    const accountCollections = collectionsByAccount.get(account) ?? [];
    const ownCollection = accountCollections.find(({ invoiceId }) => invoiceId === invoice.id);
    const submitted = accountCollections.filter(
      (collection) => getCollectionState(collection, account.payments) === 'submitted',
    );
    const amount = subtractAmount(
      invoice.total,
      sumAmounts([invoice.paidAmount, ...submitted.map((collection) => collection.amount)]),
    );
    const date = getLaterDate(earliestDate, invoice.dueOn);

    function getState(): DebitState {
      // An invoice that is unpaid although its debit was credited has had that money paid back.
      if (ownCollection) return submitted.includes(ownCollection) ? 'submitted' : 'returned';
      if (new Decimal(amount).lte(0)) return 'submitted';
      if (getMandateState(mandate, date) !== 'valid') return 'mandateInvalid';
      return billedTwiceIds.has(invoice.id) ? 'billedTwice' : 'collectible';
    }

    const invoiceNumber = invoice.number ?? '';
    return { invoiceId: invoice.id, invoiceNumber, mandate, state: getState(), amount, date };
  }

  return invoices.flatMap((invoice) => {
    const mandate = mandatesById.get(invoice.mandateId);
    const account = accounts.get(invoice.id);
    return mandate && account ? buildItem(invoice, mandate, account) : [];
  });
}

/** Reads a property's other invoices only for a replacement, whose account includes them. */
async function loadAccounts(
  readRecords: RecordReader,
  invoices: Invoice[],
): Promise<Map<string, InvoiceAccount>> {
  const replacements = invoices.filter(({ replacesInvoiceId }) => replacesInvoiceId);
  const relatedInvoices = await readRecords('invoice', {
    propertyId: listFieldValues(replacements, 'propertyId'),
  });
  const invoicesById = indexById([...invoices, ...relatedInvoices]);
  const payments = await readRecords('payment', {
    propertyId: listFieldValues(invoices, 'propertyId'),
    invoiceId: [...invoicesById.keys()],
  });
  return buildAccounts([...invoicesById.values()], payments);
}
