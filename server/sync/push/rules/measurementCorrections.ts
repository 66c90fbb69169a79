import type { EntityValues } from '../../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../../src/domain/entities/validation';
import { reviseDefect } from '../../../../src/domain/measurement/reviseDefect';
import { mergeRevisions } from '../../../../src/domain/measurement/revisions';
import { expandMergeGroups, listChangedFields } from '../../../../src/domain/sync/recordValues';
import { updateValues } from '../../write/mutations';
import type { RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';
import { flagForReview } from '../reviewFlags';
import { listSiblings } from './siblings';

type Measurement = EntityValues<'measurement'>;

const CORRECTED_FIELDS = expandMergeGroups('measurement', ['revisions']);

/** Keeps what a correction replaced, and revises the defects that its device had not seen. */
export async function applyCorrection(
  push: PushContext,
  earlierValues: UntypedValues,
  measurementId: string,
): Promise<void> {
  const { unit } = push;
  const state = await unit.cache.getState('measurement', measurementId);
  const earlier = earlierValues as Measurement;
  const corrected = state.values as Measurement;
  if (!listChangedFields(earlier, corrected).some((name) => CORRECTED_FIELDS.includes(name)))
    return;

  const revisions = mergeRevisions(earlier, corrected, unit.now.toISOString());
  await updateValues(unit, state, { revisions });
  if (earlier.verdict === 'fail' && corrected.verdict !== 'fail') {
    await flagForReview(push, state, corrected.propertyId, 'failureCorrected');
  }
  for (const defect of await listSiblings(push, state, 'defect')) {
    if (defect.values.measurementId === measurementId) await alignWithMeasurement(push, defect);
  }
}

/** A defect may have been recorded from values that another device has corrected. */
export async function alignWithMeasurement(
  { unit }: PushContext,
  state: RecordState,
): Promise<void> {
  const defect = state.values as EntityValues<'defect'>;
  if (!defect.measurementId) return;
  const measurement = await unit.cache.getState('measurement', defect.measurementId);
  const district = await unit.cache.getState('district', unit.districtId);
  const { documentLanguage } = district.values as EntityValues<'district'>;
  const changes = reviseDefect(defect, measurement.values as Measurement, documentLanguage);
  await updateValues(unit, state, changes);
}
