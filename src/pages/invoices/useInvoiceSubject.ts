import { useTranslation } from 'react-i18next';
import type { Issuer } from '../../domain/documents/parties';
import { getEffectiveTaxRate, type InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import { calculateTotals } from '../../domain/invoices/invoiceTotals';
import { useFormat } from '../../hooks/useFormat';

/** Returns a function that describes a valid draft to its signer: the total, then each item. */
export function useInvoiceSubject(): (draft: InvoiceDraft, issuer: Issuer) => string[] {
  const { t } = useTranslation('invoices');
  const { formatMoney, formatNumber } = useFormat();
  return ({ items, taxRate, paidCash }, issuer) => {
    const { total } = calculateTotals(items, getEffectiveTaxRate(issuer, taxRate));
    const paymentMethod = t(paidCash ? 'cash' : 'transfer');
    return [
      `${t('subject', { total: formatMoney(total) })} · ${paymentMethod}`,
      ...items.map(({ qty, text }) => `${formatNumber(qty)} × ${text}`),
    ];
  };
}
