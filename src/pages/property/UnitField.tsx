import type { ReactElement } from 'react';
import { FormChoiceField, useFieldProps } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { useTranslation } from '../../hooks/useTranslation';

export function UnitField({ units }: { units: readonly EntityRecord<'unit'>[] }): ReactElement {
  const { t } = useTranslation('property');
  const getProps = useFieldProps('contact');
  const options = units.map(({ id, label, floor }) => ({
    value: id,
    label,
    detail: floor ?? undefined,
  }));
  return (
    <FormChoiceField
      {...getProps('unitId')}
      isClearable
      placeholder={t('units.wholeHouse')}
      options={options}
    />
  );
}
