import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

const ENCODINGS = ['utf-8', 'utf-16', 'cp1252'];
const ZIP_SIGNATURE = '504b0304';
// An xls or encrypted workbook, PDF, PNG and JPEG.
const BINARY_SIGNATURE_PATTERN = /^(d0cf11e0|25504446|89504e47|ffd8ff)/;

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.toString('hex', 0, 4) === ZIP_SIGNATURE;
}

/** With `\n` as the line end. Null if the bytes are no text. */
export function decodeText(bytes: Buffer): string | null {
  if (BINARY_SIGNATURE_PATTERN.test(bytes.toString('hex', 0, 4))) return null;
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: Number.MAX_SAFE_INTEGER,
  });
  return encoding ? iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n') : null;
}

/** Reads only the archive's directory. No entry is later inflated past the size stated there. */
export function readZipDirectory(bytes: Buffer): { names: string[]; unpackedBytes: number } {
  const names: string[] = [];
  let unpackedBytes = 0;
  unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      names.push(name);
      unpackedBytes += Math.max(size, originalSize);
      return false;
    },
  });
  return { names, unpackedBytes };
}
