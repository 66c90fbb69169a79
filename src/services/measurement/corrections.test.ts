import { createDocumentFixture, type DocumentFixture } from '../../../test/support/documentFixture';
import { correctLeak, LEAK_RATES, measureLeak } from '../../../test/support/letterFixture';
import { getRecord } from '../../database/queries/records';
import type { EntityRecord } from '../../domain/entities/registry';
import { closeDefect, updateDefect } from '../defects/defects';
import { recordProposedDefect } from './measurements';

let fixture: DocumentFixture;
let defect: EntityRecord<'defect'>;

beforeEach(async () => {
  fixture = await createDocumentFixture({ clock: { getNow: () => new Date('2027-03-10T10:00Z') } });
  const boiler = await fixture.addRecord('installation', { kind: 'fireplace', fuel: 'naturalGas' });
  const { id } = await measureLeak(fixture.session, boiler.id, LEAK_RATES.reduced);
  defect = await recordProposedDefect(fixture.session, id);
});

async function correctAndReadDefect(leakRate: string) {
  await correctLeak(fixture.session, defect.measurementId!, leakRate);
  return getRecord(fixture.session.store.db, 'defect', defect.id);
}

test('a leak corrected from 2.5 to 6.5 l/h becomes a danger that is due today', async () => {
  expect(await correctAndReadDefect(LEAK_RATES.dangerous)).toMatchObject({
    severity: 'danger',
    deadline: '2027-03-10',
  });
});

test("the defect's text gets the corrected value", async () => {
  expect((await correctAndReadDefect('3,5')).text).toBe(defect.text.replace('2,5', '3,5'));
});

test("the sweep's own line and deadline stay", async () => {
  const changes = { text: `${defect.text}\nAm Zähler`, deadline: '2027-03-20' };
  await updateDefect(fixture.session, defect.id, changes);
  expect(await correctAndReadDefect('3,5')).toMatchObject({
    ...changes,
    text: changes.text.replace('2,5', '3,5'),
  });
});

test('a danger that is corrected back gets its earlier severity and deadline', async () => {
  await correctAndReadDefect(LEAK_RATES.dangerous);
  expect(await correctAndReadDefect(LEAK_RATES.reduced)).toEqual(defect);
});

test('a correction to a pass leaves the defect for the sweep to withdraw', async () => {
  expect(await correctAndReadDefect(LEAK_RATES.tight)).toEqual(defect);
});

test('a closed defect stays as it is', async () => {
  const closedDefect = await closeDefect(fixture.session, defect.id);
  expect(await correctAndReadDefect(LEAK_RATES.dangerous)).toEqual(closedDefect);
});
