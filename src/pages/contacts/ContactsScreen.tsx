import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { SplitView } from '../../components';
import { PropertyDetail } from '../property/PropertyDetail';
import { ContactList } from './ContactList';
import type { ResultSelection } from './SearchResultCard';
import { useContactSearch } from './useContactSearch';

export function ContactsScreen(): ReactElement {
  const navigation = useNavigation();
  const search = useContactSearch();
  const firstResult = search.results && (search.results[0] ?? null);

  return (
    <SplitView<ResultSelection>
      defaultItem={firstResult && { propertyId: firstResult.propertyId, contactId: undefined }}
      openScreen={({ propertyId }) => navigation.navigate('Property', { propertyId })}
      renderList={(selection, openItem) => (
        <ContactList search={search} selection={selection} onOpen={openItem} />
      )}
      renderDetail={(selection, closeDetail) => (
        <PropertyDetail
          key={selection.propertyId}
          propertyId={selection.propertyId}
          onDeleted={closeDetail}
        />
      )}
    />
  );
}
