import type { PushChannel, PushEvent } from '../../src/ports/notifications';
import type { PushDependencies } from '../../src/services/push/pushService';

/**
 * A channel that needs no connection of its own. After every sync round, that of the 5-minute
 * timer included, it emits an event for each appointment whose version the round changed.
 */
export function createLocalPushChannel({ store, sync }: PushDependencies): PushChannel {
  const versionsById = new Map<string, number>();
  let unsubscribe = () => {};
  return {
    subscribe(handler) {
      unsubscribe = sync.subscribe(async ({ isSyncing }) => {
        if (isSyncing) return;
        const rows = await store.db.selectFrom('appointment').select(['id', 'version']).execute();
        for (const { id, version } of rows) {
          if (versionsById.get(id) === version) continue;
          versionsById.set(id, version);
          handler({ type: 'appointmentChanged', appointmentId: id });
        }
      });
    },
    unsubscribe: () => unsubscribe(),
  };
}

/** A channel that emits only when the test tells it to. */
export function createManualPushChannel(): PushChannel & { emitChange(id: string): void } {
  let handler: ((event: PushEvent) => void) | undefined;
  return {
    subscribe: (newHandler) => void (handler = newHandler),
    unsubscribe: () => void (handler = undefined),
    emitChange: (appointmentId) => handler?.({ type: 'appointmentChanged', appointmentId }),
  };
}
