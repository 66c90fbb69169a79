import type { EntityRecord } from '../entities/registry';
import { listFlatProgress, type FlatProgress } from '../work/flatProgress';
import { listRoundItems, type Round, type RoundItem } from '../work/rounds';
import type { DatedWork, WorkEntry } from '../work/workEntries';
import { getTargetKey, requiresEvidence } from '../work/workTargets';
import { coversUnit } from './visitHistory';

/** What the sweep has checked or unchecked: flats by id, and fireplaces by target key. */
export type WorkMarks = Partial<Record<string, boolean>>;

/** All that is known about an appointment's work before its visit is finished. */
export interface VisitPlan {
  appointment: EntityRecord<'appointment'>;
  date: string;
  /** Empty for a house. */
  flats: readonly EntityRecord<'unit'>[];
  /** One for each of the appointment's tasks, without `evidence`. */
  rounds: Round[];
  /** The entries of the readings, detector tests and statutory checks that were saved during the visit. */
  evidence: WorkEntry[];
  marks: WorkMarks;
}

/** What the sweep says was done: all that is open, or `tasks` in the marked flats. */
export type WorkClaim =
  { outcome: 'done' } | { outcome: 'partial'; tasks: readonly string[] } | { outcome: 'noAccess' };

/** Work that the sweep can record without evidence. */
export interface WorkOption extends RoundItem {
  isSelected: boolean;
}

export interface VisitWork {
  /** `partial` exactly if a task stays open, whatever the sweep claimed. */
  outcome: WorkClaim['outcome'];
  options: WorkOption[];
  evidence: WorkEntry[];
  /** The evidence and the selected options, in the order of the appointment's tasks. */
  doneWork: DatedWork[];
  /** What stays open in the flats and common parts that the appointment covers. */
  openItems: RoundItem[];
  /** The appointment's tasks that have an open item, or no work at all. */
  openTasks: string[];
  flats: FlatProgress[];
}

/** A reading or a detector test marks its flat, unless the sweep says otherwise. */
export function isFlatMarked({ marks, evidence }: VisitPlan, flatId: string): boolean {
  return marks[flatId] ?? evidence.some(({ unitId }) => unitId === flatId);
}

/** The work as far as the sweep has marked it. */
export function resolveMarkedWork(plan: VisitPlan): VisitWork {
  return resolveVisitWork(plan, { outcome: 'partial', tasks: plan.appointment.tasks });
}

/** Whether the appointment covers an open flat that is not marked. */
export function hasUnmarkedFlats(plan: VisitPlan): boolean {
  const { openItems } = resolveMarkedWork(plan);
  return openItems.some(({ flatId }) => flatId !== null && !isFlatMarked(plan, flatId));
}

export function isPartlyMarked(plan: VisitPlan): boolean {
  return plan.flats.some(({ id }) => isFlatMarked(plan, id)) && hasUnmarkedFlats(plan);
}

/** The flats that the appointment is for: those with open work, or else all that it covers. */
export function listPlannedFlats({
  appointment,
  flats,
  rounds,
}: VisitPlan): EntityRecord<'unit'>[] {
  const openItems = rounds.flatMap((round) => listRoundItems(round)).filter(({ isOpen }) => isOpen);
  const coveredFlats = flats.filter(({ id }) => coversUnit(appointment, id));
  const openFlats = coveredFlats.filter(({ id }) => openItems.some(({ flatId }) => flatId === id));
  return openFlats.length > 0 ? openFlats : coveredFlats;
}

/** The fireplaces among `options` whose task could also mean another one. */
export function listFireplaceChoices(options: readonly WorkOption[]): WorkOption[] {
  const fireplaces = options.filter(({ installationId }) => installationId !== null);
  return fireplaces.filter((option) =>
    fireplaces.some((other) => other !== option && other.task === option.task),
  );
}

/** The tasks of which anything is done. */
export function listDoneTasks({ doneWork }: VisitWork): string[] {
  return [...new Set(doneWork.map(({ task }) => task))];
}

/** The tasks that `claim` calls done, in all or in the marked flats, and that stay open there. */
export function listUnmetTasks(plan: VisitPlan, claim: WorkClaim, work: VisitWork): string[] {
  if (claim.outcome !== 'partial') return claim.outcome === 'done' ? work.openTasks : [];
  const isUnmet = (task: string): boolean => {
    const items = work.openItems.filter((item) => item.task === task);
    return items.length === 0 || items.some(({ flatId }) => !flatId || isFlatMarked(plan, flatId));
  };
  return work.openTasks.filter((task) => claim.tasks.includes(task) && isUnmet(task));
}

/** What finishing the visit with `claim` records, and what it leaves open. */
export function resolveVisitWork(plan: VisitPlan, claim: WorkClaim): VisitWork {
  const { appointment, date, rounds } = plan;
  const evidence = claim.outcome === 'noAccess' ? [] : plan.evidence;
  const options = listOptions(plan, claim);
  const selectedWork = options.filter(({ isSelected }) => isSelected);
  const doneWork = [...evidence, ...selectedWork.map((option) => ({ ...option, date }))].sort(
    (first, second) =>
      appointment.tasks.indexOf(first.task) - appointment.tasks.indexOf(second.task),
  );
  const items = rounds.flatMap((round) => listRoundItems(round, doneWork));
  const openItems = items.filter(({ isOpen, flatId }) => isOpen && coversUnit(appointment, flatId));
  const openTasks = appointment.tasks.filter(
    (task) =>
      openItems.some((item) => item.task === task) || !doneWork.some((work) => work.task === task),
  );
  const isJudged = claim.outcome !== 'noAccess' && appointment.tasks.length > 0;
  const judgedOutcome = openTasks.length > 0 ? 'partial' : 'done';
  return {
    outcome: isJudged ? judgedOutcome : claim.outcome,
    options,
    evidence,
    doneWork,
    openItems,
    openTasks,
    flats: listFlatProgress(plan.flats, items),
  };
}

function listOptions(plan: VisitPlan, claim: WorkClaim): WorkOption[] {
  if (claim.outcome === 'noAccess') return [];
  const { appointment, marks } = plan;
  const tasks = claim.outcome === 'done' ? appointment.tasks : claim.tasks;
  const items = plan.rounds.flatMap((round) => listRoundItems(round));
  const evidenceKeys = new Set(plan.evidence.map(getTargetKey));
  // A partial visit that marks no flat has not done the block's common parts either.
  const includesCommonParts =
    claim.outcome === 'done' ||
    plan.flats.some(({ id }) => isFlatMarked(plan, id)) ||
    !items.some(({ flatId, isOpen }) => flatId && isOpen);

  function isSelected(item: RoundItem): boolean {
    const { flatId } = item;
    const mark = marks[getTargetKey(item)];
    if (flatId === null) {
      return mark ?? (includesCommonParts && (item.isOpen || isOnlyTargetInProperty(item, items)));
    }
    if (marks[flatId]) return mark ?? (item.isOpen || isOnlyTargetInFlat(item, items));
    const isIncluded =
      isFlatMarked(plan, flatId) || (claim.outcome === 'done' && coversUnit(appointment, flatId));
    return isIncluded && (mark ?? item.isOpen);
  }

  return items
    .filter(({ task }) => tasks.includes(task) && !requiresEvidence(task))
    .filter((item) => !evidenceKeys.has(getTargetKey(item)))
    .map((item) => ({ ...item, isSelected: isSelected(item) }));
}

/** Then the appointment's task can mean nothing else, even if the work is not due. */
function isOnlyTargetInProperty(item: RoundItem, items: readonly RoundItem[]): boolean {
  return items.filter(({ task, isOptional }) => task === item.task && !isOptional).length === 1;
}

/** Then marking the flat can mean nothing else, even if the work is not due. */
function isOnlyTargetInFlat(item: RoundItem, items: readonly RoundItem[]): boolean {
  const flatItems = items.filter(({ flatId }) => flatId === item.flatId);
  if (item.isOptional) return flatItems.every(({ isOptional }) => isOptional);
  const hasOtherPurpose =
    flatItems.some(({ isOpen }) => isOpen) &&
    items.some(({ task, isOpen }) => task === item.task && isOpen);
  return !hasOtherPurpose && flatItems.filter(({ task }) => task === item.task).length === 1;
}
