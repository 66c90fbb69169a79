import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListScreen, Section, usePaging } from '../../components';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { MergeConflictCard, SupersededCard } from './ConflictCards';
import { FailedEmailCard } from './FailedEmailCard';
import { OperationCard, UploadCard } from './QueueCards';
import { ReviewFlagCard } from './ReviewFlagCard';
import { SyncBanner } from './SyncBanner';
import { listSyncRows, type SyncRow } from './syncRows';
import { useSyncNow } from './useSyncNow';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { user } = useSession();
  const today = useToday();
  const syncNow = useSyncNow();
  const isSyncing = useAppSelector(({ sync }) => sync.isSyncing);
  const { limit, loadMore } = usePaging('');
  const rows = useRetainedLocalQuery(listSyncRows, user.id, today, limit);

  function renderRow(row: SyncRow): ReactElement {
    switch (row.type) {
      case 'heading':
        return <Section title={t(`sections.${row.id}`)} />;
      case 'operation':
        return row.status === 'superseded' ? (
          <SupersededCard operation={row} />
        ) : (
          <OperationCard operation={row} />
        );
      case 'upload':
        return <UploadCard upload={row} />;
      case 'email':
        return <FailedEmailCard email={row} />;
      case 'conflict':
        return <MergeConflictCard conflict={row} />;
      case 'reviewFlag':
        return <ReviewFlagCard flag={row} />;
    }
  }

  return (
    <ListScreen
      title={t('title')}
      listHeader={<SyncBanner />}
      items={rows}
      renderItem={renderRow}
      getKey={(row) => `${row.type}:${row.id}`}
      getItemType={(row) => row.type}
      onEndReached={() => loadMore(rows?.length)}
      empty={
        <EmptyState
          icon={TickCircle}
          tone="good"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      }
      footer={<Button label={t('syncNow')} icon={Refresh} isBusy={isSyncing} onPress={syncNow} />}
    />
  );
}
