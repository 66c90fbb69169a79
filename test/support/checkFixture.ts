import { listPropertyRecords } from '../../src/database/queries/records';
import { toLocalDate } from '../../src/domain/dates/calendarDate';
import type { CheckDraft } from '../../src/domain/statutoryChecks/checkFindings';
import type { DocumentSession } from '../../src/services/documents/documentTransaction';

/** Today's survey of all the property's installations, without findings. */
export async function buildCheckDraft(
  { store, platform }: Pick<DocumentSession, 'store' | 'platform'>,
  propertyId: string,
  changes: Partial<CheckDraft> = {},
): Promise<CheckDraft> {
  const installations = await listPropertyRecords(store.db, 'installation', propertyId);
  return {
    propertyId,
    kind: 'survey',
    date: toLocalDate(platform.clock.getNow()),
    checkedIds: installations.map(({ id }) => id).sort(),
    moistures: {},
    banReasons: {},
    ...changes,
  };
}
