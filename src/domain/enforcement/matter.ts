import { addToDate } from '../dates/calendarDate';
import type { EnforcementStage, MatterType } from '../entities/enforcementStep';
import type { UserRole } from '../entities/user';
import type { Finding } from './findings';
import { isOpenToEmployees } from './rights';
import { formatMatterKey, type Step } from './steps';

/** A finding with what has been done about it. */
export type Matter = Finding & {
  /** Neither voids nor voided, oldest first. */
  steps: Step[];
  /** The steps that its queued e-mails will take. */
  queuedSteps: Step[];
  /** The latest deadline that the owner has been given. */
  deadline: string | null;
};

const MATTER_STAGES: Record<MatterType, readonly EnforcementStage[]> = {
  defect: ['notified', 'reminded', 'reported'],
  missingProof: ['reminded', 'reported'],
  energyLaw: ['notified', 'reminded', 'reported'],
  oldAppliance: ['notified', 'reminded', 'reported'],
  shutdown: ['reported'],
  causeCheck: ['reported'],
};

/** Not statutory: the law asks for a fair deadline. */
const PROPOSED_DEADLINE_WEEKS = { notified: 6, reminded: 2 };

export function buildMatter(
  finding: Finding,
  allSteps: readonly Step[],
  allQueuedSteps: readonly Step[],
): Matter {
  const steps = allSteps.filter((step) => isStepOf(finding, step));
  const deadlines = [finding.firstDeadline, ...steps.map(({ deadline }) => deadline)];
  return {
    ...finding,
    steps,
    queuedSteps: allQueuedSteps.filter((step) => isStepOf(finding, step)),
    deadline: findLatestDate(deadlines),
  };
}

/** An energy-law item keeps its one record, so earlier steps concern an earlier breach. */
function isStepOf(finding: Finding, step: Step): boolean {
  if (formatMatterKey(step) !== formatMatterKey(finding)) return false;
  return finding.matterType !== 'energyLaw' || step.date >= finding.date;
}

function findLatestDate(dates: readonly (string | null)[]): string | null {
  return (
    dates
      .flatMap((date) => date ?? [])
      .sort()
      .at(-1) ?? null
  );
}

/** The latest of `steps` that takes `matter` to `stage`. A danger must be reported as one. */
export function findStageStep(
  matter: Matter,
  stage: EnforcementStage,
  steps = matter.steps,
): Step | undefined {
  const needsDangerReport = stage === 'reported' && matter.isDanger;
  return steps.findLast((step) => step.stage === stage && (step.isDanger || !needsDangerReport));
}

/** The step of the highest stage that `matter` has reached. */
export function findHighestStep(matter: Matter): Step | undefined {
  return MATTER_STAGES[matter.matterType]
    .flatMap((stage) => findStageStep(matter, stage) ?? [])
    .at(-1);
}

/** SchfHwG §§ 5(2), 14(2), 15 and 25(1), and GModG § 97(4). */
export function isReportedAtOnce(matter: Matter): boolean {
  if (matter.matterType === 'energyLaw') return matter.check.item === 'controls';
  return matter.isDanger || !MATTER_STAGES[matter.matterType].includes('notified');
}

function awaitsNotice(matter: Matter): boolean {
  const isOwnerTold = matter.steps.some(({ stage }) => stage !== 'reported');
  return MATTER_STAGES[matter.matterType].includes('notified') && !isOwnerTold;
}

/** The stage whose letter is due on `today`; null while nothing is. */
export function findDueStage(matter: Matter, today: string): EnforcementStage | null {
  if (matter.closedOn) return null;
  const isReported = findStageStep(matter, 'reported') !== undefined;
  if (!isReported && isReportedAtOnce(matter)) return 'reported';
  if (awaitsNotice(matter)) return 'notified';
  if (isReported || (matter.deadline ?? '') >= today) return null;
  // A defect is often fixed without a word, so a reminder comes before the report.
  const awaitsReminder = matter.matterType === 'defect' && !findStageStep(matter, 'reminded');
  return awaitsReminder ? 'reminded' : 'reported';
}

/** The stages that a user with `role` may take in `matter`. */
export function listPermittedStages(
  { matterType, isDanger }: Matter,
  role: UserRole,
): EnforcementStage[] {
  return MATTER_STAGES[matterType].filter(
    (stage) => role === 'master' || isOpenToEmployees({ matterType, stage, isDanger }),
  );
}

/** The stages for which a user with `role` can write a letter now. */
export function listWritableStages(matter: Matter, role: UserRole): EnforcementStage[] {
  if (matter.closedOn) return [];
  return listPermittedStages(matter, role).filter(
    (stage) => stage !== 'reminded' || !awaitsNotice(matter),
  );
}

/** The stage whose letter is due on `today`, if a user with `role` can write it. */
export function findOwnDueStage(
  matter: Matter,
  role: UserRole,
  today: string,
): EnforcementStage | undefined {
  const dueStage = findDueStage(matter, today);
  return listWritableStages(matter, role).find((stage) => stage === dueStage);
}

/** The deadline for the letter of `stage`; null if that letter sets none. */
export function proposeLetterDeadline(
  matter: Matter,
  stage: EnforcementStage,
  today: string,
): string | null {
  // A defect notice states each defect's own deadline.
  if (stage === 'reported' || (stage === 'notified' && matter.matterType === 'defect')) return null;
  const earliestDate = addToDate(today, PROPOSED_DEADLINE_WEEKS.reminded, 'weeks');
  if (matter.deadline && matter.deadline >= earliestDate) return matter.deadline;
  return addToDate(today, PROPOSED_DEADLINE_WEEKS[stage], 'weeks');
}

/** Whether the letter of `stage` about `matter` also covers `other`, which has the same owner. */
export function sharesLetter(
  matter: Matter,
  other: Matter,
  stage: EnforcementStage,
  today: string,
): boolean {
  if (formatMatterKey(other) === formatMatterKey(matter)) return true;
  if (findStageStep(other, stage, other.queuedSteps)) return false;
  const isDue = findDueStage(other, today) === stage;
  if (stage === 'reported' && (matter.isDanger || other.isDanger)) {
    return isDue && matter.isDanger === other.isDanger;
  }
  if (other.matterType !== matter.matterType) return false;
  // One letter sets one deadline.
  if (proposeLetterDeadline(other, stage, today) !== proposeLetterDeadline(matter, stage, today))
    return false;
  return isDue || (matter.periodEnd !== null && other.periodEnd === matter.periodEnd);
}
