import { findRecord, getRecord, listPropertyRecords } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { listAddressLines } from '../../domain/documents/parties';
import type { EntityRecord } from '../../domain/entities/registry';
import { listEffectiveRecords } from '../../domain/entities/voids';
import { AppError } from '../../domain/errors/appError';
import { subtractAmount, sumAmounts } from '../../domain/invoices/invoiceTotals';
import { buildDebtorRecipient } from '../../domain/reminders/debtorRecipient';
import type { Reminder } from '../../domain/reminders/reminderRecords';
import { html, type Content } from '../../domain/text/html';
import type { ReportKind } from '../documentKind';
import { getInvoiceTitle } from '../documentTitle';
import { renderFacts, renderParagraph, renderTable } from '../frame/blocks';
import { formatGreeting } from '../frame/greeting';
import { getLocale, type Locale } from '../frame/locale';
import {
  buildReportHead,
  loadAuthoritySubject,
  loadSubject,
  type ReportSubject,
} from '../frame/reportHead';
import { renderTransferRequest } from './invoicePayment';

type Invoice = EntityRecord<'invoice'>;

interface Claim {
  reminder: Reminder;
  invoice: Invoice;
  /** With the invoice of the reminder fee, if there is one. */
  invoices: Invoice[];
  /** The day of the stage before. */
  remindedOn: string | undefined;
}

type ReminderKind = ReportKind<{ reminderId: string }, Claim>;

// A reminder never changes. Its letter is outdated only once it is voided, when this throws.
const loadFacts: ReminderKind['loadFacts'] = async (db, { reminderId }) => ({
  amount: (await loadClaim(db, reminderId)).reminder.amount,
});

export const paymentReminderKind: ReminderKind = {
  loadFacts,
  async loadContent({ db }, { reminderId }) {
    const claim = await loadClaim(db, reminderId);
    const subject = await loadSubject(db, { ...claim.reminder, purpose: 'billing', unitId: null });
    const recipient = buildDebtorRecipient(claim.invoice, subject) ?? subject.recipient;
    return { ...claim, subject: { ...subject, recipient }, fields: { sourceId: reminderId } };
  },
  renderContent(letterhead, content) {
    const { subject, reminder, invoice, invoices } = content;
    const locale = getLocale(letterhead.language);
    const { t, getValueLabel } = locale;
    const { stage, amount, date, dueOn, feeInvoiceId } = reminder;
    const reference = invoices.map(({ number }) => number).join(', ');
    return {
      ...buildReportHead(locale, 'paymentReminder', subject),
      title: t('reminder.title', {
        stage: getValueLabel('reminderStage', stage),
        number: invoice.number,
      }),
      body: [
        renderParagraph(formatGreeting(locale, subject.recipient)),
        renderIntro(locale, content),
        feeInvoiceId && renderParagraph(t('reminder.fee')),
        renderClaim(locale, content),
        renderTransferRequest(letterhead, { amount, reference, dueOn: dueOn ?? date }),
        renderClosing(locale, subject, [t(`reminder.endings.${stage}`), t('reminder.alreadyPaid')]),
      ],
    };
  },
};

/** The application of SchfHwG § 20(3), that the authority fix and collect the fees. */
export const collectionRequestKind: ReminderKind = {
  loadFacts,
  async loadContent({ db }, { reminderId }) {
    const claim = await loadClaim(db, reminderId);
    const { subject } = await loadAuthoritySubject(db, { ...claim.reminder, unitId: null });
    return { ...claim, subject, fields: { sourceId: reminderId } };
  },
  renderContent({ language }, content) {
    const { subject, invoice } = content;
    const locale = getLocale(language);
    const { t, formatDate } = locale;
    const debtor = buildDebtorRecipient(invoice, subject);
    return {
      ...buildReportHead(locale, 'collectionRequest', subject),
      body: [
        renderParagraph(t('frame.authorityGreeting')),
        renderIntro(locale, content),
        renderFacts([
          [t('reminder.debtor'), debtor && listAddressLines(debtor).join(', ')],
          [t('invoice.serviceDate'), invoice.serviceDate && formatDate(invoice.serviceDate)],
        ]),
        renderClaim(locale, content),
        renderClosing(locale, subject, [t('reminder.endings.authority')]),
      ],
    };
  },
};

async function loadClaim(db: Database, reminderId: string): Promise<Claim> {
  const reminder = await getRecord(db, 'reminder', reminderId);
  const reminders = listEffectiveRecords(
    await listPropertyRecords(db, 'reminder', reminder.propertyId),
  );
  if (!reminders.some(({ id }) => id === reminderId)) {
    throw new AppError('reportEmpty', `reminder ${reminderId} was voided`);
  }
  const invoice = await getRecord(db, 'invoice', reminder.invoiceId);
  const feeInvoice = await findRecord(db, 'invoice', reminder.feeInvoiceId);
  const earlierDates = reminders
    .filter(({ invoiceId, date }) => invoiceId === invoice.id && date < reminder.date)
    .map(({ date }) => date);
  return {
    reminder,
    invoice,
    invoices: feeInvoice ? [invoice, feeInvoice] : [invoice],
    remindedOn: earlierDates.sort().at(-1),
  };
}

function renderIntro({ t, formatDate }: Locale, { reminder, remindedOn }: Claim): Content {
  const date = remindedOn ? formatDate(remindedOn) : '–';
  return renderParagraph(t(`reminder.intros.${reminder.stage}`, { date }));
}

function renderClaim(
  { t, formatDate, formatMoney }: Locale,
  { reminder, invoices }: Claim,
): Content {
  const deduction = subtractAmount(reminder.amount, sumAmounts(invoices.map(({ total }) => total)));
  const table = renderTable(
    [
      { heading: t('invoice.invoice') },
      { heading: t('frame.date'), width: 26 },
      { heading: t('reminder.dueOn'), width: 26 },
      { heading: t('invoice.amount'), width: 29, align: 'right' },
    ],
    invoices.map((invoice) => [
      getInvoiceTitle(t, invoice),
      invoice.issuedOn && formatDate(invoice.issuedOn),
      invoice.dueOn && formatDate(invoice.dueOn),
      formatMoney(invoice.total),
    ]),
  );
  const totals = renderFacts([
    [t('reminder.paid'), deduction !== '0.00' && formatMoney(deduction)],
    [t('reminder.open'), formatMoney(reminder.amount)],
  ]);
  return [table, html`<div class="totals">${totals}</div>`];
}

function renderClosing({ t }: Locale, { sweepName }: ReportSubject, sentences: string[]): Content {
  return html`<div class="together">
    ${renderParagraph(sentences.join(' '))}
    ${renderParagraph(`${t('frame.closing')}\n${sweepName ?? ''}`)}
  </div>`;
}
