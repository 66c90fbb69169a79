import { useDeferredValue, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useLayout } from '../layout/useLayout';
import { OFFSCREEN_DELAY_MS } from './offscreenContent';

/**
 * For content that starts below a phone's viewport. Rendering it would hold up the queries of what
 * is visible, so it follows once the screen has slid in, and not while another screen covers it.
 */
export function BelowViewport({ children }: PropsWithChildren): ReactNode {
  const { isWide } = useLayout();
  const hasSlidIn = useDelayedFlag(useIsScreenFocused(), OFFSCREEN_DELAY_MS);
  const isDue = useDeferredValue(hasSlidIn) || isWide;
  const [isShown, setIsShown] = useState(isDue);
  if (isDue && !isShown) setIsShown(true);
  return isShown ? children : null;
}
