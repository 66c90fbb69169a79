import { expect, getNow, goOffline, goOnline, syncNow, test, waitForSync } from './support';
import { getField, getRow, pressButton } from './support/controls';
import {
  addDetector,
  buildProperty,
  openProperty,
  recordExemption,
  searchContacts,
} from './support/propertySteps';

test('a property built from nothing while offline reaches the master', async ({
  signIn,
  district,
}) => {
  const page = await signIn('employee');
  await goOffline(page);
  await buildProperty(page);
  await page.getByRole('tab', { name: 'House file' }).click();
  await getRow(page, 'Main heat source').click();
  await page.getByRole('radio', { name: 'Heat pump' }).click();
  await addDetector(page, 'Hall');
  await recordExemption(page, 'Pipe insulation', 'No unheated rooms');
  expect(await district.readRows('property', { street: 'Köhlerweg' })).toEqual([]);
  await goOnline(page);
  await waitForSync(page);

  const masterPage = await signIn('master');
  await searchContacts(masterPage, 'uebelacker');
  await getRow(masterPage, 'Köhlerweg 7').click();
  await masterPage.getByRole('tab', { name: 'Installations' }).click();
  await expect(getRow(masterPage, 'Wolf')).toContainText('Natural gas · 19.5 kW');
  await expect(getRow(masterPage, 'Chimney')).toContainText('For Wolf');
  await masterPage.getByRole('tab', { name: 'Detectors' }).click();
  await expect(getRow(masterPage, 'Hall')).toContainText('Smoke detector');
  await masterPage.getByRole('tab', { name: /Energy.law/ }).click();
  await expect(getRow(masterPage, 'Pipe insulation')).toContainText('No unheated rooms');
  expect(await district.readRows('property', { street: 'Köhlerweg' })).toMatchObject([
    { mainHeatSource: 'heatPump', energyLawStatus: 'incomplete' },
  ]);
});

test('a draft survives going back and a reload', async ({ signIn }) => {
  const page = await signIn('employee');
  async function openForm(): Promise<void> {
    await page.getByRole('tab', { name: 'Contacts' }).click();
    await pressButton(page, 'New property');
  }
  await openForm();
  await getField(page, 'Street').fill('Köhlerweg');

  await pressButton(page, 'Back');
  await openForm();
  await expect(getField(page, 'Street')).toHaveValue('Köhlerweg');

  await page.reload();
  await openForm();
  await expect(getField(page, 'Street')).toHaveValue('Köhlerweg');
});

test('an open property shows "Not assigned to you" once it is reassigned', async ({
  signIn,
  district,
}) => {
  const page = await signIn('employee');
  await openProperty(page, 'Lindenstraße 1');

  const [{ id }] = district.batch.property!;
  await district.write((writer) =>
    writer.updateRecord('property', id, { assignedUserId: district.colleague.id }),
  );
  await syncNow(page);

  await expect(page.getByText('Not assigned to you')).toBeVisible();
});

test('a property is deleted only if it has no signed document', async ({ signIn, district }) => {
  const address = {
    assignedUserId: district.employee.id,
    street: 'Köhlerweg',
    postcode: '01067',
    city: 'Dresden',
  };
  await district.write(async (writer) => {
    await writer.createRecord('property', { ...address, houseNo: '1' });
    const { id: propertyId } = await writer.createRecord('property', { ...address, houseNo: '2' });
    await writer.createRecord('signature', {
      propertyId,
      signerName: 'Müller',
      svgPath: 'M0 0L9 9',
      signedAt: getNow().toISOString(),
    });
  });
  const page = await signIn('employee');
  async function requestDeletion(streetLine: string): Promise<void> {
    await openProperty(page, streetLine);
    await pressButton(page, 'More');
    await pressButton(page, 'Delete');
  }

  await requestDeletion('Köhlerweg 1');
  await page.getByText('Delete Köhlerweg 1?').waitFor();
  await pressButton(page, 'Delete');
  await requestDeletion('Köhlerweg 2');

  await expect(page.getByText(/signed or issued documents/)).toBeVisible();
  await waitForSync(page);
  expect(await district.readRows('property', address)).toMatchObject([{ houseNo: '2' }]);
});
