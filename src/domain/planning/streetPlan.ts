import { includesWeekday, parsePreferredWindow } from '../calendar/preferredWindow';
import {
  addMinutesToTime,
  toMinuteOfDay,
  type MinuteRange,
  type TimeSpan,
} from '../calendar/timeSpan';
import { addToDate, toLocalTime, toTimestamp } from '../dates/calendarDate';
import { MINUTE_MS } from '../dates/durations';
import { hasRecurringTask } from '../dueWork/dueDates';
import { EARLY_WORK_DAYS, listDueInstallations } from '../dueWork/dueInstallations';
import { RECURRING_TASKS } from '../dueWork/dueWorkFields';
import type { TaskType } from '../entities/appointment';
import type { EntityRecord } from '../entities/registry';
import { scheduleStops } from './scheduleStops';
import { sortForWalking, type WalkingOrder } from './walkingOrder';

const LATEST_END_TIME = '19:00';
const ROUTINE_TASKS = ['sweep', 'inspection'] as const;

export interface StreetHouse extends EntityRecord<'property'> {
  installations: EntityRecord<'installation'>[];
  detectorsDueOn: string | null;
  /** The earliest deadline of its open defects. */
  defectsDueOn: string | null;
  /** The start of its next open appointment. */
  plannedStart: string | null;
}

export interface PlanOptions {
  date: string;
  startTime: string;
  minutesPerStop: number;
  order: WalkingOrder;
  /** Only a master does the fireplace survey. */
  isForMaster: boolean;
  /** By property id: the user's choices, which outrank whether work is due. */
  inclusions: Partial<Record<string, boolean>>;
  busySpans: readonly TimeSpan[];
}

export interface PlannedStop {
  house: StreetHouse;
  tasks: TaskType[];
  span: TimeSpan;
}

export type SkipReason = 'alreadyPlanned' | 'nothingDue' | 'excluded' | 'otherWeekday' | 'noTime';

export interface SkippedHouse {
  house: StreetHouse;
  reason: SkipReason;
}

export interface StreetPlan {
  /** In the order of their times. */
  stops: PlannedStop[];
  skippedHouses: SkippedHouse[];
}

export function planStreet(houses: readonly StreetHouse[], options: PlanOptions): StreetPlan {
  const candidates = sortForWalking(houses, options.order).map((house) => {
    const dueTasks = listDueTasks(house, options);
    const timeRange = parsePreferredWindow(house.preferredWindow)?.timeRange;
    return {
      house,
      tasks: dueTasks.length > 0 ? dueTasks : listRoutineTasks(house, options.date),
      skipReason: findSkipReason(house, dueTasks, options),
      allowedRange: timeRange
        ? { start: toMinuteOfDay(timeRange.from), end: toMinuteOfDay(timeRange.to) }
        : null,
    };
  });
  const slots = scheduleStops(
    candidates.filter(({ skipReason }) => !skipReason),
    {
      start: toMinuteOfDay(options.startTime),
      end: toMinuteOfDay(LATEST_END_TIME),
      minutesPerStop: options.minutesPerStop,
      busyRanges: options.busySpans.map(toMinuteRange),
    },
  );

  return {
    stops: [...slots].map(([{ house, tasks }, slot]) => ({
      house,
      tasks,
      span: toTimeSpan(options.date, slot),
    })),
    skippedHouses: candidates
      .filter((candidate) => !slots.has(candidate))
      .map(({ house, skipReason }) => ({ house, reason: skipReason ?? 'noTime' })),
  };
}

function listDueTasks(house: StreetHouse, { date, isForMaster }: PlanOptions): TaskType[] {
  const tasks: TaskType[] = RECURRING_TASKS.filter(
    (task) => task !== 'survey' || isForMaster,
  ).filter((task) => listDueInstallations(house.installations, task, date).length > 0);
  const areDetectorsDue =
    house.detectorsDueOn !== null &&
    house.detectorsDueOn <= addToDate(date, EARLY_WORK_DAYS, 'days');
  if (areDetectorsDue) tasks.push('detectors');
  // Never early, because the owner has until the deadline.
  if (house.defectsDueOn && house.defectsDueOn <= date) tasks.push('defectCheck');
  return tasks;
}

function listRoutineTasks({ installations }: StreetHouse, date: string): TaskType[] {
  return ROUTINE_TASKS.filter((task) =>
    installations.some((installation) => hasRecurringTask(installation, task, date)),
  );
}

function findSkipReason(
  house: StreetHouse,
  dueTasks: TaskType[],
  { date, inclusions }: PlanOptions,
): SkipReason | null {
  const isIncluded = inclusions[house.id];
  if (!isIncluded) {
    if (house.plannedStart) return 'alreadyPlanned';
    // A house without any installation on record has yet to be surveyed.
    if (dueTasks.length === 0 && house.installations.length > 0) return 'nothingDue';
    if (isIncluded === false) return 'excluded';
  }
  const preferred = parsePreferredWindow(house.preferredWindow);
  return preferred && !isIncluded && !includesWeekday(preferred, date) ? 'otherWeekday' : null;
}

function toMinuteRange({ start, end }: TimeSpan): MinuteRange {
  const startMinute = toMinuteOfDay(toLocalTime(start));
  return {
    start: startMinute,
    end: startMinute + Math.ceil((Date.parse(end) - Date.parse(start)) / MINUTE_MS),
  };
}

function toTimeSpan(date: string, { start, end }: MinuteRange): TimeSpan {
  return {
    start: toTimestamp(date, addMinutesToTime('00:00', start)),
    end: toTimestamp(date, addMinutesToTime('00:00', end)),
  };
}
