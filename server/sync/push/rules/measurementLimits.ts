import type { EntityValues } from '../../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../../src/domain/entities/validation';
import { takeApplianceSnapshot } from '../../../../src/domain/measurement/applianceSnapshot';
import { assessRecord, isStricterVerdict } from '../../../../src/domain/measurement/assess';
import { listFailures } from '../../../../src/domain/measurement/describeMeasurement';
import { expandMergeGroups, listChangedFields } from '../../../../src/domain/sync/recordValues';
import { updateValues } from '../../write/mutations';
import type { RecordState } from '../../write/recordState';
import { resolveServerLimits } from '../../write/serverValues';
import type { PushContext } from '../pushContext';
import { flagForReview } from '../reviewFlags';

const ASSESSED_FIELDS = expandMergeGroups('measurement', ['values', 'type', 'installationId']);

/** Replaces the limits that a device stored if those of the server give a stricter verdict. */
export async function enforceLimits(
  push: PushContext,
  earlierValues: UntypedValues | null,
  state: RecordState,
): Promise<void> {
  const changedFields = listChangedFields(earlierValues ?? {}, state.values);
  if (!changedFields.some((name) => ASSESSED_FIELDS.includes(name))) return;
  const measurement = state.values as EntityValues<'measurement'>;
  const limits = await resolveServerLimits(push.unit, measurement.installationId);
  const assessment = assessRecord({ ...measurement, limits });
  if (!isStricterVerdict(assessment.verdict, measurement.verdict)) return;

  const district = await push.unit.cache.getState('district', push.unit.districtId);
  const { documentLanguage } = district.values as EntityValues<'district'>;
  const replacedTexts = listFailures(assessRecord(measurement), documentLanguage);
  const defects = [
    ...listFailures(assessment, documentLanguage),
    ...measurement.defects.filter((text) => !replacedTexts.includes(text)),
  ];
  // A certificate must show the appliance data from which its limits follow.
  const installation = await push.unit.cache.getState('installation', measurement.installationId);
  const appliance = measurement.appliance && takeApplianceSnapshot(installation.values);
  await updateValues(push.unit, state, { limits, appliance, defects });
  // The customer may already hold a certificate with the device's verdict.
  await flagForReview(push, state, measurement.propertyId, 'verdictChanged');
}
