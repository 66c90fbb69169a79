import { listServerEmails } from '../../database/queries/emails';
import { listPendingPdfs } from '../../database/queries/pendingPdfs';
import { findRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { countMissingUpcomingFiles } from '../../database/sync/offlineFiles';
import { useBackfill } from '../../hooks/useBackfill';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import type { UnfinishedCounts } from './syncSummary';

/** A document that has left the device gets no PDF here, so it does not count. */
async function countRenderablePdfs(db: Database): Promise<number> {
  const references = await listPendingPdfs(db);
  const records = await Promise.all(
    references.map(({ entity, recordId }) => findRecord(db, entity, recordId)),
  );
  return records.filter((record) => record !== null).length;
}

/** Those that the server has not received yet count as unsent instead. */
async function countEmailsAtServer(db: Database, userId: string): Promise<number> {
  const emails = await listServerEmails(db, userId, 'queued');
  return emails.filter(({ version }) => version > 0).length;
}

/** Undefined while it loads. The queries are separate, so that a write repeats only its own. */
export function useUnfinishedCounts(): UnfinishedCounts | undefined {
  const { user } = useSession();
  const backfill = useBackfill();
  const pendingPdfs = useLocalQuery(countRenderablePdfs);
  const emailsAtServer = useLocalQuery(countEmailsAtServer, user.id);
  const missingFiles = useLocalQuery(countMissingUpcomingFiles, user.id, useToday());
  if (pendingPdfs === undefined || emailsAtServer === undefined || missingFiles === undefined) {
    return undefined;
  }
  // The other two count records of the whole district.
  if (backfill) return { pendingPdfs, emailsAtServer: 0, missingFiles: 0 };
  return { pendingPdfs, emailsAtServer, missingFiles };
}
