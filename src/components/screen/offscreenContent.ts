import { useDeferredValue, useState } from 'react';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useLayout } from '../layout/useLayout';

/** About as long as a screen takes to slide in. */
const OFFSCREEN_DELAY_MS = 300;
const DRAW_DISTANCE = 200;

/** By default, FlashList renders and lays out its first rows two at a time. */
export const FIRST_DRAW = { initialDrawBatchSize: 8 };

/**
 * Whether to render what a phone does not show at first. It waits for the visible content, whose
 * queries would otherwise be held up by that rendering, and while another screen covers its own.
 */
export function useShowsHiddenContent(): boolean {
  const { isWide } = useLayout();
  const hasSlidIn = useDelayedFlag(useIsScreenFocused(), OFFSCREEN_DELAY_MS);
  const isDue = useDeferredValue(hasSlidIn) || isWide;
  const [isShown, setIsShown] = useState(isDue);
  if (isDue && !isShown) setIsShown(true);
  return isShown;
}

/** How far beyond its viewport a FlashList of `items` renders rows. */
export function useDrawDistance(items: readonly unknown[] | undefined): number {
  return useDelayedFlag(Boolean(items?.length), OFFSCREEN_DELAY_MS) ? DRAW_DISTANCE : 0;
}
