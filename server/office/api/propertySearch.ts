import { sql, type RawBuilder } from 'kysely';
import { parseSearchQuery, type SearchTerm } from '../../../src/domain/text/searchText';

/** Matches a property if each word of `text` is in its address, customer number or contacts. */
export function matchPropertySearch(text: string): RawBuilder<boolean> {
  const { terms } = parseSearchQuery(text);
  return terms.length > 0 ? sql`(${sql.join(terms.map(matchTerm), sql` and `)})` : sql`false`;
}

// `strpos` has no wildcards, unlike LIKE.
function matchTerm({ text, isHouseNumber }: SearchTerm): RawBuilder<boolean> {
  if (isHouseNumber) return sql`strpos(' ' || property."searchText" || ' ', ${` ${text} `}) > 0`;
  return sql`(
    strpos(property."searchText", ${text}) > 0
    or exists (
      select from contact
      where contact."propertyId" = property.id and strpos(contact."searchText", ${text}) > 0
    )
  )`;
}
