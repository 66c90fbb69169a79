import { useConfirm } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { assessClosingRisks } from '../../services/register/closeYear';

/** Returns a function that syncs, and asks whether to close with what the device may still lack. */
export function useConfirmClosing(): (year: number) => Promise<boolean> {
  const { t } = useTranslation('register', { keyPrefix: 'closing' });
  const session = useSession();
  const confirm = useConfirm();
  return async (year) => {
    const risks = await assessClosingRisks(session, year);
    const names = risks.unsyncedUserNames.join(', ');
    const paragraphs = [
      !risks.isPulled && t('notPulled'),
      risks.unsentRecordCount > 0 && t('unsent', { count: risks.unsentRecordCount }),
      names && t('unsyncedUsers', { names }),
      t('message'),
    ];
    return confirm({
      title: t('question', { year }),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('confirm'),
    });
  };
}
