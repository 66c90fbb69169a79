import { sql, type SqlBool } from 'kysely';
import type { DocumentReference } from '../../domain/entities/email';
import type {
  LetterRunKind,
  RunItem,
  RunItemRow,
  RunItemState,
} from '../../domain/letterRuns/runItem';
import type { Database } from '../schema';
import { buildValueList, splitIntoStatements } from '../sync/recordRows';

type NewRunItem = Pick<RunItemRow, 'state' | 'propertyId' | 'documentsJson' | 'requestJson'>;

export interface RunProgress {
  itemCount: number;
  /** `mailed` is split by what became of the e-mail. */
  counts: Record<
    Exclude<RunItemState, 'mailed'> | 'queued' | 'sent' | 'failed' | 'withdrawn',
    number
  >;
  skipReasons: { errorCode: string; count: number }[];
}

const NO_LIMIT = -1;

const EMAIL_STATUS = sql<'queued' | 'sent' | 'failed' | 'withdrawn' | null>`(
  select "status" from ${sql.table('email')} where "email"."id" = "runItem"."emailId")`;

/** A letter whose e-mail failed goes by post. */
const IS_UNPRINTED = sql<SqlBool>`("state" = 'toPrint' or "state" = 'mailed' and ${EMAIL_STATUS} = 'failed')`;

/** Appends `items` to the run. */
export async function addRunItems(
  db: Database,
  kind: LetterRunKind,
  items: readonly NewRunItem[],
): Promise<void> {
  const { lastPosition } = await db
    .selectFrom('runItem')
    .select(({ fn }) => fn.max<number | null>('position').as('lastPosition'))
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow();
  const rows = items.map((item, index) => ({
    ...item,
    kind,
    position: (lastPosition ?? 0) + index + 1,
  }));
  for (const chunk of splitIntoStatements(rows))
    await db.insertInto('runItem').values(chunk).execute();
}

/** Keeps the items whose letter has yet to reach the customer. */
export async function deleteFinishedItems(db: Database, kind: LetterRunKind): Promise<void> {
  await db
    .deleteFrom('runItem')
    .where('kind', '=', kind)
    .where(
      sql<SqlBool>`("state" in ('printed', 'skipped')
        or "state" = 'mailed' and coalesce(${EMAIL_STATUS}, '') not in ('queued', 'failed'))`,
    )
    .execute();
}

export async function deleteItemsOfEmail(db: Database, emailId: string): Promise<void> {
  await db.deleteFrom('runItem').where('emailId', '=', emailId).execute();
}

/** In the order of the run. */
export async function listRunItems(
  db: Database,
  kind: LetterRunKind,
  state: RunItemState | 'unprinted',
  limit = NO_LIMIT,
): Promise<RunItem[]> {
  const rows = await db
    .selectFrom('runItem')
    .selectAll()
    .where('kind', '=', kind)
    .where(state === 'unprinted' ? IS_UNPRINTED : sql<SqlBool>`"state" = ${state}`)
    .orderBy('position')
    .limit(limit)
    .execute();
  return rows.map(parseRunItem);
}

export async function isRunIssuing(db: Database, kind: LetterRunKind): Promise<boolean> {
  return (await listRunItems(db, kind, 'pending', 1)).length > 0;
}

/** The reminders whose e-mail the server has withdrawn, because they no longer applied. */
export async function listWithdrawnReminderItems(db: Database): Promise<RunItem[]> {
  const rows = await db
    .selectFrom('runItem')
    .crossJoin('email')
    .selectAll('runItem')
    .where('runItem.kind', '=', 'reminders')
    .where('runItem.state', '=', 'mailed')
    .whereRef('email.id', '=', 'runItem.emailId')
    .where('email.status', '=', 'withdrawn')
    .where('email.withdrawalReason', '=', 'reminderObsolete')
    .execute();
  return rows.map(parseRunItem);
}

/** The documents of `propertyIds` that wait for the print job of any run. */
export async function listUnprintedIds(db: Database, propertyIds: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('runItem')
    .selectAll()
    .where('state', '=', 'toPrint')
    .where('propertyId', 'in', buildValueList(propertyIds))
    .execute();
  return rows.flatMap((row) => parseRunItem(row).documents.map(({ recordId }) => recordId));
}

export async function updateRunItem(
  db: Database,
  { kind, position }: RunItem,
  changes: Partial<RunItemRow>,
): Promise<void> {
  await db
    .updateTable('runItem')
    .set(changes)
    .where('kind', '=', kind)
    .where('position', '=', position)
    .execute();
}

export async function getRunProgress(db: Database, kind: LetterRunKind): Promise<RunProgress> {
  const rows = await db
    .selectFrom('runItem')
    .select(['state', 'errorCode', EMAIL_STATUS.as('emailStatus')])
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('kind', '=', kind)
    .groupBy(['state', 'errorCode', 'emailStatus'])
    .execute();
  const progress: RunProgress = {
    itemCount: 0,
    counts: {
      pending: 0,
      issued: 0,
      queued: 0,
      sent: 0,
      failed: 0,
      withdrawn: 0,
      toPrint: 0,
      printed: 0,
      skipped: 0,
    },
    skipReasons: [],
  };
  for (const { state, errorCode, emailStatus, count } of rows) {
    progress.itemCount += count;
    // The record of an e-mail is missing if the user has discarded it unsent.
    progress.counts[state === 'mailed' ? (emailStatus ?? 'withdrawn') : state] += count;
    if (errorCode) progress.skipReasons.push({ errorCode, count });
  }
  return progress;
}

function parseRunItem(row: RunItemRow): RunItem {
  return { ...row, documents: JSON.parse(row.documentsJson) as DocumentReference[] };
}
