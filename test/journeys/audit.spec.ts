import type { Page } from '@playwright/test';
import { addDays } from '../../src/domain/dates/calendarDate';
import { DAY_MS } from '../../src/domain/dates/durations';
import {
  advanceClock,
  expect,
  getToday,
  goOffline,
  goOnline,
  readShownPdf,
  syncNow,
  test,
  VIEWPORTS,
  waitForSync,
} from './support';
import {
  chooseOption,
  getButton,
  getField,
  getRow,
  getVisibleText,
  pressButton,
} from './support/controls';
import { openAudit, recordLetterAsPosted } from './support/enforcementSteps';
import { openProperty } from './support/propertySteps';
import { openSetting } from './support/settingsSteps';

const readShownText = async (page: Page) => (await readShownPdf(page)).text;

test('the audit takes an overdue defect from its notice to the authority', async ({
  signIn,
  district,
}) => {
  const defect = await district.write(async (writer) => {
    const address = { street: 'Köhlerweg', houseNo: '7', postcode: '01067', city: 'Dresden' };
    const { id: propertyId } = await writer.createRecord('property', {
      ...address,
      assignedUserId: district.employee.id,
    });
    await writer.createRecord('contact', { propertyId, role: 'owner', name: 'Greta Übelacker' });
    return writer.createRecord('defect', {
      propertyId,
      area: 'chimney',
      severity: 'major',
      text: 'Riss im Schornstein.',
      foundOn: addDays(getToday(), -60),
      deadline: addDays(getToday(), -18),
    });
  });
  const page = await signIn('master', { viewport: VIEWPORTS.tabletLandscape });
  await openAudit(page, 'Overdue defects');
  await getRow(page, 'Köhlerweg 7').click();
  await pressButton(page, 'Notify the owner');
  await recordLetterAsPosted(page);
  await pressButton(page, 'Remind the owner');
  expect(await readShownText(page)).toContain('Frist: 24.03.2027');
  await recordLetterAsPosted(page);
  await pressButton(page, 'Back');
  await page.getByRole('heading', { name: 'Overdue defects' }).waitFor();
  await expect(getRow(page, 'Köhlerweg 7')).toBeHidden();

  await waitForSync(page);
  await advanceClock(15 * DAY_MS, page);
  await getRow(page, 'Köhlerweg 7').click();
  await pressButton(page, 'Report to the authority');
  expect(await readShownText(page)).toMatch(
    /Bezirksamt Walddörfer.*Greta Übelacker.*mit Frist bis 24\.03\.2027/s,
  );
  await pressButton(page, 'E-mail');
  await expect(getField(page, 'E-mail address')).toHaveValue('aufsicht@example.com');
  await pressButton(page, 'Send');
  await page.getByText('E-mail sent').waitFor();
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'With the authority')).toBeVisible();

  const steps = await district.readRows('enforcementStep', { sourceId: defect.id });
  expect(steps.map(({ stage, channel }) => `${stage} ${channel}`).sort()).toEqual([
    'notified post',
    'reminded post',
    'reported email',
  ]);
});

test("an employee reports a danger from the master's catalogue offline", async ({ signIn }) => {
  const master = await signIn('master');
  await openSetting(master, 'Defect catalogue');
  await pressButton(master, 'Add entry');
  await getField(master, 'Description').fill('Abgasklappe klemmt.');
  await chooseOption(master, 'Area', 'Connecting piece');
  await chooseOption(master, 'Severity', 'Immediate danger');
  await pressButton(master, 'Save');
  await getRow(master, 'Abgasklappe klemmt.').waitFor();
  await pressButton(master, 'Back');
  await waitForSync(master);

  const employee = await signIn('employee');
  await openProperty(employee, 'Lindenstraße 1', 'Installations');
  await pressButton(employee, 'Record defect');
  await employee.getByRole('button', { name: 'Catalogue entry:' }).click();
  await employee.getByRole('radio', { name: 'Abgasklappe klemmt.' }).click();
  await pressButton(employee, 'Save');
  await employee.getByRole('button', { name: 'fix at once' }).waitFor();
  await waitForSync(employee);
  await syncNow(master);
  await master.getByRole('tab', { name: 'Open work' }).click();
  await master.getByText('1 danger is not reported').waitFor();

  await goOffline(employee);
  await pressButton(employee, 'Report to the authority');
  expect(await readShownText(employee)).toMatch(/unmittelbare\s+Gefahren.*Abgasklappe klemmt/s);
  await recordLetterAsPosted(employee);
  await getVisibleText(employee, 'Reported to the authority on').click();
  await employee.getByRole('button', { name: 'Notices and reports' }).click();
  await expect(getButton(employee, 'Notify the owner')).toBeVisible();
  await goOnline(employee);
  await waitForSync(employee);
  await syncNow(master);
  await expect(master.getByText('1 danger is not reported')).toBeHidden();
});

test('the quarterly check records the counts that are left after a fix', async ({
  signIn,
  district,
}) => {
  const page = await signIn('master');
  await openAudit(page, 'Houses without an owner');
  await page.getByRole('button', { name: 'Operator is the owner' }).first().click();
  await page.getByText('is now the owner').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Record quarterly check');
  await page.getByText('Next check by 10/06/2027').waitFor();
  await waitForSync(page);

  const contacts = await district.readRows('contact');
  const ownedIds = new Set(
    contacts
      .filter(({ role }) => role === 'owner' || role === 'manager')
      .map(({ propertyId }) => propertyId),
  );
  const [check] = await district.readRows('quarterlyCheck', { date: getToday() });
  expect(check.findingCounts).toContainEqual({
    check: 'missingOwner',
    count: district.batch.property!.length - ownedIds.size,
  });
});
