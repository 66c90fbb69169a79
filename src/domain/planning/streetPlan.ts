import { includesWeekday, parsePreferredWindow } from '../calendar/preferredWindow';
import { formatMinuteOfDay, toMinuteOfDay, type TimeSpan } from '../calendar/timeSpan';
import { getLaterDate, toTimestamp } from '../dates/calendarDate';
import { proposeAppointmentUserId } from '../district/loan';
import type { TaskType } from '../entities/appointment';
import type { EntityRecord } from '../entities/registry';
import {
  assessHouse,
  listRoutineWork,
  listWorkTasks,
  type HouseSkip,
  type HouseWork,
  type StreetHouse,
} from './houseWork';
import { AFTER_ALL_DATES } from './occurrences';
import { listPlanDays, type PlanTimes, type UserCalendar } from './planDays';
import { getLongestGapMinutes, scheduleDays, type DatedSlot, type DatedStop } from './scheduleDays';
import { estimateStopMinutes } from './stopDuration';
import { sortForWalking, type OrderedHouse, type WalkingOrder } from './walkingOrder';

type User = EntityRecord<'user'>;

/** The user's decision on a house. `anyTime` also disregards the customer's preferred time. */
export type HouseOverride = 'excluded' | 'included' | 'anyTime';

export interface PlanInputs {
  /** Street by street. */
  houses: StreetHouse[];
  /** Of the active users. */
  calendars: UserCalendar[];
}

export interface PlanOptions extends PlanTimes {
  /** The signed-in user. */
  planner: Pick<User, 'id' | 'role'>;
  /** Null gives each house to the user to whom it is assigned. */
  userId: string | null;
  minutesPerStop: number;
  order: WalkingOrder;
  /** By property id. */
  overrides: Partial<Record<string, HouseOverride>>;
}

export interface PlannedStop {
  house: StreetHouse;
  user: User;
  tasks: TaskType[];
  date: string;
  span: TimeSpan;
}

export interface SkippedHouse {
  house: StreetHouse;
  reason: HouseSkip['reason'] | 'excluded' | 'noTime' | 'noTimeInPeriod' | 'noPreferredTime';
  /** The date that the reason refers to. */
  date?: string;
  /** Those that are due. */
  tasks: TaskType[];
}

export interface StreetPlan {
  /** User by user, in the order of their times. */
  stops: PlannedStop[];
  /** They should get an appointment, but no time suits. */
  unscheduledHouses: SkippedHouse[];
  skippedHouses: SkippedHouse[];
}

interface Candidate extends DatedStop {
  house: StreetHouse;
  work: HouseWork[];
  hasPreference: boolean;
  skip: Pick<SkippedHouse, 'reason' | 'date'> | null;
}

export function planStreets({ houses, calendars }: PlanInputs, options: PlanOptions): StreetPlan {
  const activeUserIds = calendars.map(({ user }) => user.id);
  function getUserId(house: StreetHouse): string {
    const userId = options.userId ?? proposeAppointmentUserId(options.planner, house);
    return activeUserIds.includes(userId) ? userId : options.planner.id;
  }

  const plans = calendars.map((calendar) => {
    const userHouses = houses.filter((house) => getUserId(house) === calendar.user.id);
    return planForUser(userHouses, calendar, options);
  });
  return {
    stops: plans.flatMap(({ stops }) => stops),
    unscheduledHouses: plans.flatMap(({ unscheduledHouses }) => unscheduledHouses),
    skippedHouses: plans.flatMap(({ skippedHouses }) => skippedHouses),
  };
}

function planForUser(
  houses: readonly StreetHouse[],
  calendar: UserCalendar,
  options: PlanOptions,
): StreetPlan {
  const { user } = calendar;
  const days = houses.length > 0 ? listPlanDays(calendar, options) : [];
  const lastDate = days.at(-1)?.date ?? options.period.lastDate;
  const userOptions = { ...options, period: { ...options.period, lastDate } };
  const candidates = sortForWalking(houses, options.order).map((orderedHouse) =>
    buildCandidate(orderedHouse, user, userOptions),
  );
  const includedCandidates = candidates.filter(({ skip }) => !skip);
  const slots = scheduleDays(includedCandidates, days);
  const spareMinutes = getLongestGapMinutes(days, [...slots.values()]);
  const lastScheduledIndex = includedCandidates.findLastIndex((candidate) => slots.has(candidate));

  function explainMissingSlot(
    { hasPreference, deadline, minutes }: Candidate,
    index: number,
  ): Candidate['skip'] {
    const wasTimeLeft = spareMinutes >= minutes || index < lastScheduledIndex;
    if (hasPreference && wasTimeLeft) return { reason: 'noPreferredTime' };
    const isPeriodEnding = deadline <= options.period.lastDate;
    return isPeriodEnding ? { reason: 'noTimeInPeriod', date: deadline } : { reason: 'noTime' };
  }

  return {
    stops: [...slots]
      .map(([candidate, slot]) => toPlannedStop(candidate, slot, user))
      .sort((first, second) => (first.span.start < second.span.start ? -1 : 1)),
    unscheduledHouses: includedCandidates.flatMap((candidate, index) =>
      slots.has(candidate) ? [] : toSkippedHouses(candidate, explainMissingSlot(candidate, index)),
    ),
    skippedHouses: candidates.flatMap((candidate) => toSkippedHouses(candidate, candidate.skip)),
  };
}

function buildCandidate(
  { house, weekStart }: OrderedHouse,
  user: User,
  options: PlanOptions,
): Candidate {
  const override = options.overrides[house.id];
  const { firstDate, lastDate } = options.period;
  const period = {
    firstDate: getLaterDate(firstDate, weekStart),
    lastDate,
  };
  const { dueWork, skip } = assessHouse(house, user, period);
  const isIncluded = override === 'included' || override === 'anyTime';
  const work = isIncluded && dueWork.length === 0 ? listRoutineWork(house, period) : dueWork;
  const preferred = override === 'anyTime' ? null : parsePreferredWindow(house.preferredWindow);
  const timeRange = preferred?.timeRange;
  const [deadline = AFTER_ALL_DATES] = dueWork
    .filter(({ hasPeriod }) => hasPeriod)
    .map((item) => item.lastDate)
    .sort();
  // Waiting for a period that begins before the deadline saves a second visit.
  const earliestDate = work
    .map((item) => item.firstDate)
    .filter((date) => date <= deadline)
    .reduce(getLaterDate, period.firstDate);
  const flatCount = Math.max(0, ...work.map((item) => item.flatCount));
  const exclusion = override === 'excluded' ? ({ reason: 'excluded' } as const) : null;

  return {
    house,
    work,
    skip: isIncluded ? null : (skip ?? exclusion),
    hasPreference: preferred !== null,
    minutes: estimateStopMinutes(options.minutesPerStop, flatCount),
    deadline,
    allowedRange: timeRange
      ? { start: toMinuteOfDay(timeRange.from), end: toMinuteOfDay(timeRange.to) }
      : null,
    isAllowedOn: (date) =>
      date >= earliestDate && date <= deadline && (!preferred || includesWeekday(preferred, date)),
  };
}

function toPlannedStop({ house, work }: Candidate, slot: DatedSlot, user: User): PlannedStop {
  const { date } = slot;
  return {
    house,
    user,
    date,
    tasks: listWorkTasks(work.filter(({ firstDate }) => firstDate <= date)),
    span: {
      start: toTimestamp(date, formatMinuteOfDay(slot.start)),
      end: toTimestamp(date, formatMinuteOfDay(slot.end)),
    },
  };
}

function toSkippedHouses({ house, work }: Candidate, skip: Candidate['skip']): SkippedHouse[] {
  return skip ? [{ ...skip, house, tasks: listWorkTasks(work) }] : [];
}
