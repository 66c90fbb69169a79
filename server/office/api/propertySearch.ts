import { sql, type RawBuilder } from 'kysely';
import { matchSearchTerm } from '../../../src/domain/text/searchSql';
import { parseSearchQuery, type SearchTerm } from '../../../src/domain/text/searchText';

/** Matches a property if each word of `text` is in its address, customer number or contacts. */
export function matchPropertySearch(text: string): RawBuilder<boolean> {
  const { terms } = parseSearchQuery(text);
  return terms.length > 0 ? sql`(${sql.join(terms.map(matchTerm), sql` and `)})` : sql`false`;
}

function matchTerm(term: SearchTerm): RawBuilder<boolean> {
  const matchTable = (table: string): RawBuilder<boolean> =>
    matchSearchTerm({ table, positionFunction: 'strpos' }, term, 'exact');
  if (term.isHouseNumber) return matchTable('property');
  return sql`(${matchTable('property')} or exists (
    select from contact where contact."propertyId" = property.id and ${matchTable('contact')}
  ))`;
}
