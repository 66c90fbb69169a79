import * as yup from 'yup';
import type { AccountUser, DeviceSummary } from '../account/account';
import { codeRequestSchema, newUserSchema } from '../account/accountSchemas';
import { textSchema } from '../entities/schemas';

/** `invitationRequired`: the member has neither a password nor a valid code. */
export type MemberStatus = 'active' | 'invited' | 'invitationRequired' | 'deactivated';

export interface TeamMember extends Omit<AccountUser, 'districtId'> {
  status: MemberStatus;
  /** Null unless `status` is `invited`. */
  invitationExpiresAt: string | null;
  devices: DeviceSummary[];
}

export const invitationSchema = newUserSchema
  .concat(codeRequestSchema)
  .concat(yup.object({ serverUrl: textSchema.required() }));

/** The latest sync of any of the member's devices. */
export function findLastSyncTime({ devices }: TeamMember): string | undefined {
  const syncTimes = devices.flatMap(({ lastSyncedAt }) => lastSyncedAt ?? []);
  return syncTimes.sort().at(-1);
}
