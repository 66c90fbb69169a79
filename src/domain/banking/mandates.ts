import { groupItems } from '../collections/groupItems';
import { addToDate, toLocalDate } from '../dates/calendarDate';
import { verifyRecipientContact } from '../documents/addressee';
import type { Recipient } from '../documents/parties';
import type { EntityRecord } from '../entities/registry';
import { listEffectiveRecords } from '../entities/voids';
import { listFieldValues, type RecordFilter, type RecordReader } from '../sync/recordReader';
import { buildSearchText } from '../text/searchText';
import { isMandateReference, isSepaIban, normalizeIdentifier } from './bankIdentifiers';

type Contact = EntityRecord<'contact'>;
type FormDoc = EntityRecord<'formDoc'>;
export type Collection = EntityRecord<'debitCollection'>;

/** What a signed `sepaMandate` form says. */
export interface MandateTerms extends Pick<FormDoc, 'id' | 'propertyId' | 'propertyAddress'> {
  holderName: string;
  reference: string;
  iban: string;
  bic: string;
  creditorId: string;
  signedOn: string;
  isOneOff: boolean;
}

export interface Mandate extends MandateTerms {
  /** Identifies the holder within the property. Null if their contact is gone or ambiguous. */
  holderKey: string | null;
  lastCollectedOn: string | null;
  revokedOn: string | null;
  /** The holder has given a recurring mandate since. */
  isReplaced: boolean;
}

export type MandateState = 'valid' | 'revoked' | 'replaced' | 'used' | 'lapsed' | 'incomplete';

/** The mandates that a new invoice for a property may use, oldest first. */
export interface MandateBook {
  contacts: Contact[];
  mandates: Mandate[];
}

interface MandateRecords extends MandateBook {
  /** Without those that were withdrawn. */
  collections: Collection[];
}

const LAPSE_MONTHS = 36;

export function readMandateTerms(form: FormDoc): MandateTerms {
  const { id, propertyId, propertyAddress, fields } = form;
  return {
    id,
    propertyId,
    propertyAddress,
    holderName: form.recipient?.name ?? '',
    reference: fields.mandateReference ?? '',
    iban: normalizeIdentifier(fields.iban ?? ''),
    bic: normalizeIdentifier(fields.bic ?? ''),
    creditorId: normalizeIdentifier(form.issuer?.creditorId ?? ''),
    signedOn: fields.signedOnPaper ?? form.issuedOn ?? toLocalDate(form.updatedAt),
    isOneOff: fields.paymentType === 'oneOff',
  };
}

/** Whether `mandate` covers a collection on `date`. */
export function getMandateState(mandate: Mandate, date: string): MandateState {
  const { holderName, iban, reference, signedOn, lastCollectedOn } = mandate;
  if (mandate.revokedOn) return 'revoked';
  if (mandate.isOneOff && lastCollectedOn) return 'used';
  if (mandate.isReplaced) return 'replaced';
  if (date > addToDate(lastCollectedOn ?? signedOn, LAPSE_MONTHS, 'months')) return 'lapsed';
  return holderName && isSepaIban(iban) && isMandateReference(reference) ? 'valid' : 'incomplete';
}

/** The newest mandate that `recipient` has given, and never that of another person or flat. */
export function findRecipientMandate(
  { contacts, mandates }: MandateBook,
  recipient: Recipient | null,
): Mandate | null {
  if (!recipient || mandates.length === 0) return null;
  const key = getHolderKey(contacts, verifyRecipientContact(contacts, recipient));
  return mandates.filter(({ holderKey }) => key !== null && holderKey === key).at(-1) ?? null;
}

/** The signed mandates of the properties in `filter`, or of all, oldest first in each. */
export async function loadMandateRecords(
  readRecords: RecordReader,
  filter: Pick<RecordFilter<'formDoc'>, 'propertyId'>,
): Promise<MandateRecords> {
  const forms = await readRecords('formDoc', {
    ...filter,
    template: ['sepaMandate'],
    status: ['signed', 'sent'],
  });
  if (forms.length === 0) return { contacts: [], mandates: [], collections: [] };
  const propertyId = listFieldValues(forms, 'propertyId');
  const contacts = await readRecords('contact', { propertyId });
  const revocations = await readRecords('mandateRevocation', { propertyId });
  const collections = listEffectiveRecords(await readRecords('debitCollection', { propertyId }));

  const contactsByPropertyId = groupItems(contacts, (contact) => contact.propertyId);
  const revocationDates = new Map(revocations.map(({ mandateId, date }) => [mandateId, date]));
  const collectionsByMandateId = groupItems(collections, ({ mandateId }) => mandateId);

  function buildMandate(form: FormDoc): Mandate {
    const collectionDates = listFieldValues(collectionsByMandateId.get(form.id) ?? [], 'date');
    const propertyContacts = contactsByPropertyId.get(form.propertyId) ?? [];
    return {
      ...readMandateTerms(form),
      holderKey: form.recipient && getHolderKey(propertyContacts, form.recipient),
      lastCollectedOn: collectionDates.sort().at(-1) ?? form.fields.lastCollectedOn ?? null,
      revokedOn: revocationDates.get(form.id) ?? null,
      isReplaced: false,
    };
  }

  const mandatesByPropertyId = groupItems(
    forms.sort(compareCreation).map(buildMandate),
    (mandate) => mandate.propertyId,
  );
  const mandates = [...mandatesByPropertyId.values()].flatMap(markReplacedMandates);
  return { contacts, mandates, collections };
}

function compareCreation(left: FormDoc, right: FormDoc): number {
  return `${left.createdAt ?? ''}/${left.id}` < `${right.createdAt ?? ''}/${right.id}` ? -1 : 1;
}

function markReplacedMandates(mandates: Mandate[]): Mandate[] {
  return mandates.map((mandate, index) => ({
    ...mandate,
    isReplaced:
      mandate.holderKey !== null &&
      mandates
        .slice(index + 1)
        .some(({ holderKey, isOneOff }) => holderKey === mandate.holderKey && !isOneOff),
  }));
}

function getHolderKey(contacts: readonly Contact[], holder: Recipient): string | null {
  const { contactId } = verifyRecipientContact(contacts, holder);
  if (contactId) return contactId;
  // The contact was deleted or overwritten with a new owner, or several contacts have the name.
  if (holder.contactId || contacts.some(({ name }) => name === holder.name)) return null;
  return buildSearchText([holder.name, holder.street, holder.postcode]);
}
