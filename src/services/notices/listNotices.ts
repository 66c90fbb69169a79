import { listContacts } from '../../database/queries/contacts';
import { listLegacyNoticeEmails, loadNoticeHistories } from '../../database/queries/notices';
import { findRecord, listPropertyRecords, listRecords } from '../../database/queries/records';
import { listUnits } from '../../database/queries/units';
import { listActiveUsers } from '../../database/queries/users';
import { loadVisitPlan } from '../../database/queries/visitPlan';
import { listMissedVisits } from '../../database/queries/visits';
import type { Database } from '../../database/schema';
import { indexById } from '../../domain/collections/indexById';
import { indexByProperty } from '../../domain/collections/indexByProperty';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityRecord } from '../../domain/entities/registry';
import { deriveLegacyNotices } from '../../domain/notices/legacyNotices';
import { buildNoticeDrafts, type NoticeDraft } from '../../domain/notices/noticeDrafts';
import { EMPTY_HISTORY } from '../../domain/notices/noticeHistory';
import { filterByAddressee, isVisitExpected } from '../../domain/notices/noticeState';
import { listSurveyorNames } from '../../domain/statutoryChecks/surveyNotice';
import { listFieldValues } from '../../domain/sync/recordReader';
import { isBlockOfFlats } from '../../domain/visits/visitHistory';
import { listPlannedFlats } from '../../domain/visits/visitWork';
import { canServerSendMail } from '../mail/mailServerStatus';

/** What each addressee of the appointments should know, in the order of `appointmentIds`. */
export async function listNotices(db: Database, appointmentIds: string[]): Promise<NoticeDraft[]> {
  const appointments = await listRecords(db, 'appointment', appointmentIds);
  const histories = await loadNoticeHistories(db, appointmentIds);
  const allNotices = [...histories.values()].flatMap(({ notices }) => notices);
  const propertyIds = listFieldValues([...appointments, ...allNotices], 'propertyId');
  const [canSendMail, users, properties, getContacts, getUnits, getLegacyEmails, missedVisits] =
    await Promise.all([
      canServerSendMail(db),
      listActiveUsers(db),
      listRecords(db, 'property', propertyIds).then(indexById),
      listContacts(db, ...propertyIds).then(indexByProperty),
      listUnits(db, ...propertyIds).then(indexByProperty),
      listLegacyNoticeEmails(db, propertyIds).then(indexByProperty),
      listMissedVisits(db, propertyIds),
    ]);

  async function listPropertyDrafts(
    appointment: EntityRecord<'appointment'>,
    property: EntityRecord<'property'>,
  ): Promise<NoticeDraft[]> {
    const flats = getUnits(property.id);
    const { notices, replies } = histories.get(appointment.id) ?? EMPTY_HISTORY;
    const emails = getLegacyEmails(property.id);
    const missedVisit = missedVisits.find(({ followUpId }) => followUpId === appointment.id);
    return buildNoticeDrafts({
      appointment,
      property,
      surveyorNames: listSurveyorNames(appointment, users),
      units: flats,
      contacts: getContacts(property.id),
      plannedFlatIds: isBlockOfFlats(flats) ? await listPlannedFlatIds(db, appointment) : [],
      notices: [...deriveLegacyNotices(appointment, flats, emails), ...notices],
      replies,
      missedVisitAt: missedVisit?.finishedAt ?? null,
      canSendMail,
    });
  }

  const appointmentsById = indexById(appointments);
  const drafts: NoticeDraft[] = [];
  for (const appointment of appointmentIds.flatMap((id) => appointmentsById.get(id) ?? [])) {
    const { notices } = histories.get(appointment.id) ?? EMPTY_HISTORY;
    for (const propertyId of listFieldValues([appointment, ...notices], 'propertyId')) {
      const property = properties.get(propertyId);
      if (property) drafts.push(...(await listPropertyDrafts(appointment, property)));
    }
  }
  return drafts;
}

/** Whether anyone has been told of the appointment, at whatever time. */
export async function isAppointmentAnnounced(
  db: Database,
  appointmentId: string,
): Promise<boolean> {
  return (await listNotices(db, [appointmentId])).some(({ history }) => history.notices.length > 0);
}

/** Whether anyone has been told a time after `now`, and no cancellation since. */
export async function isAppointmentExpected(
  db: Database,
  appointmentId: string,
  now: Date,
): Promise<boolean> {
  return (await listNotices(db, [appointmentId])).some(({ history }) =>
    isVisitExpected(history, now),
  );
}

/** Whether `isAppointmentExpected` holds for one of the property's appointments. */
export async function hasExpectedAppointment(
  db: Database,
  propertyId: string,
  now: Date,
): Promise<boolean> {
  const appointments = await listPropertyRecords(db, 'appointment', propertyId);
  const drafts = await listNotices(db, listFieldValues(appointments, 'id'));
  return drafts.some(({ history }) => isVisitExpected(history, now));
}

/** Whether the addressee of a notice that was not sent still has to be told something. */
export async function isNoticeStillNeeded(
  db: Database,
  noticeId: string,
  today: string,
): Promise<boolean> {
  const notice = await findRecord(db, 'notice', noticeId);
  if (!notice) return false;
  return filterByAddressee(await listNotices(db, [notice.appointmentId]), notice).some(
    ({ start, sentNotices, isConfirmed }) =>
      toLocalDate(start) >= today && sentNotices.length === 0 && !isConfirmed,
  );
}

async function listPlannedFlatIds(
  db: Database,
  appointment: EntityRecord<'appointment'>,
): Promise<string[]> {
  const plan = await loadVisitPlan(db, appointment, toLocalDate(appointment.start));
  return listPlannedFlats(plan).map(({ id }) => id);
}
