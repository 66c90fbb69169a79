import { randomUUID } from 'node:crypto';
import { setUpSyncFixture } from '../../../test/support/syncFixture';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  pushOperations,
} from '../../../test/support/syncRequests';
import { logInTestAccount } from '../../../test/support/testAccounts';
import { buildTestPath } from '../../../test/support/testRecords';

const { fixture, pushAs, findOnServer } = setUpSyncFixture();

const editContact = (payload: Record<string, unknown>, baseVersion?: number) =>
  buildUpdate('contact', fixture.house.contact.id, payload, baseVersion);
const findContact = () => findOnServer('contact', fixture.house.contact.id);

describe('a stale edit', () => {
  test('of an appointment is superseded', async () => {
    const { id } = fixture.house.appointment;
    await pushAs('master', buildUpdate('appointment', id, { status: 'cancelled' }));
    const result = await pushAs('employee', buildUpdate('appointment', id, { notes: 'mine' }));
    expect(result).toMatchObject({ status: 'superseded', version: 2 });
    expect(await findOnServer('appointment', id)).toMatchObject({ notes: null });
  });

  test('does not delete an appointment', async () => {
    const { id } = fixture.house.appointment;
    await pushAs('master', buildUpdate('appointment', id, { notes: 'theirs' }));
    expect((await pushAs('employee', buildDelete('appointment', id))).status).toBe('superseded');
    expect(await findOnServer('appointment', id)).not.toBeNull();
  });

  test('of another field merges without a conflict', async () => {
    await pushAs('master', editContact({ phone: '111' }));
    const result = await pushAs('employee', editContact({ mobile: '222' }));
    expect(result).toEqual({ id: expect.any(String), status: 'merged', version: 3 });
    expect(await findContact()).toMatchObject({ phone: '111', mobile: '222' });
  });

  test('of the same field is kept and reports the other value', async () => {
    await pushAs('master', editContact({ phone: '111' }));
    const result = await pushAs('employee', editContact({ phone: '222' }));
    expect(result.overwritten).toEqual({ phone: '111' });
    expect(await findContact()).toMatchObject({ phone: '222' });
  });

  test("conflicts with the same user's other device", async () => {
    const tablet = await logInTestAccount(fixture.server, fixture.employee.user.email);
    await pushAs(tablet, editContact({ phone: '111' }));
    const result = await pushAs('employee', editContact({ phone: '222' }));
    expect(result.overwritten).toEqual({ phone: '111' });
  });
});

describe('several offline edits of one record', () => {
  test('do not conflict with each other', async () => {
    const { id } = fixture.house.appointment;
    await pushAs('employee', buildUpdate('appointment', id, { notes: 'first' }));
    const result = await pushAs('employee', buildUpdate('appointment', id, { notes: 'second' }));
    expect(result).toMatchObject({ status: 'applied', version: 3 });
  });

  test("report another writer's value once", async () => {
    await pushAs('master', editContact({ phone: '111' }));
    const results = await pushOperations(fixture.server, fixture.employee, [
      editContact({ phone: '222' }),
      editContact({ phone: '333' }),
    ]);
    expect(results.map(({ overwritten }) => overwritten)).toEqual([{ phone: '111' }, undefined]);
  });
});

describe('fields that belong together', () => {
  test("an invoice's items, tax and total merge as one", async () => {
    const { id } = fixture.house.invoice;
    await pushAs('master', buildUpdate('invoice', id, { taxRate: '0.07', total: '10.70' }));
    const items = [{ text: 'Kehren', qty: '2', unitPrice: '10.00' }];
    const result = await pushAs('employee', buildUpdate('invoice', id, { items, total: '23.80' }));
    expect(result.overwritten).toMatchObject({ taxRate: '0.07', total: '10.70' });
    expect(await findOnServer('invoice', id)).toMatchObject({ items, taxRate: '0.19' });
  });

  test('a wrong total is refused', async () => {
    const operation = buildUpdate('invoice', fixture.house.invoice.id, { total: '1.00' });
    expect((await pushAs('employee', operation)).code).toBe('invalidRecord');
  });

  test('a wrong verdict is corrected', async () => {
    const { id, values } = fixture.house.measurement;
    const payload = { values: { ...values, co_ppm: 2000 }, passed: true };
    await pushAs('employee', buildUpdate('measurement', id, payload));
    expect(await findOnServer('measurement', id)).toMatchObject({ passed: false, verdict: 'fail' });
  });

  test("a sketch's strokes merge by id, through several stale edits", async () => {
    const { id } = fixture.house.roofSketch;
    const drawPaths = (...ids: string[]) =>
      buildUpdate('roofSketch', id, { paths: ids.map(buildTestPath) });
    await pushAs('master', drawPaths('a'));
    await pushAs('employee', drawPaths('b'));
    await pushAs('employee', drawPaths('b', 'c'));
    const sketch = await findOnServer('roofSketch', id);
    expect(sketch!.paths.map((path) => path.id)).toEqual(['a', 'b', 'c']);
  });
});

describe('a repeated operation id', () => {
  test('replays its result and changes nothing', async () => {
    const operation = editContact({ phone: '111' });
    const firstResult = await pushAs('employee', operation);
    await pushAs('master', editContact({ phone: '222' }, 2));
    expect(await pushAs('employee', operation)).toEqual(firstResult);
    expect(await findContact()).toMatchObject({ phone: '222', version: 3 });
  });

  test('is applied once when both requests run at the same time', async () => {
    await pushAs('master', editContact({ phone: '111' }));
    const operation = editContact({ phone: '222' });
    const results = await Promise.all([1, 2].map(() => pushAs('employee', operation)));
    expect(results.map(({ overwritten }) => overwritten)).toEqual([
      { phone: '111' },
      { phone: '111' },
    ]);
  });

  test("does not replay another user's result", async () => {
    const operation = editContact({ phone: '111' });
    await pushAs('employee', operation);
    expect((await pushAs('colleague', operation)).code).toBe('notAssigned');
  });
});

test('an invalid operation is refused with its dependent, and the rest go on', async () => {
  const { installation, measurement } = fixture.house;
  const installationId = randomUUID();
  const results = await pushOperations(fixture.server, fixture.employee, [
    buildCreate('installation', { ...installation, id: installationId, kind: 'volcano' }),
    buildCreate('measurement', { ...measurement, id: randomUUID(), installationId }),
    editContact({ phone: '111' }),
  ]);
  expect(results.map(({ status, code }) => code ?? status)).toEqual([
    'invalidRecord',
    'missingReference',
    'applied',
  ]);
});

test('a second creation of one id merges with the first', async () => {
  const check = { ...fixture.house.energyLawCheck, status: 'notApplicable' };
  const result = await pushAs('employee', buildCreate('energyLawCheck', check));
  expect(result).toMatchObject({ status: 'merged', overwritten: { status: 'met' } });
});

test('a new record takes its propertyId from its parent', async () => {
  const { propertyId, ...measurement } = { ...fixture.house.measurement, id: randomUUID() };
  await pushAs('employee', buildCreate('measurement', measurement));
  expect(await findOnServer('measurement', measurement.id)).toMatchObject({ propertyId });
});

test('metadata and server fields in a payload are ignored', async () => {
  const { id } = fixture.house.property;
  const payload = { id: 'x', version: 99, updatedAt: 'x', districtId: randomUUID(), notes: 'Hund' };
  await pushAs('employee', buildUpdate('property', id, payload));
  const expected = { version: 2, districtId: fixture.districtId, notes: 'Hund' };
  expect(await findOnServer('property', id)).toMatchObject(expected);
});

test('an unknown field is refused', async () => {
  const result = await pushAs('employee', editContact({ audience: 'everyone' }));
  expect(result.message).toBe('contact.audience: is not a field');
});

test('an edit does not bring a deleted record back', async () => {
  await pushAs('master', buildDelete('contact', fixture.house.contact.id));
  expect((await pushAs('employee', editContact({ phone: '111' }))).code).toBe('recordDeleted');
  expect(await findContact()).toBeNull();
});

test('the history keeps earlier values, author and time', async () => {
  await pushAs('master', editContact({ phone: '111' }));
  await pushAs('employee', editContact({ phone: '222' }, 2));
  const entries = await fixture.server.context.db
    .selectFrom('history')
    .selectAll()
    .where('recordId', '=', fixture.house.contact.id)
    .orderBy('version')
    .execute();
  const changedAt = new Date((await findContact())!.updatedAt);
  expect(entries).toMatchObject([
    { action: 'create', authorKind: 'server' },
    { earlierValues: { phone: null }, userId: fixture.master.user.id },
    { earlierValues: { phone: '111' }, deviceId: fixture.employee.device.id, changedAt },
  ]);
});
