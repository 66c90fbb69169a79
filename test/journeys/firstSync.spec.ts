import { expect, test, waitForSync } from './support';
import { getVisibleText } from './support/controls';
import { signInUntilCalendar } from './support/device';
import { interruptBackfill, setForeground } from './support/sync';
import { openNextStop, slideToFinish } from './support/visitSteps';

test("today's first stop is finished and sent while the district is still loading", async ({
  openApp,
  district,
}) => {
  const [first] = district.batch.property!;
  const { id } = district.batch.appointment!.find(({ propertyId }) => propertyId === first.id)!;
  await district.write((writer) =>
    writer.updateRecord('appointment', id, { tasks: ['inspection'] }),
  );
  const page = await openApp();
  await interruptBackfill(page);

  await signInUntilCalendar(page, district.employee);
  await expect(getVisibleText(page, /[1-9]\d?% loaded/)).toBeVisible();
  await openNextStop(page);
  await slideToFinish(page);
  await expect(getVisibleText(page, `${first.street} ${first.houseNo}: Done`)).toBeVisible();
  await waitForSync(page);
  expect(await district.readRows('visit', { appointmentId: id })).toMatchObject([
    { outcome: 'done' },
  ]);

  await page.reload();
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect(page.getByRole('heading', { name: 'Not loaded yet' })).toBeVisible();
  await page.unrouteAll();
  await setForeground(page, false);
  await setForeground(page, true);
  await expect(page.getByRole('heading', { name: 'Contacts' })).toBeVisible();
});
