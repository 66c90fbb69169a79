import type { RecordBatch } from '../../src/domain/entities/registry';
import { createDemoContext, type DistrictOptions } from './demoContext';
import { addAppointments } from './features/appointments';
import { addDirectDebits } from './features/banking';
import { addUnbilledVisits } from './features/billing';
import { addDecrees } from './features/decrees';
import { addDefects } from './features/defects';
import { addDetectors } from './features/detectors';
import { addDefectStatistics } from './features/district';
import { addDocuments } from './features/documents';
import { addEnergyLawChecks } from './features/energyLaw';
import { addEnforcement } from './features/enforcement';
import { addAnalyzers, addMeasurements } from './features/measurement';
import { addNotices } from './features/notices';
import { addPhotos } from './features/photos';
import { addPlanning } from './features/planning';
import { addProperties } from './features/property';
import { addSketches } from './features/sketch';
import { addSurveys } from './features/surveys';
import { addVisits } from './features/visits';
import { createRandom } from './random';

// In order: a feature may read the records of those above it.
const FEATURES = {
  property: addProperties,
  appointments: addAppointments,
  measurement: addMeasurements,
  detectors: addDetectors,
  defects: addDefects,
  energyLaw: addEnergyLawChecks,
  visits: addVisits,
  surveys: addSurveys,
  documents: addDocuments,
  photos: addPhotos,
  sketch: addSketches,
  district: addDefectStatistics,
  analyzers: addAnalyzers,
  enforcement: addEnforcement,
  notices: addNotices,
  billing: addUnbilledVisits,
  planning: addPlanning,
  decrees: addDecrees,
  banking: addDirectDebits,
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
