import { useState } from 'react';
import { usePaging } from '../../components';
import type { searchProperties, SearchResult } from '../../database/queries/propertySearch';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';

const PAGE_SIZE = 30;

interface PropertySearch {
  text: string;
  setText(text: string): void;
  /** Undefined until the first result. Later searches keep the previous one while they run. */
  results: SearchResult[] | undefined;
  loadMore(): void;
}

export function usePropertySearch(query: typeof searchProperties): PropertySearch {
  const [text, setText] = useState('');
  const { limit, loadMore } = usePaging(text, PAGE_SIZE);
  const results = useRetainedLocalQuery(query, text, limit);
  return {
    text,
    results,
    setText,
    loadMore: () => loadMore(results?.length),
  };
}
