export interface ScreenOrientation {
  lockPortrait(): Promise<void>;
  /** Follows the device and its rotation lock. This is the state at launch. */
  allowRotation(): Promise<void>;
}
