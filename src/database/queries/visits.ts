import { getDaySpan } from '../../domain/calendar/timeSpan';
import { sortByText } from '../../domain/collections/sortByText';
import type { EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';
import { listPropertyRecords } from './records';

/** The latest measurement of each appliance and type on `date`. */
export async function listDayMeasurements(
  db: Database,
  propertyId: string,
  date: string,
): Promise<EntityRecord<'measurement'>[]> {
  const { start, end } = getDaySpan(date);
  const allMeasurements = await listPropertyRecords(db, 'measurement', propertyId);
  const measurements = sortByText(
    allMeasurements.filter(({ takenAt }) => takenAt >= start && takenAt < end),
    ({ takenAt }) => takenAt,
  );
  const latestByKey = new Map(
    measurements.map((record) => [record.installationId + record.type, record]),
  );
  return [...latestByKey.values()];
}

/** The visits that found no access. */
export function listMissedVisits(
  db: Database,
  propertyIds: string[],
): Promise<Pick<EntityRecord<'visit'>, 'followUpId' | 'finishedAt'>[]> {
  return db
    .selectFrom('visit')
    .select(['followUpId', 'finishedAt'])
    .where('propertyId', 'in', propertyIds)
    .where('outcome', '=', 'noAccess')
    .execute();
}
