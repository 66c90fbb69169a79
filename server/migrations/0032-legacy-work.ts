import { sql, type Kysely, type Migration } from 'kysely';
import { splitIntoChunks } from '../../src/domain/collections/splitIntoChunks';
import { deriveDueDates } from '../../src/domain/dueWork/dueDates';
import {
  createEmptyRecords,
  deriveLegacyEntries,
  loadLegacyRecords,
  type LegacyEntry,
  type LegacyRecords,
} from '../../src/domain/work/legacyEntries';

type Database = Kysely<unknown>;

interface Owner {
  districtId: string;
  audience: string[];
}

const PROPERTIES_PER_CHUNK = 500;

// The devices derive their dates in German time, whichever zone the server is in.
const ISO_DATE_IN_GERMANY = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/Berlin' });

// After a restore, the history tells which records the server has.
const CREATIONS_SQL = sql`
  insert into history
    (entity, "recordId", version, "districtId", action, "earlierValues", "authorKind", "changedAt")
  select 'workEntry', id, version, "districtId", 'create', '{}', 'server', "updatedAt"
  from "workEntry" where stamp = 0`;

// A replacement changed its detector in the transaction that created its log entry.
const REPLACED_DEVICES_SQL = sql`
  update "detectorLog" as log set "replacedDevice" = (
    select json_object_agg(name, coalesce(edit."earlierValues" -> name, to_json(detector) -> name))
    from history as creation
    join history as edit on edit.entity = 'detector' and edit."recordId" = log."detectorId"::text
      and edit.action = 'update' and edit."changedAt" = creation."changedAt"
    join detector on detector.id = log."detectorId"
    cross join unnest(array['maker', 'serialNo', 'expiresOn']) as name
    where creation.entity = 'detectorLog' and creation."recordId" = log.id::text
      and creation.action = 'create'
    group by edit.version order by edit.version desc limit 1
  ) where result = 'replaced'`;

/** Turns the dates, visits, measurements and detector logs of version 1.0 into work entries. */
export const legacyWorkMigration: Migration = {
  async up(db) {
    const { rows: properties } = await sql<Owner & { id: string }>`
      select id, "districtId", audience from property`.execute(db);
    for (const chunk of splitIntoChunks(properties, PROPERTIES_PER_CHUNK)) {
      await convertProperties(db, chunk);
    }
    await convertDeletedInstallations(db);
    await CREATIONS_SQL.execute(db);
    await REPLACED_DEVICES_SQL.execute(db);
    await stampNewRows(db, 'workEntry', 'id');
    await stampNewRows(db, 'tombstone', 'recordId');
  },
};

function deriveEntries(records: LegacyRecords): LegacyEntry[] {
  return deriveLegacyEntries(records, (time) => ISO_DATE_IN_GERMANY.format(new Date(time)));
}

async function convertProperties(
  db: Database,
  properties: (Owner & { id: string })[],
): Promise<void> {
  const ids = properties.map(({ id }) => id);
  const recordsById = await loadLegacyRecords(ids, async (entity) => {
    const { rows } = await sql<{ record: { propertyId: string } }>`
      select to_json(record) as record from ${sql.table(entity)} as record
      where "propertyId" = any(${ids})`.execute(db);
    return rows.map(({ record }) => record);
  });

  const rows = properties.flatMap(({ id, ...owner }) =>
    deriveEntries(recordsById.get(id) ?? createEmptyRecords()).map((entry) => ({
      ...entry,
      ...owner,
      jsonLength: JSON.stringify(entry).length,
    })),
  );
  await insertRows(db, 'workEntry', rows);

  // 1.0 listed no undated tasks, and dropped the due dates ahead of a decommissioning.
  const dueDates = [...recordsById.values()]
    .flatMap(({ installation }) => installation)
    .map((installation) => ({ id: installation.id, ...deriveDueDates(installation) }));
  await sql`
    update installation set "sweepDueOn" = due."sweepDueOn",
      "inspectionDueOn" = due."inspectionDueOn", "measurementDueOn" = due."measurementDueOn",
      "surveyDueOn" = due."surveyDueOn", "undatedTasks" = due."undatedTasks"
    from json_populate_recordset(null::installation, ${JSON.stringify(dueDates)}) as due
    where installation.id = due.id`.execute(db);
}

/** A deleted installation can be restored, and its dates must then return with it. */
async function convertDeletedInstallations(db: Database): Promise<void> {
  const { rows } = await sql<
    Owner & { id: string; deletedWithId: string; values: LegacyRecords['installation'][number] }
  >`select "recordId" as id, "districtId", audience, "deletedWithId", "values"
    from tombstone where entity = 'installation'`.execute(db);
  const tombstones = rows.flatMap(({ id, values: installation, ...origin }) =>
    deriveEntries({ ...createEmptyRecords(), installation: [{ ...installation, id }] }).map(
      ({ id: recordId, ...values }) => ({
        ...origin,
        entity: 'workEntry',
        recordId,
        propertyId: values.propertyId,
        values,
      }),
    ),
  );
  await insertRows(db, 'tombstone', tombstones);
}

async function insertRows(db: Database, table: string, rows: object[]): Promise<void> {
  const newRows = rows.map((row) => ({ ...row, version: 1, updatedAt: 'now', stamp: 0 }));
  await sql`
    insert into ${sql.table(table)}
    select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(newRows)})`.execute(
    db,
  );
}

/** Gives each row with the stamp 0 its own one after the district's clock, and advances that. */
async function stampNewRows(db: Database, table: string, idColumn: string): Promise<void> {
  await sql`
    with stamped as (
      update ${sql.table(table)} as record set stamp = numbered.stamp
      from (
        select ${sql.ref(idColumn)} as key,
          clock.stamp + row_number() over (partition by "districtId") as stamp
        from ${sql.table(table)} as unstamped join "districtClock" as clock using ("districtId")
        where unstamped.stamp = 0
      ) as numbered
      where ${sql.ref(`record.${idColumn}`)} = numbered.key and record.stamp = 0
      returning record."districtId", record.stamp
    )
    update "districtClock" as clock set stamp = latest.stamp
    from (select "districtId", max(stamp) as stamp from stamped group by "districtId") as latest
    where clock."districtId" = latest."districtId"`.execute(db);
}
