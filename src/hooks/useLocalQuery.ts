import { createContext, useContext } from 'react';
import type { LocalQuery } from '../database/trackedQuery';
import { localQueryApi, type LocalQueryCall, type TrackedResult } from '../redux/localQueryApi';
import { buildCacheKey } from '../redux/queryCall';

/** The id of the `QueryScope` that refreshes the queries below it. */
export const QueryScopeContext = createContext('');

/**
 * The result of a SQLite query, refreshed whenever a table that it read changes; undefined while
 * it loads. `query` must be declared at module level and `args` must be JSON values. A failure
 * is thrown to the screen's error boundary.
 */
export function useLocalQuery<Args extends unknown[], Result>(
  query: LocalQuery<Args, Result>,
  ...args: Args
): Result | undefined {
  return useCurrentResult({ query, args }) as Result | undefined;
}

/** Like `useLocalQuery`, for a detail that may follow a moment later and must not delay the rest. */
export function useBackgroundQuery<Args extends unknown[], Result>(
  query: LocalQuery<Args, Result>,
  ...args: Args
): Result | undefined {
  return useCurrentResult({ query, args, isBackground: true }) as Result | undefined;
}

/** Like `useLocalQuery`, but keeps the previous result while new `args` load, as a search does. */
export function useRetainedLocalQuery<Args extends unknown[], Result>(
  query: LocalQuery<Args, Result>,
  ...args: Args
): Result | undefined {
  return useLatestData({ query, args })?.result as Result | undefined;
}

function useCurrentResult(call: Omit<LocalQueryCall, 'scopeId'>): unknown {
  const data = useLatestData(call);
  return data?.cacheKey === buildCacheKey(call) ? data.result : undefined;
}

function useLatestData(call: Omit<LocalQueryCall, 'scopeId'>): TrackedResult | undefined {
  const scopeId = useContext(QueryScopeContext);
  const { data, error } = localQueryApi.useRunQuery(
    { ...call, scopeId },
    { selectFromResult: selectOutcome },
  );
  if (error) throw error;
  return data;
}

interface QueryOutcome {
  data?: TrackedResult;
  error?: unknown;
}

/** The other fields change as a refresh starts, which would render the caller twice. */
function selectOutcome({ data, error }: QueryOutcome): QueryOutcome {
  return { data, error };
}
