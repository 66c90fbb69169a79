import { useTranslation } from 'react-i18next';
import { listFlatWork, type FlatWork } from '../../database/queries/visits';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';

export interface FlatWorkSummary {
  /** Empty for a house. */
  flats: FlatWork[];
  /** The flats that this appointment has done so far. */
  doneUnitIds: string[];
  isPartlyDone: boolean;
  progressText: string;
}

export function useFlatWork(appointmentId: string): FlatWorkSummary | undefined {
  const { t } = useTranslation('visits');
  const flats = useLocalQuery(listFlatWork, appointmentId, useToday());
  if (!flats) return undefined;

  const plannedFlats = flats.filter(({ isPlanned }) => isPlanned);
  const doneUnitIds = plannedFlats.filter(({ isDone }) => isDone).map(({ unit }) => unit.id);
  return {
    flats,
    doneUnitIds,
    isPartlyDone: doneUnitIds.length > 0 && doneUnitIds.length < plannedFlats.length,
    progressText: t('progress', {
      done: flats.filter(({ isDone }) => isDone).length,
      total: flats.length,
    }),
  };
}
