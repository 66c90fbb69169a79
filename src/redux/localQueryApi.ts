import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { runTrackedQuery, type LocalQuery } from '../database/trackedQuery';
import { createResultBatcher } from '../services/concurrency/resultBatcher';
import type { SessionManager } from '../services/session/sessionManager';
import { buildCacheKey, runInSession } from './queryCall';

export interface LocalQueryCall {
  query: LocalQuery<never, unknown>;
  args: unknown[];
  /** Each scope has its own results, because it decides when they are refreshed. */
  scopeId: string;
  /** Each run starts once the screen has had time for its other queries. */
  isBackground?: boolean;
}

export interface TrackedResult {
  /** Identifies the call, because a hook keeps its previous data while new `args` load. */
  cacheKey: string;
  result: unknown;
  tables: string[];
}

// A result that is rendered by itself holds up the statements of the other queries, and makes the
// screen build up in steps.
const MAX_BATCH_DELAY_MS = 100;
const runInBatch = createResultBatcher(MAX_BATCH_DELAY_MS);

const BACKGROUND_DELAY_MS = 400;

async function runInBackground<Result>(work: () => Promise<Result>): Promise<Result> {
  await new Promise((resolve) => setTimeout(resolve, BACKGROUND_DELAY_MS));
  return work();
}

const runLocalQuery: BaseQueryFn<LocalQueryCall, TrackedResult> = (
  { query, args, isBackground },
  { extra, signal },
) =>
  runInSession(extra as SessionManager, async ({ store }) => {
    const schedule = isBackground ? runInBackground : runInBatch;
    const outcome = await schedule(() => runTrackedQuery(store.db, query, args as never, signal));
    return { cacheKey: buildCacheKey({ query, args }), ...outcome };
  });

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
      serializeQueryArgs: ({ queryArgs }) =>
        [queryArgs.scopeId, queryArgs.isBackground, buildCacheKey(queryArgs)].join(':'),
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
