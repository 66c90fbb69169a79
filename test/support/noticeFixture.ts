import { toTimestamp } from '../../src/domain/dates/calendarDate';
import { MINUTE_MS } from '../../src/domain/dates/durations';
import type { EntityInput } from '../../src/domain/entities/registry';
import { listNotices } from '../../src/services/notices/listNotices';
import { sendPendingNotices } from '../../src/services/notices/sendNotices';
import { listLinkPaths, openReplyPage } from './replyPage';
import { startSmtpServer, type TestSmtpServer } from './smtpServer';
import { setUpSyncFixture } from './syncFixture';
import type { TestDevice } from './testDevice';
import { waitUntil } from './waitUntil';

/** Half an hour on a day of March 2027, whose 8th, 15th and 22nd are Mondays. */
export function buildSpan(day: number, time: string) {
  const start = toTimestamp(`2027-03-${String(day).padStart(2, '0')}`, time);
  return { start, end: new Date(Date.parse(start) + 30 * MINUTE_MS).toISOString() };
}

/** Extends `setUpSyncFixture` with SMTP, the employee's device, and a clock on 10 March 2027. */
export function setUpNoticeFixture() {
  const state = {} as {
    smtp: TestSmtpServer;
    sweep: TestDevice;
    printedSheets: string[];
    log: string;
  };
  let now = new Date(buildSpan(10, '09:00').start);
  let testNumber = 0;
  let houseNumber = 0;
  const serverOptions = {
    getNow: () => now,
    logger: { level: 'info', stream: { write: (line: string) => void (state.log += line) } },
  };

  function setTime(day: number, time: string) {
    now = new Date(buildSpan(day, time).start);
  }

  beforeAll(async () => {
    state.smtp = await startSmtpServer();
    Object.assign(serverOptions, { mail: state.smtp.config });
  });
  beforeEach(() => setTime(10, '09:00'));
  const syncFixture = setUpSyncFixture(serverOptions);
  const { fixture } = syncFixture;
  beforeEach(async () => {
    testNumber++;
    Object.assign(state, { printedSheets: [], log: '' });
    state.sweep = await openDevice('employee');
  });
  afterAll(() => state.smtp.stop());

  function openDevice(role: 'master' | 'employee') {
    async function renderPdf(html: string) {
      state.printedSheets.push(html);
      return Buffer.from('%PDF-1.7');
    }
    return syncFixture.openDevice(role, {
      clock: { getNow: () => now },
      printer: { renderPdf, printPdf: async () => {} },
    });
  }

  /** A house in Ahornweg with its operator and a planned appointment. */
  async function addHouse(
    span = buildSpan(17, '09:00'),
    { hasEmail = false, street = 'Ahornweg' } = {},
  ) {
    const { createRecord, user } = state.sweep;
    const houseNo = String(++houseNumber);
    const email = `kunde${houseNo}@example.org`;
    const address = { street, houseNo, postcode: '22359', city: 'Hamburg' };
    const { id: propertyId } = await createRecord('property', {
      ...address,
      assignedUserId: user.id,
    });
    const addContact = (values: Omit<EntityInput<'contact'>, 'propertyId'>) =>
      createRecord('contact', { propertyId, ...values });
    const contact = await addContact({
      role: 'operator',
      name: 'Erika Voß',
      email: hasEmail ? email : null,
    });
    const { id } = await createRecord('appointment', {
      ...span,
      propertyId,
      userId: user.id,
      tasks: ['sweep'],
    });
    return { id, propertyId, contactId: contact.id, houseNo, email, addContact };
  }

  /** Like `addHouse`, with two flats that each have a tenant. */
  async function addBlock(options?: { hasEmail: boolean }) {
    const house = await addHouse(undefined, options);
    for (const name of ['Albers', 'Brandt']) {
      const unit = await state.sweep.createRecord('unit', {
        propertyId: house.propertyId,
        label: `Whg. ${name}`,
      });
      await house.addContact({ role: 'tenant', name, unitId: unit.id });
    }
    return house;
  }

  /** Pushes, waits until the server has settled every e-mail, and pulls. */
  async function syncAndDeliver() {
    const queuedEmails = fixture.server.context.db
      .selectFrom('email')
      .select('id')
      .where('districtId', '=', fixture.districtId)
      .where('status', '=', 'queued');
    await state.sweep.sync.syncNow();
    await waitUntil(async () => (await queuedEmails.execute()).length === 0);
    await state.sweep.sync.syncNow();
  }

  return {
    ...syncFixture,
    state,
    setTime,
    openDevice,
    addHouse,
    addBlock,
    syncAndDeliver,
    listDrafts: ({ id }: { id: string }) => listNotices(state.sweep.store.db, [id]),
    /** Sends the pending notices, and returns the links of the cards among them. */
    async announceAppointment({ id }: { id: string }) {
      await sendPendingNotices(state.sweep, [id]);
      await syncAndDeliver();
      return listLinkPaths(state.printedSheets.pop());
    },
    // Each test has its own address, and so its own rate limit.
    openLink: (path: string) => openReplyPage(fixture.server, path, `192.0.2.${testNumber}`),
  };
}
