import { addDays, toLocalDate } from '../../src/domain/dates/calendarDate';
import type { EntityRecord } from '../../src/domain/entities/registry';
import { AppError } from '../../src/domain/errors/appError';
import type { NoticeHistory } from '../../src/domain/notices/noticeHistory';
import { TOKEN_PATTERN } from '../../src/domain/notices/noticeLink';
import { coversUnit, findClosingVisit } from '../../src/domain/visits/visitHistory';
import type { ServerDatabase } from '../database/database';
import { selectRecords, type StoredRecord } from '../sync/recordQueries';
import { RecordCache } from '../sync/write/recordCache';
import { loadNoticeHistory } from './loadNoticeHistory';

/** How long a link outlives the time that it announced, if its appointment is moved. */
const MAX_DAYS_AFTER_ANNOUNCED_TIME = 90;

type Appointment = EntityRecord<'appointment'>;
type Notice = StoredRecord<'notice'>;

/** The appointment of a valid link, with the notices and replies of all its addressees. */
export interface LinkedAppointment extends NoticeHistory {
  /** The notice that carries the link. */
  notice: Notice;
  /** Null if it was deleted, or given to another property or other flats. */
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
  const link = notice && (await loadLinkedAppointment(db, notice));
  const isValid =
    link &&
    isRecipientOnFile(link) &&
    !isExpired(link, toLocalDate(now)) &&
    !(await isVisitOver(db, link));
  if (!isValid) throw new AppError('notFound', 'The token is unknown or has expired');
  return link;
}

async function loadLinkedAppointment(
  db: ServerDatabase,
  notice: Notice,
): Promise<LinkedAppointment> {
  const { districtId, propertyId } = notice;
  return {
    ...(await loadNoticeHistory(new RecordCache(db), notice)),
    notice,
    appointment: await findNoticeAppointment(db, notice),
    property: await selectRecords(db, 'property')
      .where('id', '=', propertyId)
      .executeTakeFirstOrThrow(),
    district: await selectRecords(db, 'district')
      .where('id', '=', districtId)
      .executeTakeFirstOrThrow(),
  };
}

/** Null if it was deleted, or given to another property or other flats. */
export async function findNoticeAppointment(
  db: ServerDatabase,
  { appointmentId, propertyId, unitId }: Notice,
): Promise<Appointment | null> {
  const appointment = await selectRecords(db, 'appointment')
    .where('id', '=', appointmentId)
    .where('propertyId', '=', propertyId)
    .executeTakeFirst();
  return appointment && coversUnit(appointment, unitId) ? appointment : null;
}

function findNotice(db: ServerDatabase, token: string): Promise<Notice | undefined> {
  // A later copy of a token must not take the link over.
  return selectRecords(db, 'notice')
    .where('token', '=', token)
    .orderBy('updatedAt')
    .executeTakeFirst();
}

/** A former tenant, or a stranger at a mistyped address, must not follow or move the appointment. */
function isRecipientOnFile({ notice, notices }: LinkedAppointment): boolean {
  return notices.some(
    ({ token, isRecipientReplaced }) => token === notice.token && !isRecipientReplaced,
  );
}

/** A visit without access also leaves the status `cancelled`, though nobody called it off. */
async function isVisitOver(
  db: ServerDatabase,
  { appointment }: LinkedAppointment,
): Promise<boolean> {
  if (appointment?.status !== 'cancelled') return appointment?.status === 'done';
  const visits = await selectRecords(db, 'visit')
    .where('propertyId', '=', appointment.propertyId)
    .execute();
  return findClosingVisit(appointment, visits) !== undefined;
}

function isExpired({ notice, appointment }: LinkedAppointment, today: string): boolean {
  const announcedDate = toLocalDate(notice.end);
  if (today <= announcedDate) return false;
  return (
    today > toLocalDate((appointment ?? notice).end) ||
    today > addDays(announcedDate, MAX_DAYS_AFTER_ANNOUNCED_TIME)
  );
}
