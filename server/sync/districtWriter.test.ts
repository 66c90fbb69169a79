import { randomUUID } from 'node:crypto';
import { setUpSyncFixture } from '../../test/support/syncFixture';
import { createTestDistrict } from '../../test/support/testAccounts';
import { writeToDistrict, type DistrictWriter } from './districtWriter';
import type { WriteListener } from './listeners';

const { fixture, findOnServer } = setUpSyncFixture();

function writeRecords<Result>(
  work: (writer: DistrictWriter) => Promise<Result>,
  listener: WriteListener = {},
) {
  const context = { ...fixture.server.context, writeListeners: [listener] };
  return writeToDistrict(context, fixture.districtId, { kind: 'office' }, work);
}

test('one invalid record rolls back the whole transaction', async () => {
  const unit = { ...fixture.house.unit, id: randomUUID() };
  const contact = { ...fixture.house.contact, id: randomUUID(), propertyId: randomUUID() };
  await expect(
    writeRecords((writer) => writer.insertRecords({ unit: [unit], contact: [contact] })),
  ).rejects.toMatchObject({ code: 'missingReference' });
  expect(await findOnServer('unit', unit.id)).toBeNull();
});

test('an id that exists cannot be created again', async () => {
  await expect(
    writeRecords((writer) => writer.createRecord('unit', fixture.house.unit)),
  ).rejects.toMatchObject({ code: 'recordExists' });
});

test('an update that changes nothing keeps the version', async () => {
  const { id, label } = fixture.house.unit;
  await writeRecords((writer) => writer.updateRecords('unit', [{ id, label }]));
  expect(await findOnServer('unit', id)).toMatchObject({ version: 1 });
});

test('a deletion clears optional references', async () => {
  const { contact, unit } = fixture.house;
  await writeRecords((writer) => writer.updateRecord('contact', contact.id, { unitId: unit.id }));
  await writeRecords((writer) => writer.deleteRecord('unit', unit.id));
  expect(await findOnServer('contact', contact.id)).toMatchObject({ unitId: null, version: 3 });
});

test('a writer cannot reach the records of another district', async () => {
  const { districtId } = await createTestDistrict(fixture.server);
  await expect(
    writeToDistrict(fixture.server.context, districtId, { kind: 'office' }, (writer) =>
      writer.updateRecord('unit', fixture.house.unit.id, { label: 'x' }),
    ),
  ).rejects.toMatchObject({ code: 'recordNotFound' });
});

describe('a listener', () => {
  test('gets the net change of each record once, side effects included', async () => {
    const { house, colleague, employee } = fixture;
    const listener = jest.fn();
    await writeRecords(
      async (writer) => {
        await writer.updateRecord('appointment', house.appointment.id, { notes: 'Hund' });
        await writer.updateRecord('property', house.property.id, {
          assignedUserId: colleague.user.id,
        });
      },
      { onRecordsWritten: { appointment: listener } },
    );
    expect(listener.mock.calls.map(([, changes]) => changes)).toMatchObject([
      [
        {
          before: { notes: null, userId: employee.user.id },
          after: { notes: 'Hund', userId: colleague.user.id },
        },
      ],
    ]);
  });

  test('that fails rolls back the write', async () => {
    const { id } = fixture.house.unit;
    const onRecordsWritten = { unit: () => Promise.reject(new Error('Listener failed')) };
    await expect(
      writeRecords((writer) => writer.deleteRecord('unit', id), { onRecordsWritten }),
    ).rejects.toThrow('Listener failed');
    expect(await findOnServer('unit', id)).not.toBeNull();
  });

  test('is told of a file once', async () => {
    const { id: recordId, pdfUri: fileKey } = fixture.house.document;
    const files = [{ entity: 'document' as const, recordId, fileKey: fileKey! }];
    const onFilesStored = jest.fn();
    await writeRecords((writer) => writer.confirmFiles(files), { onFilesStored });
    await writeRecords((writer) => writer.confirmFiles(files), { onFilesStored });
    expect(onFilesStored.mock.calls.map(([, storedFiles]) => storedFiles)).toEqual([files]);
  });
});
