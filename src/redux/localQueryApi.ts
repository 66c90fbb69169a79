import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { runTrackedQuery, type LocalQuery } from '../database/trackedQuery';
import { AppError } from '../domain/errors/appError';
import type { SessionManager } from '../services/session/sessionManager';

export interface LocalQueryCall {
  query: LocalQuery<never, unknown>;
  args: unknown[];
}

interface TrackedResult {
  result: unknown;
  tables: string[];
}

// Function names do not survive minification, so the cache key numbers the functions.
const queryIds = new Map<LocalQueryCall['query'], number>();

function buildCacheKey({ query, args }: LocalQueryCall): string {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return `${queryIds.get(query)}${JSON.stringify(args)}`;
}

const runLocalQuery: BaseQueryFn<LocalQueryCall, TrackedResult> = async (call, { extra }) => {
  const state = (extra as SessionManager).getState();
  if (state.status !== 'signedIn') {
    return { error: new AppError('sessionExpired', 'A local query needs a session') };
  }
  try {
    return { data: await runTrackedQuery(state.session.store.db, call.query, call.args as never) };
  } catch (error) {
    return { error };
  }
};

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
