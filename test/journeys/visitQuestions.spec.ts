import type { Page } from '@playwright/test';
import { DAY_MS } from '../../src/domain/dates/durations';
import { expect, test, waitForSync, type JourneyDistrict } from './support';
import { getButton, getVisibleText } from './support/controls';
import { openNextStop, slideToFinish } from './support/visitSteps';

function getFirstStop({ batch, employee }: JourneyDistrict) {
  return batch.appointment!.find(({ userId }) => userId === employee.id)!;
}

async function readVisitEntries(page: Page, district: JourneyDistrict) {
  await waitForSync(page);
  const { propertyId } = getFirstStop(district);
  return district.readRows('workEntry', { propertyId, source: 'visit' });
}

test('sliding without a reading offers to measure or to leave that open', async ({
  signIn,
  district,
}) => {
  const page = await signIn('employee');
  await openNextStop(page);

  await slideToFinish(page);
  await expect(getButton(page, 'Measure now')).toBeVisible();
  await getButton(page, 'Finish and leave it open').click();

  await expect(page.getByText('Lindenstraße 1: Partly done')).toBeVisible();
  expect(await readVisitEntries(page, district)).toMatchObject([{ task: 'inspection' }]);
});

test('signing off without a reading says so, and does not bill it', async ({ signIn }) => {
  const page = await signIn('employee');
  await openNextStop(page);

  await getButton(page, 'Sign off').click();
  await page.getByRole('switch', { name: 'Invoice' }).click();

  await expect(getVisibleText(page, 'Still open: Measurement')).toBeVisible();
  await expect(getVisibleText(page, 'Abgaswegeüberprüfung')).toBeVisible();
  await expect(getVisibleText(page, 'Immissionsschutzmessung')).toBeHidden();
});

test('sliding on an appointment months ahead asks first', async ({ signIn, district }) => {
  const { id, start, end } = getFirstStop(district);
  const postpone = (time: string) => new Date(Date.parse(time) + 90 * DAY_MS).toISOString();
  await district.write((writer) =>
    writer.updateRecord('appointment', id, {
      start: postpone(start),
      end: postpone(end),
      tasks: ['inspection'],
    }),
  );
  const page = await signIn('employee');
  await page.getByRole('tab', { name: /^Open work/ }).click();
  await getButton(page, /08\/06\/2027.*Lindenstraße 1 /).click();

  await slideToFinish(page);

  await expect(page.getByRole('dialog')).toContainText('planned for 08/06/2027');
  await getButton(page, 'Finish today').click();
  await expect(page.getByText('Lindenstraße 1: Done')).toBeVisible();
});

test('a sweep when nothing is due records the stove that the sweep ticks', async ({
  signIn,
  district,
}) => {
  const { id, propertyId } = getFirstStop(district);
  const stove = {
    propertyId,
    kind: 'fireplace',
    fuel: 'wood',
    commissionedOn: '2027-03-01',
  } as const;
  const { id: installationId } = await district.write(async (writer) => {
    await writer.updateRecord('appointment', id, { tasks: ['sweep'] });
    await writer.createRecord('installation', { ...stove, location: 'Küche' });
    return writer.createRecord('installation', { ...stove, location: 'Diele' });
  });
  const page = await signIn('employee');
  await openNextStop(page);

  await slideToFinish(page);
  await expect(getVisibleText(page, 'Still open: Sweep')).toBeVisible();
  await page.getByRole('checkbox', { name: /Diele/ }).click();
  await page.getByRole('switch', { name: 'E-mail the documents' }).setChecked(false);
  await getButton(page, 'Finish without signature').click();

  await expect(page.getByText('Lindenstraße 1: Done')).toBeVisible();
  expect(await readVisitEntries(page, district)).toMatchObject([{ installationId }]);
});

test('Mark as done with one of four flats ticked opens Finish visit', async ({
  signIn,
  district,
}) => {
  const { id, propertyId } = getFirstStop(district);
  await district.write(async (writer) => {
    await writer.updateRecord('appointment', id, { tasks: ['sweep'] });
    for (const number of [1, 2, 3, 4]) {
      await writer.createRecord('unit', { propertyId, label: `WE ${number}` });
    }
  });
  const page = await signIn('employee');
  await openNextStop(page);
  await getButton(page, /^Flats 0 of 4 done/).click();
  await page.getByRole('checkbox', { name: /^WE 1/ }).click();
  await getButton(page, 'Back').click();

  await getButton(page, /^Today, 08:00/)
    .first()
    .click();
  await getButton(page, 'Mark as done').click();

  await expect(page.getByRole('radio', { name: 'Partly done' })).toBeChecked();
  await expect(getButton(page, /^Flats 1 of 4 done/)).toBeVisible();
});

test("a detector's screen follows its replacement and the undo of that", async ({
  signIn,
  district,
}) => {
  const { propertyId } = getFirstStop(district);
  await district.write((writer) =>
    writer.createRecord('detector', {
      propertyId,
      type: 'smoke',
      room: 'Atelier',
      serialNo: 'A-1',
      installedOn: '2020-01-01',
    }),
  );
  const page = await signIn('employee');
  const serialNoField = page.getByRole('textbox', { name: 'Serial number' });
  await openNextStop(page);
  await page.getByRole('tab', { name: 'Detectors' }).click();
  await getButton(page, /^Atelier/).click();

  await getButton(page, /^Replace detector/).click();
  await expect(serialNoField).toHaveValue('');
  await serialNoField.fill('N-2');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /Old device: A-1/)).toBeVisible();
  await expect(serialNoField).toHaveValue('N-2');

  await getButton(page, /Old device: A-1/).click();
  await expect(page.getByRole('radio', { name: 'Replaced' })).toBeChecked();
  await getButton(page, 'More').click();
  await getButton(page, 'Delete').click();
  await page
    .getByRole('dialog')
    .filter({ hasText: '?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(serialNoField).toHaveValue('A-1');
});
