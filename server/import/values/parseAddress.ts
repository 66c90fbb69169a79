import { isGermany } from '../../../src/domain/addresses/country';
import type { ParsedValue } from './parsedValue';
import { splitHouseNo, type HouseNoParts } from './parseStreetLine';

const CITY_LINE_PATTERN = /^((?:[A-Z]{1,2}-)?\d{4,5}) (\p{L}.*)$/u;
const CITY_LINE = String.raw`(?<cityLine>(?:[A-Z]{1,2}-)?\d{4,5} \p{L}{2}[^,]*)`;
const FULL_ADDRESS_PATTERNS = [
  String.raw`^(?<streetLine>.+?)(?:, ?| [-–/] | (?=(?:[A-Z]{1,2}-)?\d{5}))${CITY_LINE}(?:, ?(?<rest>.*))?$`,
  String.raw`^${CITY_LINE}, ?(?<streetLine>.+)$`,
].map((source) => new RegExp(source, 'u'));
const PART_SEPARATOR_PATTERN = / ?[·•|;] ?/g;
// A spreadsheet may have formatted it as a number: 1067, 1.067, 1067,00.
const GERMAN_POSTCODE_PATTERN = /^(?:DE?[- ]?)?(\d{1,2})[., ]?(\d{3})(?:[.,]00?)?$/i;
// What a spreadsheet makes of the house number 1-3.
const DATE_LIKE_PATTERN =
  /^\d{4}-\d\d-\d\d$|^\d\d?[./]\d\d?[./]\d{4}$|^\d\d?(\. ?|-)(Jan|Feb|M[äa]r|Mrz|Apr|Ma[iy]|Ju[nl]|Aug|Sep|O[ck]t|Nov|De[cz])$/i;

/** Splits `01067 Dresden`. */
export function splitCityLine(line: string): { postcode?: string; city: string } {
  const [, postcode, city = line] = CITY_LINE_PATTERN.exec(line) ?? [];
  return { postcode, city };
}

/** Splits `Hauptstr. 12, 01067 Dresden`, in either order. */
export function splitFullAddress(address: string): { streetLine: string; cityLine?: string } {
  const text = address.replace(PART_SEPARATOR_PATTERN, ', ');
  const pattern = FULL_ADDRESS_PATTERNS.find((candidate) => candidate.test(text));
  const { streetLine = text, cityLine, rest } = pattern?.exec(text)?.groups ?? {};
  return { streetLine: rest && !isGermany(rest) ? `${streetLine}, ${rest}` : streetLine, cityLine };
}

export function parseHouseNo(text: string): ParsedValue<HouseNoParts> {
  if (DATE_LIKE_PATTERN.test(text)) return { problem: 'convertedBySpreadsheet' };
  // A spreadsheet may have formatted it as a decimal number.
  return { value: splitHouseNo(text.replace(/^(\d+)[.,]00?$/, '$1')) };
}

export function parseGermanPostcode(text: string): ParsedValue<string> {
  const match = GERMAN_POSTCODE_PATTERN.exec(text);
  return match
    ? { value: match.slice(1).join('').padStart(5, '0') }
    : { remark: 'invalidPostcode' };
}

export function isForeignAddress(postcode: string, country: string | undefined): boolean {
  if (country) return !isGermany(country);
  return /^(?!DE?-)[A-Z]{1,2}-/.test(postcode);
}
