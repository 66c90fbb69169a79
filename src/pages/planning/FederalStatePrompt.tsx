import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

/** Says that the state's own holidays are unknown, and leads a master to the setting. */
export function FederalStatePrompt(): ReactElement | null {
  const { t } = useTranslation('planning');
  const { navigate } = useNavigation();
  const { role, districtId } = useSession().user;
  const district = useRecord('district', districtId);
  if (!district || district.federalState) return null;
  return (
    <Banner
      tone="warning"
      message={t('federalStateMissing')}
      onPress={role === 'master' ? () => navigate('FirmSettings') : undefined}
    />
  );
}
