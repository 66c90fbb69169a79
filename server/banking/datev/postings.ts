import Decimal from 'decimal.js';
import { sql } from 'kysely';
import type { ChartOfAccounts, DatevSettings } from '../../../src/domain/banking/datevSettings';
import type { Period } from '../../../src/domain/dates/period';
import type { EntityValues } from '../../../src/domain/entities/registry';
import { IS_COUNTED } from '../../../src/domain/invoices/countedInvoices';
import type { ServerDatabase } from '../../database/database';
import { readBatches, readFromSnapshot } from '../../database/snapshot';
import { formatPaymentKind } from '../../exports/paymentJournal';
import { selectRecords } from '../../sync/recordQueries';

type Invoice = EntityValues<'invoice'>;

export type Customer = Pick<Invoice, 'propertyId' | 'recipient' | 'customerNo'>;

/** One entry on a debtor's account. */
export interface Posting {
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

/** What the invoice journal and the payment journal list for `period`, by date. */
export function readPostings(
  db: ServerDatabase,
  districtId: string,
  period: Period,
  settings: DatevSettings,
): Promise<Posting[]> {
  return readFromSnapshot(db, async (snapshot) => {
    const postings = [
      ...(await readInvoicePostings(snapshot, districtId, period, settings)),
      ...(await readPaymentPostings(snapshot, districtId, period, settings)),
    ];
    // DATEV refuses an amount of zero.
    return postings
      .filter(({ amount }) => !amount.isZero())
      .sort((left, right) => Number(left.date > right.date) - Number(left.date < right.date));
  });
}

async function readInvoicePostings(
  snapshot: ServerDatabase,
  districtId: string,
  { firstDate, lastDate }: Period,
  { chart }: DatevSettings,
): Promise<Posting[]> {
  const query = selectRecords(snapshot, 'invoice')
    .select(
      sql<string | null>`(
        select number from invoice as original where original.id = invoice."cancelsInvoiceId"
      )`.as('originalNumber'),
    )
    .where('districtId', '=', districtId)
    .where('status', '!=', 'draft')
    .where(sql<boolean>`"issuedOn" between ${firstDate} and ${lastDate}`)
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
        customer: { propertyId, recipient, customerNo },
        date: invoice.issuedOn ?? firstDate,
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
  districtId: string,
  { firstDate, lastDate }: Period,
  { chart, bankAccount }: DatevSettings,
): Promise<Posting[]> {
  const query = selectRecords(snapshot, 'payment')
    .select(
      sql<Pick<Invoice, 'recipient' | 'customerNo' | 'number'> | null>`(
        select json_build_object('recipient', invoice.recipient, 'customerNo', invoice."customerNo",
          'number', coalesce(original.number, invoice.number))
        from invoice left join invoice as original on original.id = invoice."cancelsInvoiceId"
        where invoice.id = payment."invoiceId"
      )`.as('invoice'),
    )
    .where('districtId', '=', districtId)
    .where(sql<boolean>`payment.date between ${firstDate} and ${lastDate}`)
    .orderBy('date')
    .orderBy('createdAt')
    .orderBy('invoiceNumber');
  const { cash, bank } = ACCOUNTS[chart];
  const postings: Posting[] = [];
  for await (const payments of readBatches(snapshot, query)) {
    for (const payment of payments) {
      const { recipient = null, customerNo = null, number } = payment.invoice ?? {};
      postings.push({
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
