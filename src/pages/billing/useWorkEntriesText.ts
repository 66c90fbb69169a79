import { joinDetails } from '../../domain/text/joinDetails';
import { sumQuantitiesByTask, type WorkEntry } from '../../domain/work/workEntries';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';

/** Returns a function that describes work by its last date and tasks: `03.03.2027 · 2 × Sweep`. */
export function useWorkEntriesText(): (entries: readonly WorkEntry[]) => string {
  const { formatDate } = useFormat();
  const { getTaskLabel } = useRecordLabels();
  return (entries) => {
    const lastDate = entries
      .map(({ date }) => date)
      .sort()
      .at(-1);
    const tasks = sumQuantitiesByTask(entries).map(({ task, quantity }) =>
      quantity === 1 ? getTaskLabel(task) : `${quantity}\u00a0×\u00a0${getTaskLabel(task)}`,
    );
    return joinDetails([lastDate && formatDate(lastDate), tasks.join(', ')]);
  };
}
