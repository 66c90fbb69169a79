import { createDocumentFixture, type DocumentFixture } from '../../../test/support/documentFixture';
import { listDefectGroups } from '../../database/queries/defectStatistics';
import { buildTimeline, countDefects } from '../../domain/district/defectStatistics';
import type { EntityInput } from '../../domain/entities/registry';
import { storeDefectStatistics } from './defectStatistics';

const TODAY = '2026-04-15';
const PERIOD = { firstDate: '2026-01-31', lastDate: '2026-03-01' };

let fixture: DocumentFixture;

beforeEach(async () => {
  fixture = await createDocumentFixture();
});

function addDefect(values: Partial<EntityInput<'defect'>> = {}) {
  return fixture.addRecord('defect', {
    area: 'chimney',
    severity: 'major',
    text: 'Riss bei Frau Müller',
    foundOn: PERIOD.firstDate,
    deadline: TODAY,
    ...values,
  });
}

function listGroups() {
  return listDefectGroups(fixture.session.store.db, PERIOD, TODAY);
}

async function renderStatistics(): Promise<string> {
  const { id } = await storeDefectStatistics(fixture.session, PERIOD);
  return (await fixture.readPdfBytes('document', id)).toString();
}

it("counts the period's first and last day, and no day outside it", async () => {
  for (const foundOn of ['2026-01-30', '2026-01-31', '2026-03-01', '2026-03-02']) {
    await addDefect({ foundOn });
  }
  expect(countDefects(await listGroups())).toBe(2);
});

it.each([
  ['open', { deadline: TODAY }],
  ['overdue', { deadline: '2026-04-14' }],
  ['fixed', { deadline: '2026-04-14', closedOn: TODAY }],
])('counts a defect as %s with %j', async (state, values) => {
  await addDefect(values);
  expect(await listGroups()).toMatchObject([{ state, count: 1 }]);
});

it('has a bar for a month without defects', async () => {
  await addDefect();
  await addDefect({ severity: 'minor' });
  await addDefect({ foundOn: PERIOD.lastDate });

  const { bars } = buildTimeline(await listGroups(), PERIOD, String);

  expect(bars.map(({ value }) => value)).toEqual([2, 0, 1]);
});

it('has one bar a year for a period of more than two years', async () => {
  await addDefect();

  const { bars } = buildTimeline(
    await listGroups(),
    { ...PERIOD, firstDate: '2024-01-01' },
    String,
  );

  expect(bars).toEqual([
    { label: '2024', value: 0 },
    { label: '2025', value: 0 },
    { label: '2026', value: 1 },
  ]);
});

it("writes the document in the district's document language", async () => {
  expect(await renderStatistics()).toContain('Mängelstatistik 31.01.2026 – 01.03.2026');
});

it('names no customer in the document', async () => {
  await addDefect();
  expect(await renderStatistics()).not.toMatch(/Müller|Lindenstraße|10042/);
});

it('stores unchanged statistics once', async () => {
  const { id } = await storeDefectStatistics(fixture.session, PERIOD);
  expect(await storeDefectStatistics(fixture.session, PERIOD)).toMatchObject({ id });
});
