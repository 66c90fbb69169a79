import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FieldFrame,
  FormDateField,
  FormSection,
  FormTextField,
  SegmentedControl,
  useFieldProps,
} from '../../components';
import type { InvoiceValues } from './invoiceSchema';
import { TaxRateField } from './TaxRateField';

export function InvoiceTermsSection({
  isSmallBusiness,
}: {
  isSmallBusiness: boolean;
}): ReactElement {
  const { t } = useTranslation('documents');
  const getFieldProps = useFieldProps('invoice');
  const { values, setFieldValue } = useFormikContext<InvoiceValues>();
  return (
    <FormSection
      title={t('invoice.terms')}
      hint={isSmallBusiness ? t('invoice.smallBusiness') : undefined}
    >
      <FieldFrame
        label={t('invoice.paymentMethod')}
        hint={values.paidCash ? t('invoice.cashHint') : undefined}
      >
        <SegmentedControl
          label={t('invoice.paymentMethod')}
          options={[
            { value: 'cash', label: t('invoice.cash') },
            { value: 'transfer', label: t('invoice.transfer') },
          ]}
          value={values.paidCash ? 'cash' : 'transfer'}
          onChange={(method) => setFieldValue('paidCash', method === 'cash')}
        />
      </FieldFrame>
      {!isSmallBusiness && <TaxRateField {...getFieldProps('taxRate')} />}
      <FormDateField {...getFieldProps('serviceDate')} />
      <FormTextField name="notes" label={t('invoice.notes')} />
    </FormSection>
  );
}
