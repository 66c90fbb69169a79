import { AUDIT_CHECKS } from '../../../src/domain/audit/audit';
import { addDays, addToDate } from '../../../src/domain/dates/calendarDate';
import { isDueAtOnce } from '../../../src/domain/defects/deadline';
import type { EntityInput, EntityValues } from '../../../src/domain/entities/registry';
import type { DemoContext } from '../demoContext';

const AUTHORITY = {
  authorityName: 'Bezirksamt Walddörfer',
  authorityDepartment: 'Schornsteinfegeraufsicht',
  authorityStreet: 'Amtsplatz 1',
  authorityPostcode: '22359',
  authorityCity: 'Hamburg',
  authorityEmail: 'aufsicht@example.com',
};

const CATALOGUE_ENTRIES: EntityValues<'catalogueEntry'>[] = [
  { text: 'Dohlennest im Schornstein.', area: 'chimney', severity: 'major' },
  { text: 'Funkenfänger am Reetdach fehlt.', area: 'chimney', severity: 'major' },
];

const QUARTERLY_CHECK_OFFSETS = [-345, -260, -170, -82];

type DemoStep = Omit<EntityInput<'enforcementStep'>, 'channel' | 'userId'>;

/** The authority, the letters that were posted about defects and breaches, and a year's audits. */
export function addEnforcement(context: DemoContext): void {
  const { batch, users, today, random, addRecord, getDate } = context;
  const userId = users.find(({ role }) => role === 'master')?.id;
  if (!userId) return;

  for (const district of batch.district ?? []) Object.assign(district, AUTHORITY);
  for (const entry of CATALOGUE_ENTRIES) addRecord('catalogueEntry', entry);
  for (const step of [...listDefectSteps(context), ...listEnergyLawSteps(context)]) {
    if (step.date < today) addRecord('enforcementStep', { ...step, channel: 'post', userId });
  }
  if (context.size === 0) return;
  for (const date of QUARTERLY_CHECK_OFFSETS.map(getDate)) {
    const findingCounts = AUDIT_CHECKS.map((check, index) => ({
      check,
      count: random.getInteger(0, Math.min(index, 3)),
    }));
    addRecord('quarterlyCheck', {
      userId,
      date,
      findingCounts,
      createdAt: `${date}T16:00:00.000Z`,
    });
  }
}

function listDefectSteps({ batch, random }: DemoContext): DemoStep[] {
  return (batch.defect ?? []).flatMap(
    ({ id, propertyId, severity, foundOn, deadline, closedOn }) => {
      const matter = { propertyId, matterType: 'defect', sourceId: id } as const;
      const steps: DemoStep[] = [{ ...matter, stage: 'notified', date: foundOn }];
      const remindedOn = addDays(deadline, 3);
      if (isDueAtOnce(severity)) {
        steps.push({ ...matter, stage: 'reported', isDanger: true, date: foundOn });
      } else if ((!closedOn || closedOn > remindedOn) && random.getBoolean(0.6)) {
        steps.push({
          ...matter,
          stage: 'reminded',
          date: remindedOn,
          deadline: addToDate(remindedOn, 2, 'weeks'),
        });
      }
      return steps;
    },
  );
}

function listEnergyLawSteps({ batch }: DemoContext): DemoStep[] {
  return (batch.energyLawCheck ?? [])
    .filter(({ status }) => status === 'notMet')
    .map(({ id, propertyId, checkedOn, deadline }) => ({
      propertyId,
      matterType: 'energyLaw',
      sourceId: id,
      stage: 'notified',
      date: checkedOn,
      deadline,
    }));
}
