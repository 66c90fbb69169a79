import { useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import { type SheetAction } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import type { DocumentRow } from '../../services/documents/documentList';
import { deleteDocument } from '../../services/documents/manageDocuments';
import { useMandateActions } from '../banking/useMandateActions';
import { useInvoiceActions } from '../invoices/useInvoiceActions';
import { useConfirmRecordDeletion } from '../recordArchive/useConfirmRecordDeletion';

interface ActionHandlers {
  onRename(): void;
  onDeleted(): void;
}

/** What the user may do with a document besides printing and sending it. */
export function useDocumentActions(
  row: DocumentRow,
  cancellation: EntityRecord<'invoice'> | null,
  { onRename, onDeleted }: ActionHandlers,
): SheetAction[] {
  const { t } = useTranslation(['documents', 'common']);
  const session = useSession();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmRecordDeletion();
  const invoiceActions = useInvoiceActions(
    row.entity === 'invoice' ? row.record : null,
    cancellation,
  );
  const listMandateActions = useMandateActions();
  const { mandate } = row;
  const { id, propertyId, signatureId } = row.record;

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmDeletion(
      { entity: row.entity, recordId: id },
      {
        title: t('viewer.deleteTitle'),
        message: t('viewer.deleteMessage'),
      },
    );
    if (!isConfirmed) return;
    await deleteDocument(session, { entity: row.entity, recordId: id });
    onDeleted();
  }

  const actions: SheetAction[] = [];
  if (propertyId) {
    actions.push({
      label: t('actions.openProperty'),
      icon: Home,
      onPress: () => navigation.navigate('Property', { propertyId }),
    });
  }
  if (row.entity === 'document' && !signatureId && (propertyId || session.user.role === 'master')) {
    actions.push(
      { label: t('actions.rename'), icon: Edit2, onPress: onRename },
      { label: t('common:delete'), icon: Trash, isDestructive: true, onPress: requestDeletion },
    );
  }
  return [...actions, ...invoiceActions, ...listMandateActions(mandate)];
}
