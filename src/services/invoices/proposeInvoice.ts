import { loadAddressBook } from '../../database/queries/contacts';
import { listPriceItems, loadBillingRecords } from '../../database/queries/invoices';
import { findRecord, getRecord, listPropertyRecords } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { findAddressee, getCommonUnitId } from '../../domain/documents/addressee';
import { buildRecipient, type Recipient } from '../../domain/documents/parties';
import type { EntityRecord } from '../../domain/entities/registry';
import {
  isWorkOfOccasion,
  linkItemsToWork,
  listUnbilledWork,
  type BillingRecords,
} from '../../domain/invoices/billedWork';
import { buildItemsForWork, type InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import { groupPaymentsByInvoice, listInvoicesInForce } from '../../domain/payments/invoiceAccount';
import { listEffectivePayments } from '../../domain/payments/payments';
import {
  sumQuantitiesByTask,
  type TaskQuantity,
  type WorkEntry,
} from '../../domain/work/workEntries';

export interface DraftOrigin {
  districtId: string;
  propertyId: string;
  appointmentId?: string;
  today: string;
}

interface InvoiceOrigin extends DraftOrigin {
  /** The appointment takes place now, whatever its date. */
  isFinishingVisit?: boolean;
}

/**
 * A new invoice with the price list's items. During an appointment they are those of its tasks.
 * Otherwise they are those of the latest unbilled work, with its date and quantities.
 */
export async function proposeInvoice(
  db: Database,
  { districtId, propertyId, appointmentId, today, isFinishingVisit = false }: InvoiceOrigin,
): Promise<InvoiceDraft> {
  const district = await getRecord(db, 'district', districtId);
  const appointment = await findRecord(db, 'appointment', appointmentId);
  const records = await loadBillingRecords(db, propertyId);
  const priceList = await listPriceItems(db);
  const unbilledWork = listUnbilledWork(records);
  const isAtDoor =
    isFinishingVisit || (appointment !== null && toLocalDate(appointment.start) === today);
  const isUnderWay =
    isFinishingVisit ||
    (appointment?.status === 'planned' && (isAtDoor || unbilledWork.length === 0));

  const entries = isUnderWay
    ? unbilledWork.filter(({ date }) => date === today)
    : selectLatestWork(unbilledWork, records, appointment?.id ?? null);
  const items = isUnderWay
    ? buildItemsForWork(countPlannedWork(appointment?.tasks ?? [], entries), priceList)
    : linkItemsToWork(buildItemsForWork(sumQuantitiesByTask(entries), priceList), entries);
  const unitId = getCommonUnitId(
    isUnderWay ? (appointment?.unitIds ?? []).map((id) => ({ unitId: id })) : entries,
  );
  const addressee = findAddressee('billing', await loadAddressBook(db, propertyId), unitId);
  const recipient = buildRecipient(addressee, await getRecord(db, 'property', propertyId));
  // An invoice for earlier work is not the invoice of the next appointment.
  const isOfAppointment = isUnderWay || appointment?.status !== 'planned';
  return {
    propertyId,
    appointmentId: isOfAppointment ? (appointment?.id ?? null) : null,
    recipient,
    serviceDate: entries.at(-1)?.date ?? today,
    items,
    taxRate: district.defaultTaxRate,
    paidCash:
      isAtDoor && district.acceptsCash && (await hasLastPaidCash(db, records.invoices, recipient)),
    notes: null,
  };
}

/** The appointment's work if it has any, and otherwise that of the last day. */
function selectLatestWork(
  entries: WorkEntry[],
  { visits }: BillingRecords,
  appointmentId: string | null,
): WorkEntry[] {
  const occasion = { appointmentId, serviceDate: null };
  const appointmentEntries = entries.filter((entry) => isWorkOfOccasion(entry, occasion, visits));
  if (appointmentEntries.length > 0) return appointmentEntries;
  return entries.filter(({ date }) => date === entries.at(-1)?.date);
}

/** Each task once, unless `entries` count it already. */
function countPlannedWork(tasks: readonly string[], entries: WorkEntry[]): TaskQuantity[] {
  const recordedWork = sumQuantitiesByTask(entries);
  return tasks.map(
    (task) => recordedWork.find((work) => work.task === task) ?? { task, quantity: 1 },
  );
}

/** Whether the last of a property's `invoices` to `recipient` was paid in cash. */
async function hasLastPaidCash(
  db: Database,
  invoices: EntityRecord<'invoice'>[],
  { contactId, name }: Recipient,
): Promise<boolean> {
  const lastInvoice = listInvoicesInForce(invoices)
    .filter(({ recipient }) =>
      recipient?.contactId ? recipient.contactId === contactId : recipient?.name === name,
    )
    .at(-1);
  if (!lastInvoice) return false;
  const payments = await listPropertyRecords(db, 'payment', lastInvoice.propertyId);
  const countedPayments = groupPaymentsByInvoice(payments, invoices).get(lastInvoice.id) ?? [];
  return listEffectivePayments(countedPayments).at(-1)?.method === 'cash';
}
