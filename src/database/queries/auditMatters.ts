import { sql } from 'kysely';
import type { MatterType } from '../../domain/entities/enforcementStep';
import { APPLIANCE_TYPES, FUELS } from '../../domain/entities/installation';
import type { EntityName } from '../../domain/entities/registry';
import { assessOldAppliance } from '../../domain/installations/oldAppliances';
import { isSolidFuel, REGULATED_FROM_KW } from '../../domain/measurement/statutoryLimits';
import type { Database, Sql } from '../schema';
import { listCandidateFindings, selectValues } from './auditCandidates';
import { listMissingProofs } from './missingProofs';
import { matchEffectiveInProperty } from './voidConditions';
import {
  matchFireplacesInUse,
  matchOldAppliances,
  OPEN_DEFECTS,
  OUTSIDE_FIRM_PROPERTIES,
  UNMET_ENERGY_LAW,
} from './workConditions';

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

/** Whether a response of the owner or the authority is awaited, as `findDueStage` decides it. */
function matchAwaitingResponse(today: string): Sql {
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

export function selectUnreportedDangers(): Sql {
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

export function selectUnreportedChecks(matterType: MatterType, condition: Sql): Sql {
  return selectMatters({
    matterType,
    table: 'statutoryCheck',
    date: sql`date`,
    condition: sql`${condition} and ${matchEffectiveInProperty('statutoryCheck')}`,
    isUnresolved: sql`not ${IS_REPORTED}`,
  });
}

/** One row for each house and period, with one of its fireplaces. */
export async function selectMissingProofs(today: string, db: Database): Promise<Sql> {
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

export function selectOverdueDefects(today: string): Sql {
  return selectMatters({
    matterType: 'defect',
    table: 'defect',
    date: sql`foundOn`,
    condition: sql`${OPEN_DEFECTS} and deadline < ${today} and severity != 'danger'`,
    isUnresolved: sql`not ${matchAwaitingResponse(today)}`,
  });
}

export function selectEnergyLawBreaches(today: string): Sql {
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
    isUnresolved: sql`not ${matchAwaitingResponse(today)}`,
  });
  return sql`${controls} union ${allItems}`;
}

/** Also those without any date, whose age nobody has established. */
export function selectOldAppliances(today: string): Sql {
  const datedAppliances = selectMatters({
    matterType: 'oldAppliance',
    table: 'installation',
    date: sql`retrofitDueOn`,
    condition: matchOldAppliances(today),
    isUnresolved: sql`not ${matchAwaitingResponse(today)}`,
  });
  return sql`${datedAppliances} union all
    select propertyId, id, null, null, null from ${sql.table('installation')}
    where commissionedOn is null and ratingPlateOn is null and operatingGround is null
      and +(${matchFireplacesInUse(today)}) and fuel in (${sql.join(FUELS.filter(isSolidFuel))})
      and (applianceType is null or applianceType in (${sql.join(TYPES_NEEDING_A_GROUND)}))
      and (applianceType = 'boiler' and nominalKw > 0 and nominalKw < ${REGULATED_FROM_KW}) is not true`;
}
