import { recipientSchema, type Issuer } from '../../domain/documents/parties';
import type { InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import { useFirm } from '../../hooks/useFirm';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import type { FormDraft } from '../../services/drafts/formDraft';
import { proposeInvoice } from '../../services/invoices/invoiceDrafts';
import type { InvoiceValues } from './invoiceSchema';

export interface LoadedInvoiceDraft {
  identity: Pick<InvoiceDraft, 'id' | 'propertyId' | 'appointmentId'>;
  issuer: Issuer;
  formDraft: FormDraft<InvoiceValues>;
}

interface InvoiceDraftRequest {
  propertyId: string;
  appointmentId?: string;
  invoiceId?: string;
}

function toValues(
  { recipient, items, taxRate, paidCash, serviceDate, notes }: InvoiceDraft,
  today: string,
): InvoiceValues {
  return {
    recipient: recipient ?? recipientSchema.getDefault(),
    serviceDate: serviceDate ?? today,
    items,
    taxRate,
    paidCash,
    notes,
  };
}

/** The stored draft or a prefilled new one, with any unsaved input; undefined while it loads. */
export function useInvoiceDraft({
  propertyId,
  appointmentId,
  invoiceId,
}: InvoiceDraftRequest): LoadedInvoiceDraft | undefined {
  const { districtId } = useSession().user;
  const today = useToday();
  const firm = useFirm();
  const storedDraft = useRecord('invoice', invoiceId);
  const proposal = useRetainedLocalQuery(proposeInvoice, {
    districtId,
    propertyId,
    appointmentId,
    today,
  });
  const loadedDraft = storedDraft === null ? proposal : storedDraft;
  // A retained proposal may still be the previous property's.
  const source = loadedDraft?.propertyId === propertyId ? loadedDraft : undefined;
  const formDraft = useFormDraft(
    `invoice:${invoiceId ?? `new:${propertyId}`}`,
    source && toValues(source, today),
    storedDraft,
  );

  if (!firm || !source || !formDraft) return undefined;
  return {
    identity: { id: invoiceId, propertyId, appointmentId: source.appointmentId },
    issuer: firm.issuer,
    formDraft,
  };
}
