import type { Unsubscribe } from '../../ports/subscription';
import { startDeliveryPolling } from '../mail/deliveryPolling';
import { startStaleEmailWithdrawal } from '../mail/emailWithdrawal';
import { refreshMailServerStatus } from '../mail/mailServerStatus';
import type { Session } from '../session/session';
import { renderPendingPdfs } from './pdfRendering';

/**
 * Renders the PDFs that a failure or a killed app left pending, now and on each return to the
 * foreground, and asks the server whether it can send mail after the next successful sync.
 */
export function startDocumentTasks(session: Session): Unsubscribe {
  let isMailStatusStale = true;

  const stopForegroundListener = session.platform.appLifecycle.subscribe((isInForeground) => {
    if (!isInForeground) return;
    isMailStatusStale = true;
    void renderPendingPdfs(session);
  });
  const stopSyncListener = session.sync.subscribe(({ isOnline, isSyncing, errorCode }) => {
    if (!isMailStatusStale || !isOnline || isSyncing || errorCode) return;
    isMailStatusStale = false;
    refreshMailServerStatus(session).catch(() => {
      isMailStatusStale = true;
    });
  });
  const stopWithdrawal = startStaleEmailWithdrawal(session);
  const stopDeliveryPolling = startDeliveryPolling(session);
  void renderPendingPdfs(session);

  return () => {
    stopForegroundListener();
    stopSyncListener();
    stopWithdrawal();
    stopDeliveryPolling();
  };
}
