import { useNavigation } from '@react-navigation/native';
import Calculator from 'iconsax-react-nativejs/dist/cjs/Calculator';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Judge from 'iconsax-react-nativejs/dist/cjs/Judge';
import Shop from 'iconsax-react-nativejs/dist/cjs/Shop';
import Speedometer from 'iconsax-react-nativejs/dist/cjs/Speedometer';
import Tag from 'iconsax-react-nativejs/dist/cjs/Tag';
import Verify from 'iconsax-react-nativejs/dist/cjs/Verify';
import { useState, type ReactElement } from 'react';
import { MenuRow, MenuSection } from '../../components';
import { findSweepSignature } from '../../database/queries/sweepSignature';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { SweepSignatureModal } from './SweepSignatureModal';

const MASTER_ROWS = [
  { keyPrefix: '', route: 'FirmSettings', icon: Shop },
  { keyPrefix: 'prices.', route: 'PriceList', icon: Tag },
  { keyPrefix: 'fees:table.', route: 'FeeTable', icon: Calculator },
  { keyPrefix: 'limits.', route: 'MeasurementLimits', icon: Speedometer },
  { keyPrefix: 'decrees:remedy.', route: 'LegalRemedy', icon: Judge },
  { keyPrefix: 'statutoryChecks:forms.', route: 'AcceptanceForms', icon: Verify },
] as const;

export function FirmSettingsMenu(): ReactElement {
  const { t } = useTranslation(['firm', 'documents', 'decrees', 'fees', 'statutoryChecks']);
  const navigation = useNavigation();
  const isMaster = useSession().user.role === 'master';
  return (
    <MenuSection title={isMaster ? t('menuTitle') : t('documents:title')}>
      {isMaster &&
        MASTER_ROWS.map(({ keyPrefix, route, icon }) => (
          <MenuRow
            key={route}
            icon={icon}
            label={t(`${keyPrefix}title`)}
            detail={t(`${keyPrefix}menuDetail`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      <SweepSignatureRow />
    </MenuSection>
  );
}

function SweepSignatureRow(): ReactElement {
  const { t } = useTranslation(['firm', 'documents']);
  const signaturePath = useLocalQuery(findSweepSignature);
  const [isSigning, setIsSigning] = useState(false);
  return (
    <>
      <MenuRow
        icon={Edit2}
        label={t('sweepSignature.title')}
        detail={t(signaturePath ? 'sweepSignature.stored' : 'sweepSignature.detail')}
        onPress={() => setIsSigning(true)}
      />
      <SweepSignatureModal isVisible={isSigning} onClose={() => setIsSigning(false)} />
    </>
  );
}
