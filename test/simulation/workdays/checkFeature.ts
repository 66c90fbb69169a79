import assert from 'node:assert/strict';
import { writeToDistrict } from '../../../server/sync/districtWriter';
import { getRecord } from '../../../src/database/queries/records';
import { listStatutoryChecks } from '../../../src/database/queries/statutoryChecks';
import { saveSweepSignature } from '../../../src/database/queries/sweepSignature';
import { groupItems } from '../../../src/domain/collections/groupItems';
import { addToDate } from '../../../src/domain/dates/calendarDate';
import type { CheckKind } from '../../../src/domain/entities/statutoryCheck';
import { listEffectiveRecords } from '../../../src/domain/entities/voids';
import { hasErrorCode } from '../../../src/domain/errors/appError';
import { listInvoicesInForce } from '../../../src/domain/payments/invoiceAccount';
import { canPerformCheck, canVoidCheck } from '../../../src/domain/statutoryChecks/inspector';
import { writeDocuments } from '../../../src/services/documents/documentTransaction';
import { queueForAddressees } from '../../../src/services/mail/queueEmail';
import { issueCheckDocuments } from '../../../src/services/statutoryChecks/issueCheckDocuments';
import { recordCheck, voidCheck } from '../../../src/services/statutoryChecks/recordCheck';
import { buildCheckDraft } from '../../support/checkFixture';
import { SIGNATURE } from '../../support/documentFixture';
import type { TestServer } from '../../support/testServer';
import type { ActionContext, FinalState, WorkdayFeature } from './feature';
import { listRows } from './letterFeature';

export function createCheckFeature(): WorkdayFeature {
  let isDeputy = true;
  let storedIsDeputy = false;
  return {
    actions: {
      recordCheck: { weight: 20, perform: recordRandomCheck },
      issueCheckDocuments: { weight: 12, perform: issueMissingDocuments },
      voidCheck: { weight: 8, perform: voidRandomCheck },
      toggleDeputyMark: { weight: 1, perform: async () => String((isDeputy = !isDeputy)) },
    },
    async runServerJobs(server) {
      if (storedIsDeputy !== isDeputy) await markFirstEmployee(server, isDeputy);
      storedIsDeputy = isDeputy;
    },
    async checkFinalState(state) {
      const flaggedIds = new Set(
        listRows(state, 'reviewFlag').map(({ recordId, reason }) => `${recordId}/${reason}`),
      );
      checkEntriesFollowSurveys(state);
      checkEarlySurveysFlagged(state, flaggedIds);
      checkFeesBilledOnce(state, flaggedIds);
      checkFeesApartFromFreeWork(state);
    },
  };
}

async function markFirstEmployee({ context }: TestServer, isDeputy: boolean): Promise<void> {
  const { id, districtId } = await context.db
    .selectFrom('user')
    .select(['id', 'districtId'])
    .where('role', '=', 'employee')
    .orderBy('id')
    .executeTakeFirstOrThrow();
  await writeToDistrict(context, districtId, { kind: 'server' }, (writer) =>
    writer.updateRecord('user', id, { isDeputy }),
  );
}

async function isPermitted({ session }: ActionContext, kind: CheckKind): Promise<boolean> {
  return canPerformCheck(await getRecord(session.store.db, 'user', session.user.id), kind);
}

async function pickPermittedCheck(context: ActionContext) {
  const checks = await listStatutoryChecks(context.session.store.db, context.propertyId);
  const check = checks.length > 0 ? context.random.pickItem(checks) : null;
  return check && (await isPermitted(context, check.kind)) ? check : null;
}

async function recordRandomCheck(context: ActionContext) {
  const { session, propertyId, random } = context;
  const kind = random.pickWeighted({ survey: 7, acceptance: 2, causeCheck: 1 });
  if (!(await isPermitted(context, kind))) return null;
  const cause = kind === 'causeCheck' && { cause: 'Rauch im Treppenhaus', minutes: 20 };
  const draft = await buildCheckDraft(session, propertyId, {
    kind,
    earlyReason: 'Umbau',
    ...cause,
  });
  const firstId = random.pickItem(draft.checkedIds);
  const { check } = await recordCheck(session, {
    ...draft,
    checkedIds: draft.checkedIds.filter((id) => id === firstId || random.getBoolean(0.5)),
    banReasons: random.getBoolean(0.2) ? { [firstId]: 'Abgas tritt aus' } : {},
  });
  if (random.getBoolean(0.5)) await issueAndMailDocuments(context, check.id);
  return `${kind} ${check.id}, continuing ${check.continuesId}`;
}

async function issueAndMailDocuments({ session, propertyId }: ActionContext, checkId: string) {
  await saveSweepSignature(session, SIGNATURE.svgPath);
  await writeDocuments(session, async (transaction) => {
    await queueForAddressees(
      transaction,
      propertyId,
      await issueCheckDocuments(transaction, checkId),
    );
  });
}

async function issueMissingDocuments(context: ActionContext) {
  const check = await pickPermittedCheck(context);
  if (check) await issueAndMailDocuments(context, check.id);
  return check && check.id;
}

async function voidRandomCheck(context: ActionContext) {
  const check = await pickPermittedCheck(context);
  if (!check || !canVoidCheck(context.session.user, check)) return null;
  try {
    await voidCheck(context.session, check);
    return check.id;
  } catch (error) {
    if (hasErrorCode(error, 'checkIsBilled')) return 'refused';
    throw error;
  }
}

function listEffectiveSurveys(state: FinalState) {
  return listEffectiveRecords(listRows(state, 'statutoryCheck')).filter(
    ({ kind }) => kind === 'survey',
  );
}

/** A fireplace counts as surveyed on exactly the days on which a survey that stands has seen it. */
function checkEntriesFollowSurveys(state: FinalState): void {
  const recorded = listEffectiveRecords(listRows(state, 'workEntry'))
    .filter(({ task }) => task === 'survey')
    .map(({ installationId, date }) => `${installationId} ${date}`);
  const seen = listEffectiveSurveys(state).flatMap(({ installationResults, date }) =>
    installationResults.map(({ installationId }) => `${installationId} ${date}`),
  );
  assert.deepEqual(recorded.sort(), seen.sort(), 'The survey entries differ from the surveys');
}

function checkEarlySurveysFlagged(state: FinalState, flaggedIds: Set<string>): void {
  const unflagged = listEffectiveSurveys(state).filter(
    ({ id, continuesId }) => !continuesId && !flaggedIds.has(`${id}/surveyTooEarly`),
  );
  for (const surveys of groupItems(unflagged, ({ propertyId }) => propertyId).values()) {
    const dates = surveys.map(({ date }) => date).sort();
    dates.slice(1).forEach((date, index) => {
      assert(date >= addToDate(dates[index], 3, 'years'), `No survey of ${dates} is flagged`);
    });
  }
}

/** Two offline devices can bill one fee, and then the master is told. */
function checkFeesBilledOnce(state: FinalState, flaggedIds: Set<string>): void {
  const billedKeys = listInvoicesInForce(listRows(state, 'invoice'))
    .filter(({ id }) => !flaggedIds.has(`${id}/billedTwice`))
    .flatMap(({ billedFees }) => billedFees.map(({ sourceId, unitId }) => `${sourceId}/${unitId}`));
  assert.deepEqual(billedKeys, [...new Set(billedKeys)], 'A fee is billed twice without a flag');
}

function checkFeesApartFromFreeWork(state: FinalState): void {
  for (const { id, items, isStatutoryFee, billedFees, recipient } of listRows(state, 'invoice')) {
    const isMixed = items.some(
      ({ task }) => task && ['survey', 'acceptance'].includes(task) !== isStatutoryFee,
    );
    assert(!isMixed, `invoice ${id} mixes fees and free work`);
    for (const { sourceId, unitId } of billedFees) {
      if (state.recordsById.get(sourceId)?.entity === 'reminder') continue;
      const debtor = state.recordsById.get(recipient.contactId)!.row;
      assert.equal(
        debtor.unitId,
        unitId,
        `invoice ${id} bills another flat's fee to ${debtor.name}`,
      );
    }
  }
}
