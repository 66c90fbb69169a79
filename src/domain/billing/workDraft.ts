import { findAddressee, getCommonUnitId, type AddressBook } from '../documents/addressee';
import { buildRecipient } from '../documents/parties';
import type { EntityRecord } from '../entities/registry';
import { linkItemsToWork } from '../invoices/billedWork';
import { buildItemsForFees, buildItemsForWork, type InvoiceDraft } from '../invoices/invoiceDraft';
import { measureWork } from '../invoices/workQuantities';
import { isStatutoryTask } from '../statutoryChecks/statutoryTasks';
import type { WorkEntry } from '../work/workEntries';

/** What prices and addresses the work of one property. */
export interface PricingRecords extends AddressBook {
  district: EntityRecord<'district'>;
  priceList: readonly EntityRecord<'priceItem'>[];
  property: EntityRecord<'property'>;
  installations: readonly EntityRecord<'installation'>[];
}

/** The cashless invoice for `entries`, oldest first, at the prices of the price list. */
export function buildWorkDraft(
  records: PricingRecords,
  entries: readonly WorkEntry[],
): InvoiceDraft {
  const { district, priceList, property, installations } = records;
  const isStatutoryFee = entries.length > 0 && entries.every(({ task }) => isStatutoryTask(task));
  const buildItems = isStatutoryFee ? buildItemsForFees : buildItemsForWork;
  const items = buildItems(measureWork(entries, installations), priceList);
  return {
    propertyId: property.id,
    appointmentId: null,
    isStatutoryFee,
    recipient: buildRecipient(
      findAddressee(isStatutoryFee ? 'owner' : 'billing', records, getCommonUnitId(entries)),
      property,
    ),
    serviceDate: entries.at(-1)?.date ?? null,
    items: linkItemsToWork(items, entries),
    taxRate: district.defaultTaxRate,
    paidCash: false,
    notes: null,
  };
}
