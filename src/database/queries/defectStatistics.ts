import { sql } from 'kysely';
import type { Period } from '../../domain/dates/period';
import type { DefectGroup, DefectState } from '../../domain/district/defectStatistics';
import type { Database } from '../schema';

/** The defects found within `period`, in their state on `today`. */
export function listDefectGroups(
  db: Database,
  { firstDate, lastDate }: Period,
  today: string,
): Promise<DefectGroup[]> {
  const state = sql<DefectState>`case
    when closedOn is not null then 'fixed'
    when deadline < ${today} then 'overdue'
    else 'open' end`;
  return db
    .selectFrom('defect')
    .select(['area', 'severity', state.as('state'), sql<string>`substr(foundOn, 1, 7)`.as('month')])
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('foundOn', '>=', firstDate)
    .where('foundOn', '<=', lastDate)
    .groupBy(['month', 'area', 'severity', 'state'])
    .execute();
}
