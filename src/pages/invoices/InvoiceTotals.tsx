import type { ReactElement } from 'react';
import { Stack } from '../../components';
import { calculateTotals, type InvoiceItem } from '../../domain/invoices/invoiceTotals';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { AmountRow } from './AmountRow';

interface InvoiceTotalsProps {
  items: readonly InvoiceItem[];
  taxRate: string;
}

export function InvoiceTotals({ items, taxRate }: InvoiceTotalsProps): ReactElement {
  const { t } = useTranslation('invoices');
  const { formatPercent } = useFormat();
  const { net, tax, total } = calculateTotals(items, taxRate);
  return (
    <Stack gap="xs">
      <AmountRow variant="detail" label={t('net')} amount={net} />
      <AmountRow variant="detail" label={t('tax', { rate: formatPercent(taxRate) })} amount={tax} />
      <AmountRow variant="heading" label={t('total')} amount={total} />
    </Stack>
  );
}
