import type { JSONColumnType } from 'kysely';
import { MINUTE_MS } from '../../src/domain/dates/durations';
import type { ArchiveLink, ArchiveRequest } from '../../src/domain/office/archiveLink';
import { generateToken, hashSecret } from '../auth/secrets';
import type { DatabaseContext } from '../database/database';

/** A later migration than the table's own adds this column. */
type RequestColumn = { archiveLink: { request: JSONColumnType<ArchiveRequest> } };

const LINK_LIFETIME_MS = 5 * MINUTE_MS;

export function buildArchivePath(secret: string): string {
  return `/exports/archives/${secret}`;
}

/** A browser has no access token, so the link is its credential. It replaces the device's last. */
export async function createArchiveLink(
  { db, getNow }: DatabaseContext,
  deviceId: string,
  request: ArchiveRequest,
): Promise<ArchiveLink> {
  const secret = generateToken();
  const link = {
    secretHash: hashSecret(secret),
    expiresAt: new Date(getNow().getTime() + LINK_LIFETIME_MS),
    request: JSON.stringify(request),
  };
  await db
    .withTables<RequestColumn>()
    .insertInto('archiveLink')
    .values({ deviceId, ...link })
    .onConflict((conflict) => conflict.column('deviceId').doUpdateSet(link))
    .execute();
  return { path: buildArchivePath(secret) };
}

/** Deletes the link and returns what it is for, or null if the link is not valid. */
export async function redeemArchiveLink(
  { db, getNow }: DatabaseContext,
  secret: string,
): Promise<{ districtId: string; request: ArchiveRequest } | null> {
  const link = await db
    .withTables<RequestColumn>()
    .deleteFrom('archiveLink')
    .using('device')
    .innerJoin('user', 'user.id', 'device.userId')
    .whereRef('device.id', '=', 'archiveLink.deviceId')
    .where('secretHash', '=', hashSecret(secret))
    .where('expiresAt', '>', getNow())
    .where('device.revokedAt', 'is', null)
    .where('user.active', '=', true)
    .returning(['user.districtId', 'archiveLink.request'])
    .executeTakeFirst();
  return link ?? null;
}
