import type { Generated } from 'kysely';

/** What a user signs in with. Unlike the `user` record, it never leaves the server. */
export interface CredentialRow {
  userId: string;
  /** In lower case, and unique on the server. */
  email: string;
  /** Null until the invitation is redeemed. */
  passwordHash: string | null;
  lastDeviceNumber: Generated<number>;
}

export interface DeviceRow {
  id: string;
  userId: string;
  number: number;
  name: string | null;
  createdAt: Date;
  lastSyncedAt: Date | null;
  /** The device knows of every eviction up to this stamp. */
  pulledStamp: Generated<string>;
  revokedAt: Date | null;
}

/** An access token and the refresh token that was issued with it, as SHA-256 digests. */
export interface TokenPairRow {
  id: Generated<string>;
  refreshTokenHash: string;
  accessTokenHash: string;
  deviceId: string;
  /** The pair whose refresh token was exchanged for this one. */
  predecessorId: string | null;
  accessExpiresAt: Date;
  refreshExpiresAt: Date;
}

/** An invitation or password reset code. */
export interface AccountCodeRow {
  userId: string;
  codeHash: string;
  expiresAt: Date;
}

export interface RateLimitRow {
  keyHash: string;
  attemptCount: number;
  expiresAt: Date;
}

export interface AuthTables {
  credential: CredentialRow;
  device: DeviceRow;
  tokenPair: TokenPairRow;
  accountCode: AccountCodeRow;
  rateLimit: RateLimitRow;
}
