import { useState, type ReactElement } from 'react';
import {
  FormChoiceField,
  FormNumberField,
  FormSection,
  FormTextField,
  MenuRow,
  MenuSection,
  MultiChoiceField,
  useFormField,
  useFormValues,
  type Option,
} from '../../components';
import { TECHNICAL_FIELDS } from '../../domain/certificates/applianceData';
import { findPattern } from '../../domain/certificates/pattern';
import {
  getTechnicalUnit,
  SOLID_FUEL_NUMBERS,
  type TechnicalField,
} from '../../domain/installations/technicalData';
import type { ApplianceSnapshot } from '../../domain/measurement/applianceSnapshot';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';

/** The fields of the appliance's certificate. A new appliance has them collapsed. */
export function TechnicalDataFields({ isNew }: { isNew: boolean }): ReactElement | null {
  const { t } = useTranslation('installations');
  const { getFieldLabel } = useRecordLabels();
  const { fuel, applianceType, technicalData } = useFormValues<ApplianceSnapshot>();
  const [isExpanded, setIsExpanded] = useState(!isNew || Object.keys(technicalData).length > 0);
  const pattern = findPattern({ fuel, applianceType });
  if (!pattern) return null;

  const title = getFieldLabel('installation', 'technicalData');
  if (!isExpanded) {
    return (
      <MenuSection>
        <MenuRow label={title} onPress={() => setIsExpanded(true)} />
      </MenuSection>
    );
  }
  return (
    <FormSection title={title} hint={t('technicalDataHint')}>
      {TECHNICAL_FIELDS[pattern].map((field) => (
        <TechnicalDataField key={field} field={field} />
      ))}
    </FormSection>
  );
}

function TechnicalDataField({ field }: { field: TechnicalField }): ReactElement {
  const { t } = useTranslation('installations');
  const { getFieldLabel, getOptions } = useRecordLabels();
  const props = { name: `technicalData.${field}`, label: getFieldLabel('installation', field) };

  switch (field) {
    case 'systemType':
    case 'makerCertificate':
    case 'gasBurnerType':
    case 'feeding':
      return <FormChoiceField {...props} isClearable options={getOptions(field)} />;
    case 'fuelNumbers':
      return <FormMultiChoiceField {...props} options={getOptions(field, SOLID_FUEL_NUMBERS)} />;
    case 'flueProperties':
      return <FormMultiChoiceField {...props} options={getOptions(field)} />;
    case 'burnerMaker':
    case 'burnerModel':
      return <FormTextField {...props} kind="name" />;
    case 'burnerSerialNo':
      return <FormTextField {...props} kind="code" />;
    case 'design':
      return <FormTextField {...props} hint={t('examples.design')} />;
    case 'buffer_l':
      return <FormNumberField {...props} unit={getTechnicalUnit(field)} hint={t('noBufferHint')} />;
    default:
      return <FormNumberField {...props} unit={getTechnicalUnit(field)} />;
  }
}

function FormMultiChoiceField({
  name,
  ...props
}: {
  name: string;
  label: string;
  options: Option[];
}): ReactElement {
  const { value = [], ...field } = useFormField<string[] | undefined>(name);
  return <MultiChoiceField {...props} {...field} value={value} />;
}
