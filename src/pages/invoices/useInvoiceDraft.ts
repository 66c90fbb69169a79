import { useMemo } from 'react';
import { recipientSchema } from '../../domain/documents/parties';
import type { InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import { getChosenTaxRate, type InvoiceContext } from '../../domain/invoices/invoiceTerms';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import type { FormDraft } from '../../services/drafts/formDraft';
import { loadInvoiceContext } from '../../services/invoices/invoiceDrafts';
import { proposeInvoice } from '../../services/invoices/proposeInvoice';
import type { InvoiceValues } from './invoiceSchema';

export interface LoadedInvoiceDraft {
  identity: Pick<
    InvoiceDraft,
    'id' | 'propertyId' | 'appointmentId' | 'replacesInvoiceId' | 'isStatutoryFee' | 'billedFees'
  >;
  context: InvoiceContext;
  formDraft: FormDraft<InvoiceValues>;
}

interface InvoiceDraftRequest {
  propertyId: string;
  appointmentId?: string;
  invoiceId?: string;
  isFinishingVisit?: boolean;
  workEntryIds?: string[];
}

function toValues(draft: InvoiceDraft, { district, today }: InvoiceContext): InvoiceValues {
  const { recipient, items, paidCash, serviceDate, notes } = draft;
  return {
    recipient: recipient ?? recipientSchema.getDefault(),
    serviceDate: serviceDate ?? today,
    items,
    taxRate: getChosenTaxRate(draft, district),
    paidCash,
    notes,
  };
}

/** The stored draft or a prefilled new one, with any unsaved input; undefined while it loads. */
export function useInvoiceDraft({
  invoiceId,
  ...origin
}: InvoiceDraftRequest): LoadedInvoiceDraft | undefined {
  const { propertyId, workEntryIds } = origin;
  const { districtId } = useSession().user;
  const today = useToday();
  const storedDraft = useRecord('invoice', invoiceId);
  const proposal = useRetainedLocalQuery(proposeInvoice, { ...origin, districtId, today });
  const loadedDraft = storedDraft === null ? proposal : storedDraft;
  // A retained proposal may still be the previous property's.
  const isLoaded = loadedDraft?.propertyId === propertyId;
  const draftKey = `invoice:${invoiceId ?? `new:${workEntryIds?.[0] ?? propertyId}`}`;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- A sync must not change what an open form bills.
  const source = useMemo(() => (isLoaded ? loadedDraft : undefined), [draftKey, isLoaded]);
  const replacesInvoiceId = source?.replacesInvoiceId;
  // Retained, so that the form stays mounted when the day changes.
  const context = useRetainedLocalQuery(
    loadInvoiceContext,
    { districtId, today },
    { propertyId, replacesInvoiceId },
  );
  const formDraft = useFormDraft(
    draftKey,
    source && context && toValues(source, context),
    storedDraft,
  );

  if (!source || !context || !formDraft) return undefined;
  const { appointmentId, isStatutoryFee, billedFees } = source;
  return {
    identity: {
      id: invoiceId,
      propertyId,
      appointmentId,
      replacesInvoiceId,
      isStatutoryFee,
      billedFees,
    },
    context,
    formDraft,
  };
}
