import { findAppointmentInvoice } from '../../database/queries/invoices';
import { listPropertyRecords } from '../../database/queries/records';
import { listUnits } from '../../database/queries/units';
import { listDayMeasurements } from '../../database/queries/visits';
import type { Database } from '../../database/schema';
import type { DocumentReference } from '../../domain/entities/email';
import type { EntityRecord } from '../../domain/entities/registry';
import type { InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import { isEmailAddress } from '../../domain/mail/emailAddress';
import { isBlockOfFlats, listFlatStatesAfter } from '../../domain/visits/visitHistory';
import {
  createSignature,
  type DocumentTransaction,
  type SignatureInput,
} from '../documents/documentTransaction';
import { storeReport } from '../documents/storeReport';
import { issueInvoice } from '../invoices/issueInvoice';
import { findAddressee } from '../mail/emailRecipient';
import { canServerSendMail } from '../mail/mailServerStatus';
import { queueDocumentEmail } from '../mail/queueEmail';
import { finishVisit, type VisitResult } from './finishVisit';

interface VisitDocumentOptions {
  /** Covers the visit's report and the invoice. */
  signature: SignatureInput | null;
  invoice: InvoiceDraft | null;
  sendsEmail: boolean;
}

/**
 * Finishes the visit with its report, invoice and certificates. Returns those that were to be
 * e-mailed but could not be queued, for lack of an address or of SMTP on the server.
 */
export async function finishVisitWithDocuments(
  transaction: DocumentTransaction,
  appointment: EntityRecord<'appointment'>,
  result: VisitResult,
  { signature, invoice, sendsEmail }: VisitDocumentOptions,
): Promise<DocumentReference[]> {
  const { db } = transaction.writer;
  const { propertyId } = appointment;
  const signatureId = signature && (await createSignature(transaction, propertyId, signature)).id;
  const visit = await finishVisit(transaction, appointment, { ...result, signatureId });
  if (result.outcome === 'noAccess') return [];
  const issuedInvoice = invoice
    ? await issueInvoice(transaction, invoice, signatureId)
    : await findAppointmentInvoice(db, propertyId, appointment.id);

  const report = await storeVisitReport(transaction, visit);
  const documents: DocumentReference[] = [{ entity: 'document', recordId: report.id }];
  if (issuedInvoice) documents.push({ entity: 'invoice', recordId: issuedInvoice.id });
  for (const { id } of await listDayMeasurements(db, propertyId, transaction.today)) {
    const certificate = await storeReport(transaction, {
      type: 'measurementCertificate',
      measurementId: id,
    });
    documents.push({ entity: 'document', recordId: certificate.id });
  }

  if (!sendsEmail) return [];
  const toAddress = await findVisitAddress(db, propertyId, documents);
  // An invoice for somebody else must not decide unasked who receives the report.
  if (!toAddress || toAddress !== (await findVisitAddress(db, propertyId))) return documents;
  await queueDocumentEmail(transaction, { propertyId, toAddress, documents });
  return [];
}

/** Where the server can send `documents` without asking; null if it cannot. */
export async function findVisitAddress(
  db: Database,
  propertyId: string,
  documents: readonly DocumentReference[] = [],
): Promise<string | null> {
  const email = (await findAddressee(db, propertyId, documents))?.email;
  return email && isEmailAddress(email) && (await canServerSendMail(db)) ? email : null;
}

/** For a block, this is the manager's report: it lists every flat as done or open. */
export async function storeVisitReport(
  transaction: DocumentTransaction,
  visit: EntityRecord<'visit'>,
): Promise<EntityRecord<'document'>> {
  const { db } = transaction.writer;
  const units = await listUnits(db, visit.propertyId);
  const visits = await listPropertyRecords(db, 'visit', visit.propertyId);
  const flats = isBlockOfFlats(units) ? listFlatStatesAfter(visit, units, visits) : [];
  return storeReport(transaction, { type: 'visitReport', visitId: visit.id, flats });
}
