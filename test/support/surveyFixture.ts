import { saveSweepSignature } from '../../src/database/queries/sweepSignature';
import { listUnbilledChecks } from '../../src/database/queries/unbilledFees';
import { calculateTotals } from '../../src/domain/invoices/invoiceTotals';
import type { CheckDraft } from '../../src/domain/statutoryChecks/checkFindings';
import type { DocumentChoices } from '../../src/domain/statutoryChecks/documentPlan';
import { issueCheckDocuments } from '../../src/services/statutoryChecks/issueCheckDocuments';
import { recordCheck } from '../../src/services/statutoryChecks/recordCheck';
import { buildCheckDraft } from './checkFixture';
import { SIGNATURE } from './documentFixture';
import { writeAndRender } from './invoiceSteps';
import { createVisitFixture, FIRST_DAY, STOVE, type VisitFixture } from './visitFixture';

export const OWNER = { role: 'owner', name: 'Olga Eigner' } as const;

/** Gives each test an empty house, and a master with a stored signature. */
export function setUpSurveyFixture() {
  const fixture = {} as { house: VisitFixture };

  beforeEach(async () => {
    fixture.house = await createVisitFixture();
    await saveSweepSignature(fixture.house.session, SIGNATURE.svgPath);
  });
  afterEach(() => fixture.house.session.store.close());

  async function recordTestCheck(
    changes: Partial<CheckDraft> = {},
    appointmentId?: string,
    session = fixture.house.session,
  ) {
    const draft = await buildCheckDraft(session, fixture.house.propertyId, changes);
    return (await recordCheck(session, draft, appointmentId)).check;
  }

  function issueDocuments(
    { id }: { id: string },
    choices?: DocumentChoices,
    session = fixture.house.session,
  ) {
    return writeAndRender(session, (transaction) => issueCheckDocuments(transaction, id, choices));
  }

  /** In the order of their numbers. */
  async function listInvoices() {
    const invoices = await fixture.house.listRecords('invoice');
    return invoices
      .sort((first, second) => first.number.localeCompare(second.number))
      .map((invoice) => ({ ...invoice, net: calculateTotals(invoice.items, '0').net }));
  }

  const listUnbilledRows = () => listUnbilledChecks(fixture.house.session.store.db, FIRST_DAY);

  async function addEmployee(isDeputy: boolean) {
    const user = {
      ...fixture.house.session.user,
      id: 'U13',
      name: 'Lena Brodersen',
      role: 'employee',
    };
    await fixture.house.session.store.write((writer) =>
      writer.createRecord('user', { ...user, isDeputy }),
    );
    return { ...fixture.house.session, user };
  }

  /** An owner, 9 m of flue and one stove, whose id it returns. */
  async function addStoveHouse() {
    await fixture.house.addRecord('contact', OWNER);
    const { id: chimneyId } = await fixture.house.addRecord('installation', {
      kind: 'chimney',
      length_m: 9,
    });
    return fixture.house.addFireplace({ ...STOVE, chimneyId }, ['sweep']);
  }

  return {
    fixture,
    recordTestCheck,
    issueDocuments,
    listInvoices,
    listUnbilledRows,
    addStoveHouse,
    addEmployee,
  };
}
