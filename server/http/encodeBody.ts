import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { FastifyRequest } from 'fastify';
import { MEBIBYTE } from '../../src/domain/limits';

export interface EncodedBody {
  content: Buffer | string;
  headers?: Record<string, string>;
}

const ACCEPTS_GZIP_PATTERN = /(^|,)\s*gzip\s*(,|$)/i;
// The next piece is produced while gzip works on this one.
const GZIP_OPTIONS = { level: 6, writableHighWaterMark: MEBIBYTE };

/**
 * Compresses `pieces` as they come, so that the whole text is never in memory. Unlike a streamed
 * reply, it does not hold their source open for a slow client.
 */
export async function encodeBody(
  request: FastifyRequest,
  pieces: AsyncIterable<string>,
): Promise<EncodedBody> {
  // The compression plugin negotiates any other value.
  if (!ACCEPTS_GZIP_PATTERN.test(String(request.headers['accept-encoding']))) {
    return { content: await buffer(Readable.from(pieces)) };
  }
  return {
    content: await pipeline(pieces, createGzip(GZIP_OPTIONS), buffer),
    headers: { 'content-encoding': 'gzip' },
  };
}
