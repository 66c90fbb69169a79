import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice, DateField, FormGrid, TimeField } from '../../components';
import { listActiveUsers } from '../../database/queries/users';
import { WALKING_ORDERS } from '../../domain/planning/walkingOrder';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { listNextWorkdays, type PlanValues } from './useStreetPlan';

const OFFERED_MINUTES = [10, 15, 20, 25, 30, 45, 60];

interface ScheduleFieldsProps {
  values: PlanValues;
  assigneeId: string | null;
  onChange(changes: Partial<PlanValues>): void;
}

export const ScheduleFields = memo(function ScheduleFields({
  values,
  assigneeId,
  onChange,
}: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation(['planning', 'visits']);
  const { user } = useSession();
  const { formatWeekday } = useFormat();
  const workdays = listNextWorkdays(useToday());
  const users = useLocalQuery(listActiveUsers) ?? [];

  return (
    <>
      <ChipChoice
        label={t('day')}
        options={workdays.map((date) => ({
          value: date,
          label: `${formatWeekday(date)} ${Number(date.slice(-2))}`,
        }))}
        value={values.date}
        onChange={(date) => onChange({ date })}
      />
      <FormGrid>
        <DateField
          label={t('visits:visit.date')}
          value={values.date}
          onChange={(date) => onChange({ date })}
        />
        <TimeField
          label={t('startTime')}
          value={values.startTime}
          onChange={(startTime) => onChange({ startTime })}
        />
      </FormGrid>
      {user.role === 'master' && (
        <ChipChoice
          label={t('employee')}
          options={users.map(({ id, name }) => ({ value: id, label: name }))}
          value={values.userId ?? assigneeId}
          onChange={(userId) => onChange({ userId })}
        />
      )}
      <ChipChoice
        label={t('minutesPerStop')}
        options={OFFERED_MINUTES.map((minutes) => ({ value: minutes, label: String(minutes) }))}
        value={values.minutesPerStop}
        onChange={(minutesPerStop) => onChange({ minutesPerStop })}
      />
      <ChipChoice
        label={t('order')}
        options={WALKING_ORDERS.map((order) => ({
          value: order,
          label: t(`orders.${order}`),
        }))}
        value={values.order}
        onChange={(order) => onChange({ order })}
      />
    </>
  );
});
