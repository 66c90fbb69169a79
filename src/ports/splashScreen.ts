export interface SplashScreen {
  /** The launch image stays until this is called. */
  hideSplash(): void;
}
