import { toLocalDate } from '../dates/calendarDate';
import { proposeDeadline } from '../defects/deadline';
import { isDefectOpenOn } from '../defects/installationDefects';
import type { EntityValues } from '../entities/registry';
import type { LimitedQuantity } from '../measurement/appliedLimits';
import { assessRecord } from '../measurement/assess';
import { listFailures } from '../measurement/describeMeasurement';
import { isCoQuantity } from '../measurement/quantities';
import { CO_REPEAT_WEEKS } from '../measurement/statutoryLimits';
import { assessByLaw, type CertifiedReadings, type StatutoryResult } from './statutoryResult';

type Defect = Pick<EntityValues<'defect'>, 'text' | 'severity' | 'deadline'>;

/** What a certificate states about an appliance. Its texts are German, as the patterns are. */
export interface CertificateFindings extends StatutoryResult {
  /** Those of the flue-path inspection, and those that were recorded apart from it. */
  defects: Defect[];
  /** Why the result does not comply with the 1. BImSchV. */
  emissionFailures: string[];
  /** Null unless `emissionVerdict` is `fail`. */
  repeatDueOn: string | null;
  /** The quantities that exceed a limit of the district, and none of the law. */
  aboveDistrictLimit: LimitedQuantity[];
}

/** `storedDefects` are those of the appliance and of the parts connected to it. */
export function collectFindings(
  measurement: CertifiedReadings & { id: string; takenAt: string },
  storedDefects: readonly EntityValues<'defect'>[],
): CertificateFindings {
  const result = assessByLaw(measurement);
  const { assessment, inspectionVerdict, emissionVerdict, isCoExceeded } = result;
  const date = toLocalDate(measurement.takenAt);

  // The sweep may have changed the severity or deadline of the defect that the failure proposed.
  const { severity, deadline } = storedDefects.find(
    ({ measurementId }) => measurementId === measurement.id,
  ) ?? {
    severity: 'major' as const,
    deadline: proposeDeadline('major', date, isCoExceeded ? CO_REPEAT_WEEKS : null),
  };
  const coResults = assessment.results.filter(({ quantity }) => isCoQuantity(quantity));
  const inspectionFailures = inspectionVerdict
    ? listFailures({ ...assessment, results: coResults }, 'de')
    : [];
  // This measurement supersedes the defects of earlier ones.
  const separateDefects = storedDefects.filter(
    (defect) => defect.measurementId === null && isDefectOpenOn(defect, date),
  );

  return {
    ...result,
    defects: [
      ...inspectionFailures.map((text) => ({ text, severity, deadline })),
      ...separateDefects,
    ],
    emissionFailures: listFailures(assessment, 'de').filter(
      (text) => !inspectionFailures.includes(text),
    ),
    repeatDueOn: emissionVerdict === 'fail' ? deadline : null,
    aboveDistrictLimit: listAboveDistrictLimit(measurement, result),
  };
}

function listAboveDistrictLimit(
  measurement: CertifiedReadings,
  { assessment, isCoExceeded }: StatutoryResult,
): LimitedQuantity[] {
  const exceededNames = assessment.results
    .filter(({ status }) => status === 'exceeded')
    .map(({ quantity }) => quantity);
  const exceedsStatutoryLimit = (name: LimitedQuantity): boolean =>
    isCoQuantity(name)
      ? isCoExceeded || exceededNames.includes('co_gm3')
      : exceededNames.includes(name);
  return assessRecord(measurement)
    .results.filter(
      ({ quantity, status }) => status === 'exceeded' && !exceedsStatutoryLimit(quantity),
    )
    .map(({ quantity }) => quantity);
}
