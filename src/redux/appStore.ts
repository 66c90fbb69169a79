import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import type { Settings } from '../domain/settings/settings';
import type { Unsubscribe } from '../ports/subscription';
import type { SessionManager, SessionState } from '../services/session/sessionManager';
import { localQueryApi, toTableTags } from './localQueryApi';
import { settingsSlice } from './settingsSlice';
import { setSyncStatus, syncSlice } from './syncSlice';

const rootReducer = combineSlices(settingsSlice, syncSlice, localQueryApi);

export type AppState = ReturnType<typeof rootReducer>;
export type AppStore = Store<AppState>;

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
      }).concat(localQueryApi.middleware),
    // The default waits for an animation frame, which delays every query result by one.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  mirrorSessions(store, sessionManager);
  return store;
}

function mirrorSessions({ dispatch }: AppStore, sessionManager: SessionManager): void {
  let subscriptions: Unsubscribe[] = [];

  function mirrorSession(state: SessionState): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    // One user's cached rows must never reach the next.
    dispatch(localQueryApi.util.resetApiState());
    if (state.status !== 'signedIn') return;

    const { store, sync } = state.session;
    dispatch(setSyncStatus(sync.getStatus()));
    subscriptions = [
      sync.subscribe((status) => dispatch(setSyncStatus(status))),
      store.subscribe((tables) => dispatch(localQueryApi.util.invalidateTags(toTableTags(tables)))),
    ];
  }

  mirrorSession(sessionManager.getState());
  sessionManager.subscribe(mirrorSession);
}
