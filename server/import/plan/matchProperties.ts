import { groupItems } from '../../../src/domain/collections/groupItems';
import type { ListedProperty } from '../../../src/domain/import/customerList';
import { mapInSlices } from '../../scheduling/timeSlices';
import { buildStreetLineKey, buildValueKey, isSameLocality } from '../list/identityKeys';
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

export async function matchProperties(
  listedProperties: readonly ListedProperty[],
  storedProperties: readonly StoredProperty[],
): Promise<Map<ListedProperty, StoredProperty>> {
  const candidates = await mapInSlices(storedProperties, (stored) => ({
    stored,
    current: addKeys(stored.current),
    imported: addKeys({ ...stored.current, ...stored.imported }),
  }));
  const matches = matchCandidates(await mapInSlices(listedProperties, addKeys), candidates);
  return new Map([...matches].map(([{ values }, { stored }]) => [values, stored]));
}

export function stripLeadingZeros(customerNo: string): string {
  return customerNo.replace(/^0+(?=.)/, '');
}

function addKeys<Values extends Identity>(values: Values): Keyed<Values> {
  const numberKey = buildValueKey(values.customerNo);
  const addressKey = buildStreetLineKey(values);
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
  const listedByNumber = groupItems(listedProperties, ({ numberKey }) => numberKey);

  return matchRecords(listedProperties, candidates, [
    // Number and address as last imported, whatever was corrected in the app since.
    {
      findCandidates: ({ fullKey }) => byImportedKey.get(fullKey),
      isMatch: ({ values }, { imported }) =>
        values.customerNo === imported.values.customerNo && isSameLocality(values, imported.values),
    },
    // Number and address as they are now.
    {
      findCandidates: ({ fullKey }) => byCurrentKey.get(fullKey),
      isMatch: ({ numberKey }) => numberKey !== '',
    },
    // The number alone, unless the customer has several properties.
    {
      findCandidates: ({ numberKey }) =>
        numberKey !== '' && listedByNumber.get(numberKey)?.length === 1
          ? byNumber.get(numberKey)
          : [],
      isMatch: ({ numberKey }) => byNumber.get(numberKey)?.length === 1,
    },
    // The address alone, if either side has no number.
    {
      findCandidates: ({ addressKey }) => byAddress.get(addressKey),
      isMatch: ({ values, numberKey }, { current }) =>
        (numberKey === '' || current.numberKey === '') && isSameLocality(values, current.values),
    },
  ]);
}
