import type { Unsubscribe } from './subscription';

export interface Links {
  /** Opens `url` in another app. Throws `linkUnsupported` if no installed app handles it. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Reports the URLs that other apps send to this one while it runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
