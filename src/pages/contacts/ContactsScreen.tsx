import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { SplitView, useSplitSelection } from '../../components';
import { PropertyDetail } from '../property/PropertyDetail';
import { ContactList } from './ContactList';

export function ContactsScreen(): ReactElement {
  const navigation = useNavigation();
  const openScreen = useCallback(
    (propertyId: string) => navigation.navigate('Property', { propertyId }),
    [navigation],
  );
  const { selection, visibleSelection, setSelection, openItem } = useSplitSelection(openScreen);

  const openProperty = useCallback(
    (propertyId: string) => {
      Keyboard.dismiss();
      openItem(propertyId);
    },
    [openItem],
  );

  return (
    <SplitView
      list={<ContactList selectedId={visibleSelection} onOpen={openProperty} />}
      detail={
        selection && (
          <PropertyDetail
            key={selection}
            propertyId={selection}
            onDeleted={() => setSelection(null)}
          />
        )
      }
    />
  );
}
