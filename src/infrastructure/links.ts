import { addEventListener, openSettings, openURL } from 'expo-linking';
import { AppError } from '../domain/errors/appError';
import type { Links } from '../ports/sharing';

export const links: Links = {
  // `canOpenURL` is false for every scheme that the app has not declared, so it is not asked.
  async openUrl(url) {
    try {
      await openURL(url);
    } catch {
      throw new AppError('linkUnsupported', `No app opened the URL scheme ${url.split(':')[0]}`);
    }
  },
  openAppSettings: () => openSettings(),
  subscribe(listener) {
    const subscription = addEventListener('url', (event) => listener(event.url));
    return () => subscription.remove();
  },
};
