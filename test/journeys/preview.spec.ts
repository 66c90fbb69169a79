import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { renderPdf } from '../../dev/services/printService';
import { expect, goOffline, goOnline, queryDevice, readPdf, syncNow, test } from './support';

const margins = { top: 15, right: 20, bottom: 15, left: 25 };

test('airplane mode survives a reload and holds back changes until it ends', async ({
  signIn,
  district,
}) => {
  const page = await signIn('master');
  const { id } = district.batch.property![0];
  const readCity = () => queryDevice(page, 'select city from property where id = ?', [id]);

  await goOffline(page);
  await district.write((writer) => writer.updateRecord('property', id, { city: 'Neudorf' }));
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
  expect(await readCity()).not.toEqual([{ city: 'Neudorf' }]);

  await goOnline(page);
  await syncNow(page);
  expect(await readCity()).toEqual([{ city: 'Neudorf' }]);
});

test('a reload while SQLite runs a statement opens the app', async ({ signIn }) => {
  const page = await signIn('employee');
  const endlessSelect =
    'with recursive loop as (select 1 union all select 1 from loop) select count(*) from loop';
  await page.evaluate((sql) => void window.deviceDatabase!.executeScript(sql), endlessSelect);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
});

test('a second tab says that the app is open in another tab', async ({ signIn, browserErrors }) => {
  const firstTab = await signIn('employee');
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText(/another (browser )?(tab|window)/)).toBeVisible();
  expect(browserErrors.splice(0)).toEqual([expect.stringContaining('Another tab has')]);
});

test('the printer runs no script', async ({ browser }) => {
  const html = '<p>Mängel</p><script>document.write("script")</script>';
  const pdf = await readPdf(await renderPdf(browser, { html, margins }));
  expect(pdf.text).toBe('Mängel');
});

test('the printer keeps a drawing as a vector path', async ({ browser }) => {
  const html = 'Signed: <svg><path d="M0 0 L10 30 L20 5" stroke="black" fill="none"/></svg>';
  const pdf = await readPdf(await renderPdf(browser, { html, margins }));
  expect(pdf.paths).toContainEqual({ paint: 'stroke', length: 9 });
});

test('the printer loads no URL', async ({ browser }) => {
  const requestedPaths: unknown[] = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url);
    response.end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  await renderPdf(browser, {
    html: `<img src="${url}/a"><iframe src="${url}/b"></iframe>`,
    margins,
  });
  server.close();

  expect(requestedPaths).toEqual([]);
});
