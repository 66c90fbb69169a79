import { requestMembers } from '../../api/teamApi';
import { findRecord } from '../../database/queries/records';
import { getSyncCounts } from '../../database/sync/statusQueries';
import { getYear, toLocalDate } from '../../domain/dates/calendarDate';
import type { TeamMember } from '../../domain/district/team';
import { deriveRecordId } from '../../domain/entities/recordId';
import { AppError } from '../../domain/errors/appError';
import { createSnapshotWriter } from '../../domain/register/snapshot';
import { readYearBook, type ProgressListener } from '../../domain/register/yearBook';
import { assertMaster } from '../session/assertMaster';
import type { Session } from '../session/session';
import { openCurrentSource, type RegisterSession } from './registerSource';

/** Why a closing on this device may lack something. */
export interface ClosingRisks {
  isPulled: boolean;
  unsentRecordCount: number;
  /** The users with a device that last synced in the year, and may hold work of it. */
  unsyncedUserNames: string[];
}

/** Syncs first, if it can. */
export async function assessClosingRisks(
  { api, store, sync }: Pick<Session, 'api' | 'store' | 'sync'>,
  year: number,
): Promise<ClosingRisks> {
  await sync.syncRecords();
  const { isOnline, errorCode } = sync.getStatus();
  const isPulled = isOnline && errorCode === null;
  const members = isPulled ? await requestMembers(api) : [];
  const hasUnsyncedDevice = ({ status, devices }: TeamMember): boolean =>
    status !== 'deactivated' &&
    devices.some(
      ({ revokedAt, lastSyncedAt }) =>
        !revokedAt && lastSyncedAt && getYear(toLocalDate(lastSyncedAt)) === year,
    );
  return {
    isPulled,
    unsentRecordCount: (await getSyncCounts(store.db)).unsentRecords,
    unsyncedUserNames: members.filter(hasUnsyncedDevice).map(({ name }) => name),
  };
}

/** Stores the year's register as it reads now, unless the year has been closed. */
export async function closeYear(
  session: RegisterSession,
  year: number,
  onProgress?: ProgressListener,
): Promise<void> {
  const { platform, user, store, files } = session;
  assertMaster(user);
  // Whatever is written while the houses are read counts as a later change.
  const createdAt = platform.clock.getNow().toISOString();
  const date = toLocalDate(createdAt);
  if (year >= getYear(date)) {
    throw new AppError('yearNotEnded', `year ${year} has not ended by ${date}`);
  }

  const source = await openCurrentSource(session, year);
  const snapshot = createSnapshotWriter();
  await readYearBook(source, snapshot.addPart, onProgress);
  const snapshotUri = await files.saveFile(snapshot.finishFile(), 'zip');

  const id = deriveRecordId(user.districtId, `registerClosing/${year}`);
  await store.write(async (writer) => {
    if (await findRecord(writer.db, 'registerClosing', id)) return;
    await writer.createRecord('registerClosing', {
      id,
      year,
      date,
      userId: user.id,
      houseCount: source.propertyIds.length,
      snapshotUri,
      createdAt,
    });
  });
}
