import type { RecordBatch } from '../../src/domain/entities/registry';
import { createDemoContext, type DistrictOptions } from './demoContext';
import { addAppointments } from './features/appointments';
import { addDefectStatistics } from './features/district';
import { addDocuments } from './features/documents';
import { addFindings } from './features/findings';
import { addMeasurements } from './features/measurement';
import { addMedia } from './features/media';
import { addProperties } from './features/property';
import { addVisits } from './features/round';
import { createRandom } from './random';

// In order: a feature may read the records of those above it.
const FEATURES = {
  property: addProperties,
  appointments: addAppointments,
  measurement: addMeasurements,
  findings: addFindings,
  round: addVisits,
  documents: addDocuments,
  media: addMedia,
  district: addDefectStatistics,
};

/**
 * Generates every record of a district except its users. The values depend on `size`, `seed` and
 * `today`; the ids also on `districtId`.
 */
export function generateDistrict(options: DistrictOptions): RecordBatch {
  const context = createDemoContext(options);
  for (const [name, addFeature] of Object.entries(FEATURES)) {
    // One random source per feature, so that a change to one leaves the others' values alone.
    addFeature({ ...context, random: createRandom(`${options.seed}/${name}`) });
  }
  return context.batch;
}
