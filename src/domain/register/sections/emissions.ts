import { assessByLaw, type StatutoryResult } from '../../certificates/statutoryResult';
import { toLocalDate } from '../../dates/calendarDate';
import type { EntityRecord } from '../../entities/registry';
import { takeApplianceSnapshot, type ApplianceSnapshot } from '../../measurement/applianceSnapshot';
import type { HouseRecords } from '../houseRecords';
import { sortByDate, type RegisterEntry } from '../registerEntry';
import type { RegisterValues } from '../registerFields';

type Measurement = EntityRecord<'measurement'>;

/** No. 8: the year's measurements. A corrected one follows the states that it replaced. */
export function listEmissionEntries(house: HouseRecords): RegisterEntry[] {
  return sortByDate(house.measurement, ({ takenAt }) => takenAt).flatMap((measurement) => {
    const { id, type, takenAt, installationId, userId, revisions, updatedAt } = measurement;
    return [...revisions, null].map((revision, index): RegisterEntry => ({
      key: `${id}/${index}`,
      kind: 'measurement',
      updatedAt,
      values: {
        date: toLocalDate(new Date(takenAt)),
        measurementType: type,
        ...describeReadings({ ...measurement, ...revision }, house),
        installationIds: [installationId],
        performer: house.userNames.get(userId) ?? null,
        correctedOn: revision && toLocalDate(revision.replacedAt),
      },
    }));
  });
}

/** A measurement of version 1.0 has no copy of its appliance's data, so it takes the present ones. */
export function assessMeasurement(
  measurement: Measurement,
  installations: readonly EntityRecord<'installation'>[],
): StatutoryResult & { appliance: ApplianceSnapshot } {
  const appliance =
    measurement.appliance ??
    takeApplianceSnapshot(installations.find(({ id }) => id === measurement.installationId) ?? {});
  return { ...assessByLaw({ ...measurement, appliance }), appliance };
}

function describeReadings(measurement: Measurement, house: HouseRecords): RegisterValues {
  const { verdict, values } = assessMeasurement(measurement, house.installation).assessment;
  return {
    verdict,
    loss_pct: values.loss_pct ?? null,
    coUndiluted_ppm: values.coUndiluted_ppm ?? null,
    coOverrange: measurement.coOverrange,
    co_mgkWh: values.co_mgkWh ?? null,
    sootNumber: values.sootNumber ?? null,
    hasOilDerivative: values.oilDerivative === undefined ? null : values.oilDerivative > 0,
    dust_gm3: values.dust_gm3 ?? null,
    co_gm3: values.co_gm3 ?? null,
  };
}
