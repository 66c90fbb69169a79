import { listAssignees } from '../../database/queries/assignment';
import { findLocalValue, saveLocalValue } from '../../database/queries/localValues';
import { findRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { listInvoiceFirmDetails, listMissingFirmDetails } from '../../domain/documents/firmDetails';
import { buildIssuer } from '../../domain/documents/parties';
import type { Session } from '../session/session';

export const SETUP_STEPS = ['firm', 'import', 'invitation', 'assignment'] as const;
type SetupStep = (typeof SETUP_STEPS)[number];

const DISMISSED_KEY = 'setupDismissed';

/** Empty once the master has dismissed the set-up on this device. */
export async function listPendingSetupSteps(
  db: Database,
  districtId: string,
): Promise<SetupStep[]> {
  const isDismissed = await findLocalValue<boolean>(db, DISMISSED_KEY);
  const district = await findRecord(db, 'district', districtId);
  if (isDismissed || !district) return [];

  const users = await listAssignees(db);
  const assignees = users.filter(({ propertyCount }) => propertyCount > 0);
  const isDone: Record<SetupStep, boolean> = {
    firm: listMissingFirmDetails(buildIssuer(district), listInvoiceFirmDetails(null)).length === 0,
    import: assignees.length > 0,
    invitation: users.length > 1,
    assignment: assignees.length > 1 || assignees.some(({ role }) => role === 'employee'),
  };
  return SETUP_STEPS.filter((step) => !isDone[step]);
}

export function dismissSetup({ store }: Pick<Session, 'store'>): Promise<void> {
  return store.write(({ db }) => saveLocalValue(db, DISMISSED_KEY, true));
}
