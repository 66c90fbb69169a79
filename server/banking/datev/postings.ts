import Decimal from 'decimal.js';
import { sql } from 'kysely';
import type { ChartOfAccounts, DatevSettings } from '../../../src/domain/banking/datevSettings';
import { sortByText } from '../../../src/domain/collections/sortByText';
import type { EntityValues } from '../../../src/domain/entities/registry';
import { IS_COUNTED } from '../../../src/domain/invoices/countedInvoices';
import type { ServerDatabase } from '../../database/database';
import { readBatches, readFromSnapshot } from '../../database/snapshot';
import { formatPaymentKind } from '../../exports/paymentJournal';
import { selectRecords } from '../../sync/recordQueries';
import { matchExportedPostings, type ExportScope } from './exportLog';

type Invoice = EntityValues<'invoice'>;

export type Customer = Pick<Invoice, 'propertyId' | 'recipient' | 'customerNo'>;

/** One entry on a debtor's account. */
export interface Posting {
  /** Identifies it across exports. */
  key: string;
  customer: Customer;
  date: string;
  /** Positive if the debtor owes more. */
  amount: Decimal;
  contraAccount: number;
  /** DATEV clears open items by it, so a cancellation and its refund have the original's. */
  invoiceNumber: string;
  label: string;
  dueOn: string | null;
}

// The revenue accounts with a rate are automatic: DATEV takes the VAT out of the gross amount.
const ACCOUNTS = {
  SKR03: {
    cash: 1000,
    bank: 1200,
    vat19: 8400,
    vat7: 8300,
    smallBusiness: 8192,
    otherRevenue: 8200,
  },
  SKR04: {
    cash: 1600,
    bank: 1800,
    vat19: 4400,
    vat7: 4300,
    smallBusiness: 4184,
    otherRevenue: 4200,
  },
} satisfies Record<ChartOfAccounts, object>;

// An invoice's cancellations share a key, because one that syncs later can take the other's place.
const INVOICE_KEY = sql<string>`coalesce(invoice."cancelsInvoiceId" || '/cancellation', invoice.id::text)`;
const PAYMENT_KEY = sql<string>`payment.id::text`;

/** What the two journals list for the period, and the late postings of earlier ones, by date. */
export function readPostings(
  db: ServerDatabase,
  scope: ExportScope,
  settings: DatevSettings,
): Promise<Posting[]> {
  return readFromSnapshot(db, async (snapshot) => {
    const postings = [
      ...(await readInvoicePostings(snapshot, scope, settings)),
      ...(await readPaymentPostings(snapshot, scope, settings)),
    ];
    // DATEV refuses an amount of zero.
    const nonZeroPostings = postings.filter(({ amount }) => !amount.isZero());
    return sortByText(nonZeroPostings, ({ date }) => date);
  });
}

async function readInvoicePostings(
  snapshot: ServerDatabase,
  scope: ExportScope,
  { chart }: DatevSettings,
): Promise<Posting[]> {
  const query = selectRecords(snapshot, 'invoice')
    .select(INVOICE_KEY.as('key'))
    .select(
      sql<string | null>`(
        select number from invoice as original where original.id = invoice."cancelsInvoiceId"
      )`.as('originalNumber'),
    )
    .where('districtId', '=', scope.districtId)
    .where('status', '!=', 'draft')
    .where(matchExportedPostings(scope, sql.ref('invoice.issuedOn'), INVOICE_KEY))
    .where(IS_COUNTED)
    .orderBy('issuedOn')
    .orderBy('number');
  const postings: Posting[] = [];
  for await (const invoices of readBatches(snapshot, query)) {
    for (const invoice of invoices) {
      const { propertyId, recipient, customerNo, number, originalNumber } = invoice;
      const revenue = classifyRevenue(invoice);
      const kind = invoice.cancelsInvoiceId ? `Storno ${number}` : 'Rechnung';
      const rate = `${Decimal.mul(invoice.taxRate, 100).toFixed()} % USt`;
      postings.push({
        key: invoice.key,
        customer: { propertyId, recipient, customerNo },
        date: invoice.issuedOn ?? scope.firstDate,
        amount: new Decimal(invoice.total),
        contraAccount: ACCOUNTS[chart][revenue],
        invoiceNumber: originalNumber ?? number ?? '',
        label: revenue === 'otherRevenue' ? `${kind} ${rate}` : kind,
        dueOn: invoice.dueOn,
      });
    }
  }
  return postings;
}

async function readPaymentPostings(
  snapshot: ServerDatabase,
  scope: ExportScope,
  { chart, bankAccount }: DatevSettings,
): Promise<Posting[]> {
  const query = selectRecords(snapshot, 'payment')
    .select(PAYMENT_KEY.as('key'))
    .select(
      sql<Pick<Invoice, 'recipient' | 'customerNo' | 'number'> | null>`(
        select json_build_object('recipient', invoice.recipient, 'customerNo', invoice."customerNo",
          'number', coalesce(original.number, invoice.number))
        from invoice left join invoice as original on original.id = invoice."cancelsInvoiceId"
        where invoice.id = payment."invoiceId"
      )`.as('invoice'),
    )
    .where('districtId', '=', scope.districtId)
    .where(matchExportedPostings(scope, sql.ref('payment.date'), PAYMENT_KEY))
    .orderBy('date')
    .orderBy('createdAt')
    .orderBy('invoiceNumber');
  const { cash, bank } = ACCOUNTS[chart];
  const postings: Posting[] = [];
  for await (const payments of readBatches(snapshot, query)) {
    for (const payment of payments) {
      const { recipient = null, customerNo = null, number } = payment.invoice ?? {};
      postings.push({
        key: payment.key,
        customer: { propertyId: payment.propertyId, recipient, customerNo },
        date: payment.date,
        amount: new Decimal(payment.amount).negated(),
        contraAccount: payment.method === 'cash' ? cash : (bankAccount ?? bank),
        invoiceNumber: number ?? payment.invoiceNumber,
        label: formatPaymentKind(payment),
        dueOn: null,
      });
    }
  }
  return postings;
}

function classifyRevenue({ issuer, taxRate }: Invoice): keyof (typeof ACCOUNTS)['SKR03'] {
  const rate = new Decimal(taxRate);
  if (rate.eq('0.19')) return 'vat19';
  if (rate.eq('0.07')) return 'vat7';
  return rate.isZero() && issuer?.smallBusiness ? 'smallBusiness' : 'otherRevenue';
}
