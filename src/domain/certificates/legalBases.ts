import { addToDate, toLocalDate } from '../dates/calendarDate';
import { ADVICE_ITEMS } from '../measurement/checkItems';
import { findPattern, isSolidFuelPattern } from './pattern';
import { assessByLaw, type CertifiedReadings } from './statutoryResult';

/**
 * The boxes in a certificate's head.
 * - KÜO: `inspection` § 1, `repeatInspection` § 1(2)
 * - 1. BImSchV: `outletCheck` § 14(1), `first` § 14(2), `repeatFirst` § 14(5), `recurring`
 *   § 15(1) to (3), `repeatRecurring` § 15(5), `advice` § 4(8)
 */
export type LegalBasis =
  | 'inspection'
  | 'repeatInspection'
  | 'outletCheck'
  | 'first'
  | 'repeatFirst'
  | 'recurring'
  | 'repeatRecurring'
  | 'advice';

type DatedReadings = CertifiedReadings & { takenAt: string };

/** A later visit is the next yearly one, and no longer repeats a failed check. */
const MAX_REPEAT_MONTHS = 9;

/** `history` holds the measurements of the same appliance, newest first. */
export function listLegalBases(
  measurement: DatedReadings,
  history: readonly DatedReadings[],
): LegalBasis[] {
  const { type, takenAt, checkResults = {} } = measurement;
  const firstDate = addToDate(toLocalDate(takenAt), -MAX_REPEAT_MONTHS, 'months');
  const recentHistory = history.filter(
    (earlier) =>
      earlier.type !== 'gasInspection' && earlier.takenAt < takenAt && earlier.takenAt >= firstDate,
  );

  const { inspectionVerdict, emissionVerdict } = assessByLaw(measurement);
  const [previous] = recentHistory;
  const bases: LegalBasis[] = [];
  if (previous && assessByLaw(previous).isCoExceeded) bases.push('repeatInspection');
  else if (inspectionVerdict) bases.push('inspection');
  if (type === 'newInstallation' && checkResults.outletHeight) bases.push('outletCheck');
  if (emissionVerdict) bases.push(getMonitoringBasis(measurement, recentHistory));
  if (ADVICE_ITEMS.some((item) => checkResults[item])) bases.push('advice');
  return bases;
}

function getMonitoringBasis(
  measurement: DatedReadings,
  recentHistory: readonly DatedReadings[],
): LegalBasis {
  const firstFailure = findFirstUnresolvedFailure(recentHistory);
  if (!firstFailure) return measurement.type === 'newInstallation' ? 'first' : 'recurring';
  // The solid-fuel patterns have one box for every repetition.
  if (isSolidFuelPattern(findPattern(measurement.appliance))) return 'repeatFirst';
  return firstFailure.type === 'newInstallation' ? 'repeatFirst' : 'repeatRecurring';
}

/** The oldest failure under the 1. BImSchV that no passed measurement has followed. */
function findFirstUnresolvedFailure(newestFirst: readonly DatedReadings[]): DatedReadings | null {
  let failure: DatedReadings | null = null;
  for (const earlier of newestFirst) {
    const { emissionVerdict } = assessByLaw(earlier);
    if (emissionVerdict === 'pass') break;
    if (emissionVerdict === 'fail') failure = earlier;
  }
  return failure;
}
