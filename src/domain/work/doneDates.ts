import type { DoneDates } from '../dueWork/dueDates';
import type { RecurringTask } from '../dueWork/dueWorkFields';
import { listEffectiveRecords } from '../entities/voids';
import { type WorkEntry } from './workEntries';

/** The rollup of one installation's entries. */
export function summarizeWorkEntries(entries: readonly WorkEntry[]): DoneDates {
  const effectiveEntries = listEffectiveRecords(entries);
  const findLastDate = (task: RecurringTask): string | null =>
    effectiveEntries
      .filter((entry) => entry.task === task)
      .map(({ date }) => date)
      .sort()
      .at(-1) ?? null;
  return {
    sweepDoneOn: findLastDate('sweep'),
    inspectionDoneOn: findLastDate('inspection'),
    measurementDoneOn: findLastDate('measurement'),
    surveyDoneOn: findLastDate('survey'),
  };
}
