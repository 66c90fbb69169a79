import type { PasswordChange } from '../../src/domain/account/accountSchemas';
import { AppError } from '../../src/domain/errors/appError';
import { findAccount, getUserByEmail } from './accounts';
import type { AuthContext } from './authContext';
import { hashNewPassword, verifyPassword } from './passwords';
import type { Principal } from './principal';
import { limitFailedAttempts } from './rateLimit';
import { logRevocation, type RevocationContext } from './revocationLog';
import { signOutUser } from './tokens';

/** Signs the user's other devices out. */
export async function changePassword(
  context: AuthContext,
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
  await context.db
    .transaction()
    .execute((db) => storePassword({ ...context, db }, userId, passwordHash, deviceId));
}

/** Sets a password for the operator, without a code, and signs all the user's devices out. */
export async function resetPassword(
  context: AuthContext,
  email: string,
  password: string,
): Promise<void> {
  const user = await getUserByEmail(context.db, email);
  const passwordHash = await hashNewPassword(password, context.passwordCost);
  await context.db
    .transaction()
    .execute((db) => storePassword({ ...context, db }, user.id, passwordHash));
}

/** Also voids the user's codes, and all tokens but those of `keptDeviceId`. `db` is a transaction. */
export async function storePassword(
  context: RevocationContext,
  userId: string,
  passwordHash: string,
  keptDeviceId?: string,
): Promise<void> {
  const { db } = context;
  await db.updateTable('credential').set({ passwordHash }).where('userId', '=', userId).execute();
  await db.deleteFrom('accountCode').where('userId', '=', userId).execute();
  await signOutUser(db, userId, keptDeviceId);
  const { districtId } = await db
    .selectFrom('user')
    .select('districtId')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await logRevocation(context, { kind: 'password', districtId, subjectId: userId });
}
