import { useNavigation } from '@react-navigation/native';
import Buildings from 'iconsax-react-nativejs/dist/cjs/Buildings';
import type { ReactElement } from 'react';
import { MenuRow, MenuSection } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { countDoneFlats, type FlatProgress } from '../../domain/work/flatProgress';
import { useTranslation } from '../../hooks/useTranslation';

interface FlatsRowProps {
  appointment: EntityRecord<'appointment'>;
  flats: readonly FlatProgress[];
}

export function useFlatProgressText(): (flats: readonly FlatProgress[]) => string {
  const { t } = useTranslation('visits');
  return (flats) => {
    const counts = countDoneFlats(flats);
    return counts.total > 0 ? t('progress', counts) : t('flats.nothingDue');
  };
}

/** Shows nothing for a house, or if no task of the appointment is done in flats. */
export function FlatsRow({ appointment, flats }: FlatsRowProps): ReactElement | null {
  const { t } = useTranslation('visits');
  const navigation = useNavigation();
  const getProgressText = useFlatProgressText();
  const { id: appointmentId, propertyId } = appointment;
  if (!flats.some(({ items }) => items.length > 0)) return null;
  return (
    <MenuSection>
      <MenuRow
        icon={Buildings}
        label={t('flats.title')}
        value={getProgressText(flats)}
        onPress={() => navigation.navigate('Flats', { propertyId, appointmentId }, { pop: true })}
      />
    </MenuSection>
  );
}
