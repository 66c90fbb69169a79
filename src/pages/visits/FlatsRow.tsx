import { useNavigation } from '@react-navigation/native';
import Buildings from 'iconsax-react-nativejs/dist/cjs/Buildings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, MenuSection } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { useFlatWork } from './useFlatWork';

/** Shows nothing for a house. */
export function FlatsRow({
  appointment,
}: {
  appointment: EntityRecord<'appointment'>;
}): ReactElement | null {
  const { t } = useTranslation('visits');
  const navigation = useNavigation();
  const { id: appointmentId, propertyId } = appointment;
  const flatWork = useFlatWork(appointmentId);
  if (!flatWork?.flats.length) return null;

  return (
    <MenuSection>
      <MenuRow
        icon={Buildings}
        label={t('flats.title')}
        value={flatWork.progressText}
        onPress={() => navigation.navigate('Flats', { propertyId, appointmentId }, { pop: true })}
      />
    </MenuSection>
  );
}
