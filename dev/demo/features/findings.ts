import { addToDate } from '../../../src/domain/dates/calendarDate';
import type { EntityInput } from '../../../src/domain/entities/registry';
import type { DemoContext, DemoHouse } from '../demoContext';
import { generateDigits } from '../vocabulary/people';

const DETECTOR_ROOMS = ['Flur', 'Schlafzimmer', 'Kinderzimmer'];
const DETECTOR_MAKERS = ['Ei Electronics', 'Hekatron', 'ABUS', 'Pyrexx'];

const DEFECTS: Pick<EntityInput<'defect'>, 'area' | 'severity' | 'text'>[] = [
  { area: 'chimney', severity: 'minor', text: 'Reinigungsverschluss schließt nicht dicht.' },
  { area: 'chimney', severity: 'major', text: 'Schornsteinkopf verwittert, Fugen offen.' },
  { area: 'fireplace', severity: 'major', text: 'Abstand zu brennbaren Bauteilen zu gering.' },
  { area: 'other', severity: 'minor', text: 'Laufrost auf dem Dach ist locker.' },
];

export function addFindings(context: DemoContext): void {
  for (const house of context.houses) {
    if (house.isBlockOfFlats || context.random.getBoolean(0.55)) addDetectors(context, house);
    if (context.random.getBoolean(0.14)) addDefect(context, house);
  }
}

function addDetectors({ random, addRecord, getDate }: DemoContext, house: DemoHouse): void {
  const { id: propertyId, assignedUserId: userId } = house.property;
  const lastCheckOffset = house.isBlockOfFlats ? -360 : -random.getInteger(20, 395);
  const logDates = [getDate(lastCheckOffset - 365), getDate(lastCheckOffset)];
  const sharedValues = {
    propertyId,
    maker: random.pickItem(DETECTOR_MAKERS),
    installedOn: getDate(lastCheckOffset - 365 * random.getInteger(2, 8)),
    nextDue: addToDate(getDate(lastCheckOffset), 12, 'months'),
  };
  const unitIds = house.units.length > 0 ? house.units.map((unit) => unit.id) : [null];
  for (const unitId of unitIds) {
    for (const room of DETECTOR_ROOMS) {
      const { id: detectorId } = addRecord('detector', {
        ...sharedValues,
        unitId,
        room,
        type: 'smoke',
        serialNo: generateDigits(random, 8),
      });
      for (const date of logDates) {
        addRecord('detectorLog', { propertyId, detectorId, userId, date, result: 'ok' });
      }
    }
  }
}

function addDefect({ random, addRecord, getDate }: DemoContext, house: DemoHouse): void {
  const defect = random.pickItem(DEFECTS);
  const isOpen = random.getBoolean(0.45);
  const foundOffset = isOpen ? -random.getInteger(5, 70) : -random.getInteger(70, 700);
  addRecord('defect', {
    ...defect,
    propertyId: house.property.id,
    installationId: house.installations.find(({ kind }) => kind === defect.area)?.id ?? null,
    userId: house.property.assignedUserId,
    foundOn: getDate(foundOffset),
    deadline: getDate(foundOffset + 42),
    closedOn: isOpen ? null : getDate(foundOffset + random.getInteger(7, 50)),
  });
}
