import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { QueriesPausedContext } from '../../hooks/useLocalQuery';

/** Pauses the queries of its children while another screen covers them. */
export function FocusedQueries({ children }: PropsWithChildren): ReactElement {
  return <QueriesPausedContext value={!useIsFocused()}>{children}</QueriesPausedContext>;
}
