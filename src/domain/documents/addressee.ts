import type { ContactRole } from '../entities/contact';
import type { EntityRecord } from '../entities/registry';
import { buildSearchText } from '../text/searchText';
import { isBlockOfFlats } from '../visits/visitHistory';
import type { Recipient } from './parties';

type Contact = EntityRecord<'contact'>;

/**
 * - `owner`: the district master's own certificates, decrees and fees
 * - `statutory`: other certificates, defect notices and detector reports
 * - `billing`: other invoices, forms and visit reports
 * - `appointment`: notices of a visit
 */
export type LetterPurpose = 'owner' | 'statutory' | 'billing' | 'appointment';

export interface AddressBook {
  contacts: readonly Contact[];
  units: readonly EntityRecord<'unit'>[];
}

type Candidate = `${'flat' | 'house'}.${ContactRole}`;

const OWNER_CANDIDATES: Candidate[] = [
  'flat.owner',
  'flat.manager',
  'house.manager',
  'house.owner',
];
const STATUTORY_CANDIDATES: Candidate[] = [...OWNER_CANDIDATES, 'house.operator'];

/** Who may get a letter, in order of precedence. */
const CANDIDATES: Record<LetterPurpose, Candidate[]> = {
  owner: OWNER_CANDIDATES,
  statutory: STATUTORY_CANDIDATES,
  billing: [...STATUTORY_CANDIDATES, 'flat.operator', 'flat.tenant', 'house.tenant'],
  appointment: [
    'flat.operator',
    'flat.tenant',
    'flat.owner',
    'house.operator',
    'house.tenant',
    'house.manager',
    'house.owner',
  ],
};

/**
 * Who gets a letter about the flat `unitId`, or about the whole house if it is null. Never a
 * contact of another flat; null if nobody who qualifies is on file.
 */
export function findAddressee(
  purpose: LetterPurpose,
  { contacts, units }: AddressBook,
  unitId: string | null,
): Contact | null {
  const isOfHouse = (contact: Contact): boolean =>
    contact.unitId === null || !isBlockOfFlats(units);
  const concernedContacts = contacts.filter(
    (contact) => isOfHouse(contact) || contact.unitId === unitId,
  );

  if (purpose === 'billing') {
    // The mark makes a resident the recipient for the house, but not for a neighbour's flat.
    const markedContact = (unitId ? concernedContacts : contacts).find(
      ({ isInvoiceRecipient }) => isInvoiceRecipient,
    );
    if (markedContact) return markedContact;
  }

  const toCandidate = (contact: Contact): Candidate =>
    `${isOfHouse(contact) ? 'house' : 'flat'}.${contact.role}`;
  const [addressee] = CANDIDATES[purpose].flatMap((candidate) =>
    concernedContacts.filter((contact) => toCandidate(contact) === candidate),
  );
  return addressee ?? null;
}

/** `unitId` if that flat has an owner of its own (Sondereigentum); null if the house's answers for it. */
export function findOwnedUnitId(addressBook: AddressBook, unitId: string | null): string | null {
  if (!isBlockOfFlats(addressBook.units)) return null;
  return findAddressee('owner', addressBook, unitId)?.unitId ?? null;
}

/** The flat in which all `items` lie; null if they lie in several, or one lies in none. */
export function getCommonUnitId(items: readonly { unitId: string | null }[]): string | null {
  const unitId = items[0]?.unitId ?? null;
  return items.every((item) => item.unitId === unitId) ? unitId : null;
}

/** The contact to whom a letter was addressed. A typed address matches a contact of that name. */
export function findRecipientContact(
  contacts: readonly Contact[],
  { contactId, name }: Recipient,
): Contact | null {
  const [match, otherMatch] = contacts.filter((contact) =>
    contactId ? contact.id === contactId : contact.name === name,
  );
  return match && !otherMatch ? match : null;
}

/** Removes `contactId` if the name was overwritten with another person's. A title may be added. */
export function verifyRecipientContact(
  contacts: readonly Contact[],
  recipient: Recipient,
): Recipient {
  const contact = findRecipientContact(contacts, recipient);
  const isSamePerson = contact !== null && isSameName(recipient.name, contact.name);
  return { ...recipient, contactId: isSamePerson ? contact.id : null };
}

/** One may have further words, such as a title, and their order and spelling may differ. */
export function isSameName(name: string, otherName: string): boolean {
  return containsAllWords(name, otherName) || containsAllWords(otherName, name);
}

function containsAllWords(text: string, words: string): boolean {
  const textWords = buildSearchText([text]).split(' ');
  return buildSearchText([words])
    .split(' ')
    .every((word) => textWords.includes(word));
}
