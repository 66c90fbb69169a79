import { addToDate } from '../dates/calendarDate';
import type { EntityRecord } from '../entities/registry';

/** The follow-ups in a block take weeks, so an entry this recent belongs to the same inspection. */
const INSPECTION_PERIOD_MONTHS = 3;

export type ListedDetector = EntityRecord<'detector'> & { lastLoggedOn: string | null };

export interface DetectorGroup {
  key: string;
  /** Null for the detectors outside any flat. */
  unit: EntityRecord<'unit'> | null;
  detectors: ListedDetector[];
}

/** In the order of `units`, after the detectors outside any flat. Empty groups are left out. */
export function groupByUnit(
  detectors: readonly ListedDetector[],
  units: readonly EntityRecord<'unit'>[],
): DetectorGroup[] {
  const commonGroup: DetectorGroup = { key: 'common', unit: null, detectors: [] };
  const groupsByUnitId = new Map<string | null, DetectorGroup>(
    units.map((unit) => [unit.id, { key: unit.id, unit, detectors: [] }]),
  );
  for (const detector of detectors) {
    (groupsByUnitId.get(detector.unitId) ?? commonGroup).detectors.push(detector);
  }
  return [commonGroup, ...groupsByUnitId.values()].filter((group) => group.detectors.length > 0);
}

/** The detectors that have no entry in the current inspection. */
export function listUncheckedDetectors(
  detectors: readonly ListedDetector[],
  today: string,
): ListedDetector[] {
  const periodStart = addToDate(today, -INSPECTION_PERIOD_MONTHS, 'months');
  return detectors.filter(
    ({ lastLoggedOn }) => lastLoggedOn === null || lastLoggedOn < periodStart,
  );
}

/**
 * The detectors that "all fine" logs: the rest of the current inspection, or else those without
 * an entry of today. It never clears a known defect, which takes an entry of its own.
 */
export function listAllFineTargets(
  detectors: readonly ListedDetector[],
  today: string,
): ListedDetector[] {
  const workingDetectors = detectors.filter(({ defectiveSince }) => defectiveSince === null);
  const uncheckedDetectors = listUncheckedDetectors(workingDetectors, today);
  if (uncheckedDetectors.length > 0) return uncheckedDetectors;
  return workingDetectors.filter(({ lastLoggedOn }) => lastLoggedOn !== today);
}

/** Counts the flats if there are several groups, and otherwise the detectors. */
export function getInspectionProgress(
  groups: readonly DetectorGroup[],
  today: string,
): { doneCount: number; totalCount: number } {
  const parts =
    groups.length > 1
      ? groups.map(({ detectors }) => detectors)
      : groups.flatMap(({ detectors }) => detectors.map((detector) => [detector]));
  const doneParts = parts.filter(
    (detectors) => listUncheckedDetectors(detectors, today).length === 0,
  );
  return { doneCount: doneParts.length, totalCount: parts.length };
}
