import * as yup from 'yup';
import { recipientSchema } from '../documents/parties';
import { VERDICTS } from '../measurement/assess';
import { buildSearchText } from '../text/searchText';
import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';

const DOCUMENT_KINDS = ['defectStats', 'invoiceSummary', 'report', 'other'] as const;
const REPORT_TYPES = [
  'detectorReport',
  'measurementCertificate',
  'inspectionCertificate',
  'gasInspectionReport',
  'defectNotice',
  'visitReport',
  'workProof',
  'paymentReminder',
  'collectionRequest',
  'surveyCertificate',
  'acceptanceCertificate',
  'causeCheckCertificate',
  'decree',
  'breachNotice',
  'deadlineReminder',
  'authorityReport',
] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export type FactValue = string | number | boolean | null;

/** What a report states about the records that it describes, by name. */
export type ReportFacts = Record<string, FactValue>;

// Each kind of report has its own parameters and facts, which the server only stores.
const requestSchema = yup.object({ type: yup.string().oneOf(REPORT_TYPES).defined() }).defined();
const factsSchema = yup.object().defined() as yup.Schema<ReportFacts>;

/** A stored PDF, or one version of a letter. Only each device's file store knows if it is cached. */
export const storedDocument = describeEntity(
  {
    /** Null for a district document. Unless it is hidden from employees, it names no customer. */
    propertyId: optional(field.propertyId()),
    userId: optional(field.userId()),
    title: field.requiredText(),
    kind: field.choice(DOCUMENT_KINDS),
    reportType: optional(field.choice(REPORT_TYPES)),
    /** The measurement or visit that a report describes. */
    sourceId: optional(field.uuid()),
    /** The flat that a report is about; null for the whole house. */
    unitId: optional(field.reference('unit', 'keep')),
    recipient: optional(field.json(recipientSchema)),
    /** The parameters from which a report's next version is made. */
    reportRequest: optional(field.json(requestSchema)),
    shownFacts: optional(field.json(factsSchema)),
    replacesDocumentId: optional(field.reference('document', 'keep')),
    /** The version that replaces the same one and reached the server first. */
    duplicateOfId: optional(field.reference('document', 'keep')),
    /** The verdict that a certificate shows. */
    verdict: optional(field.choice(VERDICTS)),
    signatureId: optional(field.reference('signature', 'keep')),
    /** The sweep whose signature a certificate lacks. Such a version is never sent. */
    awaitedSignerId: optional(field.userId()),
    /** Null until the device that made the report has rendered it. */
    pdfUri: optional(field.file()),
    /** SHA-256 of a report's HTML, by which an unchanged report is recognised. */
    contentHash: optional(field.text(64)),
    createdAt: optional(field.timestamp()),
    searchText: withDefault(field.longText(), ''),
  },
  {
    scope: 'property',
    isHiddenFromEmployees: ({ kind }) => kind === 'invoiceSummary',
    serverFields: ['duplicateOfId'],
    writeOnceFields: ['pdfUri'],
    finality: { isFinal: (values) => values.signatureId !== null },
    deriveFields: ({ title }) => ({ searchText: buildSearchText([title]) }),
  },
);
