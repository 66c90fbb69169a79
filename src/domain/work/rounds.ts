import { groupItems } from '../collections/groupItems';
import { MONTHS_PER_YEAR } from '../dates/durations';
import { findCreditedPeriod, findSchedule } from '../decrees/decreeSchedule';
import { findDueRange } from '../dueWork/dueDates';
import { listCoveredInstallations } from '../dueWork/dueInstallations';
import { isRecurringTask } from '../dueWork/dueWorkFields';
import { getIntervalMonths } from '../dueWork/intervals';
import { findRoundStart, getRoundEnd } from './roundPeriod';
import type { DatedWork } from './workEntries';
import {
  getTargetKey,
  listFlats,
  listWorkTargets,
  type Inventory,
  type WorkTarget,
} from './workTargets';

// Longer than any decree's cycle: such a round is ended by the next period instead.
const UNLIMITED_ROUND_MONTHS = 1200;

interface RoundTarget extends WorkTarget {
  /** The unit, if it is a flat of a block. */
  flatId: string | null;
  /** Judged by the work before the round. */
  isDue: boolean;
}

/** One pass through a property for one task, which may take several visits. */
export interface Round {
  task: string;
  targets: RoundTarget[];
  work: DatedWork[];
  detectors: Inventory['detectors'];
}

export interface RoundItem extends RoundTarget {
  doneOn: string | null;
  /** The round is not complete without it. */
  isOpen: boolean;
}

/**
 * The round to which `task` belongs when it is done on `date`, after `earlierWork`. Each period of
 * a decree begins a new one.
 */
export function findCurrentRound(
  inventory: Inventory,
  task: string,
  date: string,
  earlierWork: readonly DatedWork[],
): Round {
  const history = earlierWork
    .filter((work) => work.task === task && work.date <= date)
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));

  function buildRound(startDate: string, lastDate: string): Round {
    const priorWork = history.filter((work) => work.date < startDate);
    return {
      task,
      targets: listRoundTargets(inventory, task, lastDate, priorWork),
      work: history.filter((work) => work.date >= startDate && work.date <= lastDate),
      detectors: task === 'detectors' ? inventory.detectors : [],
    };
  }

  const fireplaces = listTaskFireplaces(inventory, task, date);
  const periodStarts = listPeriodStarts(fireplaces, task, date);
  const periodStart = periodStarts.sort().at(-1) ?? '';
  const isAllDecreed = fireplaces.length > 0 && periodStarts.length === fireplaces.length;
  const months = isAllDecreed ? UNLIMITED_ROUND_MONTHS : getRoundMonths(fireplaces, task);
  const workDates = history.map((work) => work.date).filter((workDate) => workDate >= periodStart);
  const roundStart = findRoundStart(workDates, date, months, (startDate, endDate) => {
    const lastDate = workDates.findLast((workDate) => workDate < endDate) ?? startDate;
    return isRoundComplete(buildRound(startDate, lastDate));
  });
  const round = buildRound(roundStart, date);
  const wasCompletedToday = round.work.length > 0 && isRoundComplete(round);
  return wasCompletedToday
    ? { ...round, targets: listRoundTargets(inventory, task, date, history), work: [] }
    : round;
}

/** The state of each target once `newWork` is added to the round. */
export function listRoundItems(round: Round, newWork: readonly DatedWork[] = []): RoundItem[] {
  const workByKey = groupItems([...round.work, ...newWork], getTargetKey);
  const items = round.targets.map((target) => {
    const work = workByKey.get(getTargetKey(target)) ?? [];
    const doneQuantity = countDoneQuantity(round, target, work);
    const lastDate = work.at(-1)?.date ?? null;
    return { ...target, doneOn: doneQuantity >= target.quantity ? lastDate : null };
  });
  // A round that a sweep begins although no flat is due covers all flats alike.
  const flatItems = items.filter(({ flatId }) => flatId !== null);
  const regularItems = flatItems.filter(({ isOptional }) => !isOptional);
  const extraItems = regularItems.length > 0 ? regularItems : flatItems;
  const isExtraRound =
    !flatItems.some(({ isDue }) => isDue) && extraItems.some(({ doneOn }) => doneOn !== null);
  return items.map((item) => ({
    ...item,
    isOpen: item.doneOn === null && (item.isDue || (isExtraRound && extraItems.includes(item))),
  }));
}

function countDoneQuantity(round: Round, target: RoundTarget, work: DatedWork[]): number {
  const quantitySum = work.reduce((sum, { quantity }) => sum + quantity, 0);
  if (round.task !== 'detectors' || work.length < 2) return quantitySum;
  // A detector that was tested on two days is in two entries.
  const testedDetectors = round.detectors.filter(
    ({ unitId, logDates }) =>
      unitId === target.unitId && work.some(({ date }) => logDates?.includes(date)),
  );
  return Math.min(quantitySum, testedDetectors.length);
}

function isRoundComplete(round: Round): boolean {
  return !listRoundItems(round).some(({ isOpen }) => isOpen);
}

function listTaskFireplaces(
  inventory: Inventory,
  task: string,
  date: string,
): Inventory['installations'] {
  const ids = listWorkTargets(inventory, task, date).map(({ installationId }) => installationId);
  return inventory.installations.filter(({ id }) => ids.includes(id));
}

/** For each fireplace whose work on `date` counts for a period: since when work has done so. */
function listPeriodStarts(
  fireplaces: Inventory['installations'],
  task: string,
  date: string,
): string[] {
  return fireplaces
    .flatMap((fireplace) => findSchedule(fireplace, task) ?? [])
    .flatMap((schedule) => findCreditedPeriod(schedule, date)?.creditStart ?? []);
}

/** The shortest interval of the task's fireplaces. Every other task is yearly. */
function getRoundMonths(fireplaces: Inventory['installations'], task: string): number {
  if (!isRecurringTask(task)) return MONTHS_PER_YEAR;
  const intervals = fireplaces.flatMap((fireplace) => getIntervalMonths(fireplace, task) ?? []);
  return intervals.length > 0 ? Math.min(...intervals) : MONTHS_PER_YEAR;
}

/** `priorWork` is ordered oldest first. */
function listRoundTargets(
  inventory: Inventory,
  task: string,
  date: string,
  priorWork: readonly DatedWork[],
): RoundTarget[] {
  const lastDates = new Map(priorWork.map((work) => [getTargetKey(work), work.date]));
  const dueIds = listDueInstallationIds(inventory, task, date, lastDates);
  const flatIds = new Set<string | null>(listFlats(inventory).map(({ id }) => id));

  function isDue(target: WorkTarget): boolean {
    if (target.installationId) return dueIds.includes(target.installationId);
    const lastDate = lastDates.get(getTargetKey(target));
    if (task === 'detectors' && lastDate) return date >= getRoundEnd(lastDate, MONTHS_PER_YEAR);
    return !target.isOptional;
  }

  return listWorkTargets(inventory, task, date).map((target) => ({
    ...target,
    flatId: flatIds.has(target.unitId) ? target.unitId : null,
    isDue: isDue(target),
  }));
}

/** The stored due dates follow the newest work, so they are derived again from `lastDates`. */
function listDueInstallationIds(
  { installations }: Inventory,
  task: string,
  date: string,
  lastDates: ReadonlyMap<string, string>,
): string[] {
  if (!isRecurringTask(task)) return [];
  const priorInstallations = installations.map((installation) => {
    const key = getTargetKey({ task, unitId: null, installationId: installation.id });
    const prior = { ...installation, [`${task}DoneOn`]: lastDates.get(key) ?? null };
    const { dueOn, creditStart } = findDueRange(prior, task);
    // A sweep who is at the door a few days early does the work of the coming period.
    return { ...prior, [`${task}DueOn`]: dueOn, [`${task}DueFrom`]: creditStart };
  });
  return listCoveredInstallations(priorInstallations, task, date).map(({ id }) => id);
}
