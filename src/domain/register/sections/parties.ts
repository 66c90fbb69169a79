import { formatAddress } from '../../addresses/addressFormat';
import { buildRecipient, listAddressLines } from '../../documents/parties';
import type { ContactRole } from '../../entities/contact';
import { sortNaturally } from '../../text/naturalOrder';
import { findFlatLabel, type HouseRecords } from '../houseRecords';
import type { RegisterEntry } from '../registerEntry';

const ROLE_ORDER: ContactRole[] = ['owner', 'manager', 'operator', 'tenant'];

/** No. 1: the house, and then its owners, manager and occupiers, flat by flat. */
export function listPartyEntries(house: HouseRecords): RegisterEntry[] {
  const { property } = house;
  const contacts = sortNaturally(
    ROLE_ORDER.flatMap((role) => house.contact.filter((contact) => contact.role === role)),
    ({ unitId }) => findFlatLabel(house, unitId) ?? '',
  );
  return [
    {
      key: 'property',
      kind: 'property',
      updatedAt: property.updatedAt,
      values: { address: formatAddress(property), customerNo: property.customerNo },
    },
    ...contacts.map((contact): RegisterEntry => ({
      key: contact.id,
      kind: 'contact',
      updatedAt: contact.updatedAt,
      values: {
        role: contact.role,
        name: contact.name,
        address: listAddressLines({ ...buildRecipient(contact, property), name: '' }).join(', '),
        flat: findFlatLabel(house, contact.unitId),
      },
    })),
  ];
}
