import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../../src/domain/limits';
import { formatColumn, formatPageColumn, parsePage } from '../../../src/domain/sync/pageText';
import type { EntityColumns, PullResponse } from '../../../src/domain/sync/protocol';
import { setUpSyncFixture, type Role } from '../../../test/support/syncFixture';
import {
  buildDelete,
  buildUpdate,
  insertServerRecords,
  listPulledRecords,
  transposeColumns,
} from '../../../test/support/syncRequests';
import { writeToDistrict } from '../districtWriter';
import { PAGE_JSON_LENGTH } from './pullChanges';

const { fixture, pushAs, pullAs, assignProperty } = setUpSyncFixture();

async function pullAllPages(role: Role): Promise<PullResponse[]> {
  const pages = [await pullAs(role)];
  while (pages.at(-1)!.more) pages.push(await pullAs(role, pages.at(-1)!.since));
  return pages;
}

function buildCopies<Record>(record: Record, length: number): (Record & { id: string })[] {
  return Array.from({ length }, () => ({ ...record, id: randomUUID() }));
}

test('rows carry dates, times, numbers and JSON as they were written', async () => {
  const page = await pullAs('employee');
  for (const entity of ['appointment', 'installation', 'measurement', 'defect'] as const) {
    expect(listPulledRecords(page, entity)).toMatchObject([fixture.house[entity]]);
  }
});

test('rows carry text that holds JSON syntax as it was written', async () => {
  const payload = { notes: '"],[\\"null\n\t\u2028🧹', accessNotes: 'null', lat: 1e-7 };
  await pushAs('master', buildUpdate('property', fixture.house.property.id, payload));
  expect(listPulledRecords(await pullAs('employee'), 'property')).toMatchObject([payload]);
});

test('a pull after the last change is empty', async () => {
  const { since, epoch } = await pullAs('employee');
  const expected = { changes: {}, removed: {}, since, more: false, epoch };
  expect(await pullAs('employee', since)).toEqual(expected);
});

test("an employee's cursor passes the changes of colleagues", async () => {
  expect((await pullAs('colleague')).since).toBe((await pullAs('master')).since);
});

test('a deletion arrives with everything under the record', async () => {
  const { installation, measurement, photo } = fixture.house;
  const { since } = await pullAs('employee');
  await pushAs('master', buildDelete('installation', installation.id));
  expect((await pullAs('employee', since)).removed).toEqual({
    installation: [installation.id],
    measurement: [measurement.id],
    photo: [photo.id],
  });
});

test('a deletion does not reach a colleague', async () => {
  const { since } = await pullAs('colleague');
  await pushAs('master', buildDelete('property', fixture.house.property.id));
  expect((await pullAs('colleague', since)).removed).toEqual({});
});

describe('a reassignment', () => {
  let since: string;

  beforeEach(async () => {
    ({ since } = await pullAs('master'));
    await assignProperty('colleague');
  });

  test('evicts every record from the former assignee', async () => {
    const { signature, ...records } = fixture.house;
    const expected = Object.entries(records).map(([entity, { id }]) => [entity, [id]]);
    expect((await pullAs('employee', since)).removed).toEqual(Object.fromEntries(expected));
  });

  test('delivers the older records to the new assignee, with their versions unchanged', async () => {
    const page = await pullAs('colleague', since);
    expect(listPulledRecords(page, 'measurement')).toMatchObject([{ version: 1 }]);
  });

  test('removes nothing from a master who held the property', async () => {
    await assignProperty('master');
    await assignProperty('employee');
    expect((await pullAs('master', since)).removed).toEqual({});
  });

  test('that is reversed delivers the records again', async () => {
    await assignProperty('employee');
    expect(listPulledRecords(await pullAs('employee', since), 'contact')).toHaveLength(1);
  });
});

test('the pages of a full sync hold each record once', async () => {
  const unit = buildCopies(fixture.house.unit, LIMITS.rowsPerPull);
  await insertServerRecords(fixture.server, fixture.districtId, { unit });
  const pages = await pullAllPages('employee');
  const rows = pages.flatMap(({ changes }) => Object.values(changes).flatMap(({ rows }) => rows));
  expect(pages).toHaveLength(2);
  expect([rows.length, new Set(rows.map(([id]) => id)).size]).toEqual([
    pages[0].total,
    pages[0].total,
  ]);
});

test('a page of large records ends at its size limit', async () => {
  const svgPath = `M0 0${'L1 1'.repeat(45_000)}`;
  const signature = buildCopies({ ...fixture.house.signature, svgPath }, 30);
  await insertServerRecords(fixture.server, fixture.districtId, { signature });
  const pages = await pullAllPages('employee');
  expect(JSON.stringify(pages[0]).length).toBeLessThan(PAGE_JSON_LENGTH + 2 * svgPath.length);
  expect(pages.flatMap((page) => listPulledRecords(page, 'signature'))).toHaveLength(30);
});

test("each entity's rows stand on a line of their own", async () => {
  const { server, master } = fixture;
  const response = await server.app.inject({ url: '/sync/pull', headers: master.headers });
  expect(response.body.split('\n')).toContain(JSON.stringify(response.json().changes.user.rows));
});

test('a page marks each column and its values', async () => {
  const { server, master } = fixture;
  const url = '/sync/pull?format=columns';
  const response = await server.app.inject({ url, headers: master.headers });
  const [userIds] = response.json().changes.user.columns;
  expect(response.body).toContain(formatPageColumn(formatColumn(userIds)));
});

test.each([
  ['gzip', 'gzip'],
  ['zstd, br, gzip', 'br'],
  ['gzip, br;q=0', 'gzip'],
])('a client that accepts %j gets a page in %s', async (acceptedEncodings, encoding) => {
  const headers = { ...fixture.master.headers, 'accept-encoding': acceptedEncodings };
  const response = await fixture.server.app.inject({ url: '/sync/pull', headers });
  expect(response.headers['content-encoding']).toBe(encoding);
});

test('a page in columns holds the same records as one in rows', async () => {
  const { server, districtId, house, employee } = fixture;
  const installations = [
    { ...house.installation, id: randomUUID(), nominalKw: 1e-7, notes: '"],\n [\r' },
    { ...house.installation, id: randomUUID(), nominalKw: null, commissionedOn: '1987-06-05' },
  ];
  await insertServerRecords(server, districtId, { installation: installations });
  const url = '/sync/pull?format=columns';

  const response = await server.app.inject({ url, headers: employee.headers });

  const page = parsePage(response.body)!;
  const changes = Object.entries(page.changes).map(([entity, records]) => [
    entity,
    transposeColumns(records as EntityColumns),
  ]);
  expect({ ...page, changes: Object.fromEntries(changes) }).toEqual(await pullAs('employee'));
});

test.each([
  'start=2027-03-10T00:00:00Z&end=2027-03-12T00:00:00Z',
  'start=2027-03-10T00:00:00Z',
  'start=today&end=tomorrow',
])('the day %s is refused', async (query) => {
  const { headers } = fixture.employee;
  const response = await fixture.server.app.inject({ url: `/sync/pull/day?${query}`, headers });
  expect(response.statusCode).toBe(400);
});

test('the cursor misses no row of concurrent writers whose clocks differ', async () => {
  const { server, districtId, house } = fixture;
  const pulledIds = new Set<unknown>();
  let { since } = await pullAs('employee');
  let isWriting = true;

  async function writeUnits(writerIndex: number): Promise<void> {
    const getNow = () => new Date(Date.now() + (writerIndex - 3) * 3_600_000);
    for (const unit of buildCopies(house.unit, 10)) {
      await writeToDistrict(
        { ...server.context, getNow },
        districtId,
        { kind: 'server' },
        (writer) => writer.createRecord('unit', unit),
      );
    }
  }
  async function pullUnits(): Promise<void> {
    const page = await pullAs('employee', since);
    listPulledRecords(page, 'unit').forEach(({ id }) => pulledIds.add(id));
    since = page.since;
  }

  const writers = Promise.all([0, 1, 2, 3, 4, 5].map(writeUnits)).finally(
    () => (isWriting = false),
  );
  while (isWriting) await pullUnits();
  await writers;
  await pullUnits();
  expect(pulledIds.size).toBe(60);
});

test('a page has no more rows than the requested limit', async () => {
  const { headers } = fixture.employee;
  const response = await fixture.server.app.inject({ url: '/sync/pull?limit=3', headers });
  const { changes, more } = response.json<PullResponse>();
  expect(Object.values(changes).flatMap(({ rows }) => rows)).toHaveLength(3);
  expect(more).toBe(true);
});
