import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { QueryScope } from '../components';
import { useAppSelector } from '../hooks/useAppSelector';
import { usePlatform } from '../hooks/usePlatform';
import { SessionContext, useSessionManager } from '../hooks/useSession';
import { BiometricGate } from '../pages/account/BiometricGate';
import { FirstSyncScreen } from '../pages/account/FirstSyncScreen';
import { SignedOutFlow } from '../pages/account/SignedOutFlow';
import { DeputyMarkProvider } from '../pages/statutoryChecks/useCanPerformCheck';
import { SyncStatesProvider } from '../pages/sync/RecordSyncMark';
import { AppNavigator } from './AppNavigator';

/** Restores the stored session, then shows Sign-in, the first sync or the app. */
export function SessionSwitch(): ReactElement | null {
  const { splashScreen } = usePlatform();
  const sessionManager = useSessionManager();
  const state = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);
  const hasSynced = useAppSelector(({ sync }) => sync.lastSyncedAt !== null);
  const [restoreError, setRestoreError] = useState<unknown>();

  useEffect(() => {
    void sessionManager
      .restoreSession()
      .catch(setRestoreError)
      .then(() => splashScreen.hideSplash());
  }, [sessionManager, splashScreen]);

  // The error boundary shows the cause, and its retry mounts this component again.
  if (restoreError) throw restoreError;
  if (state.status === 'restoring') return null;
  if (state.status === 'signedOut') return <SignedOutFlow />;
  return (
    <SessionContext value={state.session}>
      <QueryScope>
        <SyncStatesProvider>
          <DeputyMarkProvider>
            <BiometricGate>{hasSynced ? <AppNavigator /> : <FirstSyncScreen />}</BiometricGate>
          </DeputyMarkProvider>
        </SyncStatesProvider>
      </QueryScope>
    </SessionContext>
  );
}
