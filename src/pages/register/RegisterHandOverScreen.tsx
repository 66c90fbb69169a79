import type { ReactElement } from 'react';
import { Banner, Card, Text } from '../../components';
import { listAttachments, type Attachment } from '../../database/queries/register';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { OfflineBanner } from '../banking/OfflineBanner';
import { SelectionScreen } from '../monthEnd/SelectionScreen';
import { useSelection, type SelectionRules } from '../monthEnd/useSelection';
import { DownloadButton } from './DownloadButton';

const RULES: SelectionRules<Attachment> = { getKey: ({ id }) => id, isPreselected: () => false };

export function RegisterHandOverScreen(): ReactElement {
  const { t } = useTranslation('register', { keyPrefix: 'handOver' });
  const selection = useSelection(useLocalQuery(listAttachments), RULES);
  const documentIds = selection.selectedItems.map(({ id }) => id);
  return (
    <SelectionScreen
      title={t('title')}
      selection={selection}
      summary={t('attachments', { count: documentIds.length })}
      describeItem={({ title, streetLine }) => ({ title, detail: streetLine })}
      listHeader={
        <>
          <OfflineBanner />
          <Card>
            <Text variant="detail">{t('contents')}</Text>
            <Text variant="detail">{t('afterwards')}</Text>
          </Card>
          {selection.selectableItems.length > 0 && <Banner message={t('attachmentsHint')} />}
        </>
      }
      footer={<DownloadButton request={{ kind: 'handOver', documentIds }} />}
    />
  );
}
