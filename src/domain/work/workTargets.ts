import { groupItems } from '../collections/groupItems';
import { hasRecurringTask } from '../dueWork/dueDates';
import { isRecurringTask } from '../dueWork/dueWorkFields';
import type { EntityRecord } from '../entities/registry';
import { isFireplaceInUse } from '../installations/fireplaceInUse';
import { isGasFuel } from '../measurement/combustion';
import { STATUTORY_TASKS } from '../statutoryChecks/statutoryTasks';
import { isBlockOfFlats } from '../visits/visitHistory';
import type { Work } from './workEntries';

/** What a property has that work can be done on. */
export interface Inventory {
  /** In display order. */
  units: readonly EntityRecord<'unit'>[];
  installations: readonly EntityRecord<'installation'>[];
  detectors: readonly InventoryDetector[];
}

interface InventoryDetector extends Pick<EntityRecord<'detector'>, 'unitId' | 'installedOn'> {
  /** The dates of its logs, joined by commas. Null if it has none. */
  logDates: string | null;
}

/** A place where a task can be done. Its `quantity` is what completes it. */
export interface WorkTarget extends Work {
  /** Nothing on file calls for this work, so it counts only where a sweep records it. */
  isOptional: boolean;
}

export const MEASURED_TASKS = ['measurement', 'gasInspection', 'detectors'];
const EVIDENCE_TASKS = [...MEASURED_TASKS, ...STATUTORY_TASKS];
const WHOLE_HOUSE_TASKS = ['acceptance', 'defectCheck', 'energyLaw'];

/** Such a task is done only by a saved reading, detector test or statutory check. */
export function requiresEvidence(task: string): boolean {
  return EVIDENCE_TASKS.includes(task);
}

/** Equal for a target and the work done on it. One gas inspection covers a flat's appliances. */
export function getTargetKey({ task, unitId, installationId }: Omit<Work, 'quantity'>): string {
  return `${task}/${(isRecurringTask(task) ? installationId : null) ?? unitId ?? ''}`;
}

/** The units of a block. A house has no flats. */
export function listFlats({ units }: Pick<Inventory, 'units'>): Inventory['units'] {
  return isBlockOfFlats(units) ? units : [];
}

export function listWorkTargets(inventory: Inventory, task: string, date: string): WorkTarget[] {
  const house = { task, unitId: null, installationId: null, quantity: 1, isOptional: false };
  if (WHOLE_HOUSE_TASKS.includes(task)) return [house];
  const equipment = listEquipment(inventory, task, date).map((place) => ({ ...house, ...place }));
  if (requiresEvidence(task)) return equipment;

  const otherFlats = listFlats(inventory)
    .filter(({ id }) => !equipment.some(({ unitId }) => unitId === id))
    .map(({ id }) => ({ ...house, unitId: id }));
  if (equipment.length === 0 && otherFlats.length > 0 && isRecurringTask(task)) return otherFlats;
  return [
    ...(equipment.length > 0 ? equipment : [house]),
    ...otherFlats.map((flat) => ({ ...flat, isOptional: true })),
  ];
}

function listEquipment(
  { installations, detectors }: Inventory,
  task: string,
  date: string,
): (Pick<Work, 'unitId'> & Partial<Work>)[] {
  if (task === 'detectors') {
    const installed = detectors.filter(({ installedOn }) => installedOn <= date);
    const groups = groupItems(installed, ({ unitId }) => unitId ?? '');
    return [...groups].map(([unitId, { length }]) => ({
      unitId: unitId || null,
      quantity: length,
    }));
  }
  const fireplaces = installations.filter((installation) => isFireplaceInUse(installation, date));
  if (task === 'gasInspection') {
    const unitIds = fireplaces.filter(({ fuel }) => isGasFuel(fuel)).map(({ unitId }) => unitId);
    return [...new Set(unitIds)].map((unitId) => ({ unitId }));
  }
  return fireplaces
    .filter((fireplace) => isRecurringTask(task) && hasRecurringTask(fireplace, task, date))
    .map(({ id, unitId }) => ({ installationId: id, unitId }));
}
