import { listDetectorTests } from '../../database/queries/findings';
import { listPropertyRecords } from '../../database/queries/records';
import { mapLatestDetectorLogs } from '../../database/queries/reports';
import { addToDate } from '../../domain/dates/calendarDate';
import {
  getServiceStart,
  isAtEndOfLife,
  MAINTENANCE_INTERVAL_MONTHS,
} from '../../domain/detectors/dueDates';
import { findInspectionStart } from '../../domain/detectors/inspection';
import { digestRows } from '../../domain/documents/versions';
import { DETECTOR_CHECKS } from '../../domain/entities/detectorLog';
import type { EntityValues } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';
import { html, type Content } from '../../domain/text/html';
import { sortNaturally } from '../../domain/text/naturalOrder';
import type { ReportKind } from '../documentKind';
import { renderCallout, renderParagraph, renderStatus, renderTable } from '../frame/blocks';
import type { Locale } from '../frame/locale';
import { getLocale } from '../frame/locale';
import type { Letter } from '../frame/page';
import { buildReportHead, loadSubject, type ReportSubject } from '../frame/reportHead';

interface InspectedDetector {
  detector: EntityValues<'detector'>;
  latestLog: EntityValues<'detectorLog'> | null;
  /** Whether `latestLog` belongs to the property's latest inspection. */
  isInspected: boolean;
}

type ReportedState = 'fine' | 'defect' | 'notInspected' | 'overdue' | 'endOfLife';

function getState(
  { detector, latestLog, isInspected }: InspectedDetector,
  date: string,
): ReportedState {
  if (latestLog?.result === 'defect') return 'defect';
  if (isAtEndOfLife(detector, date)) return 'endOfLife';
  if (!isInspected) return 'notInspected';
  return detector.nextDue < date ? 'overdue' : 'fine';
}

/** Covers one flat, or the whole property if `unitId` is omitted. */
export const detectorReportKind: ReportKind<
  { propertyId: string; unitId?: string },
  { entries: InspectedDetector[] }
> = {
  async loadContent({ db, user, today }, { propertyId, unitId }) {
    const subject = await loadSubject(db, {
      purpose: 'statutory',
      propertyId,
      unitId: unitId ?? null,
      userId: user.id,
      date: today,
    });
    const detectors = await listPropertyRecords(db, 'detector', propertyId);
    const latestLogs = await mapLatestDetectorLogs(db, propertyId, today);
    const tests = await listDetectorTests(db, propertyId);
    const inspectionStart = findInspectionStart(detectors, tests, tests.at(-1)?.date ?? today);
    const getUnitIndex = (id: string | null): number =>
      subject.units.findIndex((unit) => unit.id === id);
    const entries = sortNaturally(detectors, (detector) => detector.room)
      .filter((detector) => !unitId || detector.unitId === unitId)
      .sort((first, second) => getUnitIndex(first.unitId) - getUnitIndex(second.unitId))
      .map((detector) => {
        const latestLog = latestLogs.get(detector.id) ?? null;
        return {
          detector,
          latestLog,
          isInspected: latestLog !== null && latestLog.date >= inspectionStart,
        };
      });
    if (entries.length === 0)
      throw new AppError('reportEmpty', `property ${propertyId} has no such detectors`);
    return { subject, entries };
  },
  renderContent: ({ language }, { subject, entries }) =>
    buildDetectorReport(getLocale(language), subject, entries),
  async loadFacts(db, { propertyId, unitId }, date) {
    const detectors = await listPropertyRecords(db, 'detector', propertyId);
    const latestLogs = await mapLatestDetectorLogs(db, propertyId, date);
    const rows = detectors
      .filter((detector) => !unitId || detector.unitId === unitId)
      .flatMap(({ id, room, installedOn }) => {
        const log = latestLogs.get(id);
        if (!log) return installedOn <= date ? [[id, room]] : [];
        const isOverdue = addToDate(log.date, MAINTENANCE_INTERVAL_MONTHS, 'months') < date;
        return [[id, room, log.date, isOverdue, log.result, log.notes, ...log.failedChecks]];
      });
    return { inspections: digestRows(rows) };
  },
};

function buildDetectorReport(
  locale: Locale,
  subject: ReportSubject,
  detectors: readonly InspectedDetector[],
): Letter {
  const { t, getValueLabel } = locale;
  const checks = DETECTOR_CHECKS.map((check) => getValueLabel('detectorCheck', check)).join('; ');
  return {
    ...buildReportHead(locale, 'detectorReport', subject),
    body: [
      renderSummary(
        locale,
        detectors.map((entry) => getState(entry, subject.date)),
      ),
      renderParagraph(`${t('detectors.intro')} ${t('detectors.scope', { checks })}`),
      html`<div class="dense">${renderDetectors(locale, subject, detectors)}</div>`,
    ],
  };
}

function renderSummary({ t }: Locale, states: readonly ReportedState[]): Content {
  const fineCount = states.filter((state) => state === 'fine').length;
  const defectCount = states.filter((state) => state === 'defect').length;
  const uninspectedCount = states.filter((state) => state === 'notInspected').length;
  const openCount = states.length - fineCount - defectCount - uninspectedCount;
  const details = [
    defectCount > 0 && t('detectors.defectCount', { amount: defectCount }),
    uninspectedCount > 0 && t('detectors.uninspectedCount', { amount: uninspectedCount }),
    openCount > 0 && t('detectors.openCount', { amount: openCount }),
  ];
  return renderCallout(
    fineCount === states.length ? 'good' : 'warning',
    t('detectors.summary', { fine: fineCount, total: states.length }),
    details.filter(Boolean).join(' · '),
  );
}

function renderDetectors(
  locale: Locale,
  { units, date }: ReportSubject,
  detectors: readonly InspectedDetector[],
): Content {
  const { t, formatDate } = locale;
  const columns = [
    { heading: t('detectors.flat'), width: 25 },
    { heading: t('detectors.room'), width: 29 },
    { heading: t('detectors.type'), width: 14 },
    { heading: t('detectors.installedOn'), width: 20 },
    { heading: t('detectors.inspectedOn'), width: 20 },
    { heading: t('detectors.result') },
    { heading: t('detectors.nextDue'), width: 20 },
  ];
  const rows = detectors.map((entry) => {
    const { detector, latestLog } = entry;
    return [
      units.find(({ id }) => id === detector.unitId)?.label ?? t('detectors.commonArea'),
      detector.room,
      t(`detectors.types.${detector.type}`),
      formatDate(getServiceStart(detector)),
      latestLog ? formatDate(latestLog.date) : '–',
      renderResult(locale, entry, getState(entry, date)),
      formatDate(detector.nextDue),
    ];
  });
  const hasFlats = detectors.some(({ detector }) => detector.unitId !== null);
  return hasFlats
    ? renderTable(columns, rows)
    : renderTable(
        columns.slice(1),
        rows.map((row) => row.slice(1)),
      );
}

function renderResult(
  { t, getValueLabel }: Locale,
  { latestLog }: InspectedDetector,
  state: ReportedState,
): Content {
  if (state === 'overdue' || state === 'endOfLife') {
    return renderStatus(t(`detectors.${state}`), 'warning');
  }
  if (!latestLog || state === 'notInspected') {
    return renderStatus(t('detectors.notInspected'), 'warning');
  }
  const failedChecks = latestLog.failedChecks
    .map((check) => getValueLabel('detectorCheck', check))
    .join('; ');
  const remarks = [
    failedChecks && t('detectors.failedChecks', { checks: failedChecks }),
    latestLog.notes,
  ];
  return [
    renderStatus(
      getValueLabel('detectorResult', latestLog.result),
      state === 'defect' ? 'bad' : 'good',
    ),
    html`<div class="text small">${remarks.filter(Boolean).join('\n')}</div>`,
  ];
}
