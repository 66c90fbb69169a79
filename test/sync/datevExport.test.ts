import { fetchDatevArchive } from '../../src/api/bankingApi';
import { fetchJournal } from '../../src/api/officeApi';
import { countUnsentMoneyRecords } from '../../src/database/queries/unsentMoney';
import type { DatevSettings } from '../../src/domain/banking/datevSettings';
import { negateAmount } from '../../src/domain/invoices/invoiceTotals';
import { cancelInvoice } from '../../src/services/invoices/cancelInvoice';
import { recordPayment, voidPayment } from '../../src/services/payments/payments';
import {
  listPostings,
  readDatevArchive,
  sumJournalColumn,
  sumPostings,
} from '../support/bankFiles';
import { setUpBankingFixture, TODAY } from '../support/bankingFixture';
import { writeAndRender } from '../support/invoiceSteps';
import type { TestDevice } from '../support/testDevice';

const MARCH = { firstDate: '2027-03-01', lastDate: '2027-03-31' };
const APRIL = { firstDate: '2027-04-01', lastDate: '2027-04-30' };
const MAY = { firstDate: '2027-05-01', lastDate: '2027-05-31' };

const { getMaster, issueInvoice, addFlatOwner, listPayments, fixture } = setUpBankingFixture();

let master: TestDevice;

beforeEach(() => {
  master = getMaster();
});

describe('DATEV export', () => {
  async function exportFiles(changes: Partial<DatevSettings> = {}, period = MARCH) {
    await master.updateRecord('district', fixture.districtId, {
      datevSettings: {
        adviserNo: 29098,
        clientNo: 55003,
        chart: 'SKR03',
        fiscalYearStartMonth: 1,
        firstDebtorAccount: 10_000,
        bankAccount: null,
        ...changes,
      },
    });
    await master.sync.syncRecords();
    return readDatevArchive(await fetchDatevArchive(master.api, period));
  }

  it("books invoices, cash, cancellations, refunds and voids with the journals' sums", async () => {
    const cash = await issueInvoice({ paidCash: true });
    const reduced = await issueInvoice({ taxRate: '0.07' });
    const refund = { amount: '9.50', date: TODAY, method: 'transfer' } as const;
    await writeAndRender(master, (transaction) => cancelInvoice(transaction, cash.id, refund));
    await voidPayment(
      master,
      (await recordPayment(master, reduced.id, { ...refund, amount: '5' })).id,
    );

    const files = await exportFiles();

    expect(listPostings(files).map((row) => [row.number, row.contraAccount, row.amount])).toEqual([
      [cash.number, '8400', '59.50'],
      [reduced.number, '8300', '53.50'],
      [cash.number, '8400', '-59.50'],
      [cash.number, '1000', '-59.50'],
      [cash.number, '1200', '9.50'],
      [reduced.number, '1200', '-5.00'],
      [reduced.number, '1200', '5.00'],
    ]);
    expect([sumPostings(files, /^8/), negateAmount(sumPostings(files, /^1/))]).toEqual([
      sumJournalColumn(await fetchJournal(master.api, 'invoice', MARCH), 'Brutto (EUR)'),
      sumJournalColumn(await fetchJournal(master.api, 'payment', MARCH), 'Betrag (EUR)'),
    ]);
  });

  it("uses the accounts of SKR 04 for a small business's cash invoice", async () => {
    await master.updateRecord('district', fixture.districtId, { smallBusiness: true });
    await issueInvoice({ paidCash: true });
    expect(listPostings(await exportFiles({ chart: 'SKR04' }))).toMatchObject([
      { contraAccount: '4184', amount: '50.00', date: '1003' },
      { contraAccount: '1600', amount: '-50.00', date: '1003' },
    ]);
  });

  it('writes the header and all columns of both formats', async () => {
    await issueInvoice();
    const [debtors, batch] = Object.values(await exportFiles());
    expect(batch.header.join(';')).toMatch(
      /^"EXTF";700;21;"Buchungsstapel";13;20270310\d{9};;;"Kehrtag";;29098;55003;20270101;4;20270301;20270331;"[^"]+";;1;0;0;"EUR";;;;;"03";;;;$/,
    );
    expect([batch, debtors].map(({ rows }) => Object.keys(rows[0]).length)).toEqual([125, 254]);
  });

  it('writes one batch for each fiscal year', async () => {
    const { id } = await issueInvoice();
    await recordPayment(master, id, { amount: '5', date: '2027-02-27', method: 'transfer' });
    const files = await exportFiles(
      { fiscalYearStartMonth: 3 },
      { ...MARCH, firstDate: '2027-02-01' },
    );
    expect(
      Object.entries(files)
        .slice(1)
        .map(([name, { header }]) => [name, header[12]]),
    ).toEqual([
      ['EXTF_Buchungsstapel_2027-02-01_2027-02-28.csv', '20260301'],
      ['EXTF_Buchungsstapel_2027-03-01_2027-03-31.csv', '20270301'],
    ]);
  });

  describe('after a payment of an exported month was voided', () => {
    const SUPPLEMENT_NAME = `EXTF_Nachtrag_${TODAY}_${TODAY}.csv`;
    beforeEach(async () => {
      await issueInvoice({ paidCash: true });
      await exportFiles();
      await voidPayment(master, (await listPayments())[0].id);
    });

    it("has the void in the next month's supplement, with its own date", async () => {
      expect((await exportFiles({}, APRIL))[SUPPLEMENT_NAME].rows).toMatchObject([
        {
          'Umsatz (ohne Soll/Haben-Kz)': '59,50',
          'Soll/Haben-Kennzeichen': 'S',
          Belegdatum: '1003',
        },
      ]);
    });

    it('has the supplement again when that export is repeated', async () => {
      await exportFiles({}, APRIL);
      expect(Object.keys(await exportFiles({}, APRIL))).toContain(SUPPLEMENT_NAME);
    });

    it.each([MARCH, APRIL])('has nothing for May once $firstDate is exported', async (period) => {
      await exportFiles({}, period);
      await expect(exportFiles({}, MAY)).rejects.toMatchObject({ code: 'datevEmpty' });
    });
  });

  it('has no supplement for a month that was never exported', async () => {
    await issueInvoice();
    await expect(exportFiles({}, APRIL)).rejects.toMatchObject({ code: 'datevEmpty' });
  });

  it("keeps a debtor's account in a later export", async () => {
    const { recipient } = await issueInvoice();
    await exportFiles();
    await issueInvoice({ recipient: await addFlatOwner('Anna Albers') });
    await issueInvoice({ recipient });
    const postings = listPostings(await exportFiles({ firstDebtorAccount: 20_000 }));
    expect(postings.map(({ debtor }) => debtor)).toEqual(['10000', '20000', '10000']);
  });

  it('keeps a name text, within the limits and the encoding', async () => {
    const name = `=1+1;"Şahin" Weiß ${'x'.repeat(60)}`;
    await issueInvoice({ recipient: await addFlatOwner(name) });
    const files = await exportFiles();
    const encodedName = name.replace('Ş', 'S');
    expect(listPostings(files)[0].text).toBe(`Rechnung ${encodedName}`.slice(0, 60));
    expect(files['EXTF_Debitoren.csv'].rows[0]['Name (Adressatentyp keine Angabe)']).toBe(
      `'${encodedName}`.slice(0, 50),
    );
  });

  it('can warn of an invoice until the device has sent it', async () => {
    await issueInvoice();
    expect(await countUnsentMoneyRecords(master.store.db)).toBe(1);
    await master.sync.syncRecords();
    expect(await countUnsentMoneyRecords(master.store.db)).toBe(0);
  });
});
