import type { AccountUser, LoginResponse } from '../../src/domain/account/account';
import type { CodeRedemption, DeviceClaim, Login } from '../../src/domain/account/accountSchemas';
import { AppError } from '../../src/domain/errors/appError';
import type { DatabaseContext } from '../database/database';
import { consumeAccountCode } from './accountCodes';
import { findAccount } from './accounts';
import type { AuthContext } from './authContext';
import { toCredentialEmail } from './credentialEmail';
import { registerDevice } from './devices';
import { storePassword } from './passwordChange';
import { hashNewPassword, verifyPassword } from './passwords';
import { limitFailedAttempts } from './rateLimit';
import { issueTokens } from './tokens';

export function logInWithPassword(
  context: AuthContext,
  { email, password, ...claim }: Login & DeviceClaim,
  ipAddress: string,
): Promise<LoginResponse> {
  const credentialEmail = toCredentialEmail(email);
  const attempt = { action: 'password', account: credentialEmail, ipAddress } as const;
  return limitFailedAttempts(context, attempt, async () => {
    const account = await findAccount(context.db, 'email', credentialEmail);
    const isCorrect = await verifyPassword(password, account?.passwordHash, context.passwordCost);
    if (!account || !isCorrect) throw createCredentialsError();
    return context.db.transaction().execute(async (db) => {
      // The password can have been changed while it was being verified.
      await db
        .selectFrom('credential')
        .select('userId')
        .where('userId', '=', account.user.id)
        .where('passwordHash', '=', account.passwordHash)
        .forUpdate()
        .executeTakeFirstOrThrow(() => createCredentialsError());
      return startSession({ ...context, db }, account.user.id, claim);
    });
  });
}

/** Redeems an invitation or reset code: sets the password and signs the device in. */
export function logInWithCode(
  context: AuthContext,
  { email, code, password, ...claim }: CodeRedemption & DeviceClaim,
  ipAddress: string,
): Promise<LoginResponse> {
  const credentialEmail = toCredentialEmail(email);
  const attempt = { action: 'code', account: credentialEmail, ipAddress } as const;
  return limitFailedAttempts(context, attempt, async () => {
    const passwordHash = await hashNewPassword(password, context.passwordCost);
    return context.db.transaction().execute(async (db) => {
      const userId = await consumeAccountCode({ ...context, db }, credentialEmail, code);
      await storePassword({ ...context, db }, userId, passwordHash);
      return startSession({ ...context, db }, userId, claim);
    });
  });
}

async function startSession(
  context: DatabaseContext,
  userId: string,
  claim: DeviceClaim,
): Promise<LoginResponse> {
  const { db } = context;
  const account = await findAccount(db, 'userId', userId);
  if (!account?.isActive) throw new AppError('accountDeactivated', 'The user is deactivated');
  const device = await registerDevice(context, userId, claim);
  await db.deleteFrom('tokenPair').where('deviceId', '=', device.id).execute();
  const tokens = await issueTokens(context, device.id);
  const assignedPropertyIds = await listAssignedPropertyIds(context, account.user);
  return { ...tokens, user: { ...account.user, assignedPropertyIds }, device };
}

/** With the properties that the user has on loan. */
async function listAssignedPropertyIds(
  { db, getNow }: DatabaseContext,
  user: AccountUser,
): Promise<string[]> {
  const borrowedIds = db
    .selectFrom('loan')
    .select('propertyId')
    .where('userId', '=', user.id)
    .where((loan) => loan('endsAt', 'is', null).or('endsAt', '>', getNow()));
  const properties = await db
    .selectFrom('property')
    .select('id')
    .where('districtId', '=', user.districtId)
    .where((property) => property('assignedUserId', '=', user.id).or('id', 'in', borrowedIds))
    .execute();
  return properties.map(({ id }) => id);
}

function createCredentialsError(): AppError {
  return new AppError('invalidCredentials', 'The e-mail address or the password is wrong');
}
