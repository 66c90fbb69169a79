import Decimal from 'decimal.js';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { AmountRow } from '../invoices/AmountRow';

export function BalanceRows({ paid, balance }: { paid: string; balance: string }): ReactElement {
  const { t } = useTranslation('payments');
  return (
    <>
      <AmountRow variant="detail" label={t('paid')} amount={paid} />
      <AmountRow
        variant="bodyStrong"
        label={t(new Decimal(balance).lt(0) ? 'dueBack' : 'due')}
        amount={Decimal.abs(balance).toFixed(2)}
      />
    </>
  );
}
