import Archive from 'iconsax-react-nativejs/dist/cjs/Archive';
import { useState, type ReactElement } from 'react';
import { fetchArchivePage } from '../../api/recordArchiveApi';
import {
  Banner,
  EmptyState,
  FormGrid,
  Screen,
  SearchField,
  Section,
  ServerData,
} from '../../components';
import { MAX_ARCHIVE_ENTRIES } from '../../domain/recordArchive/recordArchive';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { ArchiveEntryCard } from './ArchiveEntryCard';

export function RecordArchiveScreen(): ReactElement {
  const { t } = useTranslation('recordArchive');
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();
  const query = useServerQuery(fetchArchivePage, search);
  const data = useLastDefined(query.data);

  return (
    <Screen title={t('title')}>
      <SearchField
        label={t('search')}
        placeholder={t('searchHint')}
        value={searchText}
        onChange={setSearchText}
      />
      <ServerData query={{ ...query, data }}>
        {({ entries, hasMoreEntries }) =>
          entries.length === 0 ? (
            <EmptyState
              icon={Archive}
              title={t(search ? 'noMatchTitle' : 'emptyTitle')}
              message={t('purpose')}
            />
          ) : (
            <Section>
              <FormGrid>
                {entries.map((entry) => (
                  <ArchiveEntryCard
                    key={entry.recordId}
                    entry={entry}
                    isOnline={query.isOnline}
                    onRestored={query.refetch}
                  />
                ))}
              </FormGrid>
              {hasMoreEntries && (
                <Banner message={t('moreEntries', { limit: MAX_ARCHIVE_ENTRIES })} />
              )}
            </Section>
          )
        }
      </ServerData>
    </Screen>
  );
}
