import type { TimeSpan } from '../calendar/timeSpan';
import type { EntityValues } from '../entities/registry';

type Appointment = Pick<EntityValues<'appointment'>, 'status' | 'start' | 'end'>;
type Notice = EntityValues<'notice'>;
type Reply = EntityValues<'noticeReply'>;

/** A notice, confirmation or move: the addressee has seen that this time holds, or does not. */
type Statement = Notice | Reply;

export type NoticeAddressee = Pick<Notice, 'addresseeRole' | 'unitId'>;

/** An appointment's notices and replies, each oldest first. */
export interface NoticeHistory {
  notices: Notice[];
  replies: Reply[];
}

/** What the calendar shows of a `NoticeHistory`. */
export interface NoticeSummary {
  /** What someone has last been told, or has chosen, is no longer true. */
  isOutdated: boolean;
  /** For the whole house. */
  isConfirmed: boolean;
  confirmedFlatCount: number;
  hasNote: boolean;
}

export function isSameSpan(first: TimeSpan, second: TimeSpan): boolean {
  return first.start === second.start && first.end === second.end;
}

/** `appointment` is null if it was deleted. */
export function isPlannedAt(appointment: Appointment | null, span: TimeSpan): boolean {
  return appointment?.status === 'planned' && isSameSpan(appointment, span);
}

export function isStatementTrue(statement: Statement, appointment: Appointment | null): boolean {
  const isPlanned = isPlannedAt(appointment, statement);
  return statement.kind === 'cancellation' ? !isPlanned : isPlanned;
}

/** Oldest first. An addressee's last one is what they believe. */
export function listStatements({ notices, replies }: NoticeHistory): Statement[] {
  return [...notices, ...replies.filter(({ kind }) => kind !== 'note')].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

export function filterByAddressee<Item extends NoticeAddressee>(
  items: readonly Item[],
  { addresseeRole, unitId }: NoticeAddressee,
): Item[] {
  return items.filter((item) => item.addresseeRole === addresseeRole && item.unitId === unitId);
}

/** The last item of each addressee. */
export function listLatestByAddressee<Item extends NoticeAddressee>(
  items: readonly Item[],
): Item[] {
  return [...new Map(items.map((item) => [`${item.addresseeRole}:${item.unitId}`, item])).values()];
}

/** One for each addressee who has accepted or chosen the present time, and heard no other since. */
export function listConfirmations(history: NoticeHistory, appointment: Appointment): Statement[] {
  const decisiveStatements = listStatements(history).filter(
    (statement) => isAcceptance(statement) || !isStatementTrue(statement, appointment),
  );
  return listLatestByAddressee(decisiveStatements).filter(
    (statement) => isAcceptance(statement) && isStatementTrue(statement, appointment),
  );
}

export function hasConfirmed(
  history: NoticeHistory,
  appointment: Appointment,
  addressee: NoticeAddressee,
): boolean {
  return filterByAddressee(listConfirmations(history, appointment), addressee).length > 0;
}

export function listNotes<Item extends Reply>(replies: readonly Item[]): Item[] {
  return replies.filter(({ kind }) => kind === 'note');
}

export function summarizeNotices(history: NoticeHistory, appointment: Appointment): NoticeSummary {
  const confirmations = listConfirmations(history, appointment);
  return {
    isOutdated: listLatestByAddressee(listStatements(history)).some(
      (statement) => !isStatementTrue(statement, appointment),
    ),
    isConfirmed: confirmations.some(({ unitId }) => unitId === null),
    confirmedFlatCount: confirmations.filter(({ unitId }) => unitId !== null).length,
    hasNote: listNotes(history.replies).length > 0,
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
