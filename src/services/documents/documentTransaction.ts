import type { RecordWriter } from '../../database/store';
import type { Letterhead } from '../../documents/frame/page';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import type { Cryptography } from '../../ports/storage';
import type { Session } from '../session/session';
import { loadLetterhead } from './letterhead';
import { renderPendingPdfs } from './pdfRendering';

export type DocumentSession = Pick<Session, 'platform' | 'user' | 'device' | 'store' | 'files'>;

/** One SQLite transaction in which any number of documents are issued. */
export interface DocumentTransaction extends Pick<Session, 'user' | 'device'> {
  writer: RecordWriter;
  letterhead: Letterhead;
  cryptography: Cryptography;
  timestamp: string;
  today: string;
}

export type SignatureInput = Pick<EntityValues<'signature'>, 'signerName' | 'svgPath'>;

/**
 * Commits all that `work` writes, and then starts rendering the PDFs.
 * It neither waits for the printer nor fails with it.
 */
export async function writeDocuments<Result>(
  session: DocumentSession,
  work: (transaction: DocumentTransaction) => Promise<Result>,
): Promise<Result> {
  const result = await commitDocuments(session, work);
  void renderPendingPdfs(session);
  return result;
}

/** Like `writeDocuments`, for a series of transactions that starts the rendering once at its end. */
export async function commitDocuments<Result>(
  session: DocumentSession,
  work: (transaction: DocumentTransaction) => Promise<Result>,
): Promise<Result> {
  const { platform, store, user, device } = session;
  const letterhead = await loadLetterhead(session);
  const now = platform.clock.getNow();
  return store.write((writer) =>
    work({
      writer,
      user,
      device,
      letterhead,
      cryptography: platform.cryptography,
      timestamp: now.toISOString(),
      today: toLocalDate(now),
    }),
  );
}

/** Several documents of the transaction may refer to the one signature. */
export function createSignature(
  { writer, timestamp }: DocumentTransaction,
  propertyId: string,
  { signerName, svgPath }: SignatureInput,
): Promise<EntityRecord<'signature'>> {
  return writer.createRecord('signature', { propertyId, signerName, svgPath, signedAt: timestamp });
}
