import type { Page } from '@playwright/test';
import { expect, goOffline, goOnline, readShownPdf, test, waitForSync } from './support';
import {
  fillFields,
  getRow,
  getVisibleText,
  pickDateOrTime,
  pressButton,
} from './support/controls';
import { addDecreedHouse } from './support/decreeSteps';
import { recordGestures } from './support/gestures';
import { openProperty } from './support/propertySteps';

async function openDecree(page: Page, streetLine: string): Promise<void> {
  await openProperty(page, streetLine);
  await getRow(page, 'Decree').click();
}

test('the master amends a decree offline, and its letter and periods follow', async ({
  signIn,
  district,
}) => {
  const propertyId = await addDecreedHouse(district);
  const page = await signIn('master');
  await openDecree(page, 'Eichenhof 3');
  await goOffline(page);

  await pressButton(page, 'Amend the decree');
  await page.getByRole('button', { name: /^1\. Sweep/ }).click();
  await pickDateOrTime(page, 'Period 1 to', '2027-10-15');
  await expect(getVisibleText(page, 'The periods overlap.')).toBeVisible();
  await pickDateOrTime(page, 'Period 1 to', '2027-05-31');
  await pressButton(page, 'Apply');
  await fillFields(page, { 'Person heard': 'Greta Voß', 'Further reasons': 'Auf Ihren Wunsch.' });
  await pickDateOrTime(page, 'Heard on', '2027-03-09');
  await pressButton(page, 'Issue the decree');

  const { text, pageTexts } = await readShownPdf(page);
  expect(pageTexts).toHaveLength(1);
  expect(text).toContain('01.03. – 31.05.');
  expect(text).toContain('ersetzt den Bescheid vom 15.01.2026');
  expect(text).toContain('Greta Voß wurde am 09.03.2027 angehört. Auf Ihren Wunsch.');
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, /^01\/03\/2027 – 31\/05\/2027$/)).toBeVisible();
  await goOnline(page);
  await waitForSync(page);
  const movedDueDate = { propertyId, sweepDueOn: '2027-05-31' };
  expect(await district.readRows('installation', movedDueDate)).toHaveLength(1);
});

test("taps: another firm's missing Formblatt is recorded with its photo", async ({
  signIn,
  district,
}) => {
  const propertyId = await addDecreedHouse(district);
  const page = await signIn('master');
  await openDecree(page, 'Eichenhof 3');
  await getRow(page, 'Work done by').click();
  await fillFields(page, { 'Name of the other firm': 'Kaminkehrer Huber' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  const missingHint = getVisibleText(page, 'Formblatt missing for 01/10/2026 – 30/11/2026');
  await expect(missingHint).toBeVisible();

  const listGestures = await recordGestures(page);
  await getRow(page, 'Record a Formblatt').click();
  await pickDateOrTime(page, 'Day of the work', '2026-11-03');
  await pressButton(page, 'Photograph it');
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await pressButton(page, 'Take photo');
  await page.getByRole('button', { name: 'Photograph again' }).waitFor();
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Next period: 01/03/2027 – 30/04/2027')).toBeVisible();
  await expect(missingHint).toBeHidden();
  expect((await listGestures()).length).toBeLessThanOrEqual(7);
  await waitForSync(page);
  expect(await district.readRows('outsideProof', { propertyId, date: '2026-11-03' })).toMatchObject(
    [{ firmName: 'Kaminkehrer Huber', photoUri: expect.stringMatching(/jpg$/) }],
  );
});
