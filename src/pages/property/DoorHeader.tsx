import { useNavigation } from '@react-navigation/native';
import Key from 'iconsax-react-nativejs/dist/cjs/Key';
import User from 'iconsax-react-nativejs/dist/cjs/User';
import type { ReactElement } from 'react';
import { MenuRow, MenuSection, Stack } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import type { EntityRecord } from '../../domain/entities/registry';
import { joinDetails } from '../../domain/text/joinDetails';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { ContactActions } from '../contacts/ContactActions';
import { OpenDefects } from '../defects/OpenDefects';
import { CustomerNotes } from '../notices/CustomerNotes';
import { AppointmentRow } from './AppointmentRow';

interface DoorHeaderProps {
  file: PropertyFile;
  appointment: EntityRecord<'appointment'> | undefined;
}

/** What a sweep needs to know at the door. */
export function DoorHeader({ file, appointment }: DoorHeaderProps): ReactElement {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { getValueLabel } = useRecordLabels();
  const { property, contacts, units } = file;
  const propertyId = property.id;
  const [contact] = contacts;
  const unit = units.find(({ id }) => id === contact?.unitId);

  function openContact(): void {
    if (contact) navigation.navigate('AddressDetail', { propertyId, contactId: contact.id });
    else navigation.navigate('NewContact', { propertyId });
  }

  return (
    <Stack>
      <MenuSection>
        <MenuRow
          icon={User}
          label={contact?.name ?? t('addOperator')}
          detail={
            contact &&
            joinDetails([
              getValueLabel('contactRole', contact.role),
              unit?.label,
              unit?.floor ?? (!contact.street && contact.floor),
            ])
          }
          onPress={openContact}
          trailing={
            <ContactActions actions={['call', 'map']} channels={contact} location={property} />
          }
        />
        {property.accessNotes ? <MenuRow icon={Key} label={property.accessNotes} /> : null}
        {appointment && <AppointmentRow appointment={appointment} file={file} />}
      </MenuSection>
      {appointment && <CustomerNotes appointment={appointment} file={file} />}
      <OpenDefects file={file} />
    </Stack>
  );
}
