import { getRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { buildCoverMessage } from '../../documents/coverMessage';
import { buildPdfFileName } from '../../documents/documentTitle';
import type { Letterhead } from '../../documents/frame/page';
import { formatAddress } from '../../domain/addresses/addressFormat';
import { splitIntoChunks } from '../../domain/collections/splitIntoChunks';
import { MAX_ATTACHMENTS, type DocumentReference } from '../../domain/entities/email';
import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';
import { isEmailAddress, isSameEmailAddress } from '../../domain/mail/emailAddress';
import type { DocumentTransaction } from '../documents/documentTransaction';
import { assertSigned, listUnsignedDocuments } from '../documents/unsignedDocuments';
import { checkDocuments, findSendWarning, type CheckedDocument } from './attachmentChecks';
import { groupByAddressee } from './emailRecipient';
import { canServerSendMail } from './mailServerStatus';

type EmailMessage = Pick<
  EntityValues<'email'>,
  'propertyId' | 'toAddress' | 'subject' | 'body' | 'attachments'
>;

interface Envelope {
  propertyId: string;
  toAddress: string;
}

export interface DocumentDispatch extends Envelope {
  documents: readonly DocumentReference[];
  /** The user has seen the documents' warnings, and sends them all the same. */
  isConfirmed?: boolean;
}

/** Queues a message for the server, which sends it once its PDFs have arrived. */
export function queueEmail(
  { writer, user, timestamp }: DocumentTransaction,
  message: EmailMessage,
): Promise<EntityRecord<'email'>> {
  return writer.createRecord('email', { ...message, userId: user.id, createdAt: timestamp });
}

export async function queueDocumentEmail(
  transaction: DocumentTransaction,
  dispatch: DocumentDispatch,
): Promise<void> {
  const documents = await checkDispatch(transaction.writer.db, dispatch);
  await queueCheckedDocuments(transaction, dispatch, documents);
}

/**
 * Queues each document for its addressee, unless they have it already. Returns those for which it
 * lacks an address or SMTP, and those that would share a message with an unsigned certificate.
 */
export async function queueForAddressees(
  transaction: DocumentTransaction,
  propertyId: string,
  allDocuments: readonly DocumentReference[],
): Promise<DocumentReference[]> {
  const { db } = transaction.writer;
  const unsentDocuments: DocumentReference[] = [];
  for (const { addressee, documents } of await groupByAddressee(db, propertyId, allDocuments)) {
    const toAddress = await findServerMailAddress(db, addressee);
    if (!toAddress || (await listUnsignedDocuments(db, documents)).length > 0) {
      unsentDocuments.push(...documents);
      continue;
    }
    const checkedDocuments = await checkDocuments(db, propertyId, documents);
    const newDocuments = checkedDocuments.filter((item) => !findSendWarning(item, toAddress));
    await queueCheckedDocuments(transaction, { propertyId, toAddress }, newDocuments);
  }
  return unsentDocuments;
}

/** Where the server can write to `contact` without asking; null if it cannot. */
export async function findServerMailAddress(
  db: Database,
  contact: Pick<EntityValues<'contact'>, 'email'> | null,
): Promise<string | null> {
  const email = contact?.email;
  return email && isEmailAddress(email) && (await canServerSendMail(db)) ? email : null;
}

/** Throws if a document is unsigned, or has a warning that the user has not confirmed. */
export async function checkDispatch(
  db: Database,
  { propertyId, toAddress, documents, isConfirmed }: DocumentDispatch,
): Promise<CheckedDocument[]> {
  await assertSigned(db, documents);
  const checkedDocuments = await checkDocuments(db, propertyId, documents);
  for (const item of checkedDocuments) {
    const warning = findSendWarning(item, toAddress);
    if (warning && !isConfirmed) {
      throw new AppError('emailNotConfirmed', `${item.entity} ${item.recordId}: ${warning}`);
    }
  }
  return checkedDocuments;
}

/** Queues several messages if the documents exceed `MAX_ATTACHMENTS`. */
async function queueCheckedDocuments(
  transaction: DocumentTransaction,
  envelope: Envelope,
  documents: CheckedDocument[],
): Promise<void> {
  const { writer, letterhead } = transaction;
  for (const chunk of splitIntoChunks(documents, MAX_ATTACHMENTS)) {
    await queueEmail(
      transaction,
      await buildDocumentMessage(writer.db, letterhead, envelope, chunk),
    );
  }
}

export async function buildDocumentMessage(
  db: Database,
  letterhead: Letterhead,
  { propertyId, toAddress }: Envelope,
  documents: readonly CheckedDocument[],
): Promise<EmailMessage> {
  const groups = await groupByAddressee(db, propertyId, documents);
  const copyIds = groups
    .filter(({ addressee }) => !isSameEmailAddress(addressee?.email ?? '', toAddress))
    .flatMap((group) => group.documents.filter(({ entity }) => entity === 'document'))
    .map(({ recordId }) => recordId);
  const titles: string[] = [];
  const attachments: EmailMessage['attachments'] = [];
  for (const { entity, recordId, title, staleReason } of documents) {
    const repeatCount = titles.filter((other) => other === title).length;
    const fileName = buildPdfFileName(repeatCount > 0 ? `${repeatCount + 1} ${title}` : title);
    titles.push(title);
    attachments.push({
      entity,
      recordId,
      fileName,
      ...(staleReason && { isKnownStale: true }),
      ...(copyIds.includes(recordId) && { isCopy: true }),
    });
  }
  const isToAuthority = groups.some(({ addressee }) => addressee?.isAuthority);
  const address = formatAddress(await getRecord(db, 'property', propertyId));
  return {
    propertyId,
    toAddress: toAddress.trim(),
    attachments,
    ...buildCoverMessage(letterhead, address, titles, { isToAuthority }),
  };
}
