import CloudChange from 'iconsax-react-nativejs/dist/cjs/CloudChange';
import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import InfoCircle from 'iconsax-react-nativejs/dist/cjs/InfoCircle';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Timer1 from 'iconsax-react-nativejs/dist/cjs/Timer1';
import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { ReactElement } from 'react';
import { Banner, ProgressBar, type IconComponent } from '../../components';
import { listOpenReviewFlags } from '../../database/queries/reviewFlags';
import { getSyncCounts } from '../../database/sync/statusQueries';
import { joinDetails } from '../../domain/text/joinDetails';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';
import type { Tone } from '../../theme';
import { summarizeSync, UNFINISHED_KINDS, type SyncSummary } from './syncSummary';
import { useFailedEmailCount } from './useFailedEmailCount';
import { useLastSyncText } from './useLastSyncText';
import { useUnfinishedCounts } from './useUnfinishedCounts';

const QUEUES = ['unsentRecords', 'unsentFiles', 'unsentEmails'] as const;

const STATE_STYLES: Record<SyncSummary['state'], { icon: IconComponent; tone: Tone }> = {
  errors: { icon: Danger, tone: 'bad' },
  failedEmails: { icon: Danger, tone: 'bad' },
  conflicts: { icon: Warning2, tone: 'warning' },
  reviews: { icon: InfoCircle, tone: 'warning' },
  offline: { icon: CloudCross, tone: 'warning' },
  failed: { icon: CloudCross, tone: 'warning' },
  loading: { icon: CloudChange, tone: 'neutral' },
  syncing: { icon: CloudChange, tone: 'neutral' },
  waiting: { icon: Timer1, tone: 'neutral' },
  unfinished: { icon: Timer1, tone: 'neutral' },
  synced: { icon: TickCircle, tone: 'good' },
};

export function SyncBanner({ onPress }: { onPress?(): void }): ReactElement | null {
  const { t } = useTranslation('sync');
  const { formatPercent } = useFormat();
  const status = useAppSelector(({ sync }) => sync);
  const queueCounts = useLocalQuery(getSyncCounts);
  const failedEmails = useFailedEmailCount();
  const reviews = useLocalQuery(listOpenReviewFlags)?.length ?? 0;
  const lastSyncText = useLastSyncText();
  const unfinishedCounts = useUnfinishedCounts();
  if (!queueCounts || !unfinishedCounts) return null;

  const counts = { ...queueCounts, ...unfinishedCounts, failedEmails, reviews };
  const { state, count } = summarizeSync(status, counts);
  const unsentItems = QUEUES.filter((queue) => counts[queue] > 0)
    .map((queue) => t(`unsent.${queue}`, { count: counts[queue] }))
    .join(', ');
  const waitingText = joinDetails([
    unsentItems && t('unsent.summary', { items: unsentItems }),
    ...UNFINISHED_KINDS.filter((kind) => counts[kind] > 0).map((kind) =>
      t(`unfinished.${kind}`, { count: counts[kind] }),
    ),
  ]);
  const stateText = t(`status.${state}`, { count });
  if (status.backfill) {
    const { progress } = status.backfill;
    const progressText = t('backfill.progress', { percent: formatPercent(progress) });
    const message = joinDetails([progressText, waitingText]);
    return (
      <Banner {...STATE_STYLES[state]} title={stateText} message={message} onPress={onPress}>
        <ProgressBar progress={progress} label={t('status.loading')} />
      </Banner>
    );
  }
  const texts = waitingText
    ? { title: stateText, message: joinDetails([waitingText, lastSyncText]) }
    : { message: joinDetails([stateText, lastSyncText]) };
  return <Banner {...STATE_STYLES[state]} {...texts} onPress={onPress} />;
}
