import isEqual from 'fast-deep-equal';
import { useEffect, useMemo, useRef } from 'react';
import { listPriceItems } from '../../database/queries/invoices';
import { buildItemsForWork } from '../../domain/invoices/invoiceDraft';
import { measureWork } from '../../domain/invoices/workQuantities';
import type { Work } from '../../domain/work/workEntries';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePropertyRecords } from '../../hooks/useRecord';
import type { FormDraft } from '../../services/drafts/formDraft';
import { useDocumentForm, type DocumentForm } from '../documents/useDocumentForm';
import { invoiceSchema, type InvoiceValues } from '../invoices/invoiceSchema';
import type { LoadedInvoiceDraft } from '../invoices/useInvoiceDraft';

/** The invoice form of a visit. Its items follow `billedWork`, unless the user has edited or stored them. */
export function useVisitInvoiceForm(
  { identity, formDraft: draft }: LoadedInvoiceDraft,
  billedWork: readonly Work[],
): DocumentForm<InvoiceValues> {
  const priceList = useLocalQuery(listPriceItems);
  const installations = usePropertyRecords('installation', identity.propertyId);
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
    if (!priceList || !installations || identity.id) return;
    const previousItems = proposedItems.current ?? draft.baseValues.items;
    const billedItems = buildItemsForWork(measureWork(billedWork, installations), priceList);
    if (!isEqual(values.items, previousItems) || isEqual(billedItems, previousItems)) return;
    proposedItems.current = billedItems;
    void setFieldValue('items', billedItems);
  }, [identity.id, draft, billedWork, values.items, priceList, installations, setFieldValue]);

  return invoiceForm;
}
