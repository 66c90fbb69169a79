import type { Page } from '@playwright/test';
import { addToDate } from '../../src/domain/dates/calendarDate';
import type { EntityRecord } from '../../src/domain/entities/registry';
import { expect, getToday, goOffline, goOnline, readShownPdf, test, waitForSync } from './support';
import { fillFields, getField, getRow, pressButton } from './support/controls';
import { recordGestures } from './support/gestures';
import { addDetector, openProperty } from './support/propertySteps';

async function logFault(page: Page, flat: string, room: string, fault: string): Promise<void> {
  await getRow(page, flat).click();
  const flatGroup = page.getByRole('group', { name: flat, exact: true });
  await flatGroup.getByRole('button', { name: `Log result for ${room}` }).click();
  await pressButton(page, fault);
  await flatGroup.getByText('Defective').waitFor();
}

test.describe('in a block of flats', () => {
  test.use({ districtSize: 12 });

  test('taps: 120 detectors in 40 flats logged with two defects', async ({ signIn, district }) => {
    const { id: propertyId } = district.batch.property!.find(
      ({ street }) => street === 'Am Stadtpark',
    )!;
    const flats = district.batch.unit!.filter((unit) => unit.propertyId === propertyId);
    const page = await signIn('employee');
    await goOffline(page);
    const listGestures = await recordGestures(page);

    await getRow(page, 'Am Stadtpark 12').click();
    await page.getByRole('tab', { name: 'Detectors' }).click();
    await pressButton(page, 'Show all 40');
    await logFault(page, flats[16].label, 'Flur', 'Battery low');
    await logFault(page, flats[32].label, 'Schlafzimmer', 'No test alarm');
    await pressButton(page, 'All fine');
    await pressButton(page, 'Log 118 detectors');

    await expect(page.getByRole('progressbar', { name: '40 of 40 done' })).toBeVisible();
    const gestures = await listGestures();
    expect(gestures.at(-1)).toBe('tap: Log 118 detectors');
    expect(gestures.length, gestures.join('\n')).toBeLessThanOrEqual(15);
    await goOnline(page);
    await waitForSync(page);
    const filter = { propertyId, date: getToday() };
    expect(await district.readRows('detectorLog', { ...filter, result: 'ok' })).toHaveLength(118);
    expect(await district.readRows('detectorLog', { ...filter, result: 'defect' })).toHaveLength(2);
  });

  test('"One in every flat" copies no serial number', async ({ signIn, district }) => {
    const page = await signIn('employee');
    await openProperty(page, 'Am Stadtpark 12', 'Detectors');
    await pressButton(page, 'Add detector');
    await fillFields(page, { Location: 'Küche', 'Serial number': 'A1' });

    await page.getByRole('switch', { name: 'One in every flat' }).click();
    await pressButton(page, 'Save');

    await expect
      .poll(async () => {
        const detectors = await district.readRows<EntityRecord<'detector'>>('detector', {
          room: 'Küche',
        });
        return detectors.map(({ serialNo }) => serialNo);
      })
      .toEqual(Array(40).fill(null));
  });

  test('a flat without access stays open, also in the report', async ({ signIn }) => {
    const page = await signIn('employee');
    await openProperty(page, 'Am Stadtpark 12', 'Detectors');

    await pressButton(page, 'All fine');
    await page.getByRole('group', { name: 'Flats' }).getByRole('checkbox').first().click();
    await pressButton(page, 'Log 117 detectors');

    await expect(page.getByRole('progressbar', { name: '39 of 40 done' })).toBeVisible();
    await pressButton(page, 'Inspection report');
    const nextDue = addToDate(getToday(), 12, 'months').split('-').reverse().join('.');
    expect((await readShownPdf(page)).text.split(nextDue)).toHaveLength(117 + 1);
  });
});

test('a defective detector is replaced', async ({ signIn, district }) => {
  const address = { street: 'Köhlerweg', houseNo: '7', postcode: '01067', city: 'Dresden' };
  await district.write((writer) =>
    writer.createRecord('property', { ...address, assignedUserId: district.employee.id }),
  );
  const page = await signIn('employee');
  await openProperty(page, 'Köhlerweg 7');
  await addDetector(page, 'Attic');

  await getRow(page, 'Attic').click();
  await pressButton(page, 'Add entry');
  await page.getByRole('checkbox', { name: 'Test alarm sounds' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'No test alarm' })).toContainText('Defect');
  await getRow(page, 'Replace detector').click();
  await page.getByRole('heading', { name: 'New device' }).waitFor();
  await getField(page, 'Serial number').fill('B2');
  await pressButton(page, 'Save');

  await page.getByRole('button', { name: 'Replaced' }).waitFor();
  await waitForSync(page);
  expect(await district.readRows('detector', { replacedOn: getToday() })).toMatchObject([
    { room: 'Attic', serialNo: 'B2', defectiveSince: null },
  ]);
});

test('"Other defect" stays a defect when a check is unticked and ticked again', async ({
  signIn,
}) => {
  const page = await signIn('employee');
  await openProperty(page, 'Lindenstraße 1');
  await addDetector(page, 'Attic');
  await pressButton(page, 'Log result for Attic');
  await pressButton(page, 'Other defect');

  const check = page.getByRole('checkbox', { name: 'Test alarm sounds' });
  await check.uncheck();
  await check.check();

  await expect(page.getByRole('radio', { name: 'Defect' })).toBeChecked();
});
