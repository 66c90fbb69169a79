import isEqual from 'fast-deep-equal';
import { useEffect, useMemo, useRef } from 'react';
import { listPriceItems } from '../../database/queries/invoices';
import { buildItemsForTasks } from '../../domain/invoices/invoiceDraft';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { FormDraft } from '../../services/drafts/formDraft';
import { useDocumentForm, type DocumentForm } from '../documents/useDocumentForm';
import { invoiceSchema, type InvoiceValues } from '../invoices/invoiceSchema';

/** The invoice form of a visit. Its items follow `billedTasks` until the user edits them. */
export function useVisitInvoiceForm(
  draft: FormDraft<InvoiceValues>,
  plannedTasks: readonly string[],
  billedTasks: readonly string[],
): DocumentForm<InvoiceValues> {
  const priceList = useLocalQuery(listPriceItems);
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
    if (!priceList) return;
    const previousItems = proposedItems.current ?? buildItemsForTasks(plannedTasks, priceList);
    const billedItems = buildItemsForTasks(billedTasks, priceList);
    if (!isEqual(values.items, previousItems) || isEqual(billedItems, previousItems)) return;
    proposedItems.current = billedItems;
    void setFieldValue('items', billedItems);
  }, [plannedTasks, billedTasks, values.items, priceList, setFieldValue]);

  return invoiceForm;
}
