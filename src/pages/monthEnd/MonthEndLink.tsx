import { useNavigation } from '@react-navigation/native';
import CalendarTick from 'iconsax-react-nativejs/dist/cjs/CalendarTick';
import { memo, type ReactElement } from 'react';
import { MenuRow, MenuSection } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

export const MonthEndLink = memo(function MonthEndLink(): ReactElement | null {
  const { t } = useTranslation('monthEnd');
  const { navigate } = useNavigation();
  const { role } = useSession().user;
  if (role !== 'master') return null;
  return (
    <MenuSection>
      <MenuRow icon={CalendarTick} label={t('title')} onPress={() => navigate('MonthEnd')} />
    </MenuSection>
  );
});
