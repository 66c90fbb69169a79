import type { CheckKind } from '../../domain/entities/statutoryCheck';
import { canPerformCheck } from '../../domain/statutoryChecks/inspector';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';

/** The deputy's mark comes with a sync, so it is read from the user's record. */
export function useCanPerformCheck(): (kind: CheckKind) => boolean {
  const { id, role } = useSession().user;
  const isDeputy = useRecord('user', id)?.isDeputy ?? false;
  return (kind) => canPerformCheck({ role, isDeputy }, kind);
}
