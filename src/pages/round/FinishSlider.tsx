import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SlideToConfirm, useAction } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { useSession } from '../../hooks/useSession';
import { finishVisit, getPlannedResult } from '../../services/visits/finishVisit';
import { useFlatWork } from './useFlatWork';
import { useOpenNextStop } from './useOpenNextStop';

export function FinishSlider({
  appointment,
}: {
  appointment: EntityRecord<'appointment'>;
}): ReactElement {
  const { t } = useTranslation('round');
  const navigation = useNavigation();
  const { store, user, platform } = useSession();
  const flatWork = useFlatWork(appointment.id);
  const openNextStop = useOpenNextStop(appointment);

  const [finishAsPlanned, isFinishing] = useAction(async () => {
    // Flats that nobody entered must not be recorded as done.
    if (flatWork?.isPartlyDone) {
      navigation.navigate('Visit', {
        propertyId: appointment.propertyId,
        appointmentId: appointment.id,
        outcome: 'partial',
      });
      return;
    }
    const timestamp = platform.clock.getNow().toISOString();
    await store.write((writer) =>
      finishVisit({ writer, user, timestamp }, appointment, getPlannedResult(appointment)),
    );
    await openNextStop('done');
  });

  return (
    <SlideToConfirm
      label={t('slideToFinish')}
      accessibilityLabel={t('finishAsPlanned')}
      isBusy={isFinishing}
      onConfirm={finishAsPlanned}
    />
  );
}
