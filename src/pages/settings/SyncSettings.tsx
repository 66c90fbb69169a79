import { useNavigation } from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import CloudChange from 'iconsax-react-nativejs/dist/cjs/CloudChange';
import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import type { ReactElement } from 'react';
import { MenuRow, MenuSection } from '../../components';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useTranslation } from '../../hooks/useTranslation';
import { useAttentionCount } from '../sync/useAttentionCount';
import { useLastSyncText } from '../sync/useLastSyncText';
import { useSyncNow } from '../sync/useSyncNow';

export function SyncSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'sync']);
  const { navigate } = useNavigation();
  const isSyncing = useAppSelector(({ sync }) => sync.isSyncing);
  const lastSyncText = useLastSyncText();
  const attentionCount = useAttentionCount();
  const syncNow = useSyncNow();

  return (
    <MenuSection title={t('sync:title')}>
      <MenuRow
        icon={Refresh}
        label={t('sync:syncNow')}
        detail={isSyncing ? t('sync:status.syncing') : lastSyncText}
        onPress={syncNow}
      />
      <MenuRow
        icon={CloudChange}
        label={t('syncDetails')}
        detail={attentionCount > 0 ? t('sync:status.reviews', { count: attentionCount }) : null}
        onPress={() => navigate('Sync')}
      />
      <MenuRow icon={Calendar} label={t('calendarFeed')} onPress={() => navigate('CalendarFeed')} />
    </MenuSection>
  );
}
