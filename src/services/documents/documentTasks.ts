import type { Unsubscribe } from '../../ports/subscription';
import { startRunTasks } from '../letterRuns/runTasks';
import { startDeliveryPolling } from '../mail/deliveryPolling';
import { startStaleEmailWithdrawal } from '../mail/emailWithdrawal';
import { refreshMailServerStatus } from '../mail/mailServerStatus';
import type { Session } from '../session/session';
import { startPdfRetries } from './pdfRetries';

/**
 * Keeps PDFs and e-mails moving. Now and on each return to the foreground, it asks the server after
 * the next successful sync whether it can send mail.
 */
export function startDocumentTasks(session: Session): Unsubscribe {
  let isMailStatusStale = true;

  const stopForegroundListener = session.platform.appLifecycle.subscribe((isInForeground) => {
    if (isInForeground) isMailStatusStale = true;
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
  const stopPdfRetries = startPdfRetries(session);
  const stopRunTasks = startRunTasks(session);

  return () => {
    stopForegroundListener();
    stopSyncListener();
    stopWithdrawal();
    stopDeliveryPolling();
    stopPdfRetries();
    stopRunTasks();
  };
}
