import { groupItems } from '../../domain/collections/groupItems';
import {
  listCheckFindings,
  listEnergyLawFindings,
  listOldApplianceFindings,
  toDefectFinding,
  type Finding,
} from '../../domain/enforcement/findings';
import { buildMatter, type Matter } from '../../domain/enforcement/matter';
import { listEffectiveRecords } from '../../domain/entities/voids';
import type { Database } from '../schema';
import { loadEnforcementSteps } from './enforcementSteps';
import { listMissingProofs } from './missingProofs';
import { listPropertyRecords } from './records';

/** The properties' matters that are open on `today`, and their fixed defects. Oldest first. */
export async function listMatters(
  db: Database,
  today: string,
  ...propertyIds: string[]
): Promise<Matter[]> {
  const findings = await listFindings(db, today, propertyIds);
  if (findings.length === 0) return [];
  const { steps, queuedSteps } = await loadEnforcementSteps(db, ...propertyIds);
  const stepsBySourceId = groupItems(steps, ({ sourceId }) => sourceId);
  return findings
    .sort((first, second) => (first.date + first.sourceId < second.date + second.sourceId ? -1 : 1))
    .map((finding) =>
      buildMatter(finding, stepsBySourceId.get(finding.sourceId) ?? [], queuedSteps),
    );
}

async function listFindings(
  db: Database,
  today: string,
  propertyIds: string[],
): Promise<Finding[]> {
  const [missingProofs, installations, defects, energyLawChecks, statutoryChecks] =
    await Promise.all([
      listMissingProofs(db, today, ...propertyIds),
      listPropertyRecords(db, 'installation', ...propertyIds),
      listPropertyRecords(db, 'defect', ...propertyIds),
      listPropertyRecords(db, 'energyLawCheck', ...propertyIds),
      listPropertyRecords(db, 'statutoryCheck', ...propertyIds),
    ]);
  return [
    ...defects.map((defect) => toDefectFinding(defect, installations)),
    ...energyLawChecks.flatMap(listEnergyLawFindings),
    ...installations.flatMap((installation) => listOldApplianceFindings(installation, today)),
    ...missingProofs,
    ...listEffectiveRecords(statutoryChecks).flatMap((check) =>
      listCheckFindings(check, installations, defects),
    ),
  ];
}
