import { splitIntoChunks } from '../../domain/collections/splitIntoChunks';
import { MAX_ATTACHMENTS } from '../../domain/entities/email';
import { AppError } from '../../domain/errors/appError';
import type { ComposeResult } from '../../ports/sharing';
import { writeDocuments, type DocumentSession } from '../documents/documentTransaction';
import { loadLetterhead } from '../documents/letterhead';
import { exportPdf } from '../documents/pdfFiles';
import { ensurePdf } from '../documents/pdfRendering';
import { recordMailedSteps } from '../enforcement/enforcementSteps';
import {
  buildDocumentMessage,
  checkDispatch,
  queueDocumentEmail,
  type DocumentDispatch,
} from './queueEmail';

/** Queues stored documents for the server's SMTP. It works offline. */
export async function sendThroughServer(
  session: DocumentSession,
  dispatch: DocumentDispatch,
): Promise<void> {
  await Promise.all(dispatch.documents.map((reference) => ensurePdf(session, reference)));
  await writeDocuments(session, (transaction) => queueDocumentEmail(transaction, dispatch));
}

/** Opens the device's mail app with the documents attached, and records the hand-over. */
export async function sendThroughMailApp(
  session: DocumentSession,
  dispatch: DocumentDispatch,
): Promise<ComposeResult> {
  const { platform, store, user } = session;
  if (!(await platform.mailComposer.isAvailable())) {
    throw new AppError('mailAppUnavailable', 'The device has no mail account');
  }
  const documents = await checkDispatch(store.db, dispatch);
  const message = await buildDocumentMessage(
    store.db,
    await loadLetterhead(session),
    dispatch,
    documents,
  );
  const result = await platform.mailComposer.composeMail({
    recipients: [message.toAddress],
    subject: message.subject,
    body: message.body,
    attachmentUris: await Promise.all(
      message.attachments.map(({ fileName, ...reference }) =>
        exportPdf(session, reference, fileName),
      ),
    ),
  });
  if (result === 'handedOver') {
    const createdAt = platform.clock.getNow().toISOString();
    const email = { ...message, channel: 'mailApp', userId: user.id, createdAt } as const;
    const emails = splitIntoChunks(message.attachments, MAX_ATTACHMENTS).map((attachments) => ({
      ...email,
      attachments,
    }));
    await store.write(async (writer) =>
      recordMailedSteps(writer, await writer.createRecords('email', emails)),
    );
  }
  return result;
}
