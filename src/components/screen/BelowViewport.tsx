import { useDeferredValue, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useLayout } from '../layout/useLayout';
import { useRendersOffscreen } from './offscreenContent';

/** For content that starts below a phone's viewport: it follows once the screen has slid in. */
export function BelowViewport({ children }: PropsWithChildren): ReactNode {
  const { isWide } = useLayout();
  const hasSlidIn = useRendersOffscreen(useIsScreenFocused());
  const [isDue, setIsDue] = useState(isWide);
  if (!isDue && (hasSlidIn || isWide)) setIsDue(true);
  return useDeferredValue(isDue) ? children : null;
}
