import { randomUUID } from 'node:crypto';
import { ENTITY_NAMES, type EntityName } from '../../src/domain/entities/registry';
import { PROTOCOL_VERSION } from '../../src/domain/sync/protocol';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  insertServerRecords,
  insertTestHouse,
  listPulledRecords,
  pullPage,
  pushOperation,
  sendPush,
} from '../../test/support/syncRequests';
import { createTestDistrict, type TestAccount } from '../../test/support/testAccounts';
import { buildTestDecree, buildTestRow } from '../../test/support/testDecrees';
import {
  buildTestHouse,
  buildTestNotice,
  buildTestPath,
  TEST_ANALYZER,
  toRecordBatch,
  type TestHouse,
} from '../../test/support/testRecords';
import { startTestServer, type TestServer } from '../../test/support/testServer';

const ROLES = ['master', 'employee', 'colleague', 'foreignMaster'] as const;
type Role = (typeof ROLES)[number];

// What each of ROLES may do with a record of the employee's property: Read, Create, Update, Delete.
const ACCESS: Record<EntityName, { rights: string[]; edit: Record<string, unknown> }> = {
  district: { rights: ['RU', 'R', 'R', ''], edit: { phone: '1' } },
  user: { rights: ['R', 'R', 'R', ''], edit: { role: 'master' } },
  workingTime: { rights: ['RCUD', 'R', 'R', ''], edit: { breakMinutes: 60 } },
  // The foreign master's new price item lies in their own district.
  priceItem: { rights: ['RCUD', 'R', 'R', 'C'], edit: { text: 'x' } },
  feeRate: { rights: ['RCUD', 'R', 'R', 'C'], edit: { rate: '2' } },
  acceptanceForm: { rights: ['RCUD', 'R', 'R', 'C'], edit: { text: 'x' } },
  analyzer: { rights: ['RCUD', 'R', 'R', 'C'], edit: { label: 'x' } },
  catalogueEntry: { rights: ['RCUD', 'R', 'R', 'C'], edit: { text: 'x' } },
  quarterlyCheck: { rights: ['RC', '', '', ''], edit: { date: '2026-03-03' } },
  registerClosing: { rights: ['RC', '', '', ''], edit: { houseCount: 2 } },
  property: { rights: ['RCUD', 'RCUD', '', ''], edit: { notes: 'x' } },
  unit: { rights: ['RCUD', 'RCUD', '', ''], edit: { notes: 'x' } },
  contact: { rights: ['RCUD', 'RCUD', '', ''], edit: { phone: '1' } },
  appointment: { rights: ['RCUD', 'RCUD', '', ''], edit: { notes: 'x' } },
  notice: { rights: ['RC', 'RC', '', ''], edit: { channel: 'email' } },
  noticeReply: { rights: ['R', 'R', '', ''], edit: { text: 'x' } },
  installation: { rights: ['RCUD', 'RCUD', '', ''], edit: { notes: 'x' } },
  measurement: { rights: ['RCUD', 'RCUD', '', ''], edit: { notes: 'x' } },
  defect: { rights: ['RCUD', 'RCUD', '', ''], edit: { text: 'x' } },
  photo: { rights: ['RCUD', 'RCUD', '', ''], edit: { area: 'chimney' } },
  roofSketch: { rights: ['RCUD', 'RCUD', '', ''], edit: { paths: [buildTestPath('a')] } },
  detector: { rights: ['RCUD', 'RCUD', '', ''], edit: { room: 'x' } },
  detectorLog: { rights: ['RCUD', 'RCUD', '', ''], edit: { notes: 'x' } },
  energyLawCheck: { rights: ['RCUD', 'RCUD', '', ''], edit: { reason: 'x' } },
  statutoryCheck: { rights: ['RC', 'RC', '', ''], edit: { notes: 'x' } },
  signature: { rights: ['RC', 'RC', '', ''], edit: { signerName: 'x' } },
  visit: { rights: ['RCUD', 'RCUD', '', ''], edit: { notes: 'x' } },
  workEntry: { rights: ['RC', 'RC', '', ''], edit: { task: 'sweep' } },
  decree: { rights: ['RC', 'R', '', ''], edit: { objectNo: 'x' } },
  outsideProof: { rights: ['RC', 'R', '', ''], edit: { firmName: 'x' } },
  invoice: { rights: ['RCUD', 'RCUD', '', ''], edit: { notes: 'x' } },
  payment: { rights: ['RC', 'RC', '', ''], edit: { amount: '1.00' } },
  reminder: { rights: ['RC', 'R', '', ''], edit: { amount: '1.00' } },
  workWaiver: { rights: ['RC', 'R', '', ''], edit: { workEntryIds: [] } },
  mandateRevocation: { rights: ['RC', 'RC', '', ''], edit: { date: '2026-03-03' } },
  debitBatch: { rights: ['RC', '', '', ''], edit: { firmName: 'x' } },
  debitCollection: { rights: ['RC', 'R', '', ''], edit: { amount: '1.00' } },
  bankBooking: { rights: ['RC', '', '', ''], edit: { amount: '1.00' } },
  debtor: { rights: ['RC', '', '', ''], edit: { accountNo: 10_001 } },
  formDoc: { rights: ['RCUD', 'RCUD', '', ''], edit: { template: 'standardForm' } },
  document: { rights: ['RCUD', 'RCUD', '', ''], edit: { title: 'x' } },
  email: { rights: ['RCU', 'RCU', '', ''], edit: { withdrawalReason: 'byUser' } },
  enforcementStep: { rights: ['RC', 'RC', '', ''], edit: { channel: 'email' } },
  reviewFlag: { rights: ['RU', '', '', ''], edit: { reviewedAt: '2026-03-02T08:00:00Z' } },
};

let server: TestServer;
let districtId: string;
let accounts: Record<Role, TestAccount>;

beforeAll(async () => {
  server = await startTestServer();
  const district = await createTestDistrict(server);
  districtId = district.districtId;
  accounts = { ...district, foreignMaster: (await createTestDistrict(server)).master };
});
afterAll(() => server.stop());

const pushAs = (role: Role, operation: object) => pushOperation(server, accounts[role], operation);

function buildBankingRecords({ property, invoice, formDoc }: TestHouse, userId: string) {
  const origin = { userId, createdAt: '2026-03-02T08:00:00Z' };
  const movement = { date: '2026-03-02', amount: '11.90' };
  const mandate = { propertyId: property.id, mandateId: formDoc.id };
  const debitBatch = {
    id: randomUUID(),
    ...origin,
    firmName: 'Nord',
    iban: 'DE1',
    creditorId: 'DE2',
  };
  return {
    mandateRevocation: { id: randomUUID(), ...mandate, date: movement.date, userId },
    debitBatch,
    debitCollection: {
      id: randomUUID(),
      ...mandate,
      ...movement,
      batchId: debitBatch.id,
      invoiceId: invoice.id,
      invoiceNumber: 'R-1',
      mandateReference: 'M-1',
      sequenceType: 'FRST',
      createdAt: origin.createdAt,
    },
    bankBooking: {
      id: randomUUID(),
      ...origin,
      ...movement,
      name: 'Anna Albers',
      iban: '',
      text: 'R-1',
    },
    debtor: { id: randomUUID(), propertyId: property.id, name: 'Anna Albers', accountNo: 10_000 },
  };
}

async function insertRecord(entity: EntityName): Promise<{ id: string }> {
  const { assignedPropertyIds, ...user } = accounts.employee.user;
  if (entity === 'user') return user;
  const house = buildTestHouse(user.id);
  const { property, installation, detector } = house;
  const bankingRecords = buildBankingRecords(house, user.id);
  const { notice, noticeReply } = buildTestNotice(house);
  const record = {
    ...house,
    notice,
    noticeReply,
    ...bankingRecords,
    district: { id: districtId, name: 'Nord' },
    payment: {
      id: randomUUID(),
      propertyId: property.id,
      invoiceId: house.invoice.id,
      invoiceNumber: 'R-1',
      amount: '11.90',
      date: '2026-03-02',
      method: 'transfer',
    },
    workingTime: { id: randomUUID(), userId: user.id },
    reminder: {
      id: randomUUID(),
      propertyId: property.id,
      invoiceId: house.invoice.id,
      stage: 'courtesy',
      date: '2026-03-02',
      amount: '11.90',
      userId: accounts.master.user.id,
      createdAt: '2026-03-02T08:00:00Z',
    },
    workWaiver: {
      id: randomUUID(),
      propertyId: property.id,
      workEntryIds: [house.workEntry.id],
      userId: accounts.master.user.id,
      createdAt: '2026-03-02T08:00:00Z',
    },
    decree: buildTestDecree(property.id, [buildTestRow([installation.id])]),
    outsideProof: {
      id: randomUUID(),
      propertyId: property.id,
      firmName: 'Ruß & Söhne',
      date: '2026-03-02',
      receivedOn: '2026-03-02',
      createdAt: '2026-03-02T08:00:00Z',
    },
    priceItem: { id: randomUUID(), text: 'Kehren', unitPrice: '10' },
    feeRate: { id: randomUUID(), rowNo: 'AW', validFrom: '2027-01-01', rate: '1.45' },
    acceptanceForm: { id: randomUUID(), title: 'Endabnahme', text: 'Tauglich.' },
    statutoryCheck: {
      id: randomUUID(),
      propertyId: property.id,
      kind: 'survey',
      date: '2026-03-02',
      userId: user.id,
      inspectorName: user.name,
      inspectorPosition: 'deputy',
      createdAt: '2026-03-02T08:00:00Z',
    },
    analyzer: { id: randomUUID(), ...TEST_ANALYZER },
    catalogueEntry: { id: randomUUID(), text: 'Riss', area: 'chimney', severity: 'minor' },
    quarterlyCheck: {
      id: randomUUID(),
      userId: accounts.master.user.id,
      date: '2026-03-02',
      createdAt: '2026-03-02T08:00:00Z',
    },
    registerClosing: {
      id: randomUUID(),
      year: 2024,
      date: '2025-01-20',
      userId: accounts.master.user.id,
      houseCount: 1,
      snapshotUri: `${'0'.repeat(64)}.zip`,
      createdAt: '2025-01-20T08:00:00Z',
    },
    enforcementStep: {
      id: randomUUID(),
      propertyId: property.id,
      matterType: 'defect',
      sourceId: house.defect.id,
      stage: 'notified',
      date: '2026-03-02',
      channel: 'post',
      userId: user.id,
    },
    reviewFlag: {
      id: randomUUID(),
      propertyId: property.id,
      userId: user.id,
      entity: 'installation',
      recordId: installation.id,
      reason: 'deleted',
      createdAt: '2026-03-02T08:00:00Z',
    },
  }[entity];
  if (entity !== 'district') {
    const batch = toRecordBatch({ property, installation, detector, [entity]: record });
    if ('invoiceId' in record)
      batch.invoice = [{ ...house.invoice, number: 'R-1', status: 'issued' }];
    if (entity === 'mandateRevocation' || entity === 'debitCollection') {
      batch.formDoc = [house.formDoc];
      batch.invoice = [house.invoice];
      batch.debitBatch = [bankingRecords.debitBatch];
    }
    if (entity === 'notice' || entity === 'noticeReply') {
      Object.assign(batch, { appointment: [house.appointment], notice: [notice] });
    }
    await insertServerRecords(server, districtId, batch);
  }
  return record;
}

async function probeRights(role: Role, entity: EntityName): Promise<string> {
  const { since } = await pullPage(server, accounts[role], '2999-01-01T00:00:00Z');
  const record = await insertRecord(entity);
  const isNew = entity !== 'district' && entity !== 'user';
  const page = await pullPage(server, accounts[role], isNew ? since : undefined);
  const isRead = listPulledRecords(page, entity).some(({ id }) => id === record.id);
  const ops = [
    buildCreate(entity, { ...record, id: entity === 'user' ? 'U999999' : randomUUID() }),
    buildUpdate(entity, record.id, ACCESS[entity].edit),
    buildDelete(entity, record.id),
  ];
  const body = { ops, protocolVersion: PROTOCOL_VERSION };
  const { results } = (await sendPush(server, accounts[role], body)).json();
  const writeRights = [...'CUD'].filter((_, index) => results[index].status !== 'refused');
  return (isRead ? 'R' : '') + writeRights.join('');
}

test.each(ENTITY_NAMES)('each role has exactly its rights to a %s', async (entity) => {
  const rights: string[] = [];
  for (const role of ROLES) rights.push(await probeRights(role, entity));
  expect(rights).toEqual(ACCESS[entity].rights);
});

describe.each(['colleague', 'foreignMaster'] as const)('a %s', (role) => {
  let own: TestHouse;
  let other: TestHouse;

  beforeEach(async () => {
    own = await insertTestHouse(server, accounts[role]);
    other = await insertTestHouse(server, accounts.employee);
  });

  test.each(['contact', 'appointment'] as const)(
    "cannot move their %s to another's property",
    async (entity) => {
      const operation = buildUpdate(entity, own[entity].id, { propertyId: other.property.id });
      expect((await pushAs(role, operation)).message).toBe('Not assigned to you');
    },
  );

  test("cannot point their measurement at another's installation", async () => {
    const payload = { installationId: other.installation.id };
    const result = await pushAs(role, buildUpdate('measurement', own.measurement.id, payload));
    expect(result.status).toBe('refused');
  });

  test("cannot take over another's record by reusing its id", async () => {
    const operation = buildCreate('contact', { ...own.contact, id: other.contact.id });
    expect((await pushAs(role, operation)).code).toBe('notAssigned');
  });

  test.each(['contact', 'property'] as const)(
    'cannot reuse the id of a deleted %s',
    async (entity) => {
      await pushAs('employee', buildDelete(entity, other[entity].id));
      const operation = buildCreate(entity, { ...own[entity], id: other[entity].id });
      expect((await pushAs(role, operation)).code).toBe('notAssigned');
    },
  );

  test('gets no record in the response to a refused operation', async () => {
    const ops = [buildDelete('property', other.property.id)];
    const { changes, removed } = (await sendPush(server, accounts[role], { ops })).json();
    expect({ changes, removed }).toEqual({
      changes: {},
      removed: { property: [other.property.id] },
    });
  });
});

describe('an employee', () => {
  let house: TestHouse;

  beforeAll(async () => {
    house = await insertTestHouse(server, accounts.employee);
  });

  test.each([
    ['property', () => ({ assignedUserId: accounts.colleague.user.id })],
    ['appointment', () => ({ userId: accounts.master.user.id })],
    ['installation', () => ({ intervalOverrides: [{ task: 'sweep', months: 60 }] })],
  ] as const)("cannot set the master's field of a %s", async (entity, buildPayload) => {
    const result = await pushAs('employee', buildUpdate(entity, house[entity].id, buildPayload()));
    expect(result.code).toBe('forbidden');
  });

  test('cannot publish a document to the whole district', async () => {
    const { propertyId, ...document } = { ...house.document, id: randomUUID() };
    expect((await pushAs('employee', buildCreate('document', document))).code).toBe('forbidden');
  });

  test("cannot turn a customer's document into a district document", async () => {
    const operation = buildUpdate('document', house.document.id, { propertyId: null });
    expect((await pushAs('employee', operation)).code).toBe('invalidReference');
  });

  test("receives the master's district document", async () => {
    const document = { ...house.document, id: randomUUID(), propertyId: null };
    await pushAs('master', buildCreate('document', document));
    const page = await pullPage(server, accounts.colleague);
    expect(listPulledRecords(page, 'document').map(({ id }) => id)).toContain(document.id);
  });
});

test('a master cannot assign a property to a user of another district', async () => {
  const { property } = await insertTestHouse(server, accounts.employee);
  const payload = { assignedUserId: accounts.foreignMaster.user.id };
  expect((await pushAs('master', buildUpdate('property', property.id, payload))).status).toBe(
    'refused',
  );
});

test.each([
  ['POST', '/sync/push'],
  ['GET', '/sync/pull'],
  ['POST', '/sync/compare'],
  ['GET', '/files/photo/id/key'],
  ['PUT', '/files/photo/id/key'],
] as const)('%s %s requires a token', async (method, url) => {
  expect((await server.app.inject({ method, url })).statusCode).toBe(401);
});
