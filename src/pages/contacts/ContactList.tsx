import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListScreen, SegmentedControl } from '../../components';
import { searchContacts, searchProperties } from '../../database/queries/propertySearch';
import { ContactSearchField } from './ContactSearchField';
import { SearchEmptyState } from './SearchEmptyState';
import { SearchResultCard, type ResultSelection } from './SearchResultCard';
import { usePropertySearch } from './usePropertySearch';

const FILTERS = ['property', 'operator'] as const;
const QUERIES = { property: searchProperties, operator: searchContacts };

interface ContactListProps {
  selection: ResultSelection | null;
  onOpen(selection: ResultSelection): void;
}

export function ContactList({ selection, onOpen }: ContactListProps): ReactElement {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('property');
  const { text, setText, results, loadMore } = usePropertySearch(QUERIES[filter]);
  const createAction = {
    icon: Add,
    label: t('newProperty'),
    onPress: () => navigation.navigate('PropertyEditor', {}),
  };

  return (
    <ListScreen
      title={t('title')}
      actions={<IconButton {...createAction} />}
      toolbar={<ContactSearchField onSearch={setText} />}
      listHeader={
        <SegmentedControl
          label={t('filter.label')}
          options={FILTERS.map((value) => ({ value, label: t(`filter.${value}`) }))}
          value={filter}
          onChange={(value) => setFilter(value)}
        />
      }
      items={results}
      getKey={(result) => `${result.propertyId}/${result.contactId}`}
      renderItem={(result) => (
        <SearchResultCard
          {...result}
          isSelected={
            result.subject === 'contact'
              ? result.contactId === selection?.contactId
              : result.propertyId === selection?.propertyId
          }
          onOpen={onOpen}
        />
      )}
      onEndReached={loadMore}
      scrollResetKey={text}
      empty={<SearchEmptyState searchText={text} action={createAction} />}
    />
  );
}
