import { isDeleted, type RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';
import { flagDuplicateProperty } from './duplicateProperties';
import { flagImpossibleDate } from './impossibleDates';
import { applyInvoiceRules } from './invoices';
import { enforceLimits } from './measurementLimits';
import { applyPaymentRules } from './payments';
import { applyVisit } from './visits';

/** Enforces what a device cannot, because it may not have seen the other records involved. */
export async function applyRecordRules(
  push: PushContext,
  before: RecordState | null,
  after: RecordState,
): Promise<void> {
  const earlierValues = before && !isDeleted(before) ? before.values : null;
  if (after.entity === 'property' && !push.unit.recovery) {
    await flagDuplicateProperty(push, earlierValues, after);
  }
  if (after.entity === 'measurement') await enforceLimits(push, earlierValues, after);
  await flagImpossibleDate(push, earlierValues, after);
  if (after.entity === 'invoice') await applyInvoiceRules(push, earlierValues, after);
  if (earlierValues) return;
  // After a restore, what followed from a visit comes back with the copies of those records.
  if (after.entity === 'visit' && !push.unit.recovery) await applyVisit(push, after);
  if (after.entity === 'payment') await applyPaymentRules(push, after);
}
