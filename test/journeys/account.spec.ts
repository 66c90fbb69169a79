import type { Page } from '@playwright/test';
import { listDevices, revokeDevice } from '../../server/auth/devices';
import { MINUTE_MS } from '../../src/domain/dates/durations';
import { extractAccountCode } from '../support/testAccounts';
import {
  advanceClock,
  expect,
  goOffline,
  goOnline,
  submitSignIn,
  test,
  waitForSync,
} from './support';
import { getField } from './support/controls';

const NEW_PASSWORD = 'a new long password';

function pressLastButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('sign-in shows each invalid field inline', async ({ openApp }) => {
  const page = await openApp();

  await getField(page, 'E-mail').fill('jonas');
  await getField(page, 'Server address').fill('ftp://example.com');
  await pressLastButton(page, 'Sign in');
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await expect(page.getByText('The address must start with https://')).toBeVisible();
});

test('sign-in shows a wrong password inline', async ({ district, openApp }) => {
  const page = await openApp();
  await getField(page, 'E-mail').fill(district.employee.email);
  await getField(page, 'Password').fill('wrong password');
  await pressLastButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText('The e-mail address or the password is wrong.');
});

test('sign-in without a connection says so and keeps the input', async ({ district, openApp }) => {
  const page = await openApp();
  await getField(page, 'E-mail').fill(district.employee.email);
  await getField(page, 'Password').fill(district.employee.password);
  await goOffline(page);
  await pressLastButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(district.employee.email);
});

test('a forgotten password is replaced with an e-mailed code', async ({
  district,
  openApp,
  smtp,
}) => {
  const { email } = district.employee;
  const page = await openApp();

  await getField(page, 'E-mail').fill(email);
  await pressLastButton(page, 'Forgot password?');
  await pressLastButton(page, 'Send code');
  await getField(page, 'Code').fill(extractAccountCode(await smtp.takeMessage(email)));
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await pressLastButton(page, 'Set password and sign in');

  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
});

test('a revoked device locks at once and stays locked offline', async ({
  district,
  server,
  signIn,
}) => {
  const page = await signIn('employee');
  const [device] = await listDevices(server.context, district.id);

  await revokeDevice(server.context, district.id, device.id);
  await expect(page.getByText('access has been withdrawn')).toBeVisible();

  await goOffline(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('signing out warns about unsent work and keeps it', async ({ district, signIn }) => {
  const page = await signIn('employee');
  await goOffline(page);
  await page.getByRole('button', { name: 'Edit appointment' }).first().click();
  await getField(page, 'Notes').fill('Ring twice');
  await pressLastButton(page, 'Save');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressLastButton(page, 'Sign out');
  const warning = page.getByRole('dialog', { name: '1 change has not been sent' });
  await warning.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign in' }).waitFor();

  await goOnline(page);
  await submitSignIn(page, district.employee);
  await waitForSync(page);
  expect(await district.readRows('appointment', { notes: 'Ring twice' })).toHaveLength(1);
});

test('the biometric lock hides a form without losing its input', async ({ signIn }) => {
  const page = await signIn('employee', { settings: { biometricLock: true } });
  const passwordField = page.getByRole('textbox', { name: 'New password' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressLastButton(page, 'Change password');
  await passwordField.fill(NEW_PASSWORD);

  await advanceClock(2 * MINUTE_MS, page);
  await expect(page.getByRole('heading', { name: 'App locked' })).toBeVisible();
  await expect(passwordField).toBeHidden();

  await pressLastButton(page, 'Match');
  await expect(passwordField).toHaveValue(NEW_PASSWORD);
});
