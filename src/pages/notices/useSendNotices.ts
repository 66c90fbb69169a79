import { useToast } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { sendPendingNotices } from '../../services/notices/sendNotices';

/** Returns a function that mails or prints what the appointments' customers do not know yet. */
export function useSendNotices(): (appointmentIds: string[]) => Promise<void> {
  const { t } = useTranslation('notices');
  const session = useSession();
  const { showToast } = useToast();
  return (appointmentIds) =>
    sendPendingNotices(session, appointmentIds, (count) => showToast(t('queued', { count })));
}
