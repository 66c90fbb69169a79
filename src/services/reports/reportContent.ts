import { findRecord, getRecord, listPropertyRecords } from '../../database/queries/records';
import { mapLatestDetectorLogs } from '../../database/queries/reports';
import { listUnits } from '../../database/queries/units';
import type { Database } from '../../database/schema';
import type { Locale } from '../../documents/frame/locale';
import type { Letter } from '../../documents/frame/page';
import { buildDefectNotice } from '../../documents/reports/defectNotice';
import { buildDetectorReport } from '../../documents/reports/detectorReport';
import {
  buildCertificate,
  getCertificateType,
} from '../../documents/reports/measurementCertificate';
import type { ReportSubject } from '../../documents/reports/reportHead';
import { buildVisitReport, type FlatProgress } from '../../documents/reports/visitReport';
import type { AccountUser } from '../../domain/account/account';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { ReportType } from '../../domain/entities/document';
import { AppError } from '../../domain/errors/appError';
import type { Verdict } from '../../domain/measurement/assess';
import { sortNaturally } from '../../domain/text/naturalOrder';
import { readPhotoDataUri, type PhotoSession } from '../photos/photoFiles';
import { findSweepSignature } from './sweepSignature';

interface ReportContext {
  db: Database;
  locale: Locale;
  user: AccountUser;
  today: string;
}

/** A report that is ready to be stored. */
export interface Report {
  propertyId: string;
  reportType: ReportType;
  letter: Letter;
  sourceId?: string;
  verdict?: Verdict;
  signatureId?: string | null;
}

async function loadSubject(
  db: Database,
  propertyId: string,
  userId: string | null,
  date: string,
): Promise<ReportSubject> {
  return {
    property: await getRecord(db, 'property', propertyId),
    contacts: await listPropertyRecords(db, 'contact', propertyId),
    units: await listUnits(db, propertyId),
    installations: await listPropertyRecords(db, 'installation', propertyId),
    sweepName: (await findRecord(db, 'user', userId))?.name ?? null,
    date,
  };
}

/** Covers one flat, or the whole property if `unitId` is omitted. */
export async function loadDetectorReport(
  { db, locale, user, today }: ReportContext,
  propertyId: string,
  unitId?: string,
): Promise<Report> {
  const subject = await loadSubject(db, propertyId, user.id, today);
  const detectors = await listPropertyRecords(db, 'detector', propertyId);
  const latestLogs = await mapLatestDetectorLogs(db, propertyId);
  const getUnitIndex = (id: string | null): number =>
    subject.units.findIndex((unit) => unit.id === id);
  const entries = sortNaturally(detectors, (detector) => detector.room)
    .filter((detector) => !unitId || detector.unitId === unitId)
    .sort((first, second) => getUnitIndex(first.unitId) - getUnitIndex(second.unitId))
    .map((detector) => ({ detector, latestLog: latestLogs.get(detector.id) ?? null }));
  if (entries.length === 0)
    throw new AppError('reportEmpty', `property ${propertyId} has no such detectors`);
  return {
    propertyId,
    reportType: 'detectorReport',
    letter: buildDetectorReport(locale, subject, entries),
  };
}

export async function loadCertificate(
  { db, locale, user }: ReportContext,
  measurementId: string,
): Promise<Report> {
  const measurement = await getRecord(db, 'measurement', measurementId);
  const { propertyId, userId, takenAt, installationId } = measurement;
  const letter = buildCertificate(
    locale,
    await loadSubject(db, propertyId, userId, toLocalDate(takenAt)),
    {
      measurement,
      installation: await getRecord(db, 'installation', installationId),
      // Nobody's signature goes under a colleague's measurement.
      sweepSignaturePath: userId === user.id ? await findSweepSignature(db) : null,
    },
  );
  return {
    propertyId,
    reportType: getCertificateType(measurement),
    sourceId: measurementId,
    verdict: measurement.verdict,
    letter,
  };
}

/** Covers `defectIds`, or all open defects. It reads photos, so it cannot run inside `store.write`. */
export async function loadDefectNotice(
  { db, locale, user, today }: ReportContext,
  session: PhotoSession,
  propertyId: string,
  defectIds?: readonly string[],
): Promise<Report> {
  const defects = (await listPropertyRecords(db, 'defect', propertyId))
    .filter(({ id, closedOn }) => (defectIds ? defectIds.includes(id) : closedOn === null))
    .sort((first, second) => first.deadline.localeCompare(second.deadline));
  if (defects.length === 0)
    throw new AppError('reportEmpty', `property ${propertyId} has no such defects`);

  const photos = await listPropertyRecords(db, 'photo', propertyId);
  const readPhotos = (defectId: string): Promise<string[]> =>
    Promise.all(
      photos
        .filter((photo) => photo.defectId === defectId)
        .map((photo) => readPhotoDataUri(session, photo)),
    );
  const entries = await Promise.all(
    defects.map(async (defect) => ({ defect, photoDataUris: await readPhotos(defect.id) })),
  );
  const subject = await loadSubject(db, propertyId, user.id, today);
  return {
    propertyId,
    reportType: 'defectNotice',
    letter: buildDefectNotice(locale, subject, entries),
  };
}

export async function loadVisitReport(
  { db, locale }: ReportContext,
  visitId: string,
  flats: readonly FlatProgress[] = [],
): Promise<Report> {
  const visit = await getRecord(db, 'visit', visitId);
  const { propertyId, userId, signatureId } = visit;
  const date = toLocalDate(visit.finishedAt);
  const measurements = await listPropertyRecords(db, 'measurement', propertyId);
  const defects = await listPropertyRecords(db, 'defect', propertyId);
  const letter = buildVisitReport(locale, await loadSubject(db, propertyId, userId, date), {
    visit,
    signature: signatureId ? await getRecord(db, 'signature', signatureId) : null,
    flats,
    measurements: measurements.filter(({ takenAt }) => toLocalDate(takenAt) === date),
    openDefects: defects.filter(
      ({ foundOn, closedOn }) => foundOn <= date && (closedOn === null || closedOn > date),
    ),
  });
  return { propertyId, reportType: 'visitReport', sourceId: visitId, signatureId, letter };
}
