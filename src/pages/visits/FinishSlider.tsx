import { memo, type ReactElement } from 'react';
import { SlideToConfirm, useBusyAction } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { useTranslation } from '../../hooks/useTranslation';
import { useFinishAsPlanned } from './useFinishAsPlanned';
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
  const finishAsPlanned = useFinishAsPlanned();
  const { loadNextStop, openNextStop } = useNextStop(appointment, address);

  const [finishStop, isFinishing] = useBusyAction(async () => {
    const nextStop = await loadNextStop();
    await finishAsPlanned(appointment, ({ outcome }) => openNextStop(nextStop, outcome));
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
