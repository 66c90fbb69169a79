import { readFile } from 'node:fs/promises';
import type { EmailFailureReason } from '../../src/domain/entities/email';
import { MEDIA_TYPES } from '../../src/domain/files/fileKey';
import { MAX_ATTACHMENT_BYTES } from '../../src/domain/mail/mailLimits';
import type { FileContext } from '../files/fileStorage';
import { findRecordFile, type StoredFile } from '../files/fileStorage';
import { selectRecords, type StoredRecord } from '../sync/recordQueries';
import type { MailMessage } from './mailer';

interface AttachmentFile extends StoredFile {
  fileName: string;
}

type AttachmentLookup =
  | { outcome: 'found'; files: AttachmentFile[] }
  | { outcome: 'waiting' }
  | { outcome: 'failed'; reason: EmailFailureReason };

/** Only documents of the e-mail's own district qualify, and of its property if it has one. */
export async function findAttachmentFiles(
  context: FileContext,
  email: StoredRecord<'email'>,
): Promise<AttachmentLookup> {
  const files: AttachmentFile[] = [];
  for (const { entity, recordId, fileName } of email.attachments) {
    const record = await selectRecords(context.db, entity)
      .where('id', '=', recordId)
      .where('districtId', '=', email.districtId)
      .executeTakeFirst();
    const isOfOtherProperty = email.propertyId !== null && record?.propertyId !== email.propertyId;
    if (!record || isOfOtherProperty || ('status' in record && record.status === 'draft')) {
      return { outcome: 'failed', reason: 'attachmentRefused' };
    }
    const file =
      record.pdfUri &&
      (await findRecordFile(context, { entity, recordId, fileKey: record.pdfUri }));
    if (file) files.push({ ...file, fileName });
  }

  if (files.reduce((sum, { byteCount }) => sum + byteCount, 0) > MAX_ATTACHMENT_BYTES) {
    return { outcome: 'failed', reason: 'attachmentsTooLarge' };
  }
  return files.length < email.attachments.length
    ? { outcome: 'waiting' }
    : { outcome: 'found', files };
}

export function readAttachments(files: AttachmentFile[]): Promise<MailMessage['attachments']> {
  return Promise.all(
    files.map(async ({ fileName, path }) => ({
      filename: fileName,
      contentType: MEDIA_TYPES.pdf,
      content: await readFile(path),
    })),
  );
}
