import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import type { Biometrics } from '../ports/device';

export const biometrics: Biometrics = {
  isAvailable: async () => (await hasHardwareAsync()) && isEnrolledAsync(),
  async authenticateUser({ message, cancelLabel }) {
    const result = await authenticateAsync({ promptMessage: message, cancelLabel });
    return result.success;
  },
};
