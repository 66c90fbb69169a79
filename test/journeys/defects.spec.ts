import { expect, getToday, readShownPdf, test, waitForSync } from './support';
import { getButton, pressButton } from './support/controls';
import { openProperty } from './support/propertySteps';

test('a danger from the catalogue is due at once, notified and closed', async ({
  signIn,
  district,
}) => {
  const page = await signIn('employee');
  await openProperty(page, 'Lindenstraße 1', 'Installations');
  await pressButton(page, 'Record defect');
  await page.getByRole('button', { name: 'Catalogue entry:' }).click();
  await page.getByRole('radio', { name: 'The flue is blocked' }).click();
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'fix at once' }).first().waitFor();

  await pressButton(page, 'Defect notice');
  expect((await readShownPdf(page)).text).toContain('Abgasweg ist verstopft.');
  await pressButton(page, 'Back');

  await page.getByRole('button', { name: 'Mark as fixed' }).first().click();
  await pressButton(page, 'Yes, fixed');
  await page.getByText('Defect closed').waitFor();
  await waitForSync(page);
  const today = getToday();
  expect(await district.readRows('defect', { deadline: today, closedOn: today })).toMatchObject([
    { area: 'chimney', severity: 'danger' },
  ]);
});

test("a notice made in the defect's editor holds what was typed there", async ({ signIn }) => {
  const page = await signIn('employee');
  await openProperty(page, 'Lindenstraße 1', 'Installations');
  await pressButton(page, 'Record defect');
  await page.getByRole('button', { name: 'Catalogue entry:' }).click();
  await page.getByRole('radio', { name: 'The flue is blocked' }).click();
  await getButton(page, 'Save and add photos').dblclick();
  await page.getByRole('heading', { name: 'Defect', exact: true }).waitFor();

  await page.getByRole('textbox', { name: 'Description' }).fill('Reinigungstür undicht');
  await pressButton(page, 'More');
  await pressButton(page, 'Defect notice');

  expect((await readShownPdf(page)).text).toContain('Reinigungstür undicht');
});
