import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}
