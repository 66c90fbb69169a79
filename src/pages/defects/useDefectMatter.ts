import { loadEnforcementSteps } from '../../database/queries/enforcementSteps';
import { toDefectFinding } from '../../domain/enforcement/findings';
import { buildMatter, type Matter } from '../../domain/enforcement/matter';
import type { EntityRecord } from '../../domain/entities/registry';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';

/** A defect with its stages; undefined while they load. */
export function useDefectMatter(defect: EntityRecord<'defect'>): Matter | undefined {
  const installation = useRecord('installation', defect.installationId);
  const propertySteps = useLocalQuery(loadEnforcementSteps, defect.propertyId);
  if (!propertySteps || installation === undefined) return undefined;
  const finding = toDefectFinding(defect, installation ? [installation] : []);
  return buildMatter(finding, propertySteps.steps, propertySteps.queuedSteps);
}
