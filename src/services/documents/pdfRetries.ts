import { createSerialTask } from '../../concurrency/serialTask';
import { MINUTE_MS } from '../../domain/dates/durations';
import type { Unsubscribe } from '../../ports/subscription';
import type { DocumentSession } from './documentTransaction';
import { renderPendingPdfs } from './pdfRendering';

export const PDF_RETRY_INTERVAL_MS = 2 * MINUTE_MS;

/** Renders what a failure or a killed app left pending: now, in the foreground and on a timer. */
export function startPdfRetries(session: DocumentSession): Unsubscribe {
  const retryPdfs = createSerialTask(() => renderPendingPdfs(session));
  const timer = setInterval(() => void retryPdfs(), PDF_RETRY_INTERVAL_MS);
  const stopForegroundListener = session.platform.appLifecycle.subscribe((isInForeground) => {
    if (isInForeground) void retryPdfs();
  });
  void retryPdfs();

  return () => {
    clearInterval(timer);
    stopForegroundListener();
  };
}
