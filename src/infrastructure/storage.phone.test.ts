import { digest } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from '../ports/storage';
import { cryptography } from './cryptography';
import { secureStorage } from './secureStorage';
import { sqlite } from './sqlite';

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
  const database = {
    getAllAsync: async (_sql: string, [id]: unknown[]) => [{ id }],
    closeAsync: jest.fn(),
  };
  let connection: SqliteConnection;

  beforeEach(async () => {
    jest.mocked(openDatabaseAsync).mockResolvedValue(database as never);
    connection = await sqlite.openDatabase('user.db');
  });

  test('each caller gets its own native connection', () => {
    expect(openDatabaseAsync).toHaveBeenCalledWith('user.db', { useNewConnection: true });
  });

  test('executeQuery binds its parameters and returns the rows', async () => {
    expect(await connection.executeQuery('select ? as id', [1])).toEqual([{ id: 1 }]);
  });

  test('close closes the native connection', async () => {
    await connection.close();
    expect(database.closeAsync).toHaveBeenCalled();
  });
});
