import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import { UiProvider } from './components';
import { PlatformContext } from './hooks/usePlatform';
import { SessionManagerContext } from './hooks/useSession';
import type { Platform } from './ports/platform';
import { loadAppStore, type AppStore } from './redux/appStore';
import { SessionSwitch } from './routes/SessionSwitch';
import { registerBackgroundSync } from './services/push/backgroundSync';
import { createSessionManager } from './services/session/createSessionManager';

export function createApp(platform: Platform): ComponentType {
  const sessionManager = createSessionManager(platform);
  registerBackgroundSync(platform, sessionManager);

  return function App(): ReactElement | null {
    const [store, setStore] = useState<AppStore>();
    useEffect(() => {
      // Opens the database while the settings and fonts load. `SessionSwitch` reports a failure.
      sessionManager.restoreSession().catch(() => undefined);
      void loadAppStore(sessionManager, platform.secureStorage).then(setStore);
    }, []);
    if (!store) return null;

    return (
      <PlatformContext value={platform}>
        <SessionManagerContext value={sessionManager}>
          <Provider store={store}>
            <UiProvider>
              <SessionSwitch />
            </UiProvider>
          </Provider>
        </SessionManagerContext>
      </PlatformContext>
    );
  };
}
