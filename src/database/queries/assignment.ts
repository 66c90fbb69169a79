import { sql, type SelectQueryBuilder } from 'kysely';
import type { Street } from '../../domain/addresses/street';
import { isEmptyWorkload, type Workload } from '../../domain/district/transfer';
import type { EntityRecord } from '../../domain/entities/registry';
import { parseSearchQuery } from '../../domain/text/searchText';
import type { Database, DeviceSchema } from '../schema';
import { matchAllTerms } from './searchConditions';
import { listStreets, matchStreet } from './streets';

export type Assignee = Pick<EntityRecord<'user'>, 'id' | 'name' | 'role' | 'active'> &
  Pick<Workload, 'propertyCount'>;

export type UserWorkload = Assignee & Workload;

export interface StreetAssignee {
  userId: string;
  name: string;
  propertyCount: number;
}

export interface AssignedStreet extends Street {
  /** In descending order of `propertyCount`. */
  assignees: StreetAssignee[];
}

export type AssignedProperty = Pick<
  EntityRecord<'property'>,
  'id' | 'street' | 'houseNo' | 'city' | 'customerNo' | 'assignedUserId'
>;

type StreetPropertyQuery = SelectQueryBuilder<
  DeviceSchema & { streetKey: { value: string } },
  'streetKey' | 'user' | 'property',
  object
>;

/** By name, deactivated users included. */
export function listWorkloads(db: Database): Promise<UserWorkload[]> {
  const plannedCounts = db
    .selectFrom('appointment')
    .select(({ fn }) => ['userId', fn.countAll<number>().as('count')])
    .where('status', '=', 'planned')
    .groupBy('userId');
  return selectAssignees(db)
    .leftJoin(plannedCounts.as('planned'), 'planned.userId', 'user.id')
    .select(({ fn, lit }) => fn.coalesce('planned.count', lit(0)).as('appointmentCount'))
    .execute();
}

export async function hasWorkload(db: Database, userId: string): Promise<boolean> {
  const workloads = await listWorkloads(db);
  return workloads.some((workload) => workload.id === userId && !isEmptyWorkload(workload));
}

/** Like `listWorkloads`, without reading the appointments. */
export function listAssignees(db: Database): Promise<Assignee[]> {
  return selectAssignees(db).execute();
}

function selectAssignees(db: Database): SelectQueryBuilder<DeviceSchema, 'user', Assignee> {
  return db
    .selectFrom('user')
    .select(['id', 'name', 'role', 'active'])
    .select(({ selectFrom, fn }) =>
      selectFrom('property')
        .select(fn.countAll<number>().as('count'))
        .whereRef('property.assignedUserId', '=', 'user.id')
        .as('propertyCount'),
    )
    .orderBy('name')
    .$narrowType<{ propertyCount: number }>();
}

/** The cross joins fix the loop order: one index range for each street and user. */
export function selectStreetProperties(db: Database, streetKeys: string[]): StreetPropertyQuery {
  return db
    .selectFrom(sql<{ value: string }>`json_each(${JSON.stringify(streetKeys)})`.as('streetKey'))
    .crossJoin('user')
    .crossJoin('property')
    .whereRef('property.assignedUserId', '=', 'user.id')
    .where(matchStreet({ key: sql.ref<string>('streetKey.value') }));
}

export async function listAssignedStreets(db: Database): Promise<AssignedStreet[]> {
  const streets = new Map<string, AssignedStreet>();
  for (const street of await listStreets(db)) streets.set(street.key, { ...street, assignees: [] });
  const assignees = await selectStreetProperties(db, [...streets.keys()])
    .select(['streetKey.value as streetKey', 'user.id as userId', 'user.name'])
    .select(({ fn }) => fn.countAll<number>().as('propertyCount'))
    .groupBy(['streetKey.value', 'user.id'])
    .orderBy('propertyCount', 'desc')
    .execute();
  for (const { streetKey, ...assignee } of assignees)
    streets.get(streetKey)?.assignees.push(assignee);
  return [...streets.values()];
}

/** In address order. A null `assigneeId` selects everyone's. */
export function listAssignedProperties(
  db: Database,
  searchText: string,
  assigneeId: string | null,
  limit: number,
): Promise<AssignedProperty[]> {
  const query = db
    .selectFrom('property')
    .select(['id', 'street', 'houseNo', 'city', 'customerNo', 'assignedUserId'])
    .where(matchAllTerms('property', parseSearchQuery(searchText)))
    .orderBy('sortKey')
    .limit(limit);
  return (assigneeId ? query.where('assignedUserId', '=', assigneeId) : query).execute();
}
