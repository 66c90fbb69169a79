import { findPropertyFile } from '../../database/queries/propertyFile';
import { useLocalPrefetch } from '../../hooks/useLocalQuery';

/** For `onPressIn`: loads the house file while the finger is down, so that it opens in one frame. */
export function usePrefetchProperty(): (propertyId: string) => void {
  return useLocalPrefetch(findPropertyFile);
}
