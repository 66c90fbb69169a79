import { loadAddressBook } from '../../database/queries/contacts';
import { loadFeeTable } from '../../database/queries/fees';
import { getRecord, listPropertyRecords } from '../../database/queries/records';
import type { Decree } from '../../domain/decrees/decreeHistory';
import { findAddressee } from '../../domain/documents/addressee';
import { buildRecipient } from '../../domain/documents/parties';
import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import { countDecreeFees } from '../../domain/fees/decreeFee';
import { buildFeeItems } from '../../domain/fees/feeLines';
import type { DocumentTransaction } from '../documents/documentTransaction';
import { issueInvoice } from '../invoices/issueInvoice';

interface FeeCharge extends Pick<EntityValues<'invoice'>, 'propertyId' | 'items' | 'billedFees'> {
  owner: EntityRecord<'contact'> | null;
  serviceDate: string;
}

export async function issueFeeInvoice(
  transaction: DocumentTransaction,
  { propertyId, owner, serviceDate, items, billedFees }: FeeCharge,
): ReturnType<typeof issueInvoice> {
  const { db } = transaction.writer;
  const district = await getRecord(db, 'district', transaction.user.districtId);
  const draft = {
    propertyId,
    // An appointment's invoice is that of its free work.
    appointmentId: null,
    isStatutoryFee: true,
    billedFees,
    recipient: buildRecipient(owner, await getRecord(db, 'property', propertyId)),
    serviceDate,
    items,
    taxRate: district.defaultTaxRate,
    paidCash: false,
    notes: null,
  };
  return issueInvoice(transaction, draft, null);
}

/** Bills a decree that follows no survey or acceptance: KÜO Anlage 3 no. 1. */
export async function issueDecreeFeeInvoice(
  transaction: DocumentTransaction,
  { id: sourceId, propertyId, unitId, issuedOn, decreeRows }: Decree,
): ReturnType<typeof issueInvoice> {
  const { db } = transaction.writer;
  const table = await loadFeeTable(db, issuedOn);
  const installations = await listPropertyRecords(db, 'installation', propertyId);
  return issueFeeInvoice(transaction, {
    propertyId,
    owner: findAddressee('owner', await loadAddressBook(db, propertyId), unitId),
    serviceDate: issuedOn,
    items: buildFeeItems(countDecreeFees(decreeRows, installations, table), table),
    billedFees: [{ sourceId, unitId }],
  });
}
