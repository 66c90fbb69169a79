import { loadAddressBook } from '../../database/queries/contacts';
import { findAppointmentInvoice } from '../../database/queries/invoices';
import { listDayMeasurements } from '../../database/queries/visits';
import type { Database } from '../../database/schema';
import { findAddressee } from '../../domain/documents/addressee';
import type { DocumentReference } from '../../domain/entities/email';
import type { EntityRecord } from '../../domain/entities/registry';
import type { InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import {
  createSignature,
  type DocumentTransaction,
  type SignatureInput,
} from '../documents/documentTransaction';
import { storeReport } from '../documents/storeReport';
import { issueInvoice } from '../invoices/issueInvoice';
import { findServerMailAddress, queueForAddressees } from '../mail/queueEmail';
import { finishVisit, type VisitResult } from './finishVisit';
import { storeWorkProofIfComplete } from './workProof';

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

  const report = await storeReport(transaction, { type: 'visitReport', visitId: visit.id });
  const documents: DocumentReference[] = [{ entity: 'document', recordId: report.id }];
  if (issuedInvoice) documents.push({ entity: 'invoice', recordId: issuedInvoice.id });
  for (const { id } of await listDayMeasurements(db, propertyId, transaction.today)) {
    const certificate = await storeReport(transaction, {
      type: 'measurementCertificate',
      measurementId: id,
    });
    documents.push({ entity: 'document', recordId: certificate.id });
  }
  const workProof = await storeWorkProofIfComplete(transaction, visit.id);
  if (workProof) documents.push({ entity: 'document', recordId: workProof.id });

  return sendsEmail ? queueForAddressees(transaction, propertyId, documents) : [];
}

/** Where the server can send a visit's report without asking; null if it cannot. */
export async function findVisitAddress(db: Database, propertyId: string): Promise<string | null> {
  const addressBook = await loadAddressBook(db, propertyId);
  return findServerMailAddress(db, findAddressee('billing', addressBook, null));
}
