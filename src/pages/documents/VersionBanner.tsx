import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { loadAddressBook } from '../../database/queries/contacts';
import { findAddressee } from '../../domain/documents/addressee';
import type { EntityRecord } from '../../domain/entities/registry';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { MissingAuthorityBanner } from '../enforcement/MissingAuthorityBanner';
import type { Versions } from './useVersions';

/** Says that a version is not current, has not reached who got its predecessor, or names nobody. */
export function VersionBanner({
  report: { propertyId, unitId, recipient, signatureId },
  versions: { details, renewVersion },
}: {
  report: EntityRecord<'document'>;
  versions: Versions;
}): ReactElement | null {
  const { t } = useTranslation('documents', { keyPrefix: 'versions' });
  if (!details || !propertyId) return null;
  const { state, uninformedAddress: address } = details;

  if (state !== 'current') {
    return <Banner tone="warning" title={t(state)} message={t(`${state}Message`)} />;
  }
  if (address) {
    return <Banner tone="warning" title={t('unsent')} message={t('unsentMessage', { address })} />;
  }
  if (recipient?.name === '' && !signatureId) {
    if (recipient.isAuthority) return <MissingAuthorityBanner onRenew={renewVersion} />;
    return (
      <MissingAddresseeBanner
        propertyId={propertyId}
        unitId={unitId}
        needsOwner={recipient.isOwnerMissing ?? false}
        onRenew={renewVersion}
      />
    );
  }
  return null;
}

function MissingAddresseeBanner({
  propertyId,
  unitId,
  needsOwner,
  onRenew,
}: {
  propertyId: string;
  unitId: string | null;
  needsOwner: boolean;
  onRenew(): unknown;
}): ReactElement | null {
  const { t } = useTranslation('documents', { keyPrefix: 'versions' });
  const navigation = useNavigation();
  const addressBook = useLocalQuery(loadAddressBook, propertyId);
  if (!addressBook) return null;
  const addressee = findAddressee(needsOwner ? 'owner' : 'statutory', addressBook, unitId);

  return addressee ? (
    <Banner
      tone="warning"
      message={t('addressTo', { name: addressee.name })}
      action={{ label: t('renew'), onPress: onRenew }}
    />
  ) : (
    <Banner
      tone="warning"
      message={t('noAddressee')}
      action={{
        label: t('addContact'),
        onPress: () =>
          navigation.navigate('NewContact', { propertyId, role: needsOwner ? 'owner' : undefined }),
      }}
    />
  );
}
