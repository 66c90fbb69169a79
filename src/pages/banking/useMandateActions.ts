import CardSlash from 'iconsax-react-nativejs/dist/cjs/CardSlash';
import { useConfirm, type SheetAction } from '../../components';
import { getMandateState, type Mandate } from '../../domain/banking/mandates';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { revokeMandate } from '../../services/banking/mandates';

/** Returns a function that lists the menu entries of a mandate. */
export function useMandateActions(): (mandate: Mandate | null) => SheetAction[] {
  const { t } = useTranslation('banking', { keyPrefix: 'mandates' });
  const session = useSession();
  const today = useToday();
  const confirm = useConfirm();

  async function requestRevocation({ id, holderName }: Mandate): Promise<void> {
    const isConfirmed = await confirm({
      title: t('revokeTitle'),
      message: t('revokeMessage', { name: holderName }),
      confirmLabel: t('revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await revokeMandate(session, id);
  }

  return (mandate) => {
    if (!mandate || getMandateState(mandate, today) !== 'valid') return [];
    const onPress = (): Promise<void> => requestRevocation(mandate);
    return [{ label: t('revoke'), icon: CardSlash, isDestructive: true, onPress }];
  };
}
