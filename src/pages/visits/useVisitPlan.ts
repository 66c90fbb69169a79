import { useToast } from '../../components';
import { loadVisitPlan } from '../../database/queries/visitPlan';
import type { EntityRecord } from '../../domain/entities/registry';
import type { VisitPlan } from '../../domain/visits/visitWork';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { saveWorkMarks } from '../../services/visits/visitActions';

export function useVisitPlan(appointment: EntityRecord<'appointment'>): VisitPlan | undefined {
  return useLocalQuery(loadVisitPlan, appointment, useToday());
}

export function useSaveMarks(appointmentId: string): (keys: string[], isDone: boolean) => void {
  const session = useSession();
  const { showError } = useToast();
  // Not `useAction`, which would ignore a mark made while the previous one is being saved.
  return (keys, isDone) =>
    void saveWorkMarks(session, appointmentId, keys, isDone).catch(showError);
}
