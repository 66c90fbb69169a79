import type { Page } from '@playwright/test';
import { expect, goOffline, goOnline, test, waitForSync } from './support';
import type { JourneyDistrict } from './support/district';

async function saveFirstAppointmentNotes(page: Page, notes: string) {
  await page.getByRole('button', { name: 'Edit appointment' }).first().click();
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Not sent: 1 change/ })).toBeVisible();
}

async function findFirstPropertyId(district: JourneyDistrict) {
  const [property] = await district.readRows<{ id: string }>('property', { customerNo: '10001' });
  return property.id;
}

test('a superseded appointment change is shown beside theirs and can be applied again', async ({
  signIn,
  district,
}) => {
  const propertyId = await findFirstPropertyId(district);
  const [{ id }] = await district.readRows<{ id: string }>('appointment', {
    propertyId,
    status: 'planned',
  });
  const page = await signIn('employee');
  await goOffline(page);
  await saveFirstAppointmentNotes(page, 'Ring twice');
  await district.write((writer) =>
    writer.updateRecord('appointment', id, { notes: 'Key next door' }),
  );
  await goOnline(page);

  await page.getByRole('button', { name: /^1 conflict to check/ }).click();
  await expect(page.getByText('Lindenstraße 1: Notes')).toBeVisible();
  await expect(page.getByText('Ring twice')).toBeVisible();
  await expect(page.getByText('Key next door')).toBeVisible();
  await page.getByRole('button', { name: 'Apply mine again' }).click();

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  await waitForSync(page);
  expect(await district.readRows('appointment', { id })).toMatchObject([{ notes: 'Ring twice' }]);
});

test('a change shows as an error after five failed attempts, and Retry sends it', async ({
  signIn,
  district,
}) => {
  const page = await signIn('employee');
  await page.route('**/sync/push', (route) => route.abort());
  await saveFirstAppointmentNotes(page, 'Ring twice');
  await page.getByRole('button', { name: /Not sent: 1 change/ }).click();
  for (let attempt = 0; attempt < 5; attempt++) {
    const failedRequest = page.waitForEvent('requestfailed');
    await page.getByRole('button', { name: 'Sync now' }).click();
    await failedRequest;
  }

  await expect(page.getByText('Kehrtag keeps trying by itself.')).toBeVisible();
  await page.unroute('**/sync/push');
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await district.readRows('appointment', { notes: 'Ring twice' })).toHaveLength(1);
});
