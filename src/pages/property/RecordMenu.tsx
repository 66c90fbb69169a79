import More from 'iconsax-react-nativejs/dist/cjs/More';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import { IconButton, useAction, useActionSheet, useToast, type Action } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { hasExpectedAppointment } from '../../services/notices/listNotices';
import {
  checkPropertyDeletable,
  deleteFromPropertyFile,
  type PropertyFileEntity,
} from '../../services/property/properties';
import { useHistoryActions } from '../office/useHistoryActions';
import { useConfirmRecordDeletion } from '../recordArchive/useConfirmRecordDeletion';

interface RecordMenuProps {
  entity: PropertyFileEntity;
  recordId: string;
  name: string;
  /** Listed before the history and the deletion. */
  actions?: Action[];
  onDeleted(): void;
}

export function RecordMenu({
  entity,
  recordId,
  name,
  actions = [],
  onDeleted,
}: RecordMenuProps): ReactElement {
  const { t } = useTranslation(['property', 'common']);
  const session = useSession();
  const historyActions = useHistoryActions(entity, recordId);
  const chooseAction = useActionSheet();
  const confirmDeletion = useConfirmRecordDeletion();
  const { showToast } = useToast();

  async function loadDeletionMessage(): Promise<string> {
    const now = session.platform.clock.getNow();
    if (entity === 'property' && (await hasExpectedAppointment(session.store.db, recordId, now))) {
      return t('deletion.announcedProperty');
    }
    return t(`deletion.${entity}`);
  }

  const deleteRecord = useAction(async () => {
    if (entity === 'property') await checkPropertyDeletable(session, recordId);
    const isConfirmed = await confirmDeletion(
      { entity, recordId },
      {
        title: t('deletion.title', { name, context: entity }),
        message: await loadDeletionMessage(),
      },
    );
    if (!isConfirmed) return;
    await deleteFromPropertyFile(session, entity, recordId);
    showToast(t('common:deleted'));
    onDeleted();
  });

  function openMenu(): unknown {
    return chooseAction({
      title: name,
      actions: [
        ...actions,
        ...historyActions,
        { icon: Trash, label: t('common:delete'), isDestructive: true, onPress: deleteRecord },
      ],
    });
  }

  return <IconButton icon={More} label={t('common:more')} onPress={openMenu} />;
}
