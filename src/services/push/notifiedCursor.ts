import { findLocalValue, saveLocalValue } from '../../database/queries/localValues';
import type { Database } from '../../database/schema';

const CURSOR_KEY = 'notifiedCursor';

/** The cursor of the last events that the user was notified of. */
export async function loadNotifiedCursor(db: Database): Promise<number> {
  return (await findLocalValue<number>(db, CURSOR_KEY)) ?? 0;
}

export function saveNotifiedCursor(db: Database, cursor: number): Promise<void> {
  return saveLocalValue(db, CURSOR_KEY, cursor);
}
