import Decimal from 'decimal.js';
import { type ReactElement } from 'react';
import { EditorScreen } from '../../components';
import { negateAmount } from '../../domain/invoices/invoiceTotals';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useTranslation } from '../../hooks/useTranslation';
import { recordPayment } from '../../services/payments/payments';
import { BalanceGate, type LoadedBalance } from './BalanceGate';
import { PaymentFields } from './PaymentFields';
import { paymentSchema } from './paymentSchema';
import { useProposedPayment } from './useProposedPayment';

export function PaymentEditorScreen(): ReactElement {
  const { isRefund = false, ...reference } = useRouteParams<'PaymentEditor'>();
  return (
    <BalanceGate {...reference}>
      {(loaded) => <PaymentEditor {...loaded} isRefund={isRefund} />}
    </BalanceGate>
  );
}

function PaymentEditor({
  invoice,
  payments,
  balance,
  acceptsCash,
  isRefund,
}: LoadedBalance & { isRefund: boolean }): ReactElement {
  const { t } = useTranslation('payments');
  const openAmount = Decimal.abs(balance).toFixed(2);
  const baseValues = useProposedPayment(openAmount, isRefund ? payments : [], acceptsCash);
  return (
    <EditorScreen
      title={t(isRefund ? 'refund' : 'payment')}
      subtitle={t('invoice', { number: invoice.number })}
      draftKey={`${isRefund ? 'refund' : 'payment'}:${invoice.id}`}
      schema={paymentSchema}
      baseValues={baseValues}
      onSave={({ amount, ...values }, _changes, session) =>
        recordPayment(session, invoice.id, {
          ...values,
          amount: isRefund ? negateAmount(amount) : amount,
        })
      }
    >
      <PaymentFields isRefund={isRefund} acceptsCash={acceptsCash} />
    </EditorScreen>
  );
}
