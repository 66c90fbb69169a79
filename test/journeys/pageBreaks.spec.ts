import { createReport } from '../../src/services/documents/storeReport';
import { addDetectorBlock } from '../support/documentFixture';
import { expect, readPdf, test } from './support';

import { createPrintingFixture } from './support/printingFixture';

test('no page break splits any of 60 invoice items', async ({ browser }) => {
  const fixture = await createPrintingFixture(browser);
  const item = { text: `Anfang ${'Wartung '.repeat(14)}Ende`, qty: '1', unitPrice: '4.50' };
  const { id } = await fixture.issueSignedInvoice({ items: Array(60).fill(item) });

  const { pageTexts } = await readPdf(await fixture.readPdfBytes('invoice', id));

  expect(pageTexts.length).toBeGreaterThan(1);
  expect(pageTexts.flatMap((text) => text.match(/Anfang (Wartung ){14}Ende/g) ?? [])).toHaveLength(
    60,
  );
});

test('a report of 120 detectors has them all, with headings on every page', async ({ browser }) => {
  const fixture = await createPrintingFixture(browser);
  await addDetectorBlock(fixture, 40);
  const { id } = await createReport(fixture.session, {
    type: 'detectorReport',
    propertyId: fixture.propertyId,
  });

  const { text, pageTexts } = await readPdf(await fixture.readPdfBytes('document', id));

  expect(text.match(/WE \d+/g)).toHaveLength(120);
  expect(pageTexts.filter((pageText) => !pageText.includes('Wohnung Raum'))).toEqual([]);
});

test('a firm name of 87 characters leaves a two-line invoice on one page', async ({ browser }) => {
  const fixture = await createPrintingFixture(browser);
  const firmName =
    'Schornsteinfegermeisterbetrieb und Gebäudeenergieberatung Rußmann & Söhne GmbH & Co. KG';
  await fixture.session.store.write((writer) =>
    writer.updateRecord('district', fixture.origin.districtId, { firmName }),
  );
  const { id } = await fixture.issueSignedInvoice({ paidCash: false });

  const { pageTexts } = await readPdf(await fixture.readPdfBytes('invoice', id));

  expect(pageTexts).toHaveLength(1);
});
