import { sql } from 'kysely';
import { MAX_YEARS_BETWEEN_SURVEYS, type HouseCheck } from '../../domain/audit/audit';
import { addToDate } from '../../domain/dates/calendarDate';
import type { Database, Sql } from '../schema';
import { listCandidateFindings, selectValues } from './auditCandidates';
import {
  selectEnergyLawBreaches,
  selectMissingProofs,
  selectOldAppliances,
  selectOverdueDefects,
  selectUnreportedChecks,
  selectUnreportedDangers,
} from './auditMatters';
import { listChecksLackingDecree } from './statutoryChecks';
import { matchEffectiveInProperty } from './voidConditions';
import { matchFireplacesInUse } from './workConditions';

/** `date` is the last survey of the fireplace that has waited longest, if it has had one. */
function selectLateSurveys(today: string): Sql {
  const earliestDate = addToDate(today, -MAX_YEARS_BETWEEN_SURVEYS, 'years');
  // A new fireplace does not postpone the survey of its house.
  const houseSurveyDate = sql`(
    select max(surveyDoneOn) from ${sql.table('installation')} as other
    where other.propertyId = installation.propertyId)`;
  return sql`
    select propertyId, null, null, null, nullif(min(ifnull(surveyDoneOn, '')), '')
    from ${sql.table('installation')}
    where +(${matchFireplacesInUse(today)})
      and (coalesce(surveyDoneOn, commissionedOn, '') < ${earliestDate}
        or surveyDoneOn is null and ${houseSurveyDate} < ${earliestDate})
    group by +propertyId`;
}

/** Those that need work which no current decree names. It uses the index `installation_undecreed`. */
export function matchUndecreedFireplaces(today: string): Sql {
  return sql`${matchFireplacesInUse(today)} and decreeSchedules is null
    and (coalesce(sweepDueOn, inspectionDueOn, measurementDueOn) is not null or undatedTasks != '[]')`;
}

/** The houses with a fireplace that no decree has named since a survey or acceptance. */
function selectHousesUndecreedSinceCheck(today: string): Sql {
  return sql`(
    select distinct propertyId as id from ${sql.table('statutoryCheck')}
    where kind != 'causeCheck' and exists (
      select 1 from ${sql.table('installation')}
      where installation.propertyId = statutoryCheck.propertyId and ${matchFireplacesInUse(today)}
        and not exists (
          select 1 from ${sql.table('decree')}
          where decree.propertyId = installation.propertyId and issuedOn >= statutoryCheck.date
            and instr(decreeRows, installation.id) and ${matchEffectiveInProperty('decree')})))`;
}

/** `sourceId` and `date` are those of a finished survey or acceptance that awaits a decree. */
async function selectMissingDecrees(today: string, db: Database): Promise<Sql> {
  const checks = await listCandidateFindings(db, selectHousesUndecreedSinceCheck(today), (ids) =>
    listChecksLackingDecree(db, today, ...ids),
  );
  return sql`
    select propertyId, sourceId, null, null, max(date) from (
      ${selectValues(checks.map((check) => [check.propertyId, check.id, check.date]))}
      union all
      select propertyId, null, null from ${sql.table('installation')}
      where ${matchUndecreedFireplaces(today)})
    group by propertyId`;
}

function selectHousesWithFireplace(today: string): Sql {
  return sql`select distinct propertyId from ${sql.table('installation')} where ${matchFireplacesInUse(today)}`;
}

/** SchfHwG § 19(1) no. 1: the house has an owner or manager on file, or else each of its flats. */
function selectMissingOwners(today: string): Sql {
  const matchOwners = (condition: Sql): Sql => sql`exists (
    select 1 from ${sql.table('contact')}
    where contact.propertyId = house.propertyId and role in ('owner', 'manager') and ${condition})`;
  return sql`
    select propertyId, null, null, null, null from (${selectHousesWithFireplace(today)}) as house
    where not ${matchOwners(sql`unitId is null`)} and (not ${matchOwners(sql`true`)} or exists (
      select 1 from ${sql.table('unit')}
      where unit.propertyId = house.propertyId and not ${matchOwners(sql`unitId = unit.id`)}))`;
}

/** Each selects `propertyId, sourceId, matterType, periodEnd, date`, in this order. */
export const AUDIT_SOURCES: Record<
  HouseCheck,
  (today: string, db: Database) => Sql | Promise<Sql>
> = {
  unreportedDanger: selectUnreportedDangers,
  missingProof: selectMissingProofs,
  overdueDefect: selectOverdueDefects,
  energyLaw: selectEnergyLawBreaches,
  unreportedCheck: () => selectUnreportedChecks('causeCheck', sql`kind = 'causeCheck'`),
  lateSurvey: selectLateSurveys,
  missingDecree: selectMissingDecrees,
  missingOwner: selectMissingOwners,
  oldAppliance: selectOldAppliances,
};
