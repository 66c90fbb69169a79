import { createDocumentFixture, ITEMS } from '../../../test/support/documentFixture';
import { deriveRecordId } from '../../domain/entities/recordId';
import { listEffectiveRecords } from '../../domain/entities/voids';
import { listPropertyRecords } from '../queries/records';
import { enqueueOperations } from '../sync/operationQueue';
import { convertPaidInvoices } from './payments';

/** Converts a queue of version 1.0 that changes `paidOn` from the first of `dates` to each next one. */
async function convertPaymentDates(dates: (string | null)[]) {
  const { session, propertyId, addRecord } = await createDocumentFixture();
  const { id } = await addRecord('invoice', {
    status: 'issued',
    number: 'U12-2-00001',
    items: ITEMS,
    taxRate: '0.19',
    total: '28.56',
  });
  await session.store.write(async ({ db }) => {
    const context = { ...session.platform, db };
    await db.deleteFrom('syncOp').execute();
    await db
      .updateTable('invoice')
      .set({ paidOn: dates.at(-1) })
      .execute();
    await enqueueOperations(
      context,
      dates.slice(1).map((paidOn, index) => ({
        entity: 'invoice',
        recordId: id,
        op: 'upsert',
        isCreate: false,
        baseVersion: 1,
        payload: { paidOn },
        earlierValues: { paidOn: dates[index] },
        values: { propertyId },
        fileKeys: [],
      })),
    );
    await convertPaidInvoices(context);
  });
  return {
    invoiceId: id,
    payments: await listPropertyRecords(session.store.db, 'payment', propertyId),
  };
}

describe.each([
  [[null, '2027-01-05'], ['2027-01-05']],
  [['2027-01-05', null], []],
  [[null, '2027-01-05', null], []],
  [['2027-01-05', null, '2027-01-07'], ['2027-01-07']],
])('the queued payment dates %j', (dates, expectedDates) => {
  test(`leave the payments [${expectedDates}]`, async () => {
    const { payments } = await convertPaymentDates(dates);
    expect(listEffectiveRecords(payments).map(({ date }) => date)).toEqual(expectedDates);
  });

  test("queue a payment with the id of the server's migration", async () => {
    const { invoiceId, payments } = await convertPaymentDates(dates);
    expect(payments).toContainEqual(
      expect.objectContaining({ id: deriveRecordId(invoiceId, 'payment'), version: 0 }),
    );
  });
});
