import type { ApplianceSnapshot } from '../../domain/measurement/applianceSnapshot';
import { formatQuantity } from '../../domain/measurement/formatQuantity';
import { html, type Content, type Html } from '../../domain/text/html';
import type { Letterhead } from '../frame/page';
import type { CertificateData } from './certificateData';
import {
  BIMSCHV_TITLE,
  buildReportRequest,
  KUEO_TITLE,
  listRemarks,
  renderAnalyzerRow,
  renderCertificateHead,
  renderCertificateTitle,
  renderRemarksRow,
  renderSignatureBox,
  STATE_RULES,
  type LegalBasisLabels,
} from './certificateFrame';
import {
  describeFuel,
  describeSystem,
  findLimitResult,
  formatAmount,
  formatOutputs,
  formatYear,
  joinParts,
  renderAmount,
  renderLimit,
  renderReading,
  renderReasons,
} from './certificateTexts';
import {
  GERMAN,
  renderBlank,
  renderBox,
  renderCell,
  renderEntry,
  renderField,
  renderHeadingRow,
  renderInlineField,
  renderOption,
  renderRow,
  renderYesNo,
} from './formGrid';
import { renderInspectionBox, type CheckLine } from './inspectionBox';

const LEGAL_BASES: LegalBasisLabels = {
  inspection: 'Überprüfung nach § 1 KÜO',
  repeatInspection: 'Wiederholungsmessung nach § 1 Absatz 2 KÜO',
  first: 'Erstmessung nach § 14 Absatz 2 1. BImSchV',
  recurring: 'Wiederkehrende Messung nach § 15 Absatz 3 1. BImSchV',
  repeatFirst: 'Wiederholungsmessung nach § 14 Absatz 5 1. BImSchV',
  repeatRecurring: 'Wiederholungsmessung nach § 15 Absatz 5 1. BImSchV',
};

const APPLIANCE_CHECKS: CheckLine[] = [
  ['Verbrennungsluft/Lüftung', 'combustionAir'],
  ['Feuerstätte:'],
  ['– Befestigung/Abstände', 'fixingAndClearances'],
  ['– äußerer Zustand', 'outerCondition'],
  ['Brenner/Heizgasweg', 'burner'],
];

const GAS_CHECKS: CheckLine[][] = [
  [...APPLIANCE_CHECKS, ['Flammenbild', 'flame']],
  [
    ['Abgasabzug:', 'flueGasDischarge'],
    ['– an der Strömungssicherung', 'dischargeAtDiverter'],
    ['– in Brennerhöhe', 'dischargeAtBurner'],
    ['– an anderer Stelle', 'dischargeElsewhere'],
    ['Abgasklappe', 'damper'],
    ['Verbindungsstück', 'connector'],
    ['Abgasleitung', 'flue'],
  ],
];

const LIQUID_FUEL_CHECKS: CheckLine[][] = [
  APPLIANCE_CHECKS,
  [
    ['Abgasabzug:', 'flueGasDischarge'],
    ['– in Brennerhöhe', 'dischargeAtBurner'],
    ['– an anderer Stelle', 'dischargeElsewhere'],
    ['Verbindungsstück', 'connector'],
    ['Abgasleitung', 'flue'],
  ],
];

const RESULT_HEADING = html`<strong>Messergebnis gemäß 1. BImSchV:</strong>`;

export function renderGasPattern(letterhead: Letterhead, data: CertificateData): Content {
  const { appliance } = data.measurement;
  const { gasBurnerType } = appliance.technicalData;
  const burnerType = gasBurnerType && GERMAN.getValueLabel('gasBurnerType', gasBurnerType);
  return [
    renderCertificateHead(letterhead, data, LEGAL_BASES),
    renderTitle('gasförmige'),
    renderApplianceBox(appliance, burnerType, ['ja', 'nein']),
    renderInspectionBox(data, GAS_CHECKS),
    renderBox(
      renderHeadingRow(
        renderCell(RESULT_HEADING, 2),
        renderInlineField('Grenzwert für Abgasverlust', renderLimit(data, 'loss_pct')),
      ),
      renderLossRows(data),
    ),
    renderClosing(data),
  ];
}

export function renderLiquidFuelPattern(letterhead: Letterhead, data: CertificateData): Content {
  const { appliance } = data.measurement;
  const burnerType =
    appliance.burnerType && GERMAN.getValueLabel('burnerType', appliance.burnerType);
  return [
    renderCertificateHead(letterhead, data, LEGAL_BASES),
    renderTitle('flüssige'),
    renderApplianceBox(appliance, burnerType, ['Ja', 'Nein']),
    renderInspectionBox(data, LIQUID_FUEL_CHECKS),
    renderBox(renderSootRows(data), renderLossRows(data)),
    renderClosing(data),
  ];
}

function renderTitle(fuelAdjective: string): Html {
  return renderCertificateTitle(
    `über das Ergebnis der Überprüfung und Messung an einer Feuerstätte für ${fuelAdjective} Brennstoffe gemäß der ${KUEO_TITLE}, ${STATE_RULES} oder der ${BIMSCHV_TITLE}`,
  );
}

function renderApplianceBox(
  appliance: ApplianceSnapshot,
  burnerType: Content,
  answerLabels: [yes: string, no: string],
): Html {
  const { maker, model, serialNo, commissionedOn, nominalKw, applianceType } = appliance;
  const data = appliance.technicalData;
  const outputLabel = 'Leistungsbereich/Leistung bei der Messung';
  const hasMakerCertificate = data.makerCertificate ? data.makerCertificate === 'present' : null;
  const fireplaceType = joinParts([
    applianceType && GERMAN.getValueLabel('applianceType', applianceType),
    appliance.condensing && 'Brennwert',
    appliance.lowTemperature && 'Niedertemperatur',
    appliance.roomSealed && 'raumluftunabhängig',
  ]);
  return renderBox(
    renderRow(
      renderField(
        'Wärmeaustauscher: Hersteller, Typ, Herstell-Nr., Errichtung',
        joinParts([maker, model, serialNo, formatYear(commissionedOn)]),
        5.8,
      ),
      renderField(outputLabel, formatOutputs(data.minKw, data.maxKw, data.testKw), 3.5),
      renderField('Nennleistung', formatAmount(nominalKw, 'kW'), 1.2),
    ),
    renderRow(
      renderField(
        'Brenner: Hersteller, Typ, Herstell-Nr., Errichtung',
        joinParts([data.burnerMaker, data.burnerModel, data.burnerSerialNo, data.burnerYear]),
        3.9,
      ),
      renderField('Brennerart', burnerType, 2.3),
      renderField(
        outputLabel,
        formatOutputs(data.burnerMinKw, data.burnerMaxKw, data.burnerTestKw),
        2.3,
      ),
      renderField('Brennstoff', describeFuel(appliance), 2),
    ),
    renderRow(
      renderField('Feuerstättenart', fireplaceType, 5.8),
      renderField('Art der Anlage', describeSystem(appliance), 4.7),
    ),
    renderRow(
      renderInlineField(
        'Herstellerbescheinigung nach § 6 1. BImSchV',
        renderYesNo(hasMakerCertificate, answerLabels),
      ),
    ),
  );
}

function renderSootRows(data: CertificateData): Html[] {
  const { soot1, soot2, soot3, oilDerivative } = data.findings.assessment.values;
  const sootNumbers = [soot1, soot2, soot3].filter((value) => value !== undefined).join(' / ');
  const derivatives =
    oilDerivative !== undefined && formatQuantity('oilDerivative', oilDerivative, 'de');
  return [
    renderHeadingRow(
      renderCell(html`<strong>Grenzwerte:</strong>`),
      renderInlineField('Rußzahl', renderLimit(data, 'sootNumber')),
      renderInlineField('CO-Gehalt', [renderEntry('1 300'), ' mg/kWh']),
    ),
    renderHeadingRow(
      renderCell(RESULT_HEADING),
      renderInlineField('Ölderivate', renderEntry('Keine')),
      renderInlineField('Abgasverlust', renderLimit(data, 'loss_pct')),
    ),
    renderRow(
      renderInlineField('Rußzahl-Einzelwerte', renderEntry(sootNumbers), 1.2),
      renderReading(data, 'Rußzahl-Mittelwert', 'sootNumber'),
      renderInlineField('Ölderivate', renderEntry(derivatives)),
      renderReading(data, 'CO-Gehalt', 'co_mgkWh'),
    ),
  ];
}

function renderLossRows(data: CertificateData): Html[] {
  const { assessment, emissionVerdict, emissionFailures, repeatDueOn } = data.findings;
  const lossResult = findLimitResult(data, 'loss_pct');
  const o2_pct = emissionVerdict ? assessment.values.o2_pct : null;
  const repeatBlank = renderBlank(repeatDueOn && GERMAN.formatDate(repeatDueOn));
  return [
    renderRow(
      renderReading(data, 'Wärmeträgertemperatur', 'boilerTemp_C'),
      renderReading(data, 'Verbrennungslufttemperatur', 'ambientTemp_C'),
      renderReading(data, 'Abgastemperatur', 'flueTemp_C'),
    ),
    renderRow(
      renderInlineField('Sauerstoffgehalt im Abgas', renderAmount('o2_pct', o2_pct)),
      renderReading(data, 'Druckdifferenz', 'draught_Pa'),
      renderInlineField('Abgasverlust', renderAmount('loss_pct', lossResult?.value)),
    ),
    renderRow(
      renderCell(
        renderOption(emissionVerdict === 'pass', 'Das Messergebnis entspricht der Verordnung.'),
        2,
      ),
      renderInlineField('Messunsicherheit', renderAmount('loss_pct', lossResult?.uncertainty)),
    ),
    renderRow(
      renderCell(
        renderOption(
          emissionVerdict === 'fail',
          html`Das Messergebnis entspricht <strong>nicht</strong> der Verordnung, weil
            ${renderReasons(emissionFailures)}<br />
            Der Betreiber ist verpflichtet, die notwendigen Verbesserungsmaßnahmen an der Anlage zu
            treffen.<br />
            Die Messung ist bis zum ${repeatBlank} zu wiederholen.`,
        ),
      ),
    ),
  ];
}

function renderClosing(data: CertificateData): Html[] {
  return [
    renderBox(renderRemarksRow(listRemarks(data)), renderAnalyzerRow(data)),
    renderSignatureBox(data, buildReportRequest('Wiederholungsmessung')),
  ];
}
