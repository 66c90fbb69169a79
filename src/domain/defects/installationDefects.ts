import type { EntityRecord, EntityValues } from '../entities/registry';
import { listConnectedInstallations } from '../installations/connections';

type Installation = EntityRecord<'installation'>;

/** The defects of `installation` and of its chimney, connecting piece and air supply. */
export function listInstallationDefects(
  installation: Installation,
  installations: readonly Installation[],
  defects: readonly EntityRecord<'defect'>[],
): EntityRecord<'defect'>[] {
  const parts = [installation, ...listConnectedInstallations(installation, installations)];
  return defects.filter(({ installationId }) => parts.some(({ id }) => id === installationId));
}

/** Whether the defect was open at the end of `date`. */
export function isDefectOpenOn(
  { foundOn, closedOn }: EntityValues<'defect'>,
  date: string,
): boolean {
  return foundOn <= date && (closedOn === null || closedOn > date);
}
