import { listDetectorLogs } from '../../database/queries/findings';
import { findRecord, getRecord } from '../../database/queries/records';
import type { RecordWriter } from '../../database/store';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { DeviceValues } from '../../domain/entities/detectorLog';
import type { EntityInput, EntityRecord, EntityValues } from '../../domain/entities/registry';
import type { RecordSession } from '../session/session';
import { saveDetectorEntries } from '../work/evidenceEntries';
import { writeWork, type WorkTransaction } from '../work/workEntries';

type DetectorLog = EntityRecord<'detectorLog'>;
type DetectorReference = Pick<EntityRecord<'detector'>, 'id' | 'propertyId'>;
type LogValues = Pick<DetectorLog, 'date' | 'result' | 'failedChecks' | 'notes'>;
type LogInput = Partial<LogValues> & Pick<LogValues, 'result'>;

function buildLog(
  { user, timestamp }: WorkTransaction,
  { id: detectorId, propertyId }: DetectorReference,
  input: LogInput,
): EntityInput<'detectorLog'> {
  return {
    ...input,
    propertyId,
    detectorId,
    userId: user.id,
    date: input.date ?? toLocalDate(timestamp),
    createdAt: timestamp,
  };
}

export function createDetectors(
  { store }: RecordSession,
  inputs: EntityInput<'detector'>[],
): Promise<EntityRecord<'detector'>[]> {
  return store.write((writer) => writer.createRecords('detector', inputs));
}

export async function updateDetector(
  { store }: RecordSession,
  detectorId: string,
  changes: Partial<EntityValues<'detector'>>,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('detector', detectorId, changes));
}

/** Adds the same entry to the log of each of `detectors`. Its date defaults to today. */
export function logDetectors(
  session: RecordSession,
  detectors: readonly DetectorReference[],
  input: LogInput,
): Promise<DetectorLog[]> {
  return writeWork(session, async (transaction) => {
    const inputs = detectors.map((detector) => buildLog(transaction, detector, input));
    const logs = await transaction.writer.createRecords('detectorLog', inputs);
    await saveWorkOfLogs(transaction, logs);
    return logs;
  });
}

/** Logs the replacement, which restarts the detector's life, and the new device's test. */
export function replaceDetector(
  session: RecordSession,
  detector: DetectorReference,
  input: Partial<LogValues>,
  newDevice: DeviceValues,
): Promise<void> {
  return writeWork(session, async (transaction) => {
    const { writer, timestamp } = transaction;
    const { maker, serialNo, expiresOn } = await getRecord(writer.db, 'detector', detector.id);
    await writer.updateRecord('detector', detector.id, newDevice);
    const logs = await writer.createRecords('detectorLog', [
      {
        ...buildLog(transaction, detector, { ...input, result: 'replaced' }),
        replacedDevice: { maker, serialNo, expiresOn },
      },
      {
        ...buildLog(transaction, detector, { date: input.date, result: 'ok' }),
        createdAt: getTestTime(timestamp),
      },
    ]);
    await saveWorkOfLogs(transaction, logs);
  });
}

export function updateLog(
  session: RecordSession,
  logId: string,
  changes: Partial<LogValues>,
): Promise<void> {
  return writeWork(session, async (transaction) => {
    const { writer } = transaction;
    const log = await getRecord(writer.db, 'detectorLog', logId);
    const updatedLog = await writer.updateRecord('detectorLog', logId, changes);
    if (updatedLog.result === 'replaced') {
      const test = await findNewDeviceTest(writer, log);
      if (test) await writer.updateRecord('detectorLog', test.id, { date: updatedLog.date });
    } else if (log.result === 'replaced') {
      await undoReplacement(writer, log);
    }
    await saveWorkOfLogs(transaction, [log, updatedLog]);
  });
}

export function deleteLog(session: RecordSession, logId: string): Promise<void> {
  return writeWork(session, async (transaction) => {
    const { writer } = transaction;
    const log = await findRecord(writer.db, 'detectorLog', logId);
    if (!log) return;
    if (log.result === 'replaced') await undoReplacement(writer, log);
    await writer.deleteRecord('detectorLog', logId);
    await saveWorkOfLogs(transaction, [log]);
  });
}

/** Removes the new device with its test. The old one takes its place, now or in the history. */
async function undoReplacement(writer: RecordWriter, replacement: DetectorLog): Promise<void> {
  const { id, propertyId, detectorId, replacedDevice } = replacement;
  const test = await findNewDeviceTest(writer, replacement);
  if (test) await writer.deleteRecord('detectorLog', test.id);
  if (!replacedDevice) return;
  const logs = await listDetectorLogs(writer.db, propertyId, detectorId);
  const newerLogs = logs.slice(
    0,
    logs.findIndex((log) => log.id === id),
  );
  const nextReplacement = newerLogs.findLast((log) => log.replacedDevice !== null);
  if (nextReplacement)
    await writer.updateRecord('detectorLog', nextReplacement.id, { replacedDevice });
  else await writer.updateRecord('detector', detectorId, replacedDevice);
}

async function findNewDeviceTest(
  { db }: RecordWriter,
  { propertyId, detectorId, createdAt }: DetectorLog,
): Promise<DetectorLog | undefined> {
  const logs = await listDetectorLogs(db, propertyId, detectorId);
  return logs.find((log) => createdAt && log.createdAt === getTestTime(createdAt));
}

/** The new device's test directly follows its replacement in the log. */
function getTestTime(replacedAt: string): string {
  return new Date(Date.parse(replacedAt) + 1).toISOString();
}

async function saveWorkOfLogs(
  transaction: WorkTransaction,
  logs: readonly DetectorLog[],
): Promise<void> {
  const logsByDay = new Map(logs.map((log) => [`${log.propertyId}/${log.date}`, log]));
  for (const { propertyId, date } of logsByDay.values()) {
    await saveDetectorEntries(transaction, propertyId, date);
  }
}
