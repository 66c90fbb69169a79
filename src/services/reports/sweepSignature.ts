import { findLocalValue, saveLocalValue } from '../../database/queries/localValues';
import type { Database } from '../../database/schema';
import type { Session } from '../session/session';

const STORAGE_KEY = 'sweepSignature';

/** The SVG path that signs the user's certificates. It stays on this device. */
export function findSweepSignature(db: Database): Promise<string | null> {
  return findLocalValue<string>(db, STORAGE_KEY);
}

export function saveSweepSignature(
  { store }: Pick<Session, 'store'>,
  svgPath: string,
): Promise<void> {
  return saveLocalValue(store.db, STORAGE_KEY, svgPath);
}
