import { getRetrofitDueDate } from '../installations/oldAppliances';
import type { ApplianceSnapshot } from '../measurement/applianceSnapshot';
import { LIMITED_QUANTITIES, type AppliedLimits } from '../measurement/appliedLimits';
import { assessRecord, type Assessment, type Readings, type Verdict } from '../measurement/assess';
import { isChecklistComplete, listCheckItems } from '../measurement/checkItems';
import type { LimitResult } from '../measurement/compareLimits';
import { isCoQuantity } from '../measurement/quantities';
import { resolveLimits } from '../measurement/resolveLimits';
import { findPattern, isSolidFuelPattern } from './pattern';

export interface CertifiedReadings extends Readings {
  appliance: ApplianceSnapshot;
  limits: AppliedLimits | null;
}

/** A measurement as the law judges it, without the district's own limits. */
export interface StatutoryResult {
  assessment: Assessment;
  /** The flue-path inspection under the KÜO; null if it was not part of the work. */
  inspectionVerdict: Verdict | null;
  /** The monitoring under the 1. BImSchV; null if it was not part of the work. */
  emissionVerdict: Verdict | null;
  /** The limit of KÜO § 1(2) is exceeded. */
  isCoExceeded: boolean;
}

export function assessByLaw(readings: CertifiedReadings): StatutoryResult {
  const assessment = assessRecord({ ...readings, limits: getStatutoryLimits(readings) });
  const coResults = assessment.results.filter(({ quantity }) => isCoQuantity(quantity));
  const emissionResults = assessment.results.filter(({ quantity }) => !isCoQuantity(quantity));
  const isCoExceeded = coResults.some(({ status }) => status === 'exceeded');

  if (isSolidFuelPattern(findPattern(readings.appliance))) {
    const emissionVerdict = getSolidFuelVerdict(readings, assessment);
    return { assessment, inspectionVerdict: null, emissionVerdict, isCoExceeded };
  }

  const isMeasured = emissionResults.length > 0;
  const hasCheckedItem = listCheckItems(readings).some((item) => readings.checkResults?.[item]);
  const isInspected = hasCheckedItem || isCoExceeded || !isMeasured;
  return {
    assessment,
    inspectionVerdict: isInspected ? getInspectionVerdict(readings, assessment, coResults) : null,
    emissionVerdict: isMeasured ? getLimitVerdict(assessment, emissionResults) : null,
    isCoExceeded,
  };
}

/** The stored limits, with the statute's in place of each that the district set. */
function getStatutoryLimits({ appliance, limits, coOverrange }: CertifiedReadings): AppliedLimits {
  const defaultLimits = resolveLimits(appliance);
  const storedLimits = limits ?? defaultLimits;
  const quantities: AppliedLimits['quantities'] = {};
  for (const name of LIMITED_QUANTITIES) {
    const storedLimit = storedLimits.quantities[name];
    const limit = storedLimit?.paragraph === null ? defaultLimits.quantities[name] : storedLimit;
    if (limit?.paragraph) quantities[name] = limit;
  }
  // CO above the analyzer's range is reported at `co_ppm`, and the undiluted value is higher still.
  if (coOverrange && quantities.coUndiluted_ppm) quantities.co_ppm = quantities.coUndiluted_ppm;
  return { ...storedLimits, quantities };
}

function getLimitVerdict({ blockingConditions }: Assessment, results: LimitResult[]): Verdict {
  if (results.some(({ status }) => status === 'exceeded')) return 'fail';
  const isMet = results.every(({ status }) => status === 'met');
  return isMet && blockingConditions.length === 0 ? 'pass' : 'incomplete';
}

function getInspectionVerdict(
  readings: CertifiedReadings,
  assessment: Assessment,
  coResults: LimitResult[],
): Verdict {
  if (assessment.defectiveItems.length > 0) return 'fail';
  const coVerdict = getLimitVerdict(assessment, coResults);
  return coVerdict === 'pass' && !isChecklistComplete(readings) ? 'incomplete' : coVerdict;
}

/** Where no limit applies, it takes the whole check list, and for an old stove a ground to run on. */
function getSolidFuelVerdict(readings: CertifiedReadings, assessment: Assessment): Verdict {
  if (assessment.verdict !== 'pass') return assessment.verdict;
  if (assessment.results.length > 0) return readings.coOverrange ? 'incomplete' : 'pass';
  const lacksGround = getRetrofitDueDate(readings.appliance) !== null;
  return isChecklistComplete(readings) && !lacksGround ? 'pass' : 'incomplete';
}
