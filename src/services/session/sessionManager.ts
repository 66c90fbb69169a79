import type { Unsubscribe } from '../../ports/subscription';
import type { Session } from './session';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedIn'; session: Session }
  /** `errorCode` says why the session ended, unless the user signed out. */
  | { status: 'signedOut'; errorCode: string | null };

export interface Credentials {
  serverUrl: string;
  email: string;
  password: string;
}

export interface SessionManager {
  getState(): SessionState;
  subscribe(listener: (state: SessionState) => void): Unsubscribe;
  /** Opens the stored session without the network. Throws if its database cannot be opened. */
  restoreSession(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Keeps unsent work for the user's next sign-in. */
  signOut(): Promise<void>;
}
