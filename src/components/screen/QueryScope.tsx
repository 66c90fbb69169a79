import {
  useEffect,
  useId,
  useReducer,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useDispatch } from 'react-redux';
import { QueryScopeContext } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { localQueryApi, toTableTags } from '../../redux/localQueryApi';

interface QueryScopeProps extends PropsWithChildren {
  /** While true, the queries keep their results. They are refreshed when it becomes false. */
  isPaused?: boolean;
}

/** Refreshes the local queries of its children after their tables have changed. */
export function QueryScope({ isPaused = false, children }: QueryScopeProps): ReactElement {
  const scopeId = useId();
  return (
    <QueryScopeContext value={scopeId}>
      <TableInvalidator scopeId={scopeId} isPaused={isPaused} />
      {children}
    </QueryScopeContext>
  );
}

/**
 * Its effect runs after a screen that a save closes has unsubscribed and, as it is the first child,
 * before the screen that opens has subscribed. So neither of them repeats its queries.
 */
function TableInvalidator({ scopeId, isPaused }: { scopeId: string; isPaused: boolean }): null {
  const { store } = useSession();
  const dispatch = useDispatch();
  const changedTables = useRef(new Set<string>());
  const [commitCount, countCommit] = useReducer((count: number) => count + 1, 0);

  useEffect(
    () =>
      store.subscribe((tables) => {
        tables.forEach((table) => changedTables.current.add(table));
        if (!isPaused) countCommit();
      }),
    [store, isPaused],
  );

  useEffect(() => {
    if (isPaused || changedTables.current.size === 0) return;
    dispatch(localQueryApi.util.invalidateTags(toTableTags(scopeId, [...changedTables.current])));
    changedTables.current.clear();
  }, [dispatch, scopeId, isPaused, commitCount]);

  return null;
}
