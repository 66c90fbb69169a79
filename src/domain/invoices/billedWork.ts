import type { EntityRecord } from '../entities/registry';
import { listEffectiveRecords } from '../entities/voids';
import { listInvoicesInForce } from '../payments/invoiceAccount';
import { isStatutoryTask } from '../statutoryChecks/statutoryTasks';
import { isEntryOfVisit, type WorkEntry } from '../work/workEntries';
import type { InvoiceItem } from './invoiceTotals';

type Invoice = EntityRecord<'invoice'>;
type Occasion = Pick<Invoice, 'appointmentId' | 'serviceDate'> &
  Partial<Pick<Invoice, 'billedUnitId'>>;

/** The records of one property. */
export interface BillingRecords {
  /** Neither voids nor voided, oldest first. */
  entries: WorkEntry[];
  visits: EntityRecord<'visit'>[];
  invoices: Invoice[];
  /** With voids. */
  waivers: EntityRecord<'workWaiver'>[];
}

// The other sources record the work of outside firms, or dates from before Kehrtag.
export const BILLABLE_SOURCES: readonly WorkEntry['source'][] = [
  'visit',
  'measurement',
  'detectorLog',
];

/**
 * The firm's own work that no invoice in force bills and no waiver names, oldest first. A survey or
 * acceptance is among it only if version 1.0 recorded it, because it then has no `statutoryCheck`.
 */
export function listUnbilledWork(records: BillingRecords): WorkEntry[] {
  const settledIds = new Set([
    ...listInvoicesInForce(records.invoices).flatMap((invoice) => listBilledIds(invoice, records)),
    ...listEffectiveRecords(records.waivers).flatMap(({ workEntryIds }) => workEntryIds),
  ]);
  return records.entries.filter(
    ({ id, source }) => BILLABLE_SOURCES.includes(source) && !settledIds.has(id),
  );
}

export function listWorkEntryIds(items: readonly InvoiceItem[]): string[] {
  return items.flatMap(({ workEntryIds = [] }) => workEntryIds);
}

/** Whether the work is in the billed flat, if any, and on the service date or in the appointment. */
export function isWorkOfOccasion(
  entry: WorkEntry,
  { appointmentId, serviceDate, billedUnitId }: Occasion,
  visits: BillingRecords['visits'],
): boolean {
  if (billedUnitId && entry.unitId !== billedUnitId) return false;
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

/** Every item of a later invoice gets `workEntryIds` when it is issued. */
export function isLegacyInvoice({ items, status }: Pick<Invoice, 'items' | 'status'>): boolean {
  return status !== 'draft' && items.every(({ workEntryIds }) => workEntryIds === undefined);
}

/** The work that the invoice names, and that of its occasion for which it stands without naming it. */
export function listBilledIds(
  invoice: Invoice,
  { entries: allEntries, visits }: Pick<BillingRecords, 'entries' | 'visits'>,
): string[] {
  const { items, issuedOn, isStatutoryFee } = invoice;
  const entries = isStatutoryFee
    ? allEntries.filter(({ task }) => isStatutoryTask(task))
    : allEntries;
  // Version 1.0 named no work, and its service date was often the day of issue.
  if (isLegacyInvoice(invoice)) {
    return entries.filter(({ date }) => issuedOn !== null && date <= issuedOn).map(({ id }) => id);
  }
  const isFreeText = items.every(({ task }) => task === undefined);
  const openTasks = items
    .filter((item) => lacksEntries(item, entries))
    .flatMap(({ task }) => task ?? []);
  const unnamedEntries = entries.filter(
    (entry) =>
      (isFreeText || openTasks.includes(entry.task)) && isWorkOfOccasion(entry, invoice, visits),
  );
  return [...listWorkEntryIds(items), ...unnamedEntries.map(({ id }) => id)];
}

/** The item was billed before its work was recorded, or an entry that it names was voided. */
function lacksEntries({ workEntryIds = [] }: InvoiceItem, entries: readonly WorkEntry[]): boolean {
  const namedIds = new Set(workEntryIds);
  return namedIds.size === 0 || entries.filter(({ id }) => namedIds.has(id)).length < namedIds.size;
}
