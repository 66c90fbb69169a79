import { digest } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from '../ports/storage';
import { cryptography } from './cryptography';
import { secureStorage } from './secureStorage';
import { sqlite } from './sqlite';
import { MAX_STATEMENT_COUNT } from './statementCache';

jest.mock('expo-crypto');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('secureStorage keeps values readable for the background task and out of backups', async () => {
  await secureStorage.setItem('session', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('cryptography writes each byte of a digest as two hex digits', async () => {
  jest.mocked(digest).mockResolvedValue(Uint8Array.of(0x00, 0x0a, 0xff).buffer);
  expect(await cryptography.computeSha256(Uint8Array.of(1))).toBe('000aff');
});

describe('sqlite', () => {
  let finalizedSql: string[];
  const database = {
    getAllAsync: async (_sql: string, [id]: unknown[]) => [{ id }],
    prepareAsync: jest.fn(async (sql: string) => ({
      async executeAsync([id]: unknown[]) {
        if (id === 'invalid') throw new Error('constraint failed');
        return { getAllAsync: async () => [{ id }] };
      },
      finalizeAsync: async () => void finalizedSql.push(sql),
    })),
    closeAsync: jest.fn(),
  };
  let connection: SqliteConnection;

  beforeEach(async () => {
    finalizedSql = [];
    database.prepareAsync.mockClear();
    jest.mocked(openDatabaseAsync).mockResolvedValue(database as never);
    connection = await sqlite.openDatabase('user.db');
  });

  test('each caller gets its own native connection', () => {
    expect(openDatabaseAsync).toHaveBeenCalledWith('user.db', { useNewConnection: true });
  });

  test('executeQuery binds its parameters and returns the rows', async () => {
    expect(await connection.executeQuery('select ? as id', [1])).toEqual([{ id: 1 }]);
  });

  test('a repeated statement is prepared once and bound again', async () => {
    await connection.executeQuery('select ? as id', [1]);
    expect(await connection.executeQuery('select ? as id', [2])).toEqual([{ id: 2 }]);
    expect(database.prepareAsync).toHaveBeenCalledTimes(1);
  });

  test('overlapping queries share one statement, and each gets its own rows', async () => {
    const results = await Promise.all(
      [2, 3].map((id) => connection.executeQuery('select ? as id', [id])),
    );
    expect(results).toEqual([[{ id: 2 }], [{ id: 3 }]]);
    expect(database.prepareAsync).toHaveBeenCalledTimes(1);
  });

  test('a statement with a large parameter is not kept', async () => {
    await connection.executeQuery('select ? as id', ['x'.repeat(1_000_000)]);
    expect(database.prepareAsync).not.toHaveBeenCalled();
  });

  test('a failed statement is finalized', async () => {
    await expect(connection.executeQuery('select ?', ['invalid'])).rejects.toThrow('constraint');
    expect(finalizedSql).toEqual(['select ?']);
  });

  test('the least recently used statement is finalized beyond the limit', async () => {
    for (let index = 0; index < MAX_STATEMENT_COUNT; index++) {
      await connection.executeQuery(`select ${index}`, []);
    }
    await connection.executeQuery('select 0', []);
    await connection.executeQuery('select null', []);
    expect(finalizedSql).toEqual(['select 1']);
  });

  test('close finalizes the kept statements', async () => {
    await connection.executeQuery('select 1', []);
    await connection.close();
    expect(finalizedSql).toEqual(['select 1']);
  });

  test('close closes the native connection', async () => {
    await connection.close();
    expect(database.closeAsync).toHaveBeenCalled();
  });
});
