import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from '../components';
import { AreQueriesPausedContext } from '../hooks/useLocalQuery';

// Pausing renders the tab once more, which must not delay the screen that is opening.
export const PAUSE_DELAY_MS = 500;

/** Pauses a hidden tab's queries, so that saving elsewhere waits for no district-wide list. */
export function TabScreenLayout({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(false);
  if (isFocused && isPaused) setIsPaused(false);

  useEffect(() => {
    if (isFocused) return undefined;
    const timer = setTimeout(() => setIsPaused(true), PAUSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);

  return (
    <AreQueriesPausedContext value={isPaused}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </AreQueriesPausedContext>
  );
}
