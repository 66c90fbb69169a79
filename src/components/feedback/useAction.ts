import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useToast } from '../overlays/useToast';

type ActionRunner<Args extends unknown[]> = (...args: Args) => Promise<void>;

/**
 * Wraps `action` in a stable function that ignores calls while it runs and shows its failure as
 * a toast. Running it does not render the component.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): ActionRunner<Args> {
  const { showError } = useToast();
  const isRunning = useRef(false);
  const latestAction = useRef(action);
  useLayoutEffect(() => {
    latestAction.current = action;
  });

  return useCallback(
    async (...args: Args) => {
      if (isRunning.current) return;
      isRunning.current = true;
      try {
        await latestAction.current(...args);
      } catch (error) {
        showError(error);
      } finally {
        isRunning.current = false;
      }
    },
    [showError],
  );
}

/** Like `useAction`, for a control that shows whether `action` is running. */
export function useBusyAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): [runAction: ActionRunner<Args>, isBusy: boolean] {
  const [isBusy, setIsBusy] = useState(false);
  const runAction = useAction(async (...args: Args) => {
    setIsBusy(true);
    try {
      await action(...args);
    } finally {
      setIsBusy(false);
    }
  });
  return [runAction, isBusy];
}
