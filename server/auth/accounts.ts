import type { AccountUser } from '../../src/domain/account/account';
import { emailSchema } from '../../src/domain/account/accountSchemas';
import { AppError } from '../../src/domain/errors/appError';
import type { ServerDatabase } from '../database/database';
import { parseInput } from '../http/validation';
import { toCredentialEmail } from './credentialEmail';

interface Account {
  user: AccountUser;
  isActive: boolean;
  passwordHash: string | null;
}

/** An `email` must come from `toCredentialEmail`. */
export async function findAccount(
  db: ServerDatabase,
  column: 'email' | 'userId',
  value: string,
): Promise<Account | null> {
  const row = await db
    .selectFrom('credential')
    .innerJoin('user', 'user.id', 'credential.userId')
    .select(['user.id', 'user.email', 'user.name', 'user.role', 'user.districtId'])
    .select(['user.active', 'credential.passwordHash'])
    .where(`credential.${column}`, '=', value)
    .executeTakeFirst();
  if (!row) return null;
  const { active, passwordHash, ...user } = row;
  return { user, isActive: active, passwordHash };
}

/** For the operator: the error reveals that the address has no account. */
export async function getUserByEmail(db: ServerDatabase, email: string): Promise<AccountUser> {
  const validEmail = parseInput(emailSchema.label('email'), email);
  const account = await findAccount(db, 'email', toCredentialEmail(validEmail));
  if (!account) throw new AppError('notFound', `No account has the e-mail address ${validEmail}`);
  return account.user;
}
