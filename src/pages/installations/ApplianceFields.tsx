import type { ReactElement } from 'react';
import {
  FlameIcon,
  FormChoiceField,
  FormNumberField,
  FormSection,
  FormSwitchField,
  MenuSection,
  useFieldProps,
  useFormField,
} from '../../components';
import type { Fuel } from '../../domain/entities/installation';
import { listPossibleFeatures } from '../../domain/installations/applianceFeatures';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';

/** The data of a fireplace that its limits and intervals depend on. */
export function ApplianceFields(): ReactElement {
  const { t } = useTranslation('installations');
  const { getOptions } = useRecordLabels();
  const getProps = useFieldProps('installation');
  const fuel = useFormField<Fuel | null>('fuel').value;

  return (
    <>
      <FormSection title={t('appliance')}>
        <FormChoiceField {...getProps('fuel')} icon={FlameIcon} options={getOptions('fuel')} />
        <FormChoiceField
          {...getProps('applianceType')}
          isClearable
          options={getOptions('applianceType')}
        />
        <FormNumberField {...getProps('nominalKw')} unit="kW" />
        {fuel === 'oil' && (
          <FormChoiceField
            {...getProps('burnerType')}
            isClearable
            options={getOptions('burnerType')}
          />
        )}
      </FormSection>
      <MenuSection title={t('features')}>
        {listPossibleFeatures(fuel).map((feature) => (
          <FormSwitchField key={feature} {...getProps(feature)} />
        ))}
      </MenuSection>
    </>
  );
}
