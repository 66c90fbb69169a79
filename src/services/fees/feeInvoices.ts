import { loadAddressBook } from '../../database/queries/contacts';
import { loadFeeTable } from '../../database/queries/fees';
import { getRecord, listPropertyRecords } from '../../database/queries/records';
import type { Decree } from '../../domain/decrees/decreeHistory';
import { findAddressee } from '../../domain/documents/addressee';
import { buildRecipient } from '../../domain/documents/parties';
import type { EntityRecord } from '../../domain/entities/registry';
import { countDecreeFees } from '../../domain/fees/decreeFee';
import { buildFeeItems } from '../../domain/fees/feeLines';
import type { InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import type { DocumentTransaction } from '../documents/documentTransaction';
import { issueInvoice } from '../invoices/issueInvoice';

type FeeCharge = Pick<InvoiceDraft, 'propertyId' | 'serviceDate' | 'items' | 'billedFees'>;

export async function issueFeeInvoice(
  transaction: DocumentTransaction,
  { owner, ...charge }: FeeCharge & { owner: EntityRecord<'contact'> | null },
): ReturnType<typeof issueInvoice> {
  const property = await getRecord(transaction.writer.db, 'property', charge.propertyId);
  return issueFeeDraft(transaction, { ...charge, recipient: buildRecipient(owner, property) });
}

/** Completes `values` with the terms that all fee invoices have. */
export async function issueFeeDraft(
  transaction: DocumentTransaction,
  values: FeeCharge & Pick<InvoiceDraft, 'recipient' | 'avoidsDirectDebit'> & { notes?: string },
): ReturnType<typeof issueInvoice> {
  const district = await getRecord(transaction.writer.db, 'district', transaction.user.districtId);
  const draft = {
    // An appointment's invoice is that of its free work.
    appointmentId: null,
    isStatutoryFee: true,
    taxRate: district.defaultTaxRate,
    paidCash: false,
    notes: null,
    ...values,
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
