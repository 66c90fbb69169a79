import type { ReactElement } from 'react';
import {
  FlameIcon,
  FormChoiceField,
  FormDateField,
  FormNumberField,
  FormSection,
  FormSwitchField,
  FormTextField,
  FullRow,
  pastDateSchema,
  pickSchema,
  useFieldProps,
  useFormField,
} from '../../components';
import { listActiveUsers } from '../../database/queries/users';
import { property } from '../../domain/entities/property';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { PreferredWindowField } from '../calendar/PreferredWindowField';

export const houseSchema = pickSchema(property.fields, [
  'mainHeatSource',
  'preferredWindow',
  'accessNotes',
  'notes',
  'customerNo',
  'assignedUserId',
  'dwellingCount',
  'ownerOccupiedIn2002',
]).shape({ ownershipTransferredOn: pastDateSchema.nullable() });

export function HouseFields(): ReactElement {
  const { t } = useTranslation('property');
  const { role } = useSession().user;
  const { getOptions } = useRecordLabels();
  const getProps = useFieldProps('property');
  const preferredWindow = useFormField<string | null>('preferredWindow');
  const users = useLocalQuery(listActiveUsers) ?? [];

  return (
    <>
      <FormSection title={t('tabs.houseFile')}>
        <FormChoiceField
          {...getProps('mainHeatSource')}
          isClearable
          icon={FlameIcon}
          options={getOptions('heatSource')}
        />
        <PreferredWindowField value={preferredWindow.value} onChange={preferredWindow.onChange} />
        <FormTextField
          {...getProps('accessNotes')}
          isMultiline
          placeholder={t('accessNotesPlaceholder')}
        />
        <FormTextField {...getProps('notes')} isMultiline />
      </FormSection>
      <FormSection title={t('administration')}>
        <FormTextField {...getProps('customerNo')} kind="code" />
        {role === 'master' && (
          <FormChoiceField
            {...getProps('assignedUserId')}
            hint={t('assignmentHint')}
            options={users.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </FormSection>
      <FormSection title={t('building')} hint={t('buildingHint')}>
        <FormNumberField {...getProps('dwellingCount')} keyboardType="number-pad" />
        <FormDateField {...getProps('ownershipTransferredOn')} isClearable />
        <FullRow>
          <FormSwitchField {...getProps('ownerOccupiedIn2002')} />
        </FullRow>
      </FormSection>
    </>
  );
}
