import { useAction, useConfirm, type Action } from '../../components';
import type { Step } from '../../domain/enforcement/steps';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { voidSteps } from '../../services/enforcement/enforcementSteps';
import { UndoIcon } from '../drawing/toolIcons';

/** Returns a function that gives the action which takes back `steps`, if the user may. */
export function useVoidSteps(): (steps: readonly Step[]) => Action | undefined {
  const { t } = useTranslation('enforcement', { keyPrefix: 'takeBack' });
  const session = useSession();
  const confirm = useConfirm();
  const requestVoid = useAction(async (steps: readonly Step[]) => {
    const texts = { title: t('title'), message: t('message'), confirmLabel: t('action') };
    if (await confirm({ ...texts, isDestructive: true })) await voidSteps(session, steps);
  });

  return (steps) => {
    const { id, role } = session.user;
    if (role !== 'master' && steps.some(({ userId }) => userId !== id)) return undefined;
    return { icon: UndoIcon, label: t('action'), onPress: () => requestVoid(steps) };
  };
}
