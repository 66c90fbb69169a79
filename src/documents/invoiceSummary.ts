import type { EntityRecord } from '../domain/entities/registry';
import { buildMessageBody, type MessageText } from '../domain/mail/messageBody';
import { sumOpenAmounts } from '../domain/payments/invoiceAccount';
import { html, type Html } from '../domain/text/html';
import { getInvoiceTitle } from './documentTitle';
import { renderFacts, renderLines, renderParagraph, renderTable } from './frame/blocks';
import { getLocale, type Locale } from './frame/locale';
import type { Letter, Letterhead } from './frame/page';

/** The invoices of one collective e-mail. */
export interface InvoiceBundle {
  invoices: readonly EntityRecord<'invoice'>[];
  toAddress: string;
  date: string;
  /** From 1. Invoices beyond the attachment limits travel in further parts. */
  part: number;
  partCount: number;
}

export function buildSummaryLetter({ language }: Letterhead, bundle: InvoiceBundle): Letter {
  const locale = getLocale(language);
  const { t, formatDate, formatMoney, getValueLabel } = locale;
  const { invoices, toAddress, date } = bundle;
  const table = renderTable(
    [
      { heading: t('invoice.number'), width: 30 },
      { heading: t('frame.property') },
      { heading: t('invoice.serviceDate'), width: 27 },
      { heading: t('reminder.dueOn'), width: 25 },
      { heading: t('invoice.amount'), width: 25, align: 'right' },
    ],
    invoices.map((invoice) => [
      invoice.number,
      renderLines([
        invoice.propertyAddress,
        html`<span class="small muted">${invoice.recipient?.name}</span>`,
      ]),
      invoice.serviceDate && formatDate(invoice.serviceDate),
      renderLines([
        invoice.dueOn && formatDate(invoice.dueOn),
        invoice.mandateId && getValueLabel('paymentMethod', 'directDebit'),
      ]),
      formatMoney(sumOpenAmounts([invoice])),
    ]),
  );
  const totals = renderTotals(locale, invoices);
  return {
    title: addPartNumber(language, getValueLabel('documentKind', 'invoiceSummary'), bundle),
    recipient: null,
    references: [
      [t('frame.date'), formatDate(date)],
      [t('summary.sentTo'), toAddress],
    ],
    body: [renderParagraph(t('summary.note')), table, html`<div class="totals">${totals}</div>`],
  };
}

/** No sum includes both kinds, since a manager who transferred it would pay the direct debits twice. */
function renderTotals(
  { t, formatMoney, getValueLabel }: Locale,
  invoices: InvoiceBundle['invoices'],
): Html {
  const debited = invoices.filter(({ mandateId }) => mandateId);
  const transferTotal = formatMoney(sumOpenAmounts(invoices.filter(({ mandateId }) => !mandateId)));
  if (debited.length === 0) return renderFacts([[t('reminder.open'), transferTotal]]);
  return renderFacts([
    [getValueLabel('paymentMethod', 'directDebit'), formatMoney(sumOpenAmounts(debited))],
    [t('summary.transferTotal'), transferTotal],
  ]);
}

export function buildCollectiveMessage(letterhead: Letterhead, bundle: InvoiceBundle): MessageText {
  const { t, formatDate } = getLocale(letterhead.language);
  const lines = bundle.invoices.map(
    (invoice) => `- ${getInvoiceTitle(t, invoice)}: ${invoice.propertyAddress}`,
  );
  const subject = t('summary.subject', { date: formatDate(bundle.date) });
  return {
    subject: addPartNumber(letterhead.language, subject, bundle),
    body: buildMessageBody(letterhead, [t('summary.intro'), lines.join('\n')]),
  };
}

function addPartNumber(
  language: Letterhead['language'],
  title: string,
  { part, partCount }: InvoiceBundle,
): string {
  return partCount > 1 ? getLocale(language).t('summary.part', { title, part, partCount }) : title;
}
