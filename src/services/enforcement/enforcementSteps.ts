import { findRecord, listRecords } from '../../database/queries/records';
import type { RecordWriter } from '../../database/store';
import type { Matter } from '../../domain/enforcement/matter';
import {
  buildStepVoid,
  deriveMailedSteps,
  listLetterEffects,
  toMatterKey,
  type Delivery,
  type Step,
} from '../../domain/enforcement/steps';
import type { EntityInput, EntityRecord } from '../../domain/entities/registry';
import type { RecordSession } from '../session/session';
import { writeWork } from '../work/workEntries';

type StepInput = Omit<EntityInput<'enforcementStep'>, keyof Delivery | 'userId'>;

/** Records the user's word that `letter` has gone out. */
export function recordLetterDelivery(
  session: RecordSession,
  letter: EntityRecord<'document'>,
  delivery: Delivery,
): Promise<void> {
  const { propertyId } = letter;
  const inputs = propertyId
    ? listLetterEffects(letter).map((effect) => ({ ...effect, propertyId }))
    : [];
  return createSteps(session, inputs, delivery);
}

/** Records a letter that was written outside the app. */
export function recordOutsideLetter(
  session: RecordSession,
  matter: Matter,
  letter: Pick<Step, 'stage' | 'deadline'>,
  delivery: Delivery,
): Promise<void> {
  const { propertyId } = matter;
  const isDanger = matter.isDanger && letter.stage === 'reported';
  return createSteps(
    session,
    [{ ...toMatterKey(matter), ...letter, propertyId, isDanger }],
    delivery,
  );
}

function createSteps(
  session: RecordSession,
  inputs: StepInput[],
  delivery: Delivery,
): Promise<void> {
  return writeWork(session, async ({ writer, user, timestamp }) => {
    await writer.createRecords(
      'enforcementStep',
      inputs.map((input) => ({ ...input, ...delivery, userId: user.id, createdAt: timestamp })),
    );
  });
}

/** For e-mails that were handed to the mail app. The server records those that it sends. */
export async function recordMailedSteps(
  writer: RecordWriter,
  emails: readonly EntityRecord<'email'>[],
): Promise<void> {
  const ids = emails.flatMap(({ attachments }) => attachments.map(({ recordId }) => recordId));
  const letters = await listRecords(writer.db, 'document', ids);
  await writer.createRecords(
    'enforcementStep',
    emails.flatMap((email) => deriveMailedSteps(email, letters)),
  );
}

/** Takes back `steps`, except those that have been taken back already. */
export function voidSteps(session: RecordSession, steps: readonly Step[]): Promise<void> {
  return writeWork(session, async ({ writer, user, timestamp }) => {
    for (const step of steps) {
      // A notice that version 1.0 mailed has no record yet to which its void could refer.
      for (const record of [step, buildStepVoid(step, user.id, timestamp)]) {
        if (!(await findRecord(writer.db, 'enforcementStep', record.id)))
          await writer.createRecord('enforcementStep', record);
      }
    }
  });
}
