import { sql } from 'kysely';
import { matchAny } from '../recordQueries';
import { isSameAudience, listBorrowerIds, needsLoan } from './assignment';
import { getStatePropertyId, getWriteAction, isDeleted, type Transition } from './recordState';
import type { UnitOfWork } from './unitOfWork';

// An employee with a planned appointment on someone else's property has that property on loan.

/** Starts the loans that `savedTransitions` require, and sets the end of those that they do not. */
export async function updateLoans(unit: UnitOfWork, savedTransitions: Transition[]): Promise<void> {
  const propertyIds = await listAffectedPropertyIds(unit, savedTransitions);
  if (propertyIds.length === 0) return;
  const today = sql`(${unit.now}::timestamptz at time zone 'Europe/Berlin')::date`;
  const endOfTomorrow = sql`(${today} + 2)::timestamp at time zone 'Europe/Berlin'`;
  await sql`
    with required as (
      select distinct appointment."propertyId", appointment."userId"
      from appointment
      join property on property.id = appointment."propertyId"
      join "user" on "user".id = appointment."userId"
      where appointment."propertyId" = ${matchAny(propertyIds)} and appointment.status = 'planned'
        and "user".role = 'employee' and "user".id <> property."assignedUserId"
    ), started as (
      insert into loan ("propertyId", "userId") select * from required
      on conflict ("propertyId", "userId") do update set "endsAt" = null
    )
    update loan set "endsAt" = ${endOfTomorrow}
    where "propertyId" = ${matchAny(propertyIds)} and "endsAt" is null
      and ("propertyId", "userId") not in (select * from required)`.execute(unit.db);
  await updateLoanAudiences(unit, propertyIds);
}

async function listAffectedPropertyIds(
  unit: UnitOfWork,
  transitions: Transition[],
): Promise<string[]> {
  const states = transitions
    .filter(({ after }) => after.entity === 'appointment' || after.entity === 'property')
    .filter((transition) => getWriteAction(transition) !== null)
    .flatMap(({ before, after }) => (before ? [before, after] : [after]));
  const propertyIds = new Set<string>();
  for (const state of states) {
    const property = await unit.cache.getState('property', getStatePropertyId(state) as string);
    const isOnLoan = listBorrowerIds(state.entity === 'property' ? state : property).length > 0;
    if (isOnLoan || (await needsLoan(unit, state.entity, state.values))) {
      propertyIds.add(property.recordId);
    }
  }
  return [...propertyIds];
}

/** Makes each property's audience its assignee and the users of its stored loans. */
export async function updateLoanAudiences(unit: UnitOfWork, propertyIds: string[]): Promise<void> {
  const loans = await unit.db
    .selectFrom('loan')
    .select(['propertyId', sql<string[]>`array_agg("userId")`.as('userIds')])
    .where('propertyId', '=', matchAny(propertyIds))
    .groupBy('propertyId')
    .execute();
  const borrowerIds = new Map(loans.map(({ propertyId, userIds }) => [propertyId, userIds]));
  await unit.cache.loadRecords(propertyIds.map((recordId) => ({ entity: 'property', recordId })));

  for (const propertyId of propertyIds) {
    const property = await unit.cache.getState('property', propertyId);
    const assigneeId = property.values.assignedUserId as string;
    const audience = [...new Set([assigneeId, ...(borrowerIds.get(propertyId) ?? [])])];
    if (isDeleted(property) || isSameAudience(property.audience, audience)) continue;
    unit.restampRecord(property, audience);
  }
}
