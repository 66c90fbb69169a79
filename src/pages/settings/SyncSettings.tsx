import { useNavigation } from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import CloudChange from 'iconsax-react-nativejs/dist/cjs/CloudChange';
import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, MenuSection, useAction } from '../../components';
import { AppError } from '../../domain/errors/appError';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';

export function SyncSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { sync } = useSession();
  const { formatDateTime } = useFormat();
  const { isSyncing, lastSyncedAt } = useAppSelector((state) => state.sync);
  const lastSyncText = lastSyncedAt
    ? t('lastSync', { time: formatDateTime(lastSyncedAt) })
    : undefined;

  const [syncNow] = useAction(async () => {
    await sync.syncNow();
    const { isOnline, errorCode } = sync.getStatus();
    const failureCode = isOnline ? errorCode : 'serverUnreachable';
    if (failureCode) throw new AppError(failureCode, `The sync round ended with ${failureCode}`);
  });

  return (
    <MenuSection title={t('sync')}>
      <MenuRow
        icon={Refresh}
        label={t('syncNow')}
        detail={isSyncing ? t('syncing') : lastSyncText}
        onPress={syncNow}
      />
      <MenuRow
        icon={CloudChange}
        label={t('syncDetails')}
        onPress={() => navigation.navigate('Sync')}
      />
      <MenuRow
        icon={Calendar}
        label={t('calendarFeed')}
        onPress={() => navigation.navigate('CalendarFeed')}
      />
    </MenuSection>
  );
}
