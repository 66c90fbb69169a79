import { summarizeLogs, type LogEntry } from '../../../src/domain/detectors/logSummary';
import type { EntityInput } from '../../../src/domain/entities/registry';
import type { DemoContext, DemoHouse } from '../demoContext';
import { generateDigits } from '../vocabulary/people';

const DETECTOR_ROOMS = ['Flur', 'Schlafzimmer', 'Kinderzimmer'];
const DETECTOR_MAKERS = ['Ei Electronics', 'Hekatron', 'ABUS', 'Pyrexx'];

export function addDetectors(context: DemoContext): void {
  for (const house of context.houses) {
    if (house.isBlockOfFlats || context.random.getBoolean(0.5)) addHouseDetectors(context, house);
  }
}

function addHouseDetectors({ random, addRecord, getDate }: DemoContext, house: DemoHouse): void {
  const { isBlockOfFlats, property, units } = house;
  const { id: propertyId, assignedUserId: userId } = property;
  const lastCheckOffset = isBlockOfFlats ? -360 : -random.getInteger(20, 395);
  const ageYears = isBlockOfFlats || random.getBoolean(0.96) ? random.getInteger(2, 8) : 10;
  const installedOn = getDate(lastCheckOffset - 365 * ageYears);
  const maker = random.pickItem(DETECTOR_MAKERS);

  function addDetector(values: Pick<EntityInput<'detector'>, 'type' | 'room' | 'unitId'>): void {
    const isDefective = !isBlockOfFlats && lastCheckOffset > -70 && random.getBoolean(0.06);
    const logs: LogEntry[] = [
      { date: getDate(lastCheckOffset - 365), createdAt: null, result: 'ok' },
      { date: getDate(lastCheckOffset), createdAt: null, result: isDefective ? 'defect' : 'ok' },
    ];
    const { id: detectorId } = addRecord('detector', {
      ...values,
      ...summarizeLogs(logs),
      propertyId,
      maker,
      installedOn,
      serialNo: generateDigits(random, 8),
    });
    for (const log of logs) {
      const failedChecks = log.result === 'defect' ? ['alarmSounds' as const] : [];
      addRecord('detectorLog', { ...log, propertyId, detectorId, userId, failedChecks });
    }
  }

  for (const unitId of units.length > 0 ? units.map((unit) => unit.id) : [null]) {
    for (const room of DETECTOR_ROOMS) addDetector({ type: 'smoke', room, unitId });
  }
  if (units.length === 0 && random.getBoolean(0.15)) addDetector({ type: 'co', room: 'Heizraum' });
}
