import isEqual from 'fast-deep-equal';
import { listServerEmails } from '../../database/queries/emails';
import { findLocalValue, saveLocalValue } from '../../database/queries/localValues';
import { listPropertyRecords } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { addToDate, toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityRecord } from '../../domain/entities/registry';

type Email = EntityRecord<'email'>;

// A dismissal is not synced, so a new device would otherwise report every failure of the past.
const MAX_AGE_DAYS = 30;

/** The user's recent e-mails that the server could not send, unless resent or dismissed. */
export async function listFailedEmails(
  db: Database,
  userId: string,
  today: string,
): Promise<Email[]> {
  const firstDate = addToDate(today, -MAX_AGE_DAYS, 'days');
  const openFailures: Email[] = [];
  for (const email of await listServerEmails(db, userId, 'failed')) {
    if (toLocalDate(email.createdAt) < firstDate) break;
    if (!(await isResent(db, email)) && !(await isDismissed(db, email))) openFailures.push(email);
  }
  return openFailures;
}

export function dismissFailedEmail(db: Database, emailId: string): Promise<void> {
  return saveLocalValue(db, getDismissalKey(emailId), true);
}

async function isResent(db: Database, email: Email): Promise<boolean> {
  const propertyEmails = await listPropertyRecords(db, 'email', email.propertyId);
  return propertyEmails.some(
    ({ createdAt, subject, attachments }) =>
      createdAt > email.createdAt &&
      subject === email.subject &&
      isEqual(attachments, email.attachments),
  );
}

async function isDismissed(db: Database, { id }: Email): Promise<boolean> {
  return (await findLocalValue<boolean>(db, getDismissalKey(id))) ?? false;
}

function getDismissalKey(emailId: string): string {
  return `dismissedEmail:${emailId}`;
}
