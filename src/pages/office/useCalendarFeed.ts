import { useEffect, useState } from 'react';
import { fetchFeedStatus } from '../../api/officeApi';
import { useBusyAction, useConfirm, useToast } from '../../components';
import type { CalendarFeedStatus, CreatedCalendarFeed } from '../../domain/office/calendarFeed';
import { useLanguage } from '../../hooks/useLanguage';
import { useServerQuery, type ServerQueryState } from '../../hooks/useServerQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import {
  loadStoredFeed,
  startCalendarFeed,
  stopCalendarFeed,
} from '../../services/office/calendarFeed';

type FeedChange = 'start' | 'renew' | 'stop';

interface CalendarFeedState {
  query: ServerQueryState<CalendarFeedStatus>;
  /** Null unless this device started the active feed. */
  feedUrl: string | null;
  isBusy: boolean;
  changeFeed(change: FeedChange): Promise<void>;
}

export function useCalendarFeed(): CalendarFeedState {
  const { t } = useTranslation('office', { keyPrefix: 'feed' });
  const session = useSession();
  const language = useLanguage();
  const confirm = useConfirm();
  const { showError } = useToast();
  const query = useServerQuery(fetchFeedStatus);
  const [storedFeed, setStoredFeed] = useState<CreatedCalendarFeed | null>(null);

  useEffect(() => {
    loadStoredFeed(session).then(setStoredFeed, showError);
  }, [session, showError]);

  function confirmChange(change: 'renew' | 'stop'): Promise<boolean> {
    return confirm({
      title: t(`${change}Title`),
      message: t('addressEnds'),
      confirmLabel: t(change),
      isDestructive: true,
    });
  }

  const [changeFeed, isBusy] = useBusyAction(async (change: FeedChange) => {
    if (change !== 'start' && !(await confirmChange(change))) return;
    if (change === 'stop') await stopCalendarFeed(session);
    else setStoredFeed(await startCalendarFeed(session, language));
    await query.refetch();
  });

  const isStoredFeedActive = storedFeed !== null && storedFeed.feedId === query.data?.feedId;
  const feedUrl = isStoredFeedActive ? session.serverUrl + storedFeed.path : null;
  return { query, feedUrl, isBusy, changeFeed };
}
