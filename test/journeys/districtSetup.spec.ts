import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { toTimestamp } from '../../src/domain/dates/calendarDate';
import { extractAccountCode } from '../support/testAccounts';
import { createTestDatabase } from '../support/testDatabase';
import { startTestServer } from '../support/testServer';
import { test as base, expect, getNow, getToday, submitSignIn, waitForSync } from './support';
import { fillFields, getRow, pressButton } from './support/controls';
import { chooseListFile } from './support/customerList';

const MASTER = { email: 'mia.russ@example.com', password: 'the first password' };
const EMPLOYEE = { name: 'Nora Neu', email: 'nora.neu@example.com' };
const CUSTOMER_LIST = [
  'Kd-Nr;Straße;PLZ;Ort;Name',
  '1;Ring 1;4105;Leipzig;Anna Roth',
  '2;Ring 3;4105;Leipzig;Bernd Weiß',
  '3;Markt 5;4109;Leipzig;Carla Grün',
];

// The command runs on an empty database, before the server has ever started.
const test = base.extend({
  server: [
    async ({ smtp }, use) => {
      const database = await createTestDatabase();
      const options = ['--name', 'Leipzig 7', '--master-name', 'Mia Ruß', '--email', MASTER.email];
      execFileSync('npm', ['run', 'admin', '--', 'create-district', ...options], {
        env: { ...process.env, DATABASE_URL: database.url },
        input: `${MASTER.password}\n`,
      });
      const server = await startTestServer({
        databaseUrl: database.url,
        mail: smtp.config,
        getNow,
      });
      await use(server);
      await server.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],
});

function openSetupStep(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

test("a new master sets up a district, up to an employee's first appointment", async ({
  openApp,
  request,
  server,
  smtp,
}) => {
  const masterPage = await openApp();
  await submitSignIn(masterPage, MASTER);
  await expect(masterPage.getByText('0 of 4 steps done')).toBeVisible();

  await test.step('enter the firm details', async () => {
    await openSetupStep(masterPage, 'Enter firm details');
    await fillFields(masterPage, {
      'Firm name': 'Schornsteinfegerin Ruß',
      Street: 'Werkhof',
      Postcode: '04105',
      City: 'Leipzig',
      'Tax number': '231/123/45678',
    });
    await pressButton(masterPage, 'Save');
  });

  await test.step('import the customers', async () => {
    await openSetupStep(masterPage, 'Import customers');
    await chooseListFile(masterPage, 'Choose file', CUSTOMER_LIST);
    await pressButton(masterPage, 'Import now');
    await pressButton(masterPage, 'Done');
  });

  await test.step('invite an employee', async () => {
    await openSetupStep(masterPage, 'Invite your team');
    await fillFields(masterPage, { Name: EMPLOYEE.name, 'E-mail': EMPLOYEE.email });
    await pressButton(masterPage, 'Send invitation');
    await expect(masterPage.getByText('3 of 4 steps done')).toBeVisible();
  });

  await test.step('assign a street', async () => {
    await openSetupStep(masterPage, 'Assign streets');
    await masterPage.getByRole('checkbox', { name: /^Ring/ }).click();
    await pressButton(masterPage, 'Assign 2 properties');
    await masterPage.getByRole('radio', { name: EMPLOYEE.name }).click();
    await pressButton(masterPage, 'Assign');
    await pressButton(masterPage, 'Back');
    await expect(masterPage.getByText('Set up your district')).toHaveCount(0);
    await waitForSync(masterPage);
  });

  const employeePage = await openApp();
  await test.step('redeem the invitation', async () => {
    const code = extractAccountCode(await smtp.takeMessage(EMPLOYEE.email));
    await pressButton(employeePage, 'Redeem invitation');
    await fillFields(employeePage, {
      'E-mail': EMPLOYEE.email,
      Code: code,
      'New password': 'a password of my own',
    });
    await pressButton(employeePage, 'Set password and sign in');
    await expect(employeePage.getByText('No appointments yet')).toBeVisible();
  });

  await test.step('plan an appointment through the office API', async () => {
    await masterPage.getByRole('tab', { name: 'Settings' }).click();
    await pressButton(masterPage, 'Office software');
    await pressButton(masterPage, 'New key');
    await fillFields(masterPage, { Name: 'Kehrbuch' });
    await pressButton(masterPage, 'Create key');
    const key = await masterPage.getByText(/^kehrtag_/).textContent();
    const headers = { authorization: `Bearer ${key}` };

    const search = await request.get(`${server.url}/office/v1/properties?customerNo=2`, {
      headers,
    });
    const [property] = (await search.json()).properties;
    const data = {
      propertyId: property.id,
      start: toTimestamp(getToday(), '09:00'),
      end: toTimestamp(getToday(), '09:30'),
    };
    const url = `${server.url}/office/v1/appointments/${randomUUID()}`;
    await expect(await request.put(url, { headers, data })).toBeOK();
  });

  await expect(employeePage.getByRole('button', { name: /^09:00–09:30 Ring 3/ })).toBeVisible();
  await employeePage.getByRole('tab', { name: 'Contacts' }).click();
  await expect(getRow(employeePage, 'Ring 1')).toContainText('Anna Roth');
  await expect(employeePage.getByText('Markt 5')).toHaveCount(0);
});
