import type { ReactElement } from 'react';
import { FormSegmentedControl, useFormField } from '../../components';
import { TAX_RATES } from '../../domain/invoices/invoiceTotals';
import { useFormat } from '../../hooks/useFormat';

/** Offers the statutory rates, and the field's value if an office system set another. */
export function TaxRateField({ name, label }: { name: string; label: string }): ReactElement {
  const { formatPercent } = useFormat();
  const { value } = useFormField<string>(name);
  const rates = [...new Set([...TAX_RATES, value])];
  return (
    <FormSegmentedControl
      name={name}
      label={label}
      options={rates.map((rate) => ({ value: rate, label: formatPercent(rate) }))}
    />
  );
}
