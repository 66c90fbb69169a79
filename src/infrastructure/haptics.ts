import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import type { Haptics } from '../ports/device';

// Many tablets have no vibration motor.
function ignoreFailure(): void {}

export const haptics: Haptics = {
  playTap() {
    impactAsync(ImpactFeedbackStyle.Light).catch(ignoreFailure);
  },
  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure);
  },
};
