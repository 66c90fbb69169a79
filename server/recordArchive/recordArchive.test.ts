import { fetchArchivePage, requestRestoration } from '../../src/api/recordArchiveApi';
import { countDependents } from '../../src/database/queries/dependents';
import { listPropertyRecords } from '../../src/database/queries/records';
import { ENTITY_NAMES, type EntityName } from '../../src/domain/entities/registry';
import { deriveVoidId } from '../../src/domain/entities/voids';
import { ARCHIVED_ENTITIES } from '../../src/domain/recordArchive/recordArchive';
import { omitFields } from '../../src/domain/sync/recordValues';
import { findVersionState } from '../../src/services/documents/versionState';
import { createCertificate, toReference } from '../../test/support/letterFixture';
import { setUpSyncFixture } from '../../test/support/syncFixture';
import { createTestDistrict } from '../../test/support/testAccounts';
import { syncDevices, type TestDevice } from '../../test/support/testDevice';

const { fixture, openDevice } = setUpSyncFixture();

let master: TestDevice;
let employee: TestDevice;
beforeEach(async () => {
  const { defect, installation, measurement, photo } = fixture.house;
  master = await openDevice('master');
  employee = await openDevice('employee');
  await employee.updateRecord('defect', defect.id, {
    installationId: installation.id,
    measurementId: measurement.id,
  });
  await employee.updateRecord('photo', photo.id, { defectId: defect.id });
  await employee.sync.syncNow();
});

const getReference = (entity: EntityName) => ({ entity, recordId: fixture.house[entity].id });
const listEntries = async (search = '', device = master) =>
  (await fetchArchivePage(device.api, search)).entries;

async function archiveRecord({ entity, recordId }: { entity: EntityName; recordId: string }) {
  await employee.deleteRecord(entity, recordId);
  await employee.sync.syncNow();
}

async function restoreRecord(reference: { entity: EntityName; recordId: string }) {
  await requestRestoration(master.api, reference);
  await syncDevices(employee, master);
}

/** Without e-mails, whose status the server's worker changes. */
async function readEmployeeRecords() {
  const records = [];
  for (const entity of ENTITY_NAMES.filter((name) => name !== 'email')) {
    records.push(
      ...(await employee.store.db.selectFrom(entity).selectAll().orderBy('id').execute()),
    );
  }
  return records.map((record) => omitFields(record, ['version', 'updatedAt']));
}

describe.each(ARCHIVED_ENTITIES)('a deleted %s', (entity) => {
  test('is listed with its address, its author and what the confirmation named', async () => {
    const reference = getReference(entity);
    const dependentCounts = await countDependents(
      employee.store.db,
      fixture.house.property.id,
      reference,
    );
    await archiveRecord(reference);
    expect(await listEntries()).toEqual([
      expect.objectContaining({
        ...reference,
        street: 'Lindenstraße',
        userName: 'Emil Esser',
        dependentCounts,
      }),
    ]);
  });

  test('is restored with all its records and references', async () => {
    const records = await readEmployeeRecords();
    await archiveRecord(getReference(entity));
    await restoreRecord(getReference(entity));
    expect(await readEmployeeRecords()).toEqual(records);
  });
});

test('the deletion of an installation names its measurement and its photo', async () => {
  const { db } = employee.store;
  expect(
    await countDependents(db, fixture.house.property.id, getReference('installation')),
  ).toMatchObject({
    measurement: 1,
    photo: 1,
  });
});

test('a measurement is restored together with its archived property', async () => {
  const records = await readEmployeeRecords();
  await archiveRecord(getReference('measurement'));
  await archiveRecord(getReference('property'));
  await restoreRecord(getReference('measurement'));
  expect(await readEmployeeRecords()).toEqual(records);
});

test('a letter that was made and deleted offline is restored with its PDF', async () => {
  const certificate = await createCertificate(employee, fixture.house.measurement.id);
  await archiveRecord(toReference(certificate));
  await restoreRecord(toReference(certificate));
  const bytes = await master.files.readFile({
    ...toReference(certificate),
    fileKey: certificate.pdfUri!,
  });
  expect(Buffer.from(bytes).toString()).toContain('Anna Albers');
});

test("a restored measurement's certificate is current again", async () => {
  const { id } = await createCertificate(employee, fixture.house.measurement.id);
  await archiveRecord(getReference('measurement'));
  await restoreRecord(getReference('measurement'));
  expect(await findVersionState(employee.store.db, id)).toBe('current');
});

test('an e-mail that was queued when its property was deleted comes back withdrawn', async () => {
  const { id } = await employee.createRecord('email', { ...fixture.house.email, id: undefined });
  await archiveRecord(getReference('property'));
  await restoreRecord(getReference('property'));
  expect(await employee.findRecord('email', id)).toMatchObject({ withdrawalReason: 'byUser' });
});

test.each([
  ['measurement', 'lindenstr. 2', 1],
  ['property', 'LINDEN', 1],
  ['property', 'Amselweg', 0],
] as const)('the search for a deleted %s by %j finds %i', async (entity, search, count) => {
  await archiveRecord(getReference(entity));
  expect(await listEntries(search)).toHaveLength(count);
});

test('an employee can neither search nor restore', async () => {
  await archiveRecord(getReference('defect'));
  await expect(listEntries('', employee)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(requestRestoration(employee.api, getReference('defect'))).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test("another district's master can neither find nor restore", async () => {
  await archiveRecord(getReference('defect'));
  const foreigner = await openDevice((await createTestDistrict(fixture.server)).master);
  expect(await listEntries('', foreigner)).toEqual([]);
  await expect(requestRestoration(foreigner.api, getReference('defect'))).rejects.toMatchObject({
    code: 'notFound',
  });
});

describe('an undone visit', () => {
  const WORK = { task: 'sweep', date: '2026-03-02', source: 'visit' } as const;
  let reference: { entity: 'visit'; recordId: string };

  const createVisit = (finishedAt: string) =>
    employee.createRecord('visit', {
      ...fixture.house.visit,
      id: undefined,
      appointmentId: fixture.house.appointment.id,
      finishedAt,
    });

  beforeEach(async () => {
    const work = { ...WORK, propertyId: fixture.house.property.id };
    reference = { entity: 'visit', recordId: (await createVisit('2026-03-02T08:30:00Z')).id };
    const { id } = await employee.createRecord('workEntry', {
      ...work,
      visitId: reference.recordId,
    });
    await employee.createRecord('workEntry', {
      ...work,
      voidsId: id,
      id: deriveVoidId(id),
    });
    await archiveRecord(reference);
  });

  test('is restored with its work entered again', async () => {
    await restoreRecord(reference);
    const entries = await listPropertyRecords(
      employee.store.db,
      'workEntry',
      fixture.house.property.id,
    );
    expect(entries.filter(({ visitId }) => visitId === reference.recordId)).toMatchObject([
      WORK,
      WORK,
    ]);
  });

  test('closes its appointment when it is restored', async () => {
    await restoreRecord(reference);
    expect(await employee.findRecord('appointment', fixture.house.appointment.id)).toMatchObject({
      status: 'done',
    });
  });

  test('is not restored after its appointment was finished again', async () => {
    await createVisit('2026-03-02T08:45:00Z');
    await employee.sync.syncNow();
    await expect(restoreRecord(reference)).rejects.toMatchObject({ code: 'visitFinishedAgain' });
  });
});
