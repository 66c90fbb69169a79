import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { QueryScope } from './QueryScope';

/** Pauses the queries of its children while another screen covers them. */
export function FocusedQueries({ children }: PropsWithChildren): ReactElement {
  return <QueryScope isPaused={!useIsFocused()}>{children}</QueryScope>;
}
