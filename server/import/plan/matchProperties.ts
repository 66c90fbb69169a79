import { formatStreetLine } from '../../../src/domain/addresses/addressFormat';
import { groupItems } from '../../../src/domain/collections/groupItems';
import type { ListedProperty } from '../../../src/domain/import/customerList';
import { mapInSlices } from '../../scheduling/timeSlices';
import {
  areEquivalent,
  buildStreetLineKey,
  buildValueKey,
  differByTypo,
  isSameLocality,
} from '../list/identityKeys';
import { splitFullAddress } from '../values/parseAddress';
import { splitStreetLine } from '../values/parseStreetLine';
import { matchRecords } from './matchRecords';
import type { StoredRecord } from './storedRecords';

type StoredProperty = StoredRecord<'property'>;
type Identity = Pick<ListedProperty, 'customerNo' | 'street' | 'houseNo' | 'postcode' | 'city'>;

/** A property's values with their keys, which are slow to build. */
interface Keyed<Values extends Identity = Identity> {
  values: Values;
  numberKey: string;
  addressKey: string;
  /** Number and address. At one address, 417 is 00417 after a spreadsheet dropped its zeros. */
  fullKey: string;
}

interface Candidate {
  stored: StoredProperty;
  current: Keyed;
  imported: Keyed;
}

interface PropertyMatch {
  listed: ListedProperty;
  match?: StoredProperty;
  /** Without a match: a property with the same customer number. */
  sibling?: StoredProperty;
}

// Comparing spellings is slow, and among many houses a similar address proves little.
const MAX_SPELLING_CANDIDATES = 10;

export async function matchProperties(
  listedProperties: readonly ListedProperty[],
  storedProperties: readonly StoredProperty[],
): Promise<PropertyMatch[]> {
  const keyedProperties = await mapInSlices(listedProperties, addKeys);
  const candidates = await mapInSlices(storedProperties, (stored) => ({
    stored,
    current: addKeys(stored.current),
    imported: addKeys({ ...stored.current, ...stored.imported }),
  }));
  const liveCandidates = candidates.filter(({ stored }) => !stored.isDeleted);
  const liveMatches = matchCandidates(keyedProperties, liveCandidates);
  const deletedMatches = matchCandidates(
    keyedProperties.filter((keyed) => !liveMatches.has(keyed)),
    candidates.filter(({ stored }) => stored.isDeleted),
  );
  const liveByNumber = new Map(
    liveCandidates.map(({ current, stored }) => [current.numberKey, stored]),
  );
  return keyedProperties.map((keyed) => ({
    listed: keyed.values,
    match: (liveMatches.get(keyed) ?? deletedMatches.get(keyed))?.stored,
    sibling: keyed.numberKey ? liveByNumber.get(keyed.numberKey) : undefined,
  }));
}

export function stripLeadingZeros(customerNo: string): string {
  return customerNo.replace(/^0+(?=.)/, '');
}

/** The keys do not depend on where a person, or an earlier import, split street and house number. */
function addKeys<Values extends Identity>(values: Values): Keyed<Values> {
  const { streetLine } = splitFullAddress(formatStreetLine(values));
  const { street, houseNo = '', isUnclear } = splitStreetLine(streetLine);
  // An unclear split may drop what tells two houses apart.
  const address = isUnclear && values.houseNo ? values : { ...values, street, houseNo };
  const addressKey = buildStreetLineKey(address);
  const numberKey = buildValueKey(values.customerNo);
  return {
    values,
    numberKey,
    addressKey,
    fullKey: `${stripLeadingZeros(numberKey)}|${addressKey}`,
  };
}

function matchCandidates(
  listedProperties: Keyed<ListedProperty>[],
  candidates: Candidate[],
): Map<Keyed<ListedProperty>, Candidate> {
  const byImportedKey = groupItems(candidates, ({ imported }) => imported.fullKey);
  const byCurrentKey = groupItems(candidates, ({ current }) => current.fullKey);
  const byAddress = groupItems(candidates, ({ current }) => current.addressKey);
  const byNumber = groupItems(candidates, ({ current }) => current.numberKey);

  return matchRecords(listedProperties, candidates, [
    // Number and address exactly as last imported, whatever was corrected in the app since.
    {
      findCandidates: ({ fullKey }) => byImportedKey.get(fullKey),
      isMatch: ({ values }, { imported }) =>
        hasSameNumberAndLocality(values, imported.values) &&
        formatStreetLine(values) === formatStreetLine(imported.values),
    },
    // The same in another spelling.
    {
      findCandidates: ({ fullKey }) => byImportedKey.get(fullKey),
      isMatch: ({ values }, { imported }) => hasSameNumberAndLocality(values, imported.values),
    },
    // Number and address as they are now. The postcode may have been corrected.
    {
      findCandidates: ({ fullKey }) => byCurrentKey.get(fullKey),
      isMatch: ({ values, numberKey }, { current }) =>
        numberKey !== '' &&
        (isSameLocality(values, current.values) || areEquivalent(values.city, current.values.city)),
    },
    // The address alone, if either side has no number.
    {
      findCandidates: ({ addressKey }) => byAddress.get(addressKey),
      isMatch: ({ values, numberKey }, { current }) =>
        (numberKey === '' || current.numberKey === '') && isSameLocality(values, current.values),
    },
    // The number with a corrected street name. Any other address is a further property.
    {
      findCandidates: ({ numberKey }) => {
        const siblings = (numberKey && byNumber.get(numberKey)) || [];
        return siblings.length <= MAX_SPELLING_CANDIDATES ? siblings : [];
      },
      isMatch: ({ values, addressKey }, { current }) =>
        values.houseNo === current.values.houseNo &&
        differByTypo(addressKey, current.addressKey) &&
        isSameLocality(values, current.values),
    },
  ]);
}

function hasSameNumberAndLocality(first: Identity, second: Identity): boolean {
  return first.customerNo === second.customerNo && isSameLocality(first, second);
}
