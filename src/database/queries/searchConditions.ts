import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { SearchQuery, SearchTerm } from '../../domain/text/searchText';
import type { DeviceSchema } from '../schema';

type SearchTable = 'property' | 'contact';
type Condition = Expression<SqlBool>;

const PROPERTY_ID_COLUMNS = { property: 'property.id', contact: 'contact.propertyId' } as const;

const { and, or, selectFrom } = expressionBuilder<DeviceSchema>();

// `instr` has no wildcards, unlike LIKE.
function matchTerm(table: SearchTable, { text, isHouseNumber }: SearchTerm): Condition {
  const position = sql`instr(${sql.ref(`${table}.searchText`)}, ${text})`;
  return isHouseNumber
    ? or([sql<SqlBool>`${position} = 1`, matchWholeWord(table, text)])
    : sql`${position} > 0`;
}

function matchWholeWord(table: SearchTable, word: string): Condition {
  return sql`instr(' ' || ${sql.ref(`${table}.searchText`)} || ' ', ${` ${word} `}) > 0`;
}

export function matchAllTerms(table: SearchTable, { terms }: SearchQuery): Condition {
  return and(terms.map((term) => matchTerm(table, term)));
}

/** Matches a contact and its property together, but never one's street with the other's number. */
export function matchContactWithProperty(query: SearchQuery): Condition {
  const termConditions = query.terms.map((term) =>
    term.isHouseNumber
      ? matchTerm('property', term)
      : or([matchTerm('property', term), matchTerm('contact', term)]),
  );
  return or([and(termConditions), matchAllTerms('contact', query)]);
}

/**
 * Excludes the rows of `table` that cannot match. It scans the other table once per term, which
 * is several times faster than a join for each row.
 */
export function filterCandidates(table: SearchTable, { terms }: SearchQuery): Condition {
  const otherTable = table === 'property' ? 'contact' : 'property';
  const longestTerms = terms
    .filter((term) => !term.isHouseNumber)
    .sort((first, second) => second.text.length - first.text.length)
    .slice(0, 2);
  return and(
    longestTerms.map((term) => {
      const propertyIds = selectFrom(otherTable)
        .select(PROPERTY_ID_COLUMNS[otherTable])
        .where(matchTerm(otherTable, term));
      return or([
        matchTerm(table, term),
        sql<SqlBool>`${sql.ref(PROPERTY_ID_COLUMNS[table])} in ${propertyIds}`,
      ]);
    }),
  );
}

/** Highest for an exact house or customer number, then for a street that starts with a term. */
export function rankMatch(tables: SearchTable[], query: SearchQuery): Expression<number> {
  const exactNumbers = query.numbers.map(
    (number) => sql`2 * (${or(tables.map((table) => matchWholeWord(table, number)))})`,
  );
  const streetStart = or(
    query.terms.map(({ text }) => sql<SqlBool>`instr(${sql.ref('property.sortKey')}, ${text}) = 1`),
  );
  return sql`${sql.join([...exactNumbers, sql`(${streetStart})`], sql` + `)}`;
}
