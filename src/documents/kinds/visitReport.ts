import { getRecord, listPropertyRecords } from '../../database/queries/records';
import { listWorkEntries, loadPastInventory } from '../../database/queries/workEntries';
import type { Database } from '../../database/schema';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { digestRows } from '../../domain/documents/versions';
import type { ReportFacts } from '../../domain/entities/document';
import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import { VERDICT_TONES } from '../../domain/measurement/verdictTones';
import { type Content } from '../../domain/text/html';
import { summarizeVisit, type TaskSummary } from '../../domain/visits/visitSummary';
import { getTargetKey } from '../../domain/work/workTargets';
import type { ReportKind } from '../documentKind';
import {
  renderFacts,
  renderParagraph,
  renderSection,
  renderSignature,
  renderStatus,
  renderTable,
} from '../frame/blocks';
import type { Locale } from '../frame/locale';
import { getLocale } from '../frame/locale';
import type { Letter } from '../frame/page';
import {
  buildReportHead,
  describeInstallation,
  loadSubject,
  type ReportSubject,
} from '../frame/reportHead';
import { describeDoneWork, describeOpenWork, renderFlats } from './visitReportWork';

interface VisitReportData {
  visit: EntityValues<'visit'>;
  signature: EntityValues<'signature'> | null;
  summaries: readonly TaskSummary[];
  measurements: readonly EntityRecord<'measurement'>[];
  openDefects: readonly EntityValues<'defect'>[];
}

export const visitReportKind: ReportKind<{ visitId: string }, VisitReportData> = {
  async loadContent({ db }, { visitId }) {
    const visit = await getRecord(db, 'visit', visitId);
    const { propertyId, userId, signatureId } = visit;
    const date = toLocalDate(visit.finishedAt);
    const subject = await loadSubject(db, {
      purpose: 'billing',
      propertyId,
      unitId: null,
      userId,
      date,
    });
    return {
      fields: { sourceId: visitId, signatureId },
      subject,
      visit,
      signature: signatureId ? await getRecord(db, 'signature', signatureId) : null,
      summaries: await loadSummaries(db, visit),
      ...(await loadFindings(db, visit)),
    };
  },
  renderContent: ({ language }, content, { isCorrection }) =>
    buildVisitReport(getLocale(language), content.subject, {
      ...content,
      signature: isCorrection ? null : content.signature,
    }),
  async loadFacts(db, { visitId }) {
    const visit = await getRecord(db, 'visit', visitId);
    const findings = await loadFindings(db, visit);
    return extractFacts({ visit, summaries: await loadSummaries(db, visit), ...findings });
  },
  extractFacts,
};

function extractFacts({
  visit,
  summaries,
  measurements,
  openDefects,
}: Omit<VisitReportData, 'signature'>): ReportFacts {
  return {
    // The migration of version 1.0's reports writes facts of these names.
    ...Object.fromEntries(measurements.map(({ id, verdict }) => [`verdict:${id}`, verdict])),
    work: digestWork(summaries),
    measurementCount: measurements.length,
    openDefects: digestRows(openDefects.map(({ text, deadline }) => [text, deadline])),
    visit: digestRows([[visit.outcome, visit.notes, ...visit.tasks, ...visit.unitIds]]),
  };
}

async function loadSummaries(db: Database, visit: EntityRecord<'visit'>): Promise<TaskSummary[]> {
  const inventory = await loadPastInventory(db, visit.propertyId, visit.finishedAt);
  return summarizeVisit(visit, inventory, await listWorkEntries(db, visit.propertyId));
}

/** Only what is called done, because a fireplace that is added later changes what is open. */
function digestWork(summaries: readonly TaskSummary[]): string {
  const statedWork = summaries.flatMap(({ flats, roundWork, entries }) =>
    flats.length > 0 ? roundWork : entries,
  );
  const lastDates = new Map(statedWork.map((work) => [getTargetKey(work), work.date]));
  return digestRows([...lastDates]);
}

/** The measurements of the visit's day, and the defects that were open at its end. */
async function loadFindings(
  db: Database,
  { propertyId, finishedAt }: EntityValues<'visit'>,
): Promise<Pick<VisitReportData, 'measurements' | 'openDefects'>> {
  const date = toLocalDate(finishedAt);
  const measurements = await listPropertyRecords(db, 'measurement', propertyId);
  const defects = await listPropertyRecords(db, 'defect', propertyId);
  return {
    measurements: measurements.filter(({ takenAt }) => toLocalDate(takenAt) === date),
    openDefects: defects.filter(
      ({ foundOn, closedOn }) => foundOn <= date && (closedOn === null || closedOn > date),
    ),
  };
}

function buildVisitReport(locale: Locale, subject: ReportSubject, data: VisitReportData): Letter {
  const { t, getValueLabel, formatDateTime } = locale;
  const { visit, signature, summaries } = data;
  const outcomeParts = [
    getValueLabel('visitOutcome', visit.outcome),
    visit.noAccessReason && getValueLabel('noAccessReason', visit.noAccessReason),
  ];
  return {
    ...buildReportHead(locale, 'visitReport', subject),
    body: [
      renderParagraph(t('frame.greeting')),
      renderParagraph(t('visit.intro')),
      renderFacts([
        [t('visit.finishedAt'), formatDateTime(visit.finishedAt)],
        [t('visit.outcome'), outcomeParts.filter(Boolean).join(': ')],
        [t('visit.tasks'), describeDoneWork(locale, subject, summaries)],
        [t('visit.openTasks'), describeOpenWork(locale, subject, summaries)],
        [t('visit.notes'), visit.notes],
      ]),
      renderMeasurements(locale, subject, data),
      renderDefects(locale, data),
      renderFlats(locale, summaries),
      signature &&
        renderSignature(signature.svgPath, [
          t('visit.signature'),
          `${signature.signerName}, ${formatDateTime(signature.signedAt)}`,
        ]),
    ],
  };
}

function renderMeasurements(
  locale: Locale,
  { installations }: ReportSubject,
  { measurements }: VisitReportData,
): Content {
  if (measurements.length === 0) return null;
  const { t, getValueLabel } = locale;
  const rows = measurements.map(({ installationId, type, verdict }) => {
    const installation = installations.find(({ id }) => id === installationId);
    return [
      installation && describeInstallation(locale, installation),
      getValueLabel('measurementType', type),
      renderStatus(getValueLabel('verdict', verdict), VERDICT_TONES[verdict]),
    ];
  });
  const columns = [
    { heading: t('defects.installation') },
    { heading: t('certificate.reason'), width: 48 },
    { heading: t('visit.outcome'), width: 33 },
  ];
  return renderSection(t('visit.measurements'), renderTable(columns, rows));
}

function renderDefects({ t, formatDate }: Locale, { openDefects }: VisitReportData): Content {
  if (openDefects.length === 0) return null;
  const columns = [
    { heading: t('defects.description') },
    { heading: t('defects.deadline'), width: 33 },
  ];
  const rows = openDefects.map(({ text, deadline }) => [text, formatDate(deadline)]);
  return renderSection(t('visit.openDefects'), renderTable(columns, rows));
}
