import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import type { CheckKind } from '../../domain/entities/statutoryCheck';
import { canPerformCheck } from '../../domain/statutoryChecks/inspector';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';

const IsDeputyContext = createContext(false);

/**
 * The deputy's mark comes with a sync, so it is read from the user's record. It is loaded once for
 * all screens, so that none adds a button after its first render.
 */
export function DeputyMarkProvider({ children }: PropsWithChildren): ReactElement {
  const isDeputy = useRecord('user', useSession().user.id)?.isDeputy ?? false;
  return <IsDeputyContext value={isDeputy}>{children}</IsDeputyContext>;
}

export function useCanPerformCheck(): (kind: CheckKind) => boolean {
  const { role } = useSession().user;
  const isDeputy = useContext(IsDeputyContext);
  return (kind) => canPerformCheck({ role, isDeputy }, kind);
}
