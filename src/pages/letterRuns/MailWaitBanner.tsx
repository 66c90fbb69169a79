import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { summarizeMailQueue } from '../../database/queries/emails';
import { estimateLastSending, MAILS_PER_DISTRICT_AND_HOUR } from '../../domain/mail/mailLimits';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';

/** Says why queued e-mails wait, if they do: for a connection, or for the hourly limit. */
export function MailWaitBanner(): ReactElement | null {
  const { t } = useTranslation('letterRuns');
  const { formatDateTime } = useFormat();
  const { clock } = usePlatform();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const queue = useLocalQuery(summarizeMailQueue);
  if (!isOnline) return <Banner tone="warning" message={t('mailOffline')} />;
  const lastSending =
    queue && estimateLastSending(queue.sentTimes, queue.queuedCount, clock.getNow());
  if (!lastSending) return null;
  return (
    <Banner
      tone="warning"
      icon={Clock}
      title={t('mailLimitTitle', { limit: MAILS_PER_DISTRICT_AND_HOUR })}
      message={t('mailLimit', { time: formatDateTime(lastSending) })}
    />
  );
}
