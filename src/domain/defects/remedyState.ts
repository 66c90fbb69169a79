import type { EntityValues } from '../entities/registry';
import { isDueAtOnce } from './deadline';

export type RemedyState = 'fixed' | 'danger' | 'overdue' | 'open';

export function getRemedyState(
  { closedOn, severity, deadline }: EntityValues<'defect'>,
  date: string,
): RemedyState {
  if (closedOn !== null && closedOn <= date) return 'fixed';
  if (isDueAtOnce(severity)) return 'danger';
  return deadline < date ? 'overdue' : 'open';
}
