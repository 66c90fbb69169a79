import {
  expect,
  getToday,
  goOffline,
  goOnline,
  queryDevice,
  readShownPdf,
  test,
  waitForSync,
} from './support';
import { chooseOption, fillFields, getRow, pressButton } from './support/controls';
import { openSetting } from './support/settingsSteps';

test('a revoked device is signed out at once', async ({ district, signIn }) => {
  const employeePage = await signIn('employee');
  const page = await signIn('master');
  await openSetting(page, 'Team');
  await getRow(page, district.employee.name).click();

  await page.getByRole('button', { name: /Device 1.*Last sync/ }).click();
  await pressButton(page, 'Revoke device');

  await expect(page.getByText(/Revoked on/)).toBeVisible();
  await expect(employeePage.getByText(/access has been withdrawn/)).toBeVisible();
});

test('a pending invitation is withdrawn', async ({ signIn }) => {
  const page = await signIn('master');
  await openSetting(page, 'Team');
  await pressButton(page, 'Invite a member');
  await fillFields(page, { Name: 'Nora Neu', 'E-mail': 'nora@müller-bau.example' });
  await pressButton(page, 'Send invitation');
  await getRow(page, 'Nora Neu').click();

  await pressButton(page, 'Withdraw invitation');
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw invitation' }).click();

  await page.getByText('Invitation withdrawn').waitFor();
  await expect(page.getByText('Nora Neu')).toHaveCount(0);
});

test('deactivating an employee leads to handing their work over', async ({ district, signIn }) => {
  const { employee, colleague } = district;
  const page = await signIn('master');
  await openSetting(page, 'Team');
  await getRow(page, employee.name).click();

  await pressButton(page, 'Deactivate');
  await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
  await page.getByRole('radio', { name: colleague.name }).click();
  await pressButton(page, 'Hand over');

  await expect(page.getByText(`Handed over to ${colleague.name}`)).toBeVisible();
  await waitForSync(page);
  expect(await district.readRows('property', { assignedUserId: employee.id })).toEqual([]);
  expect(
    await district.readRows('appointment', { userId: employee.id, status: 'planned' }),
  ).toEqual([]);
});

test('a single property is assigned offline', async ({ district, signIn }) => {
  const { colleague } = district;
  const page = await signIn('master');
  await goOffline(page);
  await openSetting(page, 'Assign properties');

  await page.getByRole('radio', { name: 'One by one' }).click();
  await page.getByRole('searchbox').fill('10001');
  await page.getByRole('checkbox', { name: '10001' }).click();
  await pressButton(page, 'Assign 1 property');
  await page.getByRole('radio', { name: colleague.name }).click();
  await expect(page.getByText('receives 1 property and 1 planned appointment')).toBeVisible();
  await pressButton(page, 'Assign');

  await expect(page.getByRole('checkbox', { name: '10001' })).toContainText(colleague.name);
  await goOnline(page);
  await waitForSync(page);
  expect(await district.readRows('property', { customerNo: '10001' })).toMatchObject([
    { assignedUserId: colleague.id },
  ]);
});

test('a day that is handed over arrives with one notification', async ({ district, signIn }) => {
  const colleaguePage = await signIn('colleague');
  const page = await signIn('master');
  await openSetting(page, 'Hand over a day');

  await chooseOption(page, 'From', district.employee.name);
  await pressButton(page, 'Hand over 3 appointments');
  await page.getByRole('radio', { name: district.colleague.name }).click();
  await pressButton(page, 'Hand over');

  const banners = colleaguePage.getByRole('region', { name: 'Notification banners' });
  const notifications = banners.getByRole('button', { name: /appointment/i });
  await expect(notifications).toHaveText([/^3 appointments/]);
  await notifications.click();
  await getRow(colleaguePage, 'Lindenstraße 1').last().click();
  await expect(colleaguePage.getByRole('tab', { name: 'House file' })).toBeVisible();
});

test("an employee opens the master's defect statistics offline", async ({ district, signIn }) => {
  await district.write((writer) =>
    writer.createRecord('defect', {
      propertyId: district.batch.property![0].id,
      area: 'gasInstallation',
      severity: 'danger',
      text: 'Gasgeruch am Zähler',
      foundOn: getToday(),
      deadline: getToday(),
    }),
  );
  const page = await signIn('master');
  await openSetting(page, 'Defect statistics');
  await pressButton(page, 'Create PDF');
  await readShownPdf(page);
  await waitForSync(page);
  const [{ title, pdfUri }] = await district.readRows<{ title: string; pdfUri: string }>(
    'document',
    {
      kind: 'defectStats',
      userId: district.master.id,
    },
  );

  const employeePage = await signIn('employee');
  await expect
    .poll(() => queryDevice(employeePage, 'select 1 from localFile where fileKey = ?', [pdfUri]))
    .toHaveLength(1);
  await goOffline(employeePage);
  await employeePage.getByRole('tab', { name: 'Documents' }).click();
  await getRow(employeePage, title).click();

  expect((await readShownPdf(employeePage)).text).toMatch(/Gasinstallation\s+0\s+0\s+1\s+1/);
});
