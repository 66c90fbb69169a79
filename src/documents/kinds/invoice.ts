import { sql } from 'kysely';
import { IS_UNPAID } from '../../database/queries/invoices';
import { getRecord } from '../../database/queries/records';
import { formatIban } from '../../domain/banking/bankIdentifiers';
import { buildPaymentCode } from '../../domain/banking/paymentCode';
import type { EntityValues } from '../../domain/entities/registry';
import { calculateLineAmount, calculateTotals } from '../../domain/invoices/invoiceTotals';
import type { SelfContainedKind } from '../documentKind';
import { getInvoiceTitle } from '../documentTitle';
import {
  renderCallout,
  renderFacts,
  renderParagraph,
  renderSignature,
  renderTable,
  splitAddress,
} from '../frame/blocks';
import { html, type Content, type Html } from '../frame/html';
import { getLocale, type Locale } from '../frame/locale';
import type { Letter, Letterhead } from '../frame/page';
import { renderQrCode } from '../frame/qrCode';

type Invoice = EntityValues<'invoice'>;

interface InvoiceData {
  invoice: Invoice;
  signature: EntityValues<'signature'> | null;
  /** For a cancellation copy: the invoice that it cancels. */
  original: Pick<Invoice, 'number' | 'issuedOn'> | null;
}

export const invoiceKind: SelfContainedKind<'invoice', InvoiceData> = {
  loadContent: async (db, invoice) => ({
    invoice,
    signature: invoice.signatureId ? await getRecord(db, 'signature', invoice.signatureId) : null,
    original: invoice.cancelsInvoiceId
      ? await getRecord(db, 'invoice', invoice.cancelsInvoiceId)
      : null,
  }),
  renderContent: buildInvoiceLetter,
  getTitle: (invoice) => getInvoiceTitle(getLocale(invoice.language).t, invoice),
  filters: {
    all: sql`true`,
    invoices: sql`true`,
    unpaid: IS_UNPAID,
    drafts: sql`"paidOn" is null and "status" = 'draft'`,
  },
  labelKey: sql`iif("cancelsInvoiceId" is null, 'invoice', 'cancellation')`,
  numberPattern: /\bu\d/i,
};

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
      renderParagraph(t('frame.greeting')),
      renderParagraph(getIntro(locale, data)),
      renderItems(locale, invoice),
      html`<div class="together">
        ${renderTotals(locale, invoice, smallBusiness)}
        ${smallBusiness && renderParagraph(t('invoice.smallBusiness'))}
      </div>`,
      renderParagraph(invoice.notes),
      html`<div class="together">
        ${renderPayment(letterhead, invoice)}
        ${renderParagraph(t('invoice.retention'), 'small muted')}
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
  if (!original) return t('invoice.intro');
  return t('invoice.cancellationIntro', {
    number: original.number,
    date: original.issuedOn ? formatDate(original.issuedOn) : '–',
  });
}

function renderItems({ t, formatMoney, formatNumber }: Locale, invoice: Invoice): Html {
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
      item.text,
      formatNumber(item.qty),
      formatMoney(item.unitPrice),
      formatMoney(calculateLineAmount(item)),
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

function renderPayment({ issuer, language }: Letterhead, invoice: Invoice): Content {
  const { t, formatDate, formatMoney } = getLocale(language);
  const { number, issuedOn } = invoice;
  if (invoice.status === 'draft' || !number || !issuedOn) return null;
  if (invoice.cancelsInvoiceId) {
    return renderCallout('neutral', t('invoice.refund'), t('invoice.refundText'));
  }

  const total = formatMoney(invoice.total);
  if (invoice.paidCash) {
    const text = t('invoice.paidCashText', { total, date: formatDate(issuedOn) });
    return renderCallout('good', t('invoice.paidCash'), text);
  }

  const name = issuer.firmName;
  const paymentCode = buildPaymentCode({
    ...issuer,
    name,
    amount: invoice.total,
    reference: number,
  });
  if (!paymentCode) return null;
  return renderCallout(
    'neutral',
    t('invoice.transfer', { total, date: formatDate(invoice.dueOn ?? issuedOn) }),
    t('invoice.transferText', { name, iban: formatIban(issuer.iban), number }),
    renderQrCode(paymentCode),
  );
}
