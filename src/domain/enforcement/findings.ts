import { groupItems } from '../collections/groupItems';
import { getProofDeadline, listUnprovenWork, type DecreeRecords } from '../decrees/decreedWork';
import type { DecreedTask } from '../decrees/decreeSchedule';
import { isDueAtOnce } from '../defects/deadline';
import { getDefectUnitId } from '../defects/defectInstallation';
import { getCommonUnitId } from '../documents/addressee';
import type { EntityRecord } from '../entities/registry';
import { isFireplaceInUse } from '../installations/fireplaceInUse';
import type { MatterKey } from './steps';

type Installation = EntityRecord<'installation'>;
type StatutoryCheck = EntityRecord<'statutoryCheck'>;

type FindingSource =
  | { matterType: 'defect'; defect: EntityRecord<'defect'> }
  | { matterType: 'missingProof'; periodEnd: string; tasks: DecreedTask[]; outsideFirm: string }
  | { matterType: 'energyLaw'; check: EntityRecord<'energyLawCheck'> }
  | { matterType: 'oldAppliance'; appliance: Installation }
  | { matterType: 'shutdown' | 'causeCheck'; check: StatutoryCheck; defectTexts: string[] };

/** Something about which the owner or the authority must be told in writing. */
export type Finding = MatterKey &
  FindingSource & {
    propertyId: string;
    unitId: string | null;
    installations: Installation[];
    /** The day on which it was found, or on which its period or statutory deadline ended. */
    date: string;
    /** The deadline that its record sets. */
    firstDeadline: string | null;
    /** Only a defect is still a finding once it is settled. */
    closedOn: string | null;
    isDanger: boolean;
  };

const DEFAULTS = {
  periodEnd: null,
  unitId: null,
  installations: [],
  firstDeadline: null,
  closedOn: null,
  isDanger: false,
};

export function toDefectFinding(
  defect: EntityRecord<'defect'>,
  installations: readonly Installation[],
): Finding {
  return {
    ...DEFAULTS,
    matterType: 'defect',
    defect,
    sourceId: defect.id,
    propertyId: defect.propertyId,
    unitId: getDefectUnitId(defect, installations),
    installations: installations.filter(({ id }) => id === defect.installationId),
    date: defect.foundOn,
    firstDeadline: defect.deadline,
    closedOn: defect.closedOn,
    isDanger: isDueAtOnce(defect.severity),
  };
}

export function listEnergyLawFindings(check: EntityRecord<'energyLawCheck'>): Finding[] {
  const { id: sourceId, propertyId, status, checkedOn: date, deadline: firstDeadline } = check;
  if (status !== 'notMet') return [];
  return [
    { ...DEFAULTS, matterType: 'energyLaw', check, sourceId, propertyId, date, firstDeadline },
  ];
}

export function listOldApplianceFindings(appliance: Installation, today: string): Finding[] {
  const date = appliance.retrofitDueOn;
  if (!date || !isFireplaceInUse(appliance, today)) return [];
  return [
    { ...DEFAULTS, ...locateFireplace(appliance), matterType: 'oldAppliance', appliance, date },
  ];
}

/** One finding for each fireplace and period whose work `outsideFirm` has not proved in time. */
export function listMissingProofFindings(
  records: DecreeRecords,
  outsideFirm: string,
  today: string,
): Finding[] {
  const workByPeriodEnd = groupItems(
    listUnprovenWork(records, today),
    (work) => work.period.lastDate,
  );
  return [...workByPeriodEnd].flatMap(([periodEnd, periodWork]) =>
    records.installations.flatMap((fireplace): Finding | [] => {
      const tasks = periodWork
        .filter(({ openInstallationIds }) => openInstallationIds.includes(fireplace.id))
        .map(({ row }) => row.task);
      if (tasks.length === 0) return [];
      return {
        ...DEFAULTS,
        ...locateFireplace(fireplace),
        matterType: 'missingProof',
        periodEnd,
        tasks,
        outsideFirm,
        date: periodEnd,
        firstDeadline: getProofDeadline({ lastDate: periodEnd }),
      };
    }),
  );
}

/** A provisional shutdown (SchfHwG § 14(2)) and a check for cause (§ 15) are each reported. */
export function listCheckFindings(
  check: StatutoryCheck,
  installations: readonly Installation[],
  defects: readonly EntityRecord<'defect'>[],
): Finding[] {
  const defectTexts = defects
    .filter(({ id }) => check.defectIds.includes(id))
    .map(({ text }) => text)
    .sort();

  function buildFinding(
    matterType: 'shutdown' | 'causeCheck',
    results: StatutoryCheck['installationResults'],
  ): Finding {
    const ids = new Set(results.map(({ installationId }) => installationId));
    return {
      ...DEFAULTS,
      matterType,
      check,
      defectTexts,
      sourceId: check.id,
      propertyId: check.propertyId,
      unitId: getCommonUnitId(results),
      installations: installations.filter(({ id }) => ids.has(id)),
      date: check.date,
      isDanger: matterType === 'shutdown',
    };
  }

  const shutdowns = check.installationResults.filter(({ result }) => result === 'shutDown');
  const findings: Finding[] = [];
  if (shutdowns.length > 0) findings.push(buildFinding('shutdown', shutdowns));
  if (check.kind === 'causeCheck')
    findings.push(buildFinding('causeCheck', check.installationResults));
  return findings;
}

function locateFireplace(
  fireplace: Installation,
): Pick<Finding, 'sourceId' | 'propertyId' | 'unitId' | 'installations'> {
  const { id, propertyId, unitId } = fireplace;
  return { sourceId: id, propertyId, unitId, installations: [fireplace] };
}
