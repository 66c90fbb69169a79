import { sql, type Migration } from 'kysely';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileContext } from '../files/fileStorage';
import { syncDirectory } from '../files/fileStorage';
import type { Logger } from '../logging';

// Each revocation is a row and an empty file of the same name. A restore of the database takes the
// row and leaves the file.

declare module '../database/database' {
  interface ServerTables {
    revocation: { name: string };
  }
}

const RETRY_DELAY_MS = 60_000;
const REVOCATION_KINDS = ['password', 'account', 'masterRole', 'device', 'district'] as const;

export interface Revocation {
  kind: (typeof REVOCATION_KINDS)[number];
  districtId: string;
  /** The id of the user, the device or the deleted district. */
  subjectId: string;
}

export type RevocationContext = Pick<FileContext, 'db' | 'filesDirectory'> & { log: Logger };

export const revocationMigration: Migration = {
  async up(db) {
    await sql`create table revocation (name text primary key)`.execute(db);
  },
};

async function prepareLogDirectory({ filesDirectory }: RevocationContext): Promise<string> {
  const directory = join(filesDirectory, 'revocations');
  await mkdir(directory, { recursive: true, mode: 0o700 });
  return directory;
}

/** `context.db` is the transaction that revokes. */
export async function logRevocation(
  context: RevocationContext,
  { kind, districtId, subjectId }: Revocation,
): Promise<void> {
  const name = [kind, districtId, subjectId, randomUUID()].join('.');
  await saveRevocationRow(context, name);
  await writeLogFile(context, name);
}

/** Writes the files that an earlier process could not. */
export async function completeRevocationLog(context: RevocationContext): Promise<void> {
  const fileNames = new Set(await readdir(await prepareLogDirectory(context)));
  for (const name of await listRevocationNames(context)) {
    if (!fileNames.has(name)) await writeLogFile(context, name);
  }
}

/** A full disk must not keep a lost phone signed in, so a failure is retried in the background. */
async function writeLogFile(context: RevocationContext, name: string): Promise<void> {
  try {
    const directory = await prepareLogDirectory(context);
    await writeFile(join(directory, name), '');
    await syncDirectory(directory);
  } catch (error) {
    context.log.warn({ err: error }, 'Writing to FILES_DIR/revocations failed');
    setTimeout(() => void writeLogFile(context, name), RETRY_DELAY_MS).unref();
  }
}

/** Calls `repeatRevocation` once for each revocation that has a file and no row. */
export async function replayRevocationLog(
  context: RevocationContext,
  repeatRevocation: (revocation: Revocation) => Promise<void>,
): Promise<void> {
  const storedNames = new Set(await listRevocationNames(context));
  for (const name of await readdir(await prepareLogDirectory(context))) {
    const revocation = parseRevocation(name);
    if (!revocation || storedNames.has(name)) continue;
    await repeatRevocation(revocation);
    await saveRevocationRow(context, name);
  }
}

function parseRevocation(name: string): Revocation | null {
  const [prefix, districtId, subjectId] = name.split('.');
  const kind = REVOCATION_KINDS.find((option) => option === prefix);
  return kind && districtId && subjectId ? { kind, districtId, subjectId } : null;
}

async function listRevocationNames({ db }: RevocationContext): Promise<string[]> {
  const rows = await db.selectFrom('revocation').select('name').execute();
  return rows.map(({ name }) => name);
}

async function saveRevocationRow({ db }: RevocationContext, name: string): Promise<void> {
  await db.insertInto('revocation').values({ name }).execute();
}
