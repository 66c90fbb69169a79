import { ICalCalendar, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import { formatAddress } from '../../src/domain/addresses/addressFormat';
import { hasStarted } from '../../src/domain/calendar/timeSpan';
import type { EntityValues } from '../../src/domain/entities/registry';
import { isEmailAddress } from '../../src/domain/mail/emailAddress';
import { isRecipientReplaced } from '../../src/domain/notices/noticeHistory';
import { buildNoticeLink, LINK_PLACEHOLDER } from '../../src/domain/notices/noticeLink';
import { isStatementCurrent } from '../../src/domain/notices/noticeState';
import { getNoticeLocale } from '../../src/domain/notices/noticeText';
import type { DatabaseContext, ServerDatabase } from '../database/database';
import type { MailMessage } from '../mail/mailer';
import { selectRecords, type StoredRecord } from '../sync/recordQueries';
import { RecordCache } from '../sync/write/recordCache';
import { findNoticeAppointment } from './linkedAppointment';

type District = StoredRecord<'district'>;
type Notice = StoredRecord<'notice'>;

/** Whether a notice that waited for a signal or for the SMTP server would now mislead. */
export async function isNoticeOutdated(
  { db, getNow }: DatabaseContext,
  noticeId: string,
  toAddress: string,
): Promise<boolean> {
  const notice = await selectRecords(db, 'notice').where('id', '=', noticeId).executeTakeFirst();
  if (!notice || hasStarted(notice, getNow())) return true;
  const contact = await selectRecords(db, 'contact')
    .where('id', '=', notice.contactId)
    .executeTakeFirst();
  if (isRecipientReplaced(notice, contact, toAddress)) return true;
  return !isStatementCurrent(notice, await findNoticeAppointment(db, notice));
}

/** The text of a notice's e-mail with its link, and the calendar entry to attach. */
export async function buildNoticeMailParts(
  { db, getNow }: DatabaseContext,
  district: District,
  noticeId: string,
  body: string,
): Promise<Pick<MailMessage, 'text' | 'attachments'>> {
  const notice = await selectRecords(db, 'notice')
    .where('id', '=', noticeId)
    .executeTakeFirstOrThrow();
  const { serverUrl, token } = notice;
  const link = serverUrl && token ? buildNoticeLink(serverUrl, token) : '';
  const calendar = await buildCalendar(db, district, notice, link, getNow());
  return {
    text: body.replaceAll(LINK_PLACEHOLDER, () => link),
    attachments: [
      {
        filename: getNoticeLocale(district.documentLanguage).t('text.calendarFileName'),
        contentType: `text/calendar; charset=utf-8; method=${calendar.method()}`,
        content: Buffer.from(calendar.toString()),
      },
    ],
  };
}

/**
 * An entry after RFC 5546. It is published, because an invitation's "Decline" would not reach the
 * sweep. A later entry replaces it by having the same UID and a higher sequence number.
 */
async function buildCalendar(
  db: ServerDatabase,
  district: District,
  { appointmentId, propertyId, kind, start, end }: Notice,
  link: string,
  now: Date,
): Promise<ICalCalendar> {
  // A cancellation can outlive its appointment, whose tombstone keeps the version.
  const cache = new RecordCache(db);
  const { version } = await cache.getState('appointment', appointmentId);
  const { values: property } = await cache.getState('property', propertyId);
  const { documentLanguage: language, email, phone } = district;
  const firmName = district.firmName ?? district.name;
  const isCancellation = kind === 'cancellation';
  return new ICalCalendar({
    prodId: { company: 'Kehrtag', product: 'Kehrtag', language },
    method: isCancellation ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.PUBLISH,
    events: [
      {
        id: `${appointmentId}@kehrtag`,
        sequence: version,
        stamp: now,
        start,
        end,
        status: isCancellation ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
        summary: getNoticeLocale(language).t('text.calendarTitle'),
        location: formatAddress(property as EntityValues<'property'>),
        description: [firmName, phone, link].filter(Boolean).join('\n'),
        // RFC 5545 has no escape for a quotation mark in a parameter.
        organizer:
          email && isEmailAddress(email) ? { name: firmName.replaceAll('"', "'"), email } : null,
      },
    ],
  });
}
