import { AxiosError } from 'axios';
import { revokeDevice } from '../../../server/auth/devices';
import { deactivateUser } from '../../../server/auth/users';
import { setUpSyncFixture } from '../../../test/support/syncFixture';
import { setUpTestPhones, type TestPhone } from '../../../test/support/testPhones';
import { waitUntil } from '../../../test/support/waitUntil';
import { findRecord } from '../../database/queries/records';
import type { Session } from './session';
import { loadStoredSession, saveStoredSession } from './sessionStorage';
import { openUserStore } from './userStore';

const { fixture, findOnServer } = setUpSyncFixture();
const createPhone = setUpTestPhones();
let phone: TestPhone;
let session: Session;

function signInEmployee() {
  return phone.signIn(fixture.server, fixture.employee);
}

beforeEach(async () => {
  phone = createPhone();
  session = await signInEmployee();
});

async function saveUnsentContact() {
  await session.sync.stop();
  const propertyId = fixture.house.property.id;
  return session.store.write((writer) =>
    writer.createRecord('contact', { propertyId, role: 'tenant', name: 'Ulla Unger' }),
  );
}

async function relaunchApp() {
  await phone.closeApp();
  await phone.sessionManager.restoreSession();
}

async function waitForSessionEnd() {
  await waitUntil(() => phone.sessionManager.getState().status === 'signedOut');
  return phone.sessionManager.getState();
}

async function listStoredContactNames() {
  await phone.closeApp();
  const store = await openUserStore(phone.platform, session);
  const contacts = await store.db.selectFrom('contact').select('name').execute();
  await store.close();
  return contacts.map(({ name }) => name);
}

test('opens the session and its data offline after a restart', async () => {
  phone.platform.http.adapter = () => Promise.reject(new AxiosError('Network Error'));
  await relaunchApp();

  const { store } = phone.getSession();
  expect(await findRecord(store.db, 'property', fixture.house.property.id)).not.toBeNull();
});

test('uses the rotated tokens after a restart', async () => {
  for (let count = 0; count < 2; count++) {
    const expiry = { accessExpiresAt: new Date(0) };
    await fixture.server.context.db.updateTable('tokenPair').set(expiry).execute();
    await session.sync.syncNow();
  }
  await relaunchApp();

  await expect(phone.getSession().api.sendRequest({ url: '/sync/pull' })).resolves.toBeDefined();
});

describe('signing out', () => {
  test('lasts across a restart, also if it happened offline', async () => {
    phone.platform.http.adapter = () => Promise.reject(new AxiosError('Network Error'));
    await phone.sessionManager.signOut();
    await relaunchApp();

    expect(phone.sessionManager.getState()).toEqual({ status: 'signedOut', errorCode: null });
  });

  test('ends the tokens on the server', async () => {
    const { tokens } = (await loadStoredSession(phone.platform))!;
    const headers = { authorization: `Bearer ${tokens!.accessToken}` };
    const getPullStatus = async () =>
      (await fixture.server.app.inject({ url: '/sync/pull', headers })).statusCode;

    await phone.sessionManager.signOut();
    await waitUntil(async () => (await getPullStatus()) !== 200);

    expect(await getPullStatus()).toBe(401);
  });
});

describe('when a colleague uses the phone in between', () => {
  test('they see nothing of the first user', async () => {
    await saveUnsentContact();
    const { store } = await phone.signIn(fixture.server, fixture.colleague);
    expect(await store.db.selectFrom('contact').selectAll().execute()).toEqual([]);
  });

  test("the first user's unsent work goes out at their next sign-in", async () => {
    const contact = await saveUnsentContact();
    await phone.signIn(fixture.server, fixture.colleague);
    await signInEmployee();
    expect(await findOnServer('contact', contact.id)).toMatchObject({ name: contact.name });
  });

  test('the first user keeps their device number', async () => {
    await phone.signIn(fixture.server, fixture.colleague);
    expect((await signInEmployee()).device).toEqual(session.device);
  });
});

describe('after a reinstall that kept the keychain', () => {
  beforeEach(() => phone.reinstallApp());

  test('the app starts signed out', async () => {
    await phone.sessionManager.restoreSession();
    expect(phone.sessionManager.getState()).toEqual({ status: 'signedOut', errorCode: null });
  });

  test('the device gets a new number', async () => {
    expect((await signInEmployee()).device.number).toBe(session.device.number + 1);
  });
});

test('a second phone with a copy of the database gets a new number', async () => {
  await phone.closeApp();
  const secondPhone = createPhone();
  secondPhone.platform.sqlite = phone.platform.sqlite;

  const { device } = await secondPhone.signIn(fixture.server, fixture.employee);
  await secondPhone.closeApp();

  expect(device.number).toBe(session.device.number + 1);
});

describe('when a restored server does not know the device', () => {
  async function deleteDeviceOnServer() {
    const { db } = fixture.server.context;
    await db.deleteFrom('tokenPair').where('deviceId', '=', session.device.id).execute();
    await db.deleteFrom('device').where('id', '=', session.device.id).execute();
    await session.sync.syncNow();
  }

  test('the session expires and erases nothing', async () => {
    await deleteDeviceOnServer();

    expect(await waitForSessionEnd()).toMatchObject({ errorCode: 'sessionExpired' });
    expect(await listStoredContactNames()).toEqual([fixture.house.contact.name]);
  });

  test('unsent work goes out at the next sign-in', async () => {
    const contact = await saveUnsentContact();
    await deleteDeviceOnServer();
    await signInEmployee();
    expect(await findOnServer('contact', contact.id)).toMatchObject({ name: contact.name });
  });
});

describe('revocation', () => {
  async function revokePhone() {
    await revokeDevice(fixture.server.context, fixture.districtId, session.device.id);
    return waitForSessionEnd();
  }

  test('of the device ends the session without waiting for a sync', async () => {
    expect(await revokePhone()).toMatchObject({ errorCode: 'accessRevoked' });
  });

  test('by deactivating the user ends the session too', async () => {
    await deactivateUser(fixture.server.context, fixture.master.principal, session.user.id);
    expect(await waitForSessionEnd()).toMatchObject({ errorCode: 'accessRevoked' });
  });

  test('erases everything but unsent work', async () => {
    const contact = await saveUnsentContact();
    await revokePhone();
    expect(await listStoredContactNames()).toEqual([contact.name]);
  });

  test('lets unsent work go out at the next sign-in', async () => {
    const contact = await saveUnsentContact();
    await revokePhone();
    await signInEmployee();
    expect(await findOnServer('contact', contact.id)).toMatchObject({ name: contact.name });
  });

  test('is completed at the next launch if the app was killed halfway', async () => {
    const stored = (await loadStoredSession(phone.platform))!;
    await saveStoredSession(phone.platform, { ...stored, isErasePending: true });
    await relaunchApp();
    expect(await listStoredContactNames()).toEqual([]);
  });
});

describe('after signing out', () => {
  const revokePhone = () =>
    revokeDevice(fixture.server.context, fixture.districtId, session.device.id);

  beforeEach(async () => {
    await saveUnsentContact();
    await phone.sessionManager.signOut();
  });

  async function listNamesAfterCheck() {
    await phone.sessionManager.eraseRevokedData();
    return listStoredContactNames();
  }

  test('a revoked device erases everything but unsent work', async () => {
    await revokePhone();
    expect(await listNamesAfterCheck()).toEqual(['Ulla Unger']);
  });

  test("a deactivated user's device does the same", async () => {
    await deactivateUser(fixture.server.context, fixture.master.principal, session.user.id);
    expect(await listNamesAfterCheck()).toEqual(['Ulla Unger']);
  });

  test('the data is erased also while a colleague is signed in', async () => {
    await phone.signIn(fixture.server, fixture.colleague);
    await revokePhone();
    expect(await listNamesAfterCheck()).toEqual(['Ulla Unger']);
  });

  test('the data is erased also with the keychain of version 1.0', async () => {
    await phone.platform.secureStorage.deleteItem('unerasedIdentityKeys');
    await revokePhone();
    expect(await listNamesAfterCheck()).toEqual(['Ulla Unger']);
  });

  test('a device that is not revoked keeps its data', async () => {
    expect(await listNamesAfterCheck()).toContain(fixture.house.contact.name);
  });

  test('a server that does not answer erases nothing', async () => {
    phone.platform.http.adapter = () => Promise.reject(new AxiosError('Network Error'));
    expect(await listNamesAfterCheck()).toContain(fixture.house.contact.name);
  });
});
