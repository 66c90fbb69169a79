import { listContacts } from '../../database/queries/contacts';
import { listPriceItems, loadBillingRecords } from '../../database/queries/invoices';
import { findRecord, getRecord, listPropertyRecords } from '../../database/queries/records';
import { loadInventory } from '../../database/queries/workEntries';
import type { Database } from '../../database/schema';
import { buildWorkDraft, type PricingRecords } from '../../domain/billing/workDraft';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { findAddressee, getCommonUnitId } from '../../domain/documents/addressee';
import { buildRecipient, type Recipient } from '../../domain/documents/parties';
import type { EntityRecord } from '../../domain/entities/registry';
import { listEffectiveRecords } from '../../domain/entities/voids';
import {
  isWorkOfOccasion,
  listUnbilledWork,
  type BillingRecords,
} from '../../domain/invoices/billedWork';
import { buildItemsForWork, type InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import { measureWork, type MeasuredWork } from '../../domain/invoices/workQuantities';
import { groupPaymentsByInvoice, listInvoicesInForce } from '../../domain/payments/invoiceAccount';
import { isStatutoryTask } from '../../domain/statutoryChecks/statutoryTasks';
import type { WorkEntry } from '../../domain/work/workEntries';
import { listWorkTargets, type Inventory } from '../../domain/work/workTargets';

export interface DraftOrigin {
  districtId: string;
  propertyId: string;
  appointmentId?: string;
  today: string;
}

interface InvoiceOrigin extends DraftOrigin {
  /** The appointment takes place now, whatever its date. */
  isFinishingVisit?: boolean;
  /** The work that may be proposed. By default that is all free work. */
  workEntryIds?: string[];
}

/**
 * A new invoice with the price list's items. During an appointment they are those of its tasks.
 * Otherwise they are those of the latest unbilled work, with its date and quantities.
 */
export async function proposeInvoice(db: Database, origin: InvoiceOrigin): Promise<InvoiceDraft> {
  const { districtId, propertyId, today, workEntryIds, isFinishingVisit = false } = origin;
  const appointment = await findRecord(db, 'appointment', origin.appointmentId);
  const records = await loadBillingRecords(db, propertyId);
  const house = {
    ...(await loadInventory(db, propertyId)),
    district: await getRecord(db, 'district', districtId),
    property: await getRecord(db, 'property', propertyId),
    contacts: await listContacts(db, propertyId),
    priceList: await listPriceItems(db),
  };
  const unbilledWork = listUnbilledWork(records).filter(
    ({ id, task }) => workEntryIds?.includes(id) ?? !isStatutoryTask(task),
  );
  const isAtDoor =
    isFinishingVisit || (appointment !== null && toLocalDate(appointment.start) === today);
  const isUnderWay =
    isFinishingVisit ||
    (appointment?.status === 'planned' && (isAtDoor || unbilledWork.length === 0));

  const draft = isUnderWay
    ? buildAppointmentDraft(house, appointment, unbilledWork, today)
    : buildWorkDraft(house, selectLatestWork(unbilledWork, records, appointment?.id ?? null));
  // An invoice for earlier work is not the invoice of the next appointment.
  const isOfAppointment = isUnderWay || appointment?.status !== 'planned';
  return {
    ...draft,
    appointmentId: isOfAppointment ? (appointment?.id ?? null) : null,
    serviceDate: draft.serviceDate ?? today,
    paidCash:
      isAtDoor &&
      house.district.acceptsCash &&
      (await hasLastPaidCash(db, records.invoices, draft.recipient)),
  };
}

/** Each task counts as recorded today. Until then it counts once, or by what the house has. */
function buildAppointmentDraft(
  house: PricingRecords & Inventory,
  appointment: EntityRecord<'appointment'> | null,
  unbilledWork: readonly WorkEntry[],
  today: string,
): InvoiceDraft {
  const { tasks = [], unitIds = [] } = appointment ?? {};
  const recordedWork = measureWork(
    unbilledWork.filter(({ date }) => date === today),
    house.installations,
  );

  function estimateWork(task: string): MeasuredWork {
    const targets = listWorkTargets(house, task, today).filter(
      ({ unitId, isOptional }) =>
        !isOptional && (unitIds.length === 0 || unitIds.includes(unitId ?? '')),
    );
    return { ...measureWork(targets, house.installations)[0], task, quantity: 1 };
  }

  const work = tasks.map(
    (task) => recordedWork.find((item) => item.task === task) ?? estimateWork(task),
  );
  const unitId = getCommonUnitId(unitIds.map((id) => ({ unitId: id })));
  return {
    ...buildWorkDraft(house, []),
    recipient: buildRecipient(findAddressee('billing', house, unitId), house.property),
    items: buildItemsForWork(work, house.priceList),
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

/** Whether the last of a property's `invoices` to `recipient` was paid in cash. */
async function hasLastPaidCash(
  db: Database,
  invoices: EntityRecord<'invoice'>[],
  customer: Recipient | null,
): Promise<boolean> {
  const { contactId, name } = customer ?? {};
  const lastInvoice = listInvoicesInForce(invoices)
    .filter(({ recipient }) =>
      recipient?.contactId ? recipient.contactId === contactId : recipient?.name === name,
    )
    .at(-1);
  if (!lastInvoice) return false;
  const payments = await listPropertyRecords(db, 'payment', lastInvoice.propertyId);
  const countedPayments = groupPaymentsByInvoice(payments, invoices).get(lastInvoice.id) ?? [];
  return listEffectiveRecords(countedPayments).at(-1)?.method === 'cash';
}
