import { getRecord } from '../../src/database/queries/records';
import { saveSweepSignature } from '../../src/database/queries/sweepSignature';
import type { EntityRecord } from '../../src/domain/entities/registry';
import { markRemainingOk } from '../../src/domain/measurement/checkItems';
import {
  createCorrectionEntry,
  createEmptyEntry,
  enterText,
} from '../../src/domain/measurement/measurementEntry';
import type { DocumentSession } from '../../src/services/documents/documentTransaction';
import { ensurePdf } from '../../src/services/documents/pdfRendering';
import { createReport } from '../../src/services/documents/storeReport';
import { saveMeasurement } from '../../src/services/measurement/measurements';
import { SIGNATURE } from './documentFixture';

/** Leak rates in l/h, by what they mean for a gas installation. */
export const LEAK_RATES = { tight: '0', usable: '0,5', reduced: '2,5', dangerous: '6,5' };

export const toReference = ({ id }: { id: string }) =>
  ({ entity: 'document', recordId: id }) as const;

/** The sweep has a stored signature, so that the measurement's report can be sent. */
export async function measureLeak(
  session: DocumentSession,
  installationId: string,
  leakRate: string,
) {
  await saveSweepSignature(session, SIGNATURE.svgPath);
  const entry = {
    ...createEmptyEntry(installationId),
    installationId,
    texts: { leakRate_lh: leakRate },
    checkResults: markRemainingOk('gasInspection'),
  };
  return saveMeasurement(session, { type: 'gasInspection', entry });
}

export async function correctLeak(
  session: DocumentSession,
  measurementId: string,
  leakRate: string,
) {
  const measurement = await getRecord(session.store.db, 'measurement', measurementId);
  const entry = {
    ...enterText(createCorrectionEntry(measurement), 'leakRate_lh', leakRate),
    installationId: measurement.installationId,
  };
  return saveMeasurement(session, { type: 'gasInspection', entry, measurementId });
}

/** The current version of a measurement's certificate, with its PDF. */
export async function createCertificate(
  session: DocumentSession,
  measurementId: string,
): Promise<EntityRecord<'document'>> {
  const version = await createReport(session, { type: 'measurementCertificate', measurementId });
  return { ...version, pdfUri: await ensurePdf(session, toReference(version)) };
}
