import { sql, type RawBuilder } from 'kysely';
import { ENTITY_NAMES } from '../../../src/domain/entities/registry';
import type { UserRole } from '../../../src/domain/entities/user';
import { EVERYONE } from '../access';
import { applyPropertyAssignee, needsLoan } from './assignment';
import { updateValues } from './mutations';
import type { UnitOfWork } from './unitOfWork';

/** Gives the planned appointments that only a master may keep to the assignees of their properties. */
export async function handOverAppointments(unit: UnitOfWork, userId: string): Promise<void> {
  const appointments = await unit.db
    .selectFrom('appointment')
    .select('id')
    .where('districtId', '=', unit.districtId)
    .where('userId', '=', userId)
    .where('status', '=', 'planned')
    .execute();
  for (const { id } of appointments) {
    const state = await unit.cache.getState('appointment', id);
    if (!(await needsLoan(unit, 'appointment', state.values))) continue;
    await updateValues(unit, state, await applyPropertyAssignee(unit, state.values));
  }
}

/** Makes the user's next pull add or remove the records that only a master receives. */
export async function redeliverRecords(
  unit: UnitOfWork,
  userId: string,
  role: UserRole,
): Promise<void> {
  const isMasterOnly = sql`"districtId" = ${unit.districtId} and not audience && ${[userId, EVERYONE]}`;
  if (role === 'master') await restampRecords(unit, isMasterOnly);
  else await evictRecords(unit, userId, isMasterOnly);
}

async function restampRecords(unit: UnitOfWork, condition: RawBuilder<unknown>): Promise<void> {
  for (const table of ENTITY_NAMES.map((entity) => sql.table(entity))) {
    await executeWithStamps(
      unit,
      (stamp) => sql`
        update ${table} set stamp = restamped.stamp
        from (select id, ${stamp} as stamp from ${table} where ${condition}) as restamped
        where restamped.id = ${table}.id`,
    );
  }
}

/** Also evicts deleted records, whose tombstones an employee no longer receives. */
function evictRecords(
  unit: UnitOfWork,
  userId: string,
  condition: RawBuilder<unknown>,
): Promise<void> {
  const queries = [
    sql`select entity, "recordId", "districtId" from tombstone where ${condition}`,
    ...ENTITY_NAMES.map(
      (entity) =>
        sql`select ${entity}, id::text, "districtId" from ${sql.table(entity)} where ${condition}`,
    ),
  ];
  return executeWithStamps(
    unit,
    (stamp) => sql`
      insert into eviction (entity, "recordId", "districtId", "userId", stamp)
      select *, ${userId}, ${stamp} from (${sql.join(queries, sql` union all `)}) as evicted`,
  );
}

/** Gives each row that the statement writes a stamp of its own. */
async function executeWithStamps(
  unit: UnitOfWork,
  buildStatement: (stamp: RawBuilder<unknown>) => RawBuilder<unknown>,
): Promise<void> {
  const stamp = sql`${unit.reserveStamp()}::bigint + row_number() over ()`;
  const { numAffectedRows } = await buildStatement(stamp).execute(unit.db);
  unit.lock.stamp += Number(numAffectedRows);
}
