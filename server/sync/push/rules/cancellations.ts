import type { EntityValues } from '../../../../src/domain/entities/registry';
import type { RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';
import { flagForReview } from '../reviewFlags';

/** Two offline devices can each cancel the same invoice, and each issue a replacement. */
export async function flagRepeatedCancellation(
  push: PushContext,
  invoice: RecordState,
): Promise<void> {
  const { propertyId, cancelsInvoiceId } = invoice.values as EntityValues<'invoice'>;
  if (!cancelsInvoiceId) return;
  const cancellations = (await push.unit.cache.listPropertyStates(propertyId)).filter(
    ({ values }) => values.cancelsInvoiceId === cancelsInvoiceId,
  );
  if (cancellations.length > 1) await flagForReview(push, invoice, propertyId, 'cancelledTwice');
}
