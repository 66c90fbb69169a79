import { getEntity, type EntityName } from '../../../src/domain/entities/registry';
import { applyEntityRules, type UntypedValues } from '../../../src/domain/entities/validation';
import { AppError } from '../../../src/domain/errors/appError';
import { checkFinality } from '../../../src/domain/sync/finality';
import { applyFieldMergers } from '../../../src/domain/sync/merge';
import {
  expandMergeGroups,
  listFieldNames,
  pickFields,
} from '../../../src/domain/sync/recordValues';
import { signOutUser } from '../../auth/tokens';
import {
  createNotAssignedError,
  getInitialMasterValues,
  isActionPermitted,
  type Viewer,
} from '../access';
import { applyCreate } from '../push/applyCreate';
import { checkEditPermitted, hasEditAccess } from '../push/applyEdit';
import {
  listLaterEntries,
  type Operation,
  type Outcome,
  type PushContext,
} from '../push/pushContext';
import { applyRecordRules } from '../push/rules/recordRules';
import {
  checkPropertyUnchanged,
  resolveDeletedReferences,
  saveValues,
  updateValues,
} from '../write/mutations';
import { isDeleted, type RecordState } from '../write/recordState';
import type { HistoryEntry } from '../write/saveTransitions';
import { isDeletedWithParent, recoverDeletion, repeatDeletion } from './deletionRecovery';
import { listLostDeletions } from './lostDeletions';

/**
 * The fields in which a device's copy of `version` is newer than what the server knows, and
 * which the user may write. `entries` is the record's whole history.
 */
export function listRecoverableFields(
  viewer: Viewer,
  entity: EntityName,
  entries: HistoryEntry[],
  version: number,
): string[] {
  const action = (entries.at(-1)?.action ?? 'delete') === 'delete' ? 'create' : 'update';
  const canDeactivate = entity === 'user' && action === 'update' && viewer.role === 'master';
  if (!canDeactivate && !isActionPermitted(viewer, entity, action, {})) return [];
  if (entries.some((entry) => !entry.recovery && entry.version === version)) return [];
  const upToDateFields = new Set(entries.flatMap((entry) => listUpToDateFields(entry, version)));
  // A field with a merger takes in an older copy without losing anything newer.
  if (action === 'update') {
    Object.keys(getEntity(entity).fieldMergers ?? {}).forEach((name) =>
      upToDateFields.delete(name),
    );
  }
  const masterFields = viewer.role === 'master' ? [] : (getEntity(entity).masterFields ?? []);
  return listFieldNames(entity).filter(
    (name) => !upToDateFields.has(name) && !masterFields.includes(name),
  );
}

/** The fields in which `entry` is at least as new as a copy of `version`. */
function listUpToDateFields(entry: HistoryEntry, version: number): string[] {
  if (entry.recovery) return entry.recovery.version >= version ? entry.recovery.fields : [];
  if (entry.version < version) return [];
  return entry.action === 'update'
    ? expandMergeGroups(entry.entity, Object.keys(entry.earlierValues))
    : listFieldNames(entry.entity);
}

/** Takes from a device's copy what the backup lacks and nobody has changed since the restore. */
export async function applyRecovery(
  push: PushContext,
  operation: Operation,
  state: RecordState | null,
): Promise<Outcome> {
  const { unit, principal } = push;
  const { entity, recordId, baseVersion: version, payload } = operation;
  if (version < 1 || version >= unit.lock.minimumVersion) {
    throw new AppError('invalidOperation', `baseVersion ${version} is not from before a restore`);
  }
  const entries = listLaterEntries(push, { ...operation, baseVersion: 0 });
  if (Object.keys(payload).length === 0) {
    await recoverDeletion(push, operation, entries);
    return { status: 'merged', version };
  }
  const fields = listRecoverableFields(principal, entity, entries, version);
  const isDistrictDocument = payload.propertyId === null;
  if (fields.length === 0 || (isDistrictDocument && principal.role !== 'master')) {
    return { status: 'merged', version };
  }

  const values = pickFields(payload, fields);
  if (entity === 'user') {
    if (state && values.active === false) await recoverDeactivation(push, state);
    return { status: 'merged', version };
  }
  const isLive = state !== null && !isDeleted(state);
  const deletions = isLive ? [] : await listLostDeletions(unit, recordId);
  if (await isDeletedWithParent(unit, operation, deletions))
    return { status: 'merged', version: 0 };
  const recovered = await recoverCopy(push, { ...operation, payload: values }, state);
  for (const deletion of deletions) {
    const isLater = deletion.recordId === recordId && deletion.version > version;
    if (isLater) await repeatDeletion(unit, deletion);
  }
  return { status: 'applied', version: recovered.version };
}

async function recoverCopy(
  push: PushContext,
  operation: Operation,
  state: RecordState | null,
): Promise<RecordState> {
  const { unit, principal } = push;
  const { entity, recordId, baseVersion: version, payload: values } = operation;
  unit.recovery = { recordId, supplied: { version, fields: Object.keys(values) } };
  try {
    const newValues = { ...getInitialMasterValues(principal, entity), ...values };
    const recovered =
      state && !isDeleted(state)
        ? await recoverFields(push, operation, state)
        : await applyCreate(push, { entity, recordId }, newValues, version);
    await applyRecordRules(push, state, recovered);
    return recovered;
  } finally {
    unit.recovery = null;
  }
}

/** Of a user's record only a deactivation is recovered, so that no device can grant access. */
async function recoverDeactivation(
  { unit, principal }: PushContext,
  user: RecordState,
): Promise<void> {
  if (user.recordId === principal.userId) return;
  await updateValues(unit, user, { active: false });
  await signOutUser(unit.db, user.recordId);
}

async function recoverFields(
  push: PushContext,
  operation: Operation,
  state: RecordState,
): Promise<RecordState> {
  const { unit } = push;
  const { entity, payload, baseVersion } = operation;
  if (!(await hasEditAccess(push, operation, state))) throw createNotAssignedError();
  await checkEditPermitted(push, operation, state);
  checkFinality(entity, state.values, payload);
  checkPropertyUnchanged(state, payload);
  const changes = await resolveDeletedReferences(
    unit,
    entity,
    applyFieldMergers(entity, state.values, payload),
  );
  const values: UntypedValues = applyEntityRules(entity, { ...state.values, ...changes });
  // Saved even if nothing differs, so that an older copy cannot overwrite it afterwards.
  return saveValues(unit, state, values, baseVersion);
}
