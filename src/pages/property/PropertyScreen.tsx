import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRouteParams } from '../../hooks/useRouteParams';
import { PropertyDetail } from './PropertyDetail';

export function PropertyScreen(): ReactElement {
  const navigation = useNavigation();
  const { propertyId, appointmentId, tab } = useRouteParams<'Property'>();
  return (
    <PropertyDetail
      key={tab}
      propertyId={propertyId}
      appointmentId={appointmentId}
      initialTab={tab}
      onDeleted={navigation.goBack}
    />
  );
}
