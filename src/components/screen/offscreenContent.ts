import { useDelayedFlag } from '../../hooks/useDelayedFlag';

/** About as long as a screen takes to slide in. */
const OFFSCREEN_DELAY_MS = 300;
const DRAW_DISTANCE = 200;

/**
 * Whether to render what lies below the viewport. It waits for the visible content, whose queries
 * would otherwise be held up by that rendering.
 */
export function useRendersOffscreen(isShown: boolean): boolean {
  return useDelayedFlag(isShown, OFFSCREEN_DELAY_MS);
}

/** How far beyond its viewport a FlashList of `items` renders rows. */
export function useDrawDistance(items: readonly unknown[] | undefined): number {
  return useRendersOffscreen(Boolean(items?.length)) ? DRAW_DISTANCE : 0;
}
