import { useState } from 'react';
import { usePaging } from '../../components';
import type { DocumentFilter } from '../../documents/documentKind';
import { useLanguage } from '../../hooks/useLanguage';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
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
  const language = useLanguage();
  const today = useToday();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<DocumentFilter>('all');

  const searchKey = `${filter}:${text}`;
  const { limit, loadMore } = usePaging(searchKey, PAGE_SIZE);
  const rows = useRetainedLocalQuery(searchDocuments, { filter, text, language, limit, today });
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
