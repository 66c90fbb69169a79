import { useConfirmDeletion } from '../../components';
import { countDependents } from '../../database/queries/dependents';
import { getRecord } from '../../database/queries/records';
import { isArchivedEntity } from '../../domain/recordArchive/recordArchive';
import type { RecordReference } from '../../domain/sync/protocol';
import { getPropertyId } from '../../domain/sync/recordValues';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { useCountsText } from './useCountsText';

/** Asks before a deletion. For a record of the register it names all that goes to the archive. */
export function useConfirmRecordDeletion(): (
  record: RecordReference,
  texts: { title: string; message: string },
) => Promise<boolean> {
  const { t } = useTranslation('recordArchive');
  const { store } = useSession();
  const confirmDeletion = useConfirmDeletion();
  const describeCounts = useCountsText();

  return async ({ entity, recordId }, texts) => {
    const propertyId = getPropertyId(entity, recordId, await getRecord(store.db, entity, recordId));
    if (!propertyId || !isArchivedEntity(entity)) return confirmDeletion(texts);

    const items = describeCounts(await countDependents(store.db, propertyId, { entity, recordId }));
    const paragraphs = [items && t('dependents', { items }), texts.message, t('restorable')];
    return confirmDeletion({ ...texts, message: paragraphs.filter(Boolean).join('\n\n') });
  };
}
