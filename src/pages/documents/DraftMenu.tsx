import { useNavigation } from '@react-navigation/native';
import DocumentDownload from 'iconsax-react-nativejs/dist/cjs/DocumentDownload';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import { MenuRow, MenuSection, useAction, useConfirmDeletion, useToast } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { deleteDraft } from '../../services/documents/manageDocuments';

interface DraftMenuProps {
  entity: 'invoice' | 'formDoc';
  draftId: string | undefined;
  /** Returns false if the input cannot be saved yet. */
  saveDraft(): Promise<boolean>;
  discardInput(): Promise<void>;
}

/** Saves or deletes an editor's draft, and leaves the editor. */
export function DraftMenu({
  entity,
  draftId,
  saveDraft,
  discardInput,
}: DraftMenuProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const session = useSession();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmDeletion();
  const { showToast } = useToast();

  async function leaveEditor(message: string): Promise<void> {
    await discardInput();
    showToast(message);
    navigation.goBack();
  }

  const saveDraftAndLeave = useAction(async () => {
    if (await saveDraft()) await leaveEditor(t('draft.saved'));
  });
  const deleteDraftAndLeave = useAction(async () => {
    const isConfirmed = await confirmDeletion({ title: t('draft.deleteTitle') });
    if (!isConfirmed) return;
    await deleteDraft(session, entity, draftId);
    await leaveEditor(t('common:deleted'));
  });

  return (
    <MenuSection>
      <MenuRow icon={DocumentDownload} label={t('actions.saveDraft')} onPress={saveDraftAndLeave} />
      <MenuRow
        icon={Trash}
        tone="bad"
        label={t('actions.deleteDraft')}
        onPress={deleteDraftAndLeave}
      />
    </MenuSection>
  );
}
