import type { BackfillStatus } from '../services/sync/syncEngine';
import { useAppSelector } from './useAppSelector';

/** Null once the first sync has brought all of the user's records. */
export function useBackfill(): BackfillStatus | null {
  return useAppSelector(({ sync }) => sync.backfill);
}
