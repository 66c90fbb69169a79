import { sql, type RawBuilder } from 'kysely';
import { MAX_YEARS_BETWEEN_SURVEYS, type HouseCheck } from '../../domain/audit/audit';
import { addToDate } from '../../domain/dates/calendarDate';
import { PROOF_DEADLINE_DAYS } from '../../domain/decrees/decreedWork';
import { DECREED_TASKS } from '../../domain/decrees/decreeSchedule';
import type { MatterType } from '../../domain/entities/enforcementStep';
import { APPLIANCE_TYPES, FUELS } from '../../domain/entities/installation';
import type { EntityName } from '../../domain/entities/registry';
import { assessOldAppliance } from '../../domain/installations/oldAppliances';
import { isSolidFuel, REGULATED_FROM_KW } from '../../domain/measurement/statutoryLimits';
import {
  matchFireplacesInUse,
  matchOldAppliances,
  OPEN_DEFECTS,
  UNMET_ENERGY_LAW,
} from './workConditions';

type Sql = RawBuilder<unknown>;

const UNDATED_STOVE = {
  fuel: 'wood',
  nominalKw: null,
  commissionedOn: null,
  ratingPlateOn: null,
  operatingGround: null,
} as const;
const TYPES_NEEDING_A_GROUND = APPLIANCE_TYPES.filter(
  (applianceType) => assessOldAppliance({ ...UNDATED_STOVE, applianceType })?.ground === null,
);

/** Whether the row `alias` of an append-only `table` is neither a void nor voided. */
function matchEffective(table: EntityName, alias: string = table): Sql {
  const row = sql.id(alias);
  return sql`${row}.voidsId is null and not exists (
    select 1 from ${sql.table(table)} as void
    where void.propertyId = ${row}.propertyId and void.voidsId = ${row}.id)`;
}

/** Whether the enclosing `finding` has a step that meets `condition`. */
function matchSteps(condition: Sql): Sql {
  return sql`exists (
    select 1 from ${sql.table('enforcementStep')} as step
    where step.propertyId = finding.propertyId and step.sourceId = finding.sourceId
      and step.matterType = finding.matterType and step.periodEnd is finding.periodEnd
      and (finding.matterType != 'energyLaw' or step.date >= finding.date)
      and (${condition}) and ${matchEffective('enforcementStep', 'step')})`;
}

const IS_REPORTED = matchSteps(sql`stage = 'reported'`);
const IS_OWNER_TOLD = matchSteps(sql`stage != 'reported'`);

/** Whether the owner or the authority has the next move, as `findDueStage` decides it. */
function matchWaiting(today: string): Sql {
  return sql`(${IS_OWNER_TOLD} and (firstDeadline >= ${today} is true
    or ${matchSteps(sql`stage = 'reported' or step.deadline >= ${today}`)}))`;
}

interface MatterSource {
  matterType: MatterType;
  table: EntityName;
  date: Sql;
  firstDeadline?: Sql;
  periodEnd?: Sql;
  /** On a row of `table`. */
  condition: Sql;
  /** On that row as `finding`. */
  isUnresolved: Sql;
}

function selectMatters({
  matterType,
  table,
  date,
  firstDeadline,
  periodEnd,
  condition,
  isUnresolved,
}: MatterSource): Sql {
  return sql`
    select propertyId, sourceId, matterType, periodEnd, date from (
      select propertyId, id as sourceId, ${sql.lit(matterType)} as matterType, ${date} as date,
        ${periodEnd ?? null} as periodEnd, ${firstDeadline ?? null} as firstDeadline
      from ${sql.table(table)} where ${condition}) as finding
    where ${isUnresolved}`;
}

function selectUnreportedDangers(): Sql {
  const isUnresolved = sql`not ${matchSteps(sql`stage = 'reported' and isDanger`)}`;
  const defects = selectMatters({
    matterType: 'defect',
    table: 'defect',
    date: sql`foundOn`,
    condition: sql`${OPEN_DEFECTS} and severity = 'danger'`,
    isUnresolved,
  });
  return sql`${defects} union all ${selectUnreportedChecks('shutdown', sql`result = 'shutDown'`)}`;
}

function selectUnreportedChecks(matterType: MatterType, condition: Sql): Sql {
  return selectMatters({
    matterType,
    table: 'statutoryCheck',
    date: sql`date`,
    condition: sql`${condition} and ${matchEffective('statutoryCheck')}`,
    isUnresolved: sql`not ${IS_REPORTED}`,
  });
}

/** One row for each house and period, with one of its fireplaces. */
function selectMissingProofs(today: string): Sql {
  const endedBefore = addToDate(today, -PROOF_DEADLINE_DAYS, 'days');
  const queries = DECREED_TASKS.map((task) => {
    const periodEnd = sql.ref(`${task}DueOn`);
    return selectMatters({
      matterType: 'missingProof',
      table: 'installation',
      date: periodEnd,
      periodEnd,
      condition: sql`
        propertyId in (select id from ${sql.table('property')} where outsideFirm is not null)
        and ${sql.ref(`${task}DueFrom`)} is not null and ${periodEnd} < ${endedBefore}
        and ${matchFireplacesInUse(today)}`,
      isUnresolved: sql`not ${IS_REPORTED}`,
    });
  });
  return sql`
    select propertyId, min(sourceId), matterType, periodEnd, date
    from (${sql.join(queries, sql` union all `)}) group by propertyId, periodEnd`;
}

function selectOverdueDefects(today: string): Sql {
  return selectMatters({
    matterType: 'defect',
    table: 'defect',
    date: sql`foundOn`,
    condition: sql`${OPEN_DEFECTS} and deadline < ${today} and severity != 'danger'`,
    isUnresolved: sql`not ${matchWaiting(today)}`,
  });
}

function selectEnergyLawBreaches(today: string): Sql {
  const source = {
    matterType: 'energyLaw',
    table: 'energyLawCheck',
    date: sql`checkedOn`,
    firstDeadline: sql`deadline`,
  } as const;
  const controls = selectMatters({
    ...source,
    condition: sql`${UNMET_ENERGY_LAW} and item = 'controls'`,
    isUnresolved: sql`not ${IS_REPORTED}`,
  });
  const allItems = selectMatters({
    ...source,
    condition: UNMET_ENERGY_LAW,
    isUnresolved: sql`not ${matchWaiting(today)}`,
  });
  return sql`${controls} union ${allItems}`;
}

/** Also those without any date, whose age nobody has established. */
function selectOldAppliances(today: string): Sql {
  const datedAppliances = selectMatters({
    matterType: 'oldAppliance',
    table: 'installation',
    date: sql`retrofitDueOn`,
    condition: matchOldAppliances(today),
    isUnresolved: sql`not ${matchWaiting(today)}`,
  });
  return sql`${datedAppliances} union all
    select propertyId, id, null, null, null from ${sql.table('installation')}
    where commissionedOn is null and ratingPlateOn is null and operatingGround is null
      and +(${matchFireplacesInUse(today)}) and fuel in (${sql.join(FUELS.filter(isSolidFuel))})
      and (applianceType is null or applianceType in (${sql.join(TYPES_NEEDING_A_GROUND)}))
      and (applianceType = 'boiler' and nominalKw > 0 and nominalKw < ${REGULATED_FROM_KW}) is not true`;
}

/** `date` is the last survey of the fireplace that has waited longest, if it has had one. */
function selectLateSurveys(today: string): Sql {
  const earliestDate = addToDate(today, -MAX_YEARS_BETWEEN_SURVEYS, 'years');
  return sql`
    select propertyId, null, null, null, nullif(min(ifnull(surveyDoneOn, '')), '')
    from ${sql.table('installation')}
    where +(${matchFireplacesInUse(today)})
      and coalesce(surveyDoneOn, commissionedOn, '') < ${earliestDate}
    group by +propertyId`;
}

/** Those that need work which no current decree names. It uses the index `installation_undecreed`. */
export function matchUndecreedFireplaces(today: string): Sql {
  return sql`${matchFireplacesInUse(today)} and decreeSchedules is null
    and (coalesce(sweepDueOn, inspectionDueOn, measurementDueOn) is not null or undatedTasks != '[]')`;
}

/** `sourceId` and `date` are those of a finished survey or acceptance that awaits its decree. */
function selectMissingDecrees(today: string): Sql {
  return sql`
    select propertyId, sourceId, null, null, max(date) from (
      select propertyId, ifnull(continuesId, id) as sourceId, date from ${sql.table('statutoryCheck')}
      where (kind = 'survey' and openInstallationIds = '[]'
          or kind = 'acceptance' and result != 'refused' and ifnull(usedForm ->> 'isFinalStage', true))
        and not exists (
          select 1 from ${sql.table('decree')}
          where decree.propertyId = statutoryCheck.propertyId and issuedOn >= statutoryCheck.date
            and ${matchEffective('decree')})
        and ${matchEffective('statutoryCheck')}
        and propertyId in (${selectHousesWithFireplace(today)})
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
export const AUDIT_SOURCES: Record<HouseCheck, (today: string) => Sql> = {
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
