import { useState } from 'react';
import { searchContacts, searchProperties } from '../../database/queries/propertySearch';
import { usePropertySearch } from './usePropertySearch';

export const CONTACT_FILTERS = ['property', 'operator'] as const;
type ContactFilter = (typeof CONTACT_FILTERS)[number];

const QUERIES = { property: searchProperties, operator: searchContacts };

export interface ContactSearch extends ReturnType<typeof usePropertySearch> {
  filter: ContactFilter;
  setFilter(filter: ContactFilter): void;
}

export function useContactSearch(): ContactSearch {
  const [filter, setFilter] = useState<ContactFilter>('property');
  return { ...usePropertySearch(QUERIES[filter]), filter, setFilter };
}
