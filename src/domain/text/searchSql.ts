import { sql, type RawBuilder } from 'kysely';
import type { SearchTerm } from './searchText';

/** A `searchText` column, with the name of its database's substring function, which has no wildcards. */
export interface SearchColumn {
  table: string;
  positionFunction: 'instr' | 'strpos';
}

/** With `prefix`, house number 2 also finds 20 to 29, as a user who is still typing expects. */
export function matchSearchTerm(
  column: SearchColumn,
  { text, isHouseNumber }: SearchTerm,
  houseNumberMatch: 'exact' | 'prefix',
): RawBuilder<boolean> {
  const position = buildPosition(column, text);
  if (!isHouseNumber) return sql`${position} > 0`;
  const isWholeWord = matchWholeWord(column, text);
  return houseNumberMatch === 'exact' ? isWholeWord : sql`(${position} = 1 or ${isWholeWord})`;
}

export function matchWholeWord(column: SearchColumn, word: string): RawBuilder<boolean> {
  const paddedText = sql`' ' || ${sql.ref(`${column.table}.searchText`)} || ' '`;
  // The first condition skips the concatenation for most rows.
  return sql`(${buildPosition(column, word)} > 0
    and ${sql.raw(column.positionFunction)}(${paddedText}, ${` ${word} `}) > 0)`;
}

function buildPosition(
  { table, positionFunction }: SearchColumn,
  text: string,
): RawBuilder<number> {
  return sql`${sql.raw(positionFunction)}(${sql.ref(`${table}.searchText`)}, ${text})`;
}
