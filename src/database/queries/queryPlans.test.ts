import { createTestPlatform } from '../../../test/support/testPlatform';
import { loadFormLabels } from '../../documents/searchLabels';
import { ENTITY_NAMES } from '../../domain/entities/registry';
import { DEFAULT_WORK_FILTER } from '../../domain/openWork/openWork';
import { openStore } from '../openStore';
import type { Database } from '../schema';
import { listServerEmails } from './emails';
import { findWorkPage } from './openWork';
import { listOutdatedCertificates } from './reports';

const WORK_TABLES = ['appointment', 'installation', 'detector', 'defect', 'energyLawCheck'];

/** How SQLite reads `tables` in the first statement of `runQuery`. */
async function listTableAccesses(
  tables: readonly string[],
  runQuery: (db: Database) => Promise<unknown>,
): Promise<string[]> {
  const platform = createTestPlatform();
  const connection = await platform.sqlite.openDatabase('test');
  const store = await openStore(connection, platform);
  // The store reads the schema before its first statement.
  await store.waitUntilIdle();
  const executeQuery = jest.spyOn(connection, 'executeQuery');
  await runQuery(store.db);
  const [sql, parameters] = executeQuery.mock.calls[0];
  const plan = await connection.executeQuery(`explain query plan ${sql}`, parameters);
  await store.close();
  const accessPattern = new RegExp(`^(SCAN|SEARCH) (${tables.join('|')})\\b`);
  return plan.map(({ detail }) => detail).filter((detail) => accessPattern.test(detail));
}

test.each([
  {},
  { userId: 'U2' },
  { tasks: ['sweep', 'detectors'] },
  { fromDate: '2026-03-01', toDate: '2026-03-31' },
  { status: 'done' },
])('open work with the filter %j reads table rows only by property', async (filter) => {
  const accesses = await listTableAccesses(WORK_TABLES, (db) =>
    findWorkPage(db, { ...DEFAULT_WORK_FILTER, ...filter }, '2026-03-10', 30),
  );

  expect(accesses).not.toEqual([]);
  expect(accesses.filter((detail) => !/COVERING INDEX|\(propertyId=\?\)/.test(detail))).toEqual([]);
});

test('listServerEmails reads only the e-mails with that status and user', async () => {
  const accesses = await listTableAccesses(ENTITY_NAMES, (db) =>
    listServerEmails(db, 'U2', 'queued'),
  );

  expect(accesses).toEqual(['SEARCH email USING INDEX email_status (status=? AND userId=?)']);
});

test('listOutdatedCertificates scans only the measurements that did not pass', async () => {
  const accesses = await listTableAccesses(ENTITY_NAMES, (db) =>
    listOutdatedCertificates(db, '2027-01-01'),
  );

  expect(accesses.filter((detail) => detail.startsWith('SCAN'))).toEqual([
    'SCAN measurement USING INDEX measurement_notPassed',
  ]);
});

test('loadFormLabels reads the subjects from their index', async () => {
  const accesses = await listTableAccesses(['formDoc'], (db) => loadFormLabels('de', db));

  expect(accesses).toEqual([expect.stringMatching(/^SEARCH formDoc .*INDEX formDoc_subject/)]);
});
