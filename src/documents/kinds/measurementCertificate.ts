import { getRecord } from '../../database/queries/records';
import { findSweepSignature } from '../../database/queries/sweepSignature';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { findContactByRole } from '../../domain/documents/parties';
import { digestRows } from '../../domain/documents/versions';
import type { ReportType } from '../../domain/entities/document';
import type { EntityRecord } from '../../domain/entities/registry';
import { formatProductName } from '../../domain/installations/productName';
import { describeMeasurement } from '../../domain/measurement/describeMeasurement';
import { VERDICT_TONES } from '../../domain/measurement/verdictTones';
import type { ReportKind } from '../documentKind';
import {
  renderCallout,
  renderColumns,
  renderFacts,
  renderParagraph,
  renderSection,
  renderSignature,
  renderStatus,
  renderTable,
} from '../frame/blocks';
import { html, type Content } from '../frame/html';
import type { Locale } from '../frame/locale';
import { getLocale } from '../frame/locale';
import type { Letter } from '../frame/page';
import { buildReportHead, loadSubject, type ReportSubject } from '../frame/reportHead';

interface CertificateData {
  measurement: EntityRecord<'measurement'>;
  installation: EntityRecord<'installation'>;
  /** Null leaves the line blank, to be signed on paper. */
  sweepSignaturePath: string | null;
}

type Description = ReturnType<typeof describeMeasurement>;

export const certificateKind: ReportKind<{ measurementId: string }, CertificateData> = {
  async loadContent({ db, user }, { measurementId }) {
    const measurement = await getRecord(db, 'measurement', measurementId);
    const { propertyId, userId, takenAt, installationId, verdict } = measurement;
    const installation = await getRecord(db, 'installation', installationId);
    return {
      fields: { reportType: getCertificateType(measurement), sourceId: measurementId, verdict },
      subject: await loadSubject(db, {
        purpose: 'statutory',
        propertyId,
        unitId: installation.unitId,
        userId,
        date: toLocalDate(takenAt),
      }),
      measurement,
      installation,
      // Nobody's signature goes under a colleague's measurement.
      sweepSignaturePath: userId === user.id ? await findSweepSignature(db) : null,
    };
  },
  renderContent: ({ language }, content) =>
    buildCertificate(getLocale(language), content.subject, content),
  async loadFacts(db, { measurementId }) {
    const measurement = await getRecord(db, 'measurement', measurementId);
    const installation = await getRecord(db, 'installation', measurement.installationId);
    const { unitId, maker, model, serialNo, nominalKw } = installation;
    return {
      verdict: measurement.verdict,
      correctionCount: measurement.revisions.length,
      readings: digestRows(Object.entries(measurement.values)),
      appliance: digestRows([[unitId, maker, model, serialNo, nominalKw]]),
    };
  },
};

export function getCertificateType({ type }: EntityRecord<'measurement'>): ReportType {
  return type === 'gasInspection' ? 'gasInspectionReport' : 'measurementCertificate';
}

/** The certificate of a measurement (after KÜO Anlage 2) or the report of a gas inspection. */
function buildCertificate(locale: Locale, subject: ReportSubject, data: CertificateData): Letter {
  const { t, getValueLabel, language, formatDate, formatDateTime } = locale;
  const { measurement, installation, sweepSignaturePath } = data;
  const description = describeMeasurement(measurement, language);
  const { verdict, outcome, statements } = description;
  const correctedAt = measurement.revisions.at(-1)?.replacedAt;

  // The neighbours in a block of flats are no party to this appliance.
  const flatContacts = subject.contacts.filter(({ unitId }) => unitId === installation.unitId);
  const houseContacts = subject.contacts.filter(({ unitId }) => unitId === null);
  const owner =
    findContactByRole(flatContacts, ['owner']) ?? findContactByRole(houseContacts, ['owner']);
  const operator =
    findContactByRole(flatContacts, ['operator', 'tenant']) ??
    findContactByRole(houseContacts, ['operator']);
  const head = buildReportHead(locale, getCertificateType(measurement), subject);

  return {
    ...head,
    references: [
      ...head.references,
      [t('certificate.reason'), getValueLabel('measurementType', measurement.type)],
      [t('certificate.owner'), owner?.name],
      [t('certificate.operator'), operator?.name],
    ],
    body: [
      html`<div class="dense">
        ${renderColumns(renderAppliance(locale, subject, data), renderChecks(locale, description))}
        ${renderValues(locale, description)}
      </div>`,
      renderParagraph(measurement.notes),
      correctedAt &&
        renderParagraph(
          t('certificate.corrected', { date: formatDateTime(correctedAt) }),
          'small muted',
        ),
      html`<div class="outcome together">
        ${renderCallout(VERDICT_TONES[verdict], outcome, statements.join('\n'))}
        ${renderSignature(sweepSignaturePath, [subject.sweepName, formatDate(subject.date)])}
      </div>`,
    ],
  };
}

function renderAppliance(
  { t, getValueLabel, formatNumber }: Locale,
  { units }: ReportSubject,
  { installation, measurement }: CertificateData,
): Content {
  const { maker, model, location, unitId, nominalKw } = installation;
  const fuel = measurement.limits?.fuel ?? installation.fuel;
  const unit = units.find(({ id }) => id === unitId);
  return renderSection(
    t('certificate.appliance'),
    renderFacts([
      [t('certificate.makerAndModel'), formatProductName({ maker, model })],
      [t('certificate.serialNo'), installation.serialNo],
      [t('certificate.year'), installation.commissionedOn?.slice(0, 4)],
      [t('certificate.output'), nominalKw !== null && `${formatNumber(nominalKw)} kW`],
      [t('certificate.fuel'), fuel && getValueLabel('fuel', fuel)],
      [t('certificate.location'), [unit?.label, location].filter(Boolean).join(', ')],
      [t('certificate.analyzer'), measurement.analyzerId],
    ]),
  );
}

function renderChecks({ t }: Locale, { checkRows }: Description): Content {
  if (checkRows.length === 0) return null;
  const facts = renderFacts(
    checkRows.map(({ label, result, isDefective }) => [
      label,
      isDefective ? renderStatus(result, 'bad') : result,
    ]),
  );
  return renderSection(t('certificate.checks'), html`<div class="checklist">${facts}</div>`);
}

function renderValues(locale: Locale, { valueRows }: Description): Content {
  const facts = valueRows
    .filter(({ limit }) => !limit)
    .map(({ label, value }) => [label, value] as const);
  const leftCount = Math.ceil(facts.length / 2);
  return [
    renderLimitedValues(
      locale,
      valueRows.filter(({ limit }) => limit),
    ),
    html`<div class="checklist">
      ${renderColumns(renderFacts(facts.slice(0, leftCount)), renderFacts(facts.slice(leftCount)))}
    </div>`,
  ];
}

function renderLimitedValues({ t }: Locale, valueRows: Description['valueRows']): Content {
  if (valueRows.length === 0) return null;
  return renderTable(
    [
      { heading: t('certificate.quantity') },
      { heading: t('certificate.value'), width: 28, align: 'right' },
      { heading: t('certificate.limit'), width: 28, align: 'right' },
      { heading: t('certificate.uncertainty'), width: 23, align: 'right' },
      { heading: t('certificate.basis'), width: 34 },
    ],
    valueRows.map(({ label, value, limit, uncertainty, paragraph, isExceeded }) => [
      label,
      isExceeded ? renderStatus(value, 'bad') : value,
      limit,
      uncertainty,
      paragraph,
    ]),
  );
}
