import type { DefectArea } from '../entities/defect';
import type { EntityRecord, EntityValues } from '../entities/registry';

/** A defect lies in the flat of its installation. */
export function getDefectUnitId(
  { installationId }: EntityValues<'defect'>,
  installations: readonly EntityRecord<'installation'>[],
): string | null {
  return installations.find(({ id }) => id === installationId)?.unitId ?? null;
}

interface CatalogueChange {
  /** Of the catalogue entry that was selected before, if any. */
  previousArea: DefectArea | undefined;
  area: DefectArea;
  installationId: string | null;
}

/**
 * The installation of a defect whose catalogue entry changes: the only one of the new area that
 * lies in no other flat. The one that went with the previous entry is cleared.
 */
export function proposeInstallationId(
  { previousArea, area, installationId }: CatalogueChange,
  installations: readonly Pick<EntityRecord<'installation'>, 'id' | 'kind' | 'unitId'>[],
): string | null {
  const current = installations.find(({ id }) => id === installationId);
  if (current?.kind === area) return installationId;
  const [candidate, otherCandidate] = installations
    .filter(({ kind }) => kind === area)
    .filter(({ unitId }) => !unitId || !current?.unitId || unitId === current.unitId);
  if (candidate && !otherCandidate) return candidate.id;
  return current?.kind === previousArea ? null : installationId;
}
