import { sql, type RawBuilder } from 'kysely';
import { indexById } from '../../../src/domain/collections/indexById';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import { OFFICE_API_PATH } from '../../../src/domain/office/officeKey';
import { buildFilePath } from '../../../src/domain/sync/protocol';
import { listFileFields } from '../../../src/domain/sync/recordValues';
import type { ServerDatabase } from '../../database/database';
import { readFromSnapshot } from '../../database/snapshot';
import { listMissingFiles } from '../../files/recordFiles';
import { PAGE_JSON_LENGTH } from '../../sync/pull/pullChanges';
import { matchAny } from '../../sync/recordQueries';
import { formatCursor, parseCursor, type CursorScope } from './changeCursor';
import {
  OFFICE_ENTITIES,
  selectDistrictRecords,
  toOfficeRecord,
  type OfficeEntity,
} from './officeRecords';
import type { OfficeScope } from './operation';

interface ChangeQuery {
  cursor?: string;
  entities?: OfficeEntity[];
  limit: number;
}

interface StampedRecord {
  entity: OfficeEntity;
  id: string;
  stamp: string;
  jsonLength: number;
}

/** The record is under its entity's name. */
type Change = Partial<Record<OfficeEntity, UntypedValues>> & {
  entity: OfficeEntity;
  id: string;
  isDeleted: boolean;
  files: { field: string; path: string }[];
};

interface ChangePage {
  changes: Change[];
  cursor: string;
  hasMore: boolean;
}

// A record of these entities can be deleted only as a draft, which the office never sees.
const ENTITIES_WITH_DRAFTS: readonly string[] = ['invoice', 'formDoc'];

export function excludeDrafts(entity: string): RawBuilder<boolean> {
  return ENTITIES_WITH_DRAFTS.includes(entity) ? sql`status <> 'draft'` : sql`true`;
}

/** Stamps rise in commit order, so no change can later appear before the returned cursor. */
export function readChanges(
  { context, districtId }: OfficeScope,
  { cursor, entities, limit }: ChangeQuery,
): Promise<ChangePage> {
  return readFromSnapshot(context.db, async (db) => {
    const { epoch } = await db.selectFrom('syncEpoch').select('epoch').executeTakeFirstOrThrow();
    const scope = {
      epoch,
      districtId,
      entities: entities && OFFICE_ENTITIES.filter((entity) => entities.includes(entity)),
    };
    const sinceStamp = cursor ? parseCursor(scope, cursor) : '0';
    const candidates = await listStampedRecords(db, scope, sinceStamp, limit + 1);
    const page = limitJsonLength(candidates.slice(0, limit));
    return {
      changes: await loadChanges(db, districtId, page),
      cursor: formatCursor(scope, page.at(-1)?.stamp ?? sinceStamp),
      hasMore: candidates.length > page.length,
    };
  });
}

async function listStampedRecords(
  db: ServerDatabase,
  { districtId, entities = OFFICE_ENTITIES }: CursorScope,
  sinceStamp: string,
  limit: number,
): Promise<StampedRecord[]> {
  const range = sql`"districtId" = ${districtId} and stamp > ${sinceStamp}
    order by stamp limit ${limit}`;
  const deletableEntities = entities.filter((entity) => !ENTITIES_WITH_DRAFTS.includes(entity));
  const queries = [
    sql`(
      select entity, "recordId" as id, stamp, 0 as "jsonLength" from tombstone
      where entity = ${matchAny(deletableEntities)} and ${range})`,
    ...entities.map(
      (entity) => sql`(
        select ${sql.lit(entity)}, id::text, stamp, "jsonLength" from ${sql.table(entity)}
        where ${excludeDrafts(entity)} and ${range})`,
    ),
  ];
  const { rows } = await sql<StampedRecord>`
    ${sql.join(queries, sql` union all `)} order by stamp limit ${limit}`.execute(db);
  return rows;
}

function limitJsonLength(records: StampedRecord[]): StampedRecord[] {
  const page: StampedRecord[] = [];
  let jsonLength = 0;
  for (const record of records) {
    if (jsonLength >= PAGE_JSON_LENGTH) break;
    page.push(record);
    jsonLength += record.jsonLength;
  }
  return page;
}

async function loadChanges(
  db: ServerDatabase,
  districtId: string,
  page: StampedRecord[],
): Promise<Change[]> {
  const changesByEntity = new Map<OfficeEntity, Map<string, Change>>();
  for (const entity of new Set(page.map((record) => record.entity))) {
    const ids = page.filter((record) => record.entity === entity).map(({ id }) => id);
    const changes = await loadLiveChanges(db, districtId, entity, ids);
    changesByEntity.set(entity, indexById(changes));
  }
  return page.map(
    ({ entity, id }) =>
      changesByEntity.get(entity)?.get(id) ?? { entity, id, isDeleted: true, files: [] },
  );
}

async function loadLiveChanges(
  db: ServerDatabase,
  districtId: string,
  entity: OfficeEntity,
  ids: string[],
): Promise<Change[]> {
  const rows: (UntypedValues & { id: string })[] = await selectDistrictRecords(
    db,
    districtId,
    entity,
  )
    .where('id', '=', matchAny(ids))
    .execute();
  const records = rows.map((values) => ({ entity, recordId: values.id, values }));
  const missingPaths = new Set((await listMissingFiles(db, records)).map(buildFilePath));

  return records.map(({ recordId, values }) => {
    const files = listFileFields(entity).flatMap((field) => {
      const fileKey = values[field];
      if (typeof fileKey !== 'string') return [];
      const path = buildFilePath({ entity, recordId, fileKey });
      return missingPaths.has(path) ? [] : { field, path: OFFICE_API_PATH + path };
    });
    return { entity, id: recordId, isDeleted: false, [entity]: toOfficeRecord(values), files };
  });
}
