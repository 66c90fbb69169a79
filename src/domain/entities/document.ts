import { VERDICTS } from '../measurement/assess';
import { buildSearchText } from '../text/searchText';
import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';

const DOCUMENT_KINDS = ['defectStats', 'report', 'other'] as const;
export const REPORT_TYPES = [
  'detectorReport',
  'measurementCertificate',
  'gasInspectionReport',
  'defectNotice',
  'visitReport',
] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

/** A stored PDF. Whether it is cached is known to each device's file store alone. */
export const storedDocument = describeEntity(
  {
    /** Null for a district document, which everyone sees and which names no customer. */
    propertyId: optional(field.propertyId()),
    userId: optional(field.userId()),
    title: field.requiredText(),
    kind: field.choice(DOCUMENT_KINDS),
    reportType: optional(field.choice(REPORT_TYPES)),
    /** The measurement or visit that a report describes. */
    sourceId: optional(field.uuid()),
    /** The verdict that a certificate shows. */
    verdict: optional(field.choice(VERDICTS)),
    signatureId: optional(field.reference('signature', 'keep')),
    /** Null until the device that made the report has rendered it. */
    pdfUri: optional(field.file()),
    /** SHA-256 of a report's HTML, by which an unchanged report is recognised. */
    contentHash: optional(field.text(64)),
    createdAt: optional(field.timestamp()),
    searchText: withDefault(field.longText(), ''),
  },
  {
    scope: 'property',
    finality: { isFinal: (values) => values.signatureId !== null, writeOnceFields: ['pdfUri'] },
    deriveFields: ({ title }) => ({ searchText: buildSearchText([title]) }),
  },
);
