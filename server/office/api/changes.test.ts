import { setUpOfficeFixture } from '../../../test/support/officeFixture';
import { TEST_FILE_BYTES } from '../../../test/support/testRecords';
import { hashSecret } from '../../auth/secrets';
import { markDatabaseRestored } from '../../sync/restore/markRestored';
import { createOfficeKey } from '../officeKeys';

const {
  fixture,
  officeKey,
  callOfficeApi,
  writeAsMaster,
  issueInvoice,
  uploadPdf,
  createOtherDistrict,
} = setUpOfficeFixture();
let cursor: string | undefined;

beforeEach(() => {
  cursor = undefined;
});

/** Reads all pages after `cursor`, and advances it. */
async function readNewChanges(query = '') {
  const changes = [];
  let page;
  do {
    const path = `/changes?${query}${cursor ? `&cursor=${cursor}` : ''}`;
    page = (await callOfficeApi('GET', path)).json();
    changes.push(...page.changes);
    ({ cursor } = page);
  } while (page.hasMore);
  return changes;
}

test('small pages yield the same changes as one page', async () => {
  const expectedChanges = await readNewChanges();
  cursor = undefined;
  expect(expectedChanges.length).toBeGreaterThan(10);
  expect(await readNewChanges('limit=3')).toEqual(expectedChanges);
});

test('a reader misses none of many concurrent writes', async () => {
  await readNewChanges();
  const { id, ...visit } = fixture.house.visit;
  const createVisit = () => writeAsMaster((writer) => writer.createRecord('visit', visit));
  const expectedIds: string[] = [];
  const changes = [];
  for (let round = 0; round < 5; round++) {
    const writes = Promise.all(Array.from({ length: 6 }, createVisit));
    changes.push(...(await readNewChanges('limit=2')));
    expectedIds.push(...(await writes).map((record) => record.id));
  }
  changes.push(...(await readNewChanges()));
  expect(changes.map((change) => change.id).sort()).toEqual(expectedIds.sort());
});

test('an issued invoice appears, and no draft', async () => {
  const { id } = await issueInvoice();
  expect(await readNewChanges('entities=invoice&entities=formDoc')).toMatchObject([
    { entity: 'invoice', id, invoice: { number: 'U2-1-00001', total: '11.90' } },
  ]);
});

test('a deletion appears, except that of a draft', async () => {
  await readNewChanges();
  const { defect, invoice } = fixture.house;
  await writeAsMaster((writer) => writer.deleteRecord('invoice', invoice.id));
  await writeAsMaster((writer) => writer.deleteRecord('defect', defect.id));
  expect(await readNewChanges()).toEqual([
    { entity: 'defect', id: defect.id, isDeleted: true, files: [] },
  ]);
});

describe('a file', () => {
  test('that arrives after its record delivers the record again', async () => {
    const { id, pdfUri } = await issueInvoice();
    expect(await readNewChanges('entities=invoice')).toMatchObject([{ id, files: [] }]);
    await uploadPdf('invoice', id);
    expect(await readNewChanges('entities=invoice')).toMatchObject([
      { id, files: [{ field: 'pdfUri', path: `/office/v1/files/invoice/${id}/${pdfUri}` }] },
    ]);
  });

  test('is served with its media type', async () => {
    const { id } = await issueInvoice();
    const fileKey = await uploadPdf('invoice', id);
    const response = await callOfficeApi('GET', `/files/invoice/${id}/${fileKey}`);
    expect(response.headers['content-type']).toBe('application/pdf');
    expect(response.rawPayload).toEqual(Buffer.from(TEST_FILE_BYTES));
  });

  test("is not served to another district's key, even through a record with the same file key", async () => {
    const fileKey = await uploadPdf('document', fixture.house.document.id);
    const { secret, house } = await createOtherDistrict();
    for (const { id } of [fixture.house.document, house.document]) {
      const path = `/files/document/${id}/${fileKey}`;
      expect((await callOfficeApi('GET', path, undefined, secret)).statusCode).toBe(404);
    }
  });
});

test('an unfiltered cursor of version 1.0 continues where it stopped', async () => {
  await readNewChanges();
  const [stamp, , epoch] = cursor!.split('.');
  const releasedFilter = `${fixture.master.user.districtId},user,property,unit,contact,installation,appointment,visit,measurement,defect,photo,detector,detectorLog,energyLawCheck,signature,invoice,formDoc,document`;
  cursor = [stamp, hashSecret(releasedFilter).slice(0, 12), epoch].join('.');

  expect(await readNewChanges()).toEqual([]);
});

describe('a cursor is refused', () => {
  async function getErrorCode() {
    return (await callOfficeApi('GET', `/changes?cursor=${cursor}`)).json().code;
  }

  test('with other entities', async () => {
    await readNewChanges('entities=visit');
    expect(await getErrorCode()).toBe('invalidRequest');
  });

  test('after a restore', async () => {
    await readNewChanges();
    const { context } = fixture.server;
    await markDatabaseRestored(context);
    Object.assign(officeKey, await createOfficeKey(context, fixture.master.principal, 'PC'));
    expect(await getErrorCode()).toBe('epochChanged');
  });
});
