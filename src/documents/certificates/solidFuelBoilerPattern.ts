import Decimal from 'decimal.js';
import { SOLID_FUEL_REFERENCE_O2_PCT } from '../../domain/measurement/combustion';
import type { LimitResult } from '../../domain/measurement/compareLimits';
import { html, type Content, type Html } from '../../domain/text/html';
import type { Letterhead } from '../frame/page';
import type { CertificateData } from './certificateData';
import {
  renderAnalyzerRow,
  renderCertificateHead,
  renderRemarksRow,
  renderSignatureBox,
  type LegalBasisLabels,
} from './certificateFrame';
import {
  describeFuel,
  findLimitResult,
  formatYear,
  renderAmount,
  renderLimit,
  renderReading,
} from './certificateTexts';
import {
  GERMAN,
  renderBox,
  renderCell,
  renderColumn,
  renderEntry,
  renderField,
  renderHeadingRow,
  renderInlineField,
  renderRow,
  renderYesNo,
} from './formGrid';
import {
  CONDITION,
  FUELS_LABEL,
  listSolidFuelRemarks,
  OPENING_DISTANCE,
  renderAdviceBox,
  renderDesignFields,
  renderProductRow,
  renderQuestionBox,
  renderResultRow,
  renderTitle,
  REPORT_REQUEST,
  SOLID_FUEL_BASES,
  type Question,
} from './solidFuelBoxes';

const BOILER_BASES: LegalBasisLabels = {
  ...SOLID_FUEL_BASES,
  first: 'Messung und Überprüfung nach § 14 Absatz 2 1. BImSchV',
  recurring: 'Messung und Überprüfung nach § 15 Absatz 1 bzw. § 25 Absatz 4 1. BImSchV',
};

const BOILER_QUESTIONS: Question[] = [
  CONDITION,
  ['Vorhandenes Wärmespeichervolumen ausreichend (§ 5 Absatz 4):', 'bufferVolume'],
  [
    'ausreichende Höhe und Firstnähe der Schornsteinmündung (§ 19 Absatz 1 Satz 1 bis 4, Absatz 2 Satz 1 Nummer 1):',
    'outletHeight',
  ],
  OPENING_DISTANCE,
  [
    'Feuerungsanlage nach Herstellerangaben für verwendete Brennstoffe (§ 4 Absatz 1) bzw. § 5 Absatz 2 und 3 geeignet:',
    'fuelSuitability',
  ],
];

export function renderSolidFuelBoilerPattern(
  letterhead: Letterhead,
  data: CertificateData,
): Content {
  const { appliance, values } = data.measurement;
  const { buffer_l } = appliance.technicalData;
  const isPartLoad = values.partLoad === undefined ? null : values.partLoad > 0;
  const hasBuffer = buffer_l == null ? null : buffer_l > 0;
  return [
    renderCertificateHead(letterhead, data, BOILER_BASES),
    renderTitle('Überprüfung, Messung und Beratung'),
    renderBox(
      renderProductRow(appliance, renderField('Baujahr', formatYear(appliance.ratingPlateOn), 0.9)),
      renderRow(
        renderDesignFields(appliance, 'Feuerstättenbauart'),
        renderCell(
          html`<div>Teillastmessung</div>
            ${renderYesNo(isPartLoad)}`,
          0.6,
        ),
      ),
      renderRow(
        renderField(FUELS_LABEL, describeFuel(appliance), 2),
        renderCell(
          html`<div>Wärmespeicher vorhanden</div>
            ${renderYesNo(hasBuffer)}`,
        ),
        renderCell(
          html`<div>Wärmespeichervolumen</div>
            ${renderEntry(buffer_l ? GERMAN.formatNumber(buffer_l) : '')} Liter`,
        ),
      ),
    ),
    renderQuestionBox(data, BOILER_QUESTIONS),
    renderBox(renderEmissionRow(data), renderResultRow(data)),
    renderAdviceBox(data),
    renderBox(renderAnalyzerRow(data), renderRemarksRow(listSolidFuelRemarks(data))),
    renderSignatureBox(data, REPORT_REQUEST),
  ];
}

function renderEmissionRow(data: CertificateData): Html {
  const renderLine = (label: string, renderValue: (name: 'co_gm3' | 'dust_gm3') => Html): Html =>
    renderRow(
      renderCell(label, 3.85),
      renderInlineField('', renderValue('co_gm3'), 1.7),
      renderInlineField('', renderValue('dust_gm3'), 1.1),
    );
  const renderResultLine = (
    label: string,
    getValue: (result: LimitResult) => number | null,
  ): Html =>
    renderLine(label, (name) => {
      const result = findLimitResult(data, name);
      return renderAmount(name, result && result.value !== null ? getValue(result) : null);
    });

  return renderRow(
    renderColumn([
      renderHeadingRow(renderCell(html`<strong>Messergebnis</strong> (Werte im Abgas):`)),
      renderRow(renderReading(data, 'Wärmeträgertemperatur', 'boilerTemp_C')),
      renderRow(renderReading(data, 'Sauerstoffgehalt', 'o2_pct')),
      renderRow(renderReading(data, 'Abgastemperatur', 'flueTemp_C')),
      renderRow(renderReading(data, 'Druckdifferenz', 'draught_Pa')),
    ]),
    renderColumn(
      [
        renderHeadingRow(
          renderCell('', 3.85),
          renderCell('Kohlenmonoxidgehalt', 1.7),
          renderCell('Staubgehalt', 1.1),
        ),
        renderLine('Grenzwert (§ 5 Absatz 1 bzw. § 25 Absatz 2)', (name) =>
          renderLimit(data, name),
        ),
        renderResultLine(
          'Messunsicherheit (Anlage 2 Nummer 2.3)',
          ({ uncertainty }) => uncertainty,
        ),
        renderResultLine(
          `Messwert bezogen auf ${SOLID_FUEL_REFERENCE_O2_PCT} % Sauerstoff (Anlage 2 Nummer 2.2)`,
          ({ value }) => value,
        ),
        renderResultLine(
          'Messwert abzüglich Messunsicherheit (Anlage 2 Nummer 2.3)',
          ({ value, uncertainty }) => Decimal.sub(value ?? 0, uncertainty).toNumber(),
        ),
      ],
      2.85,
    ),
  );
}
