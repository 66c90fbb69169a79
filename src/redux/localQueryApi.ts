import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { runTrackedQuery, type LocalQuery } from '../database/trackedQuery';
import type { SessionManager } from '../services/session/sessionManager';
import { buildCacheKey, runInSession } from './queryCall';

export interface LocalQueryCall {
  query: LocalQuery<never, unknown>;
  args: unknown[];
  /** Each scope has its own results, because it decides when they are refreshed. */
  scopeId: string;
}

export interface TrackedResult {
  /** Identifies the call, because a hook keeps its previous data while new `args` load. */
  cacheKey: string;
  result: unknown;
  tables: string[];
}

const runLocalQuery: BaseQueryFn<LocalQueryCall, TrackedResult> = (
  { query, args },
  { extra, signal },
) =>
  runInSession(extra as SessionManager, async ({ store }) => ({
    cacheKey: buildCacheKey({ query, args }),
    ...(await runTrackedQuery(store.db, query, args as never, signal)),
  }));

/** Caches SQLite queries, tagged with the tables that they read. */
export const localQueryApi = createApi({
  reducerPath: 'localQueries',
  baseQuery: runLocalQuery,
  tagTypes: ['table', 'failed'],
  // A form takes its values from the first result that it gets, so none may be left from earlier.
  keepUnusedDataFor: 0,
  // By default, one scope's refresh would wait until no other scope has a query running.
  invalidationBehavior: 'immediately',
  endpoints: (builder) => ({
    run: builder.query<TrackedResult, LocalQueryCall>({
      query: (call) => call,
      serializeQueryArgs: ({ queryArgs }) => `${queryArgs.scopeId}:${buildCacheKey(queryArgs)}`,
      providesTags: (data, _error, { scopeId }) =>
        data ? toTableTags(scopeId, data.tables) : ['failed'],
    }),
  }),
});

export function toTableTags(
  scopeId: string,
  tables: readonly string[],
): { type: 'table'; id: string }[] {
  return tables.map((table) => ({ type: 'table', id: `${scopeId}:${table}` }));
}
