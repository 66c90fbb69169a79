import type { AccountUser } from '../../src/domain/account/account';
import {
  newUserSchema,
  type MailLanguage,
  type NewUser,
} from '../../src/domain/account/accountSchemas';
import { AppError } from '../../src/domain/errors/appError';
import type { ServerDatabase } from '../database/database';
import { parseInput } from '../http/validation';
import { requireMailer } from '../mail/mailer';
import { writeToDistrict, type DistrictWriter } from '../sync/districtWriter';
import { consumeAccountCode, issueAccountCode } from './accountCodes';
import { INVITATION_TEMPLATES } from './accountMail';
import { findAccount } from './accounts';
import type { AuthContext } from './authContext';
import { toCredentialEmail } from './credentialEmail';
import { requireMaster, type Principal } from './principal';
import { countAttempt } from './rateLimit';
import { getDistrictUser, insertUser, revokeAccount, writeAsMaster } from './users';

interface Invitation extends NewUser {
  language: MailLanguage;
  /** The address that the invited user enters in the app. */
  serverUrl: string;
}

/** Adds the user and e-mails them a code. Inviting them again, by the same name, sends another. */
export async function inviteUser(
  context: AuthContext,
  master: Principal,
  { language, serverUrl, ...input }: Invitation,
  ipAddress: string,
): Promise<AccountUser> {
  requireMaster(master);
  requireMailer(context.mailer);
  const newUser = parseInput(newUserSchema, input);
  await countAttempt(context, { action: 'invitation', account: master.userId, ipAddress });
  const user = await writeAsMaster(context, master, (writer) =>
    saveInvitedUser(writer, master.districtId, newUser),
  );
  const { districtName } = await context.db
    .selectFrom('district')
    .select('name as districtName')
    .where('id', '=', master.districtId)
    .executeTakeFirstOrThrow();
  const code = await issueAccountCode(context, user.id, 'invitation');
  const content = INVITATION_TEMPLATES[language]({ ...user, code, districtName, serverUrl });
  try {
    await context.mailer.sendMail({ to: user.email, ...content });
  } catch (error) {
    context.log.warn({ err: error }, 'Sending an invitation failed');
    // A valid code would list the user as invited.
    await consumeAccountCode(context, toCredentialEmail(user.email), code);
    throw new AppError('invitationNotSent', 'The SMTP server did not accept the invitation');
  }
  return user;
}

/** Adds the user and returns their code, for the operator to hand over. It sends no e-mail. */
export function createInvitationCode(
  context: AuthContext,
  districtId: string,
  input: NewUser,
): Promise<string> {
  const newUser = parseInput(newUserSchema, input);
  return writeToDistrict(context, districtId, { kind: 'server' }, async (writer) => {
    const user = await saveInvitedUser(writer, districtId, newUser);
    return issueAccountCode({ ...context, db: writer.db }, user.id, 'invitation');
  });
}

/**
 * Deletes the credential, which frees the address and takes the user off the team. Their record
 * stays, deactivated, because the history and offline devices may refer to it.
 */
export function withdrawInvitation(
  context: AuthContext,
  master: Principal,
  userId: string,
): Promise<void> {
  return writeAsMaster(context, master, async (writer) => {
    const { db } = writer;
    const user = await getDistrictUser(db, master.districtId, userId);
    // This also waits for a redemption that is under way.
    await db.deleteFrom('accountCode').where('userId', '=', userId).execute();
    const credential = await db
      .deleteFrom('credential')
      .where('userId', '=', userId)
      .where('passwordHash', 'is', null)
      .where('userId', 'not in', db.selectFrom('device').select('userId'))
      .returning('userId')
      .executeTakeFirst();
    if (!credential) {
      throw new AppError('invitationRedeemed', `user ${userId} has a password or a device`);
    }
    if (await hasWorkload(db, userId)) {
      throw new AppError('memberHasWork', `user ${userId} has properties or planned appointments`);
    }
    await revokeAccount(context, writer, user);
  });
}

async function hasWorkload(db: ServerDatabase, userId: string): Promise<boolean> {
  const plannedAppointments = db
    .selectFrom('appointment')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'planned');
  const record = await db
    .selectFrom('property')
    .select('id')
    .where('assignedUserId', '=', userId)
    .unionAll(plannedAppointments)
    .limit(1)
    .executeTakeFirst();
  return record !== undefined;
}

async function saveInvitedUser(
  writer: DistrictWriter,
  districtId: string,
  newUser: NewUser,
): Promise<AccountUser> {
  const account = await findAccount(writer.db, 'email', toCredentialEmail(newUser.email));
  const isAlreadyInvited = account?.user.districtId === districtId && account.passwordHash === null;
  if (!isAlreadyInvited) return insertUser(writer, districtId, newUser, null);
  const { id, name } = account.user;
  if (name.toLowerCase() !== newUser.name.toLowerCase()) {
    throw new AppError('alreadyInvited', `${newUser.email} is already invited as ${name}`, {
      name,
    });
  }
  await writer.updateRecord('user', id, { ...newUser, active: true });
  return { ...account.user, ...newUser };
}
