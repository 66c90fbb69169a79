import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings/settings';
import type { SecureStorage } from '../../ports/storage';

const STORAGE_KEY = 'settings';

export async function loadSettings(storage: SecureStorage): Promise<Settings> {
  const json = await storage.getItem(STORAGE_KEY);
  return { ...DEFAULT_SETTINGS, ...(json ? (JSON.parse(json) as Partial<Settings>) : {}) };
}

export function saveSettings(storage: SecureStorage, settings: Settings): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
