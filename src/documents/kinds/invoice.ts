import { sql } from 'kysely';
import { findInvoiceCollection } from '../../database/queries/directDebits';
import { IS_UNPAID } from '../../database/queries/invoices';
import { loadCarriedPayments } from '../../database/queries/payments';
import { getRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { readMandateTerms, type Collection } from '../../domain/banking/mandates';
import type { EntityValues } from '../../domain/entities/registry';
import { isLegacyInvoice } from '../../domain/invoices/billedWork';
import {
  calculateLabourShare,
  calculateLineAmounts,
  calculateTotals,
} from '../../domain/invoices/invoiceTotals';
import { html, type Html } from '../../domain/text/html';
import type { SelfContainedKind } from '../documentKind';
import { getInvoiceTitle } from '../documentTitle';
import {
  renderFacts,
  renderParagraph,
  renderSignature,
  renderTable,
  splitAddress,
} from '../frame/blocks';
import { formatGreeting } from '../frame/greeting';
import { getLocale, type Locale } from '../frame/locale';
import type { Letter, Letterhead } from '../frame/page';
import { loadInvoiceLabels } from '../searchLabels';
import { renderPayment, type PaymentData } from './invoicePayment';

type Invoice = EntityValues<'invoice'>;

interface InvoiceData extends PaymentData {
  signature: EntityValues<'signature'> | null;
  /** The invoice that this one cancels or replaces. */
  original: Pick<Invoice, 'number' | 'issuedOn'> | null;
}

export const invoiceKind: SelfContainedKind<'invoice', InvoiceData> = {
  loadContent: async (db, invoice) => ({
    invoice,
    signature: invoice.signatureId ? await getRecord(db, 'signature', invoice.signatureId) : null,
    original: await loadOriginal(db, invoice),
    carriedPayments: await loadCarriedPayments(db, invoice),
    mandate: invoice.mandateId
      ? readMandateTerms(await getRecord(db, 'formDoc', invoice.mandateId))
      : null,
    submittedDebit: await findSubmittedDebit(db, invoice),
  }),
  renderContent: buildInvoiceLetter,
  getTitle: (invoice) => getInvoiceTitle(getLocale(invoice.language).t, invoice),
  filters: {
    all: sql`true`,
    invoices: sql`true`,
    unpaid: IS_UNPAID,
    drafts: sql`"paidOn" is null and "status" = 'draft'`,
  },
  loadSearchLabels: loadInvoiceLabels,
  numberPattern: /\bu\d/i,
};

async function loadOriginal(db: Database, invoice: Invoice): Promise<InvoiceData['original']> {
  const originalId = invoice.cancelsInvoiceId ?? invoice.replacesInvoiceId;
  return originalId ? getRecord(db, 'invoice', originalId) : null;
}

async function findSubmittedDebit(
  db: Database,
  { propertyId, replacesInvoiceId, mandateId, paidCash }: Invoice,
): Promise<Collection | null> {
  if (!replacesInvoiceId || mandateId || paidCash) return null;
  const collection = await findInvoiceCollection(db, propertyId, replacesInvoiceId);
  return collection?.state === 'submitted' ? collection : null;
}

function buildInvoiceLetter(letterhead: Letterhead, data: InvoiceData): Letter {
  const { invoice, signature } = data;
  const locale = getLocale(letterhead.language);
  const { t, formatDate, formatDateTime } = locale;
  const { smallBusiness } = letterhead.issuer;
  return {
    title: getInvoiceTitle(t, invoice),
    recipient: invoice.recipient,
    isDraft: invoice.status === 'draft',
    references: [
      [t('invoice.number'), invoice.number],
      [t('invoice.issuedOn'), invoice.issuedOn && formatDate(invoice.issuedOn)],
      [t('invoice.serviceDate'), invoice.serviceDate && formatDate(invoice.serviceDate)],
      [t('frame.customerNo'), invoice.customerNo],
      [t('frame.property'), splitAddress(invoice.propertyAddress)],
    ],
    body: [
      renderParagraph(formatGreeting(locale, invoice.recipient)),
      renderParagraph(getIntro(locale, data)),
      renderItems(locale, invoice),
      html`<div class="together">
        ${renderTotals(locale, invoice, smallBusiness)}
        ${smallBusiness && renderParagraph(t('invoice.smallBusiness'))}
      </div>`,
      renderParagraph(invoice.notes),
      html`<div class="together">
        ${renderPayment(letterhead, data)}
        ${renderParagraph(buildTaxNotes(locale, invoice), 'small muted')}
        ${
          signature &&
          renderSignature(signature.svgPath, [
            t('invoice.signature'),
            `${signature.signerName}, ${formatDateTime(signature.signedAt)}`,
          ])
        }
      </div>`,
    ],
  };
}

function getIntro({ t, formatDate }: Locale, { invoice, original }: InvoiceData): string {
  if (invoice.status === 'draft') return t('invoice.draftIntro');
  if (!original) return t(invoice.isStatutoryFee ? 'invoice.feeIntro' : 'invoice.intro');
  return t(invoice.cancelsInvoiceId ? 'invoice.cancellationIntro' : 'invoice.replacementIntro', {
    number: original.number,
    date: original.issuedOn ? formatDate(original.issuedOn) : '–',
  });
}

function buildTaxNotes({ t, formatMoney }: Locale, invoice: Invoice): string {
  // Version 1.0 did not tell material from labour.
  if (invoice.cancelsInvoiceId || isLegacyInvoice(invoice)) return t('invoice.retention');
  const share = calculateLabourShare(invoice.items, invoice.taxRate);
  if (share === '0.00') return t('invoice.retention');
  const amount = formatMoney(share);
  const labourShare = t(invoice.paidCash ? 'invoice.cashLabourShare' : 'invoice.labourShare', {
    amount,
  });
  return `${labourShare}\n${t('invoice.retention')}`;
}

function renderItems(locale: Locale, invoice: Invoice): Html {
  const { t, formatMoney, formatNumber, formatUnitPrice } = locale;
  const amounts = calculateLineAmounts(invoice.items).map((amount) => formatMoney(amount));
  return renderTable(
    [
      { heading: t('invoice.position'), width: 11 },
      { heading: t('invoice.item') },
      { heading: t('invoice.quantity'), width: 18, align: 'right' },
      { heading: t('invoice.unitPrice'), width: 27, align: 'right' },
      { heading: t('invoice.amount'), width: 29, align: 'right' },
    ],
    invoice.items.map((item, index) => [
      index + 1,
      item.grossPrice === undefined || Number(invoice.taxRate) === 0
        ? item.text
        : t('invoice.grossItem', { text: item.text, price: formatMoney(item.grossPrice) }),
      formatNumber(item.qty),
      formatUnitPrice(item.unitPrice),
      amounts[index],
    ]),
  );
}

function renderTotals(locale: Locale, invoice: Invoice, isSmallBusiness: boolean): Html {
  const { t, formatMoney, formatPercent } = locale;
  const { net, tax, total } = calculateTotals(invoice.items, invoice.taxRate);
  const taxLabel = t('invoice.tax', { rate: formatPercent(invoice.taxRate) });
  return html`<div class="totals">
    ${renderFacts([
      [t('invoice.net'), !isSmallBusiness && formatMoney(net)],
      [taxLabel, !isSmallBusiness && formatMoney(tax)],
      [t('invoice.total'), formatMoney(total)],
    ])}
  </div>`;
}
