import { sql } from 'kysely';
import { MINUTE_MS } from '../../src/domain/dates/durations';
import { AppError } from '../../src/domain/errors/appError';
import type { ListedProperty } from '../../src/domain/import/customerList';
import type { ImportRun } from '../../src/domain/import/importProtocol';
import type { ServerDatabase } from '../database/database';
import type { WriteContext } from '../sync/listeners';
import type { ImportTarget } from './planImport';
import { writeImport } from './writeImport';

// A run without progress for this long ended with its process, and PostgreSQL rolled it back.
const PROGRESS_TIMEOUT_MS = 2 * MINUTE_MS;

/** Throws `importRunning` while another run of the district is making progress. */
export async function createRun(
  context: WriteContext,
  districtId: string,
  propertyCount: number,
): Promise<ImportRun> {
  const run: ImportRun = { status: 'running', writtenCount: 0, propertyCount };
  const values = { run: JSON.stringify(run), updatedAt: context.getNow() };
  const hasEnded = sql<boolean>`
    "importRun".run->>'status' <> 'running' or "importRun"."updatedAt" < ${getCutoff(context)}`;
  const row = await context.db
    .insertInto('importRun')
    .values({ districtId, ...values })
    .onConflict((conflict) => conflict.column('districtId').doUpdateSet(values).where(hasEnded))
    .returning('districtId')
    .executeTakeFirst();
  if (!row) throw new AppError('importRunning', 'Another import of the district is running');
  return run;
}

/** Imports `properties` and records the progress and the outcome. It never rejects. */
export async function executeRun(
  context: WriteContext,
  target: ImportTarget,
  properties: ListedProperty[],
): Promise<void> {
  async function saveRun(db: ServerDatabase, run: ImportRun): Promise<void> {
    await db
      .updateTable('importRun')
      .set({ run: JSON.stringify(run), updatedAt: context.getNow() })
      .where('districtId', '=', target.districtId)
      .where(sql<boolean>`run->>'status' = 'running'`)
      .execute();
  }

  /** A report that cannot be saved must not roll the import back. */
  function reportRun(run: ImportRun): Promise<void> {
    return saveRun(context.db, run).catch((error: unknown) =>
      context.log.warn({ err: error }, `Import status ${run.status} not saved`),
    );
  }

  const propertyCount = properties.length;
  try {
    await writeImport(context, target, properties, {
      onProgress: (writtenCount) => reportRun({ status: 'running', writtenCount, propertyCount }),
      onFinish: (transaction, counts) => saveRun(transaction, { status: 'finished', counts }),
    });
  } catch (error) {
    context.log.error({ err: error }, 'Import failed');
    await reportRun({ status: 'failed' });
  }
}

export async function getLatestRun(context: WriteContext, districtId: string): Promise<ImportRun> {
  const row = await context.db
    .selectFrom('importRun')
    .select(['run', 'updatedAt'])
    .where('districtId', '=', districtId)
    .executeTakeFirst();
  if (!row) return { status: 'none' };
  const hasTimedOut = row.run.status === 'running' && row.updatedAt < getCutoff(context);
  return hasTimedOut ? { status: 'failed' } : row.run;
}

function getCutoff(context: WriteContext): Date {
  return new Date(context.getNow().getTime() - PROGRESS_TIMEOUT_MS);
}
