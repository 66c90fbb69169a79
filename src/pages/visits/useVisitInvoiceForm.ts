import isEqual from 'fast-deep-equal';
import { useEffect, useMemo, useRef } from 'react';
import type { EntityRecord } from '../../domain/entities/registry';
import { buildItemsForWork } from '../../domain/invoices/invoiceDraft';
import type { MeasuredWork } from '../../domain/invoices/workQuantities';
import type { FormDraft } from '../../services/drafts/formDraft';
import { useDocumentForm, type DocumentForm } from '../documents/useDocumentForm';
import { invoiceSchema, type InvoiceValues } from '../invoices/invoiceSchema';
import type { LoadedInvoiceDraft } from '../invoices/useInvoiceDraft';

/** The invoice form of a visit. Its items follow `billedWork`, unless the user has edited or stored them. */
export function useVisitInvoiceForm(
  { identity, formDraft: draft }: LoadedInvoiceDraft,
  priceList: EntityRecord<'priceItem'>[],
  billedWork: MeasuredWork[],
): DocumentForm<InvoiceValues> {
  const proposedItems = useRef<InvoiceValues['items']>(null);
  // Proposed items are not input. In the draft, they would outlive a visit that is abandoned.
  const inputDraft = useMemo<FormDraft<InvoiceValues>>(
    () => ({
      ...draft,
      save(values) {
        const isProposal = isEqual(values.items, proposedItems.current);
        return draft.save(isProposal ? { ...values, items: draft.baseValues.items } : values);
      },
    }),
    [draft],
  );
  const invoiceForm = useDocumentForm(inputDraft, invoiceSchema);
  const { values, setFieldValue } = invoiceForm.form;

  useEffect(() => {
    if (identity.id) return;
    const previousItems = proposedItems.current ?? draft.baseValues.items;
    const billedItems = buildItemsForWork(billedWork, priceList);
    if (!isEqual(values.items, previousItems) || isEqual(billedItems, previousItems)) return;
    proposedItems.current = billedItems;
    void setFieldValue('items', billedItems);
  }, [identity.id, draft, billedWork, values.items, priceList, setFieldValue]);

  return invoiceForm;
}
