import { sql, type RawBuilder } from 'kysely';
import { MAX_YEARS_BETWEEN_SURVEYS, type HouseCheck } from '../../domain/audit/audit';
import { splitIntoChunks } from '../../domain/collections/splitIntoChunks';
import { addToDate } from '../../domain/dates/calendarDate';
import type { MatterType } from '../../domain/entities/enforcementStep';
import { APPLIANCE_TYPES, FUELS } from '../../domain/entities/installation';
import type { EntityName } from '../../domain/entities/registry';
import { assessOldAppliance } from '../../domain/installations/oldAppliances';
import { isSolidFuel, REGULATED_FROM_KW } from '../../domain/measurement/statutoryLimits';
import type { Database } from '../schema';
import { listMissingProofs } from './missingProofs';
import { listChecksLackingDecree } from './statutoryChecks';
import { matchEffectiveInProperty } from './voidConditions';
import {
  matchFireplacesInUse,
  matchOldAppliances,
  OPEN_DEFECTS,
  OUTSIDE_FIRM_PROPERTIES,
  UNMET_ENERGY_LAW,
} from './workConditions';

type Sql = RawBuilder<unknown>;

// Bounds the records that are in memory, and the time for which a tap must wait.
const PROPERTIES_PER_CHUNK = 100;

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

/** Whether the enclosing `finding` has a step that meets `condition`. */
function matchSteps(condition: Sql): Sql {
  return sql`exists (
    select 1 from ${sql.table('enforcementStep')} as step
    where step.propertyId = finding.propertyId and step.sourceId = finding.sourceId
      and step.matterType = finding.matterType and step.periodEnd is finding.periodEnd
      and (finding.matterType != 'energyLaw' or step.date >= finding.date)
      and (${condition}) and ${matchEffectiveInProperty('enforcementStep', 'step')})`;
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
  condition,
  isUnresolved,
}: MatterSource): Sql {
  return sql`
    select propertyId, sourceId, matterType, periodEnd, date from (
      select propertyId, id as sourceId, ${sql.lit(matterType)} as matterType, ${date} as date,
        null as periodEnd, ${firstDeadline ?? null} as firstDeadline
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
    condition: sql`${condition} and ${matchEffectiveInProperty('statutoryCheck')}`,
    isUnresolved: sql`not ${IS_REPORTED}`,
  });
}

/** For a check that SQL cannot decide: it only narrows the district down to `candidateIds`. */
async function listCandidateFindings<Finding>(
  db: Database,
  candidateIds: Sql,
  listChunkFindings: (propertyIds: string[]) => Promise<Finding[]>,
): Promise<Finding[]> {
  const { rows } = await sql<{ id: string }>`select id from ${candidateIds}`.execute(db);
  const findings: Finding[] = [];
  for (const chunk of splitIntoChunks(rows, PROPERTIES_PER_CHUNK)) {
    findings.push(...(await listChunkFindings(chunk.map(({ id }) => id))));
  }
  return findings;
}

function selectValues(rows: [propertyId: string, sourceId: string, date: string][]): Sql {
  return sql`
    select value ->> 0 as propertyId, value ->> 1 as sourceId, value ->> 2 as date
    from json_each(${JSON.stringify(rows)})`;
}

/** One row for each house and period, with one of its fireplaces. */
async function selectMissingProofs(today: string, db: Database): Promise<Sql> {
  const proofs = await listCandidateFindings(db, OUTSIDE_FIRM_PROPERTIES, (ids) =>
    listMissingProofs(db, today, ...ids),
  );
  const values = selectValues(
    proofs.map((proof) => [proof.propertyId, proof.sourceId, proof.date]),
  );
  return sql`
    select propertyId, min(sourceId), matterType, periodEnd, date
    from (select *, 'missingProof' as matterType, date as periodEnd from (${values})) as finding
    where not ${IS_REPORTED} group by propertyId, periodEnd`;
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
