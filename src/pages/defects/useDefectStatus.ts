import type { Status } from '../../components';
import { getRemedyState, type RemedyState } from '../../domain/defects/remedyState';
import type { EntityValues } from '../../domain/entities/registry';
import { useTranslation } from '../../hooks/useTranslation';

export function useDefectStatus(today: string): (defect: EntityValues<'defect'>) => Status {
  const { t } = useTranslation(['defects', 'common']);
  const statuses: Record<RemedyState, Status> = {
    fixed: { label: t('states.fixed'), tone: 'good' },
    danger: { label: t('states.danger'), tone: 'bad' },
    overdue: { label: t('common:overdue'), tone: 'bad' },
    open: { label: t('states.open'), tone: 'warning' },
  };
  return (defect) => statuses[getRemedyState(defect, today)];
}
