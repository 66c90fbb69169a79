import { groupItems } from '../collections/groupItems';
import { getPlannedIntervalMonths } from '../dueWork/intervals';
import { findScheduleRowNumber, SCHEDULE_ROWS } from '../dueWork/scheduleRows';
import type { EntityValues } from '../entities/registry';
import { isFireplaceInUse } from '../installations/fireplaceInUse';
import { formatProductName } from '../installations/productName';
import { LIMITS } from '../limits';
import { truncateText } from '../text/truncateText';
import { findDecreeRow, type DecreedFireplace, type DecreeRow } from './decreeRow';
import { DECREED_TASKS, type DecreedTask } from './decreeSchedule';
import type { Recurrence } from './recurrence';

export type Installation = EntityValues<'installation'> & { id: string };

export interface HouseEquipment {
  /** In display order. */
  installations: readonly Installation[];
  units: readonly { id: string; label: string }[];
}

/** One task on the fireplaces of one flue. */
export interface RequiredWork {
  task: DecreedTask;
  fireplaces: Installation[];
}

/** What a row says apart from its number and its periods. */
type RowSubject = Omit<DecreeRow, keyof Recurrence | 'number'>;

/** The work that the fireplaces in use on `date` call for, and that none of `rows` names. */
export function listRequiredWork(
  installations: readonly Installation[],
  rows: readonly DecreeRow[],
  date: string,
): RequiredWork[] {
  const fireplacesInUse = installations.filter((record) => isFireplaceInUse(record, date));
  const flues = groupItems(fireplacesInUse, ({ id, chimneyId }) => chimneyId ?? id);
  return [...flues.values()].flatMap((flueFireplaces) =>
    DECREED_TASKS.flatMap((task) => {
      const unnamedFireplaces = flueFireplaces.filter(
        (fireplace) =>
          getPlannedIntervalMonths(fireplace, task) !== null &&
          !findDecreeRow(rows, fireplace.id, task),
      );
      const groups = groupItems(unnamedFireplaces, (fireplace) => getCycleKey(fireplace, task));
      return [...groups.values()].map((fireplaces) => ({ task, fireplaces }));
    }),
  );
}

/** A flue is swept as a whole, but each of its appliances is measured in its own years. */
function getCycleKey(fireplace: Installation, task: DecreedTask): string {
  if (task !== 'measurement') return '';
  const lastYear = findLastWorkDate({ task, fireplaces: [fireplace] })?.slice(0, 4);
  return `${getPlannedIntervalMonths(fireplace, task)}/${lastYear}`;
}

/** The earliest of the fireplaces' last dates or commissioning dates; null if one has neither. */
export function findLastWorkDate({ task, fireplaces }: RequiredWork): string | null {
  const dates = fireplaces.map(
    (fireplace) => fireplace[`${task}DoneOn`] ?? fireplace.commissionedOn,
  );
  return dates.includes(null) ? null : (dates.sort()[0] ?? null);
}

export function describeWork(work: RequiredWork, house: HouseEquipment): RowSubject {
  const { task, fireplaces } = work;
  const leader = findMostFrequentFireplace(work);
  const chimneys = house.installations.filter(({ id }) =>
    fireplaces.some(({ chimneyId }) => chimneyId === id),
  );
  return {
    task,
    fireplaces: fireplaces.map((fireplace) => describeFireplace(fireplace, house)),
    flueLabel: joinLabel(chimneys.map(({ location }) => location)),
    legalBasis: citeLegalBasis(task, leader),
    suggestedMonths: leader ? getPlannedIntervalMonths(leader, task) : null,
  };
}

export function describeFireplace(
  fireplace: Installation,
  { units }: Pick<HouseEquipment, 'units'>,
): DecreedFireplace {
  const { id: installationId, unitId, applianceType, fuel, location } = fireplace;
  const flat = units.find(({ id }) => id === unitId);
  const label = joinLabel([formatProductName(fireplace), flat?.label, location]);
  return { installationId, applianceType, fuel, label };
}

/** On a shared flue the most frequent work decides: KÜO § 1(4). */
function findMostFrequentFireplace({ task, fireplaces }: RequiredWork): Installation | undefined {
  const intervals = fireplaces.map((record) => getPlannedIntervalMonths(record, task) ?? Infinity);
  return fireplaces[intervals.indexOf(Math.min(...intervals))];
}

/** A citation of German law stays German in every language. */
function citeLegalBasis(task: DecreedTask, leader: Installation | undefined): string {
  if (task === 'measurement') return '§ 15 der 1. BImSchV';
  const rowNumber = leader && findScheduleRowNumber(leader);
  const isCitable = rowNumber && SCHEDULE_ROWS[rowNumber].task === task;
  return isCitable ? `Anlage 1 Nr. ${rowNumber} KÜO` : '§ 1 KÜO';
}

function joinLabel(parts: readonly (string | null | undefined)[]): string {
  return truncateText(parts.filter(Boolean).join(', '), LIMITS.shortTextLength - 1);
}
