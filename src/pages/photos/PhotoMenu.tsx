import { useNavigation } from '@react-navigation/native';
import More from 'iconsax-react-nativejs/dist/cjs/More';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import { IconButton, useActionSheet, useConfirm, useToast } from '../../components';
import { INSTALLATION_KINDS } from '../../domain/entities/installation';
import type { EntityRecord } from '../../domain/entities/registry';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { deletePhoto, updatePhoto } from '../../services/photos/photos';
import { INSTALLATION_ICONS } from '../installations/installationIcons';

export function PhotoMenu({ photo }: { photo: EntityRecord<'photo'> }): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const session = useSession();
  const navigation = useNavigation();
  const chooseAction = useActionSheet();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { getEntityLabel, getValueLabel } = useRecordLabels();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('viewer.deleteTitle'),
      message: t('viewer.deleteMessage'),
      confirmLabel: t('viewer.deleteConfirmation'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePhoto(session, photo.id);
    showToast(t('common:deleted'));
    navigation.goBack();
  }

  function openMenu(): Promise<void> {
    const moveActions = INSTALLATION_KINDS.filter((area) => area !== photo.area).map((area) => ({
      icon: INSTALLATION_ICONS[area],
      label: t('viewer.moveTo', { area: getValueLabel('installationKind', area) }),
      onPress: () => updatePhoto(session, photo.id, { area }),
    }));
    return chooseAction({
      title: getEntityLabel('photo'),
      actions: [
        ...moveActions,
        { icon: Trash, label: t('common:delete'), isDestructive: true, onPress: confirmDeletion },
      ],
    });
  }

  return <IconButton icon={More} variant="neutral" label={t('common:more')} onPress={openMenu} />;
}
