import { addToDate } from '../dates/calendarDate';
import type { DefectSeverity } from '../entities/defect';

/** Proposed where no rule sets a period. The sweep can change it on the defect. */
const DEFAULT_DEADLINE_WEEKS = 6;

/** SchfHwG § 5: an immediate danger is reported at once. */
export function isDueAtOnce(severity: DefectSeverity): boolean {
  return severity === 'danger';
}

/** `weeks` is the period that a rule sets for this defect, if any. */
export function proposeDeadline(
  severity: DefectSeverity,
  foundOn: string,
  weeks?: number | null,
): string {
  if (isDueAtOnce(severity)) return foundOn;
  return addToDate(foundOn, weeks ?? DEFAULT_DEADLINE_WEEKS, 'weeks');
}

interface DeadlineBasis {
  severity: DefectSeverity;
  foundOn: string;
}

/** The deadline after `changes`. One that the sweep chose stays, unless the defect is a danger. */
export function adjustDeadline(
  defect: DeadlineBasis & { deadline: string },
  changes: Partial<DeadlineBasis>,
): string {
  const { severity, foundOn } = { ...defect, ...changes };
  const isChosen = defect.deadline !== proposeDeadline(defect.severity, defect.foundOn);
  return isChosen && !isDueAtOnce(severity) ? defect.deadline : proposeDeadline(severity, foundOn);
}
