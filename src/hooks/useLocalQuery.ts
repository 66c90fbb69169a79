import type { LocalQuery } from '../database/trackedQuery';
import { localQueryApi, type LocalQueryCall } from '../redux/localQueryApi';

/**
 * The result of a SQLite query, refreshed whenever a table that it read changes; undefined while
 * it loads. `query` must be declared at module level and `args` must be JSON values. A failure
 * is thrown to the screen's error boundary.
 */
export function useLocalQuery<Args extends unknown[], Result>(
  query: LocalQuery<Args, Result>,
  ...args: Args
): Result | undefined {
  return useQueryResult('currentData', { query, args }) as Result | undefined;
}

/** Like `useLocalQuery`, but keeps the previous result while new `args` load, as a search does. */
export function useRetainedLocalQuery<Args extends unknown[], Result>(
  query: LocalQuery<Args, Result>,
  ...args: Args
): Result | undefined {
  return useQueryResult('data', { query, args }) as Result | undefined;
}

function useQueryResult(source: 'data' | 'currentData', call: LocalQueryCall): unknown {
  const { result, error } = localQueryApi.useRunQuery(call, {
    selectFromResult: (state) => ({ result: state[source]?.result, error: state.error }),
  });
  if (error) throw error;
  return result;
}
