import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { AuthContext } from '../../auth/authContext';
import { repeatLostRevocations } from '../../auth/lostRevocations';
import type { ServerFeature } from '../../feature';

export interface RestoreContext extends AuthContext {
  restoreListeners: readonly Pick<ServerFeature<never>, 'onDatabaseRestored'>[];
}

const VERSION_ORIGIN_MS = Date.UTC(2025, 0, 1);
const MINIMUM_VERSION_GAP = 1_000_000;

/**
 * Starts a new epoch on a database that was restored from a backup. Versions, user ids and device
 * numbers jump above those that were handed out after the backup.
 */
export async function markDatabaseRestored(
  context: RestoreContext,
): Promise<{ emailsWithoutPassword: string[] }> {
  const epoch = randomUUID();
  const now = context.getNow();
  // The backup may be older than an earlier restore, whose versions only the time can exceed.
  const elapsedSeconds = Math.floor((now.getTime() - VERSION_ORIGIN_MS) / 1000);
  await context.db.transaction().execute(async (db) => {
    await db
      .updateTable('syncEpoch')
      .set({
        epoch,
        minimumVersion: sql`greatest("minimumVersion" + ${MINIMUM_VERSION_GAP}, ${elapsedSeconds})`,
      })
      .execute();
    for (const feature of context.restoreListeners) await feature.onDatabaseRestored?.(db, now);
  });
  return { emailsWithoutPassword: await repeatLostRevocations(context) };
}
