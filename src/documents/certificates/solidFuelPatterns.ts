import Decimal from 'decimal.js';
import { getMoistureLimit } from '../../domain/certificates/applianceData';
import { assessOldAppliance, GROUND_PARAGRAPHS } from '../../domain/installations/oldAppliances';
import type { ApplianceSnapshot } from '../../domain/measurement/applianceSnapshot';
import type { CheckItem } from '../../domain/measurement/checkItems';
import { SOLID_FUEL_REFERENCE_O2_PCT } from '../../domain/measurement/combustion';
import type { LimitResult } from '../../domain/measurement/compareLimits';
import { html, type Content, type Html } from '../frame/html';
import type { Letterhead } from '../frame/page';
import type { CertificateData } from './certificateData';
import {
  BIMSCHV_TITLE,
  buildReportRequest,
  listRemarks,
  renderAnalyzerRow,
  renderCertificateHead,
  renderCertificateTitle,
  renderRemarksRow,
  renderSignatureBox,
  type LegalBasisLabels,
} from './certificateFrame';
import {
  describeFuel,
  describeSystem,
  findLimitResult,
  formatOutputs,
  getYear,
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
  renderColumn,
  renderEntry,
  renderField,
  renderHeadingRow,
  renderInlineField,
  renderOption,
  renderRow,
  renderYesNo,
} from './formGrid';

type Question = readonly [label: string, item: CheckItem];

const ROOM_HEATER_BASES: LegalBasisLabels = {
  outletCheck: 'Überprüfung nach § 14 Absatz 1 1. BImSchV',
  first: 'Überprüfung nach § 14 Absatz 2 1. BImSchV',
  recurring: 'Überprüfung nach § 15 Absatz 2 1. BImSchV',
  repeatFirst: 'Wiederholungsüberprüfung nach § 14 Absatz 5 1. BImSchV',
  advice: 'Beratung nach § 4 Absatz 8 1. BImSchV',
};
const BOILER_BASES: LegalBasisLabels = {
  ...ROOM_HEATER_BASES,
  first: 'Messung und Überprüfung nach § 14 Absatz 2 1. BImSchV',
  recurring: 'Messung und Überprüfung nach § 15 Absatz 1 bzw. § 25 Absatz 4 1. BImSchV',
};

const CONDITION: Question = [
  'Ordnungsgemäßer technischer Zustand der Feuerungsanlage (§ 4 Absatz 1):',
  'technicalCondition',
];
const OPENING_DISTANCE: Question = [
  'Abstand zu Lüftungsöffnungen, Fenstern und Türen ausreichend (§ 19 Absatz 1 Satz 5, Absatz 2 Satz 1 Nummer 2):',
  'openingDistance',
];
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
const ROOM_HEATER_QUESTIONS: Question[] = [
  CONDITION,
  [
    'Feuerungsanlage nach Herstellerangaben für verwendete Brennstoffe (§ 4 Absatz 1) geeignet:',
    'fuelSuitability',
  ],
  [
    'Abstand der Austrittsöffnung des Schornsteins zum Dach ausreichend (§ 19 Absatz 1 Nummer 1):',
    'outletHeight',
  ],
  OPENING_DISTANCE,
];

const FUELS_LABEL = 'Eingesetzte Brennstoffe nach § 3 Absatz 1 (Nr.)';
const REPORT_REQUEST = buildReportRequest('Wiederholungsüberprüfung');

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
      renderProductRow(appliance, renderField('Baujahr', getYear(appliance.ratingPlateOn), 0.9)),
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

export function renderRoomHeaterPattern(letterhead: Letterhead, data: CertificateData): Content {
  const { appliance } = data.measurement;
  const plateDate = appliance.ratingPlateOn && GERMAN.formatDate(appliance.ratingPlateOn);
  return [
    renderCertificateHead(letterhead, data, ROOM_HEATER_BASES),
    renderTitle('Überprüfung und Beratung'),
    renderBox(
      renderProductRow(appliance, renderField('Datum auf dem Typenschild', plateDate, 1.5)),
      renderRow(renderDesignFields(appliance, 'Feuerstättenbauart nach Anlage 4')),
      renderRow(renderField(FUELS_LABEL, describeFuel(appliance))),
      renderRow(renderCell(renderGroundOptions(appliance))),
    ),
    renderQuestionBox(data, ROOM_HEATER_QUESTIONS),
    renderBox(renderResultRow(data)),
    renderAdviceBox(data),
    renderBox(renderRemarksRow(listSolidFuelRemarks(data)), renderAnalyzerRow(data)),
    renderSignatureBox(data, REPORT_REQUEST),
  ];
}

function renderTitle(work: string): Html {
  return renderCertificateTitle(
    `über das Ergebnis der ${work} für eine Feuerungsanlage für feste Brennstoffe gemäß der ${BIMSCHV_TITLE}`,
  );
}

function renderProductRow(appliance: ApplianceSnapshot, ageField: Html): Html {
  const { maker, model, serialNo, commissionedOn, nominalKw, technicalData } = appliance;
  const outputs = formatOutputs(technicalData.minKw, technicalData.maxKw, nominalKw);
  return renderRow(
    renderField(
      'Feuerstätte: Hersteller, Typ, Herstell-Nr.',
      joinParts([maker, model, serialNo]),
      3.6,
    ),
    ageField,
    renderField('Datum/Jahr der Errichtung', getYear(commissionedOn), 2.3),
    renderField('Leistungsbereich/Nennwärmeleistung kW', outputs, 3.5),
  );
}

function renderDesignFields(appliance: ApplianceSnapshot, designLabel: string): Html[] {
  const { applianceType } = appliance;
  const { design, feeding } = appliance.technicalData;
  const typeLabel = applianceType && GERMAN.getValueLabel('applianceType', applianceType);
  return [
    renderField(designLabel, design ?? typeLabel),
    renderField('Beschickungsart', feeding && GERMAN.getValueLabel('feeding', feeding)),
    renderField('Art der Anlage', describeSystem(appliance)),
  ];
}

/** The emission proofs here are those of § 4. An old heater's ground is stated as a remark. */
function renderGroundOptions(appliance: ApplianceSnapshot): Html[] {
  const status = assessOldAppliance(appliance);
  const proof = status?.isAgeKnown ? null : appliance.operatingGround;
  return [
    renderOption(
      proof === 'makerTest',
      'Positive Prüfbescheinigung liegt vor (§ 4 Absatz 3 oder Absatz 5 Nummer 2)',
    ),
    renderOption(
      appliance.applianceType === 'openFireplace' || status?.ground === 'historic',
      'Offener Kamin, zugelassen nur für gelegentlichen Betrieb (§ 4 Absatz 4), oder historische Feuerstätte (§ 26 Absatz 3 Nummer 5)',
    ),
    renderOption(
      proof === 'dustFilter',
      'Einrichtung zur Reduzierung der Staubemissionen vorhanden (§ 4 Absatz 5)',
    ),
    renderOption(
      proof === 'sweepMeasurement',
      'Messung durch eine Schornsteinfegerin oder einen Schornsteinfeger positiv (§ 4 Absatz 5 Nummer 1)',
    ),
  ];
}

function renderQuestionBox({ measurement }: CertificateData, questions: Question[]): Html {
  const answers = { ok: true, defective: false, notApplicable: null };
  return renderBox(
    questions.map(([label, item]) => {
      const answer = answers[measurement.checkResults[item] ?? 'notApplicable'];
      return renderRow(renderInlineField(label, renderYesNo(answer)));
    }),
  );
}

function renderEmissionRow(data: CertificateData): Html {
  const renderLine = (label: string, renderValue: (name: 'co_gm3' | 'dust_gm3') => Html): Html =>
    renderRow(
      renderCell(label, 3.85),
      renderInlineField('', renderValue('co_gm3'), 1.45),
      renderInlineField('', renderValue('dust_gm3'), 0.9),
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
          renderCell('Kohlenmonoxidgehalt', 1.45),
          renderCell('Staubgehalt', 0.9),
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

function renderResultRow({ findings }: CertificateData): Html {
  const { emissionVerdict, emissionFailures, repeatDueOn } = findings;
  const hasFailed = emissionVerdict === 'fail';
  const repeatBlank = renderBlank(repeatDueOn && GERMAN.formatDate(repeatDueOn));
  return renderRow(
    renderCell([
      renderOption(emissionVerdict === 'pass', 'Das Ergebnis entspricht der Verordnung.'),
      renderOption(
        hasFailed,
        html`Das Ergebnis entspricht <strong>nicht</strong> der Verordnung, weil
          ${renderReasons(emissionFailures)}`,
      ),
      renderOption(
        hasFailed,
        html`Die Mängel sind zu beseitigen. Danach ist bis zum ${repeatBlank} eine
        Wiederholungsüberprüfung erforderlich. Geben Sie bitte Nachricht, sobald diese erfolgen kann
        (§ 14 Absatz 5).`,
      ),
    ]),
  );
}

function renderAdviceBox({ measurement }: CertificateData): Html {
  const { appliance, checkResults, values } = measurement;
  const moistureLimit = getMoistureLimit(appliance) ?? '…';
  return renderBox(
    renderRow(
      renderCell([
        html`<div>
          Beratung wurde in folgenden Punkten durchgeführt (§ 4 Absatz 8, für handbeschickte
          Feuerungsanlagen):
        </div>`,
        renderOption(
          checkResults.operationAdvice === 'ok',
          'Sachgerechte Bedienung der Feuerungsanlage',
        ),
        renderOption(
          checkResults.storageAdvice === 'ok',
          'Ordnungsgemäße Lagerung des Brennstoffes',
        ),
        renderOption(
          checkResults.handlingAdvice === 'ok',
          'Besonderheiten beim Umgang mit festen Brennstoffen',
        ),
      ]),
      renderCell(
        renderOption(
          values.fuelMoisture_pct !== undefined,
          html`Feuchtegehalt im Brennstoff wurde gemessen (§ 3 Absatz 3):<br />
            Mittelwert: ${renderAmount('fuelMoisture_pct', values.fuelMoisture_pct)}<br />
            Sofern der Feuchtegehalt ${moistureLimit} % oder mehr beträgt, ist der Brennstoff vor
            der Verwendung nachzutrocknen.`,
        ),
      ),
    ),
  );
}

/** These patterns have no cell for other defects, nor for §§ 25 and 26. */
function listSolidFuelRemarks(data: CertificateData): string[] {
  const remarks = data.findings.defects.map(
    ({ text, deadline }) => `Mangel, zu beseitigen bis zum ${GERMAN.formatDate(deadline)}: ${text}`,
  );
  const status = assessOldAppliance(data.measurement.appliance);
  if (status?.isAgeKnown && status.rule === 'roomHeater') {
    const { ground, deadline } = status;
    remarks.push(
      ground
        ? `Weiterbetrieb nach ${GROUND_PARAGRAPHS[ground]}: ${GERMAN.getValueLabel('operatingGround', ground)}.`
        : `Ein Nachweis für den Weiterbetrieb nach § 26 liegt nicht vor. Die Frist zur Nachrüstung oder Außerbetriebnahme endete am ${GERMAN.formatDate(deadline)}.`,
    );
  }
  return [...remarks, ...listRemarks(data)];
}
