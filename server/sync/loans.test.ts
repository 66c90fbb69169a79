import { randomUUID } from 'node:crypto';
import { setUpSyncFixture, type Role } from '../../test/support/syncFixture';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  listPulledRecords,
} from '../../test/support/syncRequests';
import { logInTestAccount } from '../../test/support/testAccounts';

const FRIDAY_NOON = '2027-03-26T12:00:00+01:00';
const SATURDAY_NIGHT = '2027-03-27T23:59:59+01:00';
const SUNDAY_START = '2027-03-28T00:00:00+01:00';

let now = new Date(FRIDAY_NOON);
beforeEach(() => {
  now = new Date(FRIDAY_NOON);
});
const { fixture, pushAs, pullAs, findOnServer, assignProperty } = setUpSyncFixture({
  getNow: () => now,
});

async function planAppointment(role: Role, author: Role = 'master'): Promise<string> {
  const record = { ...fixture.house.appointment, id: randomUUID(), userId: fixture[role].user.id };
  expect((await pushAs(author, buildCreate('appointment', record))).status).toBe('applied');
  return record.id;
}

/** Signs the colleague in again, because their access token has expired by then. */
async function advanceClock(time: string): Promise<void> {
  now = new Date(time);
  fixture.colleague = await logInTestAccount(fixture.server, fixture.colleague.user.email);
}

async function hasHouse(role: Role): Promise<boolean> {
  return listPulledRecords(await pullAs(role), 'property').length > 0;
}

describe("an appointment on a colleague's property", () => {
  test('delivers the property with its records to the borrower', async () => {
    const { since } = await pullAs('colleague');
    const id = await planAppointment('colleague');
    const page = await pullAs('colleague', since);
    expect(listPulledRecords(page, 'property')).toMatchObject([{ id: fixture.house.property.id }]);
    expect(listPulledRecords(page, 'contact')).toMatchObject([{ id: fixture.house.contact.id }]);
    expect(listPulledRecords(page, 'appointment')).toMatchObject([{ id }]);
  });

  test('leaves the assignee their property and appointments', async () => {
    const { property, appointment } = fixture.house;
    await planAppointment('colleague');
    const page = await pullAs('employee');
    expect(listPulledRecords(page, 'property')).toMatchObject([{ ...property, version: 1 }]);
    expect(listPulledRecords(page, 'appointment')).toMatchObject([{ id: appointment.id }]);
  });

  test("is among the borrower's assignedPropertyIds", async () => {
    await planAppointment('colleague');
    await advanceClock(SUNDAY_START);
    expect(fixture.colleague.user.assignedPropertyIds).toEqual([fixture.house.property.id]);
  });

  test('lets the borrower edit without a flag', async () => {
    await planAppointment('colleague');
    const edit = buildUpdate('contact', fixture.house.contact.id, { phone: '111' });
    expect((await pushAs('colleague', edit)).status).toBe('applied');
    const flags = listPulledRecords(await pullAs('master'), 'reviewFlag');
    expect(flags.map(({ entity }) => entity)).not.toContain('contact');
  });

  test('stays with the borrower when the property is reassigned', async () => {
    const id = await planAppointment('colleague');
    await assignProperty('master');
    expect((await findOnServer('appointment', id))!.userId).toBe(fixture.colleague.user.id);
    expect(await hasHouse('colleague')).toBe(true);
  });

  test('does not deliver the property again if it is for a master', async () => {
    const { since } = await pullAs('employee');
    await planAppointment('master');
    expect((await pullAs('employee', since)).changes).toEqual({});
  });
});

describe.each<[string, (id: string) => object]>([
  ['finished', (id) => buildUpdate('appointment', id, { status: 'done' })],
  ['cancelled', (id) => buildUpdate('appointment', id, { status: 'cancelled' })],
  ['handed on', (id) => buildUpdate('appointment', id, { userId: fixture.employee.user.id })],
  ['deleted', (id) => buildDelete('appointment', id)],
])('a loan whose appointment is %s', (_title, buildOperation) => {
  test('ends with the next day', async () => {
    await pushAs('master', buildOperation(await planAppointment('colleague')));
    await advanceClock(SATURDAY_NIGHT);
    const { since, changes } = await pullAs('colleague');
    expect(changes).toHaveProperty('property');

    await advanceClock(SUNDAY_START);
    expect(fixture.colleague.user.assignedPropertyIds).toEqual([]);
    expect((await pullAs('colleague', since)).removed).toMatchObject({
      property: [fixture.house.property.id],
      contact: [fixture.house.contact.id],
    });
  });
});

describe('after the lent appointment is finished', () => {
  let appointmentId: string;
  beforeEach(async () => {
    appointmentId = await planAppointment('colleague');
    await pushAs('colleague', buildUpdate('appointment', appointmentId, { status: 'done' }));
  });

  test("the borrower's follow-up keeps the loan", async () => {
    await planAppointment('colleague', 'colleague');
    await advanceClock(SUNDAY_START);
    expect(await hasHouse('colleague')).toBe(true);
  });

  test('planning it again after the loan has ended gives it to the assignee', async () => {
    await advanceClock(SUNDAY_START);
    await pushAs('colleague', buildUpdate('appointment', appointmentId, { status: 'planned' }, 2));
    const appointment = await findOnServer('appointment', appointmentId);
    expect(appointment).toMatchObject({ status: 'planned', userId: fixture.employee.user.id });
    expect(await hasHouse('colleague')).toBe(false);
  });

  test('a borrower who has become the assignee keeps the property', async () => {
    await assignProperty('colleague');
    await advanceClock(SUNDAY_START);
    expect(await hasHouse('colleague')).toBe(true);
  });

  test('a property that returns from deletion does not return to its former borrower', async () => {
    await pushAs('master', buildDelete('property', fixture.house.property.id));
    await advanceClock(SUNDAY_START);
    await pushAs('colleague', buildCreate('unit', { ...fixture.house.unit, id: randomUUID() }));
    expect(await findOnServer('property', fixture.house.property.id)).not.toBeNull();
    expect(await hasHouse('colleague')).toBe(false);
  });
});
