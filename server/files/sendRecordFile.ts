import type { FastifyReply } from 'fastify';
import { createReadStream } from 'node:fs';
import { AppError } from '../../src/domain/errors/appError';
import { getMediaType } from '../../src/domain/files/fileKey';
import type { FileReference } from '../../src/domain/sync/protocol';
import type { FileContext } from './fileStorage';
import { findRecordFile } from './fileStorage';

/** Streams the file as the response. The caller checks access to its record. */
export async function sendRecordFile(
  context: FileContext,
  file: FileReference,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const storedFile = await findRecordFile(context, file);
  if (!storedFile) {
    throw new AppError('fileUnavailable', `${file.fileKey} was not uploaded for this record`);
  }
  return reply
    .type(getMediaType(file.fileKey))
    .header('content-length', storedFile.byteCount)
    .send(createReadStream(storedFile.path));
}
