import { toLocalDate, toLocalTime } from '../../src/domain/dates/calendarDate';
import { STREETS_PER_PAGE } from '../../src/pages/planning/planValues';
import { expect, readShownPdf, test, VIEWPORTS, waitForSync } from './support';
import { getButton, getRow, pickDateOrTime } from './support/controls';
import type { JourneyDistrict } from './support/district';
import { recordGestures } from './support/gestures';

/** Numbers 1 to 25, each with a stove that is due. Number 1 wants the afternoon and has `email`. */
function addStreet(district: JourneyDistrict, street: string, email: string | null) {
  return district.write(async (writer) => {
    const houseNumbersById = new Map<string, number>();
    for (let houseNumber = 1; houseNumber <= 25; houseNumber++) {
      const isFirst = houseNumber === 1;
      const { id: propertyId } = await writer.createRecord('property', {
        assignedUserId: district.master.id,
        street,
        houseNo: String(houseNumber),
        postcode: '22359',
        city: 'Hamburg',
        preferredWindow: isFirst ? '15:00-17:00' : null,
      });
      await writer.createRecord('contact', {
        propertyId,
        role: 'operator',
        name: 'Voß',
        email: isFirst ? email : null,
      });
      await writer.createRecord('installation', {
        propertyId,
        kind: 'fireplace',
        fuel: 'wood',
        commissionedOn: '2001-01-01',
      });
      houseNumbersById.set(propertyId, houseNumber);
    }
    return houseNumbersById;
  });
}

test('taps: a street of 25 houses is planned and announced within 8', async ({
  signIn,
  district,
  smtp,
}) => {
  const email = `customer.${district.id}@example.org`;
  const houseNumbersById = await addStreet(district, 'Ahornweg', email);
  const page = await signIn('master');
  const listGestures = await recordGestures(page);

  await page.getByRole('tab', { name: 'Open work' }).click();
  await getButton(page, 'Plan streets').click();
  await page.getByRole('checkbox', { name: 'Ahornweg' }).click();
  await getButton(page, 'From Wed 17').click();
  await page.getByRole('radio', { name: district.colleague.name }).click();
  await page.getByRole('radio', { name: '15', exact: true }).click();
  await getButton(page, 'Plan 25 appointments').click();
  await getButton(page, 'E-mail 1, print 24').click();

  const cards = await readShownPdf(page.getByRole('dialog', { name: 'Print dialog' }));
  expect((await listGestures()).length).toBeLessThanOrEqual(8);
  const backPageTexts = cards.pageTexts.filter((_text, index) => index % 2 === 1);
  expect(cards.pageTexts).toHaveLength(11);
  expect(backPageTexts.join('').trim()).toBe('');
  await getButton(page.getByRole('dialog', { name: 'Print dialog' }), 'Close').click();
  await expect(getButton(page, 'Print 24 cards again')).toBeEnabled();
  expect((await smtp.takeMessage(email)).subject).toMatch(/15:00–15:15 Uhr: Ahornweg 1$/);
  await waitForSync(page);
  const appointments = await district.readRows<{ propertyId: string; start: Date }>('appointment', {
    userId: district.colleague.id,
  });
  const startTimes = Object.fromEntries(
    appointments.map(({ propertyId, start }) => [
      houseNumbersById.get(propertyId),
      toLocalTime(start),
    ]),
  );
  expect(startTimes).toMatchObject({
    3: '08:00',
    25: '10:45',
    24: '11:00',
    2: '14:15',
    1: '15:00',
  });
});

test('taps: week of 100 houses is planned and announced within 10', async ({
  signIn,
  district,
  smtp,
}) => {
  const email = `customer.${district.id}@example.org`;
  const streets = ['Ahornweg', 'Buchenring', 'Akazienhof', 'Birkenstieg'];
  for (const street of streets)
    await addStreet(district, street, street === streets[0] ? email : null);
  const page = await signIn('master');
  const listGestures = await recordGestures(page);

  await page.getByRole('tab', { name: 'Open work' }).click();
  await getButton(page, 'Plan streets').click();
  for (const street of streets) {
    await page.getByRole('checkbox', { name: new RegExp(`^${street} 25\\sdue`) }).click();
  }
  await getButton(page, 'From Mon 15').click();
  await getButton(page, 'Plan 100 appointments').click();
  await getButton(page, 'E-mail 1, print 99').click();

  await page.getByRole('dialog', { name: 'Print dialog' }).waitFor();
  expect((await listGestures()).length).toBeLessThanOrEqual(10);
  expect((await smtp.takeMessage(email)).subject).toMatch(/Ahornweg 1$/);
  await waitForSync(page);
  const appointments = await district.readRows<{ start: Date }>('appointment', {
    tasks: ['sweep'],
    userId: district.master.id,
  });
  const dates = appointments.map(({ start }) => toLocalDate(start));
  expect(dates.filter((date) => date >= '2027-03-15' && date <= '2027-03-19')).toHaveLength(100);
});

test('a street beyond the first page is found by scrolling, and added to a plan by searching', async ({
  signIn,
  district,
}) => {
  await addStreet(district, 'Zedernweg', null);
  await addStreet(district, 'Zypressenweg', null);
  await district.write(async (writer) => {
    for (let index = 0; index < STREETS_PER_PAGE; index++) {
      const address = {
        street: `Am Deich ${index}`,
        houseNo: '1',
        postcode: '22359',
        city: 'Hamburg',
      };
      await writer.createRecord('property', { ...address, assignedUserId: district.master.id });
    }
  });
  const page = await signIn('master');
  await page.getByRole('tab', { name: 'Open work' }).click();
  await getButton(page, 'Plan streets').click();

  await page.getByRole('checkbox', { name: /^Am Deich 0/ }).hover();
  const lastStreet = page.getByRole('checkbox', { name: /^Zypressenweg 25\sdue/ });
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(lastStreet).toBeInViewport({ timeout: 500 });
  }).toPass();
  await lastStreet.click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Streets: Zypressenweg').click();
  await page.getByRole('searchbox').fill('zedern');
  await page.getByRole('checkbox', { name: /^Zedernweg 25\sdue/ }).click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Streets: Zypressenweg, Zedernweg')).toBeVisible();
  await expect(getButton(page, 'Plan 50 appointments')).toBeEnabled();
});

test("the master enters leave in the year plan, and plans the month's streets around it", async ({
  signIn,
  district,
}) => {
  await addStreet(district, 'Ahornweg', null);
  const page = await signIn('master', { viewport: VIEWPORTS.tablet });
  await page.getByRole('tab', { name: 'Open work' }).click();
  await getButton(page, 'Year plan').click();
  const workload = getRow(page, district.master.name);
  await expect(workload).toContainText(/of 112\sh/);

  await workload.click();
  await getButton(page, 'Add').click();
  await pickDateOrTime(page, 'To', '2027-03-25');
  await getButton(page, 'Save').click();
  await expect(workload).toContainText(/of 24\sh/);

  await getButton(page, /^Ahornweg, March 2027: 25\sdue$/).click();
  await expect(page.getByRole('heading', { name: /^Tuesday, 30 March/ })).toBeVisible();
  await getButton(page, 'Plan 25 appointments').click();
  await page.getByRole('heading', { name: 'Notices' }).waitFor();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Ahornweg, March 2027: 25\splanned$/)).toBeVisible();
});
