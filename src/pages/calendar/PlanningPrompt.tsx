import { useNavigation } from '@react-navigation/native';
import CalendarAdd from 'iconsax-react-nativejs/dist/cjs/CalendarAdd';
import Signpost from 'iconsax-react-nativejs/dist/cjs/Signpost';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';

/** Stands beside a day without appointments on a tablet. */
export function PlanningPrompt({ date }: { date: string }): ReactElement {
  const { t } = useTranslation('planning');
  const { navigate } = useNavigation();
  const { formatLongDate } = useFormat();
  return (
    <EmptyState
      icon={Signpost}
      title={formatLongDate(date)}
      message={t('chooseStreetMessage')}
      action={{ label: t('title'), icon: CalendarAdd, onPress: () => navigate('PlanStreet', {}) }}
    />
  );
}
