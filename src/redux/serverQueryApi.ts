import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiClient } from '../api/apiClient';
import { AppError } from '../domain/errors/appError';
import { buildQueryKey } from '../services/queries/queryKey';
import type { SessionManager } from '../services/session/sessionManager';

export type ServerQuery<Args extends unknown[], Result> = (
  api: ApiClient,
  ...args: Args
) => Promise<Result>;

interface ServerQueryCall {
  query: ServerQuery<never, unknown>;
  args: unknown[];
}

const runServerQuery: BaseQueryFn<ServerQueryCall> = async ({ query, args }, { extra }) => {
  const state = (extra as SessionManager).getState();
  if (state.status !== 'signedIn') {
    return { error: new AppError('sessionExpired', 'A query needs a session') };
  }
  try {
    return { data: await query(state.session.api, ...(args as never)) };
  } catch (error) {
    return { error };
  }
};

/** Caches what is read from the server and not synced to the device. */
export const serverQueryApi = createApi({
  reducerPath: 'serverQueries',
  baseQuery: runServerQuery,
  refetchOnMountOrArgChange: true,
  endpoints: (builder) => ({
    run: builder.query<unknown, ServerQueryCall>({
      query: (call) => call,
      serializeQueryArgs: ({ queryArgs }) => buildQueryKey(queryArgs),
    }),
  }),
});
