import { assessRecord, type Assessment, type Readings } from '../../src/domain/measurement/assess';
import {
  resolveLimits,
  type Appliance,
  type DistrictLimits,
} from '../../src/domain/measurement/resolveLimits';

/** Assesses readings against the law and the district's limits, which have defaults. */
export function assessMeasurement({
  installation,
  district,
  ...readings
}: Readings & { installation: Appliance; district?: Partial<DistrictLimits> | null }): Assessment {
  return assessRecord({ ...readings, limits: resolveLimits(installation, district) });
}
