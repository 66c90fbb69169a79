import { useNavigation } from '@react-navigation/native';
import Shop from 'iconsax-react-nativejs/dist/cjs/Shop';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import {
  listInvoiceFirmDetails,
  listMissingFirmDetails,
  type FirmDetail,
} from '../../domain/documents/firmDetails';
import { useFirm } from '../../hooks/useFirm';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

/** Asks a master for the details without which no invoice can be issued. */
export function FirmDetailsPrompt(): ReactElement | null {
  const { role } = useSession().user;
  return role === 'master' ? (
    <MissingFirmDetails requiredDetails={listInvoiceFirmDetails(null)} />
  ) : null;
}

export function MissingFirmDetails({
  requiredDetails,
}: {
  requiredDetails: readonly FirmDetail[];
}): ReactElement | null {
  const { t } = useTranslation('firm');
  const navigation = useNavigation();
  const isMaster = useSession().user.role === 'master';
  const firm = useFirm();
  const missingDetails = firm ? listMissingFirmDetails(firm.issuer, requiredDetails) : [];
  if (missingDetails.length === 0) return null;

  const message = t('promptMessage', {
    details: missingDetails.map((detail) => t(`details.${detail}`)).join(', '),
  });
  return (
    <Banner
      tone="warning"
      icon={Shop}
      title={t('promptTitle')}
      message={isMaster ? message : `${message} ${t('promptEmployee')}`}
      action={
        isMaster
          ? { label: t('promptAction'), onPress: () => navigation.navigate('FirmSettings') }
          : undefined
      }
    />
  );
}
