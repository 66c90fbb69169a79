import type { Biometrics } from '../../src/ports/device';
import { showSystemDialog } from '../shell/SystemDialog';

export const biometrics: Biometrics = {
  isAvailable: async () => true,
  authenticateUser: ({ message }) =>
    showSystemDialog({ title: 'Biometric prompt', content: message, confirmLabel: 'Match' }),
};
