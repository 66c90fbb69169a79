import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { runTrackedQuery, type LocalQuery } from '../database/trackedQuery';
import type { SessionManager } from '../services/session/sessionManager';
import { buildCacheKey, runInSession } from './queryCall';

export interface LocalQueryCall {
  query: LocalQuery<never, unknown>;
  args: unknown[];
}

export interface TrackedResult {
  /** Identifies the call, because a hook keeps its previous data while new `args` load. */
  cacheKey: string;
  result: unknown;
  tables: string[];
}

const runLocalQuery: BaseQueryFn<LocalQueryCall, TrackedResult> = ({ query, args }, { extra }) =>
  runInSession(extra as SessionManager, async ({ store }) => ({
    cacheKey: buildCacheKey({ query, args }),
    ...(await runTrackedQuery(store.db, query, args as never)),
  }));

/** Caches SQLite queries, tagged with the tables that they read. */
export const localQueryApi = createApi({
  reducerPath: 'localQueries',
  baseQuery: runLocalQuery,
  tagTypes: ['table', 'failed'],
  keepUnusedDataFor: 30,
  endpoints: (builder) => ({
    run: builder.query<TrackedResult, LocalQueryCall>({
      query: (call) => call,
      serializeQueryArgs: ({ queryArgs }) => buildCacheKey(queryArgs),
      providesTags: (data) => (data ? toTableTags(data.tables) : ['failed']),
    }),
  }),
});

export function toTableTags(tables: readonly string[]): { type: 'table'; id: string }[] {
  return tables.map((id) => ({ type: 'table', id }));
}
