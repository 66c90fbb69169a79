import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  NotificationData,
  NotificationPermission,
  Notifications,
} from '../ports/notifications';

const CHANNEL_ID = 'appointments';

// Android 13 reports the status `denied` before the user was ever asked.
function toPermission(
  response: ExpoNotifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission(channelName) {
      // Android shows its permission prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: ExpoNotifications.AndroidImportance.HIGH,
        });
      }
      return toPermission(await ExpoNotifications.requestPermissionsAsync());
    },
    async showNotification({ id, ...content }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { ...content, sound: true },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },
    subscribe(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        listener((response.notification.request.content.data ?? {}) as NotificationData);
      }
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
