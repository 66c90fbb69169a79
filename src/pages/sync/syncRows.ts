import { listServerEmails } from '../../database/queries/emails';
import { listOpenReviewFlags } from '../../database/queries/reviewFlags';
import type { Database } from '../../database/schema';
import type { CurrentConflict } from '../../database/sync/conflicts';
import { listOrphanedDrafts, type OrphanedDraft } from '../../database/sync/orphanedDrafts';
import {
  listConflicts,
  listOperations,
  listUploads,
  type QueueStatus,
} from '../../database/sync/statusQueries';
import type { QueuedOperation, QueuedUpload } from '../../database/sync/syncTables';
import type { EntityRecord } from '../../domain/entities/registry';
import { listFailedEmails } from '../../services/mail/failedEmails';
import { UNFINISHED_KINDS, type UnfinishedCounts, type UnfinishedKind } from './syncSummary';

type SectionName = 'failed' | 'conflicts' | 'reviews' | 'waiting' | 'unfinished';

export type SyncRow =
  | { type: 'heading'; id: SectionName }
  | { type: 'unfinished'; id: UnfinishedKind; count: number }
  | ({ type: 'operation'; status: QueueStatus } & QueuedOperation)
  | ({ type: 'upload'; status: QueueStatus } & QueuedUpload)
  | ({ type: 'email' } & EntityRecord<'email'>)
  | ({ type: 'queuedEmail' } & EntityRecord<'email'>)
  | ({ type: 'conflict' } & CurrentConflict)
  | ({ type: 'orphanedDraft' } & OrphanedDraft)
  | ({ type: 'reviewFlag' } & EntityRecord<'reviewFlag'>);

/** The sync screen's sections, most urgent first, with at most `limit` rows of each queue. */
export async function listSyncRows(
  db: Database,
  userId: string,
  today: string,
  limit: number,
): Promise<SyncRow[]> {
  async function listQueueRows(statuses: QueueStatus[]): Promise<SyncRow[]> {
    const operations = await listOperations(db, statuses, limit);
    const uploads = await listUploads(db, statuses, limit);
    return [...addRowType('operation', operations), ...addRowType('upload', uploads)];
  }

  const queuedEmails = (await listServerEmails(db, userId, 'queued')).filter(
    ({ withdrawalReason }) => !withdrawalReason,
  );
  return [
    ...buildSection('failed', [
      ...(await listQueueRows(['failed', 'refused'])),
      ...addRowType('email', await listFailedEmails(db, userId, today)),
    ]),
    ...buildSection('conflicts', [
      ...(await listQueueRows(['superseded'])),
      ...addRowType('conflict', await listConflicts(db, limit)),
      ...addRowType('orphanedDraft', await listOrphanedDrafts(db)),
    ]),
    ...buildSection('reviews', addRowType('reviewFlag', await listOpenReviewFlags(db))),
    ...buildSection('waiting', [
      ...addRowType('queuedEmail', queuedEmails),
      ...(await listQueueRows(['waiting'])).filter((row) => !isEmailOperation(row, queuedEmails)),
    ]),
  ];
}

export function buildUnfinishedRows(counts: UnfinishedCounts): SyncRow[] {
  const items = UNFINISHED_KINDS.map((id) => ({ id, count: counts[id] }));
  return buildSection(
    'unfinished',
    addRowType(
      'unfinished',
      items.filter(({ count }) => count > 0),
    ),
  );
}

/** The e-mail's own row stands for it. */
function isEmailOperation(row: SyncRow, emails: EntityRecord<'email'>[]): boolean {
  return row.type === 'operation' && emails.some(({ id }) => id === row.recordId);
}

function addRowType<Type extends SyncRow['type'], Item>(
  type: Type,
  items: Item[],
): ({ type: Type } & Item)[] {
  return items.map((item) => ({ ...item, type }));
}

function buildSection(id: SectionName, rows: SyncRow[]): SyncRow[] {
  return rows.length > 0 ? [{ type: 'heading', id }, ...rows] : [];
}
