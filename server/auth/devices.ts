import { randomUUID } from 'node:crypto';
import type { AccountDevice, DeviceStatus, DeviceSummary } from '../../src/domain/account/account';
import type { DeviceClaim } from '../../src/domain/account/accountSchemas';
import { AppError } from '../../src/domain/errors/appError';
import type { DatabaseContext } from '../database/database';
import { isOfDeletedDistrict } from '../districtDeletion/deletedDistricts';
import { signalUser } from '../push/userSignals';
import type { AuthContext } from './authContext';
import { allocateDeviceNumber } from './numbering';
import { logRevocation } from './revocationLog';

const LAST_SYNC_RESOLUTION_MS = 60_000;

/** Reuses the claimed device if it is the user's and not revoked, and otherwise adds a new one. */
export async function registerDevice(
  { db, getNow }: DatabaseContext,
  userId: string,
  { deviceId, deviceName }: DeviceClaim,
): Promise<AccountDevice> {
  if (deviceId) {
    const knownDevice = await db
      .selectFrom('device')
      .select(['id', 'number'])
      .where('id', '=', deviceId)
      .where('userId', '=', userId)
      .where('revokedAt', 'is', null)
      .forUpdate()
      .executeTakeFirst();
    if (knownDevice) return knownDevice;
  }
  const number = await allocateDeviceNumber(db, userId);
  // A new device has never held what its user lost before.
  const pulledStamp = db
    .selectFrom('districtClock')
    .innerJoin('user', 'user.districtId', 'districtClock.districtId')
    .select('districtClock.stamp')
    .where('user.id', '=', userId);
  return db
    .insertInto('device')
    .values({
      id: randomUUID(),
      userId,
      number,
      name: deviceName,
      createdAt: getNow(),
      pulledStamp,
    })
    .returning(['id', 'number'])
    .executeTakeFirstOrThrow();
}

/** Writes at most once a minute, so that a pull without changes stays a read. */
export async function recordDeviceSync(
  { db, getNow }: DatabaseContext,
  deviceId: string,
): Promise<void> {
  const now = getNow();
  const threshold = new Date(now.getTime() - LAST_SYNC_RESOLUTION_MS);
  await db
    .updateTable('device')
    .set({ lastSyncedAt: now })
    .where('id', '=', deviceId)
    .where((builder) => builder('lastSyncedAt', 'is', null).or('lastSyncedAt', '<', threshold))
    .execute();
}

export async function listDevices(
  { db }: DatabaseContext,
  districtId: string,
): Promise<DeviceSummary[]> {
  const devices = await db
    .selectFrom('device')
    .innerJoin('user', 'user.id', 'device.userId')
    .selectAll('device')
    .where('user.districtId', '=', districtId)
    .orderBy('device.userId')
    .orderBy('device.number')
    .execute();
  return devices.map(({ pulledStamp, ...device }) => ({
    ...device,
    createdAt: device.createdAt.toISOString(),
    lastSyncedAt: device.lastSyncedAt?.toISOString() ?? null,
    revokedAt: device.revokedAt?.toISOString() ?? null,
  }));
}

/** A deactivated user's device is revoked too. One that a restored server does not know is not. */
export async function getDeviceStatus(
  { db }: DatabaseContext,
  deviceId: string,
): Promise<DeviceStatus> {
  const device = await db
    .selectFrom('device')
    .innerJoin('user', 'user.id', 'device.userId')
    .select(['device.revokedAt', 'user.active'])
    .where('device.id', '=', deviceId)
    .executeTakeFirst();
  if (device) return { isRevoked: device.revokedAt !== null || !device.active };
  const isDistrictDeleted = await isOfDeletedDistrict(db, deviceId);
  return isDistrictDeleted ? { isRevoked: true, isDistrictDeleted } : { isRevoked: false };
}

/** The device's next request fails, and so does its open long poll. */
export function revokeDevice(
  context: AuthContext,
  districtId: string,
  deviceId: string,
): Promise<void> {
  return context.db.transaction().execute(async (db) => {
    await markDeviceRevoked({ ...context, db }, districtId, deviceId);
    await logRevocation({ ...context, db }, { kind: 'device', districtId, subjectId: deviceId });
  });
}

export async function markDeviceRevoked(
  { db, getNow }: DatabaseContext,
  districtId: string,
  deviceId: string,
): Promise<void> {
  const device = await db
    .updateTable('device')
    .from('user')
    .set(({ fn, val }) => ({ revokedAt: fn.coalesce('revokedAt', val(getNow())) }))
    .whereRef('user.id', '=', 'device.userId')
    .where('user.districtId', '=', districtId)
    .where('device.id', '=', deviceId)
    .returning('device.userId')
    .executeTakeFirst();
  if (!device) throw new AppError('notFound', `The district has no device ${deviceId}`);
  await signalUser(db, device.userId);
}
