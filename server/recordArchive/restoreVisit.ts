import { deriveRecordId } from '../../src/domain/entities/recordId';
import type { EntityValues } from '../../src/domain/entities/registry';
import { getClosingStatus } from '../../src/domain/entities/visit';
import { AppError } from '../../src/domain/errors/appError';
import { saveValues, updateValues } from '../sync/write/mutations';
import { isDeleted, type RecordState } from '../sync/write/recordState';
import type { UnitOfWork } from '../sync/write/unitOfWork';

/** Undoing a visit has voided its work entries and planned its appointment again. */
export async function restoreVisitEffects(unit: UnitOfWork, visit: RecordState): Promise<void> {
  const { propertyId, appointmentId, outcome, finishedAt } = visit.values as EntityValues<'visit'>;
  const states = (await unit.cache.listPropertyStates(propertyId)).filter(
    (state) => !isDeleted(state),
  );
  const laterVisit = states.find(
    ({ entity, values }) =>
      entity === 'visit' &&
      values.appointmentId === appointmentId &&
      (values.finishedAt as string) > finishedAt,
  );
  if (appointmentId && laterVisit) {
    throw new AppError(
      'visitFinishedAgain',
      `visit ${laterVisit.recordId} has since finished appointment ${appointmentId}`,
    );
  }

  // A void is never voided, so the work is entered again.
  const voidedIds = new Set(states.map(({ values }) => values.voidsId));
  for (const { entity, recordId, values } of states) {
    if (entity !== 'workEntry' || values.visitId !== visit.recordId || !voidedIds.has(recordId))
      continue;
    const copy = { entity, recordId: deriveRecordId(recordId, 'restored') };
    if (!(await unit.cache.findState(entity, copy.recordId))) await saveValues(unit, copy, values);
  }

  const appointment = states.find(({ recordId }) => recordId === appointmentId);
  if (appointment?.values.status === 'planned') {
    await updateValues(unit, appointment, { status: getClosingStatus(outcome) });
  }
}
