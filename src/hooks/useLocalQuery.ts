import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { LocalQuery } from '../database/trackedQuery';
import {
  buildLiveQueryKey,
  type LiveQueries,
  type LiveQueryCall,
} from '../services/queries/liveQueries';
import { useLastDefined } from './useLastDefined';

/** Those of the nearest `QueryScope`. */
export const LiveQueriesContext = createContext<LiveQueries | null>(null);

/**
 * The result of a SQLite query, refreshed whenever a table that it read changes; undefined while
 * it loads. `query` must be declared at module level and `args` must be JSON values. A failure
 * is thrown to the screen's error boundary.
 */
export function useLocalQuery<Args extends unknown[], Result>(
  query: LocalQuery<Args, Result>,
  ...args: Args
): Result | undefined {
  return useLiveResult({ query, args, isBackground: false }) as Result | undefined;
}

/** Like `useLocalQuery`, for a detail that may follow a moment later and must not delay the rest. */
export function useBackgroundQuery<Args extends unknown[], Result>(
  query: LocalQuery<Args, Result>,
  ...args: Args
): Result | undefined {
  return useLiveResult({ query, args, isBackground: true }) as Result | undefined;
}

/** Like `useLocalQuery`, but keeps the previous result while new `args` load, as a search does. */
export function useRetainedLocalQuery<Args extends unknown[], Result>(
  query: LocalQuery<Args, Result>,
  ...args: Args
): Result | undefined {
  return useLastDefined(useLocalQuery(query, ...args));
}

function useLiveResult(call: LiveQueryCall): unknown {
  const liveQueries = useContext(LiveQueriesContext);
  if (!liveQueries) throw new Error('useLocalQuery was called outside QueryScope');
  const key = buildLiveQueryKey(call);
  const subscribe = useCallback(
    (listener: () => void) => liveQueries.subscribe(call, listener),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `key` identifies `call`.
    [liveQueries, key],
  );
  const outcome = useSyncExternalStore(subscribe, () => liveQueries.getOutcome(key));
  if (outcome && 'error' in outcome) throw outcome.error;
  return outcome?.result;
}
