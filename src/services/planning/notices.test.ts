import { createDocumentFixture } from '../../../test/support/documentFixture';
import { listNotices } from './notices';

test.each([
  ['planned', 1],
  ['cancelled', 0],
] as const)('a %s appointment has %i notices', async (status, expectedCount) => {
  const { session, addRecord } = await createDocumentFixture();
  const span = { start: '2027-01-08T07:00:00.000Z', end: '2027-01-08T08:00:00.000Z' };
  const { id } = await addRecord('appointment', { ...span, userId: session.user.id, status });
  expect(await listNotices(session.store.db, [id])).toHaveLength(expectedCount);
});
