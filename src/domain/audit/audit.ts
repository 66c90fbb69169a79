import { addToDate } from '../dates/calendarDate';

/** The most urgent first. */
export const HOUSE_CHECKS = [
  'unreportedDanger',
  'missingProof',
  'overdueDefect',
  'energyLaw',
  'unreportedCheck',
  'lateSurvey',
  'missingDecree',
  'missingOwner',
  'oldAppliance',
] as const;
export type HouseCheck = (typeof HOUSE_CHECKS)[number];

export const AUDIT_CHECKS = [...HOUSE_CHECKS, 'expiredAnalyzer'] as const;
export type AuditCheck = (typeof AUDIT_CHECKS)[number];

export interface FindingCount {
  check: AuditCheck;
  count: number;
}

/** SchfHwG § 14(1): as a rule, a survey follows the last within five years. */
export const MAX_YEARS_BETWEEN_SURVEYS = 5;

/** SchfHwG § 19(2). */
const MONTHS_BETWEEN_REGISTER_CHECKS = 3;

export function sumFindingCounts(counts: readonly { count: number }[]): number {
  return counts.reduce((sum, { count }) => sum + count, 0);
}

/** A register that has never been checked is due on `today`. */
export function getQuarterlyCheckDueDate(lastCheckDate: string | undefined, today: string): string {
  return lastCheckDate ? addToDate(lastCheckDate, MONTHS_BETWEEN_REGISTER_CHECKS, 'months') : today;
}
