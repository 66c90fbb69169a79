import { addEventListener, canOpenURL, openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { AppError } from '../domain/errors/appError';
import type { Links } from '../ports/sharing';

/** iOS asks before it dials, and reports Cancel like a URL that no app opens. */
async function isCancelledCall(url: string): Promise<boolean> {
  return Platform.OS === 'ios' && url.startsWith('tel:') && canOpenURL(url);
}

export const links: Links = {
  // `canOpenURL` is false for every undeclared scheme, so it is not asked first.
  async openUrl(url) {
    try {
      await openURL(url);
    } catch {
      if (await isCancelledCall(url)) return;
      throw new AppError('linkUnsupported', `No app opened the URL scheme ${url.split(':')[0]}`);
    }
  },
  openAppSettings: () => openSettings(),
  subscribe(listener) {
    const subscription = addEventListener('url', (event) => listener(event.url));
    return () => subscription.remove();
  },
};
