import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import type { Database } from '../schema';

/** The e-mails that the user gave to the server to send, newest first. */
export function listServerEmails(
  db: Database,
  userId: string,
  status: EntityValues<'email'>['status'],
): Promise<EntityRecord<'email'>[]> {
  return db
    .selectFrom('email')
    .selectAll()
    .where('userId', '=', userId)
    .where('channel', '=', 'server')
    .where('status', '=', status)
    .orderBy('createdAt', 'desc')
    .execute();
}
