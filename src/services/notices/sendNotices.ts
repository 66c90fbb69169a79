import { loadNoticeHistories } from '../../database/queries/notices';
import { listPropertyRecords } from '../../database/queries/records';
import { renderNoticeCards } from '../../documents/notices';
import { hasStarted } from '../../domain/calendar/timeSpan';
import type { NoticeChannel } from '../../domain/entities/notice';
import type { EntityRecord } from '../../domain/entities/registry';
import { selectPendingNotices, type NoticeDraft } from '../../domain/notices/noticeDrafts';
import { EMPTY_HISTORY } from '../../domain/notices/noticeHistory';
import { buildNoticeLink, TOKEN_BYTE_COUNT } from '../../domain/notices/noticeLink';
import { getNextCreatedAt } from '../../domain/notices/noticeState';
import { buildNoticeMessage, getNoticeLocale, hasLink } from '../../domain/notices/noticeText';
import {
  writeDocuments,
  type DocumentSession,
  type DocumentTransaction,
} from '../documents/documentTransaction';
import { printHtml } from '../documents/pdfFiles';
import type { Session } from '../session/session';
import { listNotices } from './listNotices';

type NoticeSession = DocumentSession & Pick<Session, 'serverUrl'>;

/** Skips a notice whose time has begun, and returns the number of queued e-mails. */
export function emailNotices(
  session: NoticeSession,
  allDrafts: readonly NoticeDraft[],
): Promise<number> {
  const drafts = omitStartedNotices(session, allDrafts).filter(({ toAddress }) => toAddress);
  return writeDocuments(session, async (transaction) => {
    const { writer, letterhead, user, timestamp } = transaction;
    const notices = await storeNotices(session, transaction, drafts, 'email');
    const emails = drafts.map((draft) => ({
      ...buildNoticeMessage(letterhead, draft),
      propertyId: draft.propertyId,
      toAddress: draft.toAddress as string,
      noticeId: notices.get(draft)?.id,
      userId: user.id,
      createdAt: timestamp,
    }));
    return (await writer.createRecords('email', emails)).length;
  });
}

/** Skips a notice whose time has begun. A card that is printed again keeps its link. */
export async function printNoticeCards(
  session: NoticeSession,
  allDrafts: readonly NoticeDraft[],
): Promise<void> {
  const drafts = omitStartedNotices(session, allDrafts);
  if (drafts.length === 0) return;
  const { letterhead, newNotices } = await writeDocuments(session, async (transaction) => {
    const newDrafts = drafts.filter((draft) => !findPrintedNotice(draft));
    return {
      letterhead: transaction.letterhead,
      newNotices: await storeNotices(session, transaction, newDrafts, 'card'),
    };
  });
  const cards = drafts.map((draft) => {
    const token = (newNotices.get(draft) ?? findPrintedNotice(draft))?.token;
    return { draft, link: token ? buildNoticeLink(session.serverUrl, token) : null };
  });
  const title = getNoticeLocale(letterhead.language).t('title');
  await printHtml(session.platform, title, renderNoticeCards(letterhead, title, cards));
}

/** Records that the addressee was told by phone or at the door. */
export async function recordVerbalNotice(
  session: NoticeSession,
  draft: NoticeDraft,
): Promise<void> {
  await writeDocuments(session, (transaction) =>
    storeNotices(session, transaction, [draft], 'inPerson'),
  );
}

/** Records that its addressees were told in person. Without that, the server would only cancel it. */
export function deleteAnnouncedAppointment(session: NoticeSession, id: string): Promise<void> {
  return writeDocuments(session, async (transaction) => {
    const { writer } = transaction;
    await writer.updateRecord('appointment', id, { status: 'cancelled' });
    const drafts = (await listNotices(writer.db, [id])).filter(({ isOutdated }) => isOutdated);
    await storeNotices(session, transaction, drafts, 'inPerson');
    await writer.deleteRecord('appointment', id);
  });
}

/** Mails or prints what the addressees do not know yet. `onQueued` runs before the print dialog. */
export async function sendPendingNotices(
  session: NoticeSession,
  appointmentIds: string[],
  onQueued?: (emailCount: number) => void,
): Promise<void> {
  const drafts = await listNotices(session.store.db, appointmentIds);
  const { emails, cards } = selectPendingNotices(drafts, session.platform.clock.getNow());
  if (emails.length > 0) {
    const emailCount = await emailNotices(session, emails);
    onQueued?.(emailCount);
  }
  await printNoticeCards(session, cards);
}

/** Announces what the visits of `appointment` have planned as its follow-up. */
export async function announceFollowUp(
  session: NoticeSession,
  { id, propertyId }: EntityRecord<'appointment'>,
): Promise<void> {
  const followUpIds = (await listPropertyRecords(session.store.db, 'visit', propertyId))
    .filter(({ appointmentId }) => appointmentId === id)
    .flatMap(({ followUpId }) => followUpId ?? []);
  await sendPendingNotices(session, followUpIds);
}

function omitStartedNotices(
  { platform }: NoticeSession,
  drafts: readonly NoticeDraft[],
): NoticeDraft[] {
  const now = platform.clock.getNow();
  return drafts.filter((draft) => !hasStarted(draft, now));
}

function findPrintedNotice(draft: NoticeDraft): { token: string | null } | undefined {
  return draft.sentNotices.find(
    ({ channel, token }) => channel === 'card' && (token || !hasLink(draft)),
  );
}

async function storeNotices(
  { serverUrl }: NoticeSession,
  { writer, cryptography, timestamp }: DocumentTransaction,
  drafts: readonly NoticeDraft[],
  channel: NoticeChannel,
): Promise<Map<NoticeDraft, EntityRecord<'notice'> | undefined>> {
  const histories = await loadNoticeHistories(
    writer.db,
    drafts.map(({ appointment }) => appointment.id),
  );
  const inputs = drafts.map((draft) => {
    const { appointment, propertyId, addresseeRole, unitId, contact, kind, start, end } = draft;
    const history = histories.get(appointment.id) ?? EMPTY_HISTORY;
    const needsLink = hasLink({ kind }) && channel !== 'inPerson';
    return {
      propertyId,
      appointmentId: appointment.id,
      addresseeRole,
      unitId,
      contactId: contact?.id,
      kind,
      channel,
      start,
      end,
      createdAt: getNextCreatedAt(history, new Date(timestamp)),
      ...(needsLink && { serverUrl, token: cryptography.createRandomHex(TOKEN_BYTE_COUNT) }),
    };
  });
  const notices = await writer.createRecords('notice', inputs);
  return new Map(drafts.map((draft, index) => [draft, notices[index]]));
}
