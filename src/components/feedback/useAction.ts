import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useToast } from '../overlays/useToast';

/**
 * Wraps `action` in a stable function that ignores calls while it runs and shows its failure as
 * a toast. The second element is true while it runs.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): [runAction: (...args: Args) => Promise<void>, isBusy: boolean] {
  const { showError } = useToast();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that sets `isBusy`.
  const isRunning = useRef(false);
  const latestAction = useRef(action);
  useLayoutEffect(() => {
    latestAction.current = action;
  });

  const runAction = useCallback(
    async (...args: Args) => {
      if (isRunning.current) return;
      isRunning.current = true;
      setIsBusy(true);
      try {
        await latestAction.current(...args);
      } catch (error) {
        showError(error);
      } finally {
        isRunning.current = false;
        setIsBusy(false);
      }
    },
    [showError],
  );
  return [runAction, isBusy];
}
