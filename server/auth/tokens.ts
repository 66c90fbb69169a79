import type { TokenPair } from '../../src/domain/account/account';
import { DAY_MS, MINUTE_MS } from '../../src/domain/dates/durations';
import { AppError } from '../../src/domain/errors/appError';
import type { DatabaseContext, ServerDatabase } from '../database/database';
import {
  createDistrictDeletedError,
  isOfDeletedDistrict,
} from '../districtDeletion/deletedDistricts';
import { signalUser } from '../push/userSignals';
import type { Principal } from './principal';
import { generateToken, hashSecret } from './secrets';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;
// Each repeat of a refresh issues a successor, and any one of the responses may have arrived.
const MAXIMUM_SUCCESSOR_COUNT = 20;
const EXPIRED_COLUMNS = { accessExpiresAt: new Date(0), refreshExpiresAt: new Date(0) };

/** Revocation is checked before expiry, so that a device learns of it however late it connects. */
export async function verifyToken(
  { db, getNow }: DatabaseContext,
  kind: 'access' | 'refresh',
  token: string,
): Promise<{ pairId: string; principal: Principal }> {
  const row = await db
    .selectFrom('tokenPair')
    .innerJoin('device', 'device.id', 'tokenPair.deviceId')
    .innerJoin('user', 'user.id', 'device.userId')
    .select(['device.userId', 'user.districtId', 'user.role', 'tokenPair.deviceId'])
    .select(['tokenPair.id as pairId', 'user.active', 'device.revokedAt'])
    .select(`${kind}ExpiresAt as expiresAt`)
    .where(`${kind}TokenHash`, '=', hashSecret(token))
    .executeTakeFirst();
  if (!row) {
    if (await isOfDeletedDistrict(db, token)) throw createDistrictDeletedError();
    throw new AppError('invalidToken', `The ${kind} token is unknown`);
  }
  const { pairId, active, revokedAt, expiresAt, ...principal } = row;
  if (!active || revokedAt) {
    throw new AppError('accessRevoked', 'The user is deactivated or the device is revoked');
  }
  if (expiresAt <= getNow()) throw new AppError('invalidToken', `The ${kind} token has expired`);
  return { pairId, principal };
}

export async function issueTokens(
  { db, getNow }: DatabaseContext,
  deviceId: string,
  predecessorId: string | null = null,
): Promise<TokenPair> {
  const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
  const now = getNow().getTime();
  await db
    .insertInto('tokenPair')
    .values({
      deviceId,
      predecessorId,
      accessTokenHash: hashSecret(tokens.accessToken),
      refreshTokenHash: hashSecret(tokens.refreshToken),
      accessExpiresAt: new Date(now + ACCESS_TOKEN_LIFETIME_MS),
      refreshExpiresAt: new Date(now + REFRESH_TOKEN_LIFETIME_MS),
    })
    .execute();
  return tokens;
}

/** `refreshToken` stays valid until a successor is exchanged, because the response can be lost. */
export function rotateTokens(context: DatabaseContext, refreshToken: string): Promise<TokenPair> {
  return context.db.transaction().execute(async (db) => {
    await lockDeviceOfToken(db, refreshToken);
    const { pairId, principal } = await verifyToken({ ...context, db }, 'refresh', refreshToken);
    const tokens = await issueTokens({ ...context, db }, principal.deviceId, pairId);
    const successorIds = db
      .selectFrom('tokenPair')
      .select('id')
      .where('deviceId', '=', principal.deviceId)
      .where('predecessorId', '=', pairId)
      .orderBy('id', 'desc')
      .limit(MAXIMUM_SUCCESSOR_COUNT);
    await db
      .deleteFrom('tokenPair')
      .where('deviceId', '=', principal.deviceId)
      .where('id', '!=', pairId)
      .where('id', 'not in', successorIds)
      .execute();
    return tokens;
  });
}

/** Expires all tokens of the device that holds `refreshToken`. An unknown token is ignored. */
export function signOutDevice(context: DatabaseContext, refreshToken: string): Promise<void> {
  return context.db.transaction().execute(async (db) => {
    const device = await lockDeviceOfToken(db, refreshToken);
    if (!device) return;
    await expireTokens(db, device.id);
    await signalUser(db, device.userId);
  });
}

/** Expires the tokens of all the user's devices except `keptDeviceId`. `db` is a transaction. */
export async function signOutUser(
  db: ServerDatabase,
  userId: string,
  keptDeviceId?: string,
): Promise<void> {
  const devices = await db
    .selectFrom('device')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('number')
    .forUpdate()
    .execute();
  for (const { id } of devices) if (id !== keptDeviceId) await expireTokens(db, id);
  await signalUser(db, userId);
}

export async function expireAllTokens(db: ServerDatabase): Promise<void> {
  await db.updateTable('tokenPair').set(EXPIRED_COLUMNS).execute();
}

/** The rows stay, so that a later revocation still reaches the device. */
async function expireTokens(db: ServerDatabase, deviceId: string): Promise<void> {
  await db.updateTable('tokenPair').set(EXPIRED_COLUMNS).where('deviceId', '=', deviceId).execute();
}

/** Without the lock, a refresh could issue a pair that a concurrent sign-out does not see. */
function lockDeviceOfToken(
  db: ServerDatabase,
  refreshToken: string,
): Promise<{ id: string; userId: string } | undefined> {
  return db
    .selectFrom('device')
    .innerJoin('tokenPair', 'tokenPair.deviceId', 'device.id')
    .select(['device.id', 'device.userId'])
    .where('refreshTokenHash', '=', hashSecret(refreshToken))
    .forUpdate('device')
    .executeTakeFirst();
}
