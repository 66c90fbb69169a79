import { groupItems } from '../collections/groupItems';
import { indexById } from '../collections/indexById';
import { addDays, getLaterDate, getYear } from '../dates/calendarDate';
import type { Period } from '../dates/period';
import type { EntityRecord } from '../entities/registry';
import { isFireplaceInUse } from '../installations/fireplaceInUse';
import type { WorkEntry } from '../work/workEntries';
import {
  findBindingRow,
  getRecordingDate,
  listEffectiveDecrees,
  type Decree,
} from './decreeHistory';
import { listRowInstallationIds, type DecreeRow } from './decreeRow';
import { listPeriods, type CreditedPeriod } from './decreeSchedule';

/** SchfHwG § 4(2): a Formblatt must arrive within this many days of the period's end. */
export const PROOF_DEADLINE_DAYS = 14;

/** `unrecorded`: the period lies before anything that the app knows about the fireplaces. */
export type PeriodStatus = 'upcoming' | 'due' | 'done' | 'late' | 'missed' | 'unrecorded';

/** One period of one row, with what was done for it. */
export interface DecreedWork {
  decree: Decree;
  row: DecreeRow;
  period: Period;
  /** The row's fireplaces that the period binds. */
  installationIds: string[];
  openInstallationIds: string[];
  /** The entries that count for the period, oldest first. */
  entries: WorkEntry[];
  /** The day on which the last of the fireplaces was done. */
  doneOn: string | null;
  status: PeriodStatus;
}

export interface DecreeRecords {
  decrees: readonly Decree[];
  installations: readonly EntityRecord<'installation'>[];
  /** Neither voids nor voided, oldest first. */
  entries: readonly WorkEntry[];
}

export function getProofDeadline({ lastDate }: Pick<Period, 'lastDate'>): string {
  return addDays(lastDate, PROOF_DEADLINE_DAYS);
}

/** A property's periods that begin in `year`, in order. */
export function listDecreedWork(
  records: DecreeRecords,
  year: number,
  today: string,
): DecreedWork[] {
  return listWorkInRange(records, `${year}-01-01`, year, today).filter(
    ({ period }) => getYear(period.firstDate) === year,
  );
}

/** Every missed period of a fireplace in use whose Formblatt is overdue (SchfHwG § 25), in order. */
export function listUnprovenWork(records: DecreeRecords, today: string): DecreedWork[] {
  const installations = records.installations.filter((record) => isFireplaceInUse(record, today));
  return listWorkInRange({ ...records, installations }, '', getYear(today), today).filter(
    ({ status, period }) => status === 'missed' && getProofDeadline(period) < today,
  );
}

/**
 * The periods that end on or after `fromDate` and begin by the end of `lastYear`. Each comes from
 * the decree that was in force on its last day.
 */
function listWorkInRange(
  { decrees, installations, entries }: DecreeRecords,
  fromDate: string,
  lastYear: number,
  today: string,
): DecreedWork[] {
  const history = listEffectiveDecrees(decrees);
  const installationsById = indexById(installations);
  const entriesByTask = groupItems(entries, ({ task }) => task);

  function listBoundIds(row: DecreeRow, { lastDate }: Period): string[] {
    const issuedDecrees = history.filter(({ issuedOn }) => issuedOn <= lastDate);
    return listRowInstallationIds(row).filter((id) => {
      const installation = installationsById.get(id);
      const isInUse = installation !== undefined && isFireplaceInUse(installation, lastDate);
      return isInUse && findBindingRow(issuedDecrees, id, row.task) === row;
    });
  }

  function listRowWork(decree: Decree, row: DecreeRow): DecreedWork[] {
    return listPeriods(row, getLaterDate(fromDate, decree.issuedOn), lastYear)
      .map((period) => ({ decree, row, period, installationIds: listBoundIds(row, period) }))
      .filter(({ installationIds }) => installationIds.length > 0)
      .map((work) => assessPeriod(work, entriesByTask.get(row.task) ?? [], today));
  }

  return history
    .flatMap((decree) => decree.decreeRows.flatMap((row) => listRowWork(decree, row)))
    .sort(
      (first, second) => Date.parse(first.period.firstDate) - Date.parse(second.period.firstDate),
    );
}

function assessPeriod(
  work: Pick<DecreedWork, 'decree' | 'row' | 'installationIds'> & { period: CreditedPeriod },
  taskEntries: readonly WorkEntry[],
  today: string,
): DecreedWork {
  const { decree, row, installationIds } = work;
  const { firstDate, lastDate, creditStart, creditEnd } = work.period;
  const boundIds = new Set<string | null>(installationIds);
  const rowEntries = taskEntries.filter(({ installationId }) => boundIds.has(installationId));
  const entries = rowEntries.filter(({ date }) => date >= creditStart && date < creditEnd);
  const entriesById = groupItems(entries, ({ installationId }) => installationId ?? '');
  const openInstallationIds = installationIds.filter((id) => !entriesById.has(id));
  const firstDates = [...entriesById.values()].flatMap(([entry]) => entry?.date ?? []).sort();
  const doneOn = openInstallationIds.length === 0 ? (firstDates.at(-1) ?? null) : null;

  function getStatus(): PeriodStatus {
    if (doneOn) return doneOn > lastDate ? 'late' : 'done';
    if (today < firstDate) return 'upcoming';
    if (today <= lastDate) return 'due';
    const isRecorded =
      lastDate >= getRecordingDate(decree) || rowEntries.some(({ date }) => date < creditEnd);
    return isRecorded ? 'missed' : 'unrecorded';
  }

  const period = { firstDate, lastDate };
  const status = getStatus();
  return { decree, row, period, installationIds, openInstallationIds, entries, doneOn, status };
}
