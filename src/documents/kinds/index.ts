import { sql } from 'kysely';
import { getRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import type { ReportType } from '../../domain/entities/document';
import type { DocumentReference } from '../../domain/entities/email';
import type { DocumentEntity, DocumentKind, DocumentListing, ReportKind } from '../documentKind';
import { authorityReportKind } from './authorityReport';
import { checkCertificateKind } from './checkCertificate';
import { decreeKind } from './decree';
import { defectNoticeKind } from './defectNotice';
import { detectorReportKind } from './detectorReport';
import { formKind } from './form';
import { invoiceKind } from './invoice';
import { certificateKind } from './measurementCertificate';
import { breachNoticeKind, deadlineReminderKind } from './ownerDemands';
import { collectionRequestKind, paymentReminderKind } from './paymentReminder';
import { visitReportKind } from './visitReport';
import { workProofKind } from './workProof';

const storedDocumentKind: DocumentKind<'document'> & DocumentListing = {
  getTitle: ({ title }) => title,
  filters: { all: sql`true`, reports: sql`"kind" = 'report'`, district: sql`"propertyId" is null` },
};

/** By entity, and by the `reportType` of a stored `document`. */
export const DOCUMENT_KINDS = {
  invoice: invoiceKind,
  formDoc: formKind,
  document: storedDocumentKind,
  acceptanceCertificate: checkCertificateKind,
  authorityReport: authorityReportKind,
  breachNotice: breachNoticeKind,
  causeCheckCertificate: checkCertificateKind,
  deadlineReminder: deadlineReminderKind,
  decree: decreeKind,
  collectionRequest: collectionRequestKind,
  defectNotice: defectNoticeKind,
  detectorReport: detectorReportKind,
  gasInspectionReport: certificateKind,
  inspectionCertificate: certificateKind,
  measurementCertificate: certificateKind,
  paymentReminder: paymentReminderKind,
  surveyCertificate: checkCertificateKind,
  visitReport: visitReportKind,
  workProof: workProofKind,
} satisfies Record<DocumentEntity, DocumentKind & DocumentListing> & Record<ReportType, ReportKind>;

export type ReportRequest = {
  [Type in ReportType]: { type: Type } & Parameters<
    (typeof DOCUMENT_KINDS)[Type]['loadContent']
  >[1];
}[ReportType];

export type SelfContainedEntity = Exclude<DocumentEntity, 'document'>;

export function isSelfContained(entity: DocumentEntity): entity is SelfContainedEntity {
  return 'renderContent' in DOCUMENT_KINDS[entity];
}

export async function getDocumentTitle(
  db: Database,
  { entity, recordId }: DocumentReference,
): Promise<string> {
  const kind: DocumentKind = DOCUMENT_KINDS[entity];
  return kind.getTitle(await getRecord(db, entity, recordId));
}
