import { addDays, toLocalDate, toTimestamp } from '../../../src/domain/dates/calendarDate';
import { buildCheckEntries } from '../../../src/domain/statutoryChecks/checkEntries';
import type { DemoContext, DemoHouse, DemoUser } from '../demoContext';

// Early enough for the next survey not to be due yet.
const DAYS_SINCE_SURVEY = { min: 90, max: 1150 };
// Three and a half years.
const DAYS_BEFORE_NEXT_SURVEY = 1274;

const ACCEPTANCE_FORMS = [
  {
    title: 'Tauglichkeit der Abgasanlage',
    text: 'Die unten genannte Abgasanlage wurde im Rohbau besichtigt. Ihre Tauglichkeit wird bescheinigt.',
    isFinalStage: false,
  },
  {
    title: 'Sichere Benutzbarkeit der Feuerungsanlage',
    text: 'Die Tauglichkeit und die sichere Benutzbarkeit der unten genannten Anlagen werden bescheinigt. Sie dürfen in Betrieb genommen werden.',
    isFinalStage: true,
  },
];

/** The master surveys street by street. A house whose appointment is a survey is due for it. */
export function addSurveys(context: DemoContext): void {
  const { random, users, houses, batch, getDate } = context;
  const master = users.find(({ role }) => role === 'master');
  if (!master) return;
  for (const form of ACCEPTANCE_FORMS) context.addRecord('acceptanceForm', form);
  const datesByStreet: Record<string, string> = {};
  const visitsByPropertyId = new Map(batch.visit?.map((visit) => [visit.propertyId, visit]));

  for (const house of houses) {
    const { id: propertyId, street } = house.property;
    const appointment = house.appointments.find(({ tasks }) => tasks?.includes('survey'));
    datesByStreet[street] ??= getDate(
      -random.getInteger(DAYS_SINCE_SURVEY.min, DAYS_SINCE_SURVEY.max),
    );
    const date = appointment
      ? addDays(toLocalDate(appointment.start), -DAYS_BEFORE_NEXT_SURVEY)
      : datesByStreet[street];
    addSurvey(context, house, master, toTimestamp(moveToWeekday(date), '10:00'));

    const visit = visitsByPropertyId.get(propertyId);
    if (visit?.tasks?.includes('survey')) {
      visit.evidenceIds = addSurvey(context, house, master, visit.finishedAt);
    }
  }
}

function moveToWeekday(date: string): string {
  const isWeekend = [0, 6].includes(new Date(date).getUTCDay());
  return isWeekend ? addDays(date, -2) : date;
}

/** Returns the ids of the survey's work entries. */
function addSurvey(
  { addRecord }: DemoContext,
  { property, units, installations }: DemoHouse,
  master: DemoUser,
  createdAt: string,
): string[] {
  const date = toLocalDate(createdAt);
  const installed = installations.filter(({ commissionedOn }) => (commissionedOn ?? date) <= date);
  const values = {
    propertyId: property.id,
    kind: 'survey' as const,
    date,
    userId: master.id,
    installationResults: installed.map(({ id, unitId = null, kind }) => ({
      installationId: id,
      unitId,
      kind,
      result: 'noDefects' as const,
      reason: null,
      moisture_pct: null,
      operatingGround: null,
      retrofitDueOn: null,
    })),
    createdAt,
  };
  const { id } = addRecord('statutoryCheck', {
    ...values,
    inspectorName: master.name,
    inspectorPosition: 'master',
    unitIds: units.map((unit) => unit.id),
  });
  return buildCheckEntries({ ...values, id }).map((entry) => addRecord('workEntry', entry).id);
}
