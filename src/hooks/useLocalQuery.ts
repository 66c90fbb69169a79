import { createContext, useContext } from 'react';
import type { LocalQuery } from '../database/trackedQuery';
import { localQueryApi, type LocalQueryCall, type TrackedResult } from '../redux/localQueryApi';
import { buildCacheKey } from '../redux/queryCall';
import { useLastDefined } from './useLastDefined';

/** A paused query keeps its result, and catches up when it resumes. */
export const AreQueriesPausedContext = createContext(false);

/**
 * The result of a SQLite query, refreshed whenever a table that it read changes; undefined while
 * it loads. `query` must be declared at module level and `args` must be JSON values. A failure
 * is thrown to the screen's error boundary.
 */
export function useLocalQuery<Args extends unknown[], Result>(
  query: LocalQuery<Args, Result>,
  ...args: Args
): Result | undefined {
  const { result, isForCurrentArgs } = useLatestResult({ query, args });
  return isForCurrentArgs ? (result as Result) : undefined;
}

/** Like `useLocalQuery`, but keeps the previous result while new `args` load, as a search does. */
export function useRetainedLocalQuery<Args extends unknown[], Result>(
  query: LocalQuery<Args, Result>,
  ...args: Args
): Result | undefined {
  return useLatestResult({ query, args }).result as Result | undefined;
}

/** Returns a function that loads a result of `query` into the cache. */
export function useLocalPrefetch<Args extends unknown[]>(
  query: LocalQuery<Args, unknown>,
): (...args: Args) => void {
  const prefetch = localQueryApi.usePrefetch('run');
  return (...args) => prefetch({ query, args });
}

function selectOutcome({ currentData, error }: { currentData?: TrackedResult; error?: unknown }): {
  data?: TrackedResult;
  error?: unknown;
} {
  return { data: currentData, error };
}

function useLatestResult(call: LocalQueryCall): { result: unknown; isForCurrentArgs: boolean } {
  const skip = useContext(AreQueriesPausedContext);
  const { data, error } = localQueryApi.useRunQuery(call, {
    skip,
    selectFromResult: selectOutcome,
  });
  const cacheKey = buildCacheKey(call);
  const latest = useLastDefined(data && { cacheKey, result: data.result });
  if (error) throw error;
  return { result: latest?.result, isForCurrentArgs: latest?.cacheKey === cacheKey };
}
