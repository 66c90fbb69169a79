import { expect, goOffline, goOnline, queryDevice, syncNow, test, waitForSync } from './support';
import { getButton, getField, getVisibleText, pressButton } from './support/controls';
import { OIL_CUSTOMER, openRoutineForm, readVisitMeasurements } from './support/measurementSteps';
import { openNextStop } from './support/visitSteps';

test('a visit is finished and sent after its property was reassigned during a measurement', async ({
  signIn,
  district,
}) => {
  const propertyId = district.batch.property![1].id;
  const page = await signIn('employee');
  await openRoutineForm(page, OIL_CUSTOMER);
  await getField(page, 'O₂').fill('4');

  await district.write((writer) =>
    writer.updateRecord('property', propertyId, { assignedUserId: district.colleague.id }),
  );
  await syncNow(page);
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, /This stop is no longer yours/)).toBeVisible();
  await pressButton(page, 'No access');
  await page.getByRole('radio', { name: 'Nobody home' }).click();
  await pressButton(page, 'Save');

  await waitForSync(page);
  expect(await readVisitMeasurements(district)).toMatchObject([{ values: { o2_pct: 4 } }]);
  await expect.poll(() => district.readRows('visit', { propertyId })).toHaveLength(1);
  await expect
    .poll(() => queryDevice(page, 'select id from property where id = ?', [propertyId]))
    .toEqual([]);
});

test('the master applies an edit that was refused after a reassignment', async ({
  signIn,
  district,
}) => {
  const { id, propertyId } = district.batch.contact![0];
  const page = await signIn('employee');
  await goOffline(page);
  await openNextStop(page);
  await getButton(page, /Müller Operator/)
    .first()
    .click();
  await getField(page, 'Phone').fill('040 111');
  await pressButton(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await district.write(async (writer) => {
    await writer.updateRecord('property', propertyId, { assignedUserId: district.colleague.id });
    await writer.updateRecord('contact', id, { phone: '040 222' });
  });
  await goOnline(page);
  await getButton(page, /^1 change failed/).click();
  await expect(page.getByText(/Your district master has received this/)).toBeVisible();

  const masterPage = await signIn('master');
  await getButton(masterPage, /^1 entry to review/).click();
  await expect(masterPage.getByText('040 111')).toBeVisible();
  await pressButton(masterPage, 'Apply');

  await expect
    .poll(() => district.readRows('contact', { id }))
    .toMatchObject([{ phone: '040 111' }]);
});
