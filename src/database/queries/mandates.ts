import { getAnnouncedDate } from '../../domain/banking/collectionDates';
import {
  getMandateState,
  loadMandateRecords,
  type Mandate,
  type MandateBook,
} from '../../domain/banking/mandates';
import { listInvoicesInForce } from '../../domain/payments/invoiceAccount';
import type { Database } from '../schema';
import { createRecordReader } from './recordReader';
import { listPropertyRecords } from './records';

/** The mandates of these properties, or of all. */
export async function listMandates(db: Database, propertyIds?: string[]): Promise<Mandate[]> {
  const filter = propertyIds ? { propertyId: propertyIds } : {};
  return (await loadMandateRecords(createRecordReader(db), filter)).mandates;
}

/** The mandates under which an invoice of `today` can announce a direct debit. */
export async function loadMandateBook(
  db: Database,
  propertyId: string,
  today: string,
): Promise<MandateBook> {
  const { contacts, mandates } = await loadMandateRecords(createRecordReader(db), {
    propertyId: [propertyId],
  });
  const invoices = mandates.some(({ isOneOff }) => isOneOff)
    ? listInvoicesInForce(await listPropertyRecords(db, 'invoice', propertyId))
    : [];
  const isAvailable = (mandate: Mandate): boolean =>
    getMandateState(mandate, getAnnouncedDate(today)) === 'valid' &&
    !(mandate.isOneOff && invoices.some(({ mandateId }) => mandateId === mandate.id));
  return { contacts, mandates: mandates.filter(isAvailable) };
}
