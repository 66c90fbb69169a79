import { addToDate, getEarlierDate, getLaterDate } from '../dates/calendarDate';
import type { DetectorType } from '../entities/detector';
import type { LogSummary } from './logSummary';

export const MAINTENANCE_INTERVAL_MONTHS = 12;
/** DIN 14676: at most 10 years and 6 months. */
const SMOKE_DETECTOR_LIFE_MONTHS = 126;

interface DetectorDates extends LogSummary {
  type: DetectorType;
  installedOn: string;
  expiresOn: string | null;
}

interface DueDates {
  nextDue: string;
  dueOn: string;
}

/** The most urgent first. */
const DETECTOR_STATES = ['defective', 'overdue', 'endOfLife', 'dueToday', 'fine'] as const;
export type DetectorState = (typeof DETECTOR_STATES)[number];

/** When the device that is mounted now was installed. */
export function getServiceStart({ installedOn, replacedOn }: DetectorDates): string {
  return getLaterDate(installedOn, replacedOn);
}

/** Null for a CO detector without a maker's date, as no general limit applies to it. */
export function getEndOfLife(detector: DetectorDates): string | null {
  const serviceStart = getServiceStart(detector);
  const { type, expiresOn, replacedOn } = detector;
  const isOfReplacedDevice = expiresOn !== null && replacedOn !== null && expiresOn <= replacedOn;
  const makerDate = isOfReplacedDevice ? null : expiresOn;
  if (type === 'co') return makerDate;
  return getEarlierDate(addToDate(serviceStart, SMOKE_DETECTOR_LIFE_MONTHS, 'months'), makerDate);
}

export function isAtEndOfLife(detector: DetectorDates, today: string): boolean {
  const endOfLife = getEndOfLife(detector);
  return endOfLife !== null && endOfLife <= today;
}

export function deriveDueDates(detector: DetectorDates): DueDates {
  const { lastOkOn, installedOn, defectiveSince } = detector;
  const nextDue = addToDate(lastOkOn ?? installedOn, MAINTENANCE_INTERVAL_MONTHS, 'months');
  const dueOn = [defectiveSince, getEndOfLife(detector)].reduce(getEarlierDate, nextDue);
  return { nextDue, dueOn };
}

/** The most urgent state that applies. */
export function getDetectorState(detector: DetectorDates & DueDates, today: string): DetectorState {
  if (detector.defectiveSince !== null) return 'defective';
  if (detector.dueOn > today) return 'fine';
  if (detector.nextDue < today) return 'overdue';
  return isAtEndOfLife(detector, today) ? 'endOfLife' : 'dueToday';
}

export function findMostUrgentState(
  detectors: readonly (DetectorDates & DueDates)[],
  today: string,
): DetectorState {
  const states = new Set(detectors.map((detector) => getDetectorState(detector, today)));
  return DETECTOR_STATES.find((state) => states.has(state)) ?? 'fine';
}
