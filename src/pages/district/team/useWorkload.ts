import { listWorkloads } from '../../../database/queries/assignment';
import { isEmptyWorkload, type Workload } from '../../../domain/district/transfer';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

/** Null while it loads, and if the user has neither properties nor planned appointments. */
export function useWorkload(userId: string): Workload | null {
  const workload = useLocalQuery(listWorkloads)?.find(({ id }) => id === userId);
  return workload && !isEmptyWorkload(workload) ? workload : null;
}
