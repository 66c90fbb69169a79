import { loadAddressBook } from '../../database/queries/contacts';
import { listMatters } from '../../database/queries/matters';
import type { Database } from '../../database/schema';
import type { ReportRequest } from '../../documents/kinds';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { findOwnedUnitId } from '../../domain/documents/addressee';
import {
  findStageStep,
  listWritableStages,
  proposeLetterDeadline,
  sharesLetter,
  type Matter,
} from '../../domain/enforcement/matter';
import { formatMatterKey, toMatterKey } from '../../domain/enforcement/steps';
import type { EnforcementStage } from '../../domain/entities/enforcementStep';
import { AppError } from '../../domain/errors/appError';
import { groupOpenDefectsByFlat } from '../defects/defectNotices';
import type { DocumentSession } from '../documents/documentTransaction';
import { createReport } from '../documents/storeReport';

/**
 * Returns the id of the letter that takes `matter` to `stage` once it goes out. The letter also
 * covers the same owner's like matters. One whose e-mail is queued is not made again.
 */
export async function prepareMatterLetter(
  session: DocumentSession,
  matter: Matter,
  stage: EnforcementStage,
  chosenDeadline?: string,
): Promise<string> {
  const { store, user, platform } = session;
  if (!listWritableStages(matter, user.role).includes(stage)) {
    throw new AppError(
      'forbidden',
      `The role ${user.role} cannot take ${formatMatterKey(matter)} to the stage ${stage}`,
    );
  }
  const queuedLetterId = findStageStep(matter, stage, matter.queuedSteps)?.documentId;
  if (queuedLetterId) return queuedLetterId;

  const today = toLocalDate(platform.clock.getNow());
  const request = await buildRequest(store.db, matter, stage, today, chosenDeadline);
  return (await createReport(session, request)).id;
}

async function buildRequest(
  db: Database,
  matter: Matter,
  stage: EnforcementStage,
  today: string,
  chosenDeadline: string | undefined,
): Promise<ReportRequest> {
  const { propertyId, sourceId } = matter;
  if (stage === 'notified' && matter.matterType === 'defect') {
    const groups = await groupOpenDefectsByFlat(db, propertyId);
    const group = groups.find(({ defectIds }) => defectIds.includes(sourceId));
    return { type: 'defectNotice', propertyId, defectIds: group?.defectIds ?? [sourceId] };
  }

  const addressBook = await loadAddressBook(db, propertyId);
  const ownedUnitId = findOwnedUnitId(addressBook, matter.unitId);
  const matters = (await listMatters(db, today, propertyId))
    .filter((other) => sharesLetter(matter, other, stage, today))
    .filter(({ unitId }) => findOwnedUnitId(addressBook, unitId) === ownedUnitId)
    .map(toMatterKey);
  const request = { propertyId, matters, requestedOn: today };
  const proposedDeadline = proposeLetterDeadline(matter, stage, today);
  if (!proposedDeadline) return { ...request, type: 'authorityReport' };

  const deadline = chosenDeadline ?? proposedDeadline;
  if (deadline <= today)
    throw new AppError('deadlineNotInFuture', `deadline ${deadline} is not after ${today}`);
  return { ...request, deadline, type: stage === 'notified' ? 'breachNotice' : 'deadlineReminder' };
}
