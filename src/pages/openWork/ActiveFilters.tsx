import type { ReactElement } from 'react';
import { Chip, ChipRow, CloseIcon, toggleValue } from '../../components';
import { getUserNames } from '../../database/queries/users';
import { DEFAULT_WORK_FILTER, type WorkFilter } from '../../domain/openWork/openWork';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import type { WorkFilterProps } from './useWorkFilter';

/** The choices made in the filter sheet. Tapping one removes it. */
export function ActiveFilters({ filter, onChange }: WorkFilterProps): ReactElement | null {
  const { t } = useTranslation('openWork');
  const { formatDate } = useFormat();
  const { getTaskLabel } = useRecordLabels();
  const { status, userId, tasks, street, fromDate, toDate } = filter;
  const userNames = useLocalQuery(getUserNames);
  const userName = userId && userNames?.[userId];
  const defaultStatus = DEFAULT_WORK_FILTER.status;

  function renderChip(label: string, changes: Partial<WorkFilter>): ReactElement {
    return <Chip key={label} icon={CloseIcon} label={label} onPress={() => onChange(changes)} />;
  }

  const chips = [
    userName && renderChip(userName, { userId: null }),
    status !== defaultStatus && renderChip(t(`statuses.${status}`), { status: defaultStatus }),
    street && renderChip(street.name, { street: null }),
    ...tasks.map((task) => renderChip(getTaskLabel(task), { tasks: toggleValue(tasks, task) })),
    fromDate &&
      renderChip(t('filter.fromValue', { date: formatDate(fromDate) }), { fromDate: null }),
    toDate && renderChip(t('filter.toValue', { date: formatDate(toDate) }), { toDate: null }),
  ].filter(Boolean);
  return chips.length > 0 ? <ChipRow isScrollable>{chips}</ChipRow> : null;
}
