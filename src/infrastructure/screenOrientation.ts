import { OrientationLock, lockAsync, unlockAsync } from 'expo-screen-orientation';
import type { ScreenOrientation } from '../ports/screenOrientation';

export const screenOrientation: ScreenOrientation = {
  lockPortrait: () => lockAsync(OrientationLock.PORTRAIT_UP),
  allowRotation: () => unlockAsync(),
};
