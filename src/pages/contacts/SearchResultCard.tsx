import { useNavigation } from '@react-navigation/native';
import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import User from 'iconsax-react-nativejs/dist/cjs/User';
import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { IconButton, InfoIcon, ListCard } from '../../components';
import type { SearchResult } from '../../database/queries/propertySearch';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { MapLocation } from '../../domain/addresses/contactLinks';
import { joinDetails } from '../../domain/text/joinDetails';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { RecordSyncMark } from '../sync/RecordSyncMark';
import { AddressFooter } from './AddressFooter';

export interface ResultSelection {
  propertyId: string;
  /** Set if a contact's row was tapped. */
  contactId?: string;
}

interface SearchResultCardProps extends SearchResult {
  isSelected: boolean;
  onOpen(selection: ResultSelection): void;
}

function getLocation(result: SearchResult): MapLocation {
  if (result.subject === 'property' || !result.contactStreet) return result;
  return {
    street: result.contactStreet,
    houseNo: result.contactHouseNo,
    postcode: result.contactPostcode,
    city: result.contactCity,
    country: result.contactCountry,
  };
}

/** Takes the result's columns as props, so that a row that a keystroke leaves alone is skipped. */
export const SearchResultCard = memo(function SearchResultCard({
  isSelected,
  onOpen,
  ...result
}: SearchResultCardProps): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const navigation = useNavigation();
  const { getValueLabel } = useRecordLabels();
  const { propertyId, role } = result;
  const isContact = result.subject === 'contact';
  const contactId = isContact ? (result.contactId ?? undefined) : undefined;
  const location = getLocation(result);
  const customerNo = result.customerNo && t('customerNo', { customerNo: result.customerNo });
  const roleLabel = role && getValueLabel('contactRole', role);
  const summary = isContact
    ? {
        icon: User,
        title: result.name ?? '',
        detail: joinDetails([
          roleLabel,
          result.contactStreet && formatStreetLine(result),
          customerNo,
        ]),
      }
    : {
        icon: Home,
        title: formatStreetLine(result),
        detail: joinDetails([result.name, role === 'owner' && roleLabel, customerNo]),
      };

  function openAddress(): void {
    navigation.navigate('AddressDetail', { propertyId, contactId });
  }

  return (
    <ListCard
      {...summary}
      isSelected={isSelected}
      onPress={() => {
        Keyboard.dismiss();
        onOpen({ propertyId, contactId });
      }}
      trailing={
        <IconButton
          icon={InfoIcon}
          variant="neutral"
          label={t('common:details')}
          onPress={openAddress}
        />
      }
      footer={
        <AddressFooter
          hasStreetLine={isContact}
          channels={result}
          location={location}
          onPressAddress={openAddress}
        />
      }
    >
      <RecordSyncMark entity={result.subject} recordId={contactId ?? propertyId} />
    </ListCard>
  );
});
