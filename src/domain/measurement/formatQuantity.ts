import Decimal from 'decimal.js';
import { createFormat } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { Language } from '../../i18n/language';
import {
  ASSESSED_QUANTITIES,
  isBinaryQuantity,
  type AssessedQuantityName,
  type AssessedValues,
} from './quantities';

const NO_BREAK_SPACE = '\u00a0';

/** Has no thousands separator, which a reader of the other language would take for a decimal. */
export function formatDigits(value: number, minDecimals: number, language: Language): string {
  const decimal = new Decimal(value);
  return decimal
    .toFixed(Math.max(minDecimals, decimal.decimalPlaces()))
    .replace('.', createFormat(language).decimalSeparator);
}

/** A value with its unit, such as `8.0 %`. */
export function formatQuantity(
  name: AssessedQuantityName,
  value: number,
  language: Language,
  minDecimals: number = ASSESSED_QUANTITIES[name].decimals,
): string {
  if (isBinaryQuantity(name)) {
    return i18n.getFixedT(
      language,
      'measurement',
    )(`binaryValues.${name}.${value > 0 ? 'yes' : 'no'}`);
  }
  const digits = formatDigits(value, minDecimals, language).replace('-', '−');
  return `${digits}${NO_BREAK_SPACE}${ASSESSED_QUANTITIES[name].unit}`.trimEnd();
}

/** A limit as the statute writes it, such as `11 %`. */
export function formatLimit(name: AssessedQuantityName, limit: number, language: Language): string {
  return formatQuantity(name, limit, language, 0);
}

/** Those of `names` that have a value, such as `O₂ 4.0 % · Draught −8.5 Pa`. */
export function summarizeValues(
  values: AssessedValues,
  names: readonly AssessedQuantityName[],
  language: Language,
): string {
  const t = i18n.getFixedT(language, 'measurement');
  const parts = names.flatMap((name) => {
    const value = values[name];
    return value === undefined
      ? []
      : `${t(`quantities.${name}`)} ${formatQuantity(name, value, language)}`;
  });
  return parts.join(' · ');
}
