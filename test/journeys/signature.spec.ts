import { expect, test } from './support';
import { pressButton } from './support/controls';
import { addItem, openNewInvoice } from './support/documentSteps';
import { drawSignature } from './support/signature';

test('a signature drawn on the turned pad is stored upright', async ({ signIn, district }) => {
  const page = await signIn('employee');
  await openNewInvoice(page);
  await addItem(page, 'Kehrung', '1', '30');
  await pressButton(page, 'Sign');
  await page.getByRole('textbox', { name: 'Signer’s name' }).fill('Lotte Lenz');
  await pressButton(page, 'Turn to signer');

  // The signer opposite writes an L. On the screen it runs upwards and then to the left.
  await drawSignature(page, [
    [0.8, 0.7],
    [0.8, 0.3],
    [0.2, 0.3],
  ]);
  await pressButton(page, 'Accept');

  const readSignatures = () =>
    district.readRows<{ svgPath: string }>('signature', { signerName: 'Lotte Lenz' });
  await expect.poll(readSignatures).toHaveLength(1);
  const [{ svgPath }] = await readSignatures();
  const points = [...svgPath.matchAll(/([\d.]+) ([\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
  const [start, end] = [points[0], points.at(-1)!];
  expect(end.x).toBeGreaterThan(start.x);
  expect(end.y).toBeGreaterThan(start.y);
  expect(points).toContainEqual({ x: start.x, y: end.y });
});
