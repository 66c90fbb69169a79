import { useNavigation } from '@react-navigation/native';
import Shop from 'iconsax-react-nativejs/dist/cjs/Shop';
import Speedometer from 'iconsax-react-nativejs/dist/cjs/Speedometer';
import Tag from 'iconsax-react-nativejs/dist/cjs/Tag';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, MenuSection } from '../../components';
import { useSession } from '../../hooks/useSession';

const MASTER_ROWS = [
  { topic: 'firm', route: 'FirmSettings', icon: Shop },
  { topic: 'prices', route: 'PriceList', icon: Tag },
  { topic: 'limits', route: 'MeasurementLimits', icon: Speedometer },
] as const;

export function FirmSettingsMenu(): ReactElement {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const isMaster = useSession().user.role === 'master';
  return (
    <MenuSection title={isMaster ? t('firm.menuTitle') : t('title')}>
      {isMaster &&
        MASTER_ROWS.map(({ topic, route, icon }) => (
          <MenuRow
            key={route}
            icon={icon}
            label={t(`${topic}.title`)}
            detail={t(`${topic}.menuDetail`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
    </MenuSection>
  );
}
