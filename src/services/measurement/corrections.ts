import { getDocumentLanguage } from '../../database/queries/district';
import { listPropertyRecords } from '../../database/queries/records';
import type { RecordWriter } from '../../database/store';
import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import { assessRecord } from '../../domain/measurement/assess';
import { reviseDefect } from '../../domain/measurement/reviseDefect';
import { toRevision } from '../../domain/measurement/revisions';
import { listChangedFields } from '../../domain/sync/recordValues';
import type { DocumentSession } from '../documents/documentTransaction';
import { renewReport } from '../documents/storeReport';
import { findSourceReport } from '../documents/versionState';

type Measurement = EntityRecord<'measurement'>;

/** Keeps the earlier values as a revision, and brings the measurement's open defects in line. */
export async function correctMeasurement(
  writer: RecordWriter,
  original: Measurement,
  changes: Partial<EntityValues<'measurement'>>,
  correctedAt: string,
): Promise<Measurement> {
  if (!isCorrection(original, changes)) return original;
  const corrected = await writer.updateRecord('measurement', original.id, {
    ...changes,
    revisions: [...original.revisions, toRevision(original, correctedAt)],
  });

  const language = await getDocumentLanguage(writer.db);
  for (const defect of await listPropertyRecords(writer.db, 'defect', original.propertyId)) {
    if (defect.measurementId !== original.id) continue;
    await writer.updateRecord('defect', defect.id, reviseDefect(defect, corrected, language));
  }
  return corrected;
}

/** Reworded limits correct nothing, nor do the appliance data that a record of version 1.0 lacks. */
function isCorrection(
  original: Measurement,
  changes: Partial<EntityValues<'measurement'>>,
): boolean {
  const { limits = original.limits, defects, appliance, ...enteredFields } = changes;
  const comparedFields =
    original.appliance && appliance ? { ...enteredFields, appliance } : enteredFields;
  return (
    listChangedFields(original, comparedFields).length > 0 ||
    assessRecord({ ...original, limits }).verdict !== original.verdict
  );
}

/** Stores a new version of the measurement's certificate, if it has one with another verdict. */
export async function renewCertificateVerdict(
  session: DocumentSession,
  { id, propertyId, verdict }: Measurement,
): Promise<void> {
  const certificate = await findSourceReport(session.store.db, propertyId, id);
  if (certificate?.reportRequest && certificate.verdict !== verdict) {
    await renewReport(session, certificate.id);
  }
}
