import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Platform } from 'react-native';

// iOS can fail to present a modal while another one closes or a screen slides in, and the
// invisible modal then blocks all touches. An unmounted modal reports no end of its dismissal, so
// these are durations.
export const DISMISSAL_MS = 150;
export const SCREEN_TRANSITION_MS = 650;

interface ModalTiming {
  delayModals(durationMs: number): void;
  getDelayMs(): number;
}

function createModalTiming(): ModalTiming {
  let earliestTimeMs = 0;
  return {
    delayModals(durationMs) {
      earliestTimeMs = Math.max(earliestTimeMs, performance.now() + durationMs);
    },
    getDelayMs: () => earliestTimeMs - performance.now(),
  };
}

const ModalTimingContext = createContext(createModalTiming());

export function ModalTimingProvider({ children }: PropsWithChildren): ReactElement {
  const [timing] = useState(createModalTiming);
  return <ModalTimingContext value={timing}>{children}</ModalTimingContext>;
}

/** Returns the function that the navigator calls when a screen starts to slide in. */
export function useReportScreenTransition(): () => void {
  const timing = useContext(ModalTimingContext);
  return () => timing.delayModals(SCREEN_TRANSITION_MS);
}

/** Follows `isVisible`, but on iOS turns true only once a modal can be presented. */
export function useIsPresented(isVisible: boolean): boolean {
  const timing = useContext(ModalTimingContext);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'ios' || !isVisible) return;
    const delayMs = timing.getDelayMs();
    setHasDelayElapsed(delayMs <= 0);
    const timer = delayMs > 0 ? setTimeout(() => setHasDelayElapsed(true), delayMs) : undefined;
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
      timing.delayModals(DISMISSAL_MS);
    };
  }, [isVisible, timing]);

  return isVisible && (Platform.OS !== 'ios' || hasDelayElapsed);
}
