import { listAnalyzers } from '../../database/queries/analyzers';
import { findRecord, getRecord } from '../../database/queries/records';
import type { RecordWriter } from '../../database/store';
import { getPrintedAnalyzerId } from '../../domain/analyzer/analyzerRegister';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityRecord } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';
import { takeApplianceSnapshot } from '../../domain/measurement/applianceSnapshot';
import { assessRecord, getRepeatDate } from '../../domain/measurement/assess';
import type { MeasurementType } from '../../domain/measurement/checkItems';
import { listFailures } from '../../domain/measurement/describeMeasurement';
import { evaluateEntry } from '../../domain/measurement/evaluateEntry';
import { isCoOverrange, type MeasurementEntry } from '../../domain/measurement/measurementEntry';
import { proposeDefect } from '../../domain/measurement/proposeDefect';
import { getRecordedValues } from '../../domain/measurement/recordedValues';
import { resolveLimits } from '../../domain/measurement/resolveLimits';
import type { DocumentSession, DocumentTransaction } from '../documents/documentTransaction';
import type { Session } from '../session/session';
import { saveMeasurementEntry } from '../work/evidenceEntries';
import { writeWork } from '../work/workEntries';
import { correctMeasurement, renewCertificateVerdict } from './corrections';

type MeasurementSession = Pick<Session, 'store' | 'user'>;

export interface MeasurementRequest {
  entry: MeasurementEntry & { installationId: string };
  type: MeasurementType;
  appointmentId?: string;
  /** The measurement that `entry` corrects. */
  measurementId?: string;
}

/** Saves a measurement of any verdict, with the limits that apply to its appliance now. */
export async function saveMeasurement(
  session: DocumentSession,
  request: MeasurementRequest,
): Promise<EntityRecord<'measurement'>> {
  const measurement = await writeWork(session, async (transaction) => {
    const saved = await writeMeasurement(transaction, request);
    await saveMeasurementEntry(transaction, saved);
    return saved;
  });
  if (request.measurementId) await renewCertificateVerdict(session, measurement);
  return measurement;
}

async function writeMeasurement(
  { writer, user, timestamp: now }: Pick<DocumentTransaction, 'writer' | 'user' | 'timestamp'>,
  { entry, type, appointmentId, measurementId }: MeasurementRequest,
): Promise<EntityRecord<'measurement'>> {
  const installation = await getRecord(writer.db, 'installation', entry.installationId);
  const district = await getRecord(writer.db, 'district', user.districtId);
  const original = await findRecord(writer.db, 'measurement', measurementId);

  const { assessment, enteredValues, problems, isBlocked } = evaluateEntry(
    entry,
    type,
    resolveLimits(installation, district),
    installation,
  );
  if (isBlocked) {
    throw new AppError('invalidRecord', `measurement.values: ${JSON.stringify(problems)}`);
  }

  const fields = {
    values: getRecordedValues(assessment),
    coOverrange: isCoOverrange(entry),
    limits: assessment.limits,
    appliance: takeApplianceSnapshot(installation),
    checkResults: entry.checkResults,
    defects: listFailures(assessment, district.documentLanguage),
    repeatDueOn: getRepeatDate(assessment, original?.takenAt ?? now),
    source: entry.source,
    analyzerId: getPrintedAnalyzerId(await listAnalyzers(writer.db), {
      entry,
      values: enteredValues,
      userId: user.id,
      original,
    }),
    meterNo: entry.meterNo.trim() || null,
    notes: entry.notes.trim() || null,
  };

  if (original) return correctMeasurement(writer, original, fields, now);
  return writer.createRecord('measurement', {
    ...fields,
    propertyId: installation.propertyId,
    installationId: installation.id,
    appointmentId,
    userId: user.id,
    type,
    takenAt: now,
  });
}

export function recordProposedDefect(
  { store, user }: MeasurementSession,
  measurementId: string,
): Promise<EntityRecord<'defect'>> {
  return store.write(async (writer) =>
    createProposedDefect(writer, user, await getRecord(writer.db, 'measurement', measurementId)),
  );
}

/** Records the defect that a failed measurement proposes, in the district's document language. */
export async function createProposedDefect(
  writer: RecordWriter,
  user: Session['user'],
  measurement: EntityRecord<'measurement'>,
): Promise<EntityRecord<'defect'>> {
  const { documentLanguage } = await getRecord(writer.db, 'district', user.districtId);
  const assessment = assessRecord(measurement);
  const proposal = proposeDefect(assessment, measurement.type, toLocalDate(measurement.takenAt));
  if (!proposal) throw new Error(`measurement ${measurement.id} has not failed`);

  return writer.createRecord('defect', {
    ...proposal,
    propertyId: measurement.propertyId,
    installationId: measurement.installationId,
    measurementId: measurement.id,
    userId: user.id,
    text: listFailures(assessment, documentLanguage).join('\n'),
  });
}

export function deleteMeasurement({ store }: MeasurementSession, id: string): Promise<void> {
  return store.write((writer) => writer.deleteRecord('measurement', id));
}
