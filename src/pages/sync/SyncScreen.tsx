import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import type { ReactElement } from 'react';
import { Button, EmptyState, ListScreen, Section, usePaging } from '../../components';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { MergeConflictCard, SupersededCard } from './ConflictCards';
import { FailedEmailCard } from './FailedEmailCard';
import { OrphanedDraftCard } from './OrphanedDraftCard';
import { OperationCard, UploadCard } from './QueueCards';
import { QueuedEmailCard } from './QueuedEmailCard';
import { ReviewFlagCard } from './ReviewFlagCard';
import { SyncBanner } from './SyncBanner';
import { buildUnfinishedRows, listSyncRows, type SyncRow } from './syncRows';
import { UnfinishedCard } from './UnfinishedCard';
import { useAttentionCount } from './useAttentionCount';
import { useSyncNow } from './useSyncNow';
import { useUnfinishedCounts } from './useUnfinishedCounts';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { user } = useSession();
  const today = useToday();
  const syncNow = useSyncNow();
  const needsDecision = useAttentionCount() > 0;
  const unfinishedCounts = useUnfinishedCounts();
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
      case 'unfinished':
        return <UnfinishedCard kind={row.id} count={row.count} />;
      case 'upload':
        return <UploadCard upload={row} />;
      case 'email':
        return <FailedEmailCard email={row} />;
      case 'queuedEmail':
        return <QueuedEmailCard email={row} />;
      case 'conflict':
        return <MergeConflictCard conflict={row} />;
      case 'orphanedDraft':
        return <OrphanedDraftCard draft={row} />;
      case 'reviewFlag':
        return <ReviewFlagCard flag={row} />;
    }
  }

  return (
    <ListScreen
      title={t('title')}
      listHeader={<SyncBanner />}
      items={rows && unfinishedCounts && [...rows, ...buildUnfinishedRows(unfinishedCounts)]}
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
      footer={
        <Button
          variant={needsDecision ? 'secondary' : 'main'}
          label={t('syncNow')}
          icon={Refresh}
          onPress={syncNow}
        />
      }
    />
  );
}
