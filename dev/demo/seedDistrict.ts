import { createDistrict } from '../../server/auth/createDistrict';
import { createUser } from '../../server/auth/users';
import type { ServerContext } from '../../server/context';
import { saveFileStream } from '../../server/files/fileStorage';
import { writeToDistrict } from '../../server/sync/districtWriter';
import type { AccountUser } from '../../src/domain/account/account';
import { toLocalDate } from '../../src/domain/dates/calendarDate';
import { ENTITY_NAMES, type RecordBatch } from '../../src/domain/entities/registry';
import type { UserRole } from '../../src/domain/entities/user';
import type { FileReference } from '../../src/domain/sync/protocol';
import { listFileKeys } from '../../src/domain/sync/recordValues';
import defaultLogins from '../logins.json';
import type { DistrictOptions } from './demoContext';
import { generateDistrict } from './generateDistrict';
import { getCyclicItem } from './random';

const MASTER_NAME = 'Martin Rußmann';
const COLLEAGUE_NAMES = ['Jonas Albers', 'Lena Brodersen', 'Nils Asche', 'Merle Funk'];

export interface DemoLogin {
  email: string;
  password: string;
  role: UserRole;
  name?: string;
}

interface SeedOptions extends Partial<Pick<DistrictOptions, 'size' | 'seed' | 'today'>> {
  logins?: readonly DemoLogin[];
}

export interface SeededDistrict {
  districtId: string;
  /** The master first, then the others in the order of `logins`. */
  users: AccountUser[];
  batch: RecordBatch;
}

/** Creates a district with an account for each login, and fills it with generated records. */
export async function seedDistrict(
  context: ServerContext,
  options: SeedOptions = {},
): Promise<SeededDistrict> {
  const { size = 300, seed = 1, today = toLocalDate(context.getNow()) } = options;
  const logins = options.logins ?? (defaultLogins as DemoLogin[]);
  const masterLogin = logins.find((login) => login.role === 'master');
  if (!masterLogin) throw new Error('logins must contain an entry with the role master');

  const { districtId, master } = await createDistrict(context, {
    name: 'Kehrbezirk',
    master: { name: MASTER_NAME, ...masterLogin },
  });
  const users = [master];
  for (const [index, login] of logins.filter((item) => item !== masterLogin).entries()) {
    const name = getCyclicItem(COLLEAGUE_NAMES, index);
    users.push(await createUser(context, districtId, { name, ...login }));
  }
  const batch = await fillDistrict(context, { size, seed, today, districtId, users });
  return { districtId, users, batch };
}

/** Writes generated records and their files to a district that has its users already. */
async function fillDistrict(
  context: ServerContext,
  options: DistrictOptions,
): Promise<RecordBatch> {
  const files = new Map<string, Uint8Array>();
  const batch = generateDistrict({ ...options, onFile: (key, bytes) => files.set(key, bytes) });
  for (const [fileKey, bytes] of files) await saveFileStream(context, fileKey, [bytes]);

  const { district = [], ...newRecords } = batch;
  await writeToDistrict(context, options.districtId, { kind: 'server' }, async (writer) => {
    await writer.updateRecords('district', district);
    await writer.insertRecords(newRecords);
    await writer.confirmFiles(listFileReferences(batch));
  });
  return batch;
}

function listFileReferences(batch: RecordBatch): FileReference[] {
  return ENTITY_NAMES.flatMap((entity) =>
    (batch[entity] ?? []).flatMap((record) =>
      listFileKeys(entity, record).map((fileKey) => ({ entity, recordId: record.id, fileKey })),
    ),
  );
}
