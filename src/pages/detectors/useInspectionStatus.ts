import type { Status } from '../../components';
import { findMostUrgentState } from '../../domain/detectors/dueDates';
import { listUncheckedDetectors, type ListedDetector } from '../../domain/detectors/inspection';
import { useDetectorStatus } from './useDetectorStatus';

/** Null while `detectors` have no problem but still await the current inspection. */
export function useInspectionStatus(
  detectors: readonly ListedDetector[],
  today: string,
): Status | null {
  const getStatus = useDetectorStatus();
  const state = findMostUrgentState(detectors, today);
  return state === 'fine' && listUncheckedDetectors(detectors).length > 0 ? null : getStatus(state);
}
