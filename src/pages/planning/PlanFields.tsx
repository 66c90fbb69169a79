import Signpost from 'iconsax-react-nativejs/dist/cjs/Signpost';
import { memo, type ReactElement } from 'react';
import {
  ChipChoice,
  DateField,
  FormSection,
  FullRow,
  PickerField,
  SwitchField,
  TimeField,
  type Option,
} from '../../components';
import type { UserSchedule } from '../../database/queries/workSchedules';
import { findDayOffReason } from '../../domain/calendar/workSchedule';
import { WALKING_ORDERS } from '../../domain/planning/walkingOrder';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { useDayOffText } from '../calendar/useDayOffText';
import {
  buildFirstDateChanges,
  PLAN_LENGTHS,
  type PlanLength,
  type PlanValues,
} from './planValues';

const OFFERED_MINUTES = [10, 15, 20, 25, 30, 45, 60];
const MAX_NAMED_STREET_COUNT = 4;

interface PlanFieldsProps {
  values: PlanValues;
  dayOptions: readonly Option[];
  userSchedules: readonly UserSchedule[];
  onChange(changes: Partial<PlanValues>): void;
  onPickStreets(): void;
}

export const PlanFields = memo(function PlanFields({
  values,
  dayOptions,
  userSchedules,
  onChange,
  onPickStreets,
}: PlanFieldsProps): ReactElement {
  const { t } = useTranslation(['planning', 'calendar']);
  const { user } = useSession();
  const today = useToday();
  const userId = values.userId ?? user.id;
  const schedule = userSchedules.find((entry) => entry.user.id === userId)?.schedule;
  const dayOffText = useDayOffText(userId)(values.firstDate);
  const isPast = values.firstDate < today;
  const isDayOff = schedule !== undefined && findDayOffReason(schedule, values.firstDate) !== null;
  const { streets } = values;

  function changeFirstDate(firstDate: string): void {
    onChange(buildFirstDateChanges(firstDate));
  }

  return (
    <FormSection>
      <FullRow>
        <PickerField
          icon={Signpost}
          label={t('streets')}
          valueLabel={
            streets.length > MAX_NAMED_STREET_COUNT
              ? t('streetCount', { count: streets.length })
              : streets.map(({ name }) => name).join(', ')
          }
          onPress={onPickStreets}
          onClear={() => onChange({ streets: [] })}
        />
      </FullRow>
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
    </FormSection>
  );
});
