import type { AxiosAdapter } from 'axios';
import type { Unsubscribe } from './subscription';

export interface Network {
  isOnline(): Promise<boolean>;
  isOnWifi(): Promise<boolean>;
  /** Also reports a change between Wi-Fi and mobile data, which ends all connections. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface HttpTransport {
  /** The URL schemes that a server address may have, such as `https:`. */
  allowedProtocols: readonly string[];
  /** The server address that the sign-in screen proposes; empty if the build has none. */
  defaultServerUrl: string;
  adapter: AxiosAdapter;
}
