import { createObservableValue } from '../../src/concurrency/observableValue';
import { AppError } from '../../src/domain/errors/appError';
import type { Links } from '../../src/ports/sharing';
import { showSystemDialog } from '../shell/SystemDialog';

type UrlHandler = (url: string) => void;

const SYSTEM_SCHEMES = ['tel', 'sms', 'mailto', 'geo', 'maps', 'http', 'https', 'webcal'];

const incomingUrl = createObservableValue('');
const appsByScheme = new Map<string, UrlHandler>(
  SYSTEM_SCHEMES.map((scheme) => [scheme, showOpenedLink]),
);

function showOpenedLink(url: string): void {
  void showSystemDialog({ title: 'Opened link', content: url });
}

/** Installs a simulated app. An error that `handleUrl` throws rejects `openUrl`. */
export function registerPreviewApp(scheme: string, handleUrl: UrlHandler): void {
  appsByScheme.set(scheme, handleUrl);
}

/** Sends `url` to Kehrtag, as another app would. */
export function deliverIncomingUrl(url: string): void {
  incomingUrl.setValue(url);
}

export const links: Links = {
  async openUrl(url) {
    const [scheme = ''] = url.split(':');
    const handleUrl = appsByScheme.get(scheme);
    if (!handleUrl) throw new AppError('linkUnsupported', `No app opened the URL scheme ${scheme}`);
    handleUrl(url);
  },
  async openAppSettings() {
    void showSystemDialog({
      title: 'System settings',
      content: 'Permissions of the preview are under "Simulator" in the top bar.',
    });
  },
  subscribe: incomingUrl.subscribe,
};
