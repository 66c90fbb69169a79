import type { ReactElement } from 'react';
import {
  FormChoiceField,
  FormDateField,
  FormDecimalField,
  FormSection,
  FormSegmentedControl,
  useFieldProps,
  useFormField,
} from '../../components';
import { getUserNames } from '../../database/queries/users';
import type { PaymentMethod } from '../../domain/entities/payment';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

interface PaymentFieldsProps {
  isRefund: boolean;
  acceptsCash: boolean;
}

export function PaymentFields({ isRefund, acceptsCash }: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation('payments');
  const { getOptions } = useRecordLabels();
  const getFieldProps = useFieldProps('payment');
  const isMaster = useSession().user.role === 'master';
  const userNames = useLocalQuery(getUserNames) ?? {};
  const isCash = useFormField<PaymentMethod>('method').value === 'cash';
  return (
    <FormSection>
      <FormDecimalField {...getFieldProps('amount')} unit="€" selectTextOnFocus />
      <FormDateField {...getFieldProps('date')} />
      {(acceptsCash || isCash) && (
        <FormSegmentedControl
          {...getFieldProps('method')}
          options={getOptions('paymentMethod', ['cash', 'transfer'])}
        />
      )}
      {isCash && isMaster && (
        <FormChoiceField
          name="userId"
          label={t(isRefund ? 'handedBackBy' : 'takenBy')}
          options={Object.entries(userNames).map(([value, label = '']) => ({ value, label }))}
        />
      )}
    </FormSection>
  );
}
