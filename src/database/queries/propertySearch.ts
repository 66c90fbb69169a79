import { sql } from 'kysely';
import type { Address } from '../../domain/addresses/addressFormat';
import type { ContactChannels } from '../../domain/addresses/contactLinks';
import type { ContactRole } from '../../domain/entities/contact';
import { parseSearchQuery } from '../../domain/text/searchText';
import type { Database } from '../schema';
import { DOOR_CONTACT_ORDER } from './contacts';
import {
  filterCandidates,
  matchAllTerms,
  matchContactWithProperty,
  rankContact,
  rankProperty,
} from './searchConditions';

/** A property with one of its contacts. The address is the property's. */
export interface SearchResult extends Address, ContactChannels {
  /** What was searched for. */
  subject: 'property' | 'contact';
  propertyId: string;
  customerNo: string;
  assignedUserId: string;
  country: string | null;
  lat: number | null;
  lon: number | null;
  contactId: string | null;
  name: string | null;
  role: ContactRole | null;
  contactStreet: string | null;
  contactHouseNo: string | null;
  contactPostcode: string | null;
  contactCity: string | null;
  contactCountry: string | null;
}

/** Keeps a statement within SQLite's limits. A search field must not accept more. */
export const MAX_SEARCH_LENGTH = 120;

const RESULT_COLUMNS = [
  'property.id as propertyId',
  'property.customerNo',
  'property.assignedUserId',
  'property.street',
  'property.houseNo',
  'property.postcode',
  'property.city',
  'property.country',
  'property.lat',
  'property.lon',
  'contact.id as contactId',
  'contact.name',
  'contact.role',
  'contact.phone',
  'contact.mobile',
  'contact.email',
  'contact.street as contactStreet',
  'contact.houseNo as contactHouseNo',
  'contact.postcode as contactPostcode',
  'contact.city as contactCity',
  'contact.country as contactCountry',
] as const;

/** The matches in address order, each with the contact that was found, or the one to ring for. */
export function searchProperties(
  db: Database,
  input: string,
  limit: number,
): Promise<SearchResult[]> {
  const query = parseSearchQuery(input);
  const matchingContacts = db.selectFrom('contact').select('contact.id');
  // Selects only columns of the index on sortKey, so that the scan never reads the table.
  const matches = db
    .selectFrom('property')
    .select('property.id')
    .where(filterCandidates('property', query))
    .where(({ or, exists, ref }) =>
      or([
        matchAllTerms('property', query),
        exists(
          matchingContacts
            .where('contact.propertyId', '=', ref('property.id'))
            .where(matchContactWithProperty(query)),
        ),
      ]),
    )
    .$if(query.numbers.length > 0, (rows) => rows.orderBy(rankProperty(query), 'desc'))
    .orderBy('property.sortKey')
    .limit(limit);

  return db
    .selectFrom('property')
    .leftJoin('contact', (join) =>
      join.on('contact.id', '=', ({ selectFrom }) =>
        selectFrom('contact')
          .select('contact.id')
          .whereRef('contact.propertyId', '=', 'property.id')
          .where(({ or }) =>
            or([matchAllTerms('property', query), matchContactWithProperty(query)]),
          )
          .orderBy(DOOR_CONTACT_ORDER)
          .limit(1),
      ),
    )
    .select([...RESULT_COLUMNS, sql.lit('property' as const).as('subject')])
    .where('property.id', 'in', matches)
    .$if(query.numbers.length > 0, (rows) => rows.orderBy(rankProperty(query), 'desc'))
    .orderBy('property.sortKey')
    .execute();
}

/** The matching contacts of every role, by family name. */
export function searchContacts(
  db: Database,
  input: string,
  limit: number,
): Promise<SearchResult[]> {
  const query = parseSearchQuery(input);
  // The index on sortKey holds the rowid, but not the id.
  const rowId = sql<number>`"contact".rowid`;
  const matchingProperties = db.selectFrom('property').select('property.id');
  const matches = db
    .selectFrom('contact')
    .select(rowId.as('contactRowId'))
    .where(filterCandidates('contact', query))
    .$if(query.terms.length > 1, (rows) =>
      rows.where(({ exists, ref }) =>
        exists(
          matchingProperties
            .where('property.id', '=', ref('contact.propertyId'))
            .where(matchContactWithProperty(query)),
        ),
      ),
    )
    .$if(query.numbers.length > 0, (rows) => rows.orderBy(rankContact(query), 'desc'))
    .orderBy('contact.sortKey')
    .limit(limit);

  return db
    .selectFrom('contact')
    .innerJoin('property', 'property.id', 'contact.propertyId')
    .select([...RESULT_COLUMNS, sql.lit('contact' as const).as('subject')])
    .where(rowId, 'in', matches)
    .$if(query.numbers.length > 0, (rows) => rows.orderBy(rankContact(query), 'desc'))
    .orderBy('contact.sortKey')
    .execute();
}
