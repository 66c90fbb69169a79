import type { UntypedValues } from '../../../../src/domain/entities/validation';
import { updateValues } from '../../write/mutations';
import type { RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';
import { flagForReview } from '../reviewFlags';
import { listSiblings } from './siblings';

/** A property has one invoice recipient. A device removes only the marks that it has seen. */
export async function unmarkOtherRecipients(
  push: PushContext,
  earlierValues: UntypedValues | null,
  contact: RecordState,
): Promise<void> {
  if (!contact.values.isInvoiceRecipient || earlierValues?.isInvoiceRecipient) return;
  for (const other of await listSiblings(push, contact, 'contact')) {
    if (!other.values.isInvoiceRecipient) continue;
    await updateValues(push.unit, other, { isInvoiceRecipient: false });
    const wasSeen = push.operations.some(
      ({ recordId, payload }) =>
        recordId === other.recordId && payload.isInvoiceRecipient === false,
    );
    if (wasSeen) continue;
    await flagForReview(push, contact, contact.values.propertyId as string, 'recipientMarkedTwice');
  }
}
