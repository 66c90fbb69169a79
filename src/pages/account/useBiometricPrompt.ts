import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';

/** Returns a function that shows the system's prompt and tells whether the user passed it. */
export function useBiometricPrompt(): () => Promise<boolean> {
  const { t } = useTranslation(['account', 'common']);
  const { biometrics } = usePlatform();
  return () =>
    biometrics.authenticateUser({ message: t('lock.prompt'), cancelLabel: t('common:cancel') });
}
