import { createDocumentFixture, type DocumentFixture } from '../../../test/support/documentFixture';
import type { EntityValues } from '../../domain/entities/registry';
import type { SyncEngine, SyncStatus } from '../sync/syncEngine';
import { SYNC_INTERVAL_MS } from '../sync/syncTriggers';
import { FIRST_POLL_DELAY_MS, startDeliveryPolling } from './deliveryPolling';

const IDLE = {
  isOnline: true,
  isSyncing: false,
  lastSyncedAt: null,
  errorCode: null,
  backfill: null,
};

let fixture: DocumentFixture;
let emitStatus: (status: SyncStatus) => void;
let stopPolling: () => void;
let pullCount: number;

beforeEach(async () => {
  fixture = await createDocumentFixture();
  jest.useFakeTimers();
  pullCount = 0;
  const sync: Partial<SyncEngine> = {
    subscribe(listener) {
      emitStatus = listener;
      return () => {};
    },
    async syncRecords() {
      pullCount++;
      emitStatus(IDLE);
    },
  };
  stopPolling = startDeliveryPolling({ ...fixture.session, sync: sync as SyncEngine });
});

afterEach(() => {
  stopPolling();
  jest.useRealTimers();
});

async function pushEmail(changes: Partial<EntityValues<'email'>> = {}): Promise<void> {
  await fixture.addRecord('email', {
    userId: fixture.session.user.id,
    toAddress: 'erika@example.com',
    subject: 'Termin',
    body: '',
    createdAt: new Date().toISOString(),
    ...changes,
  });
  emitStatus(IDLE);
}

it('pulls with a doubling delay, up to the regular interval', async () => {
  await pushEmail();
  await jest.advanceTimersByTimeAsync((1 + 2 + 4) * FIRST_POLL_DELAY_MS);
  expect(pullCount).toBe(3);
  await jest.advanceTimersByTimeAsync(10 * SYNC_INTERVAL_MS);
  expect(pullCount).toBe(8);
});

it('returns to the first delay for a new e-mail', async () => {
  await pushEmail();
  await jest.advanceTimersByTimeAsync(10 * SYNC_INTERVAL_MS);
  pullCount = 0;
  await pushEmail();
  await jest.advanceTimersByTimeAsync(FIRST_POLL_DELAY_MS);
  expect(pullCount).toBe(1);
});

it.each([{ status: 'sent' }, { channel: 'mailApp' }, { userId: 'U13' }] as const)(
  'does not pull for an e-mail with %j',
  async (changes) => {
    await pushEmail(changes);
    await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);
    expect(pullCount).toBe(0);
  },
);

it('does not pull once it is stopped', async () => {
  await pushEmail();
  stopPolling();
  await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);
  expect(pullCount).toBe(0);
});
