import type { FastifyInstance } from 'fastify';
import { AppError } from '../../src/domain/errors/appError';

/** Lets the routes of this scope take a file as their body. */
export function acceptFileUploads(app: FastifyInstance): void {
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
}

export function getUploadedBytes(body: unknown): Buffer {
  const bytes = body ?? Buffer.alloc(0);
  if (Buffer.isBuffer(bytes)) return bytes;
  throw new AppError('invalidRequest', 'Send the file as application/octet-stream');
}
