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
