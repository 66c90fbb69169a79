import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import { UiProvider } from './components';
import { ClockOffsetContext } from './hooks/useClockOffset';
import { PlatformContext } from './hooks/usePlatform';
import { SessionManagerContext } from './hooks/useSession';
import type { Platform } from './ports/platform';
import { loadAppStore, type AppStore } from './redux/appStore';
import { SessionSwitch } from './routes/SessionSwitch';
import { createServerClock } from './services/clock/serverClock';
import { registerBackgroundSync } from './services/push/backgroundSync';
import { createSessionManager } from './services/session/createSessionManager';
import { startRevocationChecks } from './services/session/revocationChecks';

export function createApp(devicePlatform: Platform): ComponentType {
  const { clock, http, offset, loadStoredOffset } = createServerClock(devicePlatform);
  const platform = { ...devicePlatform, clock, http };
  const sessionManager = createSessionManager(platform);
  registerBackgroundSync(platform, sessionManager);

  return function App(): ReactElement | null {
    const [store, setStore] = useState<AppStore>();
    useEffect(() => {
      // Opens the database while the settings and fonts load. `SessionSwitch` reports a failure.
      void Promise.allSettled([loadStoredOffset(), sessionManager.restoreSession()]);
      void loadAppStore(sessionManager, platform.secureStorage).then(setStore);
      return startRevocationChecks(platform, sessionManager);
    }, []);
    if (!store) return null;

    return (
      <PlatformContext value={platform}>
        <platform.pdfMerger.Host />
        <SessionManagerContext value={sessionManager}>
          <Provider store={store}>
            <ClockOffsetContext value={offset}>
              <UiProvider>
                <SessionSwitch />
              </UiProvider>
            </ClockOffsetContext>
          </Provider>
        </SessionManagerContext>
      </PlatformContext>
    );
  };
}
