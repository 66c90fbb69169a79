import type { Status } from '../../components';
import { describeMatter } from '../../documents/enforcement/describeMatter';
import { getLocale } from '../../documents/frame/locale';
import {
  findDueStage,
  findHighestStep,
  findStageStep,
  type Matter,
} from '../../domain/enforcement/matter';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';

export function useMatterText(
  matter: Matter,
): ReturnType<typeof describeMatter> & { status: Status } {
  const { t } = useTranslation(['enforcement', 'defects', 'documents']);
  const locale = getLocale(useLanguage());
  const dueStage = findDueStage(matter, useToday());

  function getStatus(): Status {
    if (matter.closedOn) return { label: t('defects:states.fixed'), tone: 'good' };
    if (matter.queuedSteps.length > 0)
      return { label: t('documents:delivery.queued'), tone: 'warning' };
    if (dueStage)
      return { label: t(`due.${dueStage}`), tone: dueStage === 'reported' ? 'bad' : 'warning' };
    return { label: t(findStageStep(matter, 'reported') ? 'withAuthority' : 'deadlineRuns') };
  }

  return { ...describeMatter(locale, matter), status: getStatus() };
}

/** `Reminded on 3 May, deadline 17 May`; null while no letter has gone out or is queued. */
export function useProgressText(matter: Matter): string | null {
  const { t } = useTranslation(['enforcement', 'documents']);
  const { formatDate } = useFormat();
  const step = findHighestStep(matter);
  if (!step) return matter.queuedSteps.length > 0 ? t('documents:delivery.queued') : null;
  const text = t(`progress.${step.stage}`, { date: formatDate(step.date) });
  return step.deadline
    ? `${text}, ${t('deadlineUntil', { date: formatDate(step.deadline) })}`
    : text;
}
