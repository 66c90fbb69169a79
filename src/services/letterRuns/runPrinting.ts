import { getRecord } from '../../database/queries/records';
import { listRunItems, updateRunItem } from '../../database/queries/runItems';
import { renderLetterBatch, type HeadedLetter } from '../../documents/frame/letterBatch';
import { isSelfContained } from '../../documents/kinds';
import { splitIntoChunks } from '../../domain/collections/splitIntoChunks';
import type { DocumentReference } from '../../domain/entities/email';
import type { LetterRunKind, RunItem } from '../../domain/letterRuns/runItem';
import { i18n } from '../../i18n/i18n';
import {
  commitDocuments,
  type DocumentSession,
  type DocumentTransaction,
} from '../documents/documentTransaction';
import { loadLetterhead } from '../documents/letterhead';
import { buildRecordLetter } from '../documents/letterRecords';
import { printHtml } from '../documents/pdfFiles';
import { buildReportLetter } from '../documents/storeReport';
import { findStaleReason } from '../mail/attachmentChecks';
import { ITEMS_PER_TRANSACTION, listDocumentsToSend } from './runItems';

/** Receives the share of a job's letters that are laid out, from 0 to 1. */
type ProgressListener = (progress: number) => void;

/** About 6 MB, as HTML and as a PDF. */
export const MAX_ITEMS_PER_PRINT_JOB = 400;

/**
 * Prints the run's next unprinted letters as one job. They are laid out again from their records,
 * so the job neither waits for their PDFs nor holds a font and a logo for each.
 */
export async function printRunLetters(
  session: DocumentSession,
  kind: LetterRunKind,
  onProgress?: ProgressListener,
): Promise<void> {
  const { platform, store } = session;
  const items = await listRunItems(store.db, kind, 'unprinted', MAX_ITEMS_PER_PRINT_JOB);
  const letters: HeadedLetter[] = [];
  const printedItems: RunItem[] = [];
  for (const chunk of splitIntoChunks(items, ITEMS_PER_TRANSACTION)) {
    await commitDocuments(session, async (transaction) => {
      for (const item of chunk) {
        const documents = await listDocumentsToSend(transaction, item);
        for (const reference of documents) letters.push(await buildLetter(transaction, reference));
        if (documents.length > 0) printedItems.push(item);
      }
    });
    onProgress?.(printedItems.length / items.length);
  }
  if (letters.length === 0) return;

  const letterhead = await loadLetterhead(session);
  const title = i18n.t(`letterRuns:${kind}.title`, { lng: letterhead.language });
  await printHtml(platform, title, renderLetterBatch(letterhead, title, letters));
  await store.write(async ({ db }) => {
    for (const item of printedItems)
      await updateRunItem(db, item, { state: 'printed', emailId: null });
  });
}

/** No platform reports whether a print dialog was cancelled, or the printer ran out of paper. */
export async function reprintRunLetters(
  session: DocumentSession,
  kind: LetterRunKind,
  onProgress?: ProgressListener,
): Promise<void> {
  await session.store.write(async ({ db }) => {
    for (const item of await listRunItems(db, kind, 'printed')) {
      const [letter] = item.documents;
      // A stale letter may have been posted, so it stays printed and its reminder is not voided.
      if (letter && !(await findStaleReason(db, letter)))
        await updateRunItem(db, item, { state: 'toPrint' });
    }
  });
  await printRunLetters(session, kind, onProgress);
}

async function buildLetter(
  transaction: DocumentTransaction,
  { entity, recordId }: DocumentReference,
): Promise<HeadedLetter> {
  const {
    writer: { db },
    letterhead,
  } = transaction;
  if (!isSelfContained(entity))
    return { letterhead, letter: await buildReportLetter(transaction, recordId) };
  return buildRecordLetter(db, letterhead, entity, await getRecord(db, entity, recordId));
}
