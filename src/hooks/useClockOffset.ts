import { createContext, useContext, useSyncExternalStore } from 'react';
import type { ClockOffset } from '../services/clock/serverClock';

export const ClockOffsetContext = createContext<ClockOffset>({
  getOffsetMs: () => 0,
  subscribe: () => () => undefined,
});

/** The milliseconds by which `platform.clock` corrects the device's clock. */
export function useClockOffset(): number {
  const { subscribe, getOffsetMs } = useContext(ClockOffsetContext);
  return useSyncExternalStore(subscribe, getOffsetMs);
}
