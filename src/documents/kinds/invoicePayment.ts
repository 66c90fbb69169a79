import Decimal from 'decimal.js';
import { formatIban, maskIban } from '../../domain/banking/bankIdentifiers';
import type { Collection, MandateTerms } from '../../domain/banking/mandates';
import { buildPaymentCode } from '../../domain/banking/paymentCode';
import type { EntityValues } from '../../domain/entities/registry';
import { sumPayments, type Payment } from '../../domain/payments/payments';
import type { Content } from '../../domain/text/html';
import { renderCallout, renderParagraph } from '../frame/blocks';
import { getLocale, type Locale } from '../frame/locale';
import type { Letterhead } from '../frame/page';
import { renderQrCode } from '../frame/qrCode';

export interface PaymentData {
  invoice: EntityValues<'invoice'>;
  carriedPayments: Payment[];
  mandate: MandateTerms | null;
  /** For a replacement that asks for a transfer: the original's direct debit, if it is in a file. */
  submittedDebit: Collection | null;
}

/** What an invoice says about money: what was received before it, and how the rest is paid. */
export function renderPayment(
  letterhead: Letterhead,
  { invoice, carriedPayments, mandate, submittedDebit }: PaymentData,
): Content {
  const locale = getLocale(letterhead.language);
  const { t, formatDate, formatMoney } = locale;
  if (invoice.status === 'draft') return null;
  if (invoice.cancelsInvoiceId) {
    return renderCallout('neutral', t('invoice.refund'), t('invoice.refundText'));
  }
  const receipts = carriedPayments.map((payment) => describePayment(locale, payment));
  let amountDue = Decimal.sub(invoice.total, sumPayments(carriedPayments));
  if (submittedDebit) {
    const { amount, date } = submittedDebit;
    receipts.push(
      t('invoice.submittedDebit', { amount: formatMoney(amount), date: formatDate(date) }),
    );
    amountDue = amountDue.minus(amount);
  }
  if (amountDue.gt(0)) {
    return [
      renderParagraph(receipts.join('\n')),
      mandate
        ? renderPreNotification(letterhead, invoice, amountDue.toFixed(2), mandate)
        : renderAmountDue(letterhead, invoice, amountDue.toFixed(2)),
    ];
  }
  const credit = amountDue.lt(0)
    ? [t('invoice.credit', { amount: formatMoney(amountDue.abs().toFixed(2)) })]
    : [];
  return renderCallout('good', t('invoice.nothingDue'), [...receipts, ...credit].join('\n'));
}

function describePayment(
  { t, formatDate, formatMoney }: Locale,
  { amount, date, method }: Payment,
): string {
  const direction = new Decimal(amount).lt(0) ? 'paidBack' : 'received';
  return t(`invoice.${direction}.${method}`, {
    amount: formatMoney(Decimal.abs(amount).toFixed(2)),
    date: formatDate(date),
  });
}

function renderPreNotification(
  { issuer, language }: Letterhead,
  { dueOn, replacesInvoiceId }: EntityValues<'invoice'>,
  amount: string,
  { reference, iban }: MandateTerms,
): Content {
  const { t, formatDate, formatMoney } = getLocale(language);
  if (!dueOn) return null;
  const lines = [
    t('invoice.directDebitText', {
      iban: maskIban(iban),
      reference,
      creditorId: issuer.creditorId,
    }),
    ...(replacesInvoiceId ? [t('invoice.earlierDebit')] : []),
  ];
  return renderCallout(
    'neutral',
    t('invoice.directDebit', { total: formatMoney(amount), date: formatDate(dueOn) }),
    lines.join('\n'),
  );
}

function renderAmountDue(
  letterhead: Letterhead,
  { number, issuedOn, dueOn, paidCash }: EntityValues<'invoice'>,
  amount: string,
): Content {
  const { t, formatDate, formatMoney } = getLocale(letterhead.language);
  if (!number || !issuedOn) return null;
  if (paidCash) {
    const text = t('invoice.paidCashText', {
      total: formatMoney(amount),
      date: formatDate(issuedOn),
    });
    return renderCallout('good', t('invoice.paidCash'), text);
  }
  return renderTransferRequest(letterhead, { amount, reference: number, dueOn: dueOn ?? issuedOn });
}

/** The firm's account, with a QR code for banking apps. */
export function renderTransferRequest(
  { issuer, language }: Letterhead,
  { amount, reference, dueOn }: { amount: string; reference: string; dueOn: string },
): Content {
  const { t, formatDate, formatMoney } = getLocale(language);
  const name = issuer.firmName;
  const paymentCode = buildPaymentCode({ ...issuer, name, amount, reference });
  if (!paymentCode) return null;
  return renderCallout(
    'neutral',
    t('invoice.transfer', { total: formatMoney(amount), date: formatDate(dueOn) }),
    t('invoice.transferText', { name, iban: formatIban(issuer.iban), number: reference }),
    renderQrCode(paymentCode),
  );
}
