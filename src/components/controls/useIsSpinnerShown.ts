import { useDelayedFlag } from '../../hooks/useDelayedFlag';

/** A local save ends before this, so its spinner would only flash. */
const SPINNER_DELAY_MS = 200;

export function useIsSpinnerShown(isBusy: boolean): boolean {
  return useDelayedFlag(isBusy, SPINNER_DELAY_MS);
}
