import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import type { ReactElement } from 'react';
import { Banner, Button, LoadingState } from '../../components';
import { AppError } from '../../domain/errors/appError';
import { describeError } from '../../hooks/describeError';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { AccountPage } from './AccountPage';
import { useSignOut } from './useSignOut';

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { user, sync } = useSession();
  const signOut = useSignOut();
  const { isOnline, isSyncing, errorCode } = useAppSelector((state) => state.sync);

  return (
    <AccountPage
      title={t('firstSync.title', { name: user.name })}
      intro={t('firstSync.intro')}
      links={[{ label: t('signOut'), onPress: signOut }]}
    >
      {isSyncing && <LoadingState label={t('firstSync.progressLabel')} />}
      {!isOnline && <Banner tone="warning" message={t('firstSync.offline')} />}
      {isOnline && !isSyncing && errorCode && (
        <>
          <Banner
            tone="bad"
            message={describeError(new AppError(errorCode, 'First sync failed'))}
          />
          <Button label={t('common:retry')} icon={Refresh} onPress={sync.syncRecords} />
        </>
      )}
    </AccountPage>
  );
}
