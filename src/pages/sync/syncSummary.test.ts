import { summarizeSync, UNFINISHED_KINDS } from './syncSummary';

const IDLE = {
  isOnline: true,
  isSyncing: false,
  lastSyncedAt: '2027-01-08T08:00:00.000Z',
  errorCode: null,
  backfill: null,
};
const EMPTY = {
  unsentRecords: 0,
  unsentFiles: 0,
  unsentEmails: 0,
  errors: 0,
  conflicts: 0,
  failedEmails: 0,
  reviews: 0,
  pendingPdfs: 0,
  emailsAtServer: 0,
  missingFiles: 0,
};

it('is synced after a successful round with empty queues', () => {
  expect(summarizeSync(IDLE, EMPTY)).toEqual({ state: 'synced' });
});

it.each(['unsentRecords', 'unsentFiles', 'unsentEmails'])('is waiting with one of %s', (queue) => {
  expect(summarizeSync(IDLE, { ...EMPTY, [queue]: 1 })).toEqual({ state: 'waiting' });
});

it.each(UNFINISHED_KINDS)('is unfinished with one of %s', (kind) => {
  expect(summarizeSync(IDLE, { ...EMPTY, [kind]: 1 })).toEqual({ state: 'unfinished' });
});

it('is failed after a failed round, even with empty queues', () => {
  expect(summarizeSync({ ...IDLE, errorCode: 'serverUnreachable' }, EMPTY)).toEqual({
    state: 'failed',
  });
});

it('reports errors while offline', () => {
  expect(summarizeSync({ ...IDLE, isOnline: false }, { ...EMPTY, errors: 2 })).toEqual({
    state: 'errors',
    count: 2,
  });
});

it('reports an e-mail that the server could not send, even with empty queues', () => {
  expect(summarizeSync(IDLE, { ...EMPTY, failedEmails: 1 })).toEqual({
    state: 'failedEmails',
    count: 1,
  });
});

it('is loading until the first sync has brought every record', () => {
  const backfill = { progress: 0.4, loadedDate: '2027-01-08', loadedPropertyIds: [] };
  expect(summarizeSync({ ...IDLE, backfill }, EMPTY)).toEqual({ state: 'loading' });
});
