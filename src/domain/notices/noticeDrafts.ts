import { hasStarted, isSameSpan, type TimeSpan } from '../calendar/timeSpan';
import { findAddressee, type AddressBook } from '../documents/addressee';
import type { NoticeKind } from '../entities/notice';
import type { EntityRecord } from '../entities/registry';
import { isEmailAddress } from '../mail/emailAddress';
import { isBlockOfFlats } from '../visits/visitHistory';
import type { NoticeHistory, SentNotice } from './noticeHistory';
import {
  filterByAddressee,
  hasConfirmed,
  isPlannedFor,
  isStatementCurrent,
  listNotes,
  listStatements,
  type NoticeAddressee,
} from './noticeState';
import type { NoticeContent } from './noticeText';

type Contact = EntityRecord<'contact'>;

/** All that decides who must be told what about one appointment. */
interface NoticeSources extends AddressBook, NoticeHistory {
  appointment: EntityRecord<'appointment'>;
  /** The appointment's property, or one that it had when a notice was sent. */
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
  history: NoticeHistory;
  /** The notices that have said this already, since the last one that said something else. */
  sentNotices: SentNotice[];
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
  if (sources.appointment.status === 'done') return [];
  return listAddressees(sources).map((addressee) => buildDraft(sources, addressee));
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
  const { appointment, property, units, plannedFlatIds, notices } = sources;
  const hasNotice = (addressee: NoticeAddressee): boolean =>
    filterByAddressee(notices, addressee).length > 0;
  const plannedUnitIds: readonly (string | null)[] = isBlockOfFlats(units)
    ? plannedFlatIds
    : [null];
  const isVisited = (occupant: NoticeAddressee): boolean =>
    plannedUnitIds.includes(occupant.unitId) && isPlannedFor(appointment, occupant);
  const occupants = [null, ...units.map(({ id }) => id)]
    .map((unitId) => ({ propertyId: property.id, addresseeRole: 'occupant' as const, unitId }))
    .filter((occupant) => hasNotice(occupant) || isVisited(occupant));

  const manager = { propertyId: property.id, addresseeRole: 'manager' as const, unitId: null };
  const managerContact = findContact(sources, manager);
  const needsOwnNotice =
    managerContact !== null &&
    isPlannedFor(appointment, manager) &&
    occupants.every((occupant) => findContact(sources, occupant) !== managerContact);
  return hasNotice(manager) || needsOwnNotice ? [manager, ...occupants] : occupants;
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

function buildDraft(sources: NoticeSources, addressee: NoticeAddressee): NoticeDraft {
  const { appointment, property, units, surveyorNames } = sources;
  const contact = findContact(sources, addressee);
  const history = {
    notices: filterByAddressee(sources.notices, addressee),
    replies: filterByAddressee(sources.replies, addressee),
  };
  const statements = listStatements(history);
  const lastOutdated = statements.findLast(
    (statement) => !isStatementCurrent(statement, appointment),
  );
  return {
    ...addressee,
    ...chooseWording(sources, addressee, statements),
    appointment,
    property,
    surveyorNames,
    unit: units.find(({ id }) => id === addressee.unitId) ?? null,
    contact,
    toAddress: sources.canSendMail ? findMailAddress(contact) : null,
    history,
    sentNotices: history.notices.filter(
      ({ createdAt }) => createdAt > (lastOutdated?.createdAt ?? ''),
    ),
    isOutdated: lastOutdated !== undefined && lastOutdated === statements.at(-1),
    isConfirmed: hasConfirmed(history, appointment, addressee),
    notes: listNotes(history.replies).flatMap(({ text }) => text ?? []),
  };
}

/** `knownSpans` are the times that the addressee has been told or has chosen, oldest first. */
function chooseWording(
  { appointment, missedVisitAt }: NoticeSources,
  addressee: NoticeAddressee,
  knownSpans: readonly TimeSpan[],
): Pick<NoticeDraft, 'kind' | 'start' | 'end' | 'previousSpan' | 'missedVisitAt'> {
  if (!isPlannedFor(appointment, addressee)) {
    const { start, end } = knownSpans.at(-1) ?? appointment;
    return { kind: 'cancellation', start, end };
  }
  const { start, end } = appointment;
  const previousSpan = knownSpans.findLast((span) => !isSameSpan(span, appointment));
  if (previousSpan) return { kind: 'change', start, end, previousSpan };
  if (missedVisitAt) return { kind: 'missedVisit', start, end, missedVisitAt };
  return { kind: 'announcement', start, end };
}
