import { findLocalValue, saveLocalValue } from '../../database/queries/localValues';
import type { Database } from '../../database/schema';
import type { MailServerStatus } from '../../domain/mail/delivery';
import type { Session } from '../session/session';

const STORAGE_KEY = 'smtpConfigured';

/** The server's last response, so that it is known offline. True until the server has answered. */
export async function canServerSendMail(db: Database): Promise<boolean> {
  return (await findLocalValue<boolean>(db, STORAGE_KEY)) ?? true;
}

export async function refreshMailServerStatus({
  api,
  store,
}: Pick<Session, 'api' | 'store'>): Promise<void> {
  const { smtpConfigured } = await api.sendRequest<MailServerStatus>({ url: '/mail/status' });
  if (smtpConfigured !== (await canServerSendMail(store.db))) {
    await saveLocalValue(store.db, STORAGE_KEY, smtpConfigured);
  }
}
