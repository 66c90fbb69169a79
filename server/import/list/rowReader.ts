import type { ErrorParams } from '../../../src/domain/errors/appError';
import type { ImportProblem, ProblemCode } from '../../../src/domain/import/customerList';
import type { ImportField } from '../../../src/domain/import/importFields';
import { LIMITS } from '../../../src/domain/limits';
import { truncateText } from '../../../src/domain/text/truncateText';
import type { Cell, TableRow } from '../table/table';
import type { DateOrder } from '../values/parseDate';
import type { ParsedValue } from '../values/parsedValue';
import type { DecimalSeparator } from '../values/parseOutput';

const MAX_EXCERPT_LENGTH = 60;
// Also a ruled line, and the unit below a heading.
const NO_VALUE_PATTERN =
  /^([-–—?./=_`]*|[[(]?(in )?kW[\])]?|#?n\/[av]|#NV|k\. ?A\.?|null|none|keine?|unbekannt|unknown)$/i;
// Exports write ="00417" or '00417 to make a spreadsheet keep the zeros. Plain quotes remain
// around a CSV cell that starts with a space.
const TEXT_GUARD_PATTERN = /^=?"([^"]*)"$|^'([\d+].*)$/;
// A replacement character, a lone surrogate, or a UTF-8 umlaut that was read as Windows-1252.
const DAMAGED_TEXT_PATTERN = /[\ufffd\p{Cs}]|Ã[¤¶¼„–œŸ©]/u;
const LONG_TEXT_FIELDS: ImportField[] = ['property.notes', 'property.accessNotes'];

export interface MappedColumn {
  index: number;
  heading: string;
  /** Set if the column's unambiguous values agree on it. */
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

type ValueParser<Value> = (text: string, column: MappedColumn, cell: Cell) => ParsedValue<Value>;

/** Reads a row by field. A cell that is empty or has a problem reads as undefined. */
export class RowReader {
  constructor(
    readonly row: TableRow,
    private readonly columns: ReadonlyMap<ImportField, MappedColumn>,
    private readonly problems: ImportProblem[],
  ) {}

  /** True if no imported column has a value. */
  isBlank(): boolean {
    return [...this.columns.values()].every(({ index }) =>
      NO_VALUE_PATTERN.test(String(this.row.cells[index] ?? '')),
    );
  }

  readText(field: ImportField): string | undefined {
    return this.readValue(field, (value) => ({ value }));
  }

  readValue<Value>(field: ImportField, parseValue: ValueParser<Value>): Value | undefined {
    const column = this.columns.get(field);
    if (!column) return undefined;
    const cell = this.row.cells[column.index] ?? '';
    const text = String(cell).replace(TEXT_GUARD_PATTERN, '$1$2');
    if (NO_VALUE_PATTERN.test(text)) return undefined;

    const problem = findTextProblem(field, text);
    return this.unwrapValue(field, text, problem ? { problem } : parseValue(text, column, cell));
  }

  /** Returns the value that was parsed from `text`, or reports its problem. */
  unwrapValue<Value>(
    field: ImportField,
    text: string,
    parsed: ParsedValue<Value>,
  ): Value | undefined {
    if ('value' in parsed) return parsed.value;
    this.reportProblem(field, parsed.problem, { value: buildExcerpt(text) });
    return undefined;
  }

  reportProblem(field: ImportField | null, code: ProblemCode, params: ErrorParams = {}): void {
    const column = (field && this.columns.get(field)?.heading) ?? null;
    this.problems.push({ row: this.row.rowNumber, column, code, params });
  }
}

export function buildExcerpt(text: string): string {
  return truncateText(text, MAX_EXCERPT_LENGTH);
}

function findTextProblem(field: ImportField, text: string): ProblemCode | undefined {
  const isLongText = LONG_TEXT_FIELDS.includes(field);
  if (text.length > (isLongText ? LIMITS.longTextLength : LIMITS.shortTextLength)) {
    return 'textTooLong';
  }
  return DAMAGED_TEXT_PATTERN.test(text) ? 'damagedText' : undefined;
}
