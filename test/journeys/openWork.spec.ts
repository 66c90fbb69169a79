import { addToDate } from '../../src/domain/dates/calendarDate';
import { expect, getToday, test, VIEWPORTS, type JourneyDistrict } from './support';
import { chooseOption, getRow, pressButton } from './support/controls';

/** Adds Köhlerweg 7 with a detector whose last ok log is 13 months old. */
function addOverdueDetector(district: JourneyDistrict): Promise<unknown> {
  return district.write(async (writer) => {
    const { id: propertyId } = await writer.createRecord('property', {
      assignedUserId: district.employee.id,
      street: 'Köhlerweg',
      houseNo: '7',
      postcode: '01067',
      city: 'Dresden',
    });
    const { id: detectorId } = await writer.createRecord('detector', {
      propertyId,
      type: 'smoke',
      room: 'Attic',
      installedOn: addToDate(getToday(), -3, 'years'),
    });
    const date = addToDate(getToday(), -13, 'months');
    return writer.createRecord('detectorLog', { propertyId, detectorId, date, result: 'ok' });
  });
}

test('check 12: a detector whose last ok log is 13 months old is listed as overdue', async ({
  signIn,
  district,
}) => {
  await addOverdueDetector(district);
  const page = await signIn('employee', { viewport: VIEWPORTS.tabletLandscape });

  await page.getByRole('tab', { name: 'Open work' }).click();

  const row = getRow(page, 'Köhlerweg 7');
  await expect(row).toContainText('Smoke detector · Attic');
  await expect(row).toContainText('Overdue');
  await expect(page.getByRole('tab', { name: 'House file' })).toBeVisible();

  await row.click();
  await pressButton(page, 'All fine');
  await expect(row).toBeHidden();
});

test('filters combine, are counted and survive a restart', async ({ signIn, district }) => {
  await addOverdueDetector(district);
  const page = await signIn('master');
  await page.getByRole('tab', { name: 'Open work' }).click();

  await pressButton(page, 'Filters');
  await page.getByRole('button', { name: 'Street:' }).click();
  await page.getByRole('searchbox', { name: 'Search streets' }).fill('koehler');
  await page.getByRole('radio', { name: 'Köhlerweg' }).click();
  await page.getByRole('switch', { name: 'Overdue only' }).click();
  await expect(page.getByRole('button', { name: 'Show 1 entry' })).toBeVisible();
  await chooseOption(page, 'Employee', district.colleague.name);
  await pressButton(page, 'Show 0 entries');

  await page.reload();
  await page.getByRole('tab', { name: 'Open work' }).click();
  await expect(page.getByText('3 filters')).toBeVisible();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await pressButton(page, district.colleague.name);
  await expect(getRow(page, 'Köhlerweg 7')).toBeVisible();
});
