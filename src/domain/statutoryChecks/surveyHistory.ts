import { addToDate } from '../dates/calendarDate';
import type { EntityRecord } from '../entities/registry';
import { isDecommissioned } from '../installations/fireplaceInUse';
import type { WorkEntry } from '../work/workEntries';

export type StatutoryCheck = EntityRecord<'statutoryCheck'>;

// SchfHwG § 14(1).
export const MIN_YEARS_BETWEEN_SURVEYS = 3;

/** The id of a check's first record, which its follow-ups share. */
export function getFirstPartId({ id, continuesId }: StatutoryCheck): string {
  return continuesId ?? id;
}

/** `check` with the other records of the same survey, in the order of `checks`. */
export function listCheckParts(
  check: StatutoryCheck,
  checks: readonly StatutoryCheck[],
): StatutoryCheck[] {
  return checks.filter((other) => getFirstPartId(other) === getFirstPartId(check));
}

/** The records of other checks that precede `part` in `checks`. */
export function listEarlierChecks(
  part: StatutoryCheck,
  checks: readonly StatutoryCheck[],
): StatutoryCheck[] {
  const index = checks.findIndex(({ id }) => id === part.id);
  return checks.slice(0, index).filter((other) => getFirstPartId(other) !== getFirstPartId(part));
}

export function getEarliestSurveyDate(lastSurveyDate: string): string {
  return addToDate(lastSurveyDate, MIN_YEARS_BETWEEN_SURVEYS, 'years');
}

/** One property's effective records, oldest first. */
export interface SurveyHistory {
  checks: readonly StatutoryCheck[];
  /** They date the surveys that have no record: imported, typed, or done with version 1.0. */
  entries: readonly Pick<WorkEntry, 'task' | 'date' | 'source'>[];
  installations: readonly EntityRecord<'installation'>[];
}

/** The date of the last survey that lies within three years of `date`, before or after it. */
export function findTooRecentSurveyDate(
  { checks, entries }: Omit<SurveyHistory, 'installations'>,
  date: string,
): string | null {
  const surveys = [
    ...checks.filter(({ kind }) => kind === 'survey'),
    ...entries.filter(({ task, source }) => task === 'survey' && source !== 'statutoryCheck'),
  ];
  const lastDate = surveys
    .map((survey) => survey.date)
    .filter((surveyDate) => surveyDate < getEarliestSurveyDate(date))
    .sort()
    .at(-1);
  return lastDate && date < getEarliestSurveyDate(lastDate) ? lastDate : null;
}

/** Whether a survey on `date` is a follow-up, and otherwise whether it comes too early. */
export interface SurveyStart {
  /** The records of the survey that it continues. Empty for a new survey. */
  earlierParts: StatutoryCheck[];
  tooRecentSurveyDate: string | null;
}

export function assessSurveyStart(history: SurveyHistory, date: string): SurveyStart {
  const { checks, installations } = history;
  const lastPart = checks.findLast(({ kind }) => kind === 'survey');
  const parts = lastPart ? listCheckParts(lastPart, checks) : [];
  return listAwaitedInstallations(parts, installations, date).length > 0
    ? { earlierParts: parts, tooRecentSurveyDate: null }
    : { earlierParts: [], tooRecentSurveyDate: findTooRecentSurveyDate(history, date) };
}

/** The installations in use that a survey has left open. It can be continued for three years. */
export function listAwaitedInstallations(
  parts: readonly StatutoryCheck[],
  installations: readonly EntityRecord<'installation'>[],
  date: string,
): EntityRecord<'installation'>[] {
  if (parts.some((part) => date >= getEarliestSurveyDate(part.date))) return [];
  const awaitedIds = new Set(parts.flatMap(({ openInstallationIds }) => openInstallationIds));
  const seenIds = listSeenInstallationIds(parts);
  return installations
    .filter(({ id }) => awaitedIds.has(id) && !seenIds.has(id))
    .filter((installation) => !isDecommissioned(installation, date));
}

export function listSeenInstallationIds(parts: readonly StatutoryCheck[]): Set<string> {
  const results = parts.flatMap(({ installationResults }) => installationResults);
  return new Set(results.map(({ installationId }) => installationId));
}
