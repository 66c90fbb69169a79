import DocumentDownload from 'iconsax-react-nativejs/dist/cjs/DocumentDownload';
import type { ReactElement } from 'react';
import { Button, useBusyAction, useConfirm } from '../../components';
import { getSyncCounts } from '../../database/sync/statusQueries';
import type { ArchiveRequest } from '../../domain/office/archiveLink';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { openArchive } from '../../services/office/exports';

interface DownloadButtonProps {
  request: ArchiveRequest;
  isDisabled?: boolean;
}

/** Syncs, and asks whether to go on if the server still lacks something of this device's. */
export function DownloadButton({ request, isDisabled }: DownloadButtonProps): ReactElement {
  const { t } = useTranslation('register');
  const session = useSession();
  const confirm = useConfirm();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const [downloadArchive, isBusy] = useBusyAction(async () => {
    await session.sync.syncNow();
    const { unsentRecords, unsentFiles } = await getSyncCounts(session.store.db);
    const count = unsentRecords + unsentFiles;
    const question = {
      title: t('downloadIncomplete'),
      message: t('closing.unsent', { count }),
      confirmLabel: t('download'),
    };
    if (count === 0 || (await confirm(question))) await openArchive(session, request);
  });
  return (
    <Button
      icon={DocumentDownload}
      label={t('download')}
      isBusy={isBusy}
      isDisabled={isDisabled || !isOnline}
      onPress={downloadArchive}
    />
  );
}
