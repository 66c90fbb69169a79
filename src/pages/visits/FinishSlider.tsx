import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SlideToConfirm, useBusyAction } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { useSession } from '../../hooks/useSession';
import { finishVisitAsPlanned } from '../../services/visits/visitActions';
import { useFlatWork } from './useFlatWork';
import { useNextStop } from './useNextStop';

interface FinishSliderProps {
  appointment: EntityRecord<'appointment'>;
  address: string;
}

export const FinishSlider = memo(function FinishSlider({
  appointment,
  address,
}: FinishSliderProps): ReactElement {
  const { t } = useTranslation('visits');
  const navigation = useNavigation();
  const session = useSession();
  const flatWork = useFlatWork(appointment.id);
  const { loadNextStop, openNextStop } = useNextStop(appointment, address);

  const [finishStop, isFinishing] = useBusyAction(async () => {
    // Flats that nobody entered must not be recorded as done.
    if (flatWork?.isPartlyDone) {
      navigation.navigate('Visit', {
        propertyId: appointment.propertyId,
        appointmentId: appointment.id,
        outcome: 'partial',
      });
      return;
    }
    const nextStop = await loadNextStop();
    await finishVisitAsPlanned(session, appointment);
    openNextStop(nextStop, 'done');
  });

  return (
    <SlideToConfirm
      label={t('slideToFinish')}
      accessibilityLabel={t('finishAsPlanned')}
      isBusy={isFinishing}
      onConfirm={finishStop}
    />
  );
});
