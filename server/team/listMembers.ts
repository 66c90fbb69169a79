import type { MemberStatus, TeamMember } from '../../src/domain/district/team';
import { listDevices } from '../auth/devices';
import type { DatabaseContext } from '../database/database';

/** Ordered by name, with the deactivated members last. */
export async function listMembers(
  context: DatabaseContext,
  districtId: string,
): Promise<TeamMember[]> {
  const devices = await listDevices(context, districtId);
  const users = await context.db
    .selectFrom('user')
    .innerJoin('credential', 'credential.userId', 'user.id')
    .select(['user.id', 'user.name', 'user.email', 'user.role', 'user.active'])
    .select((builder) => [
      builder('credential.passwordHash', 'is not', null).$castTo<boolean>().as('hasPassword'),
      builder
        .selectFrom('accountCode')
        .select(({ fn }) => fn.max('expiresAt').as('expiresAt'))
        .whereRef('accountCode.userId', '=', 'user.id')
        .where('expiresAt', '>', context.getNow())
        .as('codeExpiresAt'),
    ])
    .where('user.districtId', '=', districtId)
    .orderBy('user.active', 'desc')
    .orderBy('user.name')
    .execute();

  return users.map(({ active, hasPassword, codeExpiresAt, ...user }) => {
    const status = getMemberStatus(active, hasPassword, codeExpiresAt !== null);
    return {
      ...user,
      status,
      invitationExpiresAt: status === 'invited' ? (codeExpiresAt?.toISOString() ?? null) : null,
      devices: devices.filter(({ userId }) => userId === user.id),
    };
  });
}

function getMemberStatus(isActive: boolean, hasPassword: boolean, hasCode: boolean): MemberStatus {
  if (!isActive) return 'deactivated';
  if (hasPassword) return 'active';
  return hasCode ? 'invited' : 'invitationRequired';
}
