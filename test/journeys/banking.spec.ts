import type { Page } from '@playwright/test';
import { requestLogin } from '../../src/api/accountApi';
import { listBillingProposals } from '../../src/database/queries/billing';
import { DAY_MS } from '../../src/domain/dates/durations';
import { negateAmount } from '../../src/domain/invoices/invoiceTotals';
import { buildBillingRequests } from '../../src/services/billing/billingRequests';
import { renderPendingPdfs } from '../../src/services/documents/pdfRendering';
import { advanceRun, storeRun } from '../../src/services/letterRuns/letterRun';
import {
  buildReturn,
  CUSTOMER_IBAN,
  readDatevArchive,
  readDebitFile,
  sumJournalColumn,
  sumPostings,
  writeCamt,
  writeSparkasseCsv,
} from '../support/bankFiles';
import {
  buildBankingMonth,
  buildBilledMonth,
  buildInvoiceTransfer,
  type MonthInvoice,
} from '../support/bankingMonth';
import { createTestDevice } from '../support/testDevice';
import { createTestPlatform } from '../support/testPlatform';
import {
  advanceClock,
  downloadFile,
  expect,
  getNow,
  getToday,
  goOffline,
  readShownPdf,
  test,
  type JourneyDistrict,
} from './support';
import { chooseStatementFile } from './support/bankingSteps';
import {
  fillFields,
  getButton,
  getVisibleText,
  pickDateOrTime,
  pressButton,
} from './support/controls';
import { openProperty } from './support/propertySteps';
import { openSetting } from './support/settingsSteps';

async function openMonthEnd(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Documents' }).click();
  await getButton(page, /^Month’s end/).click();
}

async function takeSharedFile(page: Page, buttonName: string): Promise<Buffer> {
  await pressButton(page, buttonName);
  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  const file = await downloadFile(shareSheet.getByRole('link'));
  await getButton(shareSheet, 'Close').click();
  return file;
}

const importFile = (page: Page, file: Buffer) =>
  chooseStatementFile(page, () => pressButton(page, 'Choose file'), file);

/** On a second device of the master, in Node, which spares Chromium the printing of each PDF. */
async function billAllVisits(server: { url: string }, { master }: JourneyDistrict): Promise<void> {
  const { email, password } = master;
  const account = await requestLogin(createTestPlatform().http, server.url, { email, password });
  const device = await createTestDevice(server, account, { clock: { getNow } });
  await device.sync.syncNow();
  const proposals = await listBillingProposals(device.store.db, master.id, getToday());
  await storeRun(device, 'invoices', buildBillingRequests(proposals));
  await advanceRun(device, 'invoices');
  await renderPendingPdfs(device);
  await device.sync.syncNow();
  await device.close();
}

test.use({ districtSize: 0 });

test("400 invoices go through debit, statement, return and reminder to DATEV, with the journals' sums", async ({
  signIn,
  district,
  server,
}) => {
  test.slow();
  const options = {
    visitCount: 400,
    mandateCount: 200,
    userId: district.master.id,
    today: getToday(),
  };
  await district.write((writer) => writer.insertRecords(buildBankingMonth(options)));
  await billAllVisits(server, district);
  const page = await signIn('master');
  await openMonthEnd(page);

  await getButton(page, /^Direct debits.*200 to collect/).click();
  const blocks = readDebitFile(await takeSharedFile(page, 'Create file'));
  expect(blocks).toMatchObject([{ date: '2027-03-24', amount: '6784.00' }]);
  await expect(getVisibleText(page, '200 debits await the statement')).toBeVisible();
  await pressButton(page, 'Back');

  await advanceClock(21 * DAY_MS, page);
  const returnedDebit = blocks[0].parts.find(({ mandateReference }) => mandateReference === 'M-1')!;
  const [unnumbered, ...transfers] = (
    await district.readRows<MonthInvoice>('invoice', { mandateId: null })
  ).map((invoice) => buildInvoiceTransfer(invoice, '2027-03-22'));
  const entries = [
    { ...unnumbered, text: 'Schornsteinfeger' },
    ...transfers,
    ...blocks,
    buildReturn(returnedDebit, '2027-03-30'),
  ];
  await getButton(page, /^Bank statement/).click();
  await importFile(page, writeCamt(entries));
  await expect(getVisibleText(page, /399 booked\s· 1 returned debit\s· 1 to check/)).toBeVisible();
  await pressButton(page, 'Book 1 line');
  await expect(getVisibleText(page, 'Nothing left to check')).toBeVisible();
  await importFile(page, writeSparkasseCsv(entries));
  await expect(getVisibleText(page, /^202 booked earlier$/)).toBeVisible();
  await pressButton(page, 'Back');

  await getButton(page, /^Reminders/).click();
  await expect(
    page.getByRole('checkbox', { name: returnedDebit.text!.replace('Rechnung ', '') }),
  ).toBeChecked();
  await pressButton(page, 'Send 1 reminder');
  await pressButton(page, 'Write and send');
  await expect(page.getByRole('group', { name: 'Sent by e-mail: 1 of 1' })).toBeVisible();
  await page.reload();

  await openMonthEnd(page);
  await getButton(page, /^DATEV export/).click();
  await pressButton(page, 'Enter details');
  await fillFields(page, { 'Adviser number': '29098', 'Client number': '55003' });
  await pressButton(page, 'Save');
  await page.getByRole('checkbox', { name: 'This month' }).click();
  const files = readDatevArchive(await takeSharedFile(page, 'Export'));
  await page.reload();
  await openSetting(page, 'Exports');
  await page.getByRole('checkbox', { name: 'This month' }).click();
  const journalSums = [
    sumJournalColumn(await takeSharedFile(page, 'Export as CSV'), 'Brutto (EUR)'),
    sumJournalColumn(await takeSharedFile(page, 'Export payments'), 'Betrag (EUR)'),
  ];
  expect(journalSums).toEqual(['13568.00', '13534.08']);
  expect([sumPostings(files, /^8400$/), negateAmount(sumPostings(files, /^1200$/))]).toEqual(
    journalSums,
  );
  expect(files['EXTF_Debitoren.csv'].rows).toHaveLength(400);
});

test('a paper mandate makes an offline invoice announce a debit, until it is revoked', async ({
  signIn,
  district,
}) => {
  const options = { visitCount: 1, mandateCount: 0, userId: district.master.id, today: getToday() };
  await district.write((writer) => writer.insertRecords(buildBankingMonth(options)));
  const page = await signIn('master');
  await openMonthEnd(page);
  await getButton(page, /^Direct debits/).click();
  await getButton(page, 'Mandates').click();
  await goOffline(page);
  await pressButton(page, 'Enter paper mandate');
  await getButton(page, /^Property/).click();
  await page.getByRole('radio', { name: /^Monatsweg 1/ }).click();
  await fillFields(page, { IBAN: CUSTOMER_IBAN.toLowerCase(), 'Mandate reference': 'ALT-17' });
  await pickDateOrTime(page, 'Signed on', '2025-05-12');
  await pressButton(page, 'Save');
  await expect(getButton(page, /Valid.*Monatsweg 1/)).toBeVisible();

  await page.reload();
  await openProperty(page, 'Monatsweg 1');
  await pressButton(page, 'New invoice');
  await expect(page.getByRole('radio', { name: 'Direct debit' })).toBeChecked();
  await getButton(page, /^Issue without signature/).click();
  await pressButton(page, 'Issue invoice');
  const { text } = await readShownPdf(page);
  expect(text).toMatch(/33,92\s€ zum 24\.03\.2027 per SEPA-Lastschrift.*ALT-17/);
  expect(text).not.toContain('Banking-App');
  await pressButton(page, 'Back');

  await getButton(page, /mandate.*Valid|Valid.*mandate/i).click();
  expect((await readShownPdf(page)).text).toContain('Auf Papier unterschrieben am 12.05.2025');
  await pressButton(page, 'More');
  await pressButton(page, 'Revoke mandate');
  await pressButton(page, 'Revoke');
  await expect(getVisibleText(page, /^Revoked$/)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'New invoice');
  await expect(page.getByRole('radio', { name: 'Bank transfer' })).toBeChecked();
});

test('a master assigns an unknown transfer, and corrects that match', async ({
  signIn,
  district,
}) => {
  const month = buildBilledMonth({
    visitCount: 2,
    mandateCount: 0,
    userId: district.master.id,
    today: getToday(),
  });
  await district.write((writer) => writer.insertRecords(month));
  const page = await signIn('master');
  await openMonthEnd(page);
  await getButton(page, /^Bank statement/).click();
  const transfer = {
    ...buildInvoiceTransfer(month.invoice[0], getToday()),
    name: 'Xaver Zott',
    text: 'für Oma',
  };
  await importFile(page, writeCamt([transfer]));

  await pressButton(page, 'Assign');
  await page.getByRole('checkbox', { name: /Monatsweg 2/ }).click();
  await pressButton(page, 'Book');
  await expect(getVisibleText(page, 'Nothing left to check')).toBeVisible();
  await pressButton(page, 'Booked lines');
  await getButton(page, /Xaver Zott/).click();
  await pressButton(page, 'Undo and assign again');
  await page.getByRole('checkbox', { name: /Monatsweg 1/ }).click();
  await pressButton(page, 'Book');

  await expect(getButton(page, /Xaver Zott.*-00001/)).toBeVisible();
  const readPaidAmount = async ({ id }: MonthInvoice) =>
    (await district.readRows('invoice', { id }))[0].paidAmount;
  expect(await Promise.all(month.invoice.map(readPaidAmount))).toEqual(['33.92', '0.00']);
});
