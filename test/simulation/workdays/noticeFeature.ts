import assert from 'node:assert/strict';
import { queueReminders } from '../../../server/notices/queueReminders';
import { selectRecords } from '../../../server/sync/recordQueries';
import { listPropertyRecords } from '../../../src/database/queries/records';
import { addDays, toLocalDate, toTimestamp } from '../../../src/domain/dates/calendarDate';
import type { EntityRecord } from '../../../src/domain/entities/registry';
import { sendPendingNotices } from '../../../src/services/notices/sendNotices';
import { parseCalendar } from '../../support/calendarEvents';
import { openReplyPage } from '../../support/replyPage';
import type { TestServer } from '../../support/testServer';
import type { ActionContext, FinalState, WorkdayFeature } from './feature';

// Each is one day after a possible next workday, on which the reminder is then due.
const DAYS_AHEAD = [2, 5, 21];

export function createNoticeFeature(): WorkdayFeature {
  let server: TestServer;
  return {
    actions: {
      announceAppointments: { weight: 6, perform: announceAppointments },
      changeAppointment: { weight: 12, perform: changeAppointment },
      replyToNotice: { weight: 16, perform: (context) => replyToNotice(context, server) },
    },
    async runServerJobs(runningServer) {
      server = runningServer;
      await queueReminders(server.context);
    },
    checkFinalState: async (state) => checkNoticeMails(state),
  };
}

function pickSpan({ today, random }: ActionContext) {
  const date = addDays(today, random.pickItem(DAYS_AHEAD));
  const hour = random.pickItem([10, 13, 14]);
  return { start: toTimestamp(date, `${hour}:00`), end: toTimestamp(date, `${hour}:30`) };
}

/** Plans two, so that each has a slot beside the other to move to. */
async function announceAppointments(context: ActionContext) {
  const { session, propertyId } = context;
  const ids: string[] = [];
  for (const tasks of [['inspection'], ['detectors']]) {
    const input = { propertyId, userId: session.user.id, tasks, ...pickSpan(context) };
    ids.push((await session.createRecord('appointment', input)).id);
  }
  await sendPendingNotices(session, ids);
  return ids.join();
}

async function changeAppointment(context: ActionContext) {
  const { session, propertyId, today, random } = context;
  const ids = (await listPropertyRecords(session.store.db, 'appointment', propertyId))
    .filter(({ status, start }) => status === 'planned' && toLocalDate(start) > today)
    .map(({ id }) => id);
  if (ids.length === 0) return null;
  const id = random.pickItem(ids.sort());
  const changes = random.getBoolean(0.3) ? ({ status: 'cancelled' } as const) : pickSpan(context);
  await session.updateRecord('appointment', id, changes);
  if (random.getBoolean(0.6)) await sendPendingNotices(session, [id]);
  return `${id} ${JSON.stringify(changes)}`;
}

/** A customer opens a link that has reached the server, whichever device takes the step. */
async function replyToNotice({ session, today, random }: ActionContext, server: TestServer) {
  const listDistrictRecords = <Name extends 'notice' | 'appointment'>(entity: Name) =>
    selectRecords(server.context.db, entity)
      .where('districtId', '=', session.user.districtId)
      .where('start', '>=', toTimestamp(today))
      .orderBy('id')
      .execute();
  const notices = (await listDistrictRecords('notice')).filter(({ token }) => token);
  if (notices.length === 0) return null;
  const notice = random.pickItem(notices);
  const before = await listDistrictRecords('appointment');
  const page = await openReplyPage(server, `/termin/${notice.token}`, '192.0.2.1');

  if (page.slots.length === 0 || random.getBoolean(0.3)) {
    const { statusCode } = await (random.getBoolean(0.5)
      ? page.confirmTime()
      : page.sendNote(today));
    assert(statusCode < 500, `A reply to notice ${notice.id} was answered with ${statusCode}`);
    assert.deepEqual(
      await listDistrictRecords('appointment'),
      before,
      'A reply other than a move changed an appointment',
    );
    return `${notice.id} ${statusCode}`;
  }
  const { statusCode } = await page.moveToSlot(random.pickItem(page.slots));
  assert.equal(statusCode, 303, `A slot that notice ${notice.id} offered was refused`);
  checkMove(notice, await listDistrictRecords('appointment'), today);
  return `${notice.id} moved`;
}

function checkMove(
  { unitId, appointmentId }: EntityRecord<'notice'>,
  appointments: EntityRecord<'appointment'>[],
  today: string,
): void {
  const moved = appointments.find(({ id }) => id === appointmentId)!;
  const overlapping = appointments.filter(
    ({ status, userId, start, end }) =>
      status === 'planned' && userId === moved.userId && start < moved.end && end > moved.start,
  );
  assert.equal(unitId, null, `A flat moved appointment ${appointmentId}`);
  assert(toLocalDate(moved.start) > today, `appointment ${appointmentId} was moved to today`);
  assert.deepEqual(overlapping, [moved], `appointment ${appointmentId} was moved onto another`);
}

function checkNoticeMails({ recordsById, receivedMails }: FinalState): void {
  const reminderKeys: string[] = [];
  const lastEventsByUid = new Map<string, { sequence: number; content: string }>();
  for (const { messageId, subject, attachments } of receivedMails) {
    const email = recordsById.get(messageId!.slice(1, -'@kehrtag>'.length))?.row;
    if (!email?.noticeId) continue;
    const notice = recordsById.get(email.noticeId)!.row;
    const contact = recordsById.get(notice.contactId)?.row;
    const [{ uid, sequence, start, status }] = parseCalendar(
      attachments[0].content.toString(),
    ).events;
    assert(
      Date.parse(start) > new Date(email.sentAt).getTime(),
      `email ${email.id} names a time in the past`,
    );
    if (contact)
      assert.equal(contact.unitId, notice.unitId, `email ${email.id} went to another flat`);

    const content = status === 'CANCELLED' ? status : start;
    const lastEvent = lastEventsByUid.get(`${uid} ${email.toAddress}`);
    assert(
      !lastEvent || lastEvent.content === content || sequence > lastEvent.sequence,
      `The calendar entry of email ${email.id} does not replace the one before`,
    );
    lastEventsByUid.set(`${uid} ${email.toAddress}`, { sequence, content });
    if (subject!.startsWith('Erinnerung')) reminderKeys.push(`${uid} ${start} ${email.toAddress}`);
  }
  assert.equal(new Set(reminderKeys).size, reminderKeys.length, 'A reminder was sent twice');
}
