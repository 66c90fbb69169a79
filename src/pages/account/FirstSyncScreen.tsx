import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ProgressRing, Row, Text } from '../../components';
import { AppError } from '../../domain/errors/appError';
import { describeError } from '../../hooks/describeError';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import { AccountPage } from './AccountPage';
import { useSignOut } from './useSignOut';

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { formatPercent } = useFormat();
  const { user, sync } = useSession();
  const signOut = useSignOut();
  const { isOnline, isSyncing, errorCode, progress } = useAppSelector((state) => state.sync);
  const loadedShare = Math.floor((progress ?? 0) * 100) / 100;

  return (
    <AccountPage
      title={t('firstSync.title', { name: user.name })}
      intro={t('firstSync.intro')}
      links={[{ label: t('signOut'), onPress: signOut }]}
    >
      <Row justify="center">
        <ProgressRing progress={loadedShare} label={t('firstSync.progressLabel')} size={148}>
          <Text variant="value">{formatPercent(loadedShare)}</Text>
        </ProgressRing>
      </Row>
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
