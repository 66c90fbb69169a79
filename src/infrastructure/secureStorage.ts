import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from '../ports/storage';

// The background task reads while the device is locked. A backup must not carry a device's
// identity, and with it its invoice numbers, to a second device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
