import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { type ReactElement } from 'react';
import { ErrorBoundary } from '../components';
import { QueriesPausedContext } from '../hooks/useLocalQuery';

/** Pauses a hidden tab's queries, so that saving elsewhere waits for no district-wide list. */
export function TabScreenLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <QueriesPausedContext value={!useIsFocused()}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </QueriesPausedContext>
  );
}
