import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import type { ReactElement } from 'react';
import { AddButton, ListScreen, SegmentedControl } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { ContactSearchField } from './ContactSearchField';
import { SearchEmptyState } from './SearchEmptyState';
import { SearchResultCard, type ResultSelection } from './SearchResultCard';
import { CONTACT_FILTERS, type ContactSearch } from './useContactSearch';

interface ContactListProps {
  search: ContactSearch;
  selection: ResultSelection | null;
  onOpen(selection: ResultSelection): void;
}

export function ContactList({ search, selection, onOpen }: ContactListProps): ReactElement {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { filter, setFilter, text, setText, results, loadMore } = search;
  const createAction = {
    icon: Add,
    label: t('newProperty'),
    onPress: () => navigation.navigate('PropertyEditor', {}),
  };

  return (
    <ListScreen
      title={t('title')}
      actions={<AddButton {...createAction} />}
      toolbar={<ContactSearchField onSearch={setText} />}
      listHeader={
        <SegmentedControl
          label={t('filter.label')}
          options={CONTACT_FILTERS.map((value) => ({ value, label: t(`filter.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      isLoading={!results}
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
