import { digest } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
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
  const database = { getAllAsync: jest.fn(async () => [{ id: 1 }]) };
  beforeEach(() => jest.mocked(openDatabaseAsync).mockResolvedValue(database as never));

  test('each caller gets its own native connection', async () => {
    await sqlite.openDatabase('user.db');
    expect(openDatabaseAsync).toHaveBeenCalledWith('user.db', { useNewConnection: true });
  });

  test('executeQuery binds its parameters and returns the rows', async () => {
    const connection = await sqlite.openDatabase('user.db');
    expect(await connection.executeQuery('select ? as id', [1])).toEqual([{ id: 1 }]);
    expect(database.getAllAsync).toHaveBeenCalledWith('select ? as id', [1]);
  });
});
