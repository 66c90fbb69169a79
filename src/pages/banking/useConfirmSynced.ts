import { useConfirm } from '../../components';
import { countUnsentMoneyRecords } from '../../database/queries/unsentMoney';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

/** Returns a function that syncs, and asks whether to go on if the server still lacks invoices. */
export function useConfirmSynced(): () => Promise<boolean> {
  const { t } = useTranslation('banking', { keyPrefix: 'unsent' });
  const { store, sync } = useSession();
  const confirm = useConfirm();
  return async () => {
    await sync.syncRecords();
    const count = await countUnsentMoneyRecords(store.db);
    if (count === 0) return true;
    return confirm({
      title: t('title'),
      message: t('message', { count }),
      confirmLabel: t('confirm'),
    });
  };
}
