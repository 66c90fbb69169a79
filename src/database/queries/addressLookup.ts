import type { Address } from '../../domain/addresses/addressFormat';
import { buildAddressSortKey } from '../../domain/addresses/addressOrder';
import { buildSearchText } from '../../domain/text/searchText';
import type { Database } from '../schema';

const MIN_PREFIX_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

interface KnownStreet {
  street: string;
  postcode: string;
  city: string;
}

/** The first streets on this device whose name starts with `input`. */
export async function suggestStreets(db: Database, input: string): Promise<KnownStreet[]> {
  const prefix = buildSearchText([input]);
  if (prefix.length < MIN_PREFIX_LENGTH) return [];
  return db
    .selectFrom('property')
    .select(['street', 'postcode', 'city'])
    .distinct()
    .where('sortKey', '>=', prefix)
    .where('sortKey', '<', `${prefix}\uffff`)
    .orderBy('sortKey')
    .limit(MAX_SUGGESTION_COUNT)
    .execute();
}

/** The properties at `address`, however it is spelled. */
export function listPropertiesAt(db: Database, address: Address): Promise<{ id: string }[]> {
  return db
    .selectFrom('property')
    .select('id')
    .where('sortKey', '=', buildAddressSortKey(address))
    .execute();
}
