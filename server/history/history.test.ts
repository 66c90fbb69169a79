import { setUpOfficeFixture } from '../../test/support/officeFixture';
import { buildUpdate } from '../../test/support/syncRequests';

const { fixture, pushAs, writeAsMaster, callOfficeApi, createOtherDistrict } = setUpOfficeFixture();

function fetchHistory({ headers } = fixture.master) {
  const url = `/history/appointment/${fixture.house.appointment.id}`;
  return fixture.server.app.inject({ url, headers });
}

test('each change has its author and its values before and after', async () => {
  const { id } = fixture.house.appointment;
  await pushAs('employee', buildUpdate('appointment', id, { notes: 'Hund' }));
  await callOfficeApi('PATCH', `/appointments/${id}`, { notes: 'Katze' });
  await writeAsMaster((writer) => writer.deleteRecord('appointment', id));

  expect((await fetchHistory()).json().entries).toMatchObject([
    { action: 'delete', userName: 'Martha Meister' },
    { authorKind: 'office', userName: null, before: { notes: 'Hund' }, after: { notes: 'Katze' } },
    { userName: 'Emil Esser', before: { notes: null }, after: { notes: 'Hund' } },
    { action: 'create', after: { notes: null, status: 'planned' } },
  ]);
});

test('an employee cannot read it', async () => {
  expect((await fetchHistory(fixture.employee)).statusCode).toBe(403);
});

test("another district's master sees no entry", async () => {
  const { master } = await createOtherDistrict();
  expect((await fetchHistory(master)).json().entries).toEqual([]);
});
