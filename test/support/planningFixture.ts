import { randomUUID } from 'node:crypto';
import { openStore } from '../../src/database/openStore';
import { loadPlanInputs } from '../../src/database/queries/planning';
import { listStreets } from '../../src/database/queries/streets';
import { addDays, toTimestamp } from '../../src/domain/dates/calendarDate';
import type { EntityInput, EntityName } from '../../src/domain/entities/registry';
import { planStreets, type PlanOptions } from '../../src/domain/planning/streetPlan';
import { proposePlanValues } from '../../src/pages/planning/planValues';
import { PROPERTY_INPUT } from './propertyFixture';
import { buildTestDecree, buildTestRow } from './testDecrees';
import { createTestPlatform } from './testPlatform';

/** A Wednesday. */
export const TODAY = '2027-03-10';
export const MASTER = { id: 'U1', role: 'master' } as const;
export const EMPLOYEE = { id: 'U2', role: 'employee' } as const;

interface HouseOptions extends Partial<EntityInput<'property'>> {
  /** By default the stove is due again on 20 March, after six months. */
  sweptOn?: string;
  surveyedOn?: string;
  /** Gives the house a decree with these periods for the sweep. */
  periods?: { firstDay: string; lastDay: string }[];
}

export type PlanningFixture = Awaited<ReturnType<typeof createPlanningFixture>>;

/** A master's device in Hamburg without a server, at 9:00 on `TODAY`. */
export async function createPlanningFixture() {
  const now = toTimestamp(TODAY, '09:00');
  const platform = createTestPlatform({ clock: { getNow: () => new Date(now) } });
  const store = await openStore(await platform.sqlite.openDatabase('test'), platform);
  const districtId = randomUUID();
  const addRecord = <Name extends EntityName>(entity: Name, input: EntityInput<Name>) =>
    store.write((writer) => writer.createRecord(entity, input));
  await addRecord('district', { id: districtId, name: 'Walddörfer', federalState: 'HH' });
  for (const user of [MASTER, EMPLOYEE]) {
    await addRecord('user', { ...user, districtId, name: user.role, email: 'a@example.com' });
  }

  /** One of the employee's houses in Lindenstraße, with a stove. */
  async function addHouse(houseNo: string, options: HouseOptions = {}) {
    const { sweptOn = '2026-09-20', surveyedOn = '2026-01-15', periods, ...values } = options;
    const property = { ...PROPERTY_INPUT, assignedUserId: EMPLOYEE.id, houseNo, ...values };
    const { id: propertyId } = await addRecord('property', property);
    const stove = await addRecord('installation', { propertyId, kind: 'fireplace', fuel: 'wood' });
    const work = { propertyId, installationId: stove.id, source: 'import' } as const;
    await addRecord('workEntry', { ...work, task: 'survey', date: surveyedOn });
    const sweepEntry = await addRecord('workEntry', { ...work, task: 'sweep', date: sweptOn });
    if (periods) {
      await addRecord(
        'decree',
        buildTestDecree(propertyId, [buildTestRow([stove.id], { periods })]),
      );
    }
    return { propertyId, sweepEntry };
  }

  return {
    store,
    session: { store, platform, user: { ...MASTER, districtId } },
    addRecord,
    addHouse,
    async addHouses(count: number, options?: HouseOptions) {
      for (let number = 1; number <= count; number++) await addHouse(String(number), options);
    },
    /** The employee's sweep from 8:00 to 9:00. */
    addAppointment: (propertyId: string, date: string, values = {}) =>
      addRecord('appointment', {
        propertyId,
        userId: EMPLOYEE.id,
        tasks: ['sweep'],
        start: toTimestamp(date, '08:00'),
        end: toTimestamp(date, '09:00'),
        ...values,
      }),
    /** Plans all streets in alphabetical order. */
    async planDistrict(firstDate: string, dayCount = 7, options: Partial<PlanOptions> = {}) {
      const period = { firstDate, lastDate: addDays(firstDate, dayCount - 1) };
      const streetKeys = (await listStreets(store.db)).map(({ key }) => key);
      const inputs = await loadPlanInputs(store.db, streetKeys, period, TODAY);
      return planStreets(inputs, {
        ...proposePlanValues({}, firstDate),
        period,
        now,
        planner: MASTER,
        ...options,
      });
    },
  };
}
