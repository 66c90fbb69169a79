import type { SessionEndCode } from '../../api/createApiClient';
import type { Unsubscribe } from '../../ports/subscription';
import type { Session } from './session';

export type SessionState =
  | { status: 'restoring' }
  /** `isRestored` is false if the user has just entered their password. */
  | { status: 'signedIn'; session: Session; isRestored: boolean }
  /** `errorCode` says why the session ended, unless the user signed out. */
  | { status: 'signedOut'; errorCode: SessionEndCode | null };

export interface Credentials {
  /** As the user typed it. */
  serverUrl: string;
  email: string;
  password: string;
  /** An invitation or reset code. With it, `password` becomes the account's new password. */
  code?: string;
}

export interface SessionManager {
  getState(): SessionState;
  subscribe(listener: (state: SessionState) => void): Unsubscribe;
  /** Opens the stored session without the network. Throws if its database cannot be opened. */
  restoreSession(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Keeps unsent work for the user's next sign-in. */
  signOut(): Promise<void>;
  /** Asks the server about each signed-out user, and erases the synced data of a revoked one. */
  eraseRevokedData(): Promise<void>;
}
