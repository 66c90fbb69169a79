import { getDefectUnitId } from '../defects/defectInstallation';
import { findOwnedUnitId, verifyRecipientContact } from '../documents/addressee';
import type { Recipient } from '../documents/parties';
import type { EntityRecord } from '../entities/registry';
import { isBlockOfFlats } from '../visits/visitHistory';

type Contact = EntityRecord<'contact'>;

/** The entities of a property that can hold data about one of its contacts. */
export const PERSONAL_ENTITIES = [
  'contact',
  'unit',
  'installation',
  'detector',
  'detectorLog',
  'workEntry',
  'measurement',
  'defect',
  'photo',
  'statutoryCheck',
  'energyLawCheck',
  'decree',
  'enforcementStep',
  'notice',
  'noticeReply',
  'invoice',
  'payment',
  'reminder',
  'debitCollection',
  'debtor',
  'formDoc',
  'mandateRevocation',
  'document',
  'email',
  'signature',
] as const;

export type PersonalRecords = {
  [Name in (typeof PERSONAL_ENTITIES)[number]]: EntityRecord<Name>[];
};

/**
 * Those of a house's other records that are about `person`. A contact that was renamed at `renamedAt` may
 * have been someone else before.
 */
export function selectPersonRecords(
  house: PersonalRecords,
  person: Contact,
  renamedAt: string | null,
): Partial<PersonalRecords> {
  return {
    ...selectDwellingRecords(house, person),
    ...selectCorrespondence(house, person, renamedAt),
  };
}

function collectIds(...lists: { id: string }[][]): Set<string | null> {
  return new Set(lists.flat().map(({ id }) => id));
}

/** What the person owns, manages or lives in. Only an owner or manager answers to the authority. */
function selectDwellingRecords(house: PersonalRecords, person: Contact): Partial<PersonalRecords> {
  const isOwner = person.role === 'owner' || person.role === 'manager';
  const addressBook = { contacts: house.contact, units: house.unit };

  function isOwnPart(unitId: string | null): boolean {
    if (!isBlockOfFlats(house.unit) || unitId === person.unitId) return true;
    return isOwner && person.unitId === null && findOwnedUnitId(addressBook, unitId) === null;
  }

  const unitIds = new Set([null, ...collectIds(house.unit)].filter(isOwnPart));
  const isInOwnPart = ({ unitId }: { unitId: string | null }): boolean => unitIds.has(unitId);
  const installation = house.installation.filter(isInOwnPart);
  const detector = house.detector.filter(isInOwnPart);
  const defect = house.defect.filter((record) =>
    unitIds.has(getDefectUnitId(record, house.installation)),
  );
  const energyLawCheck = isOwner && unitIds.has(null) ? house.energyLawCheck : [];
  const ids = collectIds(installation, detector, defect, energyLawCheck);
  return {
    installation,
    detector,
    defect,
    energyLawCheck,
    unit: house.unit.filter(({ id }) => unitIds.has(id)),
    detectorLog: house.detectorLog.filter(({ detectorId }) => ids.has(detectorId)),
    workEntry: house.workEntry.filter(isInOwnPart),
    measurement: house.measurement.filter(({ installationId }) => ids.has(installationId)),
    photo: house.photo.filter(({ installationId }) => ids.has(installationId)),
    statutoryCheck: house.statutoryCheck.filter(({ installationResults }) =>
      installationResults.some(isInOwnPart),
    ),
    decree: isOwner ? house.decree.filter(isInOwnPart) : [],
    enforcementStep: house.enforcementStep.filter(({ sourceId }) => isOwner && ids.has(sourceId)),
  };
}

/** What was addressed to the person, and what followed from it. */
function selectCorrespondence(
  house: PersonalRecords,
  person: Contact,
  renamedAt: string | null,
): Partial<PersonalRecords> {
  const isAddressed = ({ recipient }: { recipient: Recipient | null }): boolean =>
    recipient !== null && verifyRecipientContact(house.contact, recipient).contactId === person.id;
  const invoice = house.invoice.filter(isAddressed);
  const formDoc = house.formDoc.filter(isAddressed);
  const letters = house.document.filter(isAddressed);
  const notice = house.notice.filter(
    ({ contactId, createdAt }) => contactId === person.id && createdAt >= (renamedAt ?? ''),
  );
  const ids = collectIds(invoice, formDoc, letters, notice);
  return {
    invoice,
    formDoc,
    document: letters,
    notice,
    noticeReply: house.noticeReply.filter(({ noticeId }) => ids.has(noticeId)),
    payment: house.payment.filter(({ invoiceId }) => ids.has(invoiceId)),
    reminder: house.reminder.filter(({ invoiceId }) => ids.has(invoiceId)),
    debitCollection: house.debitCollection.filter(({ mandateId }) => ids.has(mandateId)),
    mandateRevocation: house.mandateRevocation.filter(({ mandateId }) => ids.has(mandateId)),
    email: house.email.filter(
      ({ noticeId, attachments }) =>
        ids.has(noticeId) ||
        (attachments.length > 0 && attachments.every(({ recordId }) => ids.has(recordId))),
    ),
    debtor: house.debtor.filter(({ name }) => name === person.name),
    signature: house.signature.filter(({ signerName }) => signerName === person.name),
  };
}
