import { MINUTE_MS } from '../../src/domain/dates/durations';
import { AppError } from '../../src/domain/errors/appError';
import type { DatabaseContext } from '../database/database';
import { hashSecret } from './secrets';

interface Attempt {
  action: keyof typeof ATTEMPT_LIMITS;
  /** The e-mail address, user id, office key id or link token, whether or not it exists. */
  account: string;
  ipAddress: string;
}

export const RATE_LIMIT_WINDOW_MS = 15 * MINUTE_MS;

/** The tightest limit is per account and IP address, so one stranger cannot lock a user out. */
export const ATTEMPT_LIMITS = {
  password: { perAccountAndAddress: 10, perAccount: 50, perAddress: 100 },
  code: { perAccountAndAddress: 10, perAccount: 50, perAddress: 100 },
  codeRequest: { perAccountAndAddress: 3, perAccount: 6, perAddress: 30 },
  invitation: { perAccountAndAddress: 30, perAccount: 30, perAddress: 100 },
  noticeLink: { perAccountAndAddress: 60, perAccount: 200, perAddress: 300 },
  officeRequest: { perAccountAndAddress: 6000, perAccount: 6000, perAddress: 30_000 },
} as const;

/** Counts `attempt` in PostgreSQL, for all server processes, or throws `tooManyAttempts`. */
export async function countAttempt(context: DatabaseContext, attempt: Attempt): Promise<void> {
  await deleteExpiredCounters(context);
  const now = context.getNow().getTime();
  for (const { keyHash, limit } of listCounters(attempt)) {
    const { attemptCount, expiresAt } = await context.db
      .insertInto('rateLimit')
      .values({ keyHash, attemptCount: 1, expiresAt: new Date(now + RATE_LIMIT_WINDOW_MS) })
      .onConflict((conflict) =>
        conflict
          .column('keyHash')
          .doUpdateSet((builder) => ({ attemptCount: builder('rateLimit.attemptCount', '+', 1) })),
      )
      .returning(['attemptCount', 'expiresAt'])
      .executeTakeFirstOrThrow();
    if (attemptCount > limit) throw createLimitError(expiresAt.getTime() - now);
  }
}

/**
 * Runs `verify` and counts it only if it throws. It is counted first and then subtracted, because
 * parallel guesses would otherwise all pass the limit.
 */
export async function limitFailedAttempts<Result>(
  context: DatabaseContext,
  attempt: Attempt,
  verify: () => Promise<Result>,
): Promise<Result> {
  await countAttempt(context, attempt);
  const result = await verify();
  for (const { keyHash } of listCounters(attempt)) {
    await context.db
      .updateTable('rateLimit')
      .set((builder) => ({ attemptCount: builder('attemptCount', '-', 1) }))
      .where('keyHash', '=', keyHash)
      .execute();
  }
  return result;
}

function listCounters({
  action,
  account,
  ipAddress,
}: Attempt): { keyHash: string; limit: number }[] {
  const limits = ATTEMPT_LIMITS[action];
  return [
    { key: { action, account, ipAddress }, limit: limits.perAccountAndAddress },
    { key: { action, ipAddress }, limit: limits.perAddress },
    { key: { action, account }, limit: limits.perAccount },
  ].map(({ key, limit }) => ({ keyHash: hashSecret(JSON.stringify(key)), limit }));
}

async function deleteExpiredCounters({ db, getNow }: DatabaseContext): Promise<void> {
  const expiredKeys = db
    .selectFrom('rateLimit')
    .select('keyHash')
    .where('expiresAt', '<=', getNow())
    .orderBy('keyHash')
    .forUpdate();
  await db.deleteFrom('rateLimit').where('keyHash', 'in', expiredKeys).execute();
}

function createLimitError(remainingMs: number): AppError {
  const retryAfterSeconds = Math.max(1, Math.ceil(remainingMs / 1000));
  return new AppError('tooManyAttempts', 'Too many attempts; see the Retry-After header', {
    retryAfterSeconds,
    retryAfterMinutes: Math.ceil(retryAfterSeconds / 60),
  });
}
