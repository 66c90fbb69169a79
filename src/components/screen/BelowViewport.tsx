import type { PropsWithChildren, ReactNode } from 'react';
import { useShowsHiddenContent } from './offscreenContent';

/** For content that starts below a phone's viewport: it follows once the screen has slid in. */
export function BelowViewport({ children }: PropsWithChildren): ReactNode {
  return useShowsHiddenContent() ? children : null;
}
