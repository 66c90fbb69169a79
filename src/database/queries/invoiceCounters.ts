import type { Database } from '../schema';
import { findLocalValue, saveLocalValue } from './localValues';

// The trigger `invoice_keepSequence` writes these keys too.
const KEY_PREFIX = 'invoiceSequence:';

/** The highest sequence of a series that is known to be taken, or 0. */
export async function getInvoiceCounter(db: Database, seriesPrefix: string): Promise<number> {
  return (await findLocalValue<number>(db, KEY_PREFIX + seriesPrefix)) ?? 0;
}

export async function raiseInvoiceCounter(
  db: Database,
  seriesPrefix: string,
  sequence: number,
): Promise<void> {
  if (sequence > (await getInvoiceCounter(db, seriesPrefix))) {
    await saveLocalValue(db, KEY_PREFIX + seriesPrefix, sequence);
  }
}
