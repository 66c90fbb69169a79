import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaging } from '../../components';
import type { DocumentFilter } from '../../documents/documentKind';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { searchDocuments, type DocumentRow } from '../../services/documents/documentList';

const PAGE_SIZE = 25;

export interface DocumentSearch {
  text: string;
  setText(text: string): void;
  filter: DocumentFilter;
  setFilter(filter: DocumentFilter): void;
  /** Changes with `text` and `filter`. */
  searchKey: string;
  /** Undefined until the first result. */
  rows: DocumentRow[] | undefined;
  loadMore(): void;
}

export function useDocumentSearch(): DocumentSearch {
  const { t } = useTranslation(['documents', 'records']);
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<DocumentFilter>('all');

  const searchKey = `${filter}:${text}`;
  const { limit, loadMore } = usePaging(searchKey, PAGE_SIZE);
  const kindLabels = useMemo(
    () => ({
      ...t('kinds', { returnObjects: true }),
      ...t('records:values.formTemplate', { returnObjects: true }),
    }),
    [t],
  );
  const rows = useRetainedLocalQuery(searchDocuments, { filter, text, kindLabels, limit });
  return {
    text,
    setText,
    filter,
    setFilter,
    searchKey,
    rows,
    loadMore: () => loadMore(rows?.length),
  };
}
