import { sql, type RawBuilder } from 'kysely';
import { addDays, addToDate, toTimestamp } from '../../domain/dates/calendarDate';
import { ATTACHABLE_ENTITIES } from '../../domain/entities/email';
import { OFFLINE_PDF_YEARS, UPCOMING_STOP_DAYS } from '../../domain/files/storagePolicy';
import type { FileReference } from '../../domain/sync/protocol';
import type { Database } from '../schema';

// Which files a device should hold, and which it may free.

const IS_MISSING = sql`fileKey not in (select fileKey from ${sql.table('localFile')})`;

/** Every attachment, and the other PDFs that are recent. */
function selectOfflinePdfs(today: string): RawBuilder<unknown> {
  const earliestTime = toTimestamp(addToDate(today, -OFFLINE_PDF_YEARS, 'years'));
  const queries = ATTACHABLE_ENTITIES.map((entity) => {
    const isAttachment = entity === 'document' ? sql`kind = 'other'` : sql`false`;
    return sql`
      select ${entity} as entity, id as recordId, pdfUri as fileKey, propertyId,
        coalesce(createdAt, updatedAt) as listedAt
      from ${sql.table(entity)}
      where pdfUri is not null and (${isAttachment} or listedAt >= ${earliestTime})`;
  });
  return sql`(${sql.join(queries, sql` union all `)})`;
}

/** The district's files, and the PDFs and reduced photos of the user's upcoming stops. */
function selectUpcomingFiles(userId: string, today: string): RawBuilder<unknown> {
  const end = toTimestamp(addDays(today, UPCOMING_STOP_DAYS));
  const pdfs = selectOfflinePdfs(today);
  const photos = sql`${sql.table('photo')} where propertyId in (select propertyId from stop)`;
  return sql`(
    with stop as materialized (
      select propertyId, min(start) as start from ${sql.table('appointment')}
      where status = 'planned' and start >= ${toTimestamp(today)} and start < ${end}
        and userId = ${userId}
      group by +propertyId
    )
    select entity, recordId, fileKey, priority, start from (
      select 'district' as entity, id as recordId, logoUri as fileKey, null as propertyId,
        0 as priority
      from ${sql.table('district')}
      union all select entity, recordId, fileKey, propertyId, 0 from ${pdfs}
      where propertyId is null
      union all select entity, recordId, fileKey, propertyId, 0 from ${pdfs}
      where propertyId in (select propertyId from stop)
      union all select 'photo', id, thumbnailUri, propertyId, 1 from ${photos}
      union all select 'photo', id, editedUri, propertyId, 2 from ${photos}
      union all select 'registerClosing', id, snapshotUri, null, 3
      from ${sql.table('registerClosing')}
    ) left join stop using (propertyId)
    where fileKey is not null
  )`;
}

/** In the order in which they are needed: PDFs before photos, and the next stop first. */
export async function listMissingUpcomingFiles(
  db: Database,
  userId: string,
  today: string,
): Promise<FileReference[]> {
  const { rows } = await sql<FileReference>`
    select entity, recordId, fileKey from ${selectUpcomingFiles(userId, today)}
    where ${IS_MISSING} order by priority, start`.execute(db);
  return rows;
}

export async function countMissingUpcomingFiles(
  db: Database,
  userId: string,
  today: string,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(distinct recordId) as count from ${selectUpcomingFiles(userId, today)}
    where ${IS_MISSING}`.execute(db);
  return rows[0]?.count ?? 0;
}

/** Those of the user's own properties first, and then the newest. */
export async function listMissingOfflinePdfs(
  db: Database,
  userId: string,
  today: string,
): Promise<FileReference[]> {
  const { rows } = await sql<FileReference>`
    select entity, recordId, fileKey from ${selectOfflinePdfs(today)}
    where ${IS_MISSING}
    order by propertyId in (select id from property where assignedUserId = ${userId}) desc,
      listedAt desc`.execute(db);
  return rows;
}

interface EvictionCriteria {
  userId: string;
  today: string;
  /** A file that was made or opened on this date or later stays. */
  unusedSince: string;
  includesOfflinePdfs: boolean;
}

/** The files that the server holds and no upcoming stop needs, the least useful first. */
export async function listEvictableFiles(
  db: Database,
  { userId, today, unusedSince, includesOfflinePdfs }: EvictionCriteria,
): Promise<{ fileKey: string; byteCount: number }[]> {
  const { rows } = await sql<{ fileKey: string; byteCount: number }>`
    select fileKey, coalesce(byteCount, 0) as byteCount from localFile
    left join (
      select fileKey, max(listedAt) as listedAt from ${selectOfflinePdfs(today)} group by fileKey
    ) using (fileKey)
    where (usedOn is null or usedOn < ${unusedSince})
      and (listedAt is null or ${sql.lit(includesOfflinePdfs)})
      and fileKey not in (select fileKey from fileUpload)
      and fileKey not in (select fileKey from ${selectUpcomingFiles(userId, today)})
    order by listedAt is not null, usedOn, listedAt`.execute(db);
  return rows;
}
