import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import type { AppState } from '../redux/appStore';
import { serverQueryApi, type ServerQuery } from '../redux/serverQueryApi';
import { useAppSelector } from './useAppSelector';

export interface ServerQueryState<Result> {
  /** Undefined until the first response. It stays when a later request fails. */
  data: Result | undefined;
  /** Why the last request failed. Undefined while a request runs. */
  error: unknown;
  isOnline: boolean;
  /** Resolves when the new result or its error is in the state. */
  refetch(): Promise<void>;
}

/**
 * Reads from the server on mount and on reconnection. `query` must be declared at module level
 * and `args` must be JSON values.
 */
export function useServerQuery<Args extends unknown[], Result>(
  query: ServerQuery<Args, Result>,
  ...args: Args
): ServerQueryState<Result> {
  const dispatch = useDispatch<ThunkDispatch<AppState, unknown, UnknownAction>>();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const { currentData, error, isFetching, refetch } = serverQueryApi.useRunQuery({ query, args });

  // On mount this joins the request that is already running.
  useEffect(() => {
    if (isOnline) void refetch();
  }, [isOnline, refetch]);

  const refetchLatest = useCallback(async () => {
    // `refetch` would join a running request, which may predate the caller's change.
    await Promise.all(dispatch(serverQueryApi.util.getRunningQueriesThunk()));
    await refetch();
  }, [dispatch, refetch]);

  return {
    data: currentData as Result | undefined,
    error: isFetching ? undefined : error,
    isOnline,
    refetch: refetchLatest,
  };
}
