import { groupItems } from '../../../src/domain/collections/groupItems';
import type { ListedProperty } from '../../../src/domain/import/customerList';
import { buildStreetLineKey, buildValueKey, isSameLocality } from '../list/identityKeys';
import { matchRecords } from './matchRecords';
import type { StoredRecord } from './storedRecords';

type StoredProperty = StoredRecord<'property'>;
type Identity = Pick<ListedProperty, 'customerNo' | 'street' | 'houseNo' | 'postcode' | 'city'>;

export function matchProperties(
  listedProperties: readonly ListedProperty[],
  storedProperties: readonly StoredProperty[],
): Map<ListedProperty, StoredProperty> {
  const numbered = storedProperties.filter(({ current }) => current.customerNo !== '');
  const unnumbered = storedProperties.filter(({ current }) => current.customerNo === '');
  const listedByNumber = groupItems(listedProperties, buildNumberKey);
  const byNumber = groupItems(numbered, ({ current }) => buildNumberKey(current));
  const byCurrentKey = groupItems(storedProperties, ({ current }) => buildFullKey(current));
  const byImportedKey = groupItems(storedProperties, (stored) =>
    buildFullKey(getImportedIdentity(stored)),
  );
  const byAddress = groupItems(storedProperties, ({ current }) => buildStreetLineKey(current));
  const unnumberedByAddress = groupItems(unnumbered, ({ current }) => buildStreetLineKey(current));

  return matchRecords(listedProperties, storedProperties, [
    // Number and address as last imported, whatever was corrected in the app since.
    {
      findCandidates: (listed) => byImportedKey.get(buildFullKey(listed)),
      isMatch: (listed, stored) =>
        listed.customerNo === getImportedIdentity(stored).customerNo &&
        isSameLocality(listed, getImportedIdentity(stored)),
    },
    // Number and address as they are now.
    {
      findCandidates: (listed) => byCurrentKey.get(buildFullKey(listed)),
      isMatch: (listed) => listed.customerNo !== '',
    },
    // The number alone, unless the customer has several properties.
    {
      findCandidates: (listed) => {
        const key = buildNumberKey(listed);
        const isUnique = byNumber.get(key)?.length === 1 && listedByNumber.get(key)?.length === 1;
        return isUnique ? byNumber.get(key) : [];
      },
      isMatch: () => true,
    },
    // The address alone, if either side has no number.
    {
      findCandidates: (listed) =>
        (listed.customerNo ? unnumberedByAddress : byAddress).get(buildStreetLineKey(listed)),
      isMatch: (listed, { current }) => isSameLocality(listed, current),
    },
  ]);
}

export function stripLeadingZeros(customerNo: string): string {
  return customerNo.replace(/^0+(?=.)/, '');
}

function getImportedIdentity({ current, imported }: StoredProperty): Identity {
  return { ...current, ...imported };
}

function buildNumberKey({ customerNo }: Identity): string {
  return buildValueKey(customerNo);
}

/** At one address, 417 is 00417 after a spreadsheet dropped its zeros. */
function buildFullKey(identity: Identity): string {
  return `${stripLeadingZeros(buildNumberKey(identity))}|${buildStreetLineKey(identity)}`;
}
