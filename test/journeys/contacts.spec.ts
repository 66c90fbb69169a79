import { expect, test, VIEWPORTS, waitForSync } from './support';
import { fillFields, getField, getRow, pressButton } from './support/controls';
import { searchContacts } from './support/propertySteps';

test('check 11: an employee finds no unassigned property by its customer number', async ({
  signIn,
  district,
}) => {
  const findProperty = (userId: string) =>
    district.batch.property!.find(({ assignedUserId }) => assignedUserId === userId)!;
  const page = await signIn('employee');

  await searchContacts(page, findProperty(district.colleague.id).customerNo!);
  await expect(page.getByText('No result')).toBeVisible();

  await searchContacts(page, findProperty(district.employee.id).customerNo!);
  await expect(getRow(page, 'Lindenstraße 1')).toBeVisible();
});

test('the search accepts the spellings that people type', async ({ signIn }) => {
  const page = await signIn('employee');
  const rows = page.getByRole('button', { name: /^Lindenstraße/ });

  for (const spelling of ['muller', 'Mueller', 'MÜLLER']) {
    await searchContacts(page, spelling);
    await expect(rows).toHaveText([/Müller/]);
    await searchContacts(page, '%');
    await expect(rows).toHaveCount(0);
  }
  await searchContacts(page, 'lindenstr 2');
  await expect(rows).toHaveText([/^Lindenstraße 2/]);
});

test("a row that an owner's name found calls the chosen one of their numbers", async ({
  signIn,
  district,
}) => {
  await district.write((writer) =>
    writer.createRecord('contact', {
      propertyId: district.batch.property![0].id,
      role: 'owner',
      name: 'Uwe Quandt',
      phone: 'Büro 040 66969100 (8-12 Uhr) / 0171 3920001',
    }),
  );
  const page = await signIn('employee');
  await searchContacts(page, 'quandt');
  await expect(page.getByRole('button', { name: 'Call', exact: true })).toHaveCount(1);

  await pressButton(page, 'Call');
  await pressButton(page, '0171 3920001');

  await expect(page.getByRole('dialog', { name: 'Opened link' })).toContainText(
    'tel:+491713920001',
  );
});

test("an operator's address is edited from the list on a tablet", async ({ signIn, district }) => {
  const page = await signIn('employee', { viewport: VIEWPORTS.tablet });
  await searchContacts(page, 'müller');
  await expect(page.getByRole('tab', { name: 'House file' })).toBeVisible();
  await page.getByRole('radio', { name: 'Operator' }).click();
  await getRow(page, district.batch.contact![0].name).first().waitFor();
  await page.getByRole('button', { name: 'Address: Lindenstraße 1, 22359' }).first().click();

  await fillFields(page, { Street: 'Hafenweg', Postcode: '1067', City: 'Dresden' });
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter five digits')).toBeVisible();
  await getField(page, 'Postcode').fill('01067');
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: 'Address: Hafenweg, 01067 Dresden' }).first(),
  ).toBeVisible();
  await waitForSync(page);
  expect(await district.readRows('contact', { postcode: '01067' })).toMatchObject([
    { familyName: 'Müller' },
  ]);
});
