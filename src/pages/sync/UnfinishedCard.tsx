import DocumentDownload from 'iconsax-react-nativejs/dist/cjs/DocumentDownload';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import type { ReactElement } from 'react';
import { ListCard } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import type { UnfinishedKind } from './syncSummary';

const ICONS = { pendingPdfs: DocumentText, emailsAtServer: Sms, missingFiles: DocumentDownload };

export function UnfinishedCard({
  kind,
  count,
}: {
  kind: UnfinishedKind;
  count: number;
}): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <ListCard
      icon={ICONS[kind]}
      tone="neutral"
      title={t(`unfinished.${kind}`, { count })}
      detail={t(`unfinishedHints.${kind}`)}
    />
  );
}
