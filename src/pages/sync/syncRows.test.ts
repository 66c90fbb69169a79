import { createDocumentFixture } from '../../../test/support/documentFixture';
import { listSyncRows } from './syncRows';

test('lists an unsent e-mail once', async () => {
  const { session, propertyId } = await createDocumentFixture();
  await session.store.write((writer) =>
    writer.createRecord('email', {
      propertyId,
      userId: session.user.id,
      channel: 'server',
      status: 'queued',
      toAddress: 'erika@example.com',
      subject: 'Invoice',
      body: 'Attached',
      attachments: [],
      createdAt: '2027-03-10T08:00:00.000Z',
    }),
  );

  const rows = await listSyncRows(session.store.db, session.user.id, '2027-03-10', 50);

  const emailRows = rows.filter(
    (row) => row.type === 'queuedEmail' || (row.type === 'operation' && row.entity === 'email'),
  );
  expect(emailRows).toMatchObject([{ type: 'queuedEmail' }]);
});
