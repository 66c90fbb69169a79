import { Kysely, sql } from 'kysely';
import { createNodeSqlite } from '../../../test/support/nodeSqlite';
import { formatColumn, VALUE_SEPARATOR } from '../../domain/sync/pageText';
import type { ReceivedRecords } from '../../domain/sync/protocol';
import { createConnectionQueue } from '../connectionQueue';
import { createSqliteDialect } from '../sqliteDialect';
import { selectReceivedRows, toColumns } from './receivedRows';

async function readRows(records: ReceivedRecords, names = records.fields): Promise<unknown[][]> {
  const connection = await createNodeSqlite().openDatabase('test');
  const dialect = createSqliteDialect(connection, createConnectionQueue(), () => undefined);
  const db = new Kysely<unknown>({ dialect });
  const selection = selectReceivedRows('appointment', toColumns(records), names);
  const { rows } = await sql<object>`
    with received (${sql.join(names.map((name) => sql.id(name)))}) as (${selection})
    select * from received`.execute(db);
  await db.destroy();
  return rows.map(Object.values);
}

test.each([0, 1, 2, 10, 11, 100, 101, 1000, 1001, 10_001])(
  'each of %i records gets its own values',
  async (length) => {
    const rows = Array.from({ length }, (_, index) => [`id${index}`, index, `Haus ${index}`]);
    expect(await readRows({ fields: ['id', 'version', 'notes'], rows })).toEqual(rows);
  },
);

test('a column of one value gives it to every record', async () => {
  const columns = [['a', 'b'], [['sweep']]].map(formatColumn);
  expect(await readRows({ fields: ['id', 'tasks'], columns })).toEqual([
    ['a', '["sweep"]'],
    ['b', '["sweep"]'],
  ]);
});

test('an array is one value, however deep it is', async () => {
  const rows = [
    ['a', [[[[1]]], []]],
    ['b', null],
  ];
  expect(await readRows({ fields: ['id', 'tasks'], rows }, ['tasks'])).toEqual([
    ['[[[[1]]],[]]'],
    [null],
  ]);
});

test('text that holds JSON syntax stays as it is', async () => {
  const notes = `"]]],[[["${VALUE_SEPARATOR}\\\r\u2028🧹`;
  const rows = Array.from({ length: 12 }, (_, index) => [`id${index}`, notes + index]);
  expect(await readRows({ fields: ['id', 'notes'], rows })).toEqual(rows);
});

test('a field that the server did not send gets its default', async () => {
  const records = { fields: ['id'], rows: [['a']] };
  expect(await readRows(records, ['status', 'notes'])).toEqual([['planned', null]]);
});
