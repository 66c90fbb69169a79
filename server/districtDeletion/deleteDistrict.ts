import { rm } from 'node:fs/promises';
import { sql } from 'kysely';
import { ENTITY_NAMES } from '../../src/domain/entities/registry';
import type { AuthContext } from '../auth/authContext';
import { listDevices } from '../auth/devices';
import { logRevocation } from '../auth/revocationLog';
import type { ServerDatabase } from '../database/database';
import { findStoredFile, listTemporaryFiles, type FileStorage } from '../files/fileStorage';
import { signalUser } from '../push/userSignals';
import { writeToDistrict } from '../sync/districtWriter';
import { markDistrictDeleted } from './deletedDistricts';
import { listOwnedTables } from './ownedTables';

const DISTRICT_KEYS = sql`(select key from "districtKey")`;

/** Erases a district's records, history, accounts, jobs and files, under its write lock. */
export function deleteDistrict(context: AuthContext, districtId: string): Promise<void> {
  return writeToDistrict(context, districtId, { kind: 'server' }, async ({ db }) => {
    const devices = await listDevices({ ...context, db }, districtId);
    await markDistrictDeleted(db, districtId, context.getNow());
    await collectDistrictKeys(db, districtId);
    const fileKeys = await listExclusiveFileKeys(db);
    await deleteRows(db, districtId);
    await deleteJobs(db);
    for (const { userId } of devices) await signalUser(db, userId);
    // Before the commit, so that after a failure the rows still name the files for the next run.
    await deleteFiles(context, fileKeys, devices);
    await logRevocation(
      { ...context, db },
      { kind: 'district', districtId, subjectId: districtId },
    );
  });
}

/** Fills `districtKey` with the ids and e-mail addresses by which other rows name the district's. */
async function collectDistrictKeys(db: ServerDatabase, districtId: string): Promise<void> {
  const isOfDistrict = sql`"districtId" = ${districtId}`;
  const isOfUsers = sql`"userId" in (select id from "user" where ${isOfDistrict})`;
  const queries = [
    ...ENTITY_NAMES.map((name) => sql`select id from ${sql.table(name)} where ${isOfDistrict}`),
    sql`select "recordId" from tombstone where ${isOfDistrict}`,
    sql`select id from device where ${isOfUsers}`,
    sql`select email from credential where ${isOfUsers}`,
  ];
  await sql`create temporary table "districtKey" (key text) on commit drop`.execute(db);
  for (const query of queries) await sql`insert into "districtKey" ${query}`.execute(db);
  await sql`analyze "districtKey"`.execute(db);
}

/** A file is stored once, however many districts have uploaded its bytes. */
async function listExclusiveFileKeys(db: ServerDatabase): Promise<string[]> {
  const { rows } = await sql<{ fileKey: string }>`
    select "fileKey" from "recordFile" left join "districtKey" on key = "recordId"
    group by "fileKey" having every(key is not null)`.execute(db);
  return rows.map(({ fileKey }) => fileKey);
}

/** One statement, at whose end PostgreSQL checks the foreign keys, so the order does not matter. */
async function deleteRows(db: ServerDatabase, districtId: string): Promise<void> {
  const deletions = (await listOwnedTables(db)).map(({ name, ownerColumn }, index) => {
    const column = sql.ref(ownerColumn);
    const isOwned =
      ownerColumn === 'districtId'
        ? sql`${column} = ${districtId}`
        : sql`${column}::text in ${DISTRICT_KEYS}`;
    return sql`${sql.id(`deletion${index}`)} as (delete from ${sql.id(name)} where ${isOwned})`;
  });
  await sql`with ${sql.join(deletions)} select`.execute(db);
}

/** pg-boss deletes jobs only by their ids, and its archive not at all. */
async function deleteJobs(db: ServerDatabase): Promise<void> {
  for (const table of ['pgboss.job', 'pgboss.archive']) {
    await sql`
      delete from ${sql.table(table)} where id in (
        select id from ${sql.table(table)}, jsonb_path_query(data, '$.*') as value
        where value #>> '{}' in ${DISTRICT_KEYS})`.execute(db);
  }
}

async function deleteFiles(
  storage: FileStorage,
  fileKeys: readonly string[],
  devices: readonly { id: string }[],
): Promise<void> {
  for (const fileKey of fileKeys) {
    const file = await findStoredFile(storage, fileKey);
    if (file) await rm(file.path);
  }
  // A partial upload is named after its device.
  for (const path of await listTemporaryFiles(storage)) {
    if (devices.some(({ id }) => path.includes(id))) await rm(path, { force: true });
  }
}
