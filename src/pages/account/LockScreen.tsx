import FingerScan from 'iconsax-react-nativejs/dist/cjs/FingerScan';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Button, FullScreenModal, useAction } from '../../components';
import { useAppSelector } from '../../hooks/useAppSelector';
import { usePlatform } from '../../hooks/usePlatform';
import { useSessionManager } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { useTheme } from '../../theme';
import { AccountPage } from './AccountPage';
import { useBiometricPrompt } from './useBiometricPrompt';

/** Covers the app, including any open sheet. */
export function LockScreen({ onUnlock }: { onUnlock(): void }): ReactElement {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const { appLifecycle } = usePlatform();
  const { signOut } = useSessionManager();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const authenticateUser = useBiometricPrompt();
  const requestUnlock = useAction(async () => {
    if (await authenticateUser()) onUnlock();
  });

  useEffect(() => {
    Keyboard.dismiss();
    // iOS also mounts the app when it starts it for the background task.
    if (appLifecycle.isInForeground()) void requestUnlock();
  }, [appLifecycle, requestUnlock]);

  const page = (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <AccountPage
        title={t('lock.title')}
        intro={t('lock.intro')}
        // Offline, the user could not sign in again.
        links={isOnline ? [{ label: t('lock.usePassword'), onPress: signOut }] : []}
      >
        <Button label={t('lock.unlock')} icon={FingerScan} onPress={requestUnlock} />
      </AccountPage>
    </View>
  );

  // iOS does not present a modal beside one that is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{page}</FullWindowOverlay>
  ) : (
    <FullScreenModal isVisible label={t('lock.title')} onClose={BackHandler.exitApp}>
      {page}
    </FullScreenModal>
  );
}
