import assert from 'node:assert/strict';
import { listFindings } from '../../../src/database/queries/audit';
import { listMatters } from '../../../src/database/queries/matters';
import { getRecord, listPropertyRecords } from '../../../src/database/queries/records';
import { addDays, toLocalDate } from '../../../src/domain/dates/calendarDate';
import { findDueStage, findOwnDueStage } from '../../../src/domain/enforcement/matter';
import { listLetterEffects } from '../../../src/domain/enforcement/steps';
import { closeDefect, createDefect } from '../../../src/services/defects/defects';
import { writeDocuments } from '../../../src/services/documents/documentTransaction';
import {
  recordLetterDelivery,
  voidSteps,
} from '../../../src/services/enforcement/enforcementSteps';
import { prepareMatterLetter } from '../../../src/services/enforcement/matterLetters';
import { queueForAddressees } from '../../../src/services/mail/queueEmail';
import { AUTHORITY } from '../../support/enforcementFixture';
import type { ActionContext, FinalState, WorkdayFeature } from './feature';
import { listRows } from './letterFeature';

export function createEnforcementFeature(): WorkdayFeature {
  const postedLetterIds = new Set<string>();

  async function sendDueLetter(context: ActionContext) {
    const { session, propertyId, today, random } = context;
    const getDueStage = (matter) => findOwnDueStage(matter, session.user.role, today);
    if (!(await pickMatter(context, getDueStage))) await recordDefect(context);
    const matter = (await pickMatter(context, getDueStage))!;
    const recordId = await prepareMatterLetter(session, matter, getDueStage(matter)!);
    const outcome = random.pickItem(['previewed', 'posted', 'mailed', 'mailed']);
    if (outcome === 'posted') {
      const letter = await getRecord(session.store.db, 'document', recordId);
      await recordLetterDelivery(session, letter, { channel: 'post', date: today });
      postedLetterIds.add(recordId);
    } else if (outcome === 'mailed') {
      await writeDocuments(session, (transaction) =>
        queueForAddressees(transaction, propertyId, [{ entity: 'document', recordId }]),
      );
    }
    return `${recordId} ${outcome}`;
  }

  return {
    actions: {
      sendDueLetter: { weight: 14, perform: sendDueLetter },
      fixDefect: { weight: 2, perform: fixDefect },
      voidStep: { weight: 2, perform: voidOwnSteps },
    },
    async checkFinalState(state) {
      checkStepsHappened(state, postedLetterIds);
      checkAuthorityMail(state);
      await checkDangersListed(state);
    },
  };
}

async function pickMatter({ session, propertyId, today, random }: ActionContext, isEligible) {
  const matters = (await listMatters(session.store.db, today, propertyId)).filter(isEligible);
  return matters.length > 0 ? random.pickItem(matters) : null;
}

async function recordDefect({ session, propertyId, today, random }: ActionContext) {
  const installations = await listPropertyRecords(session.store.db, 'installation', propertyId);
  await createDefect(session, {
    propertyId,
    installationId: random.pickItem(installations.map(({ id }) => id).sort()),
    area: 'fireplace',
    severity: random.pickItem(['major', 'danger'] as const),
    text: 'Tür undicht',
    foundOn: today,
    deadline: addDays(today, 2),
  });
}

async function fixDefect(context: ActionContext) {
  const matter = await pickMatter(
    context,
    ({ matterType, closedOn }) => matterType === 'defect' && !closedOn,
  );
  return matter && (await closeDefect(context.session, matter.sourceId)).id;
}

async function voidOwnSteps(context: ActionContext) {
  const isOwn = ({ userId }) => userId === context.session.user.id;
  const matter = await pickMatter(context, ({ steps }) => steps.some(isOwn));
  if (matter) await voidSteps(context.session, matter.steps.filter(isOwn));
  return matter && matter.sourceId;
}

/** A letter has steps exactly if it was posted, and one set for each e-mail that was sent. */
function checkStepsHappened(state: FinalState, postedLetterIds: Set<string>): void {
  const steps = listRows(state, 'enforcementStep').filter(({ voidsId }) => !voidsId);
  const sentIds = listRows(state, 'email')
    .filter(({ status }) => status === 'sent')
    .flatMap(({ attachments }) => attachments.filter(({ isCopy }) => !isCopy))
    .map(({ recordId }) => recordId);
  for (const letter of listRows(state, 'document')) {
    const channels = steps
      .filter(({ documentId }) => documentId === letter.id)
      .map(({ channel }) => channel);
    assert.equal(
      channels.includes('post'),
      postedLetterIds.has(letter.id),
      `The posted steps of document ${letter.id} differ`,
    );
    assert.equal(
      channels.filter((channel) => channel === 'email').length,
      sentIds.filter((id) => id === letter.id).length * listLetterEffects(letter).length,
      `The mailed steps of document ${letter.id} differ`,
    );
  }
}

/** A report goes to the authority alone, and no letter to an owner goes there. */
function checkAuthorityMail(state: FinalState): void {
  for (const { id, toAddress, attachments } of listRows(state, 'email')) {
    // The application to collect fees encloses the owner's invoice and reminder.
    const hasEnclosures =
      state.recordsById.get(attachments[0]?.recordId)?.row.reportType === 'collectionRequest';
    for (const { recordId } of hasEnclosures ? attachments.slice(0, 1) : attachments) {
      const isToAuthority = Boolean(state.recordsById.get(recordId)?.row.recipient?.isAuthority);
      assert.equal(
        toAddress === AUTHORITY.authorityEmail,
        isToAuthority,
        `email ${id} took ${recordId} to ${toAddress}`,
      );
    }
  }
}

/** The audit's SQL and the rules agree on which dangers are still to be reported. */
async function checkDangersListed(state: FinalState): Promise<void> {
  const { store, platform } = state.master;
  const today = toLocalDate(platform.clock.getNow());
  const matters = await listMatters(
    store.db,
    today,
    ...listRows(state, 'property').map(({ id }) => id),
  );
  const dangers = matters.filter(
    (matter) => matter.isDanger && findDueStage(matter, today) === 'reported',
  );
  const findings = await listFindings(store.db, 'unreportedDanger', today, matters.length);
  const listSourceIds = (items) => items.map(({ sourceId }) => sourceId).sort();
  assert.deepEqual(
    listSourceIds(findings),
    listSourceIds(dangers),
    'The audit lists other dangers',
  );
}
