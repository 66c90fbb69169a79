import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { SplitView } from '../../components';
import { PropertyDetail } from '../property/PropertyDetail';
import { ContactList } from './ContactList';
import type { ResultSelection } from './SearchResultCard';

export function ContactsScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <SplitView
      openScreen={({ propertyId }: ResultSelection) =>
        navigation.navigate('Property', { propertyId })
      }
      renderList={(selection, openItem) => <ContactList selection={selection} onOpen={openItem} />}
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
