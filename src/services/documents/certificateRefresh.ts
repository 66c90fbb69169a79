import type { Unsubscribe } from '../../ports/subscription';
import { createSerialTask } from '../concurrency/serialTask';
import type { Session } from '../session/session';
import { refreshOutdatedCertificates } from './storeReport';

/** Keeps the certificates in step with their measurements, after each sync that changed one. */
export function startCertificateRefresh(session: Session): Unsubscribe {
  let mayBeOutdated = true;
  const runRefresh = createSerialTask(() => refreshOutdatedCertificates(session));

  const stopStoreListener = session.store.subscribe((tables) => {
    mayBeOutdated ||= tables.includes('measurement');
  });
  const stopSyncListener = session.sync.subscribe(({ isSyncing }) => {
    if (!mayBeOutdated || isSyncing) return;
    mayBeOutdated = false;
    runRefresh().catch(() => {
      mayBeOutdated = true;
    });
  });

  return () => {
    stopStoreListener();
    stopSyncListener();
  };
}
