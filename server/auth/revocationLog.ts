import { sql, type Migration } from 'kysely';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileContext } from '../files/fileStorage';
import { syncDirectory } from '../files/fileStorage';

// Each revocation is a row and an empty file of the same name. A restore of the database takes the
// row and leaves the file.

declare module '../database/database' {
  interface ServerTables {
    revocation: { name: string };
  }
}

const REVOCATION_KINDS = ['password', 'account', 'masterRole', 'device'] as const;

export interface Revocation {
  kind: (typeof REVOCATION_KINDS)[number];
  districtId: string;
  /** The id of the user, or of the device. */
  subjectId: string;
}

export type RevocationContext = Pick<FileContext, 'db' | 'filesDirectory'>;

export const revocationMigration: Migration = {
  async up(db) {
    await sql`create table revocation (name text primary key)`.execute(db);
  },
};

export async function prepareLogDirectory({ filesDirectory }: RevocationContext): Promise<string> {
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
  const directory = await prepareLogDirectory(context);
  await writeFile(join(directory, name), '');
  await syncDirectory(directory);
}

/** Calls `repeatRevocation` once for each revocation that has a file and no row. */
export async function replayRevocationLog(
  context: RevocationContext,
  repeatRevocation: (revocation: Revocation) => Promise<void>,
): Promise<void> {
  const rows = await context.db.selectFrom('revocation').select('name').execute();
  const storedNames = new Set(rows.map(({ name }) => name));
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

async function saveRevocationRow({ db }: RevocationContext, name: string): Promise<void> {
  await db.insertInto('revocation').values({ name }).execute();
}
