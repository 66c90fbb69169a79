import Decimal from 'decimal.js';
import { QUANTITIES, QUANTITY_NAMES, type QuantityName } from '../measurement/quantities';

const MEAN_SIGN = 'ø';

// testo's ids, then its English and German labels. "qA +" (QAgr) is not the statutory loss.
const MAKER_LABELS: Partial<Record<QuantityName, string[]>> = {
  flueTemp_C: ['T_Flue', 'FT'],
  ambientTemp_C: ['T_Air', 'VT'],
  o2_pct: ['O2'],
  co2_pct: ['CO2'],
  co_ppm: ['CO_Dil', 'CO'],
  coUndiluted_ppm: ['CO_Norm', 'uCO', 'COunv'],
  draught_Pa: ['P_Draft', 'Draught', 'Zug'],
  loss_pct: ['QAnet', 'qA'],
  soot1: ['Rußzahl 1'],
  soot2: ['Rußzahl 2'],
  soot3: ['Rußzahl 3'],
  oilDerivative: ['Ölderivat'],
  boilerTemp_C: ['WTT'],
};

// Kehrtag's own labels, for text codes.
const ANNULUS_LABELS: Partial<Record<QuantityName, string[]>> = {
  annulusO2Diff_pct: ['RS-O2'],
  annulusTemp_C: ['RS-T'],
  annulusPressure_Pa: ['RS-P'],
};

const QUANTITIES_BY_LABEL = new Map(
  QUANTITY_NAMES.flatMap((name) =>
    [name, ...(MAKER_LABELS[name] ?? ANNULUS_LABELS[name] ?? [])].map(
      (label) => [normalizeLabel(label), name] as const,
    ),
  ),
);

const PASCALS_PER_UNIT = new Map([
  ['mbar', 100],
  ['hpa', 100],
]);

function normalizeLabel(label: string): string {
  return label
    .toLowerCase()
    .replace(/[\s.]/g, '')
    .replace(MEAN_SIGN, '')
    .replace('₂', '2')
    .replace('³', '3')
    .replace('ß', 'ss')
    .replace('ö', 'oe');
}

export function isMeanLabel(label: string): boolean {
  return label.toLowerCase().includes(MEAN_SIGN);
}

/**
 * Returns a function that names the quantity behind one of a reading's `labels`. "AT" is the
 * flue temperature in German and the air temperature in English, so the other labels decide it.
 */
export function createLabelResolver(
  labels: string[],
): (label: string) => QuantityName | 'ambiguous' | undefined {
  const quantities = new Set(labels.map((label) => QUANTITIES_BY_LABEL.get(normalizeLabel(label))));
  const hasFlue = quantities.has('flueTemp_C');
  const hasAir = quantities.has('ambientTemp_C');
  return (label) => {
    const normalizedLabel = normalizeLabel(label);
    if (normalizedLabel !== 'at') return QUANTITIES_BY_LABEL.get(normalizedLabel);
    if (hasFlue === hasAir) return 'ambiguous';
    return hasAir ? 'flueTemp_C' : 'ambientTemp_C';
  };
}

/** Converts `value` from `unit` to its quantity's unit. Returns null if the unit does not fit. */
export function convertValue(
  name: QuantityName,
  value: Decimal.Value,
  unit: string,
): { name: QuantityName; value: Decimal } | null {
  const givenUnit = normalizeUnit(unit);
  const ownUnit = normalizeUnit(QUANTITIES[name].unit);
  if (givenUnit === ownUnit || givenUnit === '') return { name, value: new Decimal(value) };
  if (ownUnit === 'ppm' && givenUnit === 'mg/kwh') {
    return { name: 'co_mgkWh', value: new Decimal(value) };
  }
  if (ownUnit === 'c' && givenUnit === 'f') {
    return { name, value: Decimal.sub(value, 32).div(1.8).toDecimalPlaces(1) };
  }
  const pascals = ownUnit === 'pa' && PASCALS_PER_UNIT.get(givenUnit);
  return pascals ? { name, value: Decimal.mul(value, pascals) } : null;
}

function normalizeUnit(unit: string): string {
  return normalizeLabel(unit).replace(/^(°|vol-?)/, '');
}
