import { useAction, useConfirm, useToast } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { closeDefect } from '../../services/defects/defects';

/** Asks whether a defect is fixed, and closes it. */
export function useCloseDefect(): (defect: EntityRecord<'defect'>) => Promise<void> {
  const { t } = useTranslation('defects', { keyPrefix: 'close' });
  const session = useSession();
  const confirm = useConfirm();
  const { showToast } = useToast();

  return useAction(async ({ id, text }: EntityRecord<'defect'>) => {
    if (!(await confirm({ title: t('title'), message: text, confirmLabel: t('confirm') }))) return;
    await closeDefect(session, id);
    showToast(t('done'));
  });
}
