import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../ports/device';

// iOS is `inactive` under Face ID and permission prompts, although the user has not left the app.
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isInForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    let isInForeground = appLifecycle.isInForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) === isInForeground) return;
      isInForeground = !isInForeground;
      listener(isInForeground);
    });
    return () => subscription.remove();
  },
};
