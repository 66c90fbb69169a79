import { isGermany } from '../../../src/domain/addresses/country';
import type { ParsedValue } from './parsedValue';

// 12, 12 b, 1-3, 12a/b, 7 1/2
const HOUSE_NO = String.raw`\d{1,4}(?: \d/\d)?(?: ?[a-z])?(?: ?[-–/+] ?(?:\d{1,4}(?: ?[a-z])?|[a-z]))*`;
const ANNEX = String.raw`(?:,? (?:Hinterhaus|Vorderhaus|Seitenflügel|Rückgebäude|HH|VH|EG|DG|\d\. ?OG)\b.*)?`;
const TRAILING_HOUSE_NO_PATTERN = new RegExp(
  String.raw`^(\P{L}*\p{L}.*?)(?:,? |(?<=\p{L}{2}\.?))(?:Nr\.? ?)?(${HOUSE_NO}${ANNEX})$`,
  'iu',
);
const LEADING_HOUSE_NO_PATTERN = /^(\d{1,4}[a-z]?(?:-\d{1,4})?),? (\p{L}.*)$/iu;
// In "An der B 6" and "Straße 52" the number is part of the name.
const NUMBERED_ROAD_PATTERN = /^Stra(ß|ss)e$|(^| )[ABKLS]$/i;
const CITY_LINE_PATTERN = /^((?:[A-Z]{1,2}-)?\d{4,5}) (\p{L}.*)$/u;
const FULL_ADDRESS_PATTERN = /^(.+?)(?:, ?| (?=\d{5}))((?:[A-Z]{1,2}-)?\d{4,5} \p{L}{2}.*)$/u;
// A spreadsheet may have formatted it as a number: 1067, 1.067, 1067,00.
const GERMAN_POSTCODE_PATTERN = /^(?:DE?[- ]?)?(\d{1,2})[., ]?(\d{3})(?:[.,]00?)?$/i;
// What a spreadsheet makes of the house number 1-3.
const DATE_LIKE_PATTERN =
  /^\d{4}-\d\d-\d\d$|^\d\d?[./]\d\d?[./]\d{4}$|^\d\d?(\. ?|-)(Jan|Feb|M[äa]r|Mrz|Apr|Ma[iy]|Ju[nl]|Aug|Sep|O[ck]t|Nov|De[cz])$/i;

export function splitStreetLine(line: string): { street: string; houseNo?: string } {
  const [, street, houseNo] = TRAILING_HOUSE_NO_PATTERN.exec(line) ?? [];
  if (street && !NUMBERED_ROAD_PATTERN.test(street)) return { street, houseNo };
  const [, leadingHouseNo, trailingStreet] = LEADING_HOUSE_NO_PATTERN.exec(line) ?? [];
  return { street: trailingStreet ?? line, houseNo: leadingHouseNo };
}

/** Splits `01067 Dresden`. */
export function splitCityLine(line: string): { postcode?: string; city: string } {
  const [, postcode, city = line] = CITY_LINE_PATTERN.exec(line) ?? [];
  return { postcode, city };
}

/** Splits `Hauptstr. 12, 01067 Dresden`. */
export function splitFullAddress(address: string): { streetLine: string; cityLine?: string } {
  const [, streetLine = address, cityLine] = FULL_ADDRESS_PATTERN.exec(address) ?? [];
  return { streetLine, cityLine };
}

export function parseHouseNo(text: string): ParsedValue<string> {
  return DATE_LIKE_PATTERN.test(text)
    ? { problem: 'convertedBySpreadsheet' }
    : { value: text.replaceAll('–', '-') };
}

export function parseGermanPostcode(text: string): ParsedValue<string> {
  const match = GERMAN_POSTCODE_PATTERN.exec(text);
  return match
    ? { value: match.slice(1).join('').padStart(5, '0') }
    : { problem: 'invalidPostcode' };
}

export function isForeignAddress(postcode: string, country: string | undefined): boolean {
  if (country) return !isGermany(country);
  return /^(?!DE?-)[A-Z]{1,2}-/.test(postcode);
}
