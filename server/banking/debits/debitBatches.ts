import { randomUUID } from 'node:crypto';
import {
  isCreditorId,
  isSepaIban,
  normalizeIdentifier,
} from '../../../src/domain/banking/bankIdentifiers';
import { loadDebitItems, type DebitItem } from '../../../src/domain/banking/directDebits';
import type { Collection } from '../../../src/domain/banking/mandates';
import { splitIntoChunks } from '../../../src/domain/collections/splitIntoChunks';
import { toLocalDate } from '../../../src/domain/dates/calendarDate';
import { deriveRecordId } from '../../../src/domain/entities/recordId';
import type { EntityValues, RecordBatch } from '../../../src/domain/entities/registry';
import { deriveVoidId, listEffectiveRecords } from '../../../src/domain/entities/voids';
import { AppError } from '../../../src/domain/errors/appError';
import { negateAmount } from '../../../src/domain/invoices/invoiceTotals';
import { listFieldValues } from '../../../src/domain/sync/recordReader';
import { listFieldNames, pickFields } from '../../../src/domain/sync/recordValues';
import type { WriteContext } from '../../sync/listeners';
import { matchAny } from '../../sync/recordQueries';
import { loadBookingDates, selectUnpaidInvoices } from '../bankingQueries';
import { getRecord, runBankingTransaction, type Master } from '../bankingTransaction';

type Creditor = Pick<EntityValues<'debitBatch'>, 'firmName' | 'iban' | 'bic' | 'creditorId'>;
type NewCollections = NonNullable<RecordBatch['debitCollection']>;

// `loadDebitItems` does not yield to the event loop between its invoices.
const INVOICES_PER_CHUNK = 100;

/** Collects those of the invoices that are still collectible, and returns the batch's id. */
export function createDebitBatch(
  context: WriteContext,
  master: Master,
  invoiceIds: string[],
): Promise<string> {
  return runBankingTransaction(context, master, async (transaction) => {
    const { writer, readRecords, districtId, userId, timestamp } = transaction;
    const creditor = buildCreditor(await getRecord(readRecords, 'district', districtId));
    const invoices = await selectUnpaidInvoices(transaction)
      .where('id', '=', matchAny(invoiceIds))
      .where('mandateId', 'is not', null)
      .orderBy('dueOn')
      .orderBy('number')
      .execute();
    const items: DebitItem[] = [];
    for (const chunk of splitIntoChunks(invoices, INVOICES_PER_CHUNK))
      items.push(...(await loadDebitItems(readRecords, chunk, toLocalDate(timestamp))));
    const id = randomUUID();
    const collections = buildCollections(id, items, timestamp);
    if (collections.length === 0) {
      throw new AppError('nothingToCollect', 'None of invoiceIds is collectible');
    }
    await writer.insertRecords({
      debitBatch: [{ id, ...creditor, userId, createdAt: timestamp }],
      debitCollection: collections,
    });
    return id;
  });
}

/** Makes the batch's invoices collectible again, unless a statement or payment shows its debits. */
export function withdrawDebitBatch(
  context: WriteContext,
  master: Master,
  batchId: string,
): Promise<void> {
  return runBankingTransaction(context, master, async (transaction) => {
    const { writer, readRecords } = transaction;
    await getRecord(readRecords, 'debitBatch', batchId);
    const collections = listEffectiveRecords(
      await readRecords('debitCollection', { batchId: [batchId] }),
    );
    const { credit } = await loadBookingDates(transaction, collections);
    const payments = await readRecords('payment', {
      propertyId: listFieldValues(collections, 'propertyId'),
      invoiceId: listFieldValues(collections, 'invoiceId'),
      method: ['directDebit'],
    });
    if (credit.size > 0 || listEffectiveRecords(payments).length > 0) {
      throw new AppError('debitBatchExecuted', `The bank has executed debitBatch ${batchId}`);
    }
    await writer.insertRecords({ debitCollection: collections.map(buildVoid) });
  });
}

function buildCreditor({ firmName, ...district }: EntityValues<'district'>): Creditor {
  const iban = normalizeIdentifier(district.iban ?? '');
  const creditorId = normalizeIdentifier(district.creditorId ?? '');
  if (!firmName || !isSepaIban(iban) || !isCreditorId(creditorId)) {
    throw new AppError('creditorInvalid', 'district.firmName, iban or creditorId is invalid');
  }
  return { firmName, iban, bic: district.bic && normalizeIdentifier(district.bic), creditorId };
}

/** `items` are in the order of their dates, so that a mandate's first debit is its earliest. */
function buildCollections(batchId: string, items: DebitItem[], createdAt: string): NewCollections {
  const collections: NewCollections = [];
  const usedMandateIds = new Set<string>();
  for (const { state, mandate, invoiceId, invoiceNumber, amount, date } of items) {
    const isUsed = usedMandateIds.has(mandate.id) || mandate.lastCollectedOn !== null;
    if (state !== 'collectible' || (mandate.isOneOff && isUsed)) continue;
    usedMandateIds.add(mandate.id);
    const recurringType = isUsed ? 'RCUR' : 'FRST';
    collections.push({
      id: deriveRecordId(batchId, invoiceId),
      propertyId: mandate.propertyId,
      batchId,
      invoiceId,
      invoiceNumber,
      mandateId: mandate.id,
      mandateReference: mandate.reference,
      amount,
      date,
      sequenceType: mandate.isOneOff ? 'OOFF' : recurringType,
      createdAt,
    });
  }
  return collections;
}

function buildVoid(collection: Collection): NewCollections[number] {
  const values = pickFields(collection, listFieldNames('debitCollection'));
  return {
    ...(values as EntityValues<'debitCollection'>),
    id: deriveVoidId(collection.id),
    amount: negateAmount(collection.amount),
    voidsId: collection.id,
  };
}
