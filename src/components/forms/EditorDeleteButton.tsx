import { useNavigation } from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../controls/IconButton';
import { useAction } from '../feedback/useAction';
import { useConfirmDeletion } from '../overlays/useDialogs';

interface EditorDeleteButtonProps {
  question: string;
  consequence: string;
  onDelete(): Promise<unknown>;
}

/** Deletes an editor's record after a confirmation, and leaves the editor. */
export function EditorDeleteButton({
  question,
  consequence,
  onDelete,
}: EditorDeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmDeletion();
  const requestDeletion = useAction(async () => {
    if (!(await confirmDeletion({ title: question, message: consequence }))) return;
    await onDelete();
    navigation.goBack();
  });

  return <IconButton variant="danger" icon={Trash} label={t('delete')} onPress={requestDeletion} />;
}
