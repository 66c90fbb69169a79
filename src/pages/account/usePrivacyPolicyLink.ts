import { useAction } from '../../components';
import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';

/** Null if the build names no privacy policy. */
export function usePrivacyPolicyLink(): { label: string; onPress(): unknown } | null {
  const { t } = useTranslation('settings');
  const { links, privacyPolicyUrl } = usePlatform();
  const openPolicy = useAction(() => links.openUrl(privacyPolicyUrl));
  return privacyPolicyUrl ? { label: t('privacyPolicy'), onPress: openPolicy } : null;
}
