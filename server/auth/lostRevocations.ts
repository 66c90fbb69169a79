import { hasErrorCode } from '../../src/domain/errors/appError';
import { deleteDistrict } from '../districtDeletion/deleteDistrict';
import { writeToDistrict } from '../sync/districtWriter';
import { findAccount } from './accounts';
import type { AuthContext } from './authContext';
import { markDeviceRevoked } from './devices';
import { replayRevocationLog, type Revocation } from './revocationLog';

/** Revokes again what was revoked after the backup. Returns the users who need a new password. */
export async function repeatLostRevocations(context: AuthContext): Promise<string[]> {
  const emails = new Set<string>();
  await replayRevocationLog(context, async (revocation) => {
    const { kind, districtId, subjectId } = revocation;
    if (kind === 'device') return repeatDeviceRevocation(context, revocation);
    if (kind === 'district') return repeatDistrictDeletion(context, districtId);
    const account = await findAccount(context.db, 'userId', subjectId);
    if (account?.user.districtId !== districtId) return;
    await repeatUserRevocation(context, revocation);
    if (kind === 'password') emails.add(account.user.email);
  });
  return [...emails];
}

function repeatUserRevocation(
  context: AuthContext,
  { kind, districtId, subjectId: userId }: Revocation,
): Promise<unknown> {
  return writeToDistrict<unknown>(context, districtId, { kind: 'server' }, (writer) => {
    if (kind === 'account') return writer.updateRecord('user', userId, { active: false });
    if (kind === 'masterRole') return writer.changeRole(userId, 'employee');
    return writer.db
      .updateTable('credential')
      .set({ passwordHash: null })
      .where('userId', '=', userId)
      .execute();
  });
}

async function repeatDeviceRevocation(
  context: AuthContext,
  { districtId, subjectId }: Revocation,
): Promise<void> {
  try {
    await markDeviceRevoked(context, districtId, subjectId);
  } catch (error) {
    // The device first signed in after the backup.
    if (!hasErrorCode(error, 'notFound')) throw error;
  }
}

async function repeatDistrictDeletion(context: AuthContext, districtId: string): Promise<void> {
  const query = context.db.selectFrom('district').select('id').where('id', '=', districtId);
  if (await query.executeTakeFirst()) await deleteDistrict(context, districtId);
}
