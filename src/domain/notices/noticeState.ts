import { hasStarted, isSameSpan } from '../calendar/timeSpan';
import type { EntityValues } from '../entities/registry';
import { coversUnit } from '../visits/visitHistory';
import type { NoticeHistory, SentNotice } from './noticeHistory';

type Reply = EntityValues<'noticeReply'>;

export type AnnouncedAppointment = Pick<
  EntityValues<'appointment'>,
  'propertyId' | 'unitIds' | 'status' | 'start' | 'end'
>;

/** A notice, confirmation or move: the addressee has seen that this time holds, or does not. */
export type Statement = (SentNotice | Reply) & Pick<SentNotice, 'isRecipientReplaced'>;

export type NoticeAddressee = Pick<SentNotice, 'propertyId' | 'addresseeRole' | 'unitId'>;

/** What the calendar shows of a `NoticeHistory`. */
export interface NoticeSummary {
  /** Someone who will be visited has last been told, or has chosen, something else. */
  isOutdated: boolean;
  /** The last statements of those who will not be visited and have not been told so. */
  untoldCancellations: Statement[];
  /** For the whole house. */
  isConfirmed: boolean;
  confirmedFlatCount: number;
  hasNote: boolean;
}

/** False once the appointment is closed, deleted (null), or for another property or other flats. */
export function isPlannedFor(
  appointment: AnnouncedAppointment | null,
  { propertyId, unitId }: NoticeAddressee,
): boolean {
  return (
    appointment?.status === 'planned' &&
    appointment.propertyId === propertyId &&
    coversUnit(appointment, unitId)
  );
}

/** Whether it is still true, and known to whoever is the addressee now. */
export function isStatementCurrent(
  statement: Statement,
  appointment: AnnouncedAppointment | null,
): boolean {
  const isPlanned = appointment !== null && isPlannedFor(appointment, statement);
  if (statement.kind === 'cancellation') return !isPlanned;
  return isPlanned && isSameSpan(appointment, statement) && !statement.isRecipientReplaced;
}

/** Oldest first. An addressee's last one is what they believe. */
export function listStatements({ notices, replies }: NoticeHistory): Statement[] {
  return [...notices, ...replies.filter(({ kind }) => kind !== 'note')].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

export function getAddresseeKey({ propertyId, addresseeRole, unitId }: NoticeAddressee): string {
  return `${propertyId}:${addresseeRole}:${unitId}`;
}

export function filterByAddressee<Item extends NoticeAddressee>(
  items: readonly Item[],
  { propertyId, addresseeRole, unitId }: NoticeAddressee,
): Item[] {
  return items.filter(
    (item) =>
      item.unitId === unitId &&
      item.addresseeRole === addresseeRole &&
      item.propertyId === propertyId,
  );
}

/** The last item of each addressee. */
export function listLatestByAddressee<Item extends NoticeAddressee>(
  items: readonly Item[],
): Item[] {
  return [...new Map(items.map((item) => [getAddresseeKey(item), item])).values()];
}

/** Whether anyone expects the sweep at a time after `now`, rightly or not. */
export function isVisitExpected(history: NoticeHistory, now: Date): boolean {
  return listLatestByAddressee(listStatements(history)).some(
    (statement) => statement.kind !== 'cancellation' && !hasStarted(statement, now),
  );
}

/** One for each addressee who has accepted or chosen the present time, and heard no other since. */
export function listConfirmations(
  history: NoticeHistory,
  appointment: AnnouncedAppointment,
): Statement[] {
  const decisiveStatements = listStatements(history).filter(
    (statement) => isAcceptance(statement) || !isStatementCurrent(statement, appointment),
  );
  return listLatestByAddressee(decisiveStatements).filter(
    (statement) => isAcceptance(statement) && isStatementCurrent(statement, appointment),
  );
}

export function hasConfirmed(
  history: NoticeHistory,
  appointment: AnnouncedAppointment,
  addressee: NoticeAddressee,
): boolean {
  return filterByAddressee(listConfirmations(history, appointment), addressee).length > 0;
}

export function listNotes<Item extends Reply>(replies: readonly Item[]): Item[] {
  return replies.filter(({ kind }) => kind === 'note');
}

export function summarizeNotices(
  history: NoticeHistory,
  appointment: AnnouncedAppointment,
): NoticeSummary {
  const confirmations = listConfirmations(history, appointment);
  const outdatedStatements = listLatestByAddressee(listStatements(history)).filter(
    (statement) => !isStatementCurrent(statement, appointment),
  );
  return {
    isOutdated: outdatedStatements.some((statement) => isPlannedFor(appointment, statement)),
    untoldCancellations: outdatedStatements.filter(
      (statement) => !isPlannedFor(appointment, statement),
    ),
    isConfirmed: confirmations.some(({ unitId }) => unitId === null),
    confirmedFlatCount: confirmations.filter(({ unitId }) => unitId !== null).length,
    hasNote: listNotes(history.replies).some((note) => note.propertyId === appointment.propertyId),
  };
}

/** `now`, unless a clock that runs ahead dated an earlier record: a new one must sort after it. */
export function getNextCreatedAt({ notices, replies }: NoticeHistory, now: Date): string {
  const lastRecords = [...notices.slice(-1), ...replies.slice(-1)];
  const earliestTimes = lastRecords.map(({ createdAt }) => Date.parse(createdAt) + 1);
  return new Date(Math.max(now.getTime(), ...earliestTimes)).toISOString();
}

function isAcceptance({ kind }: Statement): boolean {
  return kind === 'confirmation' || kind === 'move';
}
