import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { matchSearchTerm, matchWholeWord } from '../../domain/text/searchSql';
import type { SearchQuery, SearchTerm } from '../../domain/text/searchText';
import type { DeviceSchema } from '../schema';

type SearchTable = 'property' | 'contact';
type Condition = Expression<SqlBool>;

const PROPERTY_ID_COLUMNS = { property: 'property.id', contact: 'contact.propertyId' } as const;

const { and, or, selectFrom } = expressionBuilder<DeviceSchema>();

function matchTerm(table: SearchTable, term: SearchTerm): Condition {
  return matchSearchTerm({ table, positionFunction: 'instr' }, term, 'prefix');
}

function matchNumber(table: SearchTable, number: string): Condition {
  return matchWholeWord({ table, positionFunction: 'instr' }, number);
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
 * Whether a row of `table`, or a row of the other table for the same property, meets a condition.
 * It scans the other table once, which is several times faster than a join for each row.
 */
function matchEitherTable(
  table: SearchTable,
  buildCondition: (table: SearchTable) => Condition,
): Condition {
  const otherTable = table === 'property' ? 'contact' : 'property';
  const propertyIds = selectFrom(otherTable)
    .select(PROPERTY_ID_COLUMNS[otherTable])
    .where(buildCondition(otherTable));
  return or([
    buildCondition(table),
    sql<SqlBool>`${sql.ref(PROPERTY_ID_COLUMNS[table])} in ${propertyIds}`,
  ]);
}

/** Quickly excludes most rows of `table` that cannot match. It is exact for a single term. */
export function filterCandidates(table: SearchTable, { terms }: SearchQuery): Condition {
  const longestTerms = terms
    .filter((term) => !term.isHouseNumber)
    .sort((first, second) => second.text.length - first.text.length)
    .slice(0, 2);
  return and(longestTerms.map((term) => matchEitherTable(table, (side) => matchTerm(side, term))));
}

/** Highest for an exact house or customer number, then for a street that starts with a term. */
export function rankProperty({ terms, numbers }: SearchQuery): Expression<number> {
  const exactCount = countTrueConditions(numbers.map((number) => matchNumber('property', number)));
  const isStreetStart = or(
    terms.map(({ text }) => sql<SqlBool>`instr(${sql.ref('property.sortKey')}, ${text}) = 1`),
  );
  return sql`2 * ${exactCount} + (${isStreetStart})`;
}

/** Highest for an exact house or customer number, of the contact or of its property. */
export function rankContact({ numbers }: SearchQuery): Expression<number> {
  return countTrueConditions(
    numbers.map((number) => matchEitherTable('contact', (side) => matchNumber(side, number))),
  );
}

function countTrueConditions(conditions: Condition[]): Expression<number> {
  const operands = conditions.map((condition) => sql`(${condition})`);
  return sql`(${sql.join(operands, sql` + `)})`;
}
