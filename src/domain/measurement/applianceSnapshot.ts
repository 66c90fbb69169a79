import * as yup from 'yup';
import type { ValuesOf } from '../entities/description';
import { installation } from '../entities/installation';

const SNAPSHOT_FIELDS = [
  'location',
  'maker',
  'model',
  'serialNo',
  'commissionedOn',
  'ratingPlateOn',
  'fuel',
  'nominalKw',
  'applianceType',
  'burnerType',
  'condensing',
  'lowTemperature',
  'roomSealed',
  'operatingGround',
  'technicalData',
] as const;

/** The fields of an installation that a certificate shows, as they were at the measurement. */
export type ApplianceSnapshot = Pick<
  ValuesOf<typeof installation.fields>,
  (typeof SNAPSHOT_FIELDS)[number]
>;

export const applianceSnapshotSchema = yup.object(
  Object.fromEntries(SNAPSHOT_FIELDS.map((name) => [name, installation.fields[name].schema])),
) as unknown as yup.Schema<ApplianceSnapshot>;

export function takeApplianceSnapshot(values: Partial<ApplianceSnapshot>): ApplianceSnapshot {
  return Object.fromEntries(
    SNAPSHOT_FIELDS.map((name) => [name, values[name] ?? installation.fields[name].defaultValue]),
  ) as ApplianceSnapshot;
}
