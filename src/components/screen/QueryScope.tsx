import { useEffect, useMemo, useReducer, type PropsWithChildren, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { LiveQueriesContext } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { createLiveQueries } from '../../services/queries/liveQueries';

interface QueryScopeProps extends PropsWithChildren {
  /** While true, the queries keep their results. They are refreshed when it becomes false. */
  isPaused?: boolean;
}

/** Holds the local queries of its children, and refreshes them after their tables have changed. */
export function QueryScope({ isPaused = false, children }: QueryScopeProps): ReactElement {
  const { store } = useSession();
  const [requestCount, countRequest] = useReducer((count: number) => count + 1, 0);
  const requestRefresh = useLatestCallback(() => {
    if (!isPaused) countRequest();
  });
  const liveQueries = useMemo(
    () => createLiveQueries(store.db, requestRefresh),
    [store, requestRefresh],
  );

  useEffect(() => store.subscribe(liveQueries.recordChanges), [store, liveQueries]);

  // In an effect, so that a screen that a save closes has unsubscribed and repeats no query.
  useEffect(() => {
    if (!isPaused) liveQueries.refreshStaleQueries();
  }, [liveQueries, isPaused, requestCount]);

  return <LiveQueriesContext value={liveQueries}>{children}</LiveQueriesContext>;
}
