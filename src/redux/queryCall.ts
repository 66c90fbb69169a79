import { AppError } from '../domain/errors/appError';
import type { Session } from '../services/session/session';
import type { SessionManager } from '../services/session/sessionManager';

// Function names do not survive minification, so the cache key numbers the functions.
const queryIds = new Map<unknown, number>();

export function buildCacheKey({ query, args }: { query: unknown; args: unknown[] }): string {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return `${queryIds.get(query)}${JSON.stringify(args)}`;
}

/** Runs `runQuery` on the current session and returns its outcome in the form of a base query. */
export async function runInSession<Data>(
  sessionManager: SessionManager,
  runQuery: (session: Session) => Promise<Data>,
): Promise<{ data: Data } | { error: unknown }> {
  const state = sessionManager.getState();
  if (state.status !== 'signedIn') {
    return { error: new AppError('sessionExpired', 'A query needs a session') };
  }
  try {
    return { data: await runQuery(state.session) };
  } catch (error) {
    return { error };
  }
}
