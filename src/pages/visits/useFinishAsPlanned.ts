import { useNavigation } from '@react-navigation/native';
import { useActionSheet, useConfirm } from '../../components';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityRecord } from '../../domain/entities/registry';
import { isPartlyMarked, resolveVisitWork } from '../../domain/visits/visitWork';
import { requiresEvidence } from '../../domain/work/workTargets';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { finishVisitAsPlanned, loadCurrentPlan } from '../../services/visits/visitActions';
import { useOpenTaskHint } from './useOpenTaskHint';

/**
 * Returns a function that finishes an appointment in one step where the records bear that out.
 * Otherwise it asks, or opens Finish visit.
 */
export function useFinishAsPlanned(): (
  appointment: EntityRecord<'appointment'>,
  onFinished: (visit: EntityRecord<'visit'>) => void,
) => Promise<void> {
  const { t } = useTranslation('visits');
  const navigation = useNavigation();
  const session = useSession();
  const confirm = useConfirm();
  const chooseAction = useActionSheet();
  const { formatDate } = useFormat();
  const { getTaskLabel } = useRecordLabels();
  const getHint = useOpenTaskHint();

  return async (appointment, onFinished) => {
    const { id: appointmentId, propertyId } = appointment;
    const plan = await loadCurrentPlan(session, appointment);
    const work = resolveVisitWork(plan, { outcome: 'done' });
    const outcome = isPartlyMarked(plan) ? 'partial' : 'done';
    if (outcome === 'partial' || !work.openTasks.every(requiresEvidence)) {
      return navigation.navigate('Visit', { propertyId, appointmentId, outcome });
    }

    const plannedDate = toLocalDate(appointment.start);
    const isConfirmed =
      plannedDate <= plan.date ||
      (await confirm({
        title: t('early.title'),
        message: t('early.message', { date: formatDate(plannedDate) }),
        confirmLabel: t('early.confirm'),
      }));
    if (!isConfirmed) return;

    const finish = async (): Promise<void> =>
      onFinished(await finishVisitAsPlanned(session, appointment));
    if (work.openTasks.length === 0) return finish();
    const hints = work.openTasks.map((task) => getHint(plan, work, task));
    await chooseAction({
      title: t('openTask.title', { task: work.openTasks.map(getTaskLabel).join(', ') }),
      message: hints.map(({ message }) => message).join('\n'),
      actions: [
        ...hints.flatMap(({ action }) => action ?? []),
        { label: t('openTask.leaveOpen'), onPress: finish },
      ],
    });
  };
}
