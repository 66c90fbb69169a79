import { randomUUID } from 'node:crypto';
import type { EntityRecord } from '../../src/domain/entities/registry';
import { AppError } from '../../src/domain/errors/appError';
import type { CreatedOfficeKey, OfficeKey } from '../../src/domain/office/officeKey';
import type { Principal } from '../auth/principal';
import { countAttempt } from '../auth/rateLimit';
import { generateToken, hashSecret } from '../auth/secrets';
import type { DatabaseContext } from '../database/database';
import type { RecordChange, WriteEvent } from '../sync/listeners';
import type { OfficeKeyRow } from './migration';

declare module './migration' {
  interface OfficeKeyRow {
    /** The master who created it. Null if that is unknown, for a key of version 1.0. */
    userId: string | null;
  }
}

export const MAX_OFFICE_KEYS = 20;

// Makes a leaked key recognisable to people and secret scanners.
const SECRET_PREFIX = 'kehrtag_';
const SECRET_SUFFIX_LENGTH = 4;

export async function createOfficeKey(
  context: DatabaseContext,
  { districtId, userId }: Pick<Principal, 'districtId' | 'userId'>,
  name: string,
): Promise<CreatedOfficeKey> {
  if ((await listOfficeKeys(context, districtId)).length >= MAX_OFFICE_KEYS) {
    throw new AppError('tooManyOfficeKeys', `A district has at most ${MAX_OFFICE_KEYS} keys`, {
      limit: MAX_OFFICE_KEYS,
    });
  }
  const secret = SECRET_PREFIX + generateToken();
  const row = await context.db
    .insertInto('officeKey')
    .values({
      id: randomUUID(),
      districtId,
      userId,
      name,
      secretHash: hashSecret(secret),
      secretSuffix: secret.slice(-SECRET_SUFFIX_LENGTH),
      createdAt: context.getNow(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...toOfficeKey(row), secret };
}

export async function listOfficeKeys(
  { db }: DatabaseContext,
  districtId: string,
): Promise<OfficeKey[]> {
  const rows = await db
    .selectFrom('officeKey')
    .selectAll()
    .where('districtId', '=', districtId)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(toOfficeKey);
}

/** Does nothing if the district has no such key, so that the request can be repeated. */
export async function revokeOfficeKey(
  { db }: DatabaseContext,
  districtId: string,
  keyId: string,
): Promise<void> {
  await db
    .deleteFrom('officeKey')
    .where('districtId', '=', districtId)
    .where('id', '=', keyId)
    .execute();
}

/** A key ends with its creator's rights. One whose creator is unknown ends with any master's. */
export async function deleteKeysOfFormerMasters(
  { db, districtId }: WriteEvent,
  changes: RecordChange<'user'>[],
): Promise<void> {
  for (const { before, after } of changes) {
    if (!before || !isActiveMaster(before) || isActiveMaster(after)) continue;
    await db
      .deleteFrom('officeKey')
      .where('districtId', '=', districtId)
      .where((builder) => builder('userId', '=', before.id).or('userId', 'is', null))
      .execute();
  }
}

function isActiveMaster(user: EntityRecord<'user'> | null): boolean {
  return user?.role === 'master' && user.active;
}

/** Counts one request against the key's rate limit and returns the id of its district. */
export async function authenticateOfficeKey(
  context: DatabaseContext,
  secret: string,
  ipAddress: string,
): Promise<string> {
  const key = await context.db
    .updateTable('officeKey')
    .set({ lastUsedAt: context.getNow() })
    .where('secretHash', '=', hashSecret(secret))
    .returning(['id', 'districtId'])
    .executeTakeFirst();
  if (!key) throw new AppError('invalidToken', 'The office key is unknown or revoked');
  await countAttempt(context, { action: 'officeRequest', account: key.id, ipAddress });
  return key.districtId;
}

function toOfficeKey({ id, name, secretSuffix, createdAt, lastUsedAt }: OfficeKeyRow): OfficeKey {
  return {
    id,
    name,
    secretSuffix,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  };
}
