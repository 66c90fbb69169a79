import { CATALOGUE_CODES, DEFECT_CATALOGUE } from '../../../src/domain/defects/catalogue';
import { isDueAtOnce, proposeDeadline } from '../../../src/domain/defects/deadline';
import { defects as defectTexts } from '../../../src/i18n/de/defects';
import type { DemoContext, DemoHouse } from '../demoContext';

export function addDefects(context: DemoContext): void {
  for (const house of context.houses) {
    if (context.random.getBoolean(0.14)) addDefect(context, house);
  }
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
