import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import type { SplashScreen } from '../ports/device';

/** Call this before the first render, which would hide the launch image. */
export function createSplashScreen(): SplashScreen {
  void preventAutoHideAsync();
  return { hideSplash: () => hide() };
}
