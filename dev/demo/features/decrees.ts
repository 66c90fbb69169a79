import { groupItems } from '../../../src/domain/collections/groupItems';
import { addDays, getYear, toLocalDate, toTimestamp } from '../../../src/domain/dates/calendarDate';
import type { DecreeRow } from '../../../src/domain/decrees/decreeRow';
import { listPeriods } from '../../../src/domain/decrees/decreeSchedule';
import { getLegalRemedyText } from '../../../src/domain/decrees/decreeText';
import { proposeRows } from '../../../src/domain/decrees/proposeDecree';
import { buildMonthPeriod } from '../../../src/domain/decrees/proposePeriods';
import type { AnnualPeriod } from '../../../src/domain/decrees/recurrence';
import { listRequiredWork } from '../../../src/domain/decrees/requiredWork';
import { buildValues } from '../../../src/domain/entities/validation';
import type { DemoContext, DemoHouse, DemoRecord } from '../demoContext';

// In a smaller district every house is one of today's stops, which tests rely on as they are.
const MIN_SIZE_WITH_DECREES = 50;
const OUTSIDE_FIRMS = ['Kaminkehrer Huber', 'Schornsteinfeger Nordwind GmbH', 'Fegerei Lüders'];

type WorkEntry = DemoRecord<'workEntry'>;

/** Gives nearly every house an owner, a decree and the work of its past periods. */
export function addDecrees(context: DemoContext): void {
  const { batch, houses, random, size } = context;
  if (size < MIN_SIZE_WITH_DECREES) return;
  const outsideIds = new Set(markOutsideFirms(context));
  batch.workEntry = batch.workEntry?.filter(
    ({ propertyId, source, task }) =>
      !outsideIds.has(propertyId) || source !== 'import' || task === 'survey',
  );
  const entriesById = groupItems(batch.workEntry ?? [], ({ propertyId }) => propertyId);
  const surveysById = new Map(batch.statutoryCheck?.map((check) => [check.propertyId, check]));
  const periodsByStreet = new Map<string, AnnualPeriod>();

  for (const house of houses) {
    const { id, street } = house.property;
    const [customer] = house.contacts;
    if (customer?.role === 'operator' && random.getBoolean(0.99)) customer.role = 'owner';
    if (!outsideIds.has(id) && random.getBoolean(0.015)) continue;
    const period = choosePeriod(context, house, periodsByStreet.get(street));
    periodsByStreet.set(street, period);
    const entries = entriesById.get(id) ?? [];
    const decree = addDecree(context, house, { period, entries, survey: surveysById.get(id) });
    addPastWork(context, house, decree, entries);
  }
}

/** A customer who cancelled has gone to another firm. Returns those properties' ids. */
function markOutsideFirms({ houses, random }: DemoContext): string[] {
  const lostHouses = houses.filter(({ appointments }) =>
    appointments.every(({ status }) => status === 'cancelled'),
  );
  for (const { property } of lostHouses) property.outsideFirm = random.pickItem(OUTSIDE_FIRMS);
  return lostHouses.map(({ property }) => property.id);
}

/** Two months around the house's appointment: the neighbour's, if they contain it. */
function choosePeriod(
  { today }: DemoContext,
  { appointments: [appointment] }: DemoHouse,
  streetPeriod: AnnualPeriod | undefined,
): AnnualPeriod {
  const monthDay = (appointment ? toLocalDate(appointment.start) : today).slice(5);
  if (streetPeriod && streetPeriod.firstDay <= monthDay && monthDay <= streetPeriod.lastDay) {
    return streetPeriod;
  }
  const firstMonth = Math.min(Number(monthDay.slice(0, 2)), 11);
  return buildMonthPeriod(firstMonth, firstMonth + 1);
}

interface DecreeBasis {
  period: AnnualPeriod;
  entries: WorkEntry[];
  survey: DemoRecord<'statutoryCheck'> | undefined;
}

function addDecree(
  { addRecord, getDate, users }: DemoContext,
  { property, units, contacts, installations: inputs }: DemoHouse,
  { period, entries, survey }: DecreeBasis,
): DemoRecord<'decree'> {
  const installations = inputs
    .filter(({ kind }) => kind === 'fireplace' || kind === 'chimney')
    .map(({ id, ...input }) => ({ ...buildValues('installation', input), id }));
  const issuedOn = installations.reduce(
    (date, { commissionedOn }) => (commissionedOn && commissionedOn > date ? commissionedOn : date),
    survey?.date ?? getDate(-700),
  );
  const rows = proposeRows(
    listRequiredWork(installations, [], issuedOn),
    { installations, units },
    { keptRows: [], knownSets: [[period]], today: issuedOn },
  );
  const isFromSurvey = issuedOn === survey?.date;
  return addRecord('decree', {
    propertyId: property.id,
    objectNo: property.customerNo ?? '',
    issuedOn,
    origin: isFromSurvey ? 'survey' : 'register',
    sourceId: isFromSurvey ? survey.id : null,
    decreeRows: rows.map((row) => alignWithWork(row, entries, issuedOn)),
    heardName: contacts[0]?.name,
    heardOn: issuedOn,
    legalRemedyText: getLegalRemedyText({ legalRemedyText: null, documentLanguage: 'de' }),
    userId: users.find(({ role }) => role === 'master')?.id,
    createdAt: toTimestamp(issuedOn, '18:00'),
  });
}

/** Lets a row of several years fall on the year of its last work. */
function alignWithWork(row: DecreeRow, entries: WorkEntry[], issuedOn: string): DecreeRow {
  const lastYear = getYear(entries.findLast(({ task }) => task === row.task)?.date ?? issuedOn);
  const cycleCount = Math.floor((lastYear - getYear(issuedOn)) / row.yearInterval);
  const firstYear = lastYear - cycleCount * row.yearInterval;
  return { ...row, firstYear, firstPeriodIndex: 0, catchUpPeriod: null };
}

/** Adds the work of each ended period that has none. A few of the latest stay without. */
function addPastWork(
  { addRecord, random, today }: DemoContext,
  { property: { id: propertyId, outsideFirm: firmName } }: DemoHouse,
  { decreeRows = [], issuedOn, userId }: DemoRecord<'decree'>,
  entries: WorkEntry[],
): void {
  const openJobs = decreeRows
    .flatMap((row) =>
      listPeriods(row, issuedOn, getYear(today)).map((period) => ({ row, ...period })),
    )
    .filter(({ lastDate }) => lastDate < today)
    .filter(
      ({ row, creditStart, creditEnd }) =>
        !entries.some(
          ({ task, date }) => task === row.task && date >= creditStart && date < creditEnd,
        ),
    );
  const visits = [...groupItems(openJobs, ({ lastDate }) => lastDate)].sort(([first], [second]) =>
    first.localeCompare(second),
  );
  if (random.getBoolean(firmName ? 0.4 : 0.02)) visits.pop();

  for (const [lastDate, jobs] of visits) {
    const date = addDays(lastDate, -random.getInteger(10, 50));
    const source = firmName ? 'proof' : 'import';
    const workEntryIds = jobs.flatMap(({ row: { task, fireplaces } }) =>
      fireplaces.map(
        ({ installationId }) =>
          addRecord('workEntry', { propertyId, installationId, task, date, source, firmName }).id,
      ),
    );
    if (!firmName) continue;
    const receivedOn = addDays(date, random.getInteger(2, 9));
    const createdAt = toTimestamp(receivedOn, '17:00');
    addRecord('outsideProof', {
      propertyId,
      firmName,
      date,
      receivedOn,
      workEntryIds,
      userId,
      createdAt,
    });
  }
}
