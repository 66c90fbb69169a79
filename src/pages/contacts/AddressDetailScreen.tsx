import type { ReactElement } from 'react';
import { buildFormValues, EditorScreen } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useTranslation } from '../../hooks/useTranslation';
import { updateProperty } from '../../services/property/properties';
import { DeletedRecordScreen, PropertyFileGate } from '../property/PropertyFileGate';
import { propertyAddressSchema } from './addressSchemas';
import { ContactForm } from './ContactForm';
import { ContactsSection } from './ContactsSection';
import { PropertyAddressFields } from './PropertyAddressFields';

/** Edits a contact or, without a `contactId`, the address of the property itself. */
export function AddressDetailScreen(): ReactElement {
  const { propertyId, contactId } = useRouteParams<'AddressDetail'>();
  return (
    <PropertyFileGate propertyId={propertyId}>
      {(file) => {
        if (!contactId) return <PropertyAddressForm file={file} />;
        const contact = file.contacts.find(({ id }) => id === contactId);
        return contact ? <ContactForm file={file} contact={contact} /> : <DeletedRecordScreen />;
      }}
    </PropertyFileGate>
  );
}

function PropertyAddressForm({ file }: { file: PropertyFile }): ReactElement {
  const { t } = useTranslation('contacts');
  const { property } = file;
  return (
    <EditorScreen
      title={t('addressDetail')}
      subtitle={formatStreetLine(property)}
      draftKey={`propertyAddress:${property.id}`}
      schema={propertyAddressSchema}
      baseValues={buildFormValues('property', propertyAddressSchema, property)}
      record={property}
      onSave={(_values, changes, session) => updateProperty(session, property.id, changes)}
    >
      <PropertyAddressFields propertyId={property.id} />
      <ContactsSection file={file} />
    </EditorScreen>
  );
}
