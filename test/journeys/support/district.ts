import { randomUUID } from 'node:crypto';
import { seedDistrict } from '../../../dev/demo/seedDistrict';
import type { ServerContext } from '../../../server/context';
import { writeToDistrict, type DistrictWriter } from '../../../server/sync/districtWriter';
import type { AccountUser } from '../../../src/domain/account/account';
import type { RecordBatch } from '../../../src/domain/entities/registry';

export interface Login {
  email: string;
  password: string;
}

const USER_KEYS = ['master', 'employee', 'colleague'] as const;
export type UserKey = (typeof USER_KEYS)[number];

export interface JourneyDistrict extends Record<UserKey, AccountUser & Login> {
  id: string;
  /** The generated records. */
  batch: RecordBatch;
  /** Writes on the server, as the master. */
  write<Result>(work: (writer: DistrictWriter) => Promise<Result>): Promise<Result>;
  /** Reads this district's rows of a PostgreSQL table. */
  readRows<Row = Record<string, unknown>>(table: string, filter?: object): Promise<Row[]>;
}

const PASSWORD = 'journey-password';

export async function createJourneyDistrict(
  context: ServerContext,
  size: number,
): Promise<JourneyDistrict> {
  const suffix = randomUUID().slice(0, 6);
  const logins = USER_KEYS.map((key) => ({
    email: `${key}.${suffix}@example.com`,
    password: PASSWORD,
    role: key === 'master' ? key : ('employee' as const),
  }));
  const { districtId, users, batch } = await seedDistrict(context, { size, logins });
  const getUser = (index: number) => ({ ...users[index]!, password: PASSWORD });
  const [master, employee, colleague] = [getUser(0), getUser(1), getUser(2)];

  return {
    id: districtId,
    master,
    employee,
    colleague,
    batch,
    write: (work) =>
      writeToDistrict(context, districtId, { kind: 'server', userId: master.id }, work),
    async readRows(table, filter = {}) {
      const { rows } = await context.pool.query(
        `select * from "${table}" as record where to_jsonb(record) @> $1`,
        [{ ...filter, districtId }],
      );
      return rows;
    },
  };
}
