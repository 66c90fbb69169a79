import type { ReactElement } from 'react';
import { requestRestoration } from '../../api/recordArchiveApi';
import { Button, ListCard, Text, useBusyAction, useToast } from '../../components';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { formatProductName } from '../../domain/installations/productName';
import type { ArchivedRecord, ArchiveEntry } from '../../domain/recordArchive/recordArchive';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { useCountsText } from './useCountsText';

interface ArchiveEntryCardProps {
  entry: ArchiveEntry;
  isOnline: boolean;
  onRestored(): Promise<void>;
}

export function ArchiveEntryCard({
  entry,
  isOnline,
  onRestored,
}: ArchiveEntryCardProps): ReactElement {
  const { t } = useTranslation('recordArchive');
  const { api, sync } = useSession();
  const { formatDateTime } = useFormat();
  const { getEntityLabel } = useRecordLabels();
  const { showToast } = useToast();
  const summary = useRecordSummary(entry);
  const items = useCountsText()(entry.dependentCounts);

  const [restoreEntry, isRestoring] = useBusyAction(async () => {
    await requestRestoration(api, entry);
    await sync.syncRecords();
    showToast(t('restored'));
    await onRestored();
  });

  return (
    <ListCard
      caption={getEntityLabel(entry.entity)}
      title={formatStreetLine(entry)}
      detail={[summary, items && t('including', { items })].filter(Boolean).join('\n')}
      footer={
        <Button
          isCompact
          variant="secondary"
          label={t('restore')}
          isBusy={isRestoring}
          isDisabled={!isOnline}
          onPress={restoreEntry}
        />
      }
    >
      <Text variant="small" color="secondaryText">
        {[t('deletedAt', { time: formatDateTime(entry.archivedAt) }), entry.userName]
          .filter(Boolean)
          .join(', ')}
      </Text>
    </ListCard>
  );
}

function useRecordSummary({ entity, values }: ArchivedRecord): string {
  const { formatDate } = useFormat();
  const { getValueLabel } = useRecordLabels();
  switch (entity) {
    case 'property':
      return joinDetails([values.city, values.customerNo]);
    case 'installation':
      return joinDetails([
        getValueLabel('installationKind', values.kind),
        formatProductName(values),
        values.location,
      ]);
    case 'measurement':
      return joinDetails([
        getValueLabel('measurementType', values.type),
        formatDate(values.takenAt),
        getValueLabel('verdict', values.verdict),
      ]);
    case 'defect':
      return values.text;
    case 'detector':
      return joinDetails([getValueLabel('detectorType', values.type), values.room]);
    case 'visit':
      return joinDetails([
        formatDate(values.finishedAt),
        getValueLabel('visitOutcome', values.outcome),
      ]);
    case 'document':
      return joinDetails([values.title, values.createdAt && formatDate(values.createdAt)]);
  }
}
