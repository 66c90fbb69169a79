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
  const { t } = useTranslation('invoices');
  const getFieldProps = useFieldProps('invoice');
  const { values, setFieldValue } = useFormikContext<InvoiceValues>();
  return (
    <FormSection title={t('terms')} hint={isSmallBusiness ? t('smallBusiness') : undefined}>
      <FieldFrame label={t('paymentMethod')} hint={values.paidCash ? t('cashHint') : undefined}>
        <SegmentedControl
          label={t('paymentMethod')}
          options={[
            { value: 'cash', label: t('cash') },
            { value: 'transfer', label: t('transfer') },
          ]}
          value={values.paidCash ? 'cash' : 'transfer'}
          onChange={(method) => setFieldValue('paidCash', method === 'cash')}
        />
      </FieldFrame>
      {!isSmallBusiness && <TaxRateField {...getFieldProps('taxRate')} />}
      <FormDateField {...getFieldProps('serviceDate')} />
      <FormTextField name="notes" label={t('notes')} />
    </FormSection>
  );
}
