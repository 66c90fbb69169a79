// The workbook reader returns a number without its format, so 00417 would lose its zeros.

// A cell's start tag, its formula if it has one, and its integer value.
const NUMBER_CELL_PATTERN =
  /<((?:\w+:)?c)(\s[^<>]{0,200})(?<!\/)>(?:\s*<(?:\w+:)?f\b[^<>]*(?:\/>|>[^<]*<\/(?:\w+:)?f>))?\s*(<(?:\w+:)?v>)(\d+)(?:\.0+)?</g;
const TYPE_ATTRIBUTE_PATTERN = /\st=["']n["']/;
// A digit placeholder, or a quoted, escaped or plain literal.
const FORMAT_TOKEN_PATTERN = /[0#]|"[^"<&]*"|\\[^<&]|[-+() ]/g;
const MAX_FORMAT_LENGTH = 40;

/**
 * Returns the sheet with text in each cell whose format pads an integer, such as `00000` or
 * `"K-"0000`, as a CSV export would have it.
 */
export function convertPaddedNumbers(sheetXml: string, stylesXml: string): string {
  const tokensByStyle = listFormatCodes(stylesXml).map(parsePaddingFormat);
  return tokensByStyle.some(Boolean) ? convertCells(sheetXml, tokensByStyle) : sheetXml;
}

/** The custom number format of each cell style, or an empty text. */
function listFormatCodes(stylesXml: string): string[] {
  const codesById = new Map(
    (stylesXml.match(/<(\w+:)?numFmt\s[^<>]*>/g) ?? []).map((tag) => [
      readAttribute(tag, 'numFmtId'),
      readAttribute(tag, 'formatCode')?.replaceAll('&quot;', '"'),
    ]),
  );
  const cellStylesXml = stylesXml.split('cellXfs')[1] ?? '';
  return (cellStylesXml.match(/<(\w+:)?xf\b[^<>]*>/g) ?? []).map(
    (tag) => codesById.get(readAttribute(tag, 'numFmtId')) ?? '',
  );
}

/** Null unless `formatCode` has only literals and an integer's digits, at least two of them `0`. */
function parsePaddingFormat(formatCode: string): string[] | null {
  const [positiveSection = ''] = formatCode.split(';');
  if (positiveSection.length > MAX_FORMAT_LENGTH) return null;
  const tokens: string[] = positiveSection.match(FORMAT_TOKEN_PATTERN) ?? [];
  const zeroCount = tokens.filter((token) => token === '0').length;
  return zeroCount > 1 && tokens.join('') === positiveSection ? tokens : null;
}

function convertCells(xml: string, tokensByStyle: (string[] | null)[]): string {
  return xml.replace(
    NUMBER_CELL_PATTERN,
    (cell, tagName: string, attributes: string, valueTag: string, digits: string) => {
      const tokens = tokensByStyle[Number(readAttribute(attributes, 's') ?? 0)];
      if (!tokens || (readAttribute(attributes, 't') ?? 'n') !== 'n') return cell;
      const otherAttributes = attributes.replace(TYPE_ATTRIBUTE_PATTERN, '');
      return `<${tagName}${otherAttributes} t="str">${valueTag}${formatDigits(digits, tokens)}<`;
    },
  );
}

/** Fills the placeholders from the right. The first one takes all digits that remain. */
function formatDigits(digits: string, tokens: string[]): string {
  const firstIndex = tokens.findIndex(isPlaceholder);
  const remainingDigits = [...digits];
  return tokens.reduceRight((text, token, index) => {
    if (!isPlaceholder(token)) return token.replace(/^\\|"/g, '') + text;
    const value = index === firstIndex ? remainingDigits.join('') : remainingDigits.pop();
    return (value || (token === '0' ? '0' : '')) + text;
  }, '');
}

function isPlaceholder(token: string): boolean {
  return token === '0' || token === '#';
}

function readAttribute(tag: string, name: string): string | undefined {
  return new RegExp(`\\s${name}=(["'])(.*?)\\1`).exec(tag)?.[2];
}
