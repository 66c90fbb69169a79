import type { Period } from '../dates/period';
import { TASK_TYPES, type TaskType } from '../entities/appointment';
import type { EntityRecord } from '../entities/registry';
import { canPerformCheck } from '../statutoryChecks/inspector';
import { getSurroundingPeriod, type DueWork } from './dueWork';
import { isDueInPeriod, type Occurrence } from './occurrences';

const ROUTINE_TASKS: TaskType[] = ['sweep', 'inspection'];

export type HouseWork = Occurrence & Pick<DueWork, 'task' | 'flatCount'>;

export interface StreetHouse extends Pick<
  EntityRecord<'property'>,
  'id' | 'street' | 'houseNo' | 'assignedUserId' | 'preferredWindow' | 'outsideFirm'
> {
  streetKey: string;
  fireplaceCount: number;
  /** None of its fireplaces has a date from which the fireplace survey could fall due. */
  isSurveyUndated: boolean;
  /** When it was visited in the weeks that lie a year before the plan's. */
  lastYearVisitAt: string | null;
  unplannedWork: HouseWork[];
  plannedWork: HouseWork[];
  /** Its planned appointments, in order. */
  appointments: { date: string; tasks: string[] }[];
}

export interface HouseSkip {
  reason:
    | 'alreadyPlanned'
    | 'otherAppointment'
    | 'outsideFirm'
    | 'surveyOnly'
    | 'periodEndsEarlier'
    | 'dueLater'
    | 'nothingDue';
  /** The date that the reason refers to. */
  date?: string;
}

interface HouseAssessment {
  /** What an appointment in the period would be for. */
  dueWork: HouseWork[];
  /** Why the house gets no appointment unless the user includes it. */
  skip: HouseSkip | null;
}

/** Decides whether `user` should visit the house in `period`. */
export function assessHouse(
  house: StreetHouse,
  user: EntityRecord<'user'>,
  period: Period,
): HouseAssessment {
  const { firstDate, lastDate } = getSurroundingPeriod(period);
  const nearbyAppointments = house.appointments.filter(
    ({ date }) => date >= firstDate && date <= lastDate,
  );
  const nearbyTasks = nearbyAppointments.flatMap(({ tasks }) => tasks);
  const canSurvey = canPerformCheck(user, 'survey');
  const firstSurvey = canSurvey ? listFirstSurvey(house, period) : [];
  const openWork = [...house.unplannedWork, ...firstSurvey].filter(
    (work) => isDueInPeriod(work, period) && !nearbyTasks.includes(work.task),
  );
  const dueWork = openWork.filter(({ task }) => task !== 'survey' || canSurvey);

  function findSkip(): HouseSkip | null {
    const date = nearbyAppointments[0]?.date;
    if (dueWork.length > 0) return date ? { reason: 'otherAppointment', date } : null;
    if (date) return { reason: 'alreadyPlanned', date };
    return openWork.length > 0 ? { reason: 'surveyOnly' } : findSkipReason(house, period);
  }

  return { dueWork, skip: findSkip() };
}

/** The work of a visit that the user asks for although nothing is due. */
export function listRoutineWork(house: StreetHouse, period: Period): HouseWork[] {
  return [...house.unplannedWork, ...house.plannedWork]
    .filter(({ task }) => ROUTINE_TASKS.includes(task))
    .map((work) => ({ ...work, ...period }));
}

export function listWorkTasks(work: readonly HouseWork[]): TaskType[] {
  return TASK_TYPES.filter((task) => work.some((item) => item.task === task));
}

function listFirstSurvey(house: StreetHouse, period: Period): HouseWork[] {
  const isPlanned = house.appointments.some(({ tasks }) => tasks.includes('survey'));
  if (!house.isSurveyUndated || isPlanned) return [];
  const { firstDate: creditStart, lastDate: dueOn } = period;
  const occurrence = { ...period, dueOn, creditStart, creditEnd: dueOn, hasPeriod: false };
  return [{ ...occurrence, task: 'survey', flatCount: 1 }];
}

/** Null for a house without any fireplace on record, which has yet to be seen. */
function findSkipReason(house: StreetHouse, period: Period): HouseSkip | null {
  const { unplannedWork, plannedWork, appointments, fireplaceCount } = house;
  const [appointment] = appointments;
  const isPlanned = fireplaceCount === 0 || plannedWork.some((work) => isDueInPeriod(work, period));
  if (appointment && isPlanned) return { reason: 'alreadyPlanned', date: appointment.date };
  if (house.outsideFirm) return { reason: 'outsideFirm' };
  if (fireplaceCount === 0) return null;

  const endedWork = unplannedWork.find(
    ({ hasPeriod, lastDate }) => hasPeriod && lastDate < period.firstDate,
  );
  if (endedWork) return { reason: 'periodEndsEarlier', date: endedWork.lastDate };
  const [nextDate] = unplannedWork
    .filter(({ firstDate }) => firstDate > period.firstDate)
    .map(({ hasPeriod, firstDate, dueOn }) => (hasPeriod ? firstDate : dueOn))
    .sort();
  return nextDate ? { reason: 'dueLater', date: nextDate } : { reason: 'nothingDue' };
}
