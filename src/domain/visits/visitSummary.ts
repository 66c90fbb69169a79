import { toLocalDate } from '../dates/calendarDate';
import type { EntityRecord } from '../entities/registry';
import { countDoneFlats, listFlatProgress, type FlatProgress } from '../work/flatProgress';
import { findCurrentRound, listRoundItems, type RoundItem } from '../work/rounds';
import { isEntryOfVisit, type DatedWork, type WorkEntry } from '../work/workEntries';
import { listFlats, type Inventory } from '../work/workTargets';

type Visit = EntityRecord<'visit'>;

export interface TaskSummary {
  task: string;
  /** What this visit did. */
  entries: WorkEntry[];
  /** All work of the task's round up to and with the visit. */
  roundWork: DatedWork[];
  /** What the task's round still lacked after the visit. */
  openItems: RoundItem[];
  /** The whole round so far. Empty unless the task concerns any flat. */
  flats: FlatProgress[];
}

/** The state of each of a visit's tasks when it was finished. `entries` are the effective ones. */
export function summarizeVisit(
  visit: Visit,
  inventory: Inventory,
  entries: readonly WorkEntry[],
): TaskSummary[] {
  const date = toLocalDate(visit.finishedAt);
  const visitEntries = entries.filter((entry) => isEntryOfVisit(entry, visit));
  const earlierEntries = entries.filter(
    (entry) =>
      !isEntryOfVisit(entry, visit) &&
      (entry.createdAt ? entry.createdAt <= visit.finishedAt : entry.date < date),
  );
  const tasks = new Set([
    ...visit.plannedTasks,
    ...visit.tasks,
    ...visitEntries.map(({ task }) => task),
  ]);
  return [...tasks].map((task) => {
    const round = findCurrentRound(inventory, task, date, earlierEntries);
    const taskEntries = visitEntries.filter((entry) => entry.task === task);
    const items = listRoundItems(round, taskEntries);
    const flats = listFlatProgress(listFlats(inventory), items);
    return {
      task,
      entries: taskEntries,
      roundWork: [...round.work, ...taskEntries],
      openItems: items.filter(({ isOpen }) => isOpen),
      flats: countDoneFlats(flats).total > 0 ? flats : [],
    };
  });
}
