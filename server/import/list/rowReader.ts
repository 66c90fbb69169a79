import type { ErrorParams } from '../../../src/domain/errors/appError';
import type {
  ListFindings,
  ProblemCode,
  RemarkCode,
} from '../../../src/domain/import/customerList';
import {
  splitImportField,
  type FieldGroup,
  type ImportField,
} from '../../../src/domain/import/importFields';
import { LIMITS } from '../../../src/domain/limits';
import { truncateText } from '../../../src/domain/text/truncateText';
import type { Cell, TableRow } from '../table/table';
import { formatKeptCell } from '../values/notes';
import type { DateOrder } from '../values/parseDate';
import type { ParsedValue } from '../values/parsedValue';
import type { DecimalSeparator } from '../values/parseNumbers';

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
  private readonly keptLinesByField = new Map<ImportField, string>();

  constructor(
    readonly row: TableRow,
    private readonly columns: ReadonlyMap<ImportField, MappedColumn>,
    private readonly findings: ListFindings,
  ) {}

  /** True if no imported column has a value. */
  isBlank(): boolean {
    return [...this.columns.values()].every(({ index }) =>
      NO_VALUE_PATTERN.test(String(this.row.cells[index] ?? '')),
    );
  }

  hasColumn(field: ImportField): boolean {
    return this.columns.has(field);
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

  /** Returns the value that was parsed from `text`, and reports its problem or remark. */
  unwrapValue<Value>(
    field: ImportField,
    text: string,
    parsed: ParsedValue<Value>,
  ): Value | undefined {
    if ('problem' in parsed) {
      this.reportProblem(field, parsed.problem, { value: buildExcerpt(text) });
      return undefined;
    }
    if (parsed.remark) this.keepCell(field, parsed.remark, parsed.value);
    return parsed.value;
  }

  /** Lists the cell for review and holds it for the notes. `result` is what it was read as. */
  keepCell(field: ImportField, code: RemarkCode, result?: unknown): void {
    const column = this.columns.get(field);
    const text = String((column && this.row.cells[column.index]) ?? '');
    if (!column || NO_VALUE_PATTERN.test(text) || this.keptLinesByField.has(field)) return;
    const params: ErrorParams = { value: buildExcerpt(text) };
    if (typeof result === 'string' || typeof result === 'number') params.result = result;
    this.findings.remarks.push({ row: this.row.rowNumber, column: column.heading, code, params });
    this.keptLinesByField.set(field, formatKeptCell(column.heading, text));
  }

  /** Removes and returns the note lines of the cells that were kept, in `group` or in any. */
  takeKeptCells(group?: FieldGroup): string[] {
    const entries = [...this.keptLinesByField].filter(
      ([field]) => !group || splitImportField(field)[0] === group,
    );
    for (const [field] of entries) this.keptLinesByField.delete(field);
    return entries.map(([, line]) => line);
  }

  reportProblem(field: ImportField | null, code: ProblemCode, params: ErrorParams = {}): void {
    const column = (field && this.columns.get(field)?.heading) ?? null;
    this.findings.problems.push({ row: this.row.rowNumber, column, code, params });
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
