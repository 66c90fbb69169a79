import type { ComponentType } from 'react';
import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

/** Work that the system runs at times of its choice, 15 minutes apart or more. */
export interface BackgroundTask {
  /**
   * Call this while the entry module loads (in `createApp`, not in a component): the system can
   * start the app for this task alone, and then renders nothing.
   */
  setHandler(handler: () => Promise<void>): void;
  /** Stays in effect across restarts. Does nothing if the system restricts background work. */
  scheduleTask(): Promise<void>;
  cancelTask(): Promise<void>;
}

export interface BiometricPrompt {
  message: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** True if the device has a sensor with an enrolled face or finger. */
  isAvailable(): Promise<boolean>;
  /** Offers the device's passcode as a fallback. Returns false if the user fails or cancels. */
  authenticateUser(prompt: BiometricPrompt): Promise<boolean>;
}

export interface Clock {
  getNow(): Date;
}

export interface DeviceInfo {
  /** Such as `iPhone 15`, for the list of a user's devices. */
  modelName: string;
  appVersion: string;
  /** The user's languages as BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
}

export interface Haptics {
  playTap(): void;
  playSuccess(): void;
}

export interface SplashScreen {
  /** The launch image stays until this is called. */
  hideSplash(): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** A BCP 47 tag such as `de-DE`. */
  locale: string;
  accessibilityLabel: string;
  onChange(value: Date): void;
  /** Called when a `dialog` picker closes without a value. */
  onDismiss(): void;
}

export interface DateTimePicker {
  /**
   * A `dialog` picker opens when it is mounted and reports one value (Android). An `inline`
   * picker is shown in a sheet and reports every change (iOS).
   */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
