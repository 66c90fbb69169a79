import type { ReactElement } from 'react';
import {
  buildFormValues,
  EditorScreen,
  FieldPair,
  FormChipGroup,
  FormNumberField,
  FormSection,
  FormTimeField,
  FullRow,
  pickSchema,
  Screen,
  useFieldProps,
} from '../../components';
import { findWorkingTime } from '../../database/queries/workSchedules';
import { WEEKDAYS } from '../../domain/calendar/weekdays';
import { workingTime } from '../../domain/entities/workingTime';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../i18n/i18n';
import { saveWorkingTime } from '../../services/planning/workingTime';
import { useWeekdayLabel } from '../calendar/usePreferredWindowText';
import { LeaveSection } from './LeaveSection';

const workingTimeSchema = pickSchema(workingTime.fields, [
  'weekdays',
  'startTime',
  'endTime',
  'breakMinutes',
  'leavePeriods',
]).test(
  'endAfterStart',
  ({ startTime, endTime }, { createError }) =>
    endTime > startTime ||
    createError({ path: 'endTime', message: i18n.t('calendar:endBeforeStart') }),
);

export function WorkingTimeScreen(): ReactElement {
  const { t } = useTranslation('planning');
  const { userId } = useRouteParams<'WorkingTime'>();
  const getFieldProps = useFieldProps('workingTime');
  const getWeekdayLabel = useWeekdayLabel();
  const user = useRecord('user', userId);
  const record = useLocalQuery(findWorkingTime, userId);
  if (!user || record === undefined) return <Screen title={t('workingTime.title')} isLoading />;

  return (
    <EditorScreen
      title={t('workingTime.title')}
      subtitle={user.name}
      draftKey={`workingTime:${userId}`}
      schema={workingTimeSchema}
      baseValues={buildFormValues('workingTime', workingTimeSchema, record ?? {})}
      record={record}
      onSave={(_values, changes, session) => saveWorkingTime(session, userId, changes)}
    >
      <FormSection hint={t('workingTime.hint')}>
        <FullRow>
          <FormChipGroup
            {...getFieldProps('weekdays')}
            options={WEEKDAYS.map((weekday) => ({
              value: weekday,
              label: getWeekdayLabel(weekday),
            }))}
          />
        </FullRow>
        <FieldPair>
          <FormTimeField {...getFieldProps('startTime')} />
          <FormTimeField {...getFieldProps('endTime')} />
        </FieldPair>
        <FormNumberField {...getFieldProps('breakMinutes')} />
      </FormSection>
      <LeaveSection userId={userId} />
    </EditorScreen>
  );
}
