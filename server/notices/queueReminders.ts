import { getDaySpan } from '../../src/domain/calendar/timeSpan';
import {
  addDays,
  toLocalDate,
  toLocalTime,
  toTimestamp,
} from '../../src/domain/dates/calendarDate';
import { deriveRecordId } from '../../src/domain/entities/recordId';
import type { ServerDatabase } from '../database/database';
import { writeToDistrict, type DistrictWriter } from '../sync/districtWriter';
import { matchAny, selectRecords } from '../sync/recordQueries';
import { queueNoticeEmail, type NoticeContext } from './serverEmails';

// Early enough for the customer to move the appointment that day.
const REMINDER_TIME = '09:00';

interface DueReminder {
  emailId: string;
  districtId: string;
  noticeId: string;
  toAddress: string;
  userId: string;
}

/** Queues the reminders of tomorrow's appointments. Any process may repeat it at any time. */
export async function queueReminders(context: NoticeContext): Promise<void> {
  const now = context.getNow();
  if (!context.mailer.isConfigured || toLocalTime(now) < REMINDER_TIME) return;
  const reminders = await listDueReminders(context.db, now);
  for (const districtId of new Set(reminders.map((reminder) => reminder.districtId))) {
    await writeToDistrict(context, districtId, { kind: 'server' }, (writer) =>
      queueDistrictReminders(writer, districtId, now),
    ).catch((error: unknown) =>
      context.log.warn({ err: error }, `Queueing the reminders of district ${districtId} failed`),
    );
  }
}

/** Reads them again, because only the district's lock excludes other processes and late changes. */
async function queueDistrictReminders(
  writer: DistrictWriter,
  districtId: string,
  now: Date,
): Promise<void> {
  for (const reminder of await listDueReminders(writer.db, now, districtId)) {
    const { emailId: id, noticeId, toAddress, userId } = reminder;
    const notice = await selectRecords(writer.db, 'notice')
      .where('id', '=', noticeId)
      .executeTakeFirstOrThrow();
    const envelope = { id, toAddress, userId, createdAt: now.toISOString() };
    await queueNoticeEmail(writer, notice, envelope, { kind: 'reminder' });
  }
}

/** One for each address that got the present time before today, and is still its contact's. */
async function listDueReminders(
  db: ServerDatabase,
  now: Date,
  districtId?: string,
): Promise<DueReminder[]> {
  const today = toLocalDate(now);
  const tomorrow = getDaySpan(addDays(today, 1));
  const query = db
    .selectFrom('notice')
    .innerJoin('appointment', 'appointment.id', 'notice.appointmentId')
    .innerJoin('contact', 'contact.id', 'notice.contactId')
    .innerJoin('email', 'email.propertyId', 'notice.propertyId')
    .select(['notice.id as noticeId', 'notice.districtId', 'notice.appointmentId', 'notice.start'])
    .select(['email.toAddress', 'email.userId'])
    .where('notice.channel', '=', 'email')
    .where('notice.kind', '!=', 'cancellation')
    .where('notice.start', '>=', tomorrow.start)
    .where('notice.start', '<', tomorrow.end)
    .where('appointment.status', '=', 'planned')
    .whereRef('appointment.propertyId', '=', 'notice.propertyId')
    .whereRef('appointment.start', '=', 'notice.start')
    .whereRef('appointment.end', '=', 'notice.end')
    .whereRef('email.noticeId', '=', 'notice.id')
    .whereRef('email.toAddress', '=', 'contact.email')
    .where('email.sentAt', '<', toTimestamp(today));
  const rows = await (
    districtId ? query.where('notice.districtId', '=', districtId) : query
  ).execute();

  const remindersById = new Map<string, DueReminder>();
  for (const { appointmentId, start, ...row } of rows) {
    const key = `reminder:${new Date(start).toISOString()}:${row.toAddress}`;
    const emailId = deriveRecordId(appointmentId, key);
    remindersById.set(emailId, { ...row, emailId });
  }
  const existingEmails = await db
    .selectFrom('email')
    .select('id')
    .where('id', '=', matchAny([...remindersById.keys()]))
    .execute();
  for (const { id } of existingEmails) remindersById.delete(id);
  return [...remindersById.values()];
}
