import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components';
import type { VisitPlan, VisitWork } from '../../domain/visits/visitWork';
import { requiresEvidence } from '../../domain/work/workTargets';
import { useRecordLabels } from '../../hooks/useRecordLabels';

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
  const { t } = useTranslation(['visits', 'detectors']);
  const navigation = useNavigation();
  const { getTaskLabel } = useRecordLabels();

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
    if (!requiresEvidence(task)) {
      const reason = task === 'survey' && !plan.isMaster ? 'masterOnly' : 'unmarked';
      return { task, title, message: t(`openTask.${reason}`) };
    }
    const params = { propertyId: plan.appointment.propertyId, appointmentId: plan.appointment.id };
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
