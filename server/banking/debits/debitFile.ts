import SEPA from 'sepa';
import { isBic, isCreditorId } from '../../../src/domain/banking/bankIdentifiers';
import {
  buildBlockKey,
  buildEndToEndId,
  buildMessageId,
} from '../../../src/domain/banking/debitReferences';
import {
  readMandateTerms,
  type Collection,
  type MandateTerms,
} from '../../../src/domain/banking/mandates';
import { indexById } from '../../../src/domain/collections/indexById';
import { toTimestamp } from '../../../src/domain/dates/calendarDate';
import type { EntityRecord } from '../../../src/domain/entities/registry';
import { listEffectiveRecords } from '../../../src/domain/entities/voids';
import { AppError } from '../../../src/domain/errors/appError';
import { listFieldValues } from '../../../src/domain/sync/recordReader';
import { transliterateText } from '../../../src/domain/text/transliterate';
import type { ServerDatabase } from '../../database/database';
import { iterateInSlices } from '../../scheduling/timeSlices';
import { createRecordReader } from '../../sync/recordReader';
import { getRecord } from '../bankingTransaction';

type Batch = EntityRecord<'debitBatch'>;
type Block = ReturnType<SEPA.Document['createPaymentInfo']>;

const PAIN_FORMAT = 'pain.008.001.08';
const MAX_NAME_LENGTH = 70;

/** The batch's pain.008 file. Its records never change, so every call returns the same text. */
export async function buildDebitFile(
  db: ServerDatabase,
  districtId: string,
  batchId: string,
): Promise<string> {
  const readRecords = createRecordReader(db, districtId);
  const batch = await getRecord(readRecords, 'debitBatch', batchId);
  const collections = listEffectiveRecords(
    await readRecords('debitCollection', { batchId: [batchId] }),
  ).sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
  if (collections.length === 0) {
    throw new AppError('debitBatchWithdrawn', `debitBatch ${batchId} was withdrawn`);
  }
  const forms = await readRecords('formDoc', { id: listFieldValues(collections, 'mandateId') });
  const formsById = indexById(forms);

  const document = new SEPA.Document(PAIN_FORMAT);
  document.grpHdr.id = buildMessageId(batch.id);
  document.grpHdr.created = new Date(batch.createdAt);
  document.grpHdr.initiatorName = formatName(batch.firmName);
  const blocks = new Map<string, Block>();
  for await (const collection of iterateInSlices(collections)) {
    const form = formsById.get(collection.mandateId);
    if (!form)
      throw new AppError('notFound', `The district has no mandate ${collection.mandateId}`);
    const key = buildBlockKey(collection);
    const block = blocks.get(key) ?? addBlock(document, batch, collection);
    blocks.set(key, block);
    addTransaction(block, collection, readMandateTerms(form));
  }
  return document.toString();
}

function getSortKey(collection: Collection): string {
  return `${buildBlockKey(collection)}/${collection.invoiceNumber}/${collection.id}`;
}

function addBlock(document: SEPA.Document, batch: Batch, collection: Collection): Block {
  const block = document.createPaymentInfo();
  block.id = buildBlockKey(collection);
  block.batchBooking = true;
  block.sequenceType = collection.sequenceType;
  block.collectionDate = new Date(toTimestamp(collection.date));
  block.creditorId = batch.creditorId;
  block.creditorName = formatName(batch.firmName);
  block.creditorIBAN = batch.iban;
  block.creditorBIC = selectBic(batch);
  document.addPaymentInfo(block);
  return block;
}

function addTransaction(block: Block, collection: Collection, mandate: MandateTerms): void {
  const transaction = block.createTransaction();
  transaction.end2endId = buildEndToEndId(collection);
  transaction.amount = Number(collection.amount);
  transaction.mandateId = collection.mandateReference;
  transaction.mandateSignatureDate = new Date(toTimestamp(mandate.signedOn));
  transaction.debtorName = formatName(mandate.holderName);
  transaction.debtorIBAN = mandate.iban;
  transaction.debtorBIC = selectBic(mandate);
  transaction.remittanceInfo = `Rechnung ${collection.invoiceNumber}`;
  if (mandate.creditorId !== block.creditorId && isCreditorId(mandate.creditorId)) {
    transaction.amendment = { originalCreditorSchemeId: mandate.creditorId };
  }
  block.addTransaction(transaction);
}

/** The BIC is optional, so one that contradicts the IBAN is left out. */
function selectBic({ iban, bic }: Pick<Batch, 'iban' | 'bic'>): string {
  return bic && isBic(bic) && iban.startsWith(bic.slice(4, 6)) ? bic : '';
}

/** In the Latin character set that every SEPA bank accepts. */
function formatName(name: string): string {
  const latinName = transliterateText(name)
    .replaceAll('&', '+')
    .replace(/[^A-Za-z0-9/?:().,'+-]+/g, ' ');
  return latinName.trim().slice(0, MAX_NAME_LENGTH) || 'NOTPROVIDED';
}
