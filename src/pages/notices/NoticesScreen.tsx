import Printer from 'iconsax-react-nativejs/dist/cjs/Printer';
import type { ReactElement } from 'react';
import { EmptyState, GridScreen } from '../../components';
import { hasStarted } from '../../domain/calendar/timeSpan';
import { getAddresseeKey } from '../../domain/notices/noticeState';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePlatform } from '../../hooks/usePlatform';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useTranslation } from '../../hooks/useTranslation';
import { listNotices } from '../../services/notices/listNotices';
import { NoticeButtons } from './NoticeButtons';
import { NoticeCard } from './NoticeCard';

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation('notices');
  const { clock } = usePlatform();
  const { appointmentIds } = useRouteParams<'Notices'>();
  const drafts = useLocalQuery(listNotices, appointmentIds);

  return (
    <GridScreen
      title={t('title')}
      isLoading={!drafts}
      items={drafts}
      getKey={(draft) => `${draft.appointment.id}:${getAddresseeKey(draft)}`}
      renderItem={(draft) => <NoticeCard draft={draft} />}
      empty={<EmptyState icon={Printer} title={t('empty')} />}
      footer={
        drafts?.some((draft) => !hasStarted(draft, clock.getNow())) && (
          <NoticeButtons appointmentIds={appointmentIds} drafts={drafts} />
        )
      }
    />
  );
}
