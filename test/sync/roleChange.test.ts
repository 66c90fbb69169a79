import { changeRole } from '../../server/auth/users';
import { findRecord } from '../../src/database/queries/records';
import type { UserRole } from '../../src/domain/entities/user';
import { setUpSyncFixture, type Role } from '../support/syncFixture';
import { buildDelete, buildUpdate } from '../support/syncRequests';
import { setUpTestPhones } from '../support/testPhones';

const { fixture, pushAs, findOnServer } = setUpSyncFixture();
const createPhone = setUpTestPhones();

function setRole(account: Role, role: UserRole): Promise<void> {
  return changeRole(fixture.server.context, fixture[account].user, role);
}

async function demoteMaster(): Promise<void> {
  await setRole('colleague', 'master');
  await setRole('master', 'employee');
}

/** The house's contact on a phone that synced before and after `work`. */
async function findContactAfter(account: Role, work: () => Promise<unknown>) {
  const phone = createPhone();
  await phone.signIn(fixture.server, fixture[account]);
  await phone.closeApp();
  await work();
  const { store } = await phone.signIn(fixture.server, fixture[account]);
  return findRecord(store.db, 'contact', fixture.house.contact.id);
}

test("a new master's phone receives the colleagues' records", async () => {
  expect(await findContactAfter('colleague', () => setRole('colleague', 'master'))).not.toBeNull();
});

test("a former master's phone drops the colleagues' records", async () => {
  expect(await findContactAfter('master', demoteMaster)).toBeNull();
});

test("a former master's phone drops a record that was deleted before the change", async () => {
  const contact = await findContactAfter('master', async () => {
    await pushAs('employee', buildDelete('contact', fixture.house.contact.id));
    await demoteMaster();
  });
  expect(contact).toBeNull();
});

test("a former master's planned appointment goes to the property's assignee", async () => {
  const { id } = fixture.house.appointment;
  await pushAs('master', buildUpdate('appointment', id, { userId: fixture.master.user.id }));
  await demoteMaster();
  expect(await findOnServer('appointment', id)).toMatchObject({ userId: fixture.employee.user.id });
});

test('a change of role signs the user out', async () => {
  await setRole('employee', 'master');
  const { server, employee } = fixture;
  const response = await server.app.inject({ url: '/sync/pull', headers: employee.headers });
  expect(response.json().code).toBe('invalidToken');
});

test('the last master keeps the role', async () => {
  await expect(setRole('master', 'employee')).rejects.toMatchObject({ code: 'lastMaster' });
});
