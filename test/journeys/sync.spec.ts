import type { Page } from '@playwright/test';
import { expect, goOffline, goOnline, test, waitForSync } from './support';
import type { JourneyDistrict } from './support/district';
import { openNextStop } from './support/visitSteps';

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

test('a field that both sides changed keeps my value, with theirs one tap away', async ({
  signIn,
  district,
}) => {
  const { id } = district.batch.contact![0];
  const page = await signIn('employee');
  await goOffline(page);
  await openNextStop(page);
  await page
    .getByRole('button', { name: /Müller Operator/ })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Phone', exact: true }).fill('040 111');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await district.write((writer) => writer.updateRecord('contact', id, { phone: '040 222' }));
  await goOnline(page);

  await page.getByRole('button', { name: /^1 conflict to check/ }).click();
  await expect(page.getByText('Lindenstraße 1: Phone')).toBeVisible();
  expect(await district.readRows('contact', { id })).toMatchObject([{ phone: '040 111' }]);
  await page.getByRole('button', { name: 'Use theirs' }).click();

  await expect
    .poll(() => district.readRows('contact', { id }))
    .toMatchObject([{ phone: '040 222' }]);
});

test('the master reviews a visit that arrived after its property was reassigned', async ({
  signIn,
  district,
}) => {
  const propertyId = await findFirstPropertyId(district);
  const page = await signIn('employee');
  await goOffline(page);
  await page.getByRole('button', { name: 'Edit appointment' }).first().click();
  await page.getByRole('button', { name: 'Mark as done' }).click();
  await page.getByRole('button', { name: 'Finish and leave it open' }).click();
  await expect(page.getByText('Appointment saved')).toBeVisible();
  await district.write((writer) =>
    writer.updateRecord('property', propertyId, { assignedUserId: district.colleague.id }),
  );
  await goOnline(page);
  await expect.poll(() => district.readRows('visit', { propertyId })).toHaveLength(1);

  const masterPage = await signIn('master');
  await masterPage.getByRole('button', { name: /^1 entry to review/ }).click();
  await expect(masterPage.getByText('Lindenstraße 1: Visit')).toBeVisible();
  await masterPage.getByRole('button', { name: 'Reviewed' }).click();

  await expect(masterPage.getByText('Nothing is waiting')).toBeVisible();
});
