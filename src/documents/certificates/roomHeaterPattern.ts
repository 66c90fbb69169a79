import { assessOldAppliance } from '../../domain/installations/oldAppliances';
import type { ApplianceSnapshot } from '../../domain/measurement/applianceSnapshot';
import { type Content, type Html } from '../../domain/text/html';
import type { Letterhead } from '../frame/page';
import type { CertificateData } from './certificateData';
import {
  renderAnalyzerRow,
  renderCertificateHead,
  renderRemarksRow,
  renderSignatureBox,
} from './certificateFrame';
import { describeFuel } from './certificateTexts';
import { GERMAN, renderBox, renderCell, renderField, renderOption, renderRow } from './formGrid';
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

export function renderRoomHeaterPattern(letterhead: Letterhead, data: CertificateData): Content {
  const { appliance } = data.measurement;
  const plateDate = appliance.ratingPlateOn && GERMAN.formatDate(appliance.ratingPlateOn);
  return [
    renderCertificateHead(letterhead, data, SOLID_FUEL_BASES),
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
