import type { Locator } from '@playwright/test';
import { expect, getToday, test, VIEWPORTS } from './support';
import { getButton, pressButton } from './support/controls';
import { traceOnCanvas } from './support/drawingSteps';
import { getThumbnail } from './support/photoSteps';
import { openProperty } from './support/propertySteps';

async function getTop(locator: Locator): Promise<number> {
  return (await locator.boundingBox())!.y;
}

async function expectAllInViewport(controls: Locator, count: number): Promise<void> {
  await expect(controls).toHaveCount(count);
  for (const control of await controls.all()) await expect(control).toBeInViewport({ ratio: 0.99 });
}

test('the screens hold their layout at a width of 320 and the largest text', async ({
  signIn,
  district,
}) => {
  await district.write((writer) =>
    writer.createRecord('invoice', {
      propertyId: district.batch.property![0].id,
      status: 'issued',
      number: 'U1-9-00042',
      issuedOn: getToday(),
      taxRate: '0.19',
      total: '11900.00',
      items: [{ text: 'Sanierung', qty: '1', unitPrice: '10000.00' }],
    }),
  );
  const page = await signIn('employee', { viewport: VIEWPORTS.smallPhone });

  await test.step('a long amount and a short one keep their cards in line', async () => {
    await page.getByRole('tab', { name: 'Documents' }).click();
    const getOffset = async () =>
      (await getTop(page.getByText('1 unpaid invoice'))) -
      (await getTop(page.getByText('Cash taken today')));
    await expect.poll(getOffset).toBe(0);
  });

  await test.step("the scale's plus stays under the finger", async () => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await pressButton(page, 'Display scale: 100%');
    const plusButton = getButton(page, 'Increase Display scale');
    const bounds = await plusButton.boundingBox();
    while (await plusButton.isEnabled()) {
      await plusButton.click();
      expect(await plusButton.boundingBox()).toEqual(bounds);
    }
    await pressButton(page, 'Close');
  });

  await test.step("all of a property's tabs show", async () => {
    await openProperty(page, 'Lindenstraße 1', 'Measurement');
    const tabs = page.getByRole('tablist', { name: 'Property file' }).getByRole('tab');
    await expectAllInViewport(tabs, 5);
  });

  await test.step('the notice of a restored sketch takes no space, and closes', async () => {
    await page.getByRole('tab', { name: 'Installations' }).click();
    await pressButton(page, 'Open roof sketch');
    const surface = page.getByRole('img', { name: 'Drawing area' });
    const bounds = await surface.boundingBox();
    await traceOnCanvas(page, [
      [0.2, 0.9],
      [0.8, 0.9],
    ]);
    await pressButton(page, 'Back');
    await pressButton(page, 'Open roof sketch');
    await getButton(page, 'Discard').waitFor();
    expect(await surface.boundingBox()).toEqual(bounds);
    await pressButton(page, 'Close');
    await expect(getButton(page, 'Discard')).toBeHidden();
    await pressButton(page, 'Back');
  });

  await test.step("an installation's due dates stand above its photos", async () => {
    await page
      .getByRole('button', { name: /\d\skW/ })
      .first()
      .click();
    const photosTop = await getTop(page.getByRole('heading', { name: 'Photos' }));
    expect(await getTop(page.getByRole('heading', { name: 'Due work' }))).toBeLessThan(photosTop);
  });

  await test.step('all drawing tools show', async () => {
    await getThumbnail(page, 'Chimney').first().click();
    await pressButton(page, 'Mark up');
    await expectAllInViewport(page.getByRole('radio').or(getButton(page, /^Mirror/)), 12);
  });
});
