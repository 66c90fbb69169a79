import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { SlideToConfirm, useBusyAction } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { finishVisitAsPlanned } from '../../services/visits/visitActions';
import { useFlatWork } from './useFlatWork';
import { useOpenNextStop } from './useOpenNextStop';

export const FinishSlider = memo(function FinishSlider({
  appointment,
}: {
  appointment: EntityRecord<'appointment'>;
}): ReactElement {
  const { t } = useTranslation('round');
  const navigation = useNavigation();
  const session = useSession();
  const flatWork = useFlatWork(appointment.id);
  const openNextStop = useOpenNextStop(appointment);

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
    await finishVisitAsPlanned(session, appointment);
    await openNextStop('done');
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
