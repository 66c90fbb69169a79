import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiClient } from '../api/apiClient';
import type { SessionManager } from '../services/session/sessionManager';
import { buildCacheKey, runInSession } from './queryCall';

export type ServerQuery<Args extends unknown[], Result> = (
  api: ApiClient,
  ...args: Args
) => Promise<Result>;

interface ServerQueryCall {
  query: ServerQuery<never, unknown>;
  args: unknown[];
}

const runServerQuery: BaseQueryFn<ServerQueryCall> = ({ query, args }, { extra }) =>
  runInSession(extra as SessionManager, ({ api }) => query(api, ...(args as never)));

/** Caches what is read from the server and not synced to the device. */
export const serverQueryApi = createApi({
  reducerPath: 'serverQueries',
  baseQuery: runServerQuery,
  refetchOnMountOrArgChange: true,
  endpoints: (builder) => ({
    run: builder.query<unknown, ServerQueryCall>({
      query: (call) => call,
      serializeQueryArgs: ({ queryArgs }) => buildCacheKey(queryArgs),
    }),
  }),
});
