import { isReminderObsolete } from '../../domain/reminders/reminderRecords';
import type { Database } from '../schema';
import { findRecord, listPropertyRecords } from './records';

/** False for a document that is no reminder's letter. */
export async function isOfObsoleteReminder(db: Database, documentId: string): Promise<boolean> {
  const letter = await findRecord(db, 'document', documentId);
  const reminder = await findRecord(db, 'reminder', letter?.sourceId);
  if (!reminder) return false;
  return isReminderObsolete(reminder, {
    invoices: await listPropertyRecords(db, 'invoice', reminder.propertyId),
    reminders: await listPropertyRecords(db, 'reminder', reminder.propertyId),
  });
}
