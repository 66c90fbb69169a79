import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { buildFormValues, EditorScreen } from '../../components';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { EntityRecord } from '../../domain/entities/registry';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useTranslation } from '../../hooks/useTranslation';
import { updateProperty } from '../../services/property/properties';
import { HouseFields, houseSchema } from './HouseFields';
import { NewPropertyForm } from './NewPropertyForm';
import { PropertyFileGate } from './PropertyFileGate';

export function PropertyEditorScreen(): ReactElement {
  const { propertyId } = useRouteParams<'PropertyEditor'>();
  const navigation = useNavigation();

  function openProperty(id: string): void {
    navigation.dispatch(StackActions.replace('Property', { propertyId: id }));
  }

  if (!propertyId) return <NewPropertyForm onSaved={openProperty} />;
  return (
    <PropertyFileGate propertyId={propertyId}>
      {({ property }) => <PropertyForm property={property} />}
    </PropertyFileGate>
  );
}

function PropertyForm({ property }: { property: EntityRecord<'property'> }): ReactElement {
  const { t } = useTranslation('property');
  return (
    <EditorScreen
      title={t('editProperty')}
      subtitle={formatStreetLine(property)}
      draftKey={`property:${property.id}`}
      schema={houseSchema}
      baseValues={buildFormValues('property', houseSchema, property)}
      record={property}
      onSave={(_values, changes, session) => updateProperty(session, property.id, changes)}
    >
      <HouseFields />
    </EditorScreen>
  );
}
