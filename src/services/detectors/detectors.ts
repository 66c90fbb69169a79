import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityInput, EntityRecord, EntityValues } from '../../domain/entities/registry';
import type { RecordSession } from '../session/session';

type DetectorReference = Pick<EntityRecord<'detector'>, 'id' | 'propertyId'>;
type LogValues = Pick<EntityValues<'detectorLog'>, 'date' | 'result' | 'failedChecks' | 'notes'>;
type LogInput = Partial<LogValues> & Pick<LogValues, 'result'>;
type DeviceValues = Pick<EntityValues<'detector'>, 'maker' | 'serialNo' | 'expiresOn'>;

function buildLog(
  session: RecordSession,
  { id: detectorId, propertyId }: DetectorReference,
  input: LogInput,
): EntityInput<'detectorLog'> & { createdAt: string } {
  return {
    ...input,
    propertyId,
    detectorId,
    userId: session.user.id,
    date: input.date ?? toLocalDate(session.platform.clock.getNow()),
    createdAt: session.platform.clock.getNow().toISOString(),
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
): Promise<EntityRecord<'detectorLog'>[]> {
  const logs = detectors.map((detector) => buildLog(session, detector, input));
  return session.store.write((writer) => writer.createRecords('detectorLog', logs));
}

/** Logs the replacement, which restarts the detector's life, and the new device's test. */
export async function replaceDetector(
  session: RecordSession,
  detector: DetectorReference,
  input: Partial<LogValues>,
  newDevice: DeviceValues,
): Promise<void> {
  const replacementLog = buildLog(session, detector, { ...input, result: 'replaced' });
  const testLog = {
    ...buildLog(session, detector, { date: replacementLog.date, result: 'ok' }),
    createdAt: new Date(Date.parse(replacementLog.createdAt) + 1).toISOString(),
  };
  await session.store.write(async (writer) => {
    await writer.updateRecord('detector', detector.id, newDevice);
    await writer.createRecords('detectorLog', [replacementLog, testLog]);
  });
}

export async function updateLog(
  { store }: RecordSession,
  logId: string,
  changes: Partial<LogValues>,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('detectorLog', logId, changes));
}
