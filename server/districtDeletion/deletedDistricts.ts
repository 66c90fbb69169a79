import { sql } from 'kysely';
import { AppError } from '../../src/domain/errors/appError';
import { hashSecret } from '../auth/secrets';
import type { ServerDatabase } from '../database/database';

/** All that stays of a deleted district, so that its devices learn of it however late they connect. */
interface DeletedDistrictRow {
  id: string;
  deletedAt: Date;
  /** The digests of its devices' ids and tokens. */
  secretHashes: string[];
}

declare module '../database/database' {
  interface ServerTables {
    deletedDistrict: DeletedDistrictRow;
  }
}

/** `secret` is a device's id or token. */
export async function isOfDeletedDistrict(db: ServerDatabase, secret: string): Promise<boolean> {
  const district = await db
    .selectFrom('deletedDistrict')
    .select('id')
    .where(sql<boolean>`${hashSecret(secret)} = any("secretHashes")`)
    .executeTakeFirst();
  return district !== undefined;
}

/** It has the code on which every version of the app erases its data. */
export function createDistrictDeletedError(): AppError {
  return new AppError('accessRevoked', 'The district has been deleted');
}

/** Call it while the district's devices are still stored. */
export async function markDistrictDeleted(
  db: ServerDatabase,
  districtId: string,
  deletedAt: Date,
): Promise<void> {
  const rows = await db
    .selectFrom('device')
    .innerJoin('user', 'user.id', 'device.userId')
    .leftJoin('tokenPair', 'tokenPair.deviceId', 'device.id')
    .select(['device.id', 'accessTokenHash', 'refreshTokenHash'])
    .where('user.districtId', '=', districtId)
    .execute();
  const secretHashes = rows
    .flatMap((row) => [hashSecret(row.id), row.accessTokenHash, row.refreshTokenHash])
    .filter((hash) => hash !== null);
  await db
    .insertInto('deletedDistrict')
    .values({ id: districtId, deletedAt, secretHashes })
    .execute();
}
