import { groupItems } from '../../domain/collections/groupItems';
import type { EntityRecord } from '../../domain/entities/registry';
import { isSentOrQueued } from '../../domain/mail/delivery';
import {
  summarizeNotices,
  type NoticeHistory,
  type NoticeSummary,
} from '../../domain/notices/noticeState';
import type { Database } from '../schema';
import { buildValueList } from '../sync/recordRows';

type AppointmentKey = Pick<EntityRecord<'appointment'>, 'id' | 'propertyId'>;

/**
 * By appointment id; absent for an appointment without notices. What was sent to a deleted flat, or
 * to a property that the appointment had earlier, is left out.
 */
export async function loadNoticeHistories(
  db: Database,
  appointments: readonly AppointmentKey[],
): Promise<Map<string, NoticeHistory>> {
  const histories = new Map<string, NoticeHistory>();
  const notices = await listNoticeRecords(db, appointments);
  if (notices.length === 0) return histories;

  const getKey = (record: EntityRecord<'notice' | 'noticeReply'>): string =>
    record.propertyId + record.appointmentId;
  const noticesByKey = groupItems(await omitUnsentNotices(db, notices), getKey);
  const repliesByKey = groupItems(await listNoticeReplies(db, appointments), getKey);
  for (const { id, propertyId } of appointments) {
    const key = propertyId + id;
    const history = { notices: noticesByKey.get(key) ?? [], replies: repliesByKey.get(key) ?? [] };
    if (history.notices.length > 0) histories.set(id, history);
  }
  return histories;
}

export async function addNoticeSummaries<
  Entry extends AppointmentKey & Pick<EntityRecord<'appointment'>, 'status' | 'start' | 'end'>,
>(db: Database, entries: Entry[]): Promise<(Entry & { noticeSummary?: NoticeSummary })[]> {
  const histories = await loadNoticeHistories(db, entries);
  return entries.map((entry) => {
    const history = histories.get(entry.id);
    return history ? { ...entry, noticeSummary: summarizeNotices(history, entry) } : entry;
  });
}

/** Oldest first. */
export function listCustomerNotes(
  db: Database,
  propertyId: string,
): Promise<EntityRecord<'noticeReply'>[]> {
  return db
    .selectFrom('noticeReply')
    .selectAll()
    .where('propertyId', '=', propertyId)
    .where('kind', '=', 'note')
    .orderBy('createdAt')
    .execute();
}

function listNoticeReplies(
  db: Database,
  appointments: readonly AppointmentKey[],
): Promise<EntityRecord<'noticeReply'>[]> {
  return db
    .selectFrom('noticeReply')
    .selectAll()
    .where('propertyId', 'in', buildValueList(appointments.map(({ propertyId }) => propertyId)))
    .where('appointmentId', 'in', buildValueList(appointments.map(({ id }) => id)))
    .orderBy('createdAt')
    .execute();
}

/** The e-mails that may be notices of version 1.0: they have neither a notice nor a document. */
export async function listLegacyNoticeEmails(
  db: Database,
  propertyIds: string[],
): Promise<EntityRecord<'email'>[]> {
  const emails = await db
    .selectFrom('email')
    .selectAll()
    .where('propertyId', 'in', buildValueList(propertyIds))
    .where('noticeId', 'is', null)
    .where(({ eb, fn }) => eb(fn('json_array_length', ['attachments']), '=', 0))
    .execute();
  return emails.filter(isSentOrQueued);
}

function listNoticeRecords(
  db: Database,
  appointments: readonly AppointmentKey[],
): Promise<EntityRecord<'notice'>[]> {
  return db
    .selectFrom('notice')
    .leftJoin('unit', 'unit.id', 'notice.unitId')
    .selectAll('notice')
    .where(
      'notice.propertyId',
      'in',
      buildValueList(appointments.map(({ propertyId }) => propertyId)),
    )
    .where('appointmentId', 'in', buildValueList(appointments.map(({ id }) => id)))
    .where((builder) => builder('notice.unitId', 'is', null).or('unit.id', 'is not', null))
    .orderBy('notice.createdAt')
    .orderBy('notice.id')
    .execute();
}

/** A notice whose e-mail failed or was withdrawn has told nobody. */
async function omitUnsentNotices(
  db: Database,
  notices: EntityRecord<'notice'>[],
): Promise<EntityRecord<'notice'>[]> {
  const mailedNotices = notices.filter(({ channel }) => channel === 'email');
  const emails = await db
    .selectFrom('email')
    .select(['noticeId', 'channel', 'status', 'withdrawalReason'])
    .where('propertyId', 'in', buildValueList(mailedNotices.map(({ propertyId }) => propertyId)))
    .where('noticeId', 'in', buildValueList(mailedNotices.map(({ id }) => id)))
    .execute();
  const sentIds = new Set(emails.filter(isSentOrQueued).map(({ noticeId }) => noticeId));
  return notices.filter(({ id, channel }) => channel !== 'email' || sentIds.has(id));
}
