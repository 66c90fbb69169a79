import type { Platform } from '../../ports/platform';
import type { SessionManager } from '../session/sessionManager';

/** While a user is signed in, the system's background task syncs and notifies. */
export function registerBackgroundSync(
  { backgroundTask }: Pick<Platform, 'backgroundTask'>,
  sessionManager: SessionManager,
): void {
  backgroundTask.setHandler(async () => {
    await sessionManager.restoreSession();
    const state = sessionManager.getState();
    if (state.status !== 'signedIn') return;
    await Promise.all([state.session.push.notifyOfChanges(), state.session.sync.syncNow()]);
  });
  sessionManager.subscribe(({ status }) => {
    void (status === 'signedIn' ? backgroundTask.scheduleTask() : backgroundTask.cancelTask());
  });
}
