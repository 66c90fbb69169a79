import type { AccountUser } from '../../src/domain/account/account';
import { newUserSchema, type NewUser } from '../../src/domain/account/accountSchemas';
import type { UserRole } from '../../src/domain/entities/user';
import { AppError } from '../../src/domain/errors/appError';
import type { ServerDatabase } from '../database/database';
import { parseInput } from '../http/validation';
import { writeToDistrict, type DistrictWriter } from '../sync/districtWriter';
import { findAccount } from './accounts';
import type { AuthContext } from './authContext';
import { toCredentialEmail } from './credentialEmail';
import { allocateUserId } from './numbering';
import { hashNewPassword } from './passwords';
import { requireMaster, type Principal } from './principal';
import { logRevocation } from './revocationLog';
import { signOutUser } from './tokens';

/** Adds a user who can sign in at once, without an invitation. */
export async function createUser(
  context: AuthContext,
  districtId: string,
  { password, ...newUser }: NewUser & { password: string },
): Promise<AccountUser> {
  const passwordHash = await hashNewPassword(password, context.passwordCost);
  return writeToDistrict(context, districtId, { kind: 'server' }, (writer) =>
    insertUser(writer, districtId, newUser, passwordHash),
  );
}

export async function insertUser(
  writer: DistrictWriter,
  districtId: string,
  newUser: NewUser,
  passwordHash: string | null,
): Promise<AccountUser> {
  const values = parseInput(newUserSchema, newUser);
  const user = { ...values, id: await allocateUserId(writer.db), districtId };
  const credential = await writer.db
    .insertInto('credential')
    .values({ userId: user.id, email: toCredentialEmail(user.email), passwordHash })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (!credential) throw new AppError('emailTaken', `${user.email} already has an account`);
  await writer.createRecord('user', user);
  return user;
}

/** The user's requests and open long polls fail at once, and their devices erase their data. */
export function deactivateUser(
  context: AuthContext,
  master: Principal,
  userId: string,
): Promise<void> {
  return writeAsMaster(context, master, async (writer) => {
    const user = await getDistrictUser(writer.db, master.districtId, userId);
    await requireAnotherMaster(writer.db, user);
    await revokeAccount(context, writer, user);
  });
}

export async function revokeAccount(
  context: AuthContext,
  writer: DistrictWriter,
  { id: userId, districtId }: AccountUser,
): Promise<void> {
  const { db } = writer;
  await writer.updateRecord('user', userId, { active: false });
  await db.deleteFrom('accountCode').where('userId', '=', userId).execute();
  await signOutUser(db, userId);
  await logRevocation({ ...context, db }, { kind: 'account', districtId, subjectId: userId });
}

/** Signs the user out, because the app learns its role at sign-in. */
export function changeRole(
  context: AuthContext,
  { id: userId, districtId }: AccountUser,
  role: UserRole,
): Promise<void> {
  return writeToDistrict(context, districtId, { kind: 'server' }, async (writer) => {
    const { db } = writer;
    const user = await getDistrictUser(db, districtId, userId);
    if (user.role === role) return;
    if (user.role === 'master') {
      await requireAnotherMaster(db, user);
      await logRevocation(
        { ...context, db },
        { kind: 'masterRole', districtId, subjectId: userId },
      );
    }
    await writer.changeRole(userId, role);
    await signOutUser(db, userId);
  });
}

/** The user signs in again with their password. Their earlier tokens stay invalid. */
export function reactivateUser(
  context: AuthContext,
  master: Principal,
  userId: string,
): Promise<void> {
  return writeAsMaster(context, master, async (writer) => {
    await getDistrictUser(writer.db, master.districtId, userId);
    await writer.updateRecord('user', userId, { active: true });
  });
}

export function setDeputyMark(
  context: AuthContext,
  master: Principal,
  userId: string,
  isDeputy: boolean,
): Promise<void> {
  return writeAsMaster(context, master, async (writer) => {
    await getDistrictUser(writer.db, master.districtId, userId);
    await writer.updateRecord('user', userId, { isDeputy });
  });
}

export async function writeAsMaster<Result>(
  context: AuthContext,
  master: Principal,
  work: (writer: DistrictWriter) => Promise<Result>,
): Promise<Result> {
  requireMaster(master);
  const author = { kind: 'server', userId: master.userId } as const;
  return writeToDistrict(context, master.districtId, author, work);
}

export async function getDistrictUser(
  db: ServerDatabase,
  districtId: string,
  userId: string,
): Promise<AccountUser> {
  const account = await findAccount(db, 'userId', userId);
  if (account?.user.districtId !== districtId) {
    throw new AppError('notFound', `The district has no user ${userId}`);
  }
  return account.user;
}

async function requireAnotherMaster(db: ServerDatabase, user: AccountUser): Promise<void> {
  const otherMaster = await db
    .selectFrom('user')
    .innerJoin('credential', 'credential.userId', 'user.id')
    .select('user.id')
    .where('user.districtId', '=', user.districtId)
    .where('user.id', '!=', user.id)
    .where('user.role', '=', 'master')
    .where('user.active', '=', true)
    .where('credential.passwordHash', 'is not', null)
    .executeTakeFirst();
  if (!otherMaster) throw new AppError('lastMaster', 'A district needs a master who can sign in');
}
