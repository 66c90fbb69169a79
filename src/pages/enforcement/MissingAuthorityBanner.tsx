import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

/** Above a letter that was made while no authority was on file. */
export function MissingAuthorityBanner({ onRenew }: { onRenew(): unknown }): ReactElement | null {
  const { t } = useTranslation(['enforcement', 'documents']);
  const navigation = useNavigation();
  const { districtId, role } = useSession().user;
  const district = useRecord('district', districtId);
  if (!district) return null;

  if (district.authorityName) {
    return (
      <Banner
        tone="warning"
        message={t('documents:versions.addressTo', { name: district.authorityName })}
        action={{ label: t('documents:versions.renew'), onPress: onRenew }}
      />
    );
  }
  const action = { label: t('authority.enter'), onPress: () => navigation.navigate('Authority') };
  return (
    <Banner
      tone="warning"
      message={t(role === 'master' ? 'authority.missing' : 'authority.missingForEmployee')}
      action={role === 'master' ? action : undefined}
    />
  );
}
