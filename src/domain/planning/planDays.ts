import {
  getDaySpan,
  isOverlapping,
  MINUTES_PER_DAY,
  type MinuteRange,
  type TimeSpan,
} from '../calendar/timeSpan';
import { listDailyRanges, listWorkingRanges, type WorkSchedule } from '../calendar/workSchedule';
import { MINUTE_MS } from '../dates/durations';
import { listPeriodDates, type Period } from '../dates/period';
import type { EntityRecord } from '../entities/registry';
import type { PlanDay } from './scheduleDays';
import { subtractRanges } from './scheduleStops';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export interface UserCalendar {
  user: EntityRecord<'user'>;
  schedule: WorkSchedule;
  /** Of the user's planned appointments. */
  busySpans: TimeSpan[];
}

export interface PlanTimes {
  period: Period;
  /** Replaces the start of work on the first day. */
  startTime: string | null;
  /** Plans the first day even if it is a day off. */
  worksOnFirstDay: boolean;
  /** A timestamp. Nothing is planned before it. */
  now: string;
}

/** The days of the period on which the user has any time. */
export function listPlanDays({ schedule, busySpans }: UserCalendar, times: PlanTimes): PlanDay[] {
  // At least a quarter of an hour ahead, so that the plan is still valid when it is saved.
  const earliestStartMs =
    (Math.ceil(Date.parse(times.now) / QUARTER_HOUR_MS) + 1) * QUARTER_HOUR_MS;
  const pastSpan = {
    start: new Date(0).toISOString(),
    end: new Date(earliestStartMs).toISOString(),
  };
  return listPeriodDates(times.period)
    .map((date) => {
      const day = getDaySpan(date);
      const workingRanges = listPlannableRanges(schedule, date, times);
      const busyRanges = [pastSpan, ...busySpans]
        .filter((span) => isOverlapping(span, day))
        .map((span) => toMinuteRange(span, day));
      return { date, workingRanges, freeRanges: subtractRanges(workingRanges, busyRanges) };
    })
    .filter(({ freeRanges }) => freeRanges.length > 0);
}

function listPlannableRanges(
  schedule: WorkSchedule,
  date: string,
  times: PlanTimes,
): MinuteRange[] {
  if (date !== times.period.firstDate) return listWorkingRanges(schedule, date);
  const firstDay = { ...schedule, startTime: times.startTime ?? schedule.startTime };
  return times.worksOnFirstDay ? listDailyRanges(firstDay) : listWorkingRanges(firstDay, date);
}

/** The part of `span` that lies in `day`. */
function toMinuteRange({ start, end }: TimeSpan, day: TimeSpan): MinuteRange {
  return {
    start: start <= day.start ? 0 : Math.floor(getLocalMinute(start)),
    end: end >= day.end ? MINUTES_PER_DAY : Math.ceil(getLocalMinute(end)),
  };
}

function getLocalMinute(timestamp: string): number {
  const instant = new Date(timestamp);
  return instant.getHours() * 60 + instant.getMinutes() + instant.getSeconds() / 60;
}
