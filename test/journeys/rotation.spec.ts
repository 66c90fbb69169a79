import { expect, test } from './support';
import { getField, getRow, pressButton } from './support/controls';
import { searchContacts } from './support/propertySteps';

// A small tablet shows one pane upright and two on its side, so turning it changes the layout.
const UPRIGHT = { width: 744, height: 1133 };
const ON_ITS_SIDE = { width: 1133, height: 744 };

test('turning a tablet keeps the search, the open tab and the typed text', async ({ signIn }) => {
  const page = await signIn('employee', { viewport: ON_ITS_SIDE });
  await searchContacts(page, 'Linden');
  await getRow(page, 'Lindenstraße 1').click();
  await page.getByRole('tab', { name: 'Detectors' }).click();
  await pressButton(page, 'Add detector');
  await getField(page, 'Location').fill('Attic');

  await page.setViewportSize(UPRIGHT);
  await expect(getField(page, 'Location')).toHaveValue('Attic');
  await expect(getField(page, 'Location')).toBeFocused();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Detectors' })).toBeHidden();
  await page.setViewportSize(ON_ITS_SIDE);

  await expect(page.getByRole('searchbox')).toHaveValue('Linden');
  await expect(page.getByRole('tab', { name: 'Detectors', selected: true })).toBeVisible();
});
