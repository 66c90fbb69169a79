import type { Page } from '@playwright/test';
import { SIMULATED_DEVICE } from '../../dev/standIns/analyzer/simulatedRadio';
import {
  expect,
  getNow,
  getToday,
  readPdf,
  readShownPdf,
  test,
  type JourneyDistrict,
} from './support';
import {
  chooseOption,
  getButton,
  getField,
  getRow,
  getVisibleText,
  pickDateOrTime,
  pressButton,
} from './support/controls';
import { hasSignature, signAsCustomer } from './support/documentSteps';
import { recordGestures } from './support/gestures';
import { GAS_CUSTOMER, getKeypad, openRoutineForm, pressKeys } from './support/measurementSteps';
import { openProperty } from './support/propertySteps';
import { storeSweepSignature } from './support/settingsSteps';
import { drawSignature } from './support/signature';
import { openNextStop } from './support/visitSteps';

const WITH_ANALYZER = {
  settings: { analyzerModel: 'a', pairedAnalyzer: SIMULATED_DEVICE },
} as const;

/** The gas boiler of the day's first stop. */
function findBoiler({ batch }: JourneyDistrict) {
  return batch.installation!.find(({ kind }) => kind === 'fireplace')!;
}

function updateBoiler(district: JourneyDistrict, changes: object) {
  return district.write((writer) =>
    writer.updateRecord('installation', findBoiler(district).id, changes),
  );
}

async function giveCustomerEmail({ id, batch, write }: JourneyDistrict) {
  const email = `customer.${id}@example.org`;
  await write((writer) => writer.updateRecord('contact', batch.contact![0].id, { email }));
  return email;
}

function expireAnalyzers({ batch, write }: JourneyDistrict) {
  const changes = batch.analyzer!.map(({ id }) => ({ id, checkedOn: '2026-08-03' }));
  return write((writer) => writer.updateRecords('analyzer', changes));
}

async function importReading(page: Page) {
  await openNextStop(page);
  await pressButton(page, 'Measure');
  await pressButton(page, 'Import from analyzer');
  await expect(getField(page, 'CO measured')).toHaveValue('12');
}

async function measureAndSignOff(page: Page) {
  await importReading(page);
  await pressButton(page, 'All OK');
  await pressButton(page, 'Save');
  await pressButton(page, 'Sign off');
  await page.getByRole('switch', { name: 'Invoice' }).click();
  await signAsCustomer(page);
}

test('taps: a known gas boiler gets its official certificate by e-mail within 14', async ({
  signIn,
  district,
  smtp,
}) => {
  const email = await giveCustomerEmail(district);
  const page = await signIn('employee', WITH_ANALYZER);
  await storeSweepSignature(page);
  const listGestures = await recordGestures(page);

  await measureAndSignOff(page);

  await expect
    .poll(() => district.readRows('email', { status: 'sent' }), { timeout: 60_000 })
    .toHaveLength(1);
  expect((await listGestures()).length).toBeLessThanOrEqual(14);
  const { attachments } = await smtp.takeMessage(email);
  expect((await readPdf(attachments.at(-1)!.content)).text).toMatch(
    /☒ ?Es wurden keine Mängel.*☒ ?Das Messergebnis entspricht der.*TT 3661004711 HH1/,
  );
});

test("the first certificate is sent only after the sweep's signature", async ({
  signIn,
  district,
  smtp,
}) => {
  const email = await giveCustomerEmail(district);
  const page = await signIn('employee', WITH_ANALYZER);
  await measureAndSignOff(page);

  await getButton(page.getByRole('dialog', { name: 'The sweep’s signature' }), 'Sign').click();
  await drawSignature(page);
  await pressButton(page, 'Accept');
  await pressButton(page, 'Send');

  await expect
    .poll(() => district.readRows('email', { status: 'sent' }), { timeout: 60_000 })
    .toHaveLength(1);
  const { attachments } = await smtp.takeMessage(email);
  expect(hasSignature(await readPdf(attachments.at(-1)!.content))).toBe(true);
});

test('a condensing boiler gets the short form and its certificate', async ({
  signIn,
  district,
}) => {
  await updateBoiler(district, { condensing: true, roomSealed: true });
  const page = await signIn('employee');
  await openRoutineForm(page, GAS_CUSTOMER);
  await getField(page, 'O₂').click();
  await pressKeys(page, '5 20  0.2 24 -35');
  await pressButton(page, 'All OK');
  await pressButton(page, 'Save');

  await page.getByRole('tab', { name: 'Measurement' }).click();
  await getButton(page, /Inspection.*Passed|Passed.*Inspection/).click();
  await pressButton(page, 'Inspection certificate');
  expect((await readShownPdf(page)).text).toMatch(
    /☒ ?Überprüfung nach § 1 KÜO.*☐ ?Wiederkehrende Messung.*Druckdifferenz im Ringspalt −35,0 Pa/,
  );
});

test('the first key replaces an imported value', async ({ signIn }) => {
  const page = await signIn('employee', WITH_ANALYZER);
  await importReading(page);
  await getField(page, 'CO measured').click();
  await pressKeys(page, '15');
  await expect(getField(page, 'CO measured')).toHaveValue('15');
});

test('the clear key empties a field', async ({ signIn }) => {
  const page = await signIn('employee', WITH_ANALYZER);
  await importReading(page);
  await getField(page, 'Draught').click();
  await getButton(getKeypad(page), 'Clear').click();
  await expect(getField(page, 'Draught')).toHaveValue('');
});

test('typing a reading warns about an expired analyzer', async ({ signIn, district }) => {
  await expireAnalyzers(district);
  const page = await signIn('employee');
  await openRoutineForm(page, GAS_CUSTOMER);
  await getField(page, 'O₂').fill('4');
  await expect(page.getByText(/six-monthly check .* was due by 03\/02\/2027/)).toBeVisible();
});

test("an analyzer's check is open work until the master records it", async ({
  signIn,
  district,
}) => {
  await expireAnalyzers(district);
  const page = await signIn('master');
  await page.getByRole('tab', { name: 'Open work' }).click();
  await getRow(page, 'testo 300 (1)').click();
  await pickDateOrTime(page, 'Last check', '2027-03-09');
  await pressButton(page, 'Save');

  await expect(getRow(page, 'testo 300 (2)')).toBeVisible();
  await expect(getRow(page, 'testo 300 (1)')).toBeHidden();
});

test('a stove of 1988 leads from Open work to the choice of its ground', async ({
  signIn,
  district,
}) => {
  const stove = {
    kind: 'fireplace',
    fuel: 'wood',
    maker: 'Wamsler',
    ratingPlateOn: '1988-05-01',
  } as const;
  await district.write((writer) =>
    writer.createRecord('installation', { ...stove, propertyId: district.batch.property![0].id }),
  );
  const page = await signIn('employee');
  await page.getByRole('tab', { name: 'Open work' }).click();
  await page.getByRole('checkbox', { name: /^Old appliances/ }).click();
  await getButton(page, /Wamsler.*31\/12\/2020/).click();
  await getRow(page, 'Wamsler').click();
  await page.getByRole('button', { name: 'Ground for operation:' }).click();
  await page.getByRole('radio', { name: 'Dust filter fitted' }).click();

  await expect(getVisibleText(page, 'May still be used')).toBeVisible();
});

test('burner data that are added during a measurement are on its certificate', async ({
  signIn,
  district,
}) => {
  await updateBoiler(district, { technicalData: {} });
  const page = await signIn('employee', WITH_ANALYZER);
  await importReading(page);
  await pressButton(page, 'Complete');
  await chooseOption(page, 'Burner type', 'With fan');
  await getField(page, 'Output range from').fill('4,8');
  await getField(page, 'Output range to').fill('24');
  await pressButton(page, 'Save');
  await pressButton(page, 'All OK');
  await pressButton(page, 'Save');

  await page.getByRole('tab', { name: 'Measurement' }).click();
  await getButton(page, /Passed/)
    .first()
    .click();
  await pressButton(page, 'Measurement certificate');
  expect((await readShownPdf(page)).text).toMatch(/4,8–24 kW.*Mit Gebläse/);
});

test("a visit's Formblatt quotes the decree that the sweep enters", async ({
  signIn,
  district,
}) => {
  const { id: installationId, propertyId } = findBoiler(district);
  await district.write(async (writer) => {
    const visit = await writer.createRecord('visit', {
      propertyId,
      userId: district.employee.id,
      finishedAt: getNow().toISOString(),
      outcome: 'done',
      notes: 'Other district',
    });
    await writer.createRecord('workEntry', {
      propertyId,
      installationId,
      visitId: visit.id,
      task: 'inspection',
      date: getToday(),
      source: 'visit',
    });
  });
  const page = await signIn('employee');
  await openProperty(page, 'Lindenstraße 1');
  await getButton(page, /Other district/).click();
  await page.getByRole('dialog').getByText('Formblatt').click();
  await getField(page, 'District master, with address').fill('Hein Kröger');
  await getField(page, 'Object number').fill('0412.007');
  await pickDateOrTime(page, 'Issued on', '2024-06-03');
  await page.getByRole('textbox', { name: /^Inspection/ }).fill('2');
  await pressButton(page, 'Save');

  expect((await readShownPdf(page)).text).toMatch(
    /03\.06\.2024.*0412\.007.*Hein Kröger.*2 Überprüfung/,
  );
});
