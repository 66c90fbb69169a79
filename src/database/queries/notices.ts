import type { EntityRecord } from '../../domain/entities/registry';
import { isSentOrQueued } from '../../domain/mail/delivery';
import {
  buildNoticeHistories,
  NOTICE_EMAIL_FIELDS,
  type NoticeHistory,
} from '../../domain/notices/noticeHistory';
import {
  summarizeNotices,
  type AnnouncedAppointment,
  type NoticeSummary,
} from '../../domain/notices/noticeState';
import { listFieldValues } from '../../domain/sync/recordReader';
import type { Database } from '../schema';
import { buildValueList } from '../sync/recordRows';

/** By appointment id, with what was sent to a property that the appointment had earlier. */
export async function loadNoticeHistories(
  db: Database,
  appointmentIds: string[],
): Promise<Map<string, NoticeHistory>> {
  const notices = await db
    .selectFrom('notice')
    .selectAll()
    .where('appointmentId', 'in', buildValueList(appointmentIds))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  if (notices.length === 0) return new Map();

  const propertyIds = buildValueList(listFieldValues(notices, 'propertyId'));
  const noticeIds = buildValueList(listFieldValues(notices, 'id'));
  const contactIds = buildValueList(listFieldValues(notices, 'contactId'));
  const unitIds = buildValueList(listFieldValues(notices, 'unitId'));
  const [replies, emails, contacts, units] = await Promise.all([
    db
      .selectFrom('noticeReply')
      .selectAll()
      .where('propertyId', 'in', propertyIds)
      .where('noticeId', 'in', noticeIds)
      .execute(),
    db
      .selectFrom('email')
      .select(NOTICE_EMAIL_FIELDS)
      .where('propertyId', 'in', propertyIds)
      .where('noticeId', 'in', noticeIds)
      .execute(),
    db.selectFrom('contact').select(['id', 'email']).where('id', 'in', contactIds).execute(),
    db.selectFrom('unit').select('id').where('id', 'in', unitIds).execute(),
  ]);
  return buildNoticeHistories({ notices, replies, emails, contacts, units });
}

export async function addNoticeSummaries<Entry extends AnnouncedAppointment & { id: string }>(
  db: Database,
  entries: Entry[],
): Promise<(Entry & { noticeSummary?: NoticeSummary })[]> {
  const histories = await loadNoticeHistories(db, listFieldValues(entries, 'id'));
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
