import { randomUUID } from 'node:crypto';
import { toLocalDate } from '../../../src/domain/dates/calendarDate';
import { setUpSyncFixture } from '../../../test/support/syncFixture';
import { buildCreate, buildUpdate } from '../../../test/support/syncRequests';
import { logInTestAccount } from '../../../test/support/testAccounts';
import { markDatabaseRestored } from '../restore/markRestored';

const { fixture, pushAs, findOnServer } = setUpSyncFixture();

const AUTHORED_ENTITIES = ['invoice', 'payment', 'visit'] as const;

let issuedInvoiceId: string;
beforeEach(async () => {
  issuedInvoiceId = randomUUID();
  const changes = { id: issuedInvoiceId, status: 'issued', number: 'U2-1-00002' };
  await pushAs('employee', buildCreate('invoice', { ...fixture.house.invoice, ...changes }));
});

function buildColleaguesRecord(entity: (typeof AUTHORED_ENTITIES)[number]) {
  const { invoice, visit } = fixture.house;
  const payment = {
    propertyId: invoice.propertyId,
    invoiceId: issuedInvoiceId,
    invoiceNumber: 'U2-1-00002',
    amount: '10.00',
    date: toLocalDate(new Date()),
    method: 'cash',
  };
  return buildCreate(entity, {
    ...{ invoice, payment, visit }[entity],
    id: randomUUID(),
    userId: fixture.colleague.user.id,
  });
}

describe.each(AUTHORED_ENTITIES)("a new %s in a colleague's name", (entity) => {
  test('is refused from an employee', async () => {
    expect((await pushAs('employee', buildColleaguesRecord(entity))).code).toBe('forbidden');
  });

  test('is accepted from a master', async () => {
    expect((await pushAs('master', buildColleaguesRecord(entity))).status).toBe('applied');
  });
});

test("an employee cannot put a colleague's name on a stored visit", async () => {
  const payload = { userId: fixture.colleague.user.id };
  const result = await pushAs('employee', buildUpdate('visit', fixture.house.visit.id, payload));
  expect(result.code).toBe('forbidden');
});

describe("an invoice draft in a colleague's name", () => {
  async function editDraft(payload: Record<string, unknown>) {
    const creation = buildColleaguesRecord('invoice');
    await pushAs('master', creation);
    return pushAs('employee', buildUpdate('invoice', creation.recordId, payload));
  }

  test('can be edited by an employee', async () => {
    expect((await editDraft({ notes: 'Danke' })).status).toBe('applied');
  });

  test('cannot be issued in that name by an employee', async () => {
    expect((await editDraft({ status: 'issued', number: 'U2-1-00001' })).code).toBe('forbidden');
  });
});

// Last, because a restore raises the versions of all later records.
test.each(AUTHORED_ENTITIES)("an employee's device recovers a colleague's %s", async (entity) => {
  await markDatabaseRestored(fixture.server.context);
  const employee = await logInTestAccount(fixture.server, fixture.employee.user.email);
  const copy = { ...buildColleaguesRecord(entity), op: 'recover', baseVersion: 1 };
  await pushAs(employee, copy);
  expect((await findOnServer(entity, copy.recordId))!.userId).toBe(fixture.colleague.user.id);
});
