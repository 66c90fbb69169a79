import { findPropertyFile } from '../../database/queries/propertyFile';
import { listFlatWork } from '../../database/queries/visits';
import { getToday } from '../../domain/dates/calendarDate';
import { useLocalPrefetch } from '../../hooks/useLocalQuery';

/** For `onPressIn`: loads the house file while the finger is down, so that it opens in one frame. */
export function usePrefetchProperty(): (propertyId: string, appointmentId?: string) => void {
  const prefetchFile = useLocalPrefetch(findPropertyFile);
  const prefetchFlatWork = useLocalPrefetch(listFlatWork);
  return (propertyId, appointmentId) => {
    prefetchFile(propertyId);
    if (appointmentId) prefetchFlatWork(appointmentId, getToday());
  };
}
