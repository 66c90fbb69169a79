import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import { useEffect, type ReactElement } from 'react';
import { fetchRecordHistory } from '../../api/officeApi';
import {
  Banner,
  EmptyState,
  Screen,
  Section,
  ServerData,
  useExpandableList,
} from '../../components';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { EntityName } from '../../domain/entities/registry';
import type { RecordHistory } from '../../domain/office/recordHistory';
import { getPropertyId } from '../../domain/sync/recordValues';
import { joinDetails } from '../../domain/text/joinDetails';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { HistoryEntryCard } from './HistoryEntryCard';

const INITIAL_ENTRY_COUNT = 15;

export function RecordHistoryScreen(): ReactElement {
  const { t } = useTranslation('office', { keyPrefix: 'history' });
  const { getEntityLabel } = useRecordLabels();
  const { entity, recordId } = useRouteParams<'RecordHistory'>();
  const record = useRecord(entity, recordId);
  const property = useRecord('property', record && getPropertyId(entity, recordId, record));
  const query = useServerQuery(fetchRecordHistory, { entity, recordId });

  const { data, refetch } = query;
  const syncedVersion = record?.version ?? 0;
  const isOutdated = data !== undefined && syncedVersion > (data.entries[0]?.version ?? 0);
  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, syncedVersion, refetch]);

  return (
    <Screen
      title={t('title')}
      subtitle={joinDetails([getEntityLabel(entity), property && formatStreetLine(property)])}
    >
      <ServerData query={query}>
        {(history) => <HistoryEntries entity={entity} {...history} />}
      </ServerData>
    </Screen>
  );
}

function HistoryEntries({
  entity,
  entries,
  hasOlderEntries,
}: RecordHistory & { entity: EntityName }): ReactElement {
  const { t } = useTranslation('office', { keyPrefix: 'history' });
  const { visibleItems, showAllButton } = useExpandableList(entries, INITIAL_ENTRY_COUNT);

  if (entries.length === 0) {
    return <EmptyState icon={Clock} title={t('emptyTitle')} message={t('emptyMessage')} />;
  }
  return (
    <Section hint={t('hint')}>
      {visibleItems.map((entry) => (
        <HistoryEntryCard key={entry.version} entity={entity} entry={entry} />
      ))}
      {showAllButton ?? (hasOlderEntries && <Banner message={t('olderEntries')} />)}
    </Section>
  );
}
