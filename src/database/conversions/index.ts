import type { WriteContext } from '../sync/recordWriter';
import { buildDeferredIndexes } from './deferredIndexes';
import { convertLegacyWork } from './legacyWork';
import { convertPaidInvoices } from './payments';

// A conversion is the part of a migration that SQL cannot do, such as deriving ids. The migration
// inserts its name into `pendingConversion`. They run on the newest schema, in this order.
const CONVERSIONS: Record<string, (context: WriteContext, userId: string) => Promise<void>> = {
  deferredIndexes: buildDeferredIndexes,
  legacyWork: convertLegacyWork,
  payments: convertPaidInvoices,
};

/** `context.db` must be a transaction on the database of the user `userId`. */
export async function runPendingConversions(context: WriteContext, userId: string): Promise<void> {
  const pending = await context.db.deleteFrom('pendingConversion').returning('name').execute();
  for (const [name, convertData] of Object.entries(CONVERSIONS)) {
    if (pending.some((conversion) => conversion.name === name)) await convertData(context, userId);
  }
}
