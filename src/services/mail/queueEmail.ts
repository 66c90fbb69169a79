import { getRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { buildCoverMessage } from '../../documents/coverMessage';
import { buildPdfFileName } from '../../documents/documentTitle';
import type { Letterhead } from '../../documents/frame/page';
import { getDocumentTitle } from '../../documents/kinds';
import { formatAddress } from '../../domain/addresses/addressFormat';
import { splitIntoChunks } from '../../domain/collections/splitIntoChunks';
import { MAX_ATTACHMENTS, type DocumentReference } from '../../domain/entities/email';
import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import { isEmailAddress } from '../../domain/mail/emailAddress';
import type { DocumentTransaction } from '../documents/documentTransaction';
import { groupByAddressee } from './emailRecipient';
import { canServerSendMail } from './mailServerStatus';

type EmailMessage = Pick<
  EntityValues<'email'>,
  'propertyId' | 'toAddress' | 'subject' | 'body' | 'attachments'
>;

export interface DocumentDispatch {
  propertyId: string;
  toAddress: string;
  documents: readonly DocumentReference[];
}

/** Queues a message for the server, which sends it once its PDFs have arrived. */
export function queueEmail(
  { writer, user, timestamp }: DocumentTransaction,
  message: EmailMessage,
): Promise<EntityRecord<'email'>> {
  return writer.createRecord('email', { ...message, userId: user.id, createdAt: timestamp });
}

/** Queues several messages if the documents exceed `MAX_ATTACHMENTS`. */
export async function queueDocumentEmail(
  transaction: DocumentTransaction,
  dispatch: DocumentDispatch,
): Promise<void> {
  const { writer, letterhead } = transaction;
  for (const documents of splitIntoChunks(dispatch.documents, MAX_ATTACHMENTS)) {
    const message = await buildDocumentMessage(writer.db, letterhead, { ...dispatch, documents });
    await queueEmail(transaction, message);
  }
}

/** Queues each document for its addressee. Returns those for which it lacks an address or SMTP. */
export async function queueForAddressees(
  transaction: DocumentTransaction,
  propertyId: string,
  allDocuments: readonly DocumentReference[],
): Promise<DocumentReference[]> {
  const { db } = transaction.writer;
  const unsentDocuments: DocumentReference[] = [];
  for (const { addressee, documents } of await groupByAddressee(db, propertyId, allDocuments)) {
    const toAddress = await findServerMailAddress(db, addressee);
    if (toAddress) await queueDocumentEmail(transaction, { propertyId, toAddress, documents });
    else unsentDocuments.push(...documents);
  }
  return unsentDocuments;
}

/** Where the server can write to `contact` without asking; null if it cannot. */
export async function findServerMailAddress(
  db: Database,
  contact: EntityValues<'contact'> | null,
): Promise<string | null> {
  const email = contact?.email;
  return email && isEmailAddress(email) && (await canServerSendMail(db)) ? email : null;
}

export async function buildDocumentMessage(
  db: Database,
  letterhead: Letterhead,
  { propertyId, toAddress, documents }: DocumentDispatch,
): Promise<EmailMessage> {
  const titles: string[] = [];
  const attachments: EmailMessage['attachments'] = [];
  for (const { entity, recordId } of documents) {
    const title = await getDocumentTitle(db, { entity, recordId });
    const repeatCount = titles.filter((other) => other === title).length;
    const fileName = buildPdfFileName(repeatCount > 0 ? `${repeatCount + 1} ${title}` : title);
    titles.push(title);
    attachments.push({ entity, recordId, fileName });
  }
  const address = formatAddress(await getRecord(db, 'property', propertyId));
  return {
    propertyId,
    toAddress: toAddress.trim(),
    attachments,
    ...buildCoverMessage(letterhead, address, titles),
  };
}
