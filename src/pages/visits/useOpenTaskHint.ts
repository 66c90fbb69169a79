import { StackActions, useNavigation } from '@react-navigation/native';
import type { Action } from '../../components';
import { isStatutoryTask } from '../../domain/statutoryChecks/statutoryTasks';
import type { VisitPlan, VisitWork } from '../../domain/visits/visitWork';
import { requiresEvidence } from '../../domain/work/workTargets';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { useCanPerformCheck } from '../statutoryChecks/useCanPerformCheck';

const MAX_NAMED_FLATS = 4;

export interface OpenTaskHint {
  task: string;
  title: string;
  message: string;
  /** Leads to where the task's evidence is recorded. */
  action?: Action;
}

/** Returns a function that says why `task` stays open although the sweep claims it. */
export function useOpenTaskHint(): (
  plan: VisitPlan,
  work: VisitWork,
  task: string,
) => OpenTaskHint {
  const { t } = useTranslation(['visits', 'detectors', 'statutoryChecks']);
  const navigation = useNavigation();
  const { getTaskLabel } = useRecordLabels();
  const canPerformCheck = useCanPerformCheck();

  function describeOpenFlats({ flats }: VisitPlan, work: VisitWork, task: string): string | null {
    const labels = flats
      .filter(({ id }) => work.openItems.some((item) => item.task === task && item.flatId === id))
      .map(({ label }) => label);
    if (labels.length === 0) return null;
    const names =
      labels.length > MAX_NAMED_FLATS
        ? t('detectors:flatCount', { count: labels.length })
        : labels.join(', ');
    return t('openTask.flats', { names });
  }

  return (plan, work, task) => {
    const title = t('openTask.title', { task: getTaskLabel(task) });
    if (!requiresEvidence(task)) return { task, title, message: t('openTask.unmarked') };
    const params = { propertyId: plan.appointment.propertyId, appointmentId: plan.appointment.id };
    if (isStatutoryTask(task)) {
      const keyPrefix = `statutoryChecks:tasks.${task}` as const;
      if (!canPerformCheck(task)) return { task, title, message: t(`${keyPrefix}.forbidden`) };
      const onPress = (): void =>
        navigation.navigate('StatutoryCheckEditor', { ...params, kind: task });
      const action = { label: t(`${keyPrefix}.begin`), onPress };
      return { task, title, message: t(`${keyPrefix}.missing`), action };
    }
    const evidence = task === 'detectors' ? 'test' : 'reading';
    const destination =
      evidence === 'test'
        ? StackActions.push('Property', { ...params, tab: 'detectors' })
        : StackActions.push('Measurement', {
            ...params,
            type: task === 'gasInspection' ? task : 'routine',
          });
    return {
      task,
      title,
      message: [t(`openTask.${evidence}.missing`), describeOpenFlats(plan, work, task)]
        .filter(Boolean)
        .join(' '),
      action: {
        label: t(`openTask.${evidence}.record`),
        onPress: () => navigation.dispatch(destination),
      },
    };
  };
}
