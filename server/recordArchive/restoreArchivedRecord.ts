import type { EntityValues } from '../../src/domain/entities/registry';
import { AppError } from '../../src/domain/errors/appError';
import { getDeliveryStatus } from '../../src/domain/mail/delivery';
import type { RecordReference } from '../../src/domain/sync/protocol';
import { listReferencesFrom } from '../../src/domain/sync/references';
import type { Viewer } from '../sync/access';
import { loadHistory } from '../sync/history';
import type { WriteContext } from '../sync/listeners';
import { runDistrictTransaction } from '../sync/write/districtTransaction';
import { undoDeletion, updateValues } from '../sync/write/mutations';
import {
  buildRecordKey,
  getStatePropertyId,
  isDeleted,
  type RecordState,
} from '../sync/write/recordState';
import type { UnitOfWork } from '../sync/write/unitOfWork';
import { restoreVisitEffects } from './restoreVisit';

/** Brings back a record, what was archived with it and its archived parents. It is safe to repeat. */
export function restoreArchivedRecord(
  context: WriteContext,
  { districtId, userId }: Viewer,
  { entity, recordId }: RecordReference,
): Promise<void> {
  return runDistrictTransaction(context, districtId, { kind: 'server', userId }, async (unit) => {
    const state = await unit.cache.findState(entity, recordId);
    if (state?.districtId !== districtId) {
      throw new AppError('notFound', `The district has no ${entity} ${recordId}`);
    }
    const propertyId = getStatePropertyId(state);
    if (!isDeleted(state) || !propertyId) return;

    await undoDeletion(unit, state);
    const tombstones = unit.transitions.flatMap(({ before }) => before ?? []).filter(isDeleted);
    await restoreClearedReferences(unit, propertyId, tombstones);
    await withdrawQueuedEmails(unit, tombstones);
    if (entity === 'visit') await restoreVisitEffects(unit, state);
  });
}

/** A deletion cleared the references to its records, such as a defect's measurement. */
async function restoreClearedReferences(
  unit: UnitOfWork,
  propertyId: string,
  tombstones: RecordState[],
): Promise<void> {
  const deletedAtById = new Map<unknown, string>(
    tombstones.map(({ recordId, updatedAt }) => [recordId, updatedAt]),
  );
  const states = (await unit.cache.listPropertyStates(propertyId)).filter(
    (state) => !isDeleted(state) && listEmptyReferences(state).length > 0,
  );
  const history = await loadHistory(
    unit.db,
    states.map((state) => ({ ...state, baseVersion: 0 })),
  );

  for (const state of states) {
    const changes: Record<string, unknown> = {};
    for (const { earlierValues, changedAt } of history.get(buildRecordKey(state)) ?? []) {
      for (const name of listEmptyReferences(state)) {
        const deletedAt = deletedAtById.get(earlierValues[name]);
        if (deletedAt && deletedAt <= changedAt.toISOString()) changes[name] = earlierValues[name];
      }
    }
    await updateValues(unit, state, changes);
  }
}

function listEmptyReferences({ entity, values }: RecordState): string[] {
  return listReferencesFrom(entity)
    .filter(({ name, onDelete }) => onDelete === 'clear' && values[name] === null)
    .map(({ name }) => name);
}

/** An e-mail that was waiting when its property was archived must not go out months later. */
async function withdrawQueuedEmails(unit: UnitOfWork, tombstones: RecordState[]): Promise<void> {
  for (const { recordId } of tombstones.filter(({ entity }) => entity === 'email')) {
    const email = await unit.cache.getState('email', recordId);
    if (getDeliveryStatus(email.values as EntityValues<'email'>) === 'queued') {
      await updateValues(unit, email, { withdrawalReason: 'byUser' });
    }
  }
}
