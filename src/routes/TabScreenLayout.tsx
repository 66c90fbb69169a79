import type { PropsWithChildren } from 'react';
import { type ReactElement } from 'react';
import { ErrorBoundary, FocusedQueries } from '../components';

/** Pauses a hidden tab's queries, so that saving elsewhere waits for no district-wide list. */
export function TabScreenLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <FocusedQueries>
      <ErrorBoundary>{children}</ErrorBoundary>
    </FocusedQueries>
  );
}
