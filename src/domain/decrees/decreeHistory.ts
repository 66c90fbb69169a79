import isEqual from 'fast-deep-equal';
import { indexById } from '../collections/indexById';
import type { EntityRecord } from '../entities/registry';
import { listEffectiveRecords } from '../entities/voids';
import { findDecreeRow, listRowInstallationIds, type DecreeRow } from './decreeRow';
import { DECREED_TASKS, type DecreedTask, type DecreeSchedule } from './decreeSchedule';
import { pickRecurrence } from './recurrence';

export type Decree = EntityRecord<'decree'>;

/** Such a decree was issued outside Kehrtag, so it has no letter. */
export function isTranscribed({ origin }: Pick<Decree, 'origin'>): boolean {
  return origin === 'entered' || origin === 'import';
}

/** The day from which the app has known the decree. It is in UTC, so that all devices agree. */
export function getRecordingDate(decree: Decree): string {
  const createdOn = decree.createdAt.slice(0, 10);
  return isTranscribed(decree) && createdOn > decree.issuedOn ? createdOn : decree.issuedOn;
}

/**
 * A property's decrees that are neither voids nor voided, oldest first. The order depends only on
 * the records, so two successors of one decree rank alike on every device.
 */
export function listEffectiveDecrees(decrees: readonly Decree[]): Decree[] {
  const decreesById = indexById(decrees);
  return listEffectiveRecords(decrees)
    .map((decree) => ({ decree, sortKey: buildSortKey(decree, decreesById) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ decree }) => decree);
}

/** The house's decree and those of its flats, oldest first, unless later ones set all their work. */
export function listCurrentDecrees(decrees: readonly Decree[]): Decree[] {
  return keepLatestPerScope(listEffectiveDecrees(decrees)).filter((decree, index, latest) => {
    const laterRows = latest.slice(index + 1).flatMap(({ decreeRows }) => decreeRows);
    return decree.decreeRows.some((row) =>
      listRowInstallationIds(row).some((id) => !findDecreeRow(laterRows, id, row.task)),
    );
  });
}

/** `unitId` is null for the decree of the whole house. */
export function findCurrentDecree(
  decrees: readonly Decree[],
  unitId: string | null,
): Decree | undefined {
  return listEffectiveDecrees(decrees).findLast((decree) => decree.unitId === unitId);
}

/**
 * The row that binds a fireplace once `history` has been issued, which is a part of
 * `listEffectiveDecrees`. If a flat's decree and the house's both name it, the later one does.
 */
export function findBindingRow(
  history: readonly Decree[],
  installationId: string,
  task: DecreedTask,
): DecreeRow | undefined {
  return keepLatestPerScope(history)
    .flatMap(({ decreeRows }) => findDecreeRow(decreeRows, installationId, task) ?? [])
    .at(-1);
}

/** The rollup of a property's decrees for one of its installations. */
export function summarizeDecrees(
  decrees: readonly Decree[],
  installationId: string,
): { decreeSchedules: DecreeSchedule[] | null } {
  const history = keepScopesOfInstallation(listEffectiveDecrees(decrees), installationId);
  const schedules = DECREED_TASKS.flatMap(
    (task) => deriveSchedule(history, installationId, task) ?? [],
  );
  return { decreeSchedules: schedules.length > 0 ? schedules : null };
}

/** In a block, each flat can have decrees of its own, which say nothing about the other flats. */
function keepScopesOfInstallation(history: readonly Decree[], installationId: string): Decree[] {
  const unitIds = history
    .filter(({ decreeRows }) => decreeRows.flatMap(listRowInstallationIds).includes(installationId))
    .map(({ unitId }) => unitId);
  return history.filter(({ unitId }) => unitIds.includes(unitId));
}

/** A decree that repeats a recurrence continues it, so that it hides no missed period. */
function deriveSchedule(
  history: readonly Decree[],
  installationId: string,
  task: DecreedTask,
): DecreeSchedule | undefined {
  return history.reduce<DecreeSchedule | undefined>((schedule, decree, index) => {
    const row = findBindingRow(history.slice(0, index + 1), installationId, task);
    if (!row) return undefined;
    const recurrence = pickRecurrence(row);
    if (schedule && isEqual(pickRecurrence(schedule), recurrence)) return schedule;
    return { task, ...recurrence, startsOn: decree.issuedOn, recordedOn: getRecordingDate(decree) };
  }, undefined);
}

function keepLatestPerScope(history: readonly Decree[]): Decree[] {
  return history.filter(
    (decree) => decree === history.findLast(({ unitId }) => unitId === decree.unitId),
  );
}

/** A decree sorts after the one that it replaces, even if its device's clock was behind. */
function buildSortKey(decree: Decree, decreesById: Map<string, Decree>): string {
  const lineage = new Set([decree]);
  // Iterating a set also visits what is added to it, and ends at a cycle.
  for (const { replacesDecreeId } of lineage) {
    const predecessor = replacesDecreeId && decreesById.get(replacesDecreeId);
    if (predecessor) lineage.add(predecessor);
  }
  const times = [...lineage].map(({ issuedOn, createdAt }) => `${issuedOn} ${createdAt}`);
  return [times.sort().at(-1), String(lineage.size).padStart(4, '0'), decree.id].join(' ');
}
