import type { TaskType } from '../entities/appointment';
import { deriveRecordId } from '../entities/recordId';
import type { EntityValues } from '../entities/registry';

type Measurement = Pick<EntityValues<'measurement'>, 'type' | 'verdict'>;

const TASKS_BY_MEASUREMENT_TYPE: Record<Measurement['type'], TaskType> = {
  routine: 'measurement',
  newInstallation: 'measurement',
  gasInspection: 'gasInspection',
  flueInspection: 'inspection',
};

/** The task that a measurement is evidence of, whether it passed or failed. */
export function findMeasuredTask({ type, verdict }: Measurement): TaskType | null {
  return verdict === 'incomplete' ? null : TASKS_BY_MEASUREMENT_TYPE[type];
}

/**
 * Two devices that log the same detectors on one day write the same entry. `entryCount` is the
 * number of entries and voids that their flat already has on that day.
 */
export function deriveDetectorEntryId(
  detectorIds: readonly string[],
  date: string,
  entryCount: number,
): string {
  return deriveRecordId([...detectorIds].sort().join(), `workEntry/${date}/${entryCount}`);
}
