import type { EntityValues } from '../../../../src/domain/entities/registry';
import { isDeleted, type RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';
import { flagForReview } from '../reviewFlags';
import { flagImpossibleDate } from './impossibleDates';
import { enforceLimits } from './measurementLimits';
import { applyVisit } from './visits';

/** Enforces what a device cannot, because it may not have seen the other records involved. */
export async function applyRecordRules(
  push: PushContext,
  before: RecordState | null,
  after: RecordState,
): Promise<void> {
  const earlierValues = before && !isDeleted(before) ? before.values : null;
  if (after.entity === 'measurement') await enforceLimits(push, earlierValues, after);
  await flagImpossibleDate(push, earlierValues, after);
  if (earlierValues) return;
  // After a restore, what followed from a visit comes back with the copies of those records.
  if (after.entity === 'visit' && !push.unit.recovery) await applyVisit(push, after);
  if (after.entity === 'invoice') await flagRepeatedCancellation(push, after);
}

/** Two offline devices can each cancel the same invoice, and each issue a replacement. */
async function flagRepeatedCancellation(push: PushContext, invoice: RecordState): Promise<void> {
  const { propertyId, cancelsInvoiceId } = invoice.values as EntityValues<'invoice'>;
  if (!cancelsInvoiceId) return;
  const cancellations = (await push.unit.cache.listPropertyStates(propertyId)).filter(
    ({ values }) => values.cancelsInvoiceId === cancelsInvoiceId,
  );
  if (cancellations.length > 1) await flagForReview(push, invoice, propertyId, 'cancelledTwice');
}
