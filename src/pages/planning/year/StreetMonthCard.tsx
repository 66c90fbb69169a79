import type { ReactElement } from 'react';
import { ListCard } from '../../../components';
import type { StreetYear } from '../../../domain/planning/yearOverview';
import { joinDetails } from '../../../domain/text/joinDetails';
import { useWorkCountsText } from '../useWorkCountsText';
import { findMostUrgentState, WORK_STATE_STYLES } from './workStateStyles';

interface StreetMonthCardProps {
  street: StreetYear;
  monthIndex: number;
  onPlan(): void;
}

export function StreetMonthCard({
  street,
  monthIndex,
  onPlan,
}: StreetMonthCardProps): ReactElement | null {
  const getCountsText = useWorkCountsText();
  const counts = street.months[monthIndex];
  const state = counts && findMostUrgentState(counts);
  if (!counts || !state) return null;

  return (
    <ListCard
      {...WORK_STATE_STYLES[state]}
      title={street.name}
      detail={joinDetails([getCountsText(counts), street.city])}
      onPress={state === 'due' ? onPlan : undefined}
    />
  );
}
