import type { Status } from '../../components';
import type { DetectorState } from '../../domain/detectors/dueDates';
import { useTranslation } from '../../hooks/useTranslation';
import type { Tone } from '../../theme';

const STATE_TONES: Record<DetectorState, Tone> = {
  defective: 'bad',
  overdue: 'bad',
  endOfLife: 'warning',
  dueToday: 'warning',
  fine: 'good',
};

export function useDetectorStatus(): (state: DetectorState) => Status {
  const { t } = useTranslation('detectors');
  return (state) => ({ label: t(`states.${state}`), tone: STATE_TONES[state] });
}
