import {
  buildItems,
  createInvoiceFixture,
  issueDraft,
  writeAndRender,
  type InvoiceFixture,
} from '../../../test/support/invoiceSteps';
import { buildMonthOfVisits } from '../../../test/support/monthOfVisits';
import {
  finishRun,
  listProposals,
  omitSync,
  storeBillingRun,
} from '../../../test/support/runSteps';
import { listWaivers } from '../../database/queries/billing';
import { listCredits } from '../../database/queries/credits';
import { getRunProgress } from '../../database/queries/runItems';
import { MEBIBYTE } from '../../domain/limits';
import { buildAttestedPayment } from '../../domain/payments/payments';
import { savePriceItem, updateFirm } from '../firm/firmSettings';
import { cancelInvoice } from '../invoices/cancelInvoice';
import { saveInvoiceDraft } from '../invoices/invoiceDrafts';
import { advanceRun, type RunSession } from '../letterRuns/letterRun';
import { printRunLetters, reprintRunLetters } from '../letterRuns/runPrinting';
import { recordPayment } from '../payments/payments';
import { voidWaiver, waiveWork } from './waivers';

const TODAY = '2027-01-04';
const SWEEP_DAY = '2026-12-15';

let fixture: InvoiceFixture;
let session: RunSession;

beforeEach(async () => {
  fixture = await createInvoiceFixture();
  session = omitSync(fixture.session);
  await savePriceItem(session, undefined, {
    text: 'Kehren',
    price: '40.00',
    isGross: true,
    task: 'sweep',
  });
});

const addSweep = (changes = {}) =>
  fixture.addRecord('workEntry', { task: 'sweep', date: SWEEP_DAY, source: 'visit', ...changes });
const listRows = (table: 'invoice' | 'email') =>
  session.store.db.selectFrom(table).selectAll().execute();
const getCounts = async () => (await getRunProgress(session.store.db, 'invoices')).counts;
const cancelIssuedInvoice = (id: string) =>
  writeAndRender(session, (transaction) => cancelInvoice(transaction, id));

const payAmount = (invoiceId: string, amount: string) =>
  recordPayment(session, invoiceId, { amount, date: TODAY, method: 'transfer' });

async function runBilling() {
  await storeBillingRun(session);
  await finishRun(session, 'invoices');
}

async function saveDraft(changes: object) {
  const [{ draft }] = await listProposals(session);
  return writeAndRender(session, (transaction) =>
    saveInvoiceDraft(transaction, { ...draft, ...changes }),
  );
}

function addVisits(visitCount: number, describeCustomer?: (houseNumber: number) => object) {
  const month = buildMonthOfVisits({ visitCount, describeCustomer, userId: 'U12', today: TODAY });
  return session.store.write(async (writer) => {
    for (const [entity, inputs] of Object.entries(month))
      await writer.createRecords(entity, inputs);
  });
}

/** Returns the HTML of each print job. */
async function printLetters(print = printRunLetters) {
  const renderPdf = jest.spyOn(session.platform.printer, 'renderPdf').mockClear();
  await print(session, 'invoices');
  return renderPdf.mock.calls.map(([html]) => html);
}

describe('an unbilled survey of version 1.0', () => {
  beforeEach(async () => {
    await savePriceItem(session, undefined, {
      text: 'Schau',
      price: '60.00',
      isGross: true,
      task: 'survey',
    });
    await fixture.addRecord('contact', { role: 'owner', name: 'Olga Eigner' });
    await addSweep({ task: 'survey' });
  });

  test("is proposed as a fee invoice to the owner, apart from the day's free work", async () => {
    await addSweep();
    const proposals = await listProposals(session);
    expect(proposals.filter(({ draft }) => draft.isStatutoryFee)).toMatchObject([
      { total: '60.00', draft: { recipient: { name: 'Olga Eigner' } } },
    ]);
  });

  test('is billed once', async () => {
    await runBilling();
    expect(await listRows('invoice')).toMatchObject([{ isStatutoryFee: true }]);
    expect(await listProposals(session)).toEqual([]);
  });

  test("does not turn the house's next invoice into a fee invoice", async () => {
    expect(await fixture.buildDraft()).toMatchObject({ isStatutoryFee: false });
  });
});

describe('the list', () => {
  test('has one proposal for each day', async () => {
    for (const date of [SWEEP_DAY, SWEEP_DAY, '2026-12-20']) await addSweep({ date });
    expect(await listProposals(session)).toMatchObject([
      { total: '80.00', problem: null, caution: null, draft: { serviceDate: SWEEP_DAY } },
      { total: '40.00' },
    ]);
  });

  test.each([
    { source: 'import' },
    { source: 'typed' },
    { source: 'proof', firmName: 'Kehrdienst Süd' },
    { task: 'survey', source: 'statutoryCheck' },
    { date: '2023-12-31' },
  ])('omits work with %j', async (changes) => {
    await addSweep(changes);
    expect(await listProposals(session)).toEqual([]);
  });

  test('omits work that version 1.0 billed', async () => {
    await addSweep();
    await fixture.addRecord('invoice', {
      items: buildItems('10.00'),
      taxRate: '0',
      total: '10.00',
      status: 'issued',
      number: 'U1-1-00001',
      issuedOn: '2026-12-18',
    });
    expect(await listProposals(session)).toEqual([]);
  });

  test('names a task that has no price', async () => {
    await addSweep();
    await addSweep({ task: 'inspection' });
    expect(await listProposals(session)).toMatchObject([
      { problem: null, unpricedTasks: ['inspection'] },
    ]);
  });

  test('blocks a price per metre of an unknown chimney', async () => {
    await savePriceItem(session, undefined, {
      text: 'Meter',
      price: '1.00',
      task: 'sweep',
      billingUnit: 'metre',
    });
    await addSweep();
    expect(await listProposals(session)).toMatchObject([{ problem: 'quantityMissing' }]);
  });

  test('blocks a cash draft', async () => {
    await addSweep();
    await saveDraft({ paidCash: true });
    expect(await listProposals(session)).toMatchObject([{ problem: 'cashDraft' }]);
  });

  test('blocks the correction of a paid invoice', async () => {
    await addSweep();
    await runBilling();
    const [{ id }] = await listRows('invoice');
    await payAmount(id, '40.00');
    await cancelIssuedInvoice(id);
    await saveDraft({ replacesInvoiceId: id });
    expect(await listProposals(session)).toMatchObject([{ problem: 'draftUnusable' }]);
  });

  test.each([
    ['oldWork', '2026-07-03'],
    ['visitUnderWay', TODAY],
  ])('has the caution %s for work of %s', async (caution, date) => {
    await addSweep({ date });
    expect(await listProposals(session)).toMatchObject([{ caution }]);
  });

  test('has a caution for the work of a cancelled invoice', async () => {
    await addSweep();
    await runBilling();
    await cancelIssuedInvoice((await listRows('invoice'))[0].id);
    expect(await listProposals(session)).toMatchObject([{ caution: 'hasOtherInvoice' }]);
  });

  test('bills each flat of a block that has nobody for the house', async () => {
    await session.store.write((writer) => writer.deleteRecord('contact', fixture.contactId));
    for (const name of ['Albers', 'Behr']) {
      const { id: unitId } = await fixture.addRecord('unit', { label: name });
      await fixture.addRecord('contact', { unitId, name, role: 'owner' });
      await addSweep({ unitId });
    }
    const names = (await listProposals(session)).map(({ draft }) => draft.recipient!.name);
    expect(names.sort()).toEqual(['Albers', 'Behr']);
  });

  describe('of a block with a manager and two flat owners', () => {
    const listRecipientNames = async () =>
      (await listProposals(session)).map(({ draft }) => draft.recipient!.name).sort();
    const updateManager = (changes: object) =>
      session.store.write((writer) => writer.updateRecord('contact', fixture.contactId, changes));

    beforeEach(async () => {
      await updateManager({ role: 'manager' });
      for (const [name, role] of [
        ['Albers', 'owner'],
        ['Behr', 'owner'],
        ['Claus', 'tenant'],
      ] as const) {
        const { id: unitId } = await fixture.addRecord('unit', { label: name });
        await fixture.addRecord('contact', { unitId, name, role });
        await addSweep({ unitId });
      }
    });

    test('bills each owner for their flat, and the manager for the rest', async () => {
      expect(await listRecipientNames()).toEqual(['Albers', 'Behr', 'Erika Müller']);
    });

    test('bills the marked recipient for all flats', async () => {
      await updateManager({ isInvoiceRecipient: true });
      expect(await listRecipientNames()).toEqual(['Erika Müller']);
    });

    test.each([
      ['free text', {}],
      ['an item that names no work', { task: 'sweep' }],
    ])("keeps the other flats' work after one owner's invoice with %s", async (_items, item) => {
      const { draft } = (await listProposals(session)).find(
        (proposal) => proposal.draft.recipient!.name === 'Albers',
      )!;
      await issueDraft(session, { ...draft, items: [{ ...buildItems('10.00')[0], ...item }] });
      expect(await listRecipientNames()).toEqual(['Behr', 'Erika Müller']);
    });
  });

  test('omits waived work until the waiver is voided', async () => {
    await addSweep();
    await waiveWork(session, await listProposals(session));
    expect(await listProposals(session)).toEqual([]);

    const [{ waiver }] = await listWaivers(session.store.db, 10);
    await voidWaiver(session, waiver.id);
    expect(await listProposals(session)).toHaveLength(1);
  });
});

describe('a run', () => {
  test('issues a transfer invoice at the gross price, with greeting and labour share', async () => {
    await addSweep();
    await runBilling();
    const [invoice] = await listRows('invoice');
    expect(invoice).toMatchObject({ total: '40.00', paidCash: false, dueOn: '2027-01-18' });
    expect(await fixture.readPage(invoice.id)).toMatch(
      /Guten Tag Erika Müller,.*enthält 40,00 € Arbeits-/s,
    );
  });

  test('issues an edited draft in place of the proposal', async () => {
    await addSweep();
    await saveDraft({ items: buildItems('100.00') });
    await runBilling();
    expect(await listRows('invoice')).toMatchObject([{ status: 'issued', total: '119.00' }]);
    expect(await listProposals(session)).toEqual([]);
  });

  test('skips a draft that changed after it was confirmed', async () => {
    await addSweep();
    const draft = await saveDraft({});
    await storeBillingRun(session);
    await writeAndRender(session, (transaction) =>
      saveInvoiceDraft(transaction, { ...draft, paidCash: true }),
    );
    await finishRun(session, 'invoices');
    expect(await listRows('invoice')).toMatchObject([{ status: 'draft' }]);
  });

  test('skips work that was billed after it was confirmed, without a gap in the numbers', async () => {
    await addVisits(3);
    const proposals = await storeBillingRun(session);
    await issueDraft(session, { ...proposals[1].draft, items: buildItems('10.00') });
    await finishRun(session, 'invoices');
    expect((await listRows('invoice')).map(({ number }) => number).sort()).toEqual([
      'U12-2-00001',
      'U12-2-00002',
      'U12-2-00003',
    ]);
    expect(await getCounts()).toMatchObject({ toPrint: 2, skipped: 1 });
  });

  test.each([1, 2, 3, 4, 6])(
    'that is killed in transaction %i issues and mails each invoice once',
    async (failingNumber) => {
      await addVisits(12, (number) => ({ email: `kunde${Math.max(number, 2)}@example.com` }));
      await storeBillingRun(session);
      let transactionNumber = 0;
      const write = (work) =>
        session.store.write(async (writer) => {
          const result = await work(writer);
          if (++transactionNumber === failingNumber) throw new Error('Killed');
          return result;
        });
      await expect(
        advanceRun({ ...session, store: { ...session.store, write } }, 'invoices'),
      ).rejects.toThrow('Killed');

      await finishRun(session, 'invoices');

      const invoiceIds = (await listRows('invoice')).map(({ id }) => id);
      const attachments = (await listRows('email')).flatMap((email) => email.attachments);
      const mailedIds = attachments
        .filter(({ entity }) => entity === 'invoice')
        .map(({ recordId }) => recordId);
      expect(invoiceIds).toHaveLength(12);
      expect(mailedIds.sort()).toEqual(invoiceIds.sort());
    },
  );

  test("keeps direct debits out of a summary's amount to transfer", async () => {
    const email = 'verwaltung@example.com';
    await session.store.write((writer) =>
      writer.updateRecord('contact', fixture.contactId, { email }),
    );
    await fixture.createSignedForm('sepaMandate', { iban: 'DE02120300000000202051' });
    await addSweep();
    await addVisits(2, () => ({ email }));
    await runBilling();
    const [{ attachments }] = await listRows('email');
    expect(String(await fixture.readPdfBytes('document', attachments[0].recordId))).toMatch(
      /Zu überweisen<\/dt>\s*<dd>80,00\s€/,
    );
  });

  test.each([
    ['number', 21, 1000, [20, 3]],
    ['size', 5, 3 * MEBIBYTE, [4, 3]],
  ])(
    'splits a collective e-mail by the %s of its attachments',
    async (_limit, visitCount, byteCount, lengths) => {
      await addVisits(visitCount, () => ({ email: 'verwaltung@example.com' }));
      jest
        .spyOn(session.platform.printer, 'renderPdf')
        .mockImplementation(async (html) => Buffer.alloc(byteCount, html));
      await runBilling();
      expect((await listRows('email')).map(({ attachments }) => attachments.length)).toEqual(
        lengths,
      );
    },
  );
});

describe('the print job', () => {
  beforeEach(async () => {
    await addVisits(4, (number) => ({ email: number === 1 ? 'kunde@example.com' : null }));
    await runBilling();
  });

  const listGreetedNames = (html: string) => html.match(/(?<=Guten Tag )Kunde \d/g);

  test('has the invoices without an address, separated by blank pages', async () => {
    const [html] = await printLetters();
    expect(html.split('blank-page').map(listGreetedNames)).toEqual([
      ['Kunde 2'],
      ['Kunde 3'],
      ['Kunde 4'],
    ]);
  });

  test('holds the logo once', async () => {
    await updateFirm(session, {
      logoUri: await session.files.saveFile(Buffer.from('logo'), 'png'),
    });
    const [html] = await printLetters();
    expect(html.match(/data:image\/png/g)).toHaveLength(1);
  });

  test('omits an invoice that was cancelled since', async () => {
    await cancelIssuedInvoice(
      (await listRows('invoice')).find(({ recipient }) => recipient.name === 'Kunde 3')!.id,
    );
    expect((await printLetters()).map(listGreetedNames)).toEqual([['Kunde 2', 'Kunde 4']]);
  });

  test('is repeated only on request', async () => {
    await printLetters();
    expect(await printLetters()).toEqual([]);
    expect(await printLetters(reprintRunLetters)).toHaveLength(1);
  });

  test('keeps its letters when the next run starts', async () => {
    await addSweep();
    await runBilling();
    expect(await getCounts()).toMatchObject({ toPrint: 4 });
  });
});

describe('credits', () => {
  test('list an overpayment until it is refunded', async () => {
    const { id } = await fixture.issueSignedInvoice({ paidCash: false });
    await payAmount(id, '30.00');
    expect(await listCredits(session.store.db)).toMatchObject([
      { amount: '1.44', isCancelled: false },
    ]);

    await payAmount(id, '-1.44');
    expect(await listCredits(session.store.db)).toEqual([]);
  });

  test('omit a paid invoice that version 1.0 cancelled', async () => {
    const values = { taxRate: '0', status: 'issued', issuedOn: SWEEP_DAY } as const;
    const original = await fixture.addRecord('invoice', {
      ...values,
      number: 'U1-1-00001',
      items: buildItems('10.00'),
      total: '10.00',
    });
    await fixture.addRecord('payment', buildAttestedPayment(original));
    await fixture.addRecord('invoice', {
      ...values,
      number: 'U1-1-00002',
      items: buildItems('-10.00'),
      total: '-10.00',
      cancelsInvoiceId: original.id,
    });
    expect(await listCredits(session.store.db)).toEqual([]);
  });

  test('list a cancelled invoice only if it was paid', async () => {
    const paid = await fixture.issueSignedInvoice();
    const unpaid = await fixture.issueSignedInvoice({ paidCash: false });
    for (const { id } of [paid, unpaid]) await cancelIssuedInvoice(id);
    expect(await listCredits(session.store.db)).toMatchObject([
      { amount: '28.56', isCancelled: true, invoice: { id: paid.id } },
    ]);
  });
});
