import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import type { ReactElement } from 'react';
import {
  FormChoiceField,
  FormDateField,
  FormNumberField,
  FormSection,
  FormSegmentedControl,
  FormSwitchField,
  FormTextField,
  FullRow,
  useFieldProps,
  useFormField,
  useFormValues,
  type Option,
} from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import type { ScheduleFacts } from '../../domain/dueWork/scheduleRows';
import type { InstallationKind } from '../../domain/entities/installation';
import type { AgeFacts, OperatingGround } from '../../domain/installations/oldAppliances';
import { isSolidFuel } from '../../domain/measurement/statutoryLimits';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { NEW_CHIMNEY } from '../../services/installations/installations';
import { UnitField } from '../property/UnitField';
import { ApplianceFields } from './ApplianceFields';
import { INSTALLATION_ICONS } from './installationIcons';
import { OperatingGroundSection } from './OperatingGroundSection';
import { TechnicalDataFields } from './TechnicalDataFields';
import { USAGE_FIELDS } from './UsageSection';
import { useInstallationText } from './useInstallationText';
import { useScheduleText } from './useScheduleText';

interface InstallationFieldsProps {
  file: PropertyFile;
  kind: InstallationKind;
  isNew: boolean;
}

export function InstallationFields({ file, kind, isNew }: InstallationFieldsProps): ReactElement {
  const { t } = useTranslation('installations');
  const { getOptions } = useRecordLabels();
  const { getName, getSummary } = useInstallationText();
  const getProps = useFieldProps('installation');
  const values = useFormValues<ScheduleFacts & AgeFacts>();
  const groundField = useFormField<OperatingGround | null>('operatingGround');
  const scheduleText = useScheduleText(values);
  const isFireplace = kind === 'fireplace';

  function listOptions(optionKind: InstallationKind): Option[] {
    return file.installations
      .filter((installation) => installation.kind === optionKind)
      .map((installation) => ({
        value: installation.id,
        icon: INSTALLATION_ICONS[optionKind],
        label: getName(installation),
        detail: getSummary(
          installation,
          file.units.find(({ id }) => id === installation.unitId),
        ),
      }));
  }

  return (
    <>
      {isFireplace && <ApplianceFields />}
      <FormSection title={t('placement')}>
        <FormTextField
          {...getProps('location')}
          placeholder={t(kind === 'chimney' ? 'examples.chimneyLocation' : 'examples.room')}
        />
        {file.units.length > 0 && <UnitField units={file.units} />}
        {isFireplace && (
          <FormChoiceField
            {...getProps('chimneyId')}
            isClearable
            options={[
              ...listOptions('chimney'),
              { value: NEW_CHIMNEY, icon: Add, label: t('newTitle.chimney') },
            ]}
          />
        )}
        {(kind === 'connector' || kind === 'combustionAir') && (
          <FormChoiceField
            {...getProps('fireplaceId')}
            isClearable
            options={listOptions('fireplace')}
          />
        )}
      </FormSection>
      {isFireplace ? (
        <FormSection title={t('extra')} hint={scheduleText}>
          {USAGE_FIELDS.map((field) => (
            <FullRow key={field}>
              <FormSegmentedControl {...getProps(field)} options={getOptions(field)} />
            </FullRow>
          ))}
        </FormSection>
      ) : (
        <FormSection title={t('construction')}>
          <FormTextField {...getProps('material')} />
          <FormTextField {...getProps('crossSection')} placeholder={t('examples.crossSection')} />
          <FormNumberField {...getProps('length_m')} unit="m" />
          {kind === 'chimney' && <FormSwitchField {...getProps('isExterior')} />}
        </FormSection>
      )}
      <FormSection title={t('ratingPlate')}>
        <FormTextField {...getProps('maker')} kind="name" />
        <FormTextField {...getProps('model')} kind="name" />
        {isFireplace && <FormTextField {...getProps('serialNo')} kind="code" />}
        {isSolidFuel(values.fuel) && <FormDateField {...getProps('ratingPlateOn')} isClearable />}
        <FormDateField {...getProps('commissionedOn')} isClearable />
        {!isNew && <FormDateField {...getProps('decommissionedOn')} isClearable />}
        <FormTextField {...getProps('notes')} isMultiline />
      </FormSection>
      <OperatingGroundSection facts={values} onChange={groundField.onChange} />
      <TechnicalDataFields isNew={isNew} />
    </>
  );
}
