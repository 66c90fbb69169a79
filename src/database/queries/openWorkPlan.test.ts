import { createTestPlatform } from '../../../test/support/testPlatform';
import { DEFAULT_WORK_FILTER } from '../../domain/openWork/openWork';
import { openStore } from '../openStore';
import { findWorkPage } from './openWork';

const TABLE_ACCESS_PATTERN =
  /^(SCAN|SEARCH) (appointment|installation|detector|defect|energyLawCheck) /;

async function listTableAccesses(filter: object): Promise<string[]> {
  const platform = createTestPlatform();
  const connection = await platform.sqlite.openDatabase('test');
  const store = await openStore(connection, platform);
  const executeQuery = jest.spyOn(connection, 'executeQuery');
  await findWorkPage(store.db, { ...DEFAULT_WORK_FILTER, ...filter }, '2026-03-10', 30);
  const [sql, parameters] = executeQuery.mock.calls[0];
  const plan = await connection.executeQuery(`explain query plan ${sql}`, parameters);
  await store.close();
  return plan.map(({ detail }) => detail).filter((detail) => TABLE_ACCESS_PATTERN.test(detail));
}

test.each([
  {},
  { userId: 'U2' },
  { tasks: ['sweep', 'detectors'] },
  { fromDate: '2026-03-01', toDate: '2026-03-31' },
  { status: 'done' },
])('the filter %j reads table rows only by property', async (filter) => {
  const accesses = await listTableAccesses(filter);
  expect(accesses).not.toEqual([]);
  expect(accesses.filter((detail) => !/COVERING INDEX|\(propertyId=\?\)/.test(detail))).toEqual([]);
});
