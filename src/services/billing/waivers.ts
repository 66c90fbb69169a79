import { findRecord, getRecord } from '../../database/queries/records';
import type { BillingProposal } from '../../domain/billing/proposals';
import { splitIntoChunks } from '../../domain/collections/splitIntoChunks';
import { deriveVoidId } from '../../domain/entities/voids';
import type { RecordSession } from '../session/session';

const WAIVERS_PER_TRANSACTION = 100;

/** Records that the work of `proposals` is not to be billed. Each can be undone by itself. */
export async function waiveWork(
  { platform, store, user }: RecordSession,
  proposals: readonly BillingProposal[],
): Promise<void> {
  const createdAt = platform.clock.getNow().toISOString();
  const waivers = proposals.map(({ property, entries }) => ({
    propertyId: property.id,
    workEntryIds: entries.map(({ id }) => id),
    userId: user.id,
    createdAt,
  }));
  for (const chunk of splitIntoChunks(waivers, WAIVERS_PER_TRANSACTION)) {
    await store.write((writer) => writer.createRecords('workWaiver', chunk));
  }
}

export function voidWaiver(
  { platform, store, user }: RecordSession,
  waiverId: string,
): Promise<void> {
  return store.write(async (writer) => {
    const id = deriveVoidId(waiverId);
    if (await findRecord(writer.db, 'workWaiver', id)) return;
    const { propertyId, workEntryIds } = await getRecord(writer.db, 'workWaiver', waiverId);
    await writer.createRecord('workWaiver', {
      id,
      propertyId,
      workEntryIds,
      userId: user.id,
      voidsId: waiverId,
      createdAt: platform.clock.getNow().toISOString(),
    });
  });
}
