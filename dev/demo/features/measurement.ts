import { takeApplianceSnapshot } from '../../../src/domain/measurement/applianceSnapshot';
import { assessRecord } from '../../../src/domain/measurement/assess';
import { markRemainingOk, type MeasurementType } from '../../../src/domain/measurement/checkItems';
import { isGasFuel, isOilOrGas } from '../../../src/domain/measurement/combustion';
import type { MeasurementValues } from '../../../src/domain/measurement/quantities';
import { getRecordedValues } from '../../../src/domain/measurement/recordedValues';
import { resolveLimits } from '../../../src/domain/measurement/resolveLimits';
import { SIMULATED_SERIAL_NO } from '../../standIns/analyzer/sampleReadings';
import type { DemoContext, DemoHouse, DemoRecord } from '../demoContext';
import type { Random } from '../random';
import { generateDigits } from '../vocabulary/people';

const DAYS_BETWEEN_MEASUREMENTS = 730;
const DAYS_UNTIL_REPEAT = 30;
const MAX_MEASUREMENT_COUNT = 3;
const FAILURE_PROBABILITY = 0.06;
const GAS_INSPECTION_PROBABILITY = 0.12;

/** One for each user. The first employee carries the simulated one. */
export function addAnalyzers({ users, addRecord, getDate }: DemoContext): void {
  const simulatedUser = users.find(({ role }) => role === 'employee');
  users.forEach((user, index) => {
    addRecord('analyzer', {
      label: `testo 300 (${index + 1})`,
      makerCode: 'TT',
      serialNo: `36${user === simulatedUser ? SIMULATED_SERIAL_NO : 61_005_200 + index}`,
      testBody: 'HH1',
      checkedOn: getDate(-40 - index),
      userId: user.id,
    });
  });
}

export function addMeasurements(context: DemoContext): void {
  for (const house of context.houses) {
    for (const installation of house.installations) {
      const isMeasured =
        isOilOrGas(installation.fuel ?? null) || installation.applianceType === 'boiler';
      if (installation.kind === 'fireplace' && isMeasured) addHistory(context, house, installation);
    }
  }
}

function addHistory(
  { random, addRecord, getDate }: DemoContext,
  { property, isBlockOfFlats }: DemoHouse,
  installation: DemoRecord<'installation'>,
): void {
  const limits = resolveLimits(installation);
  const appliance = takeApplianceSnapshot(installation);

  function addMeasurement(
    dayOffset: number,
    type: MeasurementType,
    values: MeasurementValues,
  ): void {
    const date = getDate(dayOffset);
    if (date < (installation.commissionedOn ?? date)) return;
    const isImported = type === 'routine' && random.getBoolean(0.6);
    addRecord('measurement', {
      propertyId: property.id,
      installationId: installation.id,
      userId: property.assignedUserId,
      type,
      takenAt: `${date}T${random.getInteger(10, 13)}:${random.getInteger(10, 59)}:00.000Z`,
      values: getRecordedValues(assessRecord({ type, values, limits })),
      limits,
      appliance,
      ...(isImported && { source: 'device', analyzerId: 'testo 300 61004711' }),
      ...(type === 'gasInspection' && {
        meterNo: generateDigits(random, 8),
        checkResults: markRemainingOk(type),
      }),
    });
  }

  const latestOffset = -random.getInteger(340, 720);
  const measurementCount = isBlockOfFlats ? 1 : random.getInteger(2, MAX_MEASUREMENT_COUNT);
  for (let index = 0; index < measurementCount; index += 1) {
    addMeasurement(
      latestOffset - index * DAYS_BETWEEN_MEASUREMENTS,
      'routine',
      generatePassingValues(random, installation),
    );
  }
  if (random.getBoolean(FAILURE_PROBABILITY)) {
    const values = {
      ...generatePassingValues(random, installation),
      co_ppm: random.getInteger(1010, 1600),
    };
    addMeasurement(latestOffset - DAYS_UNTIL_REPEAT, 'routine', values);
  }
  if (isGasFuel(limits.fuel) && random.getBoolean(GAS_INSPECTION_PROBABILITY)) {
    addMeasurement(latestOffset, 'gasInspection', {
      leakRate_lh: random.getDecimal(0, 0.4),
      meterReading_m3: random.getDecimal(2000, 48_000),
    });
  }
}

function generatePassingValues(
  random: Random,
  { fuel = null, condensing }: DemoRecord<'installation'>,
): MeasurementValues {
  const flueGas = {
    o2_pct: random.getDecimal(3.5, 6.5),
    co_ppm: random.getInteger(4, 90),
    flueTemp_C: condensing ? random.getDecimal(42, 68) : random.getDecimal(118, 165),
    ambientTemp_C: random.getDecimal(15, 21),
    draught_Pa: -random.getDecimal(4, 18),
  };
  if (isGasFuel(fuel)) return flueGas;
  if (fuel === 'oil') {
    return {
      ...flueGas,
      soot1: random.getInteger(0, 1),
      soot2: random.getInteger(0, 1),
      soot3: 0,
      oilDerivative: 0,
    };
  }
  return {
    ...flueGas,
    dust_gm3: random.getInteger(8, 19) / 1000,
    co_gm3: random.getInteger(5, 35) / 100,
  };
}
