import type { AccountUser } from '../../src/domain/accounts/account';
import type { ServerDatabase } from '../database/database';

interface Account {
  user: AccountUser;
  isActive: boolean;
  passwordHash: string | null;
}

/** An `email` must be in lower case. */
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
