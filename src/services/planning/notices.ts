import { listContacts } from '../../database/queries/contacts';
import { getDocumentLanguage } from '../../database/queries/district';
import { findRecord, listPropertyRecords } from '../../database/queries/records';
import { listUnits } from '../../database/queries/units';
import type { Database } from '../../database/schema';
import { buildNoticeMessage, buildNoticeText, renderNoticeCards } from '../../documents/notices';
import type { DocumentLanguage } from '../../domain/entities/district';
import { isEmailAddress } from '../../domain/mail/emailAddress';
import type { Notice } from '../../domain/planning/notice';
import { coversUnit, isBlockOfFlats } from '../../domain/visits/visitHistory';
import { i18n } from '../../i18n/i18n';
import { writeDocuments, type DocumentSession } from '../documents/documentTransaction';
import { loadLetterhead } from '../documents/letterhead';
import { printHtml } from '../documents/pdfFiles';
import { canServerSendMail } from '../mail/mailServerStatus';
import { queueEmail } from '../mail/queueEmail';

interface ListedNotice extends Notice {
  /** Whether an e-mail for this very time was queued, and has not failed. */
  isEmailed: boolean;
}

export async function listNotices(db: Database, appointmentIds: string[]): Promise<ListedNotice[]> {
  const documentLanguage = await getDocumentLanguage(db);
  const hasSmtp = await canServerSendMail(db);
  const notices = await Promise.all(
    appointmentIds.map((id) => listAppointmentNotices(db, id, documentLanguage)),
  );
  return notices.flat().map((notice) => (hasSmtp ? notice : { ...notice, toAddress: null }));
}

async function listAppointmentNotices(
  db: Database,
  appointmentId: string,
  language: DocumentLanguage,
): Promise<ListedNotice[]> {
  const appointment = await findRecord(db, 'appointment', appointmentId);
  const property = await findRecord(db, 'property', appointment?.propertyId);
  if (appointment?.status !== 'planned' || !property) return [];
  const contacts = await listContacts(db, property.id);
  const units = await listUnits(db, property.id);
  const emails = await listPropertyRecords(db, 'email', property.id);
  const notifiedUnits = isBlockOfFlats(units)
    ? units.filter(({ id }) => coversUnit(appointment, id))
    : [null];

  return notifiedUnits.map((unit) => {
    const contact = contacts.find(({ unitId }) => !unit || unitId === unit.id);
    const toAddress = contact?.email && isEmailAddress(contact.email) ? contact.email : null;
    const notice = { appointment, property, unit, contactName: contact?.name ?? null, toAddress };
    const { subject } = buildNoticeText(language, notice);
    const isEmailed = emails.some(
      (email) => email.subject === subject && email.status !== 'failed',
    );
    return { ...notice, isEmailed };
  });
}

export function emailNotices(session: DocumentSession, notices: readonly Notice[]): Promise<void> {
  return writeDocuments(session, async (transaction) => {
    for (const notice of notices) {
      const { property, toAddress } = notice;
      if (!toAddress) continue;
      const message = buildNoticeMessage(transaction.letterhead, notice);
      await queueEmail(transaction, {
        ...message,
        propertyId: property.id,
        toAddress,
        attachments: [],
      });
    }
  });
}

export async function printNoticeCards(
  session: DocumentSession,
  notices: readonly Notice[],
): Promise<void> {
  const letterhead = await loadLetterhead(session);
  const title = i18n.t('round:notices.title', { lng: letterhead.language });
  await printHtml(session.platform, title, renderNoticeCards(letterhead, title, notices));
}
