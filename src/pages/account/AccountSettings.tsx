import { useNavigation } from '@react-navigation/native';
import FingerScan from 'iconsax-react-nativejs/dist/cjs/FingerScan';
import Key from 'iconsax-react-nativejs/dist/cjs/Key';
import Logout from 'iconsax-react-nativejs/dist/cjs/Logout';
import Notification from 'iconsax-react-nativejs/dist/cjs/Notification';
import { useEffect, useState, type ReactElement } from 'react';
import { MenuRow, MenuSection, SwitchField, useAction, useToast } from '../../components';
import { usePlatform } from '../../hooks/usePlatform';
import { useSettings } from '../../hooks/useSettings';
import { useTranslation } from '../../hooks/useTranslation';
import { useBiometricPrompt } from './useBiometricPrompt';
import { useSignOut } from './useSignOut';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { biometrics, links } = usePlatform();
  const [settings, changeSettings] = useSettings();
  const authenticateUser = useBiometricPrompt();
  const signOut = useSignOut();
  const areNotificationsDenied = useAreNotificationsDenied();

  // The lock is switched on only after one successful match, so that nobody locks themselves out.
  const changeLock = useAction(async (isEnabled: boolean) => {
    if (isEnabled && !(await biometrics.isAvailable())) {
      return showToast(t('biometricsUnavailable'), 'warning');
    }
    changeSettings({ biometricLock: isEnabled && (await authenticateUser()) });
  });

  return (
    <MenuSection title={t('sectionTitle')}>
      {areNotificationsDenied && (
        <MenuRow
          label={t('notificationsOff')}
          detail={t('notificationsOffDetail')}
          icon={Notification}
          tone="warning"
          onPress={links.openAppSettings}
        />
      )}
      <SwitchField
        label={t('biometricLock')}
        detail={t('biometricLockDetail')}
        icon={FingerScan}
        value={settings.biometricLock}
        onChange={changeLock}
      />
      <MenuRow
        label={t('changePassword')}
        icon={Key}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <MenuRow label={t('signOut')} icon={Logout} tone="bad" onPress={signOut} />
    </MenuSection>
  );
}

function useAreNotificationsDenied(): boolean {
  const { appLifecycle, notifications } = usePlatform();
  const [isDenied, setIsDenied] = useState(false);
  useEffect(() => {
    function readPermission(): void {
      void notifications.getPermission().then((permission) => setIsDenied(permission === 'denied'));
    }
    readPermission();
    return appLifecycle.subscribe(readPermission);
  }, [appLifecycle, notifications]);
  return isDenied;
}
