import { strFromU8, unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { listPropertyRecords } from '../../src/database/queries/records';
import { listOpenReviewFlags } from '../../src/database/queries/reviewFlags';
import { toLocalDate, toLocalTime } from '../../src/domain/dates/calendarDate';
import type { AppointmentEventBatch } from '../../src/domain/push/appointmentEvent';
import { sendPendingNotices } from '../../src/services/notices/sendNotices';
import { parseCalendar } from '../../test/support/calendarEvents';
import { buildSpan, setUpNoticeFixture } from '../../test/support/noticeFixture';
import { listLinkPaths, type ReplyPage } from '../../test/support/replyPage';
import { insertServerRecords } from '../../test/support/syncRequests';
import { buildTestDecree, buildTestRow } from '../../test/support/testDecrees';
import { ATTEMPT_LIMITS } from '../auth/rateLimit';
import { createDistrictArchive } from '../exports/districtArchive';
import { createOfficeKey } from '../office/officeKeys';
import { MAX_MOVES } from './moveOptions';
import { encodeSpan } from './replyForm';
import { MAX_NOTES } from './saveReply';

const {
  fixture,
  state,
  setTime,
  openDevice,
  addHouse,
  addBlock,
  syncAndDeliver,
  listDrafts,
  announceAppointment,
  openLink,
  findOnServer,
  pullAs,
} = setUpNoticeFixture();

const UNKNOWN_LINK = `/termin/${'0'.repeat(32)}`;
const FREE_SLOT = encodeSpan(buildSpan(18, '10:30'));

// The house is announced for Wednesday 17 March at 09:00. A neighbour has Thursday at 10:00.
let house: Awaited<ReturnType<typeof addHouse>>;
let link: string;
let page: ReplyPage;

beforeEach(async () => {
  house = await addHouse();
  await addHouse(buildSpan(18, '10:00'));
  [link] = await announceAppointment(house);
  page = await openLink(link);
});

async function pullDraft() {
  await syncAndDeliver();
  return (await listDrafts(house))[0];
}

async function changeAppointment(changes: object) {
  await state.sweep.updateRecord('appointment', house.id, changes);
  await syncAndDeliver();
}

async function listOfferedTimes() {
  await syncAndDeliver();
  const starts = (await openLink(link)).slots.map((slot) => slot.split('/')[0]);
  return starts.map((start) => `${toLocalDate(start).slice(8)}. ${toLocalTime(start)}`);
}

async function listPushKinds() {
  const { headers } = fixture.employee;
  const { events } = (
    await fixture.server.app.inject({ url: '/push/events', headers })
  ).json<AppointmentEventBatch>();
  return events.filter(({ appointmentId }) => appointmentId === house.id).map(({ kind }) => kind);
}

describe('the page', () => {
  test('shows the time and the address', () => {
    expect(page.body).toMatch(
      new RegExp(`Mittwoch, 17. März[^]*09:00–09:30[^]*Ahornweg ${house.houseNo},`),
    );
  });

  test('is in the document language', async () => {
    const master = await openDevice('master');
    await master.updateRecord('district', fixture.districtId, { documentLanguage: 'en' });
    await master.sync.syncNow();
    expect((await openLink(link)).body).toMatch(/<html lang="en">[^]*Wednesday, 17 March/);
  });

  test('shows no name, even from a label, a task or a note', async () => {
    const block = await addBlock();
    await state.sweep.updateRecord('appointment', block.id, { tasks: ['Ofen von Brandt'] });
    const [, flatLink] = await announceAppointment(block);
    await (await openLink(flatLink)).sendNote('Schlüssel bei Voß');
    expect((await openLink(flatLink)).body).not.toMatch(/Albers|Brandt|Voß/);
  });

  test('allows no script and sends no referrer', () => {
    expect(page.headers).toMatchObject({
      'content-security-policy': expect.stringMatching(/^default-src 'none'; style-src 'self';/),
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
    });
  });

  test('changes no record when it is opened', async () => {
    const { since } = await pullAs('master');
    await openLink(`${link}?kind=confirmation&saved=move`);
    expect((await pullAs('master', since)).changes).toEqual({});
  });

  test('claims no move that was not saved', async () => {
    expect((await openLink(`${link}?saved=move`)).body).toBe(page.body);
  });

  test('is refused after too many requests', async () => {
    for (let count = 1; count < ATTEMPT_LIMITS.noticeLink.perAccountAndAddress; count++)
      await openLink(link);
    expect(await openLink(link)).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '900' },
    });
  });

  test.each([
    ['cancelled', () => changeAppointment({ status: 'cancelled' })],
    ['deleted', () => state.sweep.deleteRecord('appointment', house.id).then(syncAndDeliver)],
    [
      'given to another property',
      () => changeAppointment({ propertyId: fixture.house.property.id }),
    ],
  ])('of an appointment that was %s says so and takes no reply', async (_name, changeRecords) => {
    await changeRecords();
    const response = await page.confirmTime();
    expect(response.statusCode).toBe(422);
    expect(response.body).toContain('Dieser Termin findet nicht statt.');
  });
});

describe('a token', () => {
  test('on a card that was printed offline works after the next sync', async () => {
    await sendPendingNotices(state.sweep, [(await addHouse()).id]);
    const [cardLink] = listLinkPaths(state.printedSheets[0]);
    expect(await openLink(cardLink)).toMatchObject({
      statusCode: 404,
      body: (await openLink(UNKNOWN_LINK)).body,
    });
    await syncAndDeliver();
    expect((await openLink(cardLink)).statusCode).toBe(200);
  });

  test("expires after the appointment's day", async () => {
    setTime(17, '23:59');
    expect((await openLink(link)).statusCode).toBe(200);
    setTime(18, '00:00');
    expect(await openLink(link)).toMatchObject({
      statusCode: 404,
      body: (await openLink('/termin/%00')).body,
    });
  });

  test('expires when its contact is deleted', async () => {
    await state.sweep.deleteRecord('contact', house.contactId);
    await syncAndDeliver();
    expect((await page.moveToSlot(FREE_SLOT)).statusCode).toBe(404);
  });

  test("stays out of its notice's history", async () => {
    const [{ id }] = await listPropertyRecords(state.sweep.store.db, 'notice', house.propertyId);
    const { headers } = fixture.master;
    const { body } = await fixture.server.app.inject({ url: `/history/notice/${id}`, headers });
    expect(body).toContain(house.id);
    expect(body).not.toContain(link.slice(-32));
  });

  test('stays out of the log', async () => {
    await page.moveToSlot(FREE_SLOT);
    await page.sendNote('x'.repeat(20_000));
    expect(state.log).toContain('/termin/:token');
    expect(state.log).not.toContain(link.slice(-32));
  });

  test('stays out of the office API', async () => {
    const { secret } = await createOfficeKey(
      fixture.server.context,
      fixture.master.principal,
      'PC',
    );
    const headers = { authorization: `Bearer ${secret}` };
    const { body } = await fixture.server.app.inject({
      url: '/office/v1/changes?entities=notice',
      headers,
    });
    expect(body).toContain(house.id);
    expect(body).not.toContain(link.slice(-32));
  });

  test("stays out of the district archive, and of a deleted notice's history in it", async () => {
    const [otherLink] = await announceAppointment(await addHouse());
    await state.sweep.deleteRecord('property', house.propertyId);
    await syncAndDeliver();

    const entries = unzipSync(
      await buffer(createDistrictArchive(fixture.server.context, fixture.districtId)),
    );

    const text = strFromU8(entries['records/notice.jsonl']) + strFromU8(entries['history.jsonl']);
    expect(text.match(/"serverUrl"/g)).toHaveLength(2);
    expect(text).not.toMatch(new RegExp(`${link.slice(-32)}|${otherLink.slice(-32)}`));
  });
});

describe('a confirmation', () => {
  test('reaches the sweep with a push, and leaves the appointment as it is', async () => {
    expect((await page.confirmTime()).statusCode).toBe(303);
    expect(await pullDraft()).toMatchObject({ isConfirmed: true, appointment: { version: 1 } });
    expect(await listPushKinds()).toEqual(['confirmed']);
  });

  test('stops counting when the time changes', async () => {
    await page.confirmTime();
    await changeAppointment(buildSpan(17, '14:00'));
    expect(await pullDraft()).toMatchObject({ isConfirmed: false, isOutdated: true });
  });

  test('of a time that has changed since the page was opened is refused', async () => {
    await changeAppointment(buildSpan(17, '14:00'));
    expect((await page.confirmTime()).body).toMatch(/inzwischen geändert[^]*14:00–14:30/);
    expect((await pullDraft()).isConfirmed).toBe(false);
  });
});

describe('a note', () => {
  test('reaches the sweep once, as text and with a push', async () => {
    const note = ' <b>Hund</b> $t(save)\r\nim\0 Hof\u202e ';
    await page.sendNote(note);
    await page.sendNote(note);
    expect((await pullDraft()).notes).toEqual(['<b>Hund</b> $t(save)\nim Hof']);
    expect(await listPushKinds()).toEqual(['noted']);
  });

  test('that is too long stays in the form, escaped', async () => {
    const { body } = await page.sendNote(`</textarea><i>${'x'.repeat(500)}`);
    expect(body).toMatch(/zu lang[^]*&#60;\/textarea&#62;&#60;i&#62;x{500}/);
  });

  test('is refused beyond the limit', async () => {
    for (let number = 0; number <= MAX_NOTES; number++) await page.sendNote(`Nachricht ${number}`);
    expect((await pullDraft()).notes).toHaveLength(MAX_NOTES);
  });
});

describe('the offered times', () => {
  test("adjoin the sweep's stops in the street, not those elsewhere", async () => {
    await addHouse(buildSpan(19, '10:00'), { street: 'Birkenweg' });
    expect(await listOfferedTimes()).toEqual(['18. 09:30', '18. 10:30']);
  });

  test('include a street within walking distance', async () => {
    const other = await addHouse(buildSpan(19, '08:00'), { street: 'Birkenweg' });
    await state.sweep.updateRecord('property', house.propertyId, { lat: 53.65, lon: 10.17 });
    await state.sweep.updateRecord('property', other.propertyId, { lat: 53.652, lon: 10.174 });
    expect(await listOfferedTimes()).toContain('19. 08:30');
  });

  test.each([
    ['a Saturday', buildSpan(20, '10:00')],
    ['Good Friday', buildSpan(26, '10:00')],
    ['the evening', buildSpan(19, '17:00')],
    ['today', buildSpan(10, '14:00')],
  ])('exclude %s', async (_name, span) => {
    await addHouse(span);
    expect(await listOfferedTimes()).toEqual(['18. 09:30', '18. 10:30']);
  });

  test("stay inside the decree's period", async () => {
    const { propertyId } = house;
    const { id } = await state.sweep.createRecord('installation', {
      propertyId,
      kind: 'fireplace',
      fuel: 'wood',
    });
    await addHouse(buildSpan(19, '10:00'));
    await syncAndDeliver();
    const row = buildTestRow([id], { periods: [{ firstDay: '03-01', lastDay: '03-18' }] });
    await insertServerRecords(fixture.server, fixture.districtId, {
      decree: [buildTestDecree(propertyId, [row])],
    });
    expect(await listOfferedTimes()).toEqual(['18. 09:30', '18. 10:30']);
  });

  test('keep a survey three years after the last', async () => {
    const { id, propertyId } = house;
    const date = '2024-03-17';
    await state.sweep.createRecord('workEntry', {
      propertyId,
      task: 'survey',
      date,
      source: 'typed',
    });
    await state.sweep.updateRecord('appointment', id, { tasks: ['survey'] });
    await addHouse(buildSpan(16, '10:00'));
    await syncAndDeliver();
    expect(await listOfferedTimes()).toEqual(['18. 09:30', '18. 10:30']);
  });

  test("follow the sweep's own working time", async () => {
    const workingTime = [{ id: randomUUID(), userId: state.sweep.user.id, startTime: '10:00' }];
    await insertServerRecords(fixture.server, fixture.districtId, { workingTime });
    expect(await listOfferedTimes()).toEqual(['18. 10:30']);
  });

  test('end at 18:00 on the day before', async () => {
    setTime(16, '17:59');
    expect(await listOfferedTimes()).toHaveLength(2);
    setTime(16, '18:00');
    expect((await page.moveToSlot(FREE_SLOT)).body).toContain('nicht mehr verschieben');
    expect(await findOnServer('appointment', house.id)).toMatchObject(buildSpan(17, '09:00'));
  });
});

describe('a move', () => {
  test('changes the appointment, counts as confirmed, and is pushed', async () => {
    await page.moveToSlot(FREE_SLOT);
    await page.sendNote('Danke');
    expect(await pullDraft()).toMatchObject({
      ...buildSpan(18, '10:30'),
      isConfirmed: true,
      isOutdated: false,
    });
    expect(await listPushKinds()).toEqual(['changed']);
  });

  test('is mailed to the customer with a calendar entry', async () => {
    await state.sweep.updateRecord('contact', house.contactId, { email: house.email });
    await syncAndDeliver();
    await page.moveToSlot(FREE_SLOT);
    const { attachments } = await state.smtp.takeMessage(house.email);
    expect(parseCalendar(attachments[0].content.toString()).events).toMatchObject([
      { uid: `${house.id}@kehrtag`, sequence: 2, ...buildSpan(18, '10:30') },
    ]);
  });

  test('supersedes an offline cancellation, whose e-mail is withdrawn', async () => {
    await state.sweep.updateRecord('contact', house.contactId, { email: house.email });
    await state.sweep.updateRecord('appointment', house.id, { status: 'cancelled' });
    await sendPendingNotices(state.sweep, [house.id]);

    await page.moveToSlot(FREE_SLOT);

    expect((await pullDraft()).appointment).toMatchObject({
      status: 'planned',
      ...buildSpan(18, '10:30'),
    });
    expect(
      await listPropertyRecords(state.sweep.store.db, 'email', house.propertyId),
    ).toMatchObject([{ status: 'withdrawn' }]);
  });

  test('gives a slot to only one of two customers', async () => {
    const [otherLink] = await announceAppointment(await addHouse(buildSpan(16, '09:00')));
    const pages = [page, await openLink(otherLink)];
    const responses = await Promise.all(pages.map(({ moveToSlot }) => moveToSlot(FREE_SLOT)));
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([303, 422]);
  });

  test('flags an appointment that the offline sweep plans in the same slot', async () => {
    await page.moveToSlot(FREE_SLOT);
    const overlapping = await addHouse(buildSpan(18, '10:45'));
    await addHouse(buildSpan(18, '11:00'));
    await syncAndDeliver();

    const master = await openDevice('master');
    const flags = await listOpenReviewFlags(master.store.db);
    expect(flags).toMatchObject([{ recordId: overlapping.id, reason: 'slotTaken' }]);
  });

  test('to a time that was not offered is refused', async () => {
    expect((await page.moveToSlot(encodeSpan(buildSpan(19, '10:30')))).statusCode).toBe(422);
  });

  test('is possible only a few times', async () => {
    for (let count = 0; count < MAX_MOVES; count++) {
      const { slots, moveToSlot } = await openLink(link);
      await moveToSlot(slots[0]);
    }
    expect((await openLink(link)).body).toContain('schon mehrmals verschoben');
  });
});

describe('in a block', () => {
  test('a tenant can confirm for their flat, but not move the house', async () => {
    const block = await addBlock();
    const flatPage = await openLink((await announceAppointment(block))[1]);

    await flatPage.confirmTime();
    await flatPage.moveToSlot(FREE_SLOT);

    await syncAndDeliver();
    expect((await listDrafts(block)).map(({ isConfirmed }) => isConfirmed)).toEqual([
      false,
      true,
      false,
    ]);
    expect(await findOnServer('appointment', block.id)).toMatchObject(buildSpan(17, '09:00'));
  });

  test("the manager's move leaves the flats' cards outdated", async () => {
    const block = await addBlock();
    const managerPage = await openLink((await announceAppointment(block))[0]);

    await managerPage.moveToSlot(FREE_SLOT);

    await syncAndDeliver();
    expect((await listDrafts(block)).map(({ isOutdated }) => isOutdated)).toEqual([
      false,
      true,
      true,
    ]);
  });
});
