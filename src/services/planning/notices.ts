import { listContacts } from '../../database/queries/contacts';
import { getDocumentLanguage } from '../../database/queries/district';
import { listPropertyRecords, listRecords } from '../../database/queries/records';
import { listUnits } from '../../database/queries/units';
import { loadVisitPlan } from '../../database/queries/visitPlan';
import type { Database } from '../../database/schema';
import { buildNoticeMessage, buildNoticeText, renderNoticeCards } from '../../documents/notices';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { findAddressee } from '../../domain/documents/addressee';
import type { DocumentLanguage } from '../../domain/entities/district';
import type { EntityRecord } from '../../domain/entities/registry';
import { isSentOrQueued } from '../../domain/mail/delivery';
import { isEmailAddress } from '../../domain/mail/emailAddress';
import type { Notice } from '../../domain/planning/notice';
import { isBlockOfFlats } from '../../domain/visits/visitHistory';
import { listPlannedFlats } from '../../domain/visits/visitWork';
import { i18n } from '../../i18n/i18n';
import { writeDocuments, type DocumentSession } from '../documents/documentTransaction';
import { loadLetterhead } from '../documents/letterhead';
import { printHtml } from '../documents/pdfFiles';
import { canServerSendMail } from '../mail/mailServerStatus';
import { queueEmail } from '../mail/queueEmail';

interface ListedNotice extends Notice {
  /** Whether an e-mail for this very time was queued, and neither failed nor was withdrawn. */
  isEmailed: boolean;
}

interface NoticeRecords {
  properties: EntityRecord<'property'>[];
  contacts: EntityRecord<'contact'>[];
  units: EntityRecord<'unit'>[];
  emails: EntityRecord<'email'>[];
}

/** The notices of the planned ones among `appointmentIds`, in that order. */
export async function listNotices(db: Database, appointmentIds: string[]): Promise<ListedNotice[]> {
  const appointments = await listRecords(db, 'appointment', appointmentIds);
  const propertyIds = appointments.map(({ propertyId }) => propertyId);
  const [language, hasSmtp, properties, contacts, units, emails] = await Promise.all([
    getDocumentLanguage(db),
    canServerSendMail(db),
    listRecords(db, 'property', propertyIds),
    listContacts(db, ...propertyIds),
    listUnits(db, ...propertyIds),
    listPropertyRecords(db, 'email', ...propertyIds),
  ]);
  appointments.sort(
    (first, second) => appointmentIds.indexOf(first.id) - appointmentIds.indexOf(second.id),
  );
  const notices: ListedNotice[] = [];
  for (const appointment of appointments.filter(({ status }) => status === 'planned')) {
    const isBlock = isBlockOfFlats(
      units.filter((unit) => unit.propertyId === appointment.propertyId),
    );
    const notifiedUnits = isBlock
      ? listPlannedFlats(await loadVisitPlan(db, appointment, toLocalDate(appointment.start), true))
      : [null];
    notices.push(
      ...buildNotices(
        appointment,
        notifiedUnits,
        { properties, contacts, units, emails },
        language,
      ),
    );
  }
  return notices.map((notice) => (hasSmtp ? notice : { ...notice, toAddress: null }));
}

function buildNotices(
  appointment: EntityRecord<'appointment'>,
  notifiedUnits: (EntityRecord<'unit'> | null)[],
  records: NoticeRecords,
  language: DocumentLanguage,
): ListedNotice[] {
  const property = records.properties.find(({ id }) => id === appointment.propertyId);
  if (!property) return [];
  const contacts = records.contacts.filter(({ propertyId }) => propertyId === property.id);
  const units = records.units.filter(({ propertyId }) => propertyId === property.id);
  const emails = records.emails.filter(({ propertyId }) => propertyId === property.id);

  return notifiedUnits.map((unit) => {
    // A flat's card goes to its occupants alone, or the manager would get one for each flat.
    const occupants = contacts.filter(({ unitId }) => !unit || unitId === unit.id);
    const contact = findAddressee('appointment', { contacts: occupants, units }, unit?.id ?? null);
    const toAddress = contact?.email && isEmailAddress(contact.email) ? contact.email : null;
    const notice = { appointment, property, unit, contactName: contact?.name ?? null, toAddress };
    const { subject } = buildNoticeText(language, notice);
    const isEmailed = emails.some((email) => email.subject === subject && isSentOrQueued(email));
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
  const title = i18n.t('planning:notices.title', { lng: letterhead.language });
  await printHtml(session.platform, title, renderNoticeCards(letterhead, title, notices));
}
