import { buildWorkSchedule, type WorkSchedule } from '../../domain/calendar/workSchedule';
import type { EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';
import { listActiveUsers } from './users';

export async function findWorkingTime(
  db: Database,
  userId: string,
): Promise<EntityRecord<'workingTime'> | null> {
  const query = db.selectFrom('workingTime').selectAll().where('userId', '=', userId);
  return (await query.executeTakeFirst()) ?? null;
}

export async function loadWorkSchedule(db: Database, userId: string): Promise<WorkSchedule> {
  const district = await db.selectFrom('district').select('federalState').executeTakeFirst();
  return buildWorkSchedule(await findWorkingTime(db, userId), district?.federalState ?? null);
}

/** Of the active users, by name. */
export async function listUserSchedules(
  db: Database,
): Promise<{ user: EntityRecord<'user'>; schedule: WorkSchedule }[]> {
  const users = await listActiveUsers(db);
  return Promise.all(
    users.map(async (user) => ({ user, schedule: await loadWorkSchedule(db, user.id) })),
  );
}
