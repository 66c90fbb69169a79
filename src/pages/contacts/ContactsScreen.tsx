import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { SplitView, useLayout } from '../../components';
import { PropertyDetail } from '../property/PropertyDetail';
import { ContactList } from './ContactList';

export function ContactsScreen(): ReactElement {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const openProperty = useCallback(
    (propertyId: string) => {
      Keyboard.dismiss();
      if (isWide) setSelectedId(propertyId);
      else navigation.navigate('Property', { propertyId });
    },
    [isWide, navigation],
  );

  return (
    <SplitView
      list={<ContactList selectedId={isWide ? selectedId : null} onOpen={openProperty} />}
      detail={
        selectedId && (
          <PropertyDetail
            key={selectedId}
            propertyId={selectedId}
            onDeleted={() => setSelectedId(null)}
          />
        )
      }
    />
  );
}
