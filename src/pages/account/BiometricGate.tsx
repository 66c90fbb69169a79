import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../hooks/usePlatform';
import { useSessionManager } from '../../hooks/useSession';
import { useSettings } from '../../hooks/useSettings';
import type { Session } from '../../services/session/session';
import type { SessionState } from '../../services/session/sessionManager';
import { LockScreen } from './LockScreen';

// Long enough for a look at the map, the camera or the analyzer's app.
export const LOCK_DELAY_MS = 60_000;

// Android's Activity and iOS's scene can be recreated while the session lives on in JavaScript.
const shownSessions = new WeakSet<Session>();

function isFreshSignIn(state: SessionState): boolean {
  return state.status === 'signedIn' && !state.isRestored && !shownSessions.has(state.session);
}

/** Locks at the app's start and after a longer absence. Its children stay mounted meanwhile. */
export function BiometricGate({ children }: PropsWithChildren): ReactElement {
  const { appLifecycle, clock } = usePlatform();
  const [{ biometricLock }] = useSettings();
  const state = useSessionManager().getState();
  const [isLocked, setIsLocked] = useState(biometricLock && !isFreshSignIn(state));

  useEffect(() => {
    if (state.status === 'signedIn') shownSessions.add(state.session);
  }, [state]);

  useEffect(() => {
    if (!biometricLock) return;
    let backgroundSinceMs = clock.getNow().getTime();
    return appLifecycle.subscribe((isInForeground) => {
      const nowMs = clock.getNow().getTime();
      if (!isInForeground) backgroundSinceMs = nowMs;
      // The absolute value also locks after the device's clock was set back.
      else if (Math.abs(nowMs - backgroundSinceMs) >= LOCK_DELAY_MS) setIsLocked(true);
    });
  }, [appLifecycle, clock, biometricLock]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && <LockScreen onUnlock={() => setIsLocked(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
