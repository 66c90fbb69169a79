import type { TechnicalData } from '../../domain/installations/technicalData';
import type { ApplianceSnapshot } from '../../domain/measurement/applianceSnapshot';
import { isGasFuel } from '../../domain/measurement/combustion';
import { isSolidFuel } from '../../domain/measurement/statutoryLimits';
import { html, type Content, type Html } from '../../domain/text/html';
import type { Letterhead } from '../frame/page';
import type { CertificateData } from './certificateData';
import {
  KUEO_TITLE,
  listRemarks,
  renderAnalyzerRow,
  renderCertificateHead,
  renderCertificateTitle,
  renderSignatureBox,
  STATE_RULES,
  type LegalBasisLabels,
} from './certificateFrame';
import { formatAmount, formatYear, joinParts, renderReading } from './certificateTexts';
import {
  renderBox,
  renderCell,
  renderField,
  renderOption,
  renderRow,
  renderTick,
} from './formGrid';
import { renderInspectionBox, type CheckLine } from './inspectionBox';

const LEGAL_BASES: LegalBasisLabels = {
  inspection: 'Überprüfung nach § 1 KÜO',
  repeatInspection: 'Wiederholungsüberprüfung nach § 1 Absatz 2 KÜO',
};

const CHECKS: CheckLine[][] = [
  [
    ['Verbrennungsluft/Lüftung', 'combustionAir'],
    ['Gerät:'],
    ['– Standsicherheit', 'stability'],
    ['– äußerer Zustand', 'outerCondition'],
    ['– Abstände', 'clearances'],
    ['Schalldämpfer', 'silencer'],
  ],
  [
    ['Abgasabzug:', 'flueGasDischarge'],
    ['– am Gerät', 'dischargeAtAppliance'],
    ['– am Abgasstutzen', 'dischargeAtSpigot'],
    ['– am Schalldämpfer', 'dischargeAtSilencer'],
    ['Verbindungsstück', 'connector'],
    ['Abgasleitung', 'flue'],
  ],
];

const REPORT_REQUEST =
  'Falls Mängel festgestellt worden sind, die innerhalb einer Frist zu beseitigen sind, geben Sie bitte Nachricht, sobald die Mängel beseitigt sind bzw. die Wiederholungsüberprüfung erfolgen kann.';

/** The certificate for a CHP unit, heat pump, engine, fuel cell or emergency generator. */
export function renderPowerUnitPattern(letterhead: Letterhead, data: CertificateData): Content {
  return [
    renderCertificateHead(letterhead, data, LEGAL_BASES),
    renderTitle(data.measurement.appliance),
    renderApplianceBox(data),
    renderInspectionBox(data, CHECKS, [renderReading(data, 'Abgastemperatur', 'flueTemp_C')]),
    renderBox(renderAnalyzerRow(data)),
    renderSignatureBox(data, REPORT_REQUEST),
  ];
}

function renderOptionLine(options: readonly (readonly [isTicked: boolean, label: string])[]): Html {
  return html`<div>
    ${options.map(([isTicked, label]) => html`${renderTick(isTicked)} ${label} &nbsp; `)}
  </div>`;
}

function renderTitle({ applianceType, fuel }: ApplianceSnapshot): Html {
  return renderCertificateTitle([
    html`<div>über das Ergebnis der Überprüfung an</div>`,
    renderOptionLine([
      [applianceType === 'chp', 'einem Blockheizkraftwerk (BHKW)'],
      [applianceType === 'engine', 'einem ortsfesten Verbrennungsmotor'],
    ]),
    renderOptionLine([
      [applianceType === 'emergencyGenerator', 'einem Notstromaggregat'],
      [applianceType === 'heatPump', 'einer Wärmepumpe'],
      [applianceType === 'fuelCell', 'einem Brennstoffzellenheizgerät'],
      [false, '…'],
    ]),
    html`<div>für</div>`,
    renderOptionLine([
      [isGasFuel(fuel), 'gasförmige Brennstoffe'],
      [fuel === 'oil', 'flüssige Brennstoffe'],
      [isSolidFuel(fuel), 'feste Brennstoffe'],
    ]),
    html`<div>gemäß der ${KUEO_TITLE} oder ${STATE_RULES}</div>`,
  ]);
}

function renderApplianceBox(data: CertificateData): Html {
  const { appliance } = data.measurement;
  const { maker, model, serialNo, commissionedOn, roomSealed, technicalData } = appliance;
  return renderBox(
    renderRow(
      renderField(
        'Anlagenbeschreibung: Hersteller, Typ, Herstell-Nr., Errichtung',
        joinParts([maker, model, serialNo, formatYear(commissionedOn)]),
      ),
    ),
    renderRow(
      renderField('Nennleistung', formatAmount(appliance.nominalKw, 'kW')),
      renderField('Thermische Leistung', formatAmount(technicalData.thermalKw, 'kW')),
      renderField('Aufstellraum', appliance.location),
      renderField('Raumgröße', formatAmount(technicalData.roomVolume_m3, 'm³')),
    ),
    renderRow(
      renderCell([
        renderOption(!roomSealed, 'raumluftabhängig'),
        renderOption(roomSealed, 'raumluftunabhängig'),
      ]),
      renderField('Sonstiges:', listRemarks(data).join('\n'), 3),
    ),
    renderRow(renderCell([html`<div>Abgasanlage für</div>`, renderFlueOptions(technicalData)])),
  );
}

function renderFlueOptions({ flueProperties = [] }: TechnicalData): Html {
  return renderOptionLine([
    [flueProperties.includes('negativePressure'), 'Unterdruck (N)'],
    [flueProperties.includes('positivePressure'), 'Überdruck (P)'],
    [flueProperties.includes('highPressure'), 'hohen Überdruck (H)'],
    [false, '…'],
    [flueProperties.includes('welded'), 'dicht geschweißt'],
  ]);
}
