import { randomUUID } from 'node:crypto';
import { setUpSyncFixture, type Role } from '../../../test/support/syncFixture';
import { buildCreate, buildDelete, buildUpdate } from '../../../test/support/syncRequests';
import type { HouseEntity } from '../../../test/support/testRecords';
import { selectRecords } from '../recordQueries';

const { fixture, pushAs, findOnServer, assignProperty } = setUpSyncFixture();

async function createCopy(entity: HouseEntity, changes = {}, role: Role = 'employee') {
  const record = { ...fixture.house[entity], id: randomUUID(), ...changes };
  return { ...(await pushAs(role, buildCreate(entity, record))), recordId: record.id };
}

function listFlags() {
  return selectRecords(fixture.server.context.db, 'reviewFlag')
    .where('districtId', '=', fixture.districtId)
    .execute();
}

describe('on a reassigned property, the former assignee', () => {
  beforeEach(() => assignProperty('colleague'));

  test.each(['measurement', 'signature', 'email'] as const)(
    'can create a %s, which is flagged for the master',
    async (entity) => {
      const { status, recordId } = await createCopy(entity);
      expect(status).toBe('applied');
      expect(await listFlags()).toMatchObject([
        { entity, recordId, reason: 'reassigned', userId: fixture.employee.user.id },
      ]);
    },
  );

  test('can correct a record that they created offline', async () => {
    const { recordId } = await createCopy('contact');
    await pushAs('employee', buildUpdate('contact', recordId, { phone: '111' }, 0));
    expect(await findOnServer('contact', recordId)).toMatchObject({ phone: '111' });
  });

  test('cannot overwrite what the new assignee wrote into that record', async () => {
    const { recordId } = await createCopy('contact');
    await pushAs('colleague', buildUpdate('contact', recordId, { phone: '222' }));
    const result = await pushAs('employee', buildUpdate('contact', recordId, { phone: '111' }, 0));
    expect(result.code).toBe('notAssigned');
  });

  test("cannot delete the new assignee's work along with their own", async () => {
    const { recordId: installationId } = await createCopy('installation');
    await createCopy('measurement', { installationId }, 'colleague');
    const result = await pushAs('employee', buildDelete('installation', installationId, 0));
    expect(result.code).toBe('notAssigned');
  });

  test('can delete their own measurement with its work entry', async () => {
    const { recordId: measurementId } = await createCopy('measurement');
    const entry = await createCopy('workEntry', {
      source: 'measurement',
      visitId: null,
      measurementId,
    });
    expect(entry.status).toBe('applied');
    await pushAs('employee', buildDelete('measurement', measurementId, 0));
    expect(await findOnServer('workEntry', entry.recordId)).toBeNull();
  });

  test('plans a follow-up for the new assignee', async () => {
    const { recordId } = await createCopy('appointment');
    const expected = { userId: fixture.colleague.user.id };
    expect(await findOnServer('appointment', recordId)).toMatchObject(expected);
  });
});

test('a former assignee can add the PDF to an invoice that they issued before', async () => {
  const { recordId } = await createCopy('invoice', { status: 'issued', number: 'U2-1-00001' });
  await assignProperty('colleague');
  const pdfUri = `${'a'.repeat(64)}.pdf`;
  await pushAs('employee', buildUpdate('invoice', recordId, { pdfUri }));
  expect(await findOnServer('invoice', recordId)).toMatchObject({ pdfUri });
});

describe('on a deleted property', () => {
  beforeEach(() => pushAs('master', buildDelete('property', fixture.house.property.id)));

  test('a new record brings back the property with its records, and is flagged', async () => {
    const { recordId } = await createCopy('measurement');
    expect(await findOnServer('property', fixture.house.property.id)).not.toBeNull();
    expect(await findOnServer('contact', fixture.house.contact.id)).not.toBeNull();
    expect(await listFlags()).toMatchObject([{ recordId, reason: 'deleted' }]);
  });

  test('an edit brings back the property, and is flagged with its values', async () => {
    const { contact } = fixture.house;
    await pushAs('employee', buildUpdate('contact', contact.id, { phone: '111' }));
    expect(await findOnServer('contact', contact.id)).toMatchObject({ phone: '111' });
    expect(await listFlags()).toMatchObject([
      { reason: 'deleted', enteredValues: { phone: '111' } },
    ]);
  });

  test('an edit by the device that deleted it is refused', async () => {
    const operation = buildUpdate('contact', fixture.house.contact.id, { phone: '111' });
    expect((await pushAs('master', operation)).code).toBe('recordDeleted');
  });

  test('someone who never held it brings nothing back', async () => {
    expect((await createCopy('measurement', {}, 'colleague')).code).toBe('notAssigned');
    expect(await findOnServer('property', fixture.house.property.id)).toBeNull();
  });

  test('a refused record brings nothing back', async () => {
    const result = await createCopy('measurement', { appointmentId: randomUUID() });
    expect(result.code).toBe('missingReference');
    expect(await findOnServer('property', fixture.house.property.id)).toBeNull();
  });
});

test('a record that was deleted before its property stays deleted', async () => {
  await pushAs('master', buildDelete('contact', fixture.house.contact.id));
  await pushAs('master', buildDelete('property', fixture.house.property.id));
  await createCopy('measurement');
  expect(await findOnServer('contact', fixture.house.contact.id)).toBeNull();
});

test('bringing a record back hides no conflict from before its deletion', async () => {
  const { contact, property } = fixture.house;
  await pushAs('master', buildUpdate('contact', contact.id, { phone: '111' }));
  await pushAs('master', buildDelete('property', property.id));
  await createCopy('measurement');
  const result = await pushAs('employee', buildUpdate('contact', contact.id, { phone: '222' }));
  expect(result.overwritten).toEqual({ phone: '111' });
});

test('a measurement brings back its deleted installation', async () => {
  await pushAs('master', buildDelete('installation', fixture.house.installation.id));
  await createCopy('measurement');
  expect(await findOnServer('installation', fixture.house.installation.id)).not.toBeNull();
});

test('a new record loses its optional reference to a deleted one', async () => {
  const unitId = fixture.house.unit.id;
  await pushAs('master', buildDelete('unit', unitId));
  const { recordId } = await createCopy('contact', { unitId });
  expect(await findOnServer('contact', recordId)).toMatchObject({ unitId: null });
});

test('work for an appointment that has moved to another property is accepted', async () => {
  const appointmentId = fixture.house.appointment.id;
  const { recordId: propertyId } = await createCopy('property');
  await pushAs('master', buildUpdate('appointment', appointmentId, { propertyId }));
  expect((await createCopy('visit', { appointmentId })).status).toBe('applied');
});

describe('appointments and assignment', () => {
  test('reassigning a property moves its planned appointments', async () => {
    await assignProperty('colleague');
    const appointment = await findOnServer('appointment', fixture.house.appointment.id);
    expect(appointment!.userId).toBe(fixture.colleague.user.id);
  });

  test("it leaves finished appointments and the master's own alone", async () => {
    const { master, employee } = fixture;
    const done = await createCopy('appointment', { status: 'done' });
    const survey = await createCopy('appointment', { userId: master.user.id }, 'master');
    await assignProperty('colleague');
    expect((await findOnServer('appointment', done.recordId))!.userId).toBe(employee.user.id);
    expect((await findOnServer('appointment', survey.recordId))!.userId).toBe(master.user.id);
  });
});
