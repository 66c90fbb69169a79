import { createInterface } from 'node:readline';
import { AppError } from '../../src/domain/errors/appError';
import type { ServerDatabase } from '../database/database';
import { findStoredFile, type FileContext } from '../files/fileStorage';

const SAMPLED_FILE_COUNT = 100;

/** With a wrong `FILES_DIR`, a deletion would leave the files behind with nothing that names them. */
export async function checkFilesDirectory(context: FileContext): Promise<void> {
  const query = context.db.selectFrom('recordFile').select('fileKey').limit(SAMPLED_FILE_COUNT);
  const rows = await query.execute();
  const files = await Promise.all(rows.map(({ fileKey }) => findStoredFile(context, fileKey)));
  if (files.length === 0 || files.some(Boolean)) return;
  throw new AppError(
    'filesNotFound',
    `FILES_DIR ${context.filesDirectory} does not hold the server's files. Nothing was deleted.`,
  );
}

/** Says what is about to be erased, and throws unless the next line of input is its name. */
export async function confirmDistrictDeletion(
  db: ServerDatabase,
  districtId: string,
): Promise<string> {
  const countRows = async (table: 'property' | 'user' | 'invoice'): Promise<string> => {
    const query = db.selectFrom(table).select(db.fn.countAll<string>().as('count'));
    return (await query.where('districtId', '=', districtId).executeTakeFirstOrThrow()).count;
  };
  const { name } = await db
    .selectFrom('district')
    .select('name')
    .where('id', '=', districtId)
    .executeTakeFirstOrThrow();

  process.stderr.write(
    `This erases the district "${name}" for good, with its files and history:
  properties: ${await countRows('property')}
  accounts: ${await countRows('user')}
  invoices: ${await countRows('invoice')}, which the firm must keep for eight years
To go on, type the district's name: `,
  );
  const reader = createInterface({ input: process.stdin });
  const line = await reader[Symbol.asyncIterator]().next();
  reader.close();
  if (!line.done && line.value.trim().normalize() === name.trim().normalize()) return name;
  throw new AppError('notConfirmed', `The input is not "${name}". Nothing was deleted.`);
}
