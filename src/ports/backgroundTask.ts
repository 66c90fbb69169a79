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
