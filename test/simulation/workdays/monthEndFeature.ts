import assert from 'node:assert/strict';
import { listWaivers } from '../../../src/database/queries/billing';
import { findCancellation, loadBillingRecords } from '../../../src/database/queries/invoices';
import { getRecord } from '../../../src/database/queries/records';
import { groupItems } from '../../../src/domain/collections/groupItems';
import { listEffectiveRecords } from '../../../src/domain/entities/voids';
import { listUnbilledWork, listWorkEntryIds } from '../../../src/domain/invoices/billedWork';
import type { LetterRunKind } from '../../../src/domain/letterRuns/runItem';
import { listInvoicesInForce } from '../../../src/domain/payments/invoiceAccount';
import { voidWaiver, waiveWork } from '../../../src/services/billing/waivers';
import {
  finishRun,
  listProposals,
  omitSync,
  storeBillingRun,
  storeReminderRun,
} from '../../support/runSteps';
import type { TestDevice } from '../../support/testDevice';
import type { ActionContext, WorkdayFeature } from './feature';

const listRows = (
  { store }: TestDevice,
  table: 'invoice' | 'reminder' | 'workWaiver' | 'reviewFlag' | 'property',
) => store.db.selectFrom(table).selectAll().orderBy('id').execute();

/** Checks each new invoice and reminder against what the device knew when it issued them. */
async function advanceAndCheckRun(session: TestDevice, kind: LetterRunKind): Promise<void> {
  const { db } = session.store;
  const earlierRows = [
    ...(await listRows(session, 'invoice')),
    ...(await listRows(session, 'reminder')),
  ];
  const isNew = ({ id }: { id: string }) => !earlierRows.some((row) => row.id === id);
  await finishRun(omitSync(session), kind);

  const waivedIds = listEffectiveRecords(await listRows(session, 'workWaiver')).flatMap(
    ({ workEntryIds }) => workEntryIds,
  );
  for (const { number, items, paidCash } of (await listRows(session, 'invoice')).filter(isNew)) {
    assert.ok(!paidCash, `A run issued the cash invoice ${number}`);
    assert.ok(
      !listWorkEntryIds(items).some((id) => waivedIds.includes(id)),
      `Invoice ${number} bills waived work`,
    );
  }
  for (const { invoiceId } of listEffectiveRecords(await listRows(session, 'reminder')).filter(
    isNew,
  )) {
    const { number, paidOn } = await getRecord(db, 'invoice', invoiceId);
    assert.ok(
      !paidOn && !(await findCancellation(db, invoiceId)),
      `Invoice ${number} was reminded although it is paid or cancelled`,
    );
  }
}

/** A third of the runs stay stored, as after a killed app, until a later action resumes them. */
async function startRun({ session, random }: ActionContext, kind: LetterRunKind) {
  const { length } = await (kind === 'invoices' ? storeBillingRun : storeReminderRun)(session);
  const isInterrupted = length > 0 && random.getBoolean(1 / 3);
  if (!isInterrupted) await advanceAndCheckRun(session, kind);
  return length > 0 ? `${length} ${kind}, interrupted ${isInterrupted}` : null;
}

async function toggleWaiver({ session, propertyId }: ActionContext) {
  const waivers = (await listWaivers(session.store.db, 100)).filter(
    ({ property }) => property.id === propertyId,
  );
  for (const { waiver } of waivers) await voidWaiver(session, waiver.id);
  if (waivers.length > 0) return `voided ${waivers.length}`;
  const proposals = (await listProposals(session)).filter(
    ({ property }) => property.id === propertyId,
  );
  await waiveWork(session, proposals);
  return proposals.length > 0 ? `waived ${proposals.length}` : null;
}

/** The list's query loses no unbilled entry, and proposes none twice. */
async function checkProposals(master: TestDevice): Promise<void> {
  const firstDate = `${master.platform.clock.getNow().getFullYear() - 3}-01-01`;
  const listIds = (entries: { id: string; date: string }[]) =>
    entries
      .filter(({ date }) => date >= firstDate)
      .map(({ id }) => id)
      .sort();
  const unbilledWork = [];
  for (const { id } of await listRows(master, 'property')) {
    unbilledWork.push(...listUnbilledWork(await loadBillingRecords(master.store.db, id)));
  }
  const proposedWork = (await listProposals(master)).flatMap(({ entries }) => entries);
  assert.deepEqual(listIds(proposedWork), listIds(unbilledWork));
}

async function checkDoubleBillingIsFlagged(master: TestDevice): Promise<void> {
  const flaggedIds = (await listRows(master, 'reviewFlag'))
    .filter(({ reason }) => reason === 'billedTwice')
    .map(({ recordId }) => recordId);
  const billings = listInvoicesInForce(await listRows(master, 'invoice')).flatMap((invoice) =>
    [...new Set(listWorkEntryIds(invoice.items))].map((entryId) => ({ entryId, invoice })),
  );
  for (const [entryId, group] of groupItems(billings, (billing) => billing.entryId)) {
    assert.ok(
      group.length === 1 || group.some(({ invoice }) => flaggedIds.includes(invoice.id)),
      `workEntry ${entryId} is billed ${group.length} times without a flag`,
    );
  }
}

export function createMonthEndFeature(): WorkdayFeature {
  const defineMasterAction = (
    weight: number,
    perform: (context: ActionContext) => Promise<string | null>,
  ) => ({
    weight,
    perform: async (context: ActionContext) =>
      context.session.user.role === 'master' ? perform(context) : null,
  });
  return {
    actions: {
      runBilling: defineMasterAction(25, (context) => startRun(context, 'invoices')),
      runReminders: defineMasterAction(20, (context) => startRun(context, 'reminders')),
      toggleWaiver: defineMasterAction(8, toggleWaiver),
    },
    async checkFinalState({ master }) {
      await checkDoubleBillingIsFlagged(master);
      // The list is empty while a run has pending items.
      await master.store.db.deleteFrom('runItem').execute();
      await checkProposals(master);
    },
  };
}
