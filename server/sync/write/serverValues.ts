import { toLocalDate } from '../../../src/domain/dates/calendarDate';
import type { EntityValues } from '../../../src/domain/entities/registry';
import { applyEntityRules, type UntypedValues } from '../../../src/domain/entities/validation';
import type { AppliedLimits } from '../../../src/domain/measurement/appliedLimits';
import { resolveLimits } from '../../../src/domain/measurement/resolveLimits';
import type { RecordReference } from '../../../src/domain/sync/protocol';
import { listFileFields } from '../../../src/domain/sync/recordValues';
import { listMissingFiles } from '../../files/recordFiles';
import type { UnitOfWork } from './unitOfWork';

/** Returns the record's values with the fields that the server fills in. */
export async function addServerValues(
  unit: UnitOfWork,
  record: RecordReference & { values: UntypedValues },
  changes: UntypedValues,
): Promise<UntypedValues> {
  const { entity, recordId, values } = record;
  if ('districtId' in values) return { ...values, districtId: unit.districtId };
  if (entity === 'photo' && listFileFields(entity).some((name) => name in changes)) {
    const isNew = (await unit.cache.findState(entity, recordId)) === null;
    const uploaded = !isNew && (await listMissingFiles(unit.db, [record])).length === 0;
    return { ...values, uploaded };
  }
  if (entity === 'measurement' && values.limits === null) {
    const limits = await resolveServerLimits(unit, values.installationId as string);
    return applyEntityRules(entity, { ...values, limits });
  }
  if (entity === 'invoice' && values.status !== 'draft' && values.issuedOn === null) {
    return { ...values, issuedOn: toLocalDate(unit.now) };
  }
  return values;
}

export async function resolveServerLimits(
  unit: UnitOfWork,
  installationId: string,
): Promise<AppliedLimits> {
  const installation = await unit.cache.getState('installation', installationId);
  const district = await unit.cache.findState('district', unit.districtId);
  return resolveLimits(installation.values as EntityValues<'installation'>, district?.values);
}
