import type { ReactElement } from 'react';
import type {
  LocalNotification,
  NotificationData,
  NotificationPermission,
  Notifications,
} from '../../src/ports/notifications';
import { createStoredState, usePreviewState } from '../shell/previewState';
import { StateCheckbox } from '../shell/StateCheckbox';

const allowedState = createStoredState('notificationsAllowed', true);
const bannersState = createStoredState<LocalNotification[]>('notifications', []);
const listeners = new Set<(data: NotificationData) => void>();
let undeliveredData: NotificationData | undefined;

async function getPermission(): Promise<NotificationPermission> {
  return allowedState.getValue() ? 'granted' : 'denied';
}

function dismissBanner(id: string): void {
  bannersState.setValue(bannersState.getValue().filter((banner) => banner.id !== id));
}

function openBanner({ id, data }: LocalNotification): void {
  dismissBanner(id);
  if (listeners.size === 0) undeliveredData = data;
  listeners.forEach((listener) => listener(data));
}

export const notifications: Notifications = {
  getPermission,
  requestPermission: getPermission,
  async showNotification(notification) {
    if (!allowedState.getValue()) return;
    dismissBanner(notification.id);
    bannersState.setValue([notification, ...bannersState.getValue()]);
  },
  subscribe(listener) {
    listeners.add(listener);
    if (undeliveredData) listener(undeliveredData);
    undeliveredData = undefined;
    return () => listeners.delete(listener);
  },
};

export function NotificationControl(): ReactElement {
  return <StateCheckbox label="Notifications allowed" state={allowedState} />;
}

export function NotificationBanners(): ReactElement | null {
  const banners = usePreviewState(bannersState);
  if (banners.length === 0) return null;
  return (
    <section className="banners" aria-label="Notification banners">
      {banners.map((banner) => (
        <div key={banner.id} className="banner">
          <button onClick={() => openBanner(banner)}>
            <strong>{banner.title}</strong> <span>{banner.body}</span>
          </button>
          <button aria-label="Dismiss" onClick={() => dismissBanner(banner.id)}>
            ×
          </button>
        </div>
      ))}
    </section>
  );
}
