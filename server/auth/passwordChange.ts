import { emailSchema, type PasswordChange } from '../../src/domain/accounts/accountSchemas';
import { AppError } from '../../src/domain/errors/appError';
import type { ServerContext } from '../context';
import type { ServerDatabase } from '../database/database';
import { parseInput } from '../http/validation';
import { findAccount } from './accounts';
import { hashNewPassword, verifyPassword } from './passwords';
import type { Principal } from './principal';
import { limitFailedAttempts } from './rateLimit';
import { signOutUser } from './tokens';

/** Signs the user's other devices out. */
export async function changePassword(
  context: ServerContext,
  { userId, deviceId }: Principal,
  { currentPassword, newPassword }: PasswordChange,
  ipAddress: string,
): Promise<void> {
  const { passwordCost } = context;
  const attempt = { action: 'password', account: userId, ipAddress } as const;
  await limitFailedAttempts(context, attempt, async () => {
    const account = await findAccount(context.db, 'userId', userId);
    if (!(await verifyPassword(currentPassword, account?.passwordHash, passwordCost))) {
      throw new AppError('wrongPassword', 'currentPassword is wrong');
    }
  });
  const passwordHash = await hashNewPassword(newPassword, passwordCost);
  await context.db.transaction().execute((db) => storePassword(db, userId, passwordHash, deviceId));
}

/** Sets a password for the operator, without a code, and signs all the user's devices out. */
export async function resetPassword(
  context: ServerContext,
  email: string,
  password: string,
): Promise<void> {
  const validEmail = parseInput(emailSchema.label('email'), email);
  const account = await findAccount(context.db, 'email', validEmail);
  if (!account) throw new AppError('notFound', `No account has the e-mail address ${validEmail}`);
  const passwordHash = await hashNewPassword(password, context.passwordCost);
  await context.db.transaction().execute((db) => storePassword(db, account.user.id, passwordHash));
}

/** Also voids the user's codes, and all tokens but those of `keptDeviceId`. `db` is a transaction. */
export async function storePassword(
  db: ServerDatabase,
  userId: string,
  passwordHash: string,
  keptDeviceId?: string,
): Promise<void> {
  await db.updateTable('credential').set({ passwordHash }).where('userId', '=', userId).execute();
  await db.deleteFrom('accountCode').where('userId', '=', userId).execute();
  await signOutUser(db, userId, keptDeviceId);
}
