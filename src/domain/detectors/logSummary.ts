import { DETECTOR_RESULTS, type DetectorResult } from '../entities/detectorLog';

export interface LogEntry {
  date: string;
  createdAt: string | null;
  result: DetectorResult;
}

export type LogSummary = {
  /** The last passed test. A replacement counts as one. */
  lastOkOn: string | null;
  replacedOn: string | null;
  /** The first defect after the last passed test. */
  defectiveSince: string | null;
};

/** A tie goes to the defect, which is the last of `DETECTOR_RESULTS`. */
function buildSortKey({ date, createdAt, result }: LogEntry): string {
  return `${date} ${createdAt ?? ''} ${DETECTOR_RESULTS.indexOf(result)}`;
}

/** Oldest first, whichever order the entries arrived in. */
export function sortLogs<Log extends LogEntry>(logs: readonly Log[]): Log[] {
  return [...logs].sort((first, second) => (buildSortKey(first) < buildSortKey(second) ? -1 : 1));
}

export function summarizeLogs(logs: readonly LogEntry[]): LogSummary {
  const sortedLogs = sortLogs(logs);
  const lastOkIndex = sortedLogs.findLastIndex(({ result }) => result !== 'defect');
  return {
    lastOkOn: sortedLogs[lastOkIndex]?.date ?? null,
    replacedOn: sortedLogs.findLast(({ result }) => result === 'replaced')?.date ?? null,
    defectiveSince: sortedLogs[lastOkIndex + 1]?.date ?? null,
  };
}
