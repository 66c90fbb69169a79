import { StackActions, useNavigation } from '@react-navigation/native';
import { useBusyAction, useConfirm } from '../../components';
import { getRunProgress } from '../../database/queries/runItems';
import { assertFirmDetails, listInvoiceFirmDetails } from '../../domain/documents/firmDetails';
import type { LetterRunKind } from '../../domain/letterRuns/runItem';
import { useFirm } from '../../hooks/useFirm';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { storeRun, type RunRequests } from '../../services/letterRuns/letterRun';

type RunStarter<Kind extends LetterRunKind> = (
  requests: RunRequests[Kind][],
  message: string,
) => Promise<void>;

export const RUN_FIRM_DETAILS = listInvoiceFirmDetails('transfer');

/** The action asks with `message`, stores the run and opens its screen, which advances it. */
export function useStartRun<Kind extends LetterRunKind>(
  kind: Kind,
): [startRun: RunStarter<Kind>, isBusy: boolean] {
  const { t } = useTranslation('letterRuns');
  const session = useSession();
  const firm = useFirm();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const textKey: LetterRunKind = kind;
  return useBusyAction(async (requests: RunRequests[Kind][], message: string) => {
    if (firm) assertFirmDetails(firm.issuer, RUN_FIRM_DETAILS);
    const title = t(`${textKey}.question`, { count: requests.length });
    if (!(await confirm({ title, message, confirmLabel: t(`${textKey}.confirm`) }))) return;
    await storeRun(session, kind, requests);
    navigation.dispatch(StackActions.replace('LetterRun', { kind }));
  });
}

/** What the last run still needs, or null if it needs nothing. */
export function useUnfinishedRunText(kind: LetterRunKind): string | null {
  const { t } = useTranslation('letterRuns');
  const progress = useLocalQuery(getRunProgress, kind);
  if (!progress) return null;
  const { pending, issued, toPrint, failed } = progress.counts;
  if (pending + issued > 0) return t('running');
  return toPrint + failed > 0 ? t('unprinted', { count: toPrint + failed }) : null;
}
