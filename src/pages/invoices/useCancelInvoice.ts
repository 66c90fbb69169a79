import { StackActions, useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import { writeDocuments } from '../../services/documents/documentTransaction';
import { cancelInvoice, correctInvoice } from '../../services/invoices/cancelInvoice';
import type { PaymentInput } from '../../services/payments/payments';

export interface CancellationRequest {
  propertyId: string;
  invoiceId: string;
  /** A correction opens the draft of a replacement. */
  kind: 'cancellation' | 'correction';
}

/** Returns a function that cancels an invoice, and opens the cancellation or the new draft by `stackAction`. */
export function useCancelInvoice(
  stackAction: 'push' | 'replace',
): (request: CancellationRequest, refund: PaymentInput | null) => Promise<void> {
  const session = useSession();
  const navigation = useNavigation();
  const openScreen = StackActions[stackAction];
  return async ({ propertyId, invoiceId, kind }, refund) => {
    const writeInvoice = kind === 'correction' ? correctInvoice : cancelInvoice;
    const { id } = await writeDocuments(session, (transaction) =>
      writeInvoice(transaction, invoiceId, refund),
    );
    navigation.dispatch(
      kind === 'correction'
        ? openScreen('InvoiceEditor', { propertyId, invoiceId: id })
        : openScreen('DocumentViewer', { entity: 'invoice', recordId: id }),
    );
  };
}
