import { useFormikContext } from 'formik';
import { memo, type ReactElement } from 'react';
import {
  Banner,
  ChipChoice,
  FieldFrame,
  FormChipGroup,
  FormSection,
  FormSegmentedControl,
  FormTextField,
  FullRow,
  Text,
} from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { countFailedAttempts } from '../../domain/visits/visitHistory';
import {
  listDoneTasks,
  listUnmetTasks,
  type VisitPlan,
  type VisitWork,
} from '../../domain/visits/visitWork';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { FireplaceChecklist } from './FireplaceChecklist';
import { FlatsRow } from './FlatsRow';
import { FollowUpFields } from './FollowUpFields';
import { useOpenTaskHint } from './useOpenTaskHint';
import type { VisitValues } from './visitValues';

interface VisitFieldsProps {
  file: PropertyFile;
  plan: VisitPlan;
  work: VisitWork;
}

export const VisitFields = memo(function VisitFields({
  file,
  plan,
  work,
}: VisitFieldsProps): ReactElement {
  const { t } = useTranslation('visits');
  const { getOptions, getTaskLabel } = useRecordLabels();
  const { values, setFieldValue } = useFormikContext<VisitValues>();
  const { formatDate } = useFormat();
  const getHint = useOpenTaskHint();
  const { outcome } = values;
  const { appointment } = plan;
  const plannedDate = toLocalDate(appointment.start);
  const doneTasks = listDoneTasks(work);
  const hints = listUnmetTasks(plan, values, work).map((task) => getHint(plan, work, task));
  const hasTasks = appointment.tasks.length > 0;

  return (
    <>
      {plannedDate > plan.date && (
        <Banner tone="warning" message={t('early.message', { date: formatDate(plannedDate) })} />
      )}
      <FormSection>
        <FullRow>
          <FormSegmentedControl
            name="outcome"
            label={t('visit.outcome')}
            options={getOptions('visitOutcome')}
          />
          {outcome === 'done' && doneTasks.length > 0 && (
            <FieldFrame label={t('visit.workDone')}>
              <Text>{doneTasks.map(getTaskLabel).join(', ')}</Text>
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
              hint={t('visit.attempt', { number: countFailedAttempts(file.visits) + 1 })}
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
      {hints.map(({ task, ...hint }) => (
        <Banner key={task} tone="warning" {...hint} />
      ))}
      <FireplaceChecklist
        appointmentId={appointment.id}
        installations={file.installations}
        options={work.options}
      />
      {outcome !== 'noAccess' && <FlatsRow appointment={appointment} flats={work.flats} />}
      {outcome !== 'done' && <FollowUpFields appointment={appointment} work={work} />}
    </>
  );
});
