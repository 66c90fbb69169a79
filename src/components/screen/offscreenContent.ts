import { useDelayedFlag } from '../../hooks/useDelayedFlag';

/** About as long as a screen takes to slide in. */
export const OFFSCREEN_DELAY_MS = 300;
const DRAW_DISTANCE = 200;

/** By default, FlashList renders and lays out its first rows two at a time. */
export const FIRST_DRAW = { initialDrawBatchSize: 8 };

/** How far beyond its viewport a FlashList of `items` renders rows. */
export function useDrawDistance(items: readonly unknown[] | undefined): number {
  return useDelayedFlag(Boolean(items?.length), OFFSCREEN_DELAY_MS) ? DRAW_DISTANCE : 0;
}
