import type { Database } from '../schema';
import type { Store } from '../store';
import { findLocalValue, saveLocalValue } from './localValues';

const STORAGE_KEY = 'sweepSignature';

/** The SVG path that signs the user's certificates. It stays on this device. */
export function findSweepSignature(db: Database): Promise<string | null> {
  return findLocalValue<string>(db, STORAGE_KEY);
}

export function saveSweepSignature({ store }: { store: Store }, svgPath: string): Promise<void> {
  return saveLocalValue(store.db, STORAGE_KEY, svgPath);
}
