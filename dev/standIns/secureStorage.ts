import type { SecureStorage } from '../../src/ports/storage';
import { SECURE_STORAGE_PREFIX } from '../storageKeys';

export const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(SECURE_STORAGE_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_STORAGE_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(SECURE_STORAGE_PREFIX + key),
};
