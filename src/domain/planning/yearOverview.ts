import type { Street } from '../addresses/street';
import { findDayOffReason, listDailyRanges } from '../calendar/workSchedule';
import { getLaterDate, getYear } from '../dates/calendarDate';
import { MONTHS_PER_YEAR } from '../dates/durations';
import { getMonthPeriod, listPeriodDates, type Period } from '../dates/period';
import { canPerformCheck } from '../statutoryChecks/inspector';
import { listDueWork, type DueWork, type StreetHouses, type WorkGroups } from './dueWork';
import type { UserCalendar } from './planDays';
import { sumMinutes } from './scheduleDays';
import { DEFAULT_MINUTES_PER_STOP, estimateStopMinutes } from './stopDuration';

export const WORK_STATES = ['due', 'planned', 'done'] as const;
export type WorkState = (typeof WORK_STATES)[number];

/** Numbers of houses. `due` counts those that have no appointment for the work. */
export type WorkCounts = Record<WorkState, number>;

export interface MonthRecords {
  plannedRowIds: number[];
  doneRowIds: number[];
  /** By user id: the length of the appointments in `getWorkloadPeriod`. */
  bookedMinutes: Partial<Record<string, number>>;
}

export interface YearRecords extends WorkGroups {
  streets: StreetHouses[];
  calendars: Pick<UserCalendar, 'user' | 'schedule'>[];
  /** From January to December. */
  months: MonthRecords[];
}

export interface StreetYear extends Street {
  /** From January to December. */
  months: WorkCounts[];
}

export interface UserWorkload {
  userId: string;
  name: string;
  workingMinutes: number;
  bookedMinutes: number;
  /** An estimate for the due work that has no appointment. */
  dueMinutes: number;
}

export interface MonthOverview {
  counts: WorkCounts;
  workloads: UserWorkload[];
}

export interface YearOverview {
  year: number;
  streets: StreetYear[];
  /** From January to December. */
  months: MonthOverview[];
  /** Work that is due in several months of its period counts once. */
  totals: WorkCounts;
}

/** Work whose period spans several months takes an equal `share` of its time in each. */
interface DueShare {
  share: number;
  minutes: number;
}

/** By the row id of the house. */
type DueShares = Map<number, DueShare>;

/** Time that has passed is no help with this month's work, so the month counts from today. */
export function getWorkloadPeriod(year: number, monthIndex: number, today: string): Period {
  const { firstDate, lastDate } = getMonthPeriod(year, monthIndex);
  return { firstDate: firstDate < today && today <= lastDate ? today : firstDate, lastDate };
}

/** 0 for January of `year`, and below 0 or above 11 in another year. */
export function getMonthIndex(date: string, year: number): number {
  return (getYear(date) - year) * MONTHS_PER_YEAR + Number(date.slice(5, 7)) - 1;
}

export function summarizeYear(records: YearRecords, year: number, today: string): YearOverview {
  const dueWork = listDueWork(records, today, `${year}-12-31`).map((work) => ({
    work,
    ...getDueMonths(work, year, today),
  }));
  const totals = createCounts();
  const housesByRowId = new Map<number, { street: StreetYear; userId: string | undefined }>();
  const streets = records.streets.map(({ key, name, city, rowIds, assignedUserIds }) => {
    const street = { key, name, city, months: records.months.map(createCounts) };
    rowIds.forEach((rowId, index) =>
      housesByRowId.set(rowId, { street, userId: assignedUserIds[index] }),
    );
    return street;
  });
  const surveyorIds = records.calendars
    .filter(({ user }) => canPerformCheck(user, 'survey'))
    .map(({ user }): string | undefined => user.id);
  const masterId = records.calendars.find(({ user }) => user.role === 'master')?.user.id;

  /** One visit does all of a house's work, except a survey that its assignee may not do. */
  function collectDueShares(monthIndex: number): { byAssignee: DueShares; byMaster: DueShares } {
    const byAssignee: DueShares = new Map();
    const byMaster: DueShares = new Map();
    for (const { work, firstIndex, lastIndex } of dueWork) {
      if (monthIndex < firstIndex || monthIndex > lastIndex) continue;
      const share = 1 / (lastIndex - firstIndex + 1);
      const minutes = share * estimateStopMinutes(DEFAULT_MINUTES_PER_STOP, work.flatCount);
      const dueShare = { share, minutes };
      for (const rowId of work.unplannedRowIds) {
        const needsMaster =
          work.task === 'survey' && !surveyorIds.includes(housesByRowId.get(rowId)?.userId);
        const shares = needsMaster ? byMaster : byAssignee;
        if (minutes > (shares.get(rowId)?.minutes ?? 0)) shares.set(rowId, dueShare);
      }
    }
    return { byAssignee, byMaster };
  }

  function countHouses(rowIds: Iterable<number>, monthIndex: number, state: WorkState): number {
    let count = 0;
    for (const rowId of rowIds) {
      const streetCounts = housesByRowId.get(rowId)?.street.months[monthIndex];
      if (!streetCounts) continue;
      streetCounts[state]++;
      count++;
    }
    return count;
  }

  function summarizeMonth(month: MonthRecords, monthIndex: number): MonthOverview {
    const { byAssignee, byMaster } = collectDueShares(monthIndex);
    const dueMinutesByUserId = new Map<string | undefined, number>();
    const addDueMinutes = (userId: string | undefined, { minutes }: DueShare): unknown =>
      dueMinutesByUserId.set(userId, (dueMinutesByUserId.get(userId) ?? 0) + minutes);
    byAssignee.forEach((due, rowId) => addDueMinutes(housesByRowId.get(rowId)?.userId, due));
    byMaster.forEach((due) => addDueMinutes(masterId, due));

    const dueHouses = new Map([...byMaster, ...byAssignee]);
    const counts = {
      due: countHouses(dueHouses.keys(), monthIndex, 'due'),
      planned: countHouses(month.plannedRowIds, monthIndex, 'planned'),
      done: countHouses(month.doneRowIds, monthIndex, 'done'),
    };
    dueHouses.forEach(({ share }) => (totals.due += share));
    totals.planned += counts.planned;
    totals.done += counts.done;

    const dates = listPeriodDates(getWorkloadPeriod(year, monthIndex, today));
    const workloads = records.calendars.map(({ user, schedule }) => {
      const dayCount = dates.filter((date) => !findDayOffReason(schedule, date)).length;
      return {
        userId: user.id,
        name: user.name,
        workingMinutes: dayCount * sumMinutes(listDailyRanges(schedule)),
        bookedMinutes: month.bookedMinutes[user.id] ?? 0,
        dueMinutes: Math.round(dueMinutesByUserId.get(user.id) ?? 0),
      };
    });
    return { counts, workloads };
  }

  const months = records.months.map(summarizeMonth);
  return { year, streets, months, totals: { ...totals, due: Math.round(totals.due) } };
}

function createCounts(): WorkCounts {
  return { due: 0, planned: 0, done: 0 };
}

/** The months of the work's period, or the month of its due date. Overdue work is due now. */
function getDueMonths(
  { hasPeriod, firstDate, dueOn }: DueWork,
  year: number,
  today: string,
): { firstIndex: number; lastIndex: number } {
  const getIndex = (date: string): number => getMonthIndex(getLaterDate(date, today), year);
  return { firstIndex: getIndex(hasPeriod ? firstDate : dueOn), lastIndex: getIndex(dueOn) };
}
