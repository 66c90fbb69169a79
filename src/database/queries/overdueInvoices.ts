import { indexByProperty } from '../../domain/collections/indexByProperty';
import { buildAuthorityRecipient } from '../../domain/documents/authority';
import { isRecipientComplete } from '../../domain/documents/parties';
import { loadBilledTwiceIds } from '../../domain/invoices/flaggedInvoices';
import { listOverdueInvoices, type OverdueInvoice } from '../../domain/reminders/overdueInvoices';
import { sortNaturally } from '../../domain/text/naturalOrder';
import type { Database } from '../schema';
import { buildValueList } from '../sync/recordRows';
import { listInvoiceIdsInCollection } from './directDebits';
import { getDistrict } from './district';
import { listDocumentEmails } from './emails';
import { IS_UNPAID } from './invoices';
import { createRecordReader } from './recordReader';
import { listPropertyRecords } from './records';
import { isRunIssuing, listUnprintedIds } from './runItems';

export interface ReminderRow extends OverdueInvoice {
  /** The application to the authority is due, but its address is not on file. */
  lacksAuthority: boolean;
}

/** Those with a due stage first, then by recipient. Nothing while a run is issuing. */
export async function listReminderRows(db: Database, today: string): Promise<ReminderRow[]> {
  if (await isRunIssuing(db, 'reminders')) return [];
  const hasAuthority = isRecipientComplete(buildAuthorityRecipient(await getDistrict(db)));
  const rows = (await loadOverdueInvoices(db, today)).map((item) => ({
    ...item,
    lacksAuthority: item.dueStage === 'authority' && !hasAuthority,
  }));
  const sortedRows = sortNaturally(
    rows,
    ({ invoice }) => `${invoice.recipient?.name} ${invoice.number}`,
  );
  return [
    ...sortedRows.filter(({ dueStage }) => dueStage),
    ...sortedRows.filter(({ dueStage }) => !dueStage),
  ];
}

/** Those of the district or of one property. An invoice that is being collected is not overdue. */
export async function loadOverdueInvoices(
  db: Database,
  today: string,
  onlyPropertyId?: string,
): Promise<OverdueInvoice[]> {
  const invoices = await db
    .selectFrom('invoice')
    .selectAll()
    .where(IS_UNPAID)
    .$call((query) => (onlyPropertyId ? query.where('propertyId', '=', onlyPropertyId) : query))
    .execute();
  const lateInvoices = invoices.filter(({ dueOn }) => dueOn !== null && dueOn < today);
  const lateIds = lateInvoices.map(({ id }) => id);
  const propertyIds = [...new Set(lateInvoices.map(({ propertyId }) => propertyId))];

  const collectedIds = new Set(await listInvoiceIdsInCollection(db, today, lateIds));
  const billedTwiceIds = await loadBilledTwiceIds(createRecordReader(db), lateInvoices);
  const reminders = await listPropertyRecords(db, 'reminder', ...propertyIds);
  const letters = await db
    .selectFrom('document')
    .select(['id', 'propertyId', 'sourceId'])
    .where('propertyId', 'in', buildValueList(reminders.map(({ propertyId }) => propertyId)))
    .execute();
  const emails = await listDocumentEmails(db, propertyIds, lateIds);
  const unprintedIds = new Set(await listUnprintedIds(db, propertyIds));

  const getInvoices = indexByProperty(invoices.filter(({ id }) => !collectedIds.has(id)));
  const getReminders = indexByProperty(reminders);
  const getLetters = indexByProperty(letters);
  const getEmails = indexByProperty(emails);
  return propertyIds.flatMap((propertyId) => {
    const records = {
      unpaidInvoices: getInvoices(propertyId),
      reminders: getReminders(propertyId),
      letters: getLetters(propertyId),
      // A run's collective e-mail precedes any other that carries the same invoice.
      emails: [...getEmails(null), ...getEmails(propertyId)],
      unprintedIds,
      billedTwiceIds,
    };
    return listOverdueInvoices(records, today);
  });
}
