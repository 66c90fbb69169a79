import { buildWorkSchedule, type WorkSchedule } from '../../domain/calendar/workSchedule';
import type { EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';
import { listActiveUsers } from './users';

export interface UserSchedule {
  user: EntityRecord<'user'>;
  schedule: WorkSchedule;
}

export async function findWorkingTime(
  db: Database,
  userId: string,
): Promise<EntityRecord<'workingTime'> | null> {
  const query = db.selectFrom('workingTime').selectAll().where('userId', '=', userId);
  return (await query.executeTakeFirst()) ?? null;
}

export async function loadWorkSchedule(db: Database, userId: string): Promise<WorkSchedule> {
  const [workingTime, federalState] = await Promise.all([
    findWorkingTime(db, userId),
    findFederalState(db),
  ]);
  return buildWorkSchedule(workingTime, federalState);
}

/** Of the active users, by name. */
export async function listUserSchedules(db: Database): Promise<UserSchedule[]> {
  const [users, workingTimes, federalState] = await Promise.all([
    listActiveUsers(db),
    db.selectFrom('workingTime').selectAll().execute(),
    findFederalState(db),
  ]);
  return users.map((user) => {
    const workingTime = workingTimes.find(({ userId }) => userId === user.id) ?? null;
    return { user, schedule: buildWorkSchedule(workingTime, federalState) };
  });
}

async function findFederalState(db: Database): Promise<EntityRecord<'district'>['federalState']> {
  const district = await db.selectFrom('district').select('federalState').executeTakeFirst();
  return district?.federalState ?? null;
}
