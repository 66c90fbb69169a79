import type { Browser } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { saveSweepSignature } from '../../src/database/queries/sweepSignature';
import type { CertificatePattern } from '../../src/domain/certificates/pattern';
import { updateFirm } from '../../src/services/firm/firmSettings';
import { createWorkProof } from '../../src/services/visits/workProof';
import {
  addInspectionVisit,
  addSampleAppliance,
  createCertificate,
  SAMPLES,
  saveCheckedMeasurement,
  type SampleEntry,
} from '../support/certificateFixture';
import { SIGNATURE, type DocumentFixture } from '../support/documentFixture';
import { TEST_ANALYZER } from '../support/testRecords';
import { expect, readPdf, test } from './support';
import { listMissingLabels, PATTERN_LABELS, WORK_PROOF_LABELS } from './support/patternLabels';
import { createPrintingFixture } from './support/printingFixture';

async function createSweepFixture(browser: Browser) {
  const fixture = await createPrintingFixture(browser);
  const { session } = fixture;
  await saveSweepSignature(session, SIGNATURE.svgPath);
  await updateFirm(session, {
    ownerName: 'Martha Rußmann',
    officialTitle: 'feminine',
    chamber: 'Handwerkskammer Hamburg',
    dustUncertainty_pct: 40,
    coUncertainty_pct: 20,
  });
  await session.store.write((writer) => writer.createRecord('analyzer', TEST_ANALYZER));
  await fixture.addRecord('contact', {
    role: 'owner',
    name: 'Dr. Ole Hansen',
    street: 'Elbchaussee',
    houseNo: '12',
    postcode: '22763',
    city: 'Hamburg',
  });
  return fixture;
}

/** The PDF stays in the test's output directory, to be looked at. */
async function readStoredPdf(fixture: DocumentFixture, document: { id: string }) {
  const bytes = await fixture.readPdfBytes('document', document.id);
  await writeFile(test.info().outputPath('document.pdf'), bytes);
  return readPdf(bytes);
}

async function printCertificate(
  browser: Browser,
  pattern: CertificatePattern,
  changes: SampleEntry = {},
) {
  const fixture = await createSweepFixture(browser);
  const appliance = await addSampleAppliance(fixture, pattern);
  const { entry } = SAMPLES[pattern];
  const texts = { ...entry.texts, ...changes.texts };
  const measurement = await saveCheckedMeasurement(fixture, appliance, {
    ...entry,
    ...changes,
    texts,
  });
  return readStoredPdf(fixture, await createCertificate(fixture, measurement));
}

for (const pattern of Object.keys(PATTERN_LABELS) as CertificatePattern[]) {
  test(`${pattern}: the certificate has every label of its pattern`, async ({ browser }) => {
    const { text } = await printCertificate(browser, pattern);
    expect(listMissingLabels(text, PATTERN_LABELS[pattern])).toEqual([]);
  });

  test(`${pattern}: a failed certificate with a note fits on one page`, async ({ browser }) => {
    const isSolidFuel = pattern === 'solidFuelBoiler' || pattern === 'roomHeater';
    const { pageTexts } = await printCertificate(browser, pattern, {
      texts: { co_ppm: '1400', flueTemp_C: '290' },
      checkResults: isSolidFuel ? { technicalCondition: 'defective' } : { connector: 'defective' },
      notes: 'Der Betreiber wurde vor Ort informiert und beauftragt seinen Fachbetrieb.',
    });
    expect(pageTexts).toHaveLength(1);
  });
}

test('the Formblatt has every label of its pattern', async ({ browser }) => {
  const fixture = await createSweepFixture(browser);
  const { visit, decree } = await addInspectionVisit(
    fixture,
    await addSampleAppliance(fixture, 'gas'),
  );
  const { text } = await readStoredPdf(
    fixture,
    await createWorkProof(fixture.session, visit, decree),
  );
  expect(listMissingLabels(text, WORK_PROOF_LABELS)).toEqual([]);
});
