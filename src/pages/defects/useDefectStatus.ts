import { useTranslation } from 'react-i18next';
import type { Status } from '../../components';
import { isDueAtOnce } from '../../domain/defects/deadline';
import type { EntityValues } from '../../domain/entities/registry';

export function useDefectStatus(today: string): (defect: EntityValues<'defect'>) => Status {
  const { t } = useTranslation(['defects', 'common']);
  return ({ closedOn, severity, deadline }) => {
    if (closedOn !== null) return { label: t('states.fixed'), tone: 'good' };
    if (isDueAtOnce(severity)) return { label: t('states.danger'), tone: 'bad' };
    if (deadline < today) return { label: t('common:overdue'), tone: 'bad' };
    return { label: t('states.open'), tone: 'warning' };
  };
}
