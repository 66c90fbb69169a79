import { groupItems } from '../collections/groupItems';
import { indexById } from '../collections/indexById';
import type { EntityRecord, EntityValues } from '../entities/registry';
import { isSentOrQueued } from '../mail/delivery';

type Notice = EntityValues<'notice'>;
type Reply = EntityValues<'noticeReply'>;
type Contact = Pick<EntityRecord<'contact'>, 'id' | 'email'>;

export const NOTICE_EMAIL_FIELDS = [
  'noticeId',
  'toAddress',
  'channel',
  'status',
  'withdrawalReason',
] as const;

export interface SentNotice extends Notice {
  /** It went to a former contact or address, so the present addressee may not know it. */
  isRecipientReplaced?: boolean;
}

/** An appointment's notices and replies, each oldest first. */
export interface NoticeHistory {
  notices: SentNotice[];
  replies: Reply[];
}

export const EMPTY_HISTORY: NoticeHistory = { notices: [], replies: [] };

/** Notices, with the records that they refer to and that refer to them. */
interface NoticeRecords {
  notices: readonly (Notice & { id: string })[];
  replies: readonly Reply[];
  emails: readonly Pick<EntityValues<'email'>, (typeof NOTICE_EMAIL_FIELDS)[number]>[];
  contacts: readonly Contact[];
  units: readonly { id: string }[];
}

/**
 * By appointment id; absent if nobody was told. A notice to a deleted flat, or whose e-mail failed
 * or was withdrawn, is left out with its replies. Of a replaced recipient's replies the notes stay.
 */
export function buildNoticeHistories(records: NoticeRecords): Map<string, NoticeHistory> {
  const notices = listSentNotices(records);
  const noticesById = indexById(notices);
  const replies = records.replies.filter(({ kind, noticeId }) => {
    const notice = noticesById.get(noticeId);
    return notice && (kind === 'note' || !notice.isRecipientReplaced);
  });
  const repliesByAppointmentId = groupByAppointment(replies);
  return new Map(
    [...groupByAppointment(notices)].map(([appointmentId, appointmentNotices]) => [
      appointmentId,
      { notices: appointmentNotices, replies: repliesByAppointmentId.get(appointmentId) ?? [] },
    ]),
  );
}

/** Whether the notice's `contact` was deleted, or no longer has the `toAddress` of its e-mail. */
export function isRecipientReplaced(
  { contactId }: Notice,
  contact: Contact | undefined,
  toAddress: string | undefined,
): boolean {
  if (contactId === null) return false;
  return !contact || (toAddress !== undefined && contact.email !== toAddress);
}

function listSentNotices({
  notices,
  emails,
  contacts,
  units,
}: NoticeRecords): (SentNotice & { id: string })[] {
  const unitIds = new Set(units.map(({ id }) => id));
  const contactsById = new Map<string | null, Contact>(
    contacts.map((contact) => [contact.id, contact]),
  );
  const addressesByNoticeId = new Map(
    emails.filter(isSentOrQueued).map(({ noticeId, toAddress }) => [noticeId, toAddress]),
  );
  return notices
    .filter(({ unitId }) => unitId === null || unitIds.has(unitId))
    .filter(({ id, channel }) => channel !== 'email' || addressesByNoticeId.has(id))
    .map((notice) => ({
      ...notice,
      isRecipientReplaced: isRecipientReplaced(
        notice,
        contactsById.get(notice.contactId),
        addressesByNoticeId.get(notice.id),
      ),
    }));
}

function groupByAppointment<Item extends Notice | Reply>(
  items: readonly Item[],
): Map<string, Item[]> {
  const oldestFirst = [...items].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  return groupItems(oldestFirst, ({ appointmentId }) => appointmentId);
}
