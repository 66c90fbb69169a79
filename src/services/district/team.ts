import type { MailLanguage, NewUser } from '../../domain/account/accountSchemas';
import type { Session } from '../session/session';

type TeamSession = Pick<Session, 'api' | 'sync' | 'serverUrl'>;

/** Inviting a member who has no password yet sends a new code. */
export function inviteMember(
  session: TeamSession,
  { name, email, role }: NewUser,
  language: MailLanguage,
): Promise<void> {
  const { serverUrl } = session;
  return postTeamChange(session, '/team/invitations', { name, email, role, language, serverUrl });
}

export function withdrawInvitation(session: TeamSession, userId: string): Promise<void> {
  return postTeamChange(session, `/team/members/${userId}/withdraw-invitation`);
}

export function deactivateMember(session: TeamSession, userId: string): Promise<void> {
  return postTeamChange(session, `/team/members/${userId}/deactivate`);
}

export function reactivateMember(session: TeamSession, userId: string): Promise<void> {
  return postTeamChange(session, `/team/members/${userId}/reactivate`);
}

export function setDeputyMark(
  session: TeamSession,
  userId: string,
  isDeputy: boolean,
): Promise<void> {
  return postTeamChange(session, `/team/members/${userId}/deputy`, { isDeputy });
}

export function revokeMemberDevice(session: TeamSession, deviceId: string): Promise<void> {
  return postTeamChange(session, `/team/devices/${deviceId}/revoke`);
}

/** Pulls afterwards, because the offline screens read the team from the `user` records. */
async function postTeamChange({ api, sync }: TeamSession, url: string, data = {}): Promise<void> {
  await api.sendRequest({ url, method: 'POST', data });
  await sync.syncRecords();
}
