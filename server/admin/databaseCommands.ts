import type { NewUser } from '../../src/domain/account/accountSchemas';
import { AppError } from '../../src/domain/errors/appError';
import { INVITATION_LIFETIME_DAYS } from '../auth/accountCodes';
import { getUserByEmail } from '../auth/accounts';
import { createDistrict } from '../auth/createDistrict';
import { toCredentialEmail } from '../auth/credentialEmail';
import { createInvitationCode } from '../auth/inviteUser';
import { resetPassword } from '../auth/passwordChange';
import { changeRole } from '../auth/users';
import { readServiceConfig } from '../config';
import { openContext, type ServerContext } from '../context';
import { deleteDistrict } from '../districtDeletion/deleteDistrict';
import { checkForProblems } from '../import/describeProblem';
import type { ImportTarget } from '../import/planImport';
import { writeImport } from '../import/writeImport';
import { markDatabaseRestored } from '../sync/restore/markRestored';
import { checkFilesDirectory, confirmDistrictDeletion } from './confirmDeletion';
import { readListFile } from './listFile';
import { readPassword } from './readPassword';

interface DistrictOptions {
  name: string;
  masterName: string;
  email: string;
}

export function runCreateDistrict({ name, masterName, email }: DistrictOptions): Promise<void> {
  return runWithContext(async (context) => {
    const { master } = await createDistrict(context, {
      name: name.trim(),
      master: { name: masterName, email, password: await readPassword() },
    });
    console.log(`Created the district "${name}". ${master.name} signs in as ${master.email}.`);
  });
}

export function runDeleteDistrict({ email }: { email: string }): Promise<void> {
  return runWithContext(async (context) => {
    const { districtId } = await getUserByEmail(context.db, email);
    await checkFilesDirectory(context);
    const name = await confirmDistrictDeletion(context.db, districtId);
    await deleteDistrict(context, districtId);
    console.log(`Deleted the district "${name}". Its devices erase their data when they connect.`);
  });
}

export function runResetPassword({ email }: { email: string }): Promise<void> {
  return runWithContext(async (context) => {
    await resetPassword(context, email, await readPassword());
    console.log(`Set the password of ${email} and signed their devices out.`);
  });
}

export function runInvite({
  colleague,
  ...newUser
}: NewUser & { colleague: string }): Promise<void> {
  return runWithContext(async (context) => {
    const { districtId } = await getUserByEmail(context.db, colleague);
    const code = await createInvitationCode(context, districtId, newUser);
    console.log(
      `The invitation code of ${newUser.email} is ${code}. It is valid for ${INVITATION_LIFETIME_DAYS} days.`,
    );
  });
}

export function runSetRole({ email, role }: Pick<NewUser, 'email' | 'role'>): Promise<void> {
  return runWithContext(async (context) => {
    await changeRole(context, await getUserByEmail(context.db, email), role);
    console.log(`${email} has the role ${role}.`);
  });
}

export function runMarkRestored(): Promise<void> {
  return runWithContext(async (context) => {
    const { emailsWithoutPassword } = await markDatabaseRestored(context);
    console.log(
      'Marked the database as restored. Users sign in again, and their devices resend what it lacks. Office keys and calendar feeds must be created again.',
    );
    for (const email of emailsWithoutPassword) {
      console.log(`${email} set a password after the backup, and needs a new one.`);
    }
  });
}

export async function runImport(filePath: string, masterEmail: string | undefined): Promise<void> {
  const { properties, problems } = await readListFile(filePath);
  checkForProblems(problems);
  await runWithContext(async (context) => {
    const target = await findImportTarget(context, masterEmail);
    console.table(await writeImport(context, target, properties));
  });
}

async function findImportTarget(
  { db }: ServerContext,
  masterEmail: string | undefined,
): Promise<ImportTarget> {
  let query = db
    .selectFrom('user')
    .select(['districtId', 'id as masterId'])
    .where('role', '=', 'master')
    .where('active', '=', true);
  if (masterEmail) {
    const email = toCredentialEmail(masterEmail.trim().toLowerCase());
    const userIds = db.selectFrom('credential').select('userId').where('email', '=', email);
    query = query.where('id', 'in', userIds);
  }
  const [target, otherTarget] = await query.limit(2).execute();
  if (otherTarget) {
    throw new AppError('masterAmbiguous', 'The server has several masters. Name one with --email.');
  }
  if (target) return target;
  throw new AppError(
    'notFound',
    masterEmail
      ? `No active master has the e-mail address ${masterEmail}`
      : 'The server has no master. Run create-district first.',
  );
}

async function runWithContext(work: (context: ServerContext) => Promise<void>): Promise<void> {
  const { DATABASE_URL, FILES_DIR } = process.env;
  const config = readServiceConfig({ DATABASE_URL, FILES_DIR });
  const context = await openContext(config, console);
  try {
    await work(context);
  } finally {
    await context.close();
  }
}
