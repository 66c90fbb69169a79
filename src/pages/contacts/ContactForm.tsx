import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { buildFormValues, EditorScreen } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { getNameParts } from '../../domain/addresses/contactName';
import type { ContactRole } from '../../domain/entities/contact';
import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import { useTranslation } from '../../hooks/useTranslation';
import { createContact, updateContact } from '../../services/contacts/contacts';
import { RecordMenu } from '../property/RecordMenu';
import { usePersonExportActions } from '../register/RegisterLinks';
import { contactSchema } from './addressSchemas';
import { ContactFields } from './ContactFields';

interface ContactFormProps {
  file: PropertyFile;
  /** Undefined for a new contact. */
  contact?: EntityRecord<'contact'>;
  /** The flat of a new contact. */
  unitId?: string;
  /** The role of a new contact. By default it follows from who is on file. */
  role?: ContactRole;
}

function suggestValues(
  { contacts }: PropertyFile,
  unitId?: string,
  role?: ContactRole,
): Partial<EntityValues<'contact'>> {
  if (role) return { role, unitId };
  if (unitId) return { role: 'tenant', unitId };
  const hasOperator = contacts.some(({ role }) => role === 'operator');
  return { role: hasOperator ? 'owner' : 'operator', isInvoiceRecipient: contacts.length === 0 };
}

export function ContactForm({ file, contact, unitId, role }: ContactFormProps): ReactElement {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const exportActions = usePersonExportActions(contact?.id);
  const propertyId = file.property.id;
  const source = contact
    ? { ...contact, ...getNameParts(contact) }
    : suggestValues(file, unitId, role);

  return (
    <EditorScreen
      title={t(contact ? 'addressDetail' : 'newContact')}
      subtitle={contact?.name ?? formatStreetLine(file.property)}
      actions={
        contact && (
          <RecordMenu
            entity="contact"
            recordId={contact.id}
            name={contact.name}
            actions={exportActions}
            onDeleted={navigation.goBack}
          />
        )
      }
      draftKey={`contact:${contact?.id ?? `new:${unitId ?? propertyId}`}`}
      schema={contactSchema}
      baseValues={buildFormValues('contact', contactSchema, source)}
      record={contact}
      onSave={(values, changes, session) =>
        contact
          ? updateContact(session, contact.id, changes)
          : createContact(session, { ...values, propertyId })
      }
    >
      <ContactFields file={file} />
    </EditorScreen>
  );
}
