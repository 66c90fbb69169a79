import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { createContext, useCallback, useContext, useEffect } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';
import type { LocalQuery } from '../database/trackedQuery';
import type { Unsubscribe } from '../ports/subscription';
import type { AppState } from '../redux/appStore';
import { localQueryApi, type LocalQueryCall, type TrackedResult } from '../redux/localQueryApi';
import { buildCacheKey } from '../redux/queryCall';
import { useAppSelector } from './useAppSelector';

/** Calls `subscribe` whenever a query is to be kept current, and ends the subscription otherwise. */
export type SubscriptionPolicy = (subscribe: () => Unsubscribe) => Unsubscribe;

export const SubscriptionPolicyContext = createContext<SubscriptionPolicy>((subscribe) =>
  subscribe(),
);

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
  return useCallback((...args) => prefetch({ query, args }), [prefetch, query]);
}

interface Outcome {
  cacheKey: string;
  data?: TrackedResult;
  error?: unknown;
}

function selectOutcome({ localQueries }: AppState, cacheKey: string): Outcome {
  const entry = localQueries.queries[cacheKey];
  return { cacheKey, data: entry?.data as TrackedResult | undefined, error: entry?.error };
}

function shouldKeepOutcome(previous: Outcome, next: Outcome): boolean {
  const isLoading = !next.data && !next.error;
  return isLoading || shallowEqual(previous, next);
}

/** RTK Query's own hook pauses only by rendering, which would render a whole tab as it is hidden. */
function useLatestResult(call: LocalQueryCall): { result: unknown; isForCurrentArgs: boolean } {
  const dispatch = useDispatch<ThunkDispatch<AppState, unknown, UnknownAction>>();
  const applyPolicy = useContext(SubscriptionPolicyContext);
  const cacheKey = buildCacheKey(call);
  useEffect(
    () => applyPolicy(() => dispatch(localQueryApi.endpoints.run.initiate(call)).unsubscribe),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `cacheKey` identifies `call`.
    [applyPolicy, dispatch, cacheKey],
  );

  const outcome = useAppSelector((state) => selectOutcome(state, cacheKey), shouldKeepOutcome);
  if (outcome.error) throw outcome.error;
  return { result: outcome.data?.result, isForCurrentArgs: outcome.cacheKey === cacheKey };
}
