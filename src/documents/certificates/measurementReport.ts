import type { ReportType } from '../../domain/entities/document';
import { formatProductName } from '../../domain/installations/productName';
import { describeMeasurement } from '../../domain/measurement/describeMeasurement';
import { VERDICT_TONES } from '../../domain/measurement/verdictTones';
import { html, type Content } from '../../domain/text/html';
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
import type { Locale } from '../frame/locale';
import type { Letter } from '../frame/page';
import { buildReportHead } from '../frame/reportHead';
import type { CertificateData } from './certificateData';
import { findOperator } from './certificateFrame';

type Description = ReturnType<typeof describeMeasurement>;

/** The report of a gas inspection, or of an appliance for whose fuel there is no pattern. */
export function buildMeasurementReport(
  locale: Locale,
  reportType: ReportType,
  data: CertificateData,
): Letter {
  const { t, getValueLabel, language, formatDate, formatDateTime } = locale;
  const { subject, measurement, usesCurrentAppliance, sweepSignaturePath } = data;
  const description = describeMeasurement(measurement, language);
  const { verdict, outcome, statements } = description;
  const correctedAt = measurement.revisions.at(-1)?.replacedAt;

  const head = buildReportHead(locale, reportType, subject);

  return {
    ...head,
    references: [
      ...head.references,
      [t('certificate.reason'), getValueLabel('measurementType', measurement.type)],
      [t('certificate.operator'), findOperator(subject)?.name],
    ],
    body: [
      html`<div class="dense">
        ${renderColumns(renderAppliance(locale, data), renderChecks(locale, description))}
        ${renderValues(locale, description)}
      </div>`,
      renderParagraph(measurement.notes),
      usesCurrentAppliance && renderParagraph(t('certificate.currentAppliance'), 'small muted'),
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
  { subject, measurement }: CertificateData,
): Content {
  const { maker, model, serialNo, commissionedOn, nominalKw, fuel, location } =
    measurement.appliance;
  return renderSection(
    t('certificate.appliance'),
    renderFacts([
      [t('certificate.makerAndModel'), formatProductName({ maker, model })],
      [t('certificate.serialNo'), serialNo],
      [t('certificate.year'), commissionedOn?.slice(0, 4)],
      [t('certificate.output'), nominalKw !== null && `${formatNumber(nominalKw)} kW`],
      [t('certificate.fuel'), fuel && getValueLabel('fuel', fuel)],
      [t('certificate.location'), [subject.unit?.label, location].filter(Boolean).join(', ')],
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
