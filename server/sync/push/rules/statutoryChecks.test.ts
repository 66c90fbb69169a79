import { randomUUID } from 'node:crypto';
import { toLocalDate } from '../../../../src/domain/dates/calendarDate';
import { setDeputyMark } from '../../../../src/services/district/team';
import { recordCheck, voidCheck } from '../../../../src/services/statutoryChecks/recordCheck';
import { buildCheckDraft } from '../../../../test/support/checkFixture';
import { setUpOfficeFixture } from '../../../../test/support/officeFixture';
import type { TestDevice } from '../../../../test/support/testDevice';

const { fixture, openDevice, findOnServer, callOfficeApi, writeAsMaster } = setUpOfficeFixture();

async function recordSurvey(device: TestDevice) {
  const draft = await buildCheckDraft(device, fixture.house.property.id);
  return (await recordCheck(device, draft)).check;
}

async function listFlagReasons(recordId: string) {
  const query = fixture.server.context.db.selectFrom('reviewFlag').select('reason');
  const flags = await query.where('recordId', '=', recordId).orderBy('reason').execute();
  return flags.map(({ reason }) => reason);
}

async function markEmployee(isDeputy: boolean) {
  await setDeputyMark(await openDevice('master'), fixture.employee.user.id, isDeputy);
}

test('a deputy’s survey is not flagged', async () => {
  await markEmployee(true);
  const device = await openDevice('employee');
  const { id } = await recordSurvey(device);

  await device.sync.syncNow();

  expect(await findOnServer('statutoryCheck', id)).toMatchObject({ inspectorPosition: 'deputy' });
  expect(await listFlagReasons(id)).toEqual([]);
});

test('an offline survey by a former deputy is stored and flagged', async () => {
  await markEmployee(true);
  const device = await openDevice('employee');
  await markEmployee(false);
  const { id } = await recordSurvey(device);

  await device.sync.syncNow();

  expect(await findOnServer('statutoryCheck', id)).not.toBeNull();
  expect(await listFlagReasons(id)).toEqual(['checkNotPermitted']);
});

test('an employee cannot set the deputy mark', async () => {
  const result = setDeputyMark(await openDevice('employee'), fixture.employee.user.id, true);

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});

test('of the surveys of two offline devices, the later to arrive is flagged', async () => {
  const devices = [await openDevice('master'), await openDevice('master')];
  const surveys = [await recordSurvey(devices[0]), await recordSurvey(devices[1])];

  for (const device of devices) await device.sync.syncNow();

  expect(await listFlagReasons(surveys[0].id)).toEqual([]);
  expect(await listFlagReasons(surveys[1].id)).toEqual(['surveyTooEarly']);
});

test('a survey that is taken back and entered again is not flagged', async () => {
  const device = await openDevice('master');
  await voidCheck(device, await recordSurvey(device));
  const { id } = await recordSurvey(device);

  await device.sync.syncNow();

  expect(await findOnServer('statutoryCheck', id)).not.toBeNull();
  expect(await listFlagReasons(id)).toEqual([]);
});

describe('the office API', () => {
  test('lists a survey among the changes', async () => {
    const device = await openDevice('master');
    const { id } = await recordSurvey(device);
    await device.sync.syncNow();

    const { changes } = (await callOfficeApi('GET', '/changes?entities=statutoryCheck')).json();

    expect(changes.at(-1).statutoryCheck).toMatchObject({ id, kind: 'survey' });
  });

  test('accepts and flags an employee’s survey appointment within three years', async () => {
    const id = randomUUID();
    const propertyId = fixture.house.property.id;
    const date = toLocalDate(new Date());
    await writeAsMaster((writer) =>
      writer.createRecord('workEntry', { propertyId, task: 'survey', date, source: 'import' }),
    );
    const span = { start: `${date}T10:00Z`, end: `${date}T11:00Z` };

    const response = await callOfficeApi('PUT', `/appointments/${id}`, {
      ...span,
      propertyId,
      tasks: ['survey'],
    });

    expect(response.statusCode).toBe(201);
    expect(await listFlagReasons(id)).toEqual(['checkPlannedForEmployee', 'surveyPlannedTooEarly']);
  });
});
