import { buildWorkSchedule, type WorkSchedule } from '../../domain/calendar/workSchedule';
import type { EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';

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
