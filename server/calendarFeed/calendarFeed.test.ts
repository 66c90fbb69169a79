import type { EntityValues } from '../../src/domain/entities/registry';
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

async function readLines(path = feedPath) {
  return (await fetchFeed(path)).body.replaceAll('\r\n ', '').split(/\r\n|\r|\n/);
}

describe('the calendar', () => {
  test('has the time, address and tasks of an appointment', async () => {
    expect((await fetchFeed()).headers['content-type']).toBe('text/calendar; charset=utf-8');
    expect(await readLines()).toEqual(
      expect.arrayContaining([
        `UID:${fixture.house.appointment.id}`,
        `DTSTART:${nextYear}0302T080000Z`,
        `DTEND:${nextYear}0302T083000Z`,
        expect.stringMatching(/^SUMMARY:Lindenstraße 2 · Kehr/),
        'LOCATION:Lindenstraße 2\\, 01067 Dresden',
      ]),
    );
  });

  test('has no names or notes', async () => {
    expect((await readLines()).join()).not.toMatch(/Albers|Matte/);
  });

  test('omits a cancelled appointment', async () => {
    await updateAppointment({ status: 'cancelled' });
    expect(await readLines()).not.toContain('BEGIN:VEVENT');
  });

  test("omits a colleague's appointment", async () => {
    const lines = await readLines(await startFeed(fixture.colleague));
    expect(lines.filter((line) => line.startsWith('BEGIN'))).toEqual(['BEGIN:VCALENDAR']);
  });

  test('keeps line breaks in a task inside its title', async () => {
    await updateAppointment({ tasks: ['a\r\nBEGIN:VEVENT\rBEGIN:VEVENT\nBEGIN:VEVENT'] });
    expect((await readLines()).filter((line) => line.startsWith('BEGIN:VEVENT'))).toHaveLength(1);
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
