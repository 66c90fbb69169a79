import { useBusyAction, useToast } from '../../components';
import type { ListedDetector } from '../../domain/detectors/inspection';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { logDetectors } from '../../services/detectors/detectors';

export function useLogAllFine(
  onLogged?: () => void,
): [logAllFine: (detectors: readonly ListedDetector[]) => unknown, isLogging: boolean] {
  const { t } = useTranslation('detectors');
  const session = useSession();
  const { showToast } = useToast();
  return useBusyAction(async (detectors: readonly ListedDetector[]) => {
    await logDetectors(session, detectors, { result: 'ok' });
    onLogged?.();
    showToast(t('allFine.logged', { count: detectors.length }));
  });
}
