import { createContext, useContext } from 'react';
import type { Session } from '../services/session/session';
import type { SessionManager } from '../services/session/sessionManager';

export const SessionContext = createContext<Session | null>(null);
export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

export function useSessionManager(): SessionManager {
  const sessionManager = useContext(SessionManagerContext);
  if (!sessionManager) throw new Error('useSessionManager was called outside its context');
  return sessionManager;
}
