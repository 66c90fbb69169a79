import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { constants, createBrotliCompress, createGzip } from 'node:zlib';
import type { FastifyRequest } from 'fastify';
import { MEBIBYTE } from '../../src/domain/limits';

export interface EncodedBody {
  content: Buffer | string;
  headers?: Record<string, string>;
}

export type BodyEncoder = (pieces: AsyncIterable<string>) => Promise<EncodedBody>;

// The next piece is produced while this one, which can be most of a page, is compressed.
const STREAM_OPTIONS = { writableHighWaterMark: 8 * MEBIBYTE, chunkSize: 64 * 1024 };

export const BROTLI_PARAMS = {
  // A higher quality saves 2 % of a page in twice the time.
  [constants.BROTLI_PARAM_QUALITY]: 4,
  // Selects the hash table that remembers megabytes.
  [constants.BROTLI_PARAM_SIZE_HINT]: 4 * MEBIBYTE,
};

// In order of preference. Brotli's window spans a page, so an id that recurs in it is sent once.
const COMPRESSORS = [
  {
    encoding: 'br',
    createStream: () => createBrotliCompress({ ...STREAM_OPTIONS, params: BROTLI_PARAMS }),
  },
  { encoding: 'gzip', createStream: () => createGzip(STREAM_OPTIONS) },
];

/**
 * Compresses `pieces` as they come, so that the whole text is never in memory. Unlike a streamed
 * reply, it does not hold their source open for a slow client.
 */
export async function encodeBody(
  request: FastifyRequest,
  pieces: AsyncIterable<string>,
): Promise<EncodedBody> {
  const acceptedEncodings = String(request.headers['accept-encoding'])
    .split(',')
    .map((encoding) => encoding.trim().toLowerCase());
  const compressor = COMPRESSORS.find(({ encoding }) => acceptedEncodings.includes(encoding));
  // The compression plugin negotiates any other value.
  if (!compressor) return { content: await buffer(Readable.from(pieces)) };
  return {
    content: await pipeline(pieces, compressor.createStream(), buffer),
    headers: { 'content-encoding': compressor.encoding },
  };
}
