import { createSerialTask } from '../../concurrency/serialTask';
import { listWithdrawnReminderItems } from '../../database/queries/runItems';
import { LETTER_RUN_KINDS } from '../../domain/letterRuns/runItem';
import type { Unsubscribe } from '../../ports/subscription';
import { writeDocuments, type DocumentSession } from '../documents/documentTransaction';
import { advanceRun, type RunSession } from './letterRun';
import { dropReminderItem } from './runItems';

/**
 * Resumes an interrupted run now and in the foreground, and follows up on withdrawn reminders. A
 * failure is left to the next trigger, and to the run's screen, which shows it.
 */
export function startRunTasks(session: RunSession): Unsubscribe {
  if (session.user.role !== 'master') return () => undefined;
  const settleReminders = createSerialTask(() => voidWithdrawnReminders(session));

  function resumeRuns(): void {
    void Promise.allSettled([
      ...LETTER_RUN_KINDS.map((kind) => advanceRun(session, kind)),
      settleReminders(),
    ]);
  }

  const subscriptions = [
    session.platform.appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) resumeRuns();
    }),
    session.store.subscribe((tables) => {
      if (tables.includes('email')) settleReminders().catch(() => undefined);
    }),
  ];
  resumeRuns();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** A reminder whose e-mail never went out must not count as a stage, nor cost a fee. */
export async function voidWithdrawnReminders(session: DocumentSession): Promise<void> {
  for (const item of await listWithdrawnReminderItems(session.store.db)) {
    await writeDocuments(session, (transaction) => dropReminderItem(transaction, item));
  }
}
