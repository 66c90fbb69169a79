import { addToDate, toLocalDate } from '../../src/domain/dates/calendarDate';
import type { EntityRecord } from '../../src/domain/entities/registry';
import { AppError } from '../../src/domain/errors/appError';
import { TOKEN_PATTERN } from '../../src/domain/notices/noticeLink';
import type { NoticeHistory } from '../../src/domain/notices/noticeState';
import type { ServerDatabase } from '../database/database';
import { selectRecords, type StoredRecord } from '../sync/recordQueries';

/** How long a link outlives the time that it announced, if its appointment is moved. */
const MAX_DAYS_AFTER_ANNOUNCED_TIME = 90;

type Appointment = EntityRecord<'appointment'>;
type Notice = StoredRecord<'notice'>;

/** The appointment of a valid link, with the notices and replies of all its addressees. */
export interface LinkedAppointment extends NoticeHistory {
  /** The notice that carries the link. */
  notice: Notice;
  /** Null if it was deleted or given to another property. */
  appointment: Appointment | null;
  property: EntityRecord<'property'>;
  district: EntityRecord<'district'>;
}

export type PlannedLink = LinkedAppointment & { appointment: Appointment };

export function isPlannedLink(link: LinkedAppointment): link is PlannedLink {
  return link.appointment?.status === 'planned';
}

/** Throws the same `notFound` whether `token` is malformed, unknown, not synced yet or expired. */
export async function getLinkedAppointment(
  db: ServerDatabase,
  token: string,
  now: Date,
): Promise<LinkedAppointment> {
  const notice = TOKEN_PATTERN.test(token) ? await findNotice(db, token) : undefined;
  const appointment = notice ? await findNoticeAppointment(db, notice) : null;
  if (!notice || isExpired(notice, appointment, toLocalDate(now))) {
    throw new AppError('notFound', 'The token is unknown or has expired');
  }
  const { districtId, propertyId, appointmentId } = notice;
  return {
    notice,
    appointment,
    property: await selectRecords(db, 'property')
      .where('id', '=', propertyId)
      .executeTakeFirstOrThrow(),
    district: await selectRecords(db, 'district')
      .where('id', '=', districtId)
      .executeTakeFirstOrThrow(),
    notices: await selectRecords(db, 'notice')
      .where('propertyId', '=', propertyId)
      .where('appointmentId', '=', appointmentId)
      .orderBy('createdAt')
      .execute(),
    replies: await selectRecords(db, 'noticeReply')
      .where('propertyId', '=', propertyId)
      .where('appointmentId', '=', appointmentId)
      .orderBy('createdAt')
      .execute(),
  };
}

/** Null if it was deleted or given to another property. */
export async function findNoticeAppointment(
  db: ServerDatabase,
  { appointmentId, propertyId }: Notice,
): Promise<Appointment | null> {
  const appointment = await selectRecords(db, 'appointment')
    .where('id', '=', appointmentId)
    .where('propertyId', '=', propertyId)
    .executeTakeFirst();
  return appointment ?? null;
}

function findNotice(db: ServerDatabase, token: string): Promise<Notice | undefined> {
  // A later copy of a token must not take the link over.
  return selectRecords(db, 'notice')
    .where('token', '=', token)
    .orderBy('updatedAt')
    .executeTakeFirst();
}

function isExpired(notice: Notice, appointment: Appointment | null, today: string): boolean {
  if (appointment?.status === 'done') return true;
  const announcedDate = toLocalDate(notice.end);
  if (today <= announcedDate) return false;
  return (
    today > toLocalDate((appointment ?? notice).end) ||
    today > addToDate(announcedDate, MAX_DAYS_AFTER_ANNOUNCED_TIME, 'days')
  );
}
