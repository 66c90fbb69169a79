import { randomInt } from 'node:crypto';
import { normalizeAccountCode } from '../../src/domain/account/accountSchemas';
import { DAY_MS, MINUTE_MS } from '../../src/domain/dates/durations';
import { AppError } from '../../src/domain/errors/appError';
import type { DatabaseContext } from '../database/database';
import { hashSecret } from './secrets';

export const INVITATION_LIFETIME_DAYS = 7;
export const RESET_LIFETIME_MINUTES = 30;

const LIFETIMES_MS = {
  invitation: INVITATION_LIFETIME_DAYS * DAY_MS,
  reset: RESET_LIFETIME_MINUTES * MINUTE_MS,
};

// Without 0, O, 1, I and L, which look alike. Twelve characters hold 59 bits.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_TEMPLATE = 'XXXX-XXXX-XXXX';

/** Earlier codes stay valid, so that a stranger's request cannot void an invitation. */
export async function issueAccountCode(
  { db, getNow }: DatabaseContext,
  userId: string,
  purpose: keyof typeof LIFETIMES_MS,
): Promise<string> {
  const code = CODE_TEMPLATE.replace(/X/g, () => ALPHABET.charAt(randomInt(ALPHABET.length)));
  const expiresAt = new Date(getNow().getTime() + LIFETIMES_MS[purpose]);
  await db.deleteFrom('accountCode').where('expiresAt', '<=', getNow()).execute();
  await db
    .insertInto('accountCode')
    .values({ userId, codeHash: hashCode(code), expiresAt })
    .execute();
  return code;
}

/** Deletes the code and returns its user's id, or throws `invalidCode`. */
export async function consumeAccountCode(
  { db, getNow }: DatabaseContext,
  email: string,
  code: string,
): Promise<string> {
  const row = await db
    .deleteFrom('accountCode')
    .where('userId', '=', db.selectFrom('credential').select('userId').where('email', '=', email))
    .where('codeHash', '=', hashCode(code))
    .where('expiresAt', '>', getNow())
    .returning('userId')
    .executeTakeFirst();
  if (!row) throw new AppError('invalidCode', 'The code is wrong, expired or already used');
  return row.userId;
}

function hashCode(code: string): string {
  return hashSecret(normalizeAccountCode(code));
}
