import { createDocumentFixture, type DocumentFixture } from '../../../test/support/documentFixture';
import type { EntityValues } from '../../domain/entities/registry';
import { dismissFailedEmail, listFailedEmails } from './failedEmails';

const LATER_TIME = '2027-01-08T11:00:00.000Z';

let fixture: DocumentFixture;
beforeEach(async () => {
  fixture = await createDocumentFixture();
});

function addEmail(changes: Partial<EntityValues<'email'>> = {}) {
  return fixture.addRecord('email', {
    userId: fixture.session.user.id,
    toAddress: 'erika@example.com',
    subject: 'Arbeitsauftrag',
    body: '',
    createdAt: '2027-01-08T10:00:00.000Z',
    status: 'failed',
    ...changes,
  });
}

async function listFailedIds(): Promise<string[]> {
  const { store, user } = fixture.session;
  return (await listFailedEmails(store.db, user.id, '2027-01-09')).map(({ id }) => id);
}

it('lists a failed e-mail', async () => {
  const { id } = await addEmail();
  expect(await listFailedIds()).toEqual([id]);
});

it.each([
  ['was sent', { status: 'sent' }],
  ['belongs to a colleague', { userId: 'U13' }],
  ['is older than 30 days', { createdAt: '2026-12-08T10:00:00.000Z' }],
] as const)('omits an e-mail that %s', async (_reason, changes) => {
  await addEmail(changes);
  expect(await listFailedIds()).toEqual([]);
});

it('omits an e-mail that was dismissed', async () => {
  await dismissFailedEmail(fixture.session.store.db, (await addEmail()).id);
  expect(await listFailedIds()).toEqual([]);
});

it('omits an e-mail that was queued again', async () => {
  await addEmail();
  await addEmail({ status: 'queued', toAddress: 'e.mueller@example.com', createdAt: LATER_TIME });
  expect(await listFailedIds()).toEqual([]);
});

it('still lists an e-mail after another document was sent under the same subject', async () => {
  async function attachWorkOrder() {
    const { id } = await fixture.addRecord('document', { title: 'Auftrag', kind: 'other' });
    return [{ entity: 'document' as const, recordId: id, fileName: 'Auftrag.pdf' }];
  }
  const { id } = await addEmail({ attachments: await attachWorkOrder() });
  await addEmail({ attachments: await attachWorkOrder(), status: 'sent', createdAt: LATER_TIME });
  expect(await listFailedIds()).toEqual([id]);
});
