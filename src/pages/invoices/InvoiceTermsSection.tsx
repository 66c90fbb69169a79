import { useFormikContext } from 'formik';
import { memo, type ReactElement } from 'react';
import {
  FieldFrame,
  FormDateField,
  FormSection,
  FormTextField,
  SegmentedControl,
  useFieldProps,
} from '../../components';
import { getCashlessMethod, type InvoiceContext } from '../../domain/invoices/invoiceTerms';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { resolveFormTerms, type InvoiceValues } from './invoiceSchema';
import { TaxRateField } from './TaxRateField';

export const InvoiceTermsSection = memo(function InvoiceTermsSection({
  context,
}: {
  context: InvoiceContext;
}): ReactElement {
  const { t } = useTranslation('invoices');
  const { getOptions } = useRecordLabels();
  const getFieldProps = useFieldProps('invoice');
  const { values, setFieldValue } = useFormikContext<InvoiceValues>();
  const { issuer, method, mandate } = resolveFormTerms(values, context);
  const { acceptsCash, smallBusiness } = context.district;
  const hasMethodChoice = method === 'cash' || (method !== null && acceptsCash);
  const earlierStatusHint = t(issuer.smallBusiness ? 'wasSmallBusiness' : 'wasLiableForVat');

  return (
    <FormSection title={t('terms')} hint={issuer.smallBusiness ? t('smallBusiness') : undefined}>
      {hasMethodChoice && (
        <FieldFrame label={t('paymentMethod')} hint={method === 'cash' ? t('cashHint') : undefined}>
          <SegmentedControl
            label={t('paymentMethod')}
            options={getOptions('paymentMethod', ['cash', getCashlessMethod(mandate)])}
            value={method}
            onChange={(choice) => setFieldValue('paidCash', choice === 'cash')}
          />
        </FieldFrame>
      )}
      {!issuer.smallBusiness && <TaxRateField {...getFieldProps('taxRate')} />}
      <FormDateField
        {...getFieldProps('serviceDate')}
        hint={issuer.smallBusiness === smallBusiness ? undefined : earlierStatusHint}
      />
      <FormTextField name="notes" label={t('notes')} />
    </FormSection>
  );
});
