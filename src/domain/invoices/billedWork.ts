import type { EntityRecord } from '../entities/registry';
import { listInvoicesInForce } from '../payments/invoiceAccount';
import { isEntryOfVisit, type WorkEntry } from '../work/workEntries';
import type { InvoiceItem } from './invoiceTotals';

type Invoice = EntityRecord<'invoice'>;
type Occasion = Pick<Invoice, 'appointmentId' | 'serviceDate'>;

/** The records of one property. */
export interface BillingRecords {
  /** Neither voids nor voided, oldest first. */
  entries: WorkEntry[];
  visits: EntityRecord<'visit'>[];
  invoices: Invoice[];
}

// The other sources record the work of outside firms, or dates from before Kehrtag.
const BILLABLE_SOURCES: readonly WorkEntry['source'][] = ['visit', 'measurement', 'detectorLog'];

/** The firm's own work that no invoice in force bills, oldest first. */
export function listUnbilledWork({ entries, visits, invoices }: BillingRecords): WorkEntry[] {
  const invoicesInForce = listInvoicesInForce(invoices);
  const namedIds = new Set(invoicesInForce.flatMap(({ items }) => listWorkEntryIds(items)));
  return entries.filter(
    (entry) =>
      BILLABLE_SOURCES.includes(entry.source) &&
      !namedIds.has(entry.id) &&
      !invoicesInForce.some((invoice) => billsUnnamedEntry(invoice, entry, visits)),
  );
}

export function listWorkEntryIds(items: readonly InvoiceItem[]): string[] {
  return items.flatMap(({ workEntryIds = [] }) => workEntryIds);
}

/** Whether the work was done on the service date, or in a visit of the appointment. */
export function isWorkOfOccasion(
  entry: WorkEntry,
  { appointmentId, serviceDate }: Occasion,
  visits: BillingRecords['visits'],
): boolean {
  if (entry.date === serviceDate) return true;
  if (appointmentId === null) return false;
  return visits.some(
    (visit) => visit.appointmentId === appointmentId && isEntryOfVisit(entry, visit),
  );
}

/** Makes each item that names no work yet name those of `entries` that have its task. */
export function linkItemsToWork(
  items: readonly InvoiceItem[],
  entries: readonly WorkEntry[],
): InvoiceItem[] {
  return items.map((item) => {
    if (item.workEntryIds?.length) return item;
    const workEntryIds = entries.filter(({ task }) => task === item.task).map(({ id }) => id);
    return { ...item, workEntryIds };
  });
}

function billsUnnamedEntry(
  invoice: Invoice,
  entry: WorkEntry,
  visits: BillingRecords['visits'],
): boolean {
  const { items, issuedOn } = invoice;
  // Version 1.0 named no work, and its service date was often the day of issue.
  if (items.every(({ workEntryIds }) => workEntryIds === undefined)) {
    return issuedOn !== null && entry.date <= issuedOn;
  }
  const isFreeText = items.every(({ task }) => task === undefined);
  const wasBilledInAdvance = items.some(
    ({ task, workEntryIds }) => task === entry.task && !workEntryIds?.length,
  );
  return (isFreeText || wasBilledInAdvance) && isWorkOfOccasion(entry, invoice, visits);
}
