import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/settings';
import type { SecureStorage } from '../ports/storage';
import type { Unsubscribe } from '../ports/subscription';
import type { SessionManager, SessionState } from '../services/session/sessionManager';
import { loadSettings, saveSettings } from '../services/settings/settingsStorage';
import { serverQueryApi } from './serverQueryApi';
import { settingsSlice } from './settingsSlice';
import { setSyncStatus, syncSlice } from './syncSlice';

const rootReducer = combineSlices(settingsSlice, syncSlice, serverQueryApi);

export type AppState = ReturnType<typeof rootReducer>;
export type AppStore = Store<AppState>;

/** Creates the store with the stored settings, and stores each later change of them. */
export async function loadAppStore(
  sessionManager: SessionManager,
  storage: SecureStorage,
): Promise<AppStore> {
  // If the keychain is unreadable, restoring the session fails too and reports it.
  let savedSettings = await loadSettings(storage).catch(() => DEFAULT_SETTINGS);
  const store = createAppStore(sessionManager, savedSettings);
  store.subscribe(() => {
    const { settings } = store.getState();
    if (settings === savedSettings) return;
    savedSettings = settings;
    void saveSettings(storage, settings);
  });
  return store;
}

export function createAppStore(sessionManager: SessionManager, settings: Settings): AppStore {
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { settings },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: sessionManager },
        // The cache holds each query's function.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(serverQueryApi.middleware),
  });
  mirrorSessions(store, sessionManager);
  return store;
}

function mirrorSessions({ dispatch }: AppStore, sessionManager: SessionManager): void {
  let stopMirroring: Unsubscribe | undefined;

  function mirrorSession(state: SessionState): void {
    stopMirroring?.();
    // One user's cached rows must never reach the next.
    dispatch(serverQueryApi.util.resetApiState());
    if (state.status !== 'signedIn') return;

    const { sync } = state.session;
    dispatch(setSyncStatus(sync.getStatus()));
    stopMirroring = sync.subscribe((status) => dispatch(setSyncStatus(status)));
  }

  mirrorSession(sessionManager.getState());
  sessionManager.subscribe(mirrorSession);
}
