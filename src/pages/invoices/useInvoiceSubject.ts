import type { InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import {
  resolveInvoiceTerms,
  type InvoiceContext,
  type InvoiceTerms,
} from '../../domain/invoices/invoiceTerms';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';

/** Returns a function that says how an invoice is paid, and how much if that is not its total. */
export function usePaymentText(): (terms: InvoiceTerms) => string {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormat();
  const { getValueLabel } = useRecordLabels();
  return ({ method, total, amountDue }) => {
    if (!method) return t('alreadyPaid');
    const label = getValueLabel('paymentMethod', method);
    return amountDue === total ? label : `${label}: ${formatMoney(amountDue)}`;
  };
}

/** Returns a function that describes a valid draft to its signer: the total, then each item. */
export function useInvoiceSubject(): (draft: InvoiceDraft, context: InvoiceContext) => string[] {
  const { t } = useTranslation('invoices');
  const { formatMoney, formatNumber } = useFormat();
  const getPaymentText = usePaymentText();
  return (draft, context) => {
    const terms = resolveInvoiceTerms(draft, context);
    return [
      `${t('subject', { total: formatMoney(terms.total) })} · ${getPaymentText(terms)}`,
      ...draft.items.map(({ qty, text }) => `${formatNumber(qty)} × ${text}`),
    ];
  };
}
