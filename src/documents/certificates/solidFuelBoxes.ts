import { getMoistureLimit } from '../../domain/certificates/applianceData';
import { assessOldAppliance, GROUND_PARAGRAPHS } from '../../domain/installations/oldAppliances';
import type { ApplianceSnapshot } from '../../domain/measurement/applianceSnapshot';
import type { CheckItem } from '../../domain/measurement/checkItems';
import { html, type Html } from '../../domain/text/html';
import type { CertificateData } from './certificateData';
import {
  BIMSCHV_TITLE,
  buildReportRequest,
  listRemarks,
  renderCertificateTitle,
  type LegalBasisLabels,
} from './certificateFrame';
import {
  describeSystem,
  formatOutputs,
  formatYear,
  joinParts,
  renderAmount,
  renderReasons,
} from './certificateTexts';
import {
  GERMAN,
  renderBlank,
  renderBox,
  renderCell,
  renderField,
  renderInlineField,
  renderOption,
  renderRow,
  renderYesNo,
} from './formGrid';

export type Question = readonly [label: string, item: CheckItem];

export const SOLID_FUEL_BASES: LegalBasisLabels = {
  outletCheck: 'Überprüfung nach § 14 Absatz 1 1. BImSchV',
  first: 'Überprüfung nach § 14 Absatz 2 1. BImSchV',
  recurring: 'Überprüfung nach § 15 Absatz 2 1. BImSchV',
  repeatFirst: 'Wiederholungsüberprüfung nach § 14 Absatz 5 1. BImSchV',
  advice: 'Beratung nach § 4 Absatz 8 1. BImSchV',
};

export const CONDITION: Question = [
  'Ordnungsgemäßer technischer Zustand der Feuerungsanlage (§ 4 Absatz 1):',
  'technicalCondition',
];

export const OPENING_DISTANCE: Question = [
  'Abstand zu Lüftungsöffnungen, Fenstern und Türen ausreichend (§ 19 Absatz 1 Satz 5, Absatz 2 Satz 1 Nummer 2):',
  'openingDistance',
];

export const FUELS_LABEL = 'Eingesetzte Brennstoffe nach § 3 Absatz 1 (Nr.)';

export const REPORT_REQUEST = buildReportRequest('Wiederholungsüberprüfung');

export function renderTitle(work: string): Html {
  return renderCertificateTitle(
    `über das Ergebnis der ${work} für eine Feuerungsanlage für feste Brennstoffe gemäß der ${BIMSCHV_TITLE}`,
  );
}

export function renderProductRow(appliance: ApplianceSnapshot, ageField: Html): Html {
  const { maker, model, serialNo, commissionedOn, nominalKw, technicalData } = appliance;
  const outputs = formatOutputs(technicalData.minKw, technicalData.maxKw, nominalKw);
  return renderRow(
    renderField(
      'Feuerstätte: Hersteller, Typ, Herstell-Nr.',
      joinParts([maker, model, serialNo]),
      3.6,
    ),
    ageField,
    renderField('Datum/Jahr der Errichtung', formatYear(commissionedOn), 2.3),
    renderField('Leistungsbereich/Nennwärmeleistung kW', outputs, 3.5),
  );
}

export function renderDesignFields(appliance: ApplianceSnapshot, designLabel: string): Html[] {
  const { applianceType } = appliance;
  const { design, feeding } = appliance.technicalData;
  const typeLabel = applianceType && GERMAN.getValueLabel('applianceType', applianceType);
  return [
    renderField(designLabel, design ?? typeLabel),
    renderField('Beschickungsart', feeding && GERMAN.getValueLabel('feeding', feeding)),
    renderField('Art der Anlage', describeSystem(appliance)),
  ];
}

export function renderQuestionBox({ measurement }: CertificateData, questions: Question[]): Html {
  const answers = { ok: true, defective: false, notApplicable: null };
  return renderBox(
    questions.map(([label, item]) => {
      const answer = answers[measurement.checkResults[item] ?? 'notApplicable'];
      return renderRow(renderInlineField(label, renderYesNo(answer)));
    }),
  );
}

export function renderResultRow({ findings }: CertificateData): Html {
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

export function renderAdviceBox({ measurement }: CertificateData): Html {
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
export function listSolidFuelRemarks(data: CertificateData): string[] {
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
