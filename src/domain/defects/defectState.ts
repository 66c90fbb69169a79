import type { EntityRecord, EntityValues } from '../entities/registry';
import { isDueAtOnce } from './deadline';

export type DefectState = 'fixed' | 'danger' | 'overdue' | 'open';

export function getDefectState(
  { closedOn, severity, deadline }: EntityValues<'defect'>,
  date: string,
): DefectState {
  if (closedOn !== null && closedOn <= date) return 'fixed';
  if (isDueAtOnce(severity)) return 'danger';
  return deadline < date ? 'overdue' : 'open';
}

/** A defect lies in the flat of its installation. */
export function getDefectUnitId(
  { installationId }: EntityValues<'defect'>,
  installations: readonly EntityRecord<'installation'>[],
): string | null {
  return installations.find(({ id }) => id === installationId)?.unitId ?? null;
}
