import { splitImportField, type ImportField } from '../../../src/domain/import/importFields';
import { parseHeading } from '../table/headings';
import { isAddressPart } from '../table/recognizeColumns';
import type { Cell } from '../table/table';
import { buildExcerpt, type MappedColumn } from './rowReader';

type Columns = ReadonlyMap<ImportField, MappedColumn>;

/** An address book has each detail twice. Finds the business column beside each private one. */
export function findBusinessColumns(headingTexts: readonly string[], columns: Columns): Columns {
  const headings = headingTexts.map(parseHeading);
  const usedIndexes = new Set([...columns.values()].map(({ index }) => index));
  const businessColumns = new Map<ImportField, MappedColumn>();
  for (const [field, column] of columns) {
    const [, name] = splitImportField(field);
    const index = headings.findIndex(
      (heading, position) =>
        heading?.isFallback &&
        heading.name === name &&
        heading.group === headings[column.index]?.group &&
        !usedIndexes.has(position),
    );
    const heading = headingTexts[index];
    if (heading) businessColumns.set(field, { index, heading: buildExcerpt(heading) });
  }
  return businessColumns;
}

/** The columns to read for a row that has only a business address; undefined for any other row. */
export function substituteBusinessColumns(
  cells: readonly Cell[],
  columns: Columns,
  businessColumns: Columns,
): Columns | undefined {
  const hasValue = (column: MappedColumn | undefined): boolean =>
    Boolean(column && cells[column.index]);
  if (hasValue(columns.get('property.street'))) return undefined;
  if (!hasValue(businessColumns.get('property.street'))) return undefined;
  const substitutes = [...businessColumns].filter(
    ([field]) => isAddressPart(splitImportField(field)[1]) || !hasValue(columns.get(field)),
  );
  return new Map([...columns, ...substitutes]);
}
