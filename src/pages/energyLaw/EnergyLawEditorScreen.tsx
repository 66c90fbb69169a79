import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  Banner,
  EditorScreen,
  FormDateField,
  FormSection,
  FormTextField,
  OptionRow,
  Screen,
  Stack,
  Text,
  useFieldProps,
  useFormField,
} from '../../components';
import { getEnergyLawHints } from '../../domain/energyLaw/hints';
import { ENERGY_LAW_STATUSES, type EnergyLawStatus } from '../../domain/entities/energyLawCheck';
import { usePropertyRecords } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { getEnergyLawCheckId, saveEnergyLawCheck } from '../../services/energyLaw/energyLawChecks';
import { PropertyFileGate } from '../property/PropertyFileGate';
import { RecordMenu } from '../property/RecordMenu';
import type { CheckProps } from './EnergyLawCard';
import { checkSchema } from './checkSchema';
import { useHintText } from './useHintText';

export function EnergyLawEditorScreen(): ReactElement {
  const { propertyId, item } = useRouteParams<'EnergyLawEditor'>();
  const today = useToday();
  const checks = usePropertyRecords('energyLawCheck', propertyId);
  if (!checks) return <Screen title="" isLoading />;
  return (
    <PropertyFileGate propertyId={propertyId}>
      {(file) => (
        <CheckForm
          propertyId={propertyId}
          item={item}
          check={checks.find((check) => check.item === item)}
          hint={getEnergyLawHints(file, today)[item]}
          today={today}
        />
      )}
    </PropertyFileGate>
  );
}

function CheckForm({ propertyId, item, check, hint, today }: CheckProps): ReactElement {
  const { t } = useTranslation('energyLaw');
  const navigation = useNavigation();
  const getHintText = useHintText();
  const title = useRecordLabels().getValueLabel('energyLawItem', item);
  // Once the statutory deadline has passed, the sweep sets one.
  const proposedDeadline = hint?.deadline && hint.deadline >= today ? hint.deadline : null;
  return (
    <EditorScreen
      title={title}
      subtitle={t(`items.${item}.paragraph`)}
      actions={
        check && (
          <RecordMenu
            entity="energyLawCheck"
            recordId={check.id}
            name={t('name', { item: title })}
            onDeleted={navigation.goBack}
          />
        )
      }
      draftKey={`energyLawCheck:${propertyId}:${item}`}
      schema={checkSchema}
      baseValues={{
        status: check?.status ?? hint?.suggestedStatus ?? 'met',
        deadline: check?.deadline ?? proposedDeadline,
        reason: check?.reason ?? (hint?.suggestedStatus === 'exempt' ? getHintText(hint) : null),
        checkedOn: check?.checkedOn ?? today,
      }}
      // Every device derives the same id, so another can create the record while this form is open.
      record={check ?? { id: getEnergyLawCheckId(propertyId, item), version: 0 }}
      onSave={(values, changes, session) => {
        const input = { ...values, propertyId, item };
        // A new status brings its proposed deadline or reason along, which the user has not edited.
        return saveEnergyLawCheck(session, input, check && !changes.status ? changes : input);
      }}
    >
      <Text color="secondaryText">{t(`items.${item}.rule`)}</Text>
      {hint && <Banner tone="accent" message={getHintText(hint)} />}
      <CheckFields check={check} today={today} />
    </EditorScreen>
  );
}

function CheckFields({ check, today }: Pick<CheckProps, 'check' | 'today'>): ReactElement {
  const { getOptions } = useRecordLabels();
  const getProps = useFieldProps('energyLawCheck');
  const { value: status, onChange: setStatus } = useFormField<EnergyLawStatus>('status');
  const { value: checkedOn, onChange: setCheckedOn } = useFormField<string>('checkedOn');

  function proposeCheckDate(forStatus: EnergyLawStatus): string {
    return check?.status === forStatus ? check.checkedOn : today;
  }

  /** Another status is a new finding, so the date follows it unless the user has set one. */
  function selectStatus(newStatus: EnergyLawStatus): void {
    if (checkedOn === proposeCheckDate(status)) setCheckedOn(proposeCheckDate(newStatus));
    setStatus(newStatus);
  }
  return (
    <>
      <Stack gap="sm" role="radiogroup" aria-label={getProps('status').label}>
        {getOptions('energyLawStatus', ENERGY_LAW_STATUSES).map(({ value, label }) => (
          <OptionRow
            key={value}
            role="radio"
            label={label}
            isSelected={value === status}
            onPress={() => selectStatus(value)}
          />
        ))}
      </Stack>
      <FormSection>
        {status === 'notMet' && <FormDateField {...getProps('deadline')} />}
        {status === 'exempt' && <FormTextField {...getProps('reason')} isMultiline />}
        <FormDateField {...getProps('checkedOn')} />
      </FormSection>
    </>
  );
}
