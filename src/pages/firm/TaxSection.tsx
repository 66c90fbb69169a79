import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import {
  FormDateField,
  FormSection,
  FormTextField,
  SwitchField,
  useFieldProps,
} from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { getTaxStatusStart } from '../../domain/invoices/taxStatus';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { TaxRateField } from '../invoices/TaxRateField';

export function TaxSection({ district }: { district: EntityRecord<'district'> }): ReactElement {
  const { t } = useTranslation('firm');
  const getFieldProps = useFieldProps('district');
  const today = useToday();
  const { values, setValues } = useFormikContext<{
    smallBusiness: boolean;
    taxStatusStart: string | null;
  }>();
  const storedStart = getTaxStatusStart(district);
  // Without a tax id the firm has issued nothing, so it has no earlier status.
  const hasTaxId = Boolean(district.taxNumber || district.vatId);
  const isChanged = hasTaxId && values.smallBusiness !== district.smallBusiness;

  function changeStatus(smallBusiness: boolean): void {
    const changeDate = hasTaxId ? today : null;
    const taxStatusStart = smallBusiness === district.smallBusiness ? storedStart : changeDate;
    void setValues({ ...values, smallBusiness, taxStatusStart });
  }

  return (
    <FormSection title={t('tax')} hint={t('taxHint')}>
      <FormTextField {...getFieldProps('taxNumber')} kind="code" />
      <FormTextField {...getFieldProps('vatId')} kind="code" />
      <SwitchField
        label={getFieldProps('smallBusiness').label}
        value={values.smallBusiness}
        onChange={changeStatus}
      />
      {(isChanged || storedStart !== null) && (
        <FormDateField
          name="taxStatusStart"
          label={t('taxStatusStart')}
          hint={t('taxStatusStartHint')}
          isClearable
        />
      )}
      {!values.smallBusiness && <TaxRateField {...getFieldProps('defaultTaxRate')} />}
    </FormSection>
  );
}
