import { loadEnforcementSteps } from '../../database/queries/enforcementSteps';
import { listPropertyRecords, listRecords } from '../../database/queries/records';
import { listWorkEntries } from '../../database/queries/workEntries';
import type { RecordWriter } from '../../database/store';
import { getLaterDate } from '../../domain/dates/calendarDate';
import {
  findCreditedPeriod,
  findSchedule,
  type DecreedTask,
} from '../../domain/decrees/decreeSchedule';
import { proposeDeadline } from '../../domain/defects/deadline';
import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import { deriveVoidId, hasVoid } from '../../domain/entities/voids';
import { AppError } from '../../domain/errors/appError';
import { IMAGE_SIDES } from '../../domain/photos/imageFormat';
import { assertMaster } from '../session/assertMaster';
import type { Session } from '../session/session';
import { voidEntries, writeWork } from '../work/workEntries';
import type { MasterSession } from './decrees';

type OutsideProof = EntityRecord<'outsideProof'>;
type ProofSession = Pick<Session, 'platform' | 'user' | 'store' | 'files'>;

export interface ProofJob {
  fireplace: EntityRecord<'installation'>;
  task: DecreedTask;
}

export type ProofDefect = Pick<
  EntityValues<'defect'>,
  'text' | 'area' | 'severity' | 'installationId'
>;

interface ProofInput extends Pick<
  OutsideProof,
  'propertyId' | 'firmName' | 'date' | 'receivedOn' | 'notes'
> {
  jobs: readonly ProofJob[];
  defects: readonly ProofDefect[];
  /** From `renderProofPhoto`. */
  cachedPhotoUri: string | null;
}

/** Writes an upright JPEG of limited size to the cache, and returns its URI. */
export async function renderProofPhoto(
  { platform }: Pick<Session, 'platform'>,
  sourceUri: string,
): Promise<string> {
  try {
    return (await platform.imageProcessor.renderJpeg(sourceUri, IMAGE_SIDES.edited)).uri;
  } catch (error) {
    throw new AppError('notAPhoto', `sourceUri cannot be decoded: ${String(error)}`);
  }
}

/** Stores a Formblatt with its work entries and its defects. */
export async function recordOutsideProof(
  session: ProofSession,
  { jobs, defects, cachedPhotoUri, ...values }: ProofInput,
): Promise<OutsideProof> {
  assertMaster(session.user);
  const { propertyId, firmName, date } = values;
  const photoUri = cachedPhotoUri && (await saveCachedPhoto(session, cachedPhotoUri));
  const deadlineStart = getRepairDeadlineStart(jobs, date);
  return writeWork(session, async ({ writer, user, timestamp: createdAt }) => {
    const entries = await writer.createRecords(
      'workEntry',
      jobs.map(({ fireplace, task }) => ({
        propertyId,
        installationId: fireplace.id,
        unitId: fireplace.unitId,
        task,
        date,
        firmName,
        source: 'proof' as const,
        createdAt,
      })),
    );
    const storedDefects = await writer.createRecords(
      'defect',
      defects.map((defect) => ({
        ...defect,
        propertyId,
        foundOn: date,
        deadline: proposeDeadline(defect.severity, deadlineStart),
      })),
    );
    return writer.createRecord('outsideProof', {
      ...values,
      workEntryIds: entries.map(({ id }) => id),
      defectIds: storedDefects.map(({ id }) => id),
      photoUri,
      userId: user.id,
      createdAt,
    });
  });
}

/** Takes back a mistaken Formblatt with its work and its unnotified defects. Idempotent. */
export function voidOutsideProof(session: MasterSession, proof: OutsideProof): Promise<void> {
  const { id, propertyId, firmName, date, receivedOn } = proof;
  return writeWork(session, async (transaction) => {
    const { writer, user, timestamp } = transaction;
    assertMaster(user);
    const proofs = await listPropertyRecords(writer.db, 'outsideProof', propertyId);
    if (hasVoid(proofs, id)) return;
    const entries = await listWorkEntries(writer.db, propertyId);
    await voidEntries(
      transaction,
      entries.filter((entry) => proof.workEntryIds.includes(entry.id)),
    );
    await deleteUnnotifiedDefects(writer, proof);
    await writer.createRecord('outsideProof', {
      id: deriveVoidId(id),
      voidsId: id,
      propertyId,
      firmName,
      date,
      receivedOn,
      userId: user.id,
      createdAt: timestamp,
    });
  });
}

/** A defect that is closed, or that a delivered letter names, must stay in the register. */
async function deleteUnnotifiedDefects(writer: RecordWriter, proof: OutsideProof): Promise<void> {
  const { steps } = await loadEnforcementSteps(writer.db, proof.propertyId);
  for (const { id, closedOn } of await listRecords(writer.db, 'defect', proof.defectIds)) {
    const hasStep = steps.some(({ sourceId }) => sourceId === id);
    if (closedOn === null && !hasStep) await writer.deleteRecord('defect', id);
  }
}

/** SchfHwG § 5(1) counts from the last day of the period. For late work that is the day itself. */
function getRepairDeadlineStart(jobs: readonly ProofJob[], date: string): string {
  const [periodEnd = date] = jobs
    .flatMap(({ fireplace, task }) => findSchedule(fireplace, task) ?? [])
    .flatMap((schedule) => findCreditedPeriod(schedule, date)?.lastDate ?? [])
    .sort();
  return getLaterDate(periodEnd, date);
}

/** The system may have cleared the cache since a draft was left. */
async function saveCachedPhoto({ platform, files }: ProofSession, uri: string): Promise<string> {
  const bytes = await platform.fileSystem.readUri(uri).catch((error: unknown) => {
    throw new AppError('proofPhotoLost', `cachedPhotoUri cannot be read: ${String(error)}`);
  });
  return files.saveFile(bytes, 'jpg');
}
