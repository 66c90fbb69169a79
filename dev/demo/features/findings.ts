import { CATALOGUE_CODES, DEFECT_CATALOGUE } from '../../../src/domain/defects/catalogue';
import { isDueAtOnce, proposeDeadline } from '../../../src/domain/defects/deadline';
import { summarizeLogs, type LogEntry } from '../../../src/domain/detectors/logSummary';
import { summarizeChecks } from '../../../src/domain/energyLaw/summary';
import {
  ENERGY_LAW_ITEMS,
  type EnergyLawItem,
  type EnergyLawStatus,
} from '../../../src/domain/entities/energyLawCheck';
import { deriveRecordId } from '../../../src/domain/entities/recordId';
import type { EntityInput } from '../../../src/domain/entities/registry';
import { defects as defectTexts } from '../../../src/i18n/de/defects';
import type { DemoContext, DemoHouse } from '../demoContext';
import { generateDigits } from '../vocabulary/people';

const DETECTOR_ROOMS = ['Flur', 'Schlafzimmer', 'Kinderzimmer'];
const DETECTOR_MAKERS = ['Ei Electronics', 'Hekatron', 'ABUS', 'Pyrexx'];

export function addFindings(context: DemoContext): void {
  for (const house of context.houses) {
    if (house.isBlockOfFlats || context.random.getBoolean(0.5)) addDetectors(context, house);
    if (context.random.getBoolean(0.14)) addDefect(context, house);
    if (context.random.getBoolean(0.1)) addEnergyLawChecks(context, house);
  }
}

function addDetectors({ random, addRecord, getDate }: DemoContext, house: DemoHouse): void {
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

function addDefect({ random, addRecord, getDate }: DemoContext, house: DemoHouse): void {
  const catalogueCode = random.pickItem(CATALOGUE_CODES);
  const { area, severity } = DEFECT_CATALOGUE[catalogueCode];
  if (area === 'gasInstallation' && house.property.mainHeatSource !== 'gas') return;
  const isOpen = !isDueAtOnce(severity) && random.getBoolean(0.6);
  const foundOffset = isOpen ? -random.getInteger(5, 70) : -random.getInteger(70, 700);
  const repairDays = isDueAtOnce(severity) ? 0 : random.getInteger(7, 50);
  addRecord('defect', {
    area,
    severity,
    catalogueCode,
    text: defectTexts.catalogue[catalogueCode],
    propertyId: house.property.id,
    installationId: house.installations.find(({ kind }) => kind === area)?.id ?? null,
    userId: house.property.assignedUserId,
    foundOn: getDate(foundOffset),
    deadline: proposeDeadline(severity, getDate(foundOffset)),
    closedOn: isOpen ? null : getDate(foundOffset + repairDays),
  });
}

function addEnergyLawChecks({ random, addRecord, getDate }: DemoContext, house: DemoHouse): void {
  const propertyId = house.property.id;
  const checkOffset = -random.getInteger(10, 220);
  const statuses: Partial<Record<EnergyLawItem, EnergyLawStatus>> = {
    pipeInsulation: random.pickWeighted({ met: 7, notMet: 3 }),
    controls: 'met',
  };
  const checks = ENERGY_LAW_ITEMS.map((item) =>
    addRecord('energyLawCheck', {
      id: deriveRecordId(propertyId, item),
      propertyId,
      item,
      status: statuses[item] ?? 'notApplicable',
      checkedOn: getDate(checkOffset),
      deadline: statuses[item] === 'notMet' ? getDate(checkOffset + 180) : null,
    }),
  );
  house.property.energyLawStatus = summarizeChecks(checks);
}
