import { useNavigation } from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Paperclip2 from 'iconsax-react-nativejs/dist/cjs/Paperclip2';
import SearchNormal1 from 'iconsax-react-nativejs/dist/cjs/SearchNormal1';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  ListScreen,
  SearchField,
  SplitView,
  Stack,
  usePaging,
} from '../../components';
import { MAX_SEARCH_LENGTH } from '../../database/queries/propertySearch';
import { DOCUMENT_FILTERS, type DocumentFilter } from '../../documents/documentKind';
import type { DocumentReference } from '../../domain/entities/email';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { searchDocuments, type DocumentRow } from '../../services/documents/documentList';
import { MonthEndLink } from '../monthEnd/MonthEndLink';
import { DocumentCard } from './DocumentCard';
import { DocumentViewer } from './DocumentViewer';
import { InvoiceSummaryCards } from './InvoiceSummaryCards';
import { useAttachPdf } from './useAttachPdf';
import { isDraft, useOpenDocument } from './useOpenDocument';

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation(['documents', 'records']);
  const { user } = useSession();
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const [pickPdf, isAttaching] = useAttachPdf(null);
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<DocumentFilter>('all');

  const searchKey = `${filter}:${text}`;
  const { limit, loadMore } = usePaging(searchKey);
  const kindLabels = {
    ...t('kinds', { returnObjects: true }),
    ...t('records:values.formTemplate', { returnObjects: true }),
  };
  const rows = useRetainedLocalQuery(searchDocuments, { filter, text, kindLabels, limit });

  function selectRow(row: DocumentRow, openItem: (reference: DocumentReference) => void): void {
    if (isDraft(row)) openDocument(row);
    else openItem({ entity: row.entity, recordId: row.record.id });
  }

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
    <SplitView
      openScreen={(reference: DocumentReference) =>
        navigation.navigate('DocumentViewer', reference)
      }
      renderList={(selection, openItem) => (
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
              <ChipRow isScrollable>
                {DOCUMENT_FILTERS.map((option) => (
                  <Chip
                    key={option}
                    label={t(`list.filters.${option}`)}
                    isSelected={option === filter}
                    onPress={() => setFilter(option)}
                  />
                ))}
              </ChipRow>
            </Stack>
          }
          listHeader={
            !text && (
              <>
                {!hasNoDocuments && (
                  <InvoiceSummaryCards
                    isUnpaidSelected={filter === 'unpaid'}
                    onPressUnpaid={() => setFilter(filter === 'unpaid' ? 'all' : 'unpaid')}
                  />
                )}
                <MonthEndLink />
              </>
            )
          }
          items={rows}
          getKey={(row) => row.record.id}
          getItemType={(row) => row.entity}
          renderItem={(row) => (
            <DocumentCard
              row={row}
              isSelected={row.record.id === selection?.recordId}
              onPress={() => selectRow(row, openItem)}
            />
          )}
          onEndReached={() => loadMore(rows?.length)}
          scrollResetKey={searchKey}
          empty={emptyState}
        />
      )}
      renderDetail={(selection, closeDetail) => (
        <DocumentViewer key={selection.recordId} reference={selection} onDeleted={closeDetail} />
      )}
    />
  );
}
