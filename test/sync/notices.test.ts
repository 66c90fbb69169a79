import { queueReminders } from '../../server/notices/queueReminders';
import { createKeyedLimiter } from '../../server/scheduling/keyedLimiter';
import { addNoticeSummaries } from '../../src/database/queries/notices';
import { getRecord, listPropertyRecords } from '../../src/database/queries/records';
import { listFailedEmails } from '../../src/services/mail/failedEmails';
import { withdrawEmail } from '../../src/services/mail/emailWithdrawal';
import { hasExpectedAppointment } from '../../src/services/notices/listNotices';
import {
  announceFollowUp,
  deleteAnnouncedAppointment,
  emailNotices,
  printNoticeCards,
  recordVerbalNotice,
  sendPendingNotices,
} from '../../src/services/notices/sendNotices';
import { finishVisit } from '../../src/services/visits/finishVisit';
import { undoVisit } from '../../src/services/visits/visitActions';
import { writeWork } from '../../src/services/work/workEntries';
import { parseCalendar } from '../support/calendarEvents';
import { buildSpan, setUpNoticeFixture } from '../support/noticeFixture';
import { listLinkPaths } from '../support/replyPage';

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
} = setUpNoticeFixture();

type House = Awaited<ReturnType<typeof addHouse>>;

const addMailedHouse = () => addHouse(undefined, { hasEmail: true });
const listEmails = ({ propertyId }: House) =>
  listPropertyRecords(state.sweep.store.db, 'email', propertyId);
const moveAppointment = ({ id }: House, span = buildSpan(18, '14:00')) =>
  state.sweep.updateRecord('appointment', id, span);
const cancelAppointment = ({ id }: House) =>
  state.sweep.updateRecord('appointment', id, { status: 'cancelled' });

async function getCalendarSummary({ id }: House) {
  const { db } = state.sweep.store;
  const [entry] = await addNoticeSummaries(db, [await getRecord(db, 'appointment', id)]);
  return entry.noticeSummary;
}

function listReceivedMails({ email }: House) {
  return state.smtp.messages
    .filter(({ recipients }) => recipients.includes(email))
    .map(({ subject, text, attachments }) => {
      const { method, events } = parseCalendar(attachments[0].content.toString());
      return { subject, text, method, event: events[0] };
    });
}

describe('addressees', () => {
  const listNames = async (house: House) =>
    (await listDrafts(house)).map(({ contact }) => contact?.name);

  test("a block's manager gets a notice besides the flats", async () => {
    const block = await addBlock();
    await block.addContact({ role: 'manager', name: 'Hausverwaltung Nord' });
    expect(await listNames(block)).toEqual(['Hausverwaltung Nord', 'Albers', 'Brandt']);
  });

  test("without a manager, a block's operator gets it", async () => {
    expect(await listNames(await addBlock())).toEqual(['Erika Voß', 'Albers', 'Brandt']);
  });

  test('a cancelled appointment that was never announced has none', async () => {
    const house = await addHouse();
    await cancelAppointment(house);
    expect(await listNames(house)).toEqual([]);
  });
});

describe('an e-mail', () => {
  test('has a calendar entry with the time, the place and the link', async () => {
    const master = await openDevice('master');
    await master.updateRecord('district', fixture.districtId, {
      firmName: 'Ruß "&" Söhne; Nord',
      email: 'buero@example.com',
    });
    await master.sync.syncNow();
    const house = await addMailedHouse();

    await announceAppointment(house);

    const [{ text, method, event }] = listReceivedMails(house);
    expect(method).toBe('PUBLISH');
    expect(event).toMatchObject({
      ...buildSpan(17, '09:00'),
      summary: 'Schornsteinfeger',
      location: `Ahornweg ${house.houseNo}, 22359 Hamburg`,
      description: `Ruß "&" Söhne; Nord\n${fixture.server.url}${listLinkPaths(text)[0]}`,
      organizerName: "Ruß '&' Söhne; Nord",
    });
  });

  test('is not sent again for the same time', async () => {
    const house = await addMailedHouse();
    await announceAppointment(house);
    await announceAppointment(house);
    expect(listReceivedMails(house)).toHaveLength(1);
  });

  test('of version 1.0 counts as the notice of its time', async () => {
    const house = await addMailedHouse();
    await state.sweep.createRecord('email', {
      propertyId: house.propertyId,
      userId: state.sweep.user.id,
      toAddress: house.email,
      subject: `Schornsteinfeger am Mi 17.03.2027, 09:00–09:30 Uhr: Ahornweg ${house.houseNo}`,
      body: '',
      createdAt: buildSpan(9, '09:00').start,
    });
    expect(await listDrafts(house)).toMatchObject([{ sentNotices: [{ channel: 'email' }] }]);
  });

  test('that was withdrawn does not count', async () => {
    const house = await addMailedHouse();
    await sendPendingNotices(state.sweep, [house.id]);
    await withdrawEmail(state.sweep, (await listEmails(house))[0].id);
    expect(await listDrafts(house)).toMatchObject([{ sentNotices: [] }]);
  });

  test('is not queued for a time that has begun', async () => {
    const house = await addHouse(buildSpan(10, '08:45'), { hasEmail: true });
    expect(await emailNotices(state.sweep, await listDrafts(house))).toBe(0);
  });

  test('that reaches the server after its time is withdrawn', async () => {
    const house = await addMailedHouse();
    await sendPendingNotices(state.sweep, [house.id]);
    setTime(17, '09:01');
    await syncAndDeliver();
    expect(await listEmails(house)).toMatchObject([
      { status: 'withdrawn', withdrawalReason: 'noticeOutdated' },
    ]);
  });

  test('whose contact is deleted before the sync is withdrawn', async () => {
    const house = await addMailedHouse();
    await sendPendingNotices(state.sweep, [house.id]);
    await state.sweep.deleteRecord('contact', house.contactId);
    await syncAndDeliver();
    expect(await listEmails(house)).toMatchObject([{ status: 'withdrawn' }]);
  });

  test('whose appointment moved before the sync is reported until the new time is sent', async () => {
    const house = await addMailedHouse();
    const listFailures = () =>
      listFailedEmails(state.sweep.store.db, state.sweep.user.id, '2027-03-10');
    await sendPendingNotices(state.sweep, [house.id]);
    await moveAppointment(house);
    await syncAndDeliver();
    expect(await listFailures()).toMatchObject([{ withdrawalReason: 'noticeOutdated' }]);

    await announceAppointment(house);
    expect(await listFailures()).toEqual([]);
  });
});

test('a card that is printed again keeps its link', async () => {
  const house = await addHouse();
  const links = await announceAppointment(house);
  await printNoticeCards(state.sweep, await listDrafts(house));
  expect(listLinkPaths(state.printedSheets[0])).toEqual([links[0]]);
});

describe('an announced appointment', () => {
  let house: House;
  beforeEach(async () => {
    house = await addMailedHouse();
    await announceAppointment(house);
  });

  test('that is moved is outdated until the customer is told', async () => {
    await moveAppointment(house);
    const [draft] = await listDrafts(house);
    expect(draft.isOutdated).toBe(true);
    await recordVerbalNotice(state.sweep, draft);
    expect(await listDrafts(house)).toMatchObject([{ isOutdated: false }]);
  });

  test('that is moved gets an e-mail that replaces the calendar entry', async () => {
    await moveAppointment(house);
    await announceAppointment(house);

    const [first, second] = listReceivedMails(house);
    expect(second.text).toContain(
      'Der bisherige Termin (Mi 17.03.2027, 09:00–09:30 Uhr) entfällt.',
    );
    expect(second.event).toMatchObject({ uid: first.event.uid, ...buildSpan(18, '14:00') });
    expect(second.event.sequence).toBeGreaterThan(first.event.sequence);
  });

  test('that is cancelled gets an e-mail that cancels the calendar entry', async () => {
    await cancelAppointment(house);
    await announceAppointment(house);

    const [first, second] = listReceivedMails(house);
    expect(second).toMatchObject({
      method: 'CANCEL',
      event: { uid: first.event.uid, status: 'CANCELLED' },
    });
    expect(second.event.sequence).toBeGreaterThan(first.event.sequence);
  });

  test('that is planned again for another day after its cancellation is outdated', async () => {
    await cancelAppointment(house);
    await announceAppointment(house);
    await state.sweep.updateRecord('appointment', house.id, { status: 'planned' });
    await moveAppointment(house);
    expect(await getCalendarSummary(house)).toMatchObject({ isOutdated: true });
  });

  describe('that is given to another property', () => {
    let otherHouse: House;
    beforeEach(async () => {
      otherHouse = await addHouse(buildSpan(24, '09:00'), { hasEmail: true });
      await state.sweep.updateRecord('appointment', house.id, {
        propertyId: otherHouse.propertyId,
      });
    });

    test('is marked in the calendar', async () => {
      expect(await getCalendarSummary(house)).toMatchObject({
        untoldCancellations: [{ propertyId: house.propertyId }],
      });
    });

    test('is cancelled at the first and announced at the second', async () => {
      await announceAppointment(house);
      expect(listReceivedMails(house)).toMatchObject([{ method: 'PUBLISH' }, { method: 'CANCEL' }]);
      expect(listReceivedMails(otherHouse)).toMatchObject([{ method: 'PUBLISH' }]);
    });
  });

  test('is expected at its property until the cancellation is sent', async () => {
    const { store, platform } = state.sweep;
    const now = platform.clock.getNow();
    await cancelAppointment(house);
    expect(await hasExpectedAppointment(store.db, house.propertyId, now)).toBe(true);

    await announceAppointment(house);

    expect(await hasExpectedAppointment(store.db, house.propertyId, now)).toBe(false);
  });

  test('whose customer was told in person can be deleted', async () => {
    await deleteAnnouncedAppointment(state.sweep, house.id);
    await syncAndDeliver();
    expect(await findOnServer('appointment', house.id)).toBeNull();
  });

  test.each([
    [
      'was replaced',
      async () => {
        await state.sweep.deleteRecord('contact', house.contactId);
        await house.addContact({ role: 'tenant', name: 'Neumann', email: 'neu@example.org' });
      },
    ],
    [
      'has another address',
      () => state.sweep.updateRecord('contact', house.contactId, { email: 'neu@example.org' }),
    ],
  ])('whose contact %s counts as neither told nor confirmed', async (_name, changeContact) => {
    await (await openLink(listLinkPaths(listReceivedMails(house)[0].text)[0])).confirmTime();
    await syncAndDeliver();
    await changeContact();
    expect(await listDrafts(house)).toMatchObject([
      { toAddress: 'neu@example.org', sentNotices: [], isConfirmed: false, isOutdated: true },
    ]);
  });

  test('whose house has become a block is moved, not cancelled', async () => {
    for (const label of ['WE 1', 'WE 2']) {
      await state.sweep.createRecord('unit', { propertyId: house.propertyId, label });
    }
    await moveAppointment(house);
    expect((await listDrafts(house)).map(({ kind }) => kind)).toEqual([
      'change',
      'announcement',
      'announcement',
    ]);
  });

  async function listReminders(day: number, time: string) {
    const { context } = fixture.server;
    // Like a second process, it shares nothing with the first but the database.
    const otherContext = { ...context, queueDistrictWrite: createKeyedLimiter({ perKey: 1 }) };
    await state.sweep.sync.syncNow();
    setTime(day, time);
    await Promise.all([queueReminders(context), queueReminders(otherContext)]);
    await syncAndDeliver();
    return listReceivedMails(house).filter(({ subject }) => subject?.startsWith('Erinnerung'));
  }

  test('gets one reminder with its link, from nine on the day before', async () => {
    expect(await listReminders(16, '08:59')).toEqual([]);
    const reminders = await listReminders(16, '09:00');
    expect((await openLink(listLinkPaths(reminders[0].text)[0])).statusCode).toBe(200);
    await fixture.server.restart();
    expect(await listReminders(16, '15:00')).toHaveLength(1);
  });

  test.each([
    ['was cancelled', () => cancelAppointment(house)],
    ['was moved within the day', () => moveAppointment(house, buildSpan(17, '14:00'))],
    ['has lost its contact', () => state.sweep.deleteRecord('contact', house.contactId)],
  ])('that %s gets no reminder', async (_name, changeRecords) => {
    await changeRecords();
    expect(await listReminders(16, '09:00')).toEqual([]);
  });
});

test('deleting an appointment that another device has announced only cancels it', async () => {
  const house = await addHouse();
  await state.sweep.sync.syncNow();
  const master = await openDevice('master');
  await sendPendingNotices(master, [house.id]);
  await master.sync.syncNow();

  await state.sweep.deleteRecord('appointment', house.id);
  await syncAndDeliver();

  expect(await listDrafts(house)).toMatchObject([{ kind: 'cancellation', isOutdated: true }]);
});

describe('in an announced block', () => {
  let block: House;
  let links: string[];
  let unitIds: string[];
  beforeEach(async () => {
    block = await addBlock();
    [, ...links] = await announceAppointment(block);
    unitIds = (await listDrafts(block)).flatMap(({ unitId }) => unitId ?? []);
  });

  test('a flat that the appointment no longer covers gets a cancellation', async () => {
    await state.sweep.updateRecord('appointment', block.id, { unitIds: [unitIds[0]] });
    await syncAndDeliver();
    expect((await listDrafts(block)).at(-1)).toMatchObject({
      unitId: unitIds[1],
      kind: 'cancellation',
    });
    expect((await openLink(links[1])).body).toContain('Dieser Termin findet nicht statt.');
  });

  test("a deleted flat's confirmation does not count", async () => {
    await (await openLink(links[0])).confirmTime();
    await syncAndDeliver();
    await state.sweep.deleteRecord('unit', unitIds[0]);
    expect(await getCalendarSummary(block)).toMatchObject({ confirmedFlatCount: 0 });
  });
});

describe('after no access', () => {
  async function finishWithoutAccess(house: House) {
    const appointment = (await state.sweep.findRecord('appointment', house.id))!;
    const result = {
      outcome: 'noAccess',
      followUp: { date: '2027-03-17', time: '09:00' },
    } as const;
    const visit = await writeWork(state.sweep, (transaction) =>
      finishVisit(transaction, appointment, result),
    );
    await announceFollowUp(state.sweep, appointment);
    return visit;
  }

  test('the card names the missed day and the new one', async () => {
    await finishWithoutAccess(await addHouse(buildSpan(10, '08:45')));
    expect(state.printedSheets[0]).toMatch(
      /Mi 17\.03\.2027, 09:00[^]*Am 10\.03\.2027 hatten wir leider keinen Zutritt/,
    );
  });

  test('the link of the missed appointment has expired, and reports no cancellation', async () => {
    const house = await addHouse(buildSpan(10, '09:15'));
    const [link] = await announceAppointment(house);
    await finishWithoutAccess(house);
    await syncAndDeliver();
    expect((await openLink(link)).statusCode).toBe(404);
  });

  test('undoing the visit leaves the announced follow-up to be called off', async () => {
    const visit = await finishWithoutAccess(await addHouse(buildSpan(10, '08:45')));
    await undoVisit(state.sweep, visit.id);
    expect(await listDrafts({ id: visit.followUpId! })).toMatchObject([
      { kind: 'cancellation', isOutdated: true },
    ]);
  });
});
