import { listFuelNumbers } from '../../domain/certificates/applianceData';
import { isRoomHeater } from '../../domain/installations/applianceTypes';
import type { ApplianceSnapshot } from '../../domain/measurement/applianceSnapshot';
import type { LimitedQuantity } from '../../domain/measurement/appliedLimits';
import type { LimitResult } from '../../domain/measurement/compareLimits';
import { formatDigits } from '../../domain/measurement/formatQuantity';
import {
  ASSESSED_QUANTITIES,
  type AssessedQuantityName,
} from '../../domain/measurement/quantities';
import { isSolidFuel } from '../../domain/measurement/statutoryLimits';
import { html, type Content, type Html } from '../../domain/text/html';
import type { CertificateData } from './certificateData';
import { GERMAN, renderBlank, renderEntry, renderInlineField } from './formGrid';

type OptionalNumber = number | null | undefined;

export function joinParts(parts: readonly (string | OptionalNumber | false)[]): string {
  return parts.filter(Boolean).join(', ');
}

export function formatAmount(value: OptionalNumber, unit: string): string {
  return value ? `${GERMAN.formatNumber(value)}\u00a0${unit}` : '';
}

/** `4,8–24 kW / 20 kW`, with a dash for a part that is unknown. */
export function formatOutputs(
  minKw: OptionalNumber,
  maxKw: OptionalNumber,
  outputKw: OptionalNumber,
): string {
  const range = [minKw, maxKw].flatMap((value) => (value ? GERMAN.formatNumber(value) : []));
  if (range.length === 0 && !outputKw) return '';
  const rangeText = range.length > 0 ? `${range.join('–')}\u00a0kW` : '–';
  return `${rangeText} / ${formatAmount(outputKw, 'kW') || '–'}`;
}

export function formatYear(date: string | null): string | undefined {
  return date?.slice(0, 'YYYY'.length);
}

/** `Erdgas (Nr. 10)`. */
export function describeFuel(appliance: ApplianceSnapshot): string {
  const { fuelNumbers = [] } = appliance.technicalData;
  if (isSolidFuel(appliance.fuel) && fuelNumbers.length > 0) {
    return fuelNumbers.map((number) => GERMAN.getValueLabel('fuelNumbers', number)).join('; ');
  }
  const name = appliance.fuel ? GERMAN.getValueLabel('fuel', appliance.fuel) : '';
  const numbers = listFuelNumbers(appliance);
  return numbers.length > 0 ? `${name} (Nr.\u00a0${numbers.join(', ')})` : name;
}

/** "Art der Anlage", in the terms of 1. BImSchV Anlage 2 no. 4. */
export function describeSystem({ applianceType, technicalData }: ApplianceSnapshot): string {
  if (isRoomHeater(applianceType)) return 'Einzelraumfeuerungsanlage';
  if (applianceType === 'waterHeater') return 'Warmwassererzeugung';
  const { systemType } = technicalData;
  if (systemType) return GERMAN.getValueLabel('systemType', systemType);
  return applianceType === 'boiler' ? 'Heizung' : '';
}

/** A number beside the pattern's unit, which stays if the number is missing. */
export function renderAmount(
  name: AssessedQuantityName,
  value: OptionalNumber,
  minDecimals: number = ASSESSED_QUANTITIES[name].decimals,
): Html {
  const digits = value == null ? '' : formatDigits(value, minDecimals, 'de').replace('-', '−');
  return html`${renderEntry(digits)} ${ASSESSED_QUANTITIES[name].unit}`;
}

export function renderReading(
  { findings }: CertificateData,
  label: string,
  name: AssessedQuantityName,
): Html {
  return renderInlineField(label, renderAmount(name, findings.assessment.values[name]));
}

export function findLimitResult(
  { findings }: CertificateData,
  name: LimitedQuantity,
): LimitResult | undefined {
  return findings.assessment.results.find(({ quantity }) => quantity === name);
}

/** Blank if no statutory limit applies, or if the appliance's record leaves open which. */
export function renderLimit(data: CertificateData, name: LimitedQuantity): Html {
  const result = findLimitResult(data, name);
  const isUndetermined = data.findings.assessment.limits.quantities[name]?.undetermined;
  return renderAmount(name, isUndetermined ? null : result?.limit, 0);
}

/** Continues the pattern's "… entspricht nicht der Verordnung, weil". */
export function renderReasons(failures: readonly string[]): Content {
  if (failures.length === 0) return renderBlank(null);
  return ['festgestellt wurde: ', renderEntry(failures.join(' '))];
}
