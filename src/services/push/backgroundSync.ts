import type { Platform } from '../../ports/platform';
import type { SessionManager } from '../session/sessionManager';
import { listUnerasedIdentities } from '../session/sessionStorage';

/** The system's background task syncs and notifies, and erases a revoked, signed-out user's data. */
export function registerBackgroundSync(
  platform: Pick<Platform, 'backgroundTask' | 'cryptography' | 'secureStorage'>,
  sessionManager: SessionManager,
): void {
  const { backgroundTask } = platform;
  backgroundTask.setHandler(async () => {
    await sessionManager.restoreSession();
    const state = sessionManager.getState();
    if (state.status === 'signedIn') {
      await Promise.all([state.session.push.notifyOfChanges(), state.session.sync.syncNow()]);
    }
    await sessionManager.eraseRevokedData();
    if ((await listUnerasedIdentities(platform)).length === 0) await backgroundTask.cancelTask();
  });
  sessionManager.subscribe(({ status }) => {
    if (status === 'signedIn') void backgroundTask.scheduleTask();
  });
}
