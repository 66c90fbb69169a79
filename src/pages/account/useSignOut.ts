import { useAction, useConfirm } from '../../components';
import { getSyncCounts } from '../../database/sync/statusQueries';
import { useSession, useSessionManager } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

/** Returns a function that asks, with a warning about unsent work, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const sessionManager = useSessionManager();
  const { store } = useSession();

  const signOut = useAction(async () => {
    const { unsentRecords, unsentFiles, unsentEmails } = await getSyncCounts(store.db);
    const count = unsentRecords + unsentFiles + unsentEmails;
    const texts =
      count > 0
        ? { title: t('signOutUnsentTitle', { count }), message: t('signOutUnsentMessage') }
        : { title: t('signOutTitle'), message: t('signOutMessage') };
    if (await confirm({ ...texts, confirmLabel: t('signOut'), isDestructive: true })) {
      await sessionManager.signOut();
    }
  });
  return signOut;
}
