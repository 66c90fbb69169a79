import { useToast } from '../../components';
import { AppError } from '../../domain/errors/appError';
import { useSession } from '../../hooks/useSession';
import { renderPendingPdfs } from '../../services/documents/pdfRendering';

/** Starts afresh on the user's request, also during a round, and shows why it failed, if it does. */
export function useSyncNow(): () => Promise<void> {
  const session = useSession();
  const { showError } = useToast();
  return async () => {
    void renderPendingPdfs(session);
    await session.sync.restartSync();
    const { isOnline, errorCode } = session.sync.getStatus();
    const failureCode = isOnline ? errorCode : 'serverUnreachable';
    if (failureCode)
      showError(new AppError(failureCode, `The sync round ended with ${failureCode}`));
  };
}
