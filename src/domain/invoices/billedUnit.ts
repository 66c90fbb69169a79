import {
  findAddressee,
  findOwnedUnitId,
  verifyRecipientContact,
  type AddressBook,
} from '../documents/addressee';
import type { Recipient } from '../documents/parties';
import { isBlockOfFlats } from '../visits/visitHistory';

/** The flat of `recipient` in a block. Null if they have none, or are billed for the whole house. */
export function findBilledUnitId(
  addressBook: AddressBook,
  recipient: Recipient | null,
): string | null {
  const { contacts, units } = addressBook;
  if (!recipient || !isBlockOfFlats(units)) return null;
  const { contactId } = verifyRecipientContact(contacts, recipient);
  if (contactId === findAddressee('billing', addressBook, null)?.id) return null;
  return contacts.find(({ id }) => id === contactId)?.unitId ?? null;
}

/** Whether nobody is billed for the house, or the flat's own owner takes precedence over them. */
export function isUnitBilledSeparately(addressBook: AddressBook, unitId: string): boolean {
  const houseAddressee = findAddressee('billing', addressBook, null);
  if (!houseAddressee) return true;
  return (
    findOwnedUnitId(addressBook, unitId) !== null &&
    findAddressee('billing', addressBook, unitId) !== houseAddressee
  );
}
