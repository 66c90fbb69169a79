import type { EntityValues } from '../../src/domain/entities/registry';
import { parseCalendar } from '../../test/support/calendarEvents';
import { setUpOfficeFixture } from '../../test/support/officeFixture';
import { logInTestAccount } from '../../test/support/testAccounts';
import { revokeDevice } from '../auth/devices';
import { deactivateUser, reactivateUser } from '../auth/users';

const { fixture, writeAsMaster } = setUpOfficeFixture();
const nextYear = new Date().getFullYear() + 1;
let feedPath: string;

beforeEach(async () => {
  await updateAppointment({
    start: `${nextYear}-03-02T08:00:00Z`,
    end: `${nextYear}-03-02T08:30:00Z`,
    tasks: ['sweep'],
    notes: 'Schlüssel unter der Matte',
  });
  feedPath = await startFeed();
});

function updateAppointment(changes: Partial<EntityValues<'appointment'>>) {
  const { id } = fixture.house.appointment;
  return writeAsMaster((writer) => writer.updateRecord('appointment', id, changes));
}

function sendRequest(method: 'GET' | 'POST' | 'DELETE', { headers } = fixture.employee) {
  return fixture.server.app.inject({ method, url: '/calendar-feed', headers });
}

async function startFeed(account = fixture.employee): Promise<string> {
  return (await sendRequest('POST', account)).json().path;
}

function fetchFeed(path = feedPath) {
  return fixture.server.app.inject(path);
}

async function readEvents(path = feedPath) {
  return parseCalendar((await fetchFeed(path)).body).events;
}

describe('the calendar', () => {
  test('has the time, address and tasks of an appointment', async () => {
    expect((await fetchFeed()).headers['content-type']).toBe('text/calendar; charset=utf-8');
    expect(await readEvents()).toMatchObject([
      {
        uid: fixture.house.appointment.id,
        start: `${nextYear}-03-02T08:00:00.000Z`,
        end: `${nextYear}-03-02T08:30:00.000Z`,
        summary: expect.stringMatching(/^Lindenstraße 2 · Kehr/),
        location: 'Lindenstraße 2, 01067 Dresden',
      },
    ]);
  });

  test('keeps the UID of a moved appointment and raises its sequence number', async () => {
    const [{ uid, sequence }] = await readEvents();
    await updateAppointment({ end: `${nextYear}-03-02T09:00:00Z` });
    expect(await readEvents()).toMatchObject([{ uid, sequence: sequence + 1 }]);
  });

  test('has no names or notes', async () => {
    expect((await fetchFeed()).body.replaceAll('\r\n ', '')).not.toMatch(/Albers|Matte/);
  });

  test('omits a cancelled appointment', async () => {
    await updateAppointment({ status: 'cancelled' });
    expect(await readEvents()).toEqual([]);
  });

  test("omits a colleague's appointment", async () => {
    expect(await readEvents(await startFeed(fixture.colleague))).toEqual([]);
  });

  test.each([
    ['line breaks', 'a\r\nBEGIN:VEVENT\rEND:VEVENT\nb', 'a\nBEGIN:VEVENT\nEND:VEVENT\nb'],
    ['separators', 'a;b,c\\d:"e"', 'a;b,c\\d:"e"'],
    ['characters of several bytes across folded lines', 'ü🔥'.repeat(40), 'ü🔥'.repeat(40)],
  ])('keeps %s in a task inside its title', async (_name, task, expectedText) => {
    await updateAppointment({ tasks: [task] });
    expect(await readEvents()).toMatchObject([{ summary: `Lindenstraße 2 · ${expectedText}` }]);
  });
});

describe('the address', () => {
  test('ends when the feed is switched off', async () => {
    await sendRequest('DELETE');
    expect((await fetchFeed()).statusCode).toBe(404);
  });

  test('ends when a new one is created', async () => {
    await startFeed();
    expect((await fetchFeed()).statusCode).toBe(404);
  });

  test('ends for good when the user is deactivated', async () => {
    const { server, master, employee } = fixture;
    await deactivateUser(server.context, master.principal, employee.user.id);
    expect((await fetchFeed()).statusCode).toBe(404);
    await reactivateUser(server.context, master.principal, employee.user.id);
    expect((await fetchFeed()).statusCode).toBe(404);
  });

  describe("after another of the user's devices is revoked", () => {
    beforeEach(async () => {
      const { device } = await logInTestAccount(fixture.server, fixture.employee.user.email);
      await revokeDevice(fixture.server.context, fixture.districtId, device.id);
    });

    test('has ended', async () => {
      expect((await fetchFeed()).statusCode).toBe(404);
      expect((await sendRequest('GET')).json()).toEqual({ feedId: null });
    });

    test('can be replaced by a new one', async () => {
      expect((await fetchFeed(await startFeed())).statusCode).toBe(200);
    });
  });
});
