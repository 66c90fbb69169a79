import isEqual from 'fast-deep-equal';
import { useEffect, useRef } from 'react';
import { listPriceItems } from '../../database/queries/invoices';
import { buildItemsForTasks } from '../../domain/invoices/invoiceDraft';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { DocumentForm } from '../documents/useDocumentForm';
import type { InvoiceValues } from '../invoices/invoiceSchema';

/** Makes the items proposed for `plannedTasks` follow `billedTasks`, until the user edits them. */
export function useTaskItems(
  { values: { items }, setFieldValue }: DocumentForm<InvoiceValues>['form'],
  plannedTasks: readonly string[],
  billedTasks: readonly string[],
): void {
  const priceList = useLocalQuery(listPriceItems);
  const previousTasks = useRef(plannedTasks);

  useEffect(() => {
    if (!priceList || isEqual(billedTasks, previousTasks.current)) return;
    const isEdited = !isEqual(items, buildItemsForTasks(previousTasks.current, priceList));
    previousTasks.current = billedTasks;
    if (!isEdited) void setFieldValue('items', buildItemsForTasks(billedTasks, priceList));
  }, [billedTasks, items, priceList, setFieldValue]);
}
