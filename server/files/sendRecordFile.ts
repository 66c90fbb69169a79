import type { FastifyReply } from 'fastify';
import { createReadStream } from 'node:fs';
import parseRange, { type Range } from 'range-parser';
import { AppError } from '../../src/domain/errors/appError';
import { getMediaType } from '../../src/domain/files/fileKey';
import type { FileReference } from '../../src/domain/sync/protocol';
import type { FileContext } from './fileStorage';
import { findRecordFile } from './fileStorage';

/** Streams the file, or the requested range of it. The caller checks access to its record. */
export async function sendRecordFile(
  context: FileContext,
  file: FileReference,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const storedFile = await findRecordFile(context, file);
  if (!storedFile) {
    throw new AppError('fileUnavailable', `${file.fileKey} was not uploaded for this record`);
  }
  const { path, byteCount } = storedFile;
  const range = findRange(reply.request.headers.range, byteCount);
  void reply.type(getMediaType(file.fileKey));
  if (!range) return reply.header('content-length', byteCount).send(createReadStream(path));
  return reply
    .code(206)
    .header('content-range', `bytes ${range.start}-${range.end}/${byteCount}`)
    .header('content-length', range.end - range.start + 1)
    .send(createReadStream(path, range));
}

/** HTTP lets a server ignore the header, which this does unless it names one satisfiable range. */
function findRange(header: string | undefined, byteCount: number): Range | undefined {
  if (header === undefined) return undefined;
  const ranges = parseRange(byteCount, header);
  const isSupported = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  return isSupported ? ranges[0] : undefined;
}
