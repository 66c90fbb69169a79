import type { Fuel } from '../../../src/domain/entities/installation';
import type { DemoContext } from '../demoContext';

const DAYS_BETWEEN_MEASUREMENTS = 730;
const MAX_MEASUREMENT_COUNT = 2;

// Consistent sets of readings that are within every limit.
const READINGS: Partial<Record<Fuel, Record<string, number>[]>> = {
  naturalGas: [
    { o2_pct: 6, co2_pct: 8.4, flueTemp_C: 128, ambientTemp_C: 18, loss_pct: 5.8 },
    { o2_pct: 7.8, co2_pct: 7.4, flueTemp_C: 139, ambientTemp_C: 19, loss_pct: 7.1 },
    { o2_pct: 4.5, co2_pct: 9.3, flueTemp_C: 117, ambientTemp_C: 17, loss_pct: 4.9 },
  ],
  oil: [
    { o2_pct: 4, co2_pct: 12.5, flueTemp_C: 176, ambientTemp_C: 16, loss_pct: 7.5 },
    { o2_pct: 5, co2_pct: 11.7, flueTemp_C: 158, ambientTemp_C: 18, loss_pct: 6.9 },
  ],
};

export function addMeasurements({ houses, random, addRecord, getDate }: DemoContext): void {
  for (const { property, installations } of houses) {
    for (const installation of installations) {
      const readings = installation.fuel && READINGS[installation.fuel];
      if (!readings) continue;
      const latestOffset = -random.getInteger(340, 720);
      for (let index = 0; index < MAX_MEASUREMENT_COUNT; index += 1) {
        const date = getDate(latestOffset - index * DAYS_BETWEEN_MEASUREMENTS);
        if (date < (installation.commissionedOn ?? date)) break;
        addRecord('measurement', {
          propertyId: property.id,
          installationId: installation.id,
          userId: property.assignedUserId,
          type: 'routine',
          takenAt: `${date}T${random.getInteger(10, 13)}:${random.getInteger(10, 59)}:00.000Z`,
          values: {
            ...random.pickItem(readings),
            co_ppm: random.getInteger(4, 90),
            draught_Pa: -random.getInteger(4, 18),
          },
          verdict: 'pass',
          passed: true,
        });
      }
    }
  }
}
