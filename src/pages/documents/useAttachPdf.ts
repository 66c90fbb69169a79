import { useBusyAction, useConfirm, useToast } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { attachPdf } from '../../services/documents/pickedFiles';

/** Adds a picked PDF to a house file, or to the district's documents if `propertyId` is null. */
export function useAttachPdf(
  propertyId: string | null,
): [pickPdf: () => Promise<void>, isAttaching: boolean] {
  const { t } = useTranslation('documents');
  const session = useSession();
  const confirm = useConfirm();
  const { showToast } = useToast();
  return useBusyAction(async () => {
    const isConfirmed =
      propertyId !== null ||
      (await confirm({
        title: t('actions.attachDistrictPdf'),
        message: t('list.districtHint'),
        confirmLabel: t('list.choosePdf'),
      }));
    if (isConfirmed && (await attachPdf(session, propertyId))) showToast(t('list.attached'));
  });
}
