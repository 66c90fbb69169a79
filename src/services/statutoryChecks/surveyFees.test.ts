import { issueReplacement, writeAndRender } from '../../../test/support/invoiceSteps';
import { setUpSurveyFixture } from '../../../test/support/surveyFixture';
import { FIRST_DAY } from '../../../test/support/visitFixture';
import { listCurrentDecrees } from '../../domain/decrees/decreeHistory';
import { planDocuments } from '../../domain/statutoryChecks/documentPlan';
import { voidDecree } from '../decrees/decrees';
import { saveFeeRate } from '../fees/feeRates';
import { cancelInvoice } from '../invoices/cancelInvoice';
import { proposeInvoice } from '../invoices/proposeInvoice';
import { loadCheckFile } from './loadCheckFile';

const { fixture, recordTestCheck, issueDocuments, listInvoices, addStoveHouse } =
  setUpSurveyFixture();

describe('the survey fees of a house with 9 m of flue and one stove', () => {
  beforeEach(addStoveHouse);

  test('are 36.7 AW, or 51.38 € net', async () => {
    await issueDocuments(await recordTestCheck());

    const [{ items, net }] = await listInvoices();
    expect(items.map(({ qty }) => qty)).toEqual(['10', '11.7', '9', '6']);
    expect(net).toBe('51.38');
  });

  test.each([
    [FIRST_DAY, '55.05'],
    ['2027-01-09', '51.38'],
  ])('with a fee unit of 1.50 € from %s are %s €, though billed later', async (validFrom, net) => {
    const check = await recordTestCheck();
    await saveFeeRate(fixture.house.session, { rowNo: 'AW', rate: '1.50', validFrom });
    fixture.house.advanceDays(5);

    await issueDocuments(check);

    expect(await listInvoices()).toMatchObject([{ net }]);
  });

  test('count 3 m of a further flue outside the building', async () => {
    await fixture.house.addRecord('installation', {
      kind: 'chimney',
      length_m: 8,
      isExterior: true,
    });

    await issueDocuments(await recordTestCheck());

    expect((await listInvoices())[0].items.map(({ qty }) => qty)).toEqual([
      '10',
      '11.7',
      '12',
      '6',
    ]);
  });

  test.each([
    [{}, 1],
    [{ '2.3.1': 15 }, 0],
  ])(
    'with the chosen quantities %j name %i chimney without a length',
    async (quantities, count) => {
      await fixture.house.addRecord('installation', { kind: 'chimney' });
      const { id } = await recordTestCheck();
      const file = (await loadCheckFile(fixture.house.session.store.db, id, FIRST_DAY))!;

      const { fee } = planDocuments(file, file.owners[0], 'master', { quantities });

      expect(fee).toMatchObject({ unmeasuredChimneyCount: count });
    },
  );

  test('are not due for the replacement of a voided decree', async () => {
    const check = await recordTestCheck();
    await issueDocuments(check);
    await voidDecree(fixture.house.session, (await fixture.house.listRecords('decree'))[0]);

    await issueDocuments(check);

    expect(listCurrentDecrees(await fixture.house.listRecords('decree'))).toHaveLength(1);
    expect(await listInvoices()).toHaveLength(1);
  });

  test('omit an energy-law check that the same day’s acceptance has recorded', async () => {
    await fixture.house.addRecord('energyLawCheck', {
      item: 'noWorsening',
      status: 'met',
      checkedOn: FIRST_DAY,
    });
    await recordTestCheck({ kind: 'acceptance' });

    await issueDocuments(await recordTestCheck());

    expect(await listInvoices()).toMatchObject([{ net: '51.38' }]);
  });

  test('take a surcharge on the survey’s rows, and not on the decree', async () => {
    await issueDocuments(await recordTestCheck(), { house: { quantities: { '2.7.2': 1 } } });

    expect((await listInvoices())[0].items.at(-1)).toMatchObject({ qty: '26.7' });
  });

  test('are not proposed with the visit’s free work', async () => {
    await fixture.house.session.store.write(async (writer) => {
      for (const task of ['sweep', 'survey']) {
        await writer.createRecord('priceItem', { text: task, task, unitPrice: '20.00' });
      }
    });
    await recordTestCheck();
    const { appointmentId, propertyId } = await fixture.house.makeVisit(['sweep', 'survey']);
    const { store, user } = fixture.house.session;

    const origin = { districtId: user.districtId, propertyId, appointmentId, today: FIRST_DAY };

    expect((await proposeInvoice(store.db, origin)).items).toMatchObject([{ task: 'sweep' }]);
  });

  test('cannot be readdressed to the operator', async () => {
    await issueDocuments(await recordTestCheck());
    const [{ id, recipient }] = await listInvoices();

    const result = issueReplacement(fixture.house.session, id, {
      recipient: { ...recipient, contactId: null, name: 'Erika Müller' },
    });

    await expect(result).rejects.toMatchObject({ code: 'feeRecipientNotOwner' });
  });

  test('stay billed after a correction of the invoice', async () => {
    const check = await recordTestCheck();
    await issueDocuments(check);

    await issueReplacement(fixture.house.session, (await listInvoices())[0].id);

    expect(await issueDocuments(check)).toEqual([]);
  });

  test('are due again after a cancellation', async () => {
    const check = await recordTestCheck();
    await issueDocuments(check);
    const [{ id }] = await listInvoices();
    await writeAndRender(fixture.house.session, (transaction) => cancelInvoice(transaction, id));

    await issueDocuments(check);

    expect((await listInvoices()).map(({ net }) => net)).toEqual(['51.38', '-51.38', '51.38']);
  });
});
