import { StackActions, useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import User from 'iconsax-react-nativejs/dist/cjs/User';
import type { ReactElement } from 'react';
import { ListCard, Section, useExpandableList } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { joinDetails } from '../../domain/text/joinDetails';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { RecordSyncMark } from '../sync/RecordSyncMark';
import { AddressFooter } from './AddressFooter';

interface ContactsSectionProps {
  file: PropertyFile;
  /** Lists the contacts of this flat instead of those of the whole house. */
  unitId?: string;
}

export function ContactsSection({ file, unitId }: ContactsSectionProps): ReactElement {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { getFieldLabel, getValueLabel } = useRecordLabels();
  const propertyId = file.property.id;
  const contacts = file.contacts.filter((contact) => contact.unitId === (unitId ?? null));
  const isOnlyInFlats = !unitId && file.contacts.length > 0;
  const { visibleItems, showAllButton } = useExpandableList(contacts);

  function openContact(contactId: string): void {
    // `navigate` would replace the property's own address detail, which has this section too.
    navigation.dispatch(StackActions.push('AddressDetail', { propertyId, contactId }));
  }

  return (
    <Section
      title={t('title')}
      hint={contacts.length === 0 ? t(isOnlyInFlats ? 'onlyInFlats' : 'noContacts') : undefined}
      action={{
        icon: Add,
        label: t('addContact'),
        onPress: () => navigation.navigate('NewContact', { propertyId, unitId }),
      }}
    >
      {visibleItems.map((contact) => (
        <ListCard
          key={contact.id}
          icon={User}
          title={contact.name}
          detail={joinDetails([
            getValueLabel('contactRole', contact.role),
            contact.isInvoiceRecipient && getFieldLabel('contact', 'isInvoiceRecipient'),
          ])}
          onPress={() => openContact(contact.id)}
          footer={
            <AddressFooter
              hasStreetLine
              channels={contact}
              location={contact.street ? contact : file.property}
              onPressAddress={() => openContact(contact.id)}
            />
          }
        >
          <RecordSyncMark entity="contact" recordId={contact.id} />
        </ListCard>
      ))}
      {showAllButton}
    </Section>
  );
}
