import type { TimeSpan } from '../calendar/timeSpan';
import { findAddressee, type AddressBook } from '../documents/addressee';
import type { NoticeKind } from '../entities/notice';
import type { EntityRecord, EntityValues } from '../entities/registry';
import { isEmailAddress } from '../mail/emailAddress';
import { coversUnit, isBlockOfFlats } from '../visits/visitHistory';
import {
  filterByAddressee,
  hasConfirmed,
  isPlannedAt,
  isSameSpan,
  listLatestByAddressee,
  listNotes,
  listStatements,
  summarizeNotices,
  type NoticeAddressee,
  type NoticeHistory,
} from './noticeState';
import type { NoticeContent } from './noticeText';

type Contact = EntityRecord<'contact'>;
type Notice = EntityValues<'notice'>;

/** All that decides who must be told what about one appointment. */
interface NoticeSources extends AddressBook, NoticeHistory {
  appointment: EntityRecord<'appointment'>;
  property: EntityRecord<'property'>;
  surveyorNames: readonly string[];
  /** The flats to be visited, if the property is a block. */
  plannedFlatIds: readonly string[];
  /** When the visit ended that found no access and planned this appointment. */
  missedVisitAt: string | null;
  canSendMail: boolean;
}

/** What one addressee should know, with what they have been told and have replied. */
export interface NoticeDraft extends NoticeAddressee, NoticeContent {
  kind: NoticeKind;
  contact: Contact | null;
  /** Null if the addressee gets a card. */
  toAddress: string | null;
  /** The notices that have said this already, since the last one that said something else. */
  sentNotices: Notice[];
  /** The addressee's last notice is no longer true. */
  isOutdated: boolean;
  isConfirmed: boolean;
  notes: string[];
}

interface PendingNotices {
  emails: readonly NoticeDraft[];
  cards: readonly NoticeDraft[];
}

/** A notice for everyone whom the visit concerns, and a cancellation for the others who had one. */
export function buildNoticeDrafts(sources: NoticeSources): NoticeDraft[] {
  const { appointment } = sources;
  if (appointment.status === 'done') return [];
  const addressees = appointment.status === 'planned' ? listAddressees(sources) : [];
  const obsoleteStatements = listLatestByAddressee(listStatements(sources)).filter(
    (statement) =>
      filterByAddressee(addressees, statement).length === 0 && !isPlannedAt(appointment, statement),
  );
  return [
    ...addressees.map((addressee) => buildAnnouncement(sources, addressee)),
    ...obsoleteStatements.map((statement) =>
      buildDraft(sources, statement, 'cancellation', statement),
    ),
  ];
}

export function hasStarted({ start }: TimeSpan, now: Date): boolean {
  return start <= now.toISOString();
}

/** A card does not replace an e-mail, which brings the calendar entry and the reminder. */
export function selectPendingNotices(drafts: readonly NoticeDraft[], now: Date): PendingNotices {
  const openDrafts = drafts.filter((draft) => !hasStarted(draft, now) && !draft.isConfirmed);
  return {
    emails: openDrafts.filter(
      ({ toAddress, sentNotices }) =>
        toAddress && sentNotices.every(({ channel }) => channel === 'card'),
    ),
    cards: openDrafts.filter(
      ({ toAddress, sentNotices }) => !toAddress && sentNotices.length === 0,
    ),
  };
}

export function findMailAddress(contact: Contact | null): string | null {
  return contact?.email && isEmailAddress(contact.email) ? contact.email : null;
}

function listAddressees(sources: NoticeSources): NoticeAddressee[] {
  const manager: NoticeAddressee = { addresseeRole: 'manager', unitId: null };
  const unitIds = isBlockOfFlats(sources.units) ? listNotifiedFlatIds(sources) : [null];
  const occupants = unitIds.map((unitId) => ({ addresseeRole: 'occupant' as const, unitId }));
  const managerContact = findContact(sources, manager);
  const needsOwnNotice =
    managerContact !== null &&
    occupants.every((occupant) => findContact(sources, occupant) !== managerContact);
  return needsOwnNotice ? [manager, ...occupants] : occupants;
}

/** A flat that has had a notice is kept informed for as long as the appointment covers it. */
function listNotifiedFlatIds({
  appointment,
  units,
  plannedFlatIds,
  notices,
}: NoticeSources): string[] {
  const flatIds = new Set([...plannedFlatIds, ...notices.map(({ unitId }) => unitId)]);
  return units.map(({ id }) => id).filter((id) => flatIds.has(id) && coversUnit(appointment, id));
}

function findContact(
  { contacts, units }: AddressBook,
  { addresseeRole, unitId }: NoticeAddressee,
): Contact | null {
  if (addresseeRole === 'manager') return findManager({ contacts, units });
  // A flat's notice goes to its occupants alone, or the manager would get one for each flat.
  const occupants = contacts.filter((contact) => unitId === null || contact.unitId === unitId);
  return findAddressee('appointment', { contacts: occupants, units }, unitId);
}

/** Someone must open a block's cellar and attic, so its operator or owner stands in. */
function findManager({ contacts, units }: AddressBook): Contact | null {
  const roles = isBlockOfFlats(units) ? ['manager', 'operator', 'owner'] : ['manager'];
  const [manager] = roles.flatMap((role) =>
    contacts.filter((contact) => contact.unitId === null && contact.role === role),
  );
  return manager ?? null;
}

function buildAnnouncement(sources: NoticeSources, addressee: NoticeAddressee): NoticeDraft {
  const { appointment, missedVisitAt } = sources;
  const previousSpan = filterByAddressee(listStatements(sources), addressee).findLast(
    (statement) => !isSameSpan(statement, appointment),
  );
  if (previousSpan) {
    return { ...buildDraft(sources, addressee, 'change', appointment), previousSpan };
  }
  if (missedVisitAt) {
    return { ...buildDraft(sources, addressee, 'missedVisit', appointment), missedVisitAt };
  }
  return buildDraft(sources, addressee, 'announcement', appointment);
}

function buildDraft(
  sources: NoticeSources,
  { addresseeRole, unitId }: NoticeAddressee,
  kind: NoticeKind,
  { start, end }: TimeSpan,
): NoticeDraft {
  const { appointment, property, units, surveyorNames } = sources;
  const addressee = { addresseeRole, unitId };
  const contact = findContact(sources, addressee);
  const notices = filterByAddressee(sources.notices, addressee);
  const replies = filterByAddressee(sources.replies, addressee);
  const lastContradiction = listStatements({ notices, replies }).findLast(
    (statement) =>
      !isSameSpan(statement, { start, end }) ||
      (statement.kind === 'cancellation') !== (kind === 'cancellation'),
  );
  return {
    ...addressee,
    kind,
    start,
    end,
    appointment,
    property,
    surveyorNames,
    unit: units.find(({ id }) => id === unitId) ?? null,
    contact,
    toAddress: sources.canSendMail ? findMailAddress(contact) : null,
    sentNotices: notices.filter(
      ({ createdAt }) => createdAt > (lastContradiction?.createdAt ?? ''),
    ),
    isOutdated: summarizeNotices({ notices, replies }, appointment).isOutdated,
    isConfirmed: hasConfirmed({ notices, replies }, appointment, addressee),
    notes: listNotes(replies).flatMap(({ text }) => text ?? []),
  };
}
