import { isInPeriod } from '../dates/period';
import type { EntityValues } from '../entities/registry';
import { workingTime as workingTimeEntity } from '../entities/workingTime';
import { findHoliday, type FederalState } from './holidays';
import { toMinuteOfDay, type MinuteRange } from './timeSpan';
import { getWeekday } from './weekdays';

const BREAK_START_MINUTE = 12 * 60;

type WorkingTime = Omit<EntityValues<'workingTime'>, 'userId'>;

/** All that decides when one user works. */
export interface WorkSchedule extends WorkingTime {
  federalState: FederalState | null;
}

export type DayOffReason = 'holiday' | 'leave' | 'weekday';

/** Without a `workingTime` record, the user has the entity's default values. */
export function buildWorkSchedule(
  workingTime: WorkingTime | null | undefined,
  federalState: FederalState | null,
): WorkSchedule {
  const { fields } = workingTimeEntity;
  return {
    federalState,
    weekdays: workingTime?.weekdays ?? fields.weekdays.defaultValue,
    startTime: workingTime?.startTime ?? fields.startTime.defaultValue,
    endTime: workingTime?.endTime ?? fields.endTime.defaultValue,
    breakMinutes: workingTime?.breakMinutes ?? fields.breakMinutes.defaultValue,
    leavePeriods: workingTime?.leavePeriods ?? fields.leavePeriods.defaultValue,
  };
}

/** Null on a day on which the user works. */
export function findDayOffReason(schedule: WorkSchedule, date: string): DayOffReason | null {
  if (findHoliday(date, schedule.federalState)) return 'holiday';
  if (!schedule.weekdays.includes(getWeekday(date))) return 'weekday';
  const isOnLeave = schedule.leavePeriods.some((period) => isInPeriod(date, period));
  return isOnLeave ? 'leave' : null;
}

/** Empty on a day off. */
export function listWorkingRanges(schedule: WorkSchedule, date: string): MinuteRange[] {
  return findDayOffReason(schedule, date) ? [] : listDailyRanges(schedule);
}

/** The working time before and after the break, in order. */
export function listDailyRanges(schedule: WorkSchedule): MinuteRange[] {
  const start = toMinuteOfDay(schedule.startTime);
  const end = toMinuteOfDay(schedule.endTime);
  if (schedule.breakMinutes === 0 && start < end) return [{ start, end }];
  return [
    { start, end: Math.min(end, BREAK_START_MINUTE) },
    { start: Math.max(start, BREAK_START_MINUTE + schedule.breakMinutes), end },
  ].filter((range) => range.start < range.end);
}
