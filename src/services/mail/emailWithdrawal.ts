import { createSerialTask } from '../../concurrency/serialTask';
import { listQueuedEmailsOfEditedProperties } from '../../database/queries/emails';
import type { Database } from '../../database/schema';
import type { StaleReason, WithdrawalReason } from '../../domain/entities/email';
import type { EntityRecord } from '../../domain/entities/registry';
import type { Unsubscribe } from '../../ports/subscription';
import type { Session } from '../session/session';
import { findStaleReason } from './attachmentChecks';

type Dependencies = Pick<Session, 'store'>;

/** It works offline. The e-mail's status later says whether the server had already sent it. */
export async function withdrawEmail(
  { store }: Dependencies,
  emailId: string,
  withdrawalReason: WithdrawalReason = 'byUser',
): Promise<void> {
  await store.write((writer) => writer.updateRecord('email', emailId, { withdrawalReason }));
}

/** After each write, withdraws the queued e-mails of its property that it has made untrue. */
export function startStaleEmailWithdrawal({ store }: Dependencies): Unsubscribe {
  let checkedSequence = 0;

  const withdrawStaleEmails = createSerialTask(async () => {
    const emails = await listQueuedEmailsOfEditedProperties(store.db, checkedSequence);
    for (const email of emails) {
      const reason = await findEmailStaleReason(store.db, email);
      if (reason) await withdrawEmail({ store }, email.id, reason);
    }
    checkedSequence = Math.max(checkedSequence, ...emails.map(({ lastSequence }) => lastSequence));
  });

  return store.subscribe((tables) => {
    // A check that fails is repeated after the next write.
    if (tables.includes('syncOp')) withdrawStaleEmails().catch(() => undefined);
  });
}

async function findEmailStaleReason(
  db: Database,
  { attachments }: EntityRecord<'email'>,
): Promise<StaleReason | null> {
  for (const attachment of attachments.filter(({ isKnownStale }) => !isKnownStale)) {
    const reason = await findStaleReason(db, attachment);
    if (reason) return reason;
  }
  return null;
}
