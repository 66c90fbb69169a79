import { useAction } from '../../components';
import { AppError } from '../../domain/errors/appError';
import { useSession } from '../../hooks/useSession';

/** Starts a sync round on the user's request and shows why it failed, if it does. */
export function useSyncNow(): () => unknown {
  const { sync } = useSession();
  const syncNow = useAction(async () => {
    await sync.syncNow();
    const { isOnline, errorCode } = sync.getStatus();
    const failureCode = isOnline ? errorCode : 'serverUnreachable';
    if (failureCode) throw new AppError(failureCode, `The sync round ended with ${failureCode}`);
  });
  return syncNow;
}
