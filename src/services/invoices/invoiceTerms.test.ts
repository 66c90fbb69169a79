import {
  buildItems,
  createInvoiceFixture,
  issueDraft,
  issueReplacement,
  writeAndRender,
  type InvoiceFixture,
} from '../../../test/support/invoiceSteps';
import { updateFirm } from '../firm/firmSettings';
import { saveInvoiceDraft } from './invoiceDrafts';

let fixture: InvoiceFixture;
beforeEach(async () => {
  fixture = await createInvoiceFixture();
});

async function switchStatusOnJanuary8(smallBusiness: boolean) {
  fixture.setToday('2027-01-08');
  await updateFirm(fixture.session, { smallBusiness });
}

describe("a small business's draft, issued after the status has ended,", () => {
  async function issueWithServiceDate(serviceDate: string) {
    await updateFirm(fixture.session, { smallBusiness: true, taxStatusStart: null });
    const input = await fixture.buildDraft({ serviceDate });
    const draft = await writeAndRender(fixture.session, (transaction) =>
      saveInvoiceDraft(transaction, input),
    );
    await switchStatusOnJanuary8(false);
    return issueDraft(fixture.session, draft);
  }

  test('names the exemption for work before the change', async () => {
    const invoice = await issueWithServiceDate('2027-01-07');
    expect(invoice.total).toBe('24.00');
    expect(await fixture.readPage(invoice.id)).toContain('§ 19 UStG');
  });

  test('has the default rate for work since the change', async () => {
    expect(await issueWithServiceDate('2027-01-08')).toMatchObject({
      taxRate: '0.19',
      total: '28.56',
    });
  });
});

test('a correction keeps 19 % after the firm has become a small business', async () => {
  const { id } = await fixture.issueSignedInvoice();
  await switchStatusOnJanuary8(true);
  const replacement = await issueReplacement(fixture.session, id);
  expect(await fixture.readPage(replacement.id)).toContain('Umsatzsteuer 19 %');
});

test('0 % VAT needs a note unless the firm is a small business', async () => {
  await expect(fixture.issueSignedInvoice({ taxRate: '0' })).rejects.toMatchObject({
    code: 'taxExemptionNoteMissing',
  });
  expect(await fixture.issueSignedInvoice({ taxRate: '0', notes: '§ 13b UStG' })).toMatchObject({
    total: '24.00',
  });
});

test.each(['0.00', '-5.00'])('a net of %s is refused', async (unitPrice) => {
  await expect(fixture.issueSignedInvoice({ items: buildItems(unitPrice) })).rejects.toMatchObject({
    code: 'invoiceTotalNotPositive',
  });
});

test('a cash invoice is refused once the master has switched cash off', async () => {
  await updateFirm(fixture.session, { acceptsCash: false });
  await expect(fixture.issueSignedInvoice({ paidCash: true })).rejects.toMatchObject({
    code: 'cashNotAccepted',
  });
});

test('the printed amounts of 0.25 and 0.75 × 58.50 add up to the net', async () => {
  const items = ['0.25', '0.75'].map((qty) => ({ text: 'Beratung', qty, unitPrice: '58.50' }));
  const invoice = await fixture.issueSignedInvoice({ items });
  expect(await fixture.readPage(invoice.id)).toMatch(/14,63 €.*43,87 €.*Nettobetrag.*58,50 €/s);
  expect(invoice.total).toBe('69.62');
});
