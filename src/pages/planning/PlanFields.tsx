import { memo, useState, type ReactElement } from 'react';
import {
  ChipChoice,
  DateField,
  FormSection,
  FullRow,
  SwitchField,
  TimeField,
} from '../../components';
import type { UserSchedule } from '../../database/queries/workSchedules';
import { findDayOffReason } from '../../domain/calendar/workSchedule';
import { WALKING_ORDERS } from '../../domain/planning/walkingOrder';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { useDayOffText } from '../calendar/useDayOffText';
import { getPlanPeriod, PLAN_LENGTHS, type PlanLength, type PlanValues } from './planValues';
import { StreetsField } from './StreetsField';

const OFFERED_MINUTES = [10, 15, 20, 25, 30, 45, 60];

interface PlanFieldsProps {
  values: PlanValues;
  offeredDates: readonly string[];
  userSchedules: readonly UserSchedule[];
  onChange(changes: Partial<PlanValues>): void;
}

export const PlanFields = memo(function PlanFields({
  values,
  offeredDates,
  userSchedules,
  onChange,
}: PlanFieldsProps): ReactElement {
  const { t } = useTranslation(['planning', 'calendar']);
  const { user } = useSession();
  const { formatWeekday } = useFormat();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(values.streets.length === 0);
  // A picker that opens with the screen covers the other fields, which wait until it closes.
  const [showsAllFields, setShowsAllFields] = useState(!isPickerOpen);
  if (!isPickerOpen && !showsAllFields) setShowsAllFields(true);
  const userId = values.userId ?? user.id;
  const schedule = userSchedules.find((entry) => entry.user.id === userId)?.schedule;
  const dayOffText = useDayOffText(userId)(values.firstDate);
  const isPast = values.firstDate < today;
  const isDayOff = schedule !== undefined && findDayOffReason(schedule, values.firstDate) !== null;
  const dayOptions = offeredDates.map((date) => ({
    value: date,
    label: `${formatWeekday(date)} ${Number(date.slice(-2))}`,
  }));

  function changeFirstDate(firstDate: string): void {
    onChange({ firstDate, worksOnFirstDay: false });
  }

  return (
    <FormSection>
      <FullRow>
        <StreetsField
          value={values.streets}
          period={getPlanPeriod(values)}
          onChange={(streets) => onChange({ streets })}
          isOpen={isPickerOpen}
          onChangeOpen={setIsPickerOpen}
          dayOptions={dayOptions}
          onChangeFirstDate={changeFirstDate}
          onRepeatLastYear={(streets) => onChange({ streets, order: 'lastYear' })}
        />
      </FullRow>
      {showsAllFields && (
        <>
          <ChipChoice
            label={t('firstDay')}
            options={dayOptions}
            value={values.firstDate}
            onChange={changeFirstDate}
          />
          <DateField
            label={t('calendar:date')}
            value={values.firstDate}
            error={isPast ? t('calendar:pastHint') : null}
            onChange={changeFirstDate}
          />
          <TimeField
            label={t('startTime')}
            value={values.startTime ?? schedule?.startTime ?? null}
            onChange={(startTime) => onChange({ startTime })}
          />
          {isDayOff && !isPast && (
            <FullRow>
              <SwitchField
                label={t('worksOnFirstDay')}
                detail={dayOffText ?? t('noWorkingDay')}
                value={values.worksOnFirstDay}
                onChange={(worksOnFirstDay) => onChange({ worksOnFirstDay })}
              />
            </FullRow>
          )}
          <ChipChoice
            label={t('length')}
            options={(Object.keys(PLAN_LENGTHS) as PlanLength[]).map((length) => ({
              value: length,
              label: t(`lengths.${length}`),
            }))}
            value={values.length}
            onChange={(length) => onChange({ length })}
          />
          <ChipChoice
            label={t('minutesPerStop')}
            options={OFFERED_MINUTES.map((minutes) => ({ value: minutes, label: String(minutes) }))}
            value={values.minutesPerStop}
            onChange={(minutesPerStop) => onChange({ minutesPerStop })}
          />
          <ChipChoice
            label={t('order')}
            options={WALKING_ORDERS.map((order) => ({ value: order, label: t(`orders.${order}`) }))}
            value={values.order}
            onChange={(order) => onChange({ order })}
          />
          {user.role === 'master' && (
            <ChipChoice
              label={t('employee')}
              options={[
                { value: '', label: t('asAssigned') },
                ...userSchedules.map((entry) => ({ value: entry.user.id, label: entry.user.name })),
              ]}
              value={values.userId ?? ''}
              onChange={(id) => onChange({ userId: id || null, worksOnFirstDay: false })}
            />
          )}
        </>
      )}
    </FormSection>
  );
});
