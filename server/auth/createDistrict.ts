import { randomUUID } from 'node:crypto';
import type { AccountUser } from '../../src/domain/account/account';
import { writeToDistrict } from '../sync/districtWriter';
import type { AuthContext } from './authContext';
import { hashNewPassword } from './passwords';
import { insertUser } from './users';

interface NewDistrict {
  id?: string;
  name: string;
  master: { email: string; name: string; password: string };
}

/** Creates a district with its first master, or neither. */
export async function createDistrict(
  context: AuthContext,
  { id: districtId = randomUUID(), name, master: { password, ...newMaster } }: NewDistrict,
): Promise<{ districtId: string; master: AccountUser }> {
  const passwordHash = await hashNewPassword(password, context.passwordCost);
  const master = await writeToDistrict(context, districtId, { kind: 'server' }, async (writer) => {
    await writer.createRecord('district', { id: districtId, name });
    return insertUser(writer, districtId, { ...newMaster, role: 'master' }, passwordHash);
  });
  return { districtId, master };
}
