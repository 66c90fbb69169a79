import assert from 'node:assert';
import {
  listDecrees,
  listOutsideProofs,
  loadDecreeProposal,
} from '../../../src/database/queries/decrees';
import { getRecord, listPropertyRecords } from '../../../src/database/queries/records';
import { listUnits } from '../../../src/database/queries/units';
import { addDays } from '../../../src/domain/dates/calendarDate';
import {
  listCurrentDecrees,
  listEffectiveDecrees,
} from '../../../src/domain/decrees/decreeHistory';
import { DECREED_TASKS } from '../../../src/domain/decrees/decreeSchedule';
import { buildMonthPeriod } from '../../../src/domain/decrees/proposePeriods';
import { hasRecurringTask } from '../../../src/domain/dueWork/dueDates';
import { enterDecree, issueDecree, voidDecree } from '../../../src/services/decrees/decrees';
import { recordOutsideProof, voidOutsideProof } from '../../../src/services/decrees/outsideProofs';
import { writeDocuments } from '../../../src/services/documents/documentTransaction';
import type { ActionContext, FinalState, WorkdayAction, WorkdayFeature } from './feature';

const FIRM_NAME = 'Kaminkehrer Huber';

function sortById<Item extends { id: string }>(items: Item[]): Item[] {
  return items.sort((first, second) => first.id.localeCompare(second.id));
}

/** Issues or enters the proposal, now and then with other periods. */
async function saveProposedDecree({ session, propertyId, today, random }: ActionContext) {
  const { db } = session.store;
  const units = await listUnits(db, propertyId);
  const unitId = units.length > 0 ? random.pickItem(units).id : null;
  const draft = await loadDecreeProposal(db, propertyId, unitId, today);
  if (draft.decreeRows.length === 0) return null;
  if (random.getBoolean(0.4)) {
    const month = random.getInteger(1, 12);
    const periods = [buildMonthPeriod(month, (month % 12) + 1)];
    Object.assign(draft.decreeRows[0], { periods, firstPeriodIndex: 0, catchUpPeriod: null });
  }
  if (random.getBoolean(0.3)) {
    const issuedOn = addDays(today, -random.getInteger(0, 900));
    return `entered ${(await enterDecree(session, draft, issuedOn)).id}`;
  }
  const { decree } = await writeDocuments(session, (transaction) =>
    issueDecree(transaction, draft, { origin: 'register' }),
  );
  return `issued ${decree.id}`;
}

async function voidCurrentDecree({ session, propertyId }: ActionContext) {
  const decree = listCurrentDecrees(await listDecrees(session.store.db, propertyId)).at(-1);
  // One that follows a survey is that feature's to check.
  if (!decree || decree.sourceId) return null;
  await voidDecree(session, decree);
  return decree.id;
}

async function toggleOutsideFirm({ session, propertyId }: ActionContext) {
  const property = await getRecord(session.store.db, 'property', propertyId);
  const outsideFirm = property.outsideFirm ? null : FIRM_NAME;
  await session.updateRecord('property', propertyId, { outsideFirm });
  return String(outsideFirm);
}

async function recordProof({ session, propertyId, today, random }: ActionContext) {
  const installations = await listPropertyRecords(session.store.db, 'installation', propertyId);
  const task = random.pickItem(DECREED_TASKS);
  const jobs = sortById(installations)
    .filter((fireplace) => hasRecurringTask(fireplace, task, today))
    .map((fireplace) => ({ fireplace, task }));
  if (jobs.length === 0) return null;
  const { id } = await recordOutsideProof(session, {
    propertyId,
    firmName: FIRM_NAME,
    date: addDays(today, -random.getInteger(1, 40)),
    receivedOn: today,
    jobs,
    defects: [],
    cachedPhotoUri: null,
    notes: null,
  });
  return id;
}

async function voidProof({ session, propertyId }: ActionContext) {
  const proofs = sortById(await listOutsideProofs(session.store.db, propertyId));
  const proof = proofs.find(({ isVoided }) => !isVoided);
  if (!proof) return null;
  await voidOutsideProof(session, proof);
  return proof.id;
}

function listRows({ recordsById }: FinalState, entity: string) {
  return [...recordsById.values()]
    .filter((record) => record.entity === entity)
    .map(({ row }) => row);
}

/** A fireplace has a due period only from a current row, and that period lies after its last work. */
function checkDuePeriods(state: FinalState): void {
  const decrees = listRows(state, 'decree');
  for (const installation of listRows(state, 'installation')) {
    const rows = listCurrentDecrees(
      decrees.filter(({ propertyId }) => propertyId === installation.propertyId),
    )
      .flatMap(({ decreeRows }) => decreeRows)
      .filter(({ fireplaces }) =>
        fireplaces.some(({ installationId }) => installationId === installation.id),
      );
    for (const task of DECREED_TASKS) {
      const message = `Wrong period: ${task} of installation ${installation.id}`;
      const row = rows.findLast((candidate) => candidate.task === task);
      const schedule = installation.decreeSchedules?.find((candidate) => candidate.task === task);
      assert.deepEqual(schedule?.periods, row?.periods, message);
      const dueFrom = installation[`${task}DueFrom`];
      if (!dueFrom) continue;
      const isRegular = row?.periods.some(({ firstDay }) => dueFrom.endsWith(firstDay));
      assert(isRegular || dueFrom === row?.catchUpPeriod?.firstDate, message);
      assert(dueFrom > (installation[`${task}DoneOn`] ?? ''), message);
    }
  }
}

/** Of two issued decrees with one predecessor, one is flagged. */
function checkConcurrentDecrees(state: FinalState): void {
  const flaggedIds = listRows(state, 'reviewFlag')
    .filter(({ reason }) => reason === 'decreedTwice')
    .map(({ recordId }) => recordId);
  const keys = listEffectiveDecrees(listRows(state, 'decree'))
    .filter(({ id, origin }) => origin !== 'entered' && !flaggedIds.includes(id))
    .map(
      ({ propertyId, unitId, replacesDecreeId }) => `${propertyId}/${unitId}/${replacesDecreeId}`,
    );
  assert.strictEqual(new Set(keys).size, keys.length, `Unflagged decrees: ${keys.join(' ')}`);
}

/** A proof's work entries are voided exactly if the proof is. */
function checkProofEntries(state: FinalState): void {
  const proofs = listRows(state, 'outsideProof');
  const voidedIds = new Set(
    [...proofs, ...listRows(state, 'workEntry')].map(({ voidsId }) => voidsId),
  );
  for (const { id, workEntryIds } of proofs) {
    for (const entryId of workEntryIds) {
      assert(state.recordsById.has(entryId), `Lost: entry ${entryId} of proof ${id}`);
      assert.strictEqual(voidedIds.has(entryId), voidedIds.has(id), `Partly voided: proof ${id}`);
    }
  }
}

function defineMasterAction(weight: number, perform: WorkdayAction['perform']): WorkdayAction {
  return {
    weight,
    perform: async (context) => (context.session.user.role === 'master' ? perform(context) : null),
  };
}

export function createDecreeFeature(): WorkdayFeature {
  return {
    actions: {
      saveProposedDecree: defineMasterAction(30, saveProposedDecree),
      voidDecree: defineMasterAction(10, voidCurrentDecree),
      toggleOutsideFirm: defineMasterAction(4, toggleOutsideFirm),
      recordProof: defineMasterAction(12, recordProof),
      voidProof: defineMasterAction(10, voidProof),
    },
    async checkFinalState(state) {
      checkDuePeriods(state);
      checkConcurrentDecrees(state);
      checkProofEntries(state);
    },
  };
}
