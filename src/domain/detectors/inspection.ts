import { addToDate } from '../dates/calendarDate';
import { MONTHS_PER_YEAR } from '../dates/durations';
import type { EntityRecord } from '../entities/registry';
import { findRoundStart } from '../work/roundPeriod';

/** Repairs and replacements this soon after an inspection's last test still belong to it. */
const REPAIR_MONTHS = 3;

export type ListedDetector = EntityRecord<'detector'> & {
  lastLoggedOn: string | null;
  /** Whether it has an entry in the current inspection. */
  isChecked: boolean;
};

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

/** The first day of the inspection, a round of all detectors, to which a test on `date` belongs. */
export function findInspectionStart(
  detectors: readonly Pick<EntityRecord<'detector'>, 'id' | 'installedOn'>[],
  logs: readonly Pick<EntityRecord<'detectorLog'>, 'detectorId' | 'date'>[],
  date: string,
): string {
  const logDates = logs.map((log) => log.date);
  return findRoundStart(logDates, date, MONTHS_PER_YEAR, (startDate, endDate) => {
    const repairStart = addToDate(endDate, -REPAIR_MONTHS, 'months');
    const tests = logs.filter((log) => log.date >= startDate && log.date < repairStart);
    const testedIds = new Set(tests.map(({ detectorId }) => detectorId));
    return detectors.every(({ id, installedOn }) => testedIds.has(id) || installedOn > startDate);
  });
}

export function listUncheckedDetectors(detectors: readonly ListedDetector[]): ListedDetector[] {
  return detectors.filter(({ isChecked }) => !isChecked);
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
  const uncheckedDetectors = listUncheckedDetectors(workingDetectors);
  if (uncheckedDetectors.length > 0) return uncheckedDetectors;
  return workingDetectors.filter(({ lastLoggedOn }) => lastLoggedOn !== today);
}

/** Counts the flats if there are several groups, and otherwise the detectors. */
export function getInspectionProgress(groups: readonly DetectorGroup[]): {
  doneCount: number;
  totalCount: number;
} {
  const parts =
    groups.length > 1
      ? groups.map(({ detectors }) => detectors)
      : groups.flatMap(({ detectors }) => detectors.map((detector) => [detector]));
  const doneParts = parts.filter((detectors) => listUncheckedDetectors(detectors).length === 0);
  return { doneCount: doneParts.length, totalCount: parts.length };
}
