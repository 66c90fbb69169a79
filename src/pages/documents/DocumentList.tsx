import { useNavigation } from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Paperclip2 from 'iconsax-react-nativejs/dist/cjs/Paperclip2';
import SearchNormal1 from 'iconsax-react-nativejs/dist/cjs/SearchNormal1';
import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { EmptyState, IconButton, ListScreen, SearchField, Stack } from '../../components';
import { MAX_SEARCH_LENGTH } from '../../database/queries/propertySearch';
import type { DocumentReference } from '../../domain/entities/email';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import type { DocumentRow } from '../../services/documents/documentList';
import { MonthEndLink } from '../monthEnd/MonthEndLink';
import { DocumentCard } from './DocumentCard';
import { DocumentFilterChips } from './DocumentFilterChips';
import { InvoiceSummaryCards } from './InvoiceSummaryCards';
import { useAttachPdf } from './useAttachPdf';
import type { DocumentSearch } from './useDocumentSearch';
import { isDraft, useOpenDocument } from './useOpenDocument';

interface DocumentListProps {
  search: DocumentSearch;
  selectedId: string | undefined;
  onOpen(reference: DocumentReference): void;
}

export function DocumentList({ search, selectedId, onOpen }: DocumentListProps): ReactElement {
  const { t } = useTranslation('documents');
  const { user } = useSession();
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const [pickPdf, isAttaching] = useAttachPdf(null);
  const { text, setText, filter, setFilter, searchKey, rows, loadMore } = search;

  const openRow = useLatestCallback((row: DocumentRow) => {
    if (isDraft(row)) openDocument(row);
    else onOpen({ entity: row.entity, recordId: row.record.id });
  });
  const toggleUnpaid = useLatestCallback(() => setFilter(filter === 'unpaid' ? 'all' : 'unpaid'));

  function clearSearch(): void {
    setText('');
    setFilter('all');
  }

  const isFiltered = text !== '' || filter !== 'all';
  const hasNoDocuments = !isFiltered && rows?.length === 0;
  const emptyState = isFiltered ? (
    <EmptyState
      icon={SearchNormal1}
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
      action={{ label: t('list.showAll'), onPress: clearSearch }}
    />
  ) : (
    <EmptyState
      icon={DocumentText}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{
        label: t('list.emptyAction'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Contacts' }),
      }}
    />
  );

  return (
    <ListScreen
      title={t('title')}
      actions={
        user.role === 'master' && (
          <IconButton
            icon={Paperclip2}
            label={t('actions.attachDistrictPdf')}
            isBusy={isAttaching}
            onPress={pickPdf}
          />
        )
      }
      toolbar={
        <Stack gap="sm">
          <SearchField
            label={t('list.search')}
            placeholder={t('list.searchHint')}
            value={text}
            onChange={(input) => setText(input.slice(0, MAX_SEARCH_LENGTH))}
          />
          <DocumentFilterChips value={filter} onChange={setFilter} />
        </Stack>
      }
      listHeader={
        !text && (
          <>
            {!hasNoDocuments && (
              <InvoiceSummaryCards
                isUnpaidSelected={filter === 'unpaid'}
                onPressUnpaid={toggleUnpaid}
              />
            )}
            <MonthEndLink />
          </>
        )
      }
      items={rows}
      getKey={(row) => row.record.id}
      renderItem={(row) => (
        <DocumentCard row={row} isSelected={row.record.id === selectedId} onOpen={openRow} />
      )}
      onEndReached={loadMore}
      scrollResetKey={searchKey}
      empty={emptyState}
    />
  );
}
