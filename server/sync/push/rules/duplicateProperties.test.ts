import { randomUUID } from 'node:crypto';
import { setUpSyncFixture } from '../../../../test/support/syncFixture';
import {
  buildCreate,
  buildUpdate,
  listPulledRecords,
  pushOperations,
} from '../../../../test/support/syncRequests';

const { fixture, pushAs, pullAs } = setUpSyncFixture();

/** The colleague's copy of the employee's house at Lindenstraße 2. */
function buildProperty(changes: object) {
  const assignedUserId = fixture.colleague.user.id;
  const values = { ...fixture.house.property, id: randomUUID(), assignedUserId, customerNo: '' };
  return buildCreate('property', { ...values, ...changes });
}

async function listFlags() {
  return listPulledRecords(await pullAs('master'), 'reviewFlag');
}

test.each([{}, { street: 'linden str.' }, { city: 'HH' }, { postcode: '' }])(
  'a property at an existing address is accepted and flagged, with %j',
  async (changes) => {
    const operation = buildProperty(changes);
    expect((await pushAs('colleague', operation)).status).toBe('applied');
    expect(await listFlags()).toMatchObject([
      { recordId: operation.recordId, reason: 'duplicateAddress' },
    ]);
  },
);

test.each([{ houseNo: '2a' }, { postcode: '99999' }, { street: 'Lindenweg' }])(
  'a property with %j is not flagged',
  async (changes) => {
    await pushAs('colleague', buildProperty(changes));
    expect(await listFlags()).toEqual([]);
  },
);

test('an existing customer number is flagged in any letter case', async () => {
  await pushAs('colleague', buildProperty({ houseNo: '4', customerNo: 'K-17' }));
  await pushAs('colleague', buildProperty({ houseNo: '6', customerNo: 'k-17' }));
  expect(await listFlags()).toMatchObject([{ reason: 'duplicateCustomerNo' }]);
});

test('the second of two equal properties in one push is flagged', async () => {
  const operations = [buildProperty({ houseNo: '4' }), buildProperty({ houseNo: '4' })];
  await pushOperations(fixture.server, fixture.colleague, operations);
  expect(await listFlags()).toMatchObject([{ recordId: operations[1].recordId }]);
});

test('an address that is changed to an existing one is flagged', async () => {
  const operation = buildProperty({ houseNo: '4' });
  await pushAs('colleague', operation);
  await pushAs('colleague', buildUpdate('property', operation.recordId, { houseNo: '2' }));
  expect(await listFlags()).toMatchObject([{ reason: 'duplicateAddress' }]);
});

test('another edit of a duplicate adds no flag', async () => {
  await pushAs('colleague', buildProperty({}));
  await pushAs('employee', buildUpdate('property', fixture.house.property.id, { notes: 'Hund' }));
  expect(await listFlags()).toHaveLength(1);
});
