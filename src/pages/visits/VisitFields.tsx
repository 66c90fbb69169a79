import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipChoice,
  FieldFrame,
  FormChipGroup,
  FormDateField,
  FormSection,
  FormSegmentedControl,
  FormSwitchField,
  FormTextField,
  FormTimeField,
  FullRow,
  Text,
} from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { countFailedAttempts } from '../../domain/visits/visitHistory';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { FlatsRow } from './FlatsRow';
import type { VisitValues } from './visitValues';

interface VisitFieldsProps {
  appointment: EntityRecord<'appointment'>;
  visits: readonly EntityRecord<'visit'>[];
}

export function VisitFields({ appointment, visits }: VisitFieldsProps): ReactElement {
  const { t } = useTranslation('visits');
  const { getOptions, getTaskLabel } = useRecordLabels();
  const { values, setFieldValue } = useFormikContext<VisitValues>();
  const { outcome } = values;
  const hasTasks = appointment.tasks.length > 0;

  return (
    <>
      <FormSection>
        <FullRow>
          <FormSegmentedControl
            name="outcome"
            label={t('visit.outcome')}
            options={getOptions('visitOutcome')}
          />
          {outcome === 'done' && hasTasks && (
            <FieldFrame label={t('visit.workDone')}>
              <Text>{appointment.tasks.map(getTaskLabel).join(', ')}</Text>
            </FieldFrame>
          )}
          {outcome === 'partial' && hasTasks && (
            <FormChipGroup
              name="tasks"
              label={t('visit.workDone')}
              options={appointment.tasks.map((task) => ({
                value: task,
                label: getTaskLabel(task),
              }))}
            />
          )}
          {outcome === 'noAccess' && (
            <ChipChoice
              label={t('visit.reason')}
              hint={t('visit.attempt', { number: countFailedAttempts(visits) + 1 })}
              options={getOptions('noAccessReason')}
              value={values.noAccessReason}
              onChange={(value) => setFieldValue('noAccessReason', value)}
            />
          )}
        </FullRow>
        <FullRow>
          <FormTextField name="notes" label={t('visit.notes')} />
        </FullRow>
      </FormSection>
      {outcome === 'partial' && <FlatsRow appointment={appointment} />}
      {outcome !== 'done' && (
        <FormSection>
          <FullRow>
            <FormSwitchField
              name="hasFollowUp"
              label={t('visit.followUp')}
              detail={t('visit.followUpDetail')}
            />
          </FullRow>
          {values.hasFollowUp && <FormDateField name="followUpDate" label={t('visit.date')} />}
          {values.hasFollowUp && <FormTimeField name="followUpTime" label={t('visit.time')} />}
        </FormSection>
      )}
    </>
  );
}
