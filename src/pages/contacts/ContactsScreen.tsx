import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { SplitView, useSplitSelection } from '../../components';
import { PropertyDetail } from '../property/PropertyDetail';
import { ContactList } from './ContactList';
import type { ResultSelection } from './SearchResultCard';

export function ContactsScreen(): ReactElement {
  const navigation = useNavigation();
  const openScreen = useCallback(
    ({ propertyId }: ResultSelection) => navigation.navigate('Property', { propertyId }),
    [navigation],
  );
  const { selection, visibleSelection, setSelection, openItem } = useSplitSelection(openScreen);

  const openProperty = useCallback(
    (result: ResultSelection) => {
      Keyboard.dismiss();
      openItem(result);
    },
    [openItem],
  );

  return (
    <SplitView
      list={<ContactList selection={visibleSelection} onOpen={openProperty} />}
      detail={
        selection && (
          <PropertyDetail
            key={selection.propertyId}
            propertyId={selection.propertyId}
            onDeleted={() => setSelection(null)}
          />
        )
      }
    />
  );
}
