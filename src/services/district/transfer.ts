import { planTransfer } from '../../database/queries/transfers';
import type { TransferScope } from '../../domain/district/transfer';
import type { Session } from '../session/session';

/** One transaction, so that the changes are pushed together and notify each user once. */
export function transferWork(
  { store }: Pick<Session, 'store'>,
  scope: TransferScope,
  recipientId: string,
): Promise<void> {
  return store.write(async (writer) => {
    const { propertyIds, appointmentIds } = await planTransfer(writer.db, scope, recipientId);
    await writer.updateRecords('property', propertyIds, { assignedUserId: recipientId });
    await writer.updateRecords('appointment', appointmentIds, { userId: recipientId });
  });
}
