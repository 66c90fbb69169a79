export interface HouseNoParts {
  houseNo?: string;
  /** The label of a flat, such as `Whg. 3` or `2. OG links`. */
  unit?: string;
  /** Set if some of the text was left out, or if it can be split in another way. */
  isUnclear?: boolean;
}

export interface StreetLineParts extends HouseNoParts {
  street: string;
}

const WORD_END = String.raw`(?![\p{L}\d])`;
const LABEL = String.raw`[. -]*(?:Nr\.? ?)?(?:\d+(?:\.\d+)?[a-z]?|(?<=[. ])[a-z])${WORD_END}`;
const STOREY = String.raw`(?:OG|UG|Etage|Etg|Stock|Stockwerk|Obergescho(?:ss|ß))${WORD_END}`;
// Without its point, a storey's number must follow the house's: "12, 2 OG", but not "Ring 2 OG".
const NUMBERED_FLOOR = String.raw`(?:\d\d?\.|(?<=\d ?[a-z]?[ ,/]+)\d\d?) ?${STOREY}|${STOREY} \d\d?${WORD_END}`;
const NAMED_FLOOR = String.raw`(?:[EDUO]G|(?:Erd|Dach|Ober|Unter)gescho(?:ss|ß)|Parterre|Souterrain)${WORD_END}`;
const NUMBERED_FLAT = String.raw`(?:Wohnung|Whng|Whg|WE|App|Apt|Appartement|Apartment|Flat)${LABEL}`;
const SIDE = String.raw`(?:,? (?:links|rechts|mitte|vorne?|hinten|li|re|mi)${WORD_END}\.?)*`;
const FLAT_PART = String.raw`(?:${NUMBERED_FLAT}|${NUMBERED_FLOOR}|${NAMED_FLOOR})${SIDE}`;
// At the start or after a number, so never in a street's name such as "Im Parterre".
const FLAT_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\d])(?<=^|\d.*)${FLAT_PART}(?:,? ${FLAT_PART})*`,
  'iu',
);

// 12, 12 b, 5½, 7 1/2. The letter is not the start of "u. 5" or "c/o".
const LETTER = String.raw`(?!c/o)[a-z]${WORD_END}(?!\. ?\S)`;
const NUMBER = String.raw`\d{1,4}(?!\d)(?: \d/\d| ?[¼½¾⅓⅔])?(?:[a-z]{2}${WORD_END}| ?${LETTER})?`;
// 1-3, 12a/b, 3 u. 5 and 7, 9, 11
const NUMBERS = String.raw`${NUMBER}(?: ?(?:[-–/+&,]|u\.|und|bis) ?(?:${NUMBER}|${LETTER}))*`;
// It tells two buildings at one number apart, so it belongs to the house number.
const BUILDING = String.raw`(?:(?:Haus|Hs|Gebäude|Geb|Block|Aufgang|Aufg|Eingang|Parzelle)${LABEL}|(?:(?:Hinter|Vorder|Garten|Neben)haus|(?:Rück|Neben|Hof)gebäude|Seitenflügel|HH|VH)${WORD_END})`;
const HOUSE_NO_PATTERN = new RegExp(String.raw`^${NUMBERS}(?:,? ${BUILDING})*`, 'iu');
// After a separator, or attached to a word: "Bahnhofstr.7a", but not the block "Q7".
const NUMBER_START_PATTERN = /(?<=[ ,#]|\p{L}{2}\.?)\d/gu;
const STREET_END_PATTERN = /[ ,:]+(?:(?:(?:Haus|Hs)[. -]*)?N[ro]\.?|Hausnummer|Nummer|#)? ?$/i;
const LEADING_HOUSE_NO_PATTERN = /^(\d{1,4}[a-z]?(?:-\d{1,4})?),? (\p{L}.*)$/iu;
// In "An der B 6", "Straße 52" and Mannheim's "Q 7" the number is part of the name.
const NUMBERED_ROAD_PATTERN = /^(Str(aße|asse|\.)|[A-U])$| [ABKLS]$/i;
// As in "Straße des 17. Juni".
const DAY_AND_MONTH_PATTERN =
  /^\d\d?\.? ?(Jan(uar)?|Feb(ruar)?|M(ä|ae)rz|April|Mai|Ju[nl]i|Aug(ust)?|Okt(ober)?|(Sept|Nov|Dez)(ember)?)(\b|str|platz|weg)/i;
const POST_BOX_PATTERN = /^(Postfach|PF\b|P\.? ?O\.? Box)/i;
const SEPARATORS_AT_ENDS_PATTERN = /^[ ,/()–-]+|[ ,/(–-]+$/g;
const TEXT_PATTERN = /[\p{L}\d]/u;

/** Splits `Hauptstr. 12 b, Whg. 3`. */
export function splitStreetLine(line: string): StreetLineParts {
  if (POST_BOX_PATTERN.test(line)) return { street: line };
  const { unit, text } = extractUnit(line);
  return { ...splitAtHouseNo(text), unit };
}

/** Splits the content of a column of house numbers, such as `12 Whg. 3`. */
export function splitHouseNo(cellText: string): HouseNoParts {
  const { unit, text } = extractUnit(cellText);
  return HOUSE_NO_PATTERN.test(text) ? { ...readHouseNo(text), unit } : { houseNo: cellText };
}

function extractUnit(line: string): { unit?: string; text: string } {
  const unit = FLAT_PATTERN.exec(line)?.[0];
  if (!unit) return { text: line };
  const text = line.replace(FLAT_PATTERN, '').replace('()', '');
  return { unit, text: text.replace(SEPARATORS_AT_ENDS_PATTERN, '') };
}

/** The house number is the first number that is no part of the street's name. */
function splitAtHouseNo(line: string): StreetLineParts {
  let hasSkippedNumber = false;
  for (const { index } of line.matchAll(NUMBER_START_PATTERN)) {
    const before = line.slice(0, index).replace(STREET_END_PATTERN, '');
    const after = line.slice(index);
    if (!/\p{L}/u.test(before)) continue;
    if (NUMBERED_ROAD_PATTERN.test(before) || DAY_AND_MONTH_PATTERN.test(after)) continue;
    // "Bundesstraße 5 12"
    if (/^ \d{1,4}(?![\d.])/.test(after.replace(HOUSE_NO_PATTERN, ''))) {
      hasSkippedNumber = true;
      continue;
    }
    // "c/o Roth, Ring 3"
    const street = before.replace(/^.*, ?/, '');
    const { houseNo, isUnclear } = readHouseNo(after);
    const isStreetUnclear = hasSkippedNumber || street !== before || /\d{4}/.test(street);
    return { street, houseNo, isUnclear: isStreetUnclear || isUnclear };
  }
  const [, houseNo, street = line] = LEADING_HOUSE_NO_PATTERN.exec(line) ?? [];
  // The number that ends "Planstraße A 4" may be the house's.
  return /\d ?[a-z]?$/i.test(street) ? { street, houseNo, isUnclear: true } : { street, houseNo };
}

function readHouseNo(text: string): HouseNoParts {
  const houseNo = HOUSE_NO_PATTERN.exec(text)?.[0].replaceAll('–', '-');
  const hasRemainder = TEXT_PATTERN.test(text.slice(houseNo?.length));
  return hasRemainder ? { houseNo, isUnclear: true } : { houseNo };
}
