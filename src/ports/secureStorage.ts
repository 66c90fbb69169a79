/** Small values in the device's keychain or keystore. Keys match `[A-Za-z0-9._-]+`. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
