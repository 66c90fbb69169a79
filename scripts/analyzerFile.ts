import { readFile, stat } from 'node:fs/promises';
import { PNG } from 'pngjs';
import type { AnalyzerReading } from '../src/domain/analyzer/analyzerReading';
import { decodeJpeg, decodeQrImage, type PixelImage } from '../src/domain/analyzer/qrImage';
import { readAnalyzerBytes } from '../src/domain/analyzer/readAnalyzerData';
import { AppError } from '../src/domain/errors/appError';
import { LIMITS } from '../src/domain/limits';
import { scaleImage } from './scaleImage';

const PNG_SIGNATURE = '89504e47';
const JPEG_SIGNATURE = 'ffd8ff';
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;
const MAX_PIXEL_COUNT = 50_000_000;
const MAX_ASPECT_RATIO = 8;

/** Reads an analyzer's export, or a PNG or JPEG image of its QR code. */
export async function readAnalyzerFile(filePath: string): Promise<AnalyzerReading[]> {
  const bytes = await readBoundedFile(filePath);
  const image = decodeImage(bytes);
  if (!image) return readAnalyzerBytes(bytes);

  const { width, height } = image;
  if (!(Math.max(width, height) / Math.min(width, height) <= MAX_ASPECT_RATIO)) {
    throw new AppError('qrCodeNotFound', `an image of ${width} × ${height} is too narrow`);
  }
  return readAnalyzerBytes(await decodeQrImage(async (side) => scaleImage(image, side)));
}

async function readBoundedFile(filePath: string): Promise<Buffer> {
  const throwUnreadable = (cause: unknown): never => {
    throw new AppError('analyzerFileUnreadable', `cannot read ${filePath}: ${String(cause)}`);
  };
  const status = await stat(filePath).catch(throwUnreadable);
  if (!status.isFile()) throwUnreadable('not a regular file');
  if (status.size > LIMITS.fileBytes) {
    throw new AppError('analyzerDataTooLarge', `${filePath} exceeds ${LIMITS.fileBytes} bytes`);
  }
  return readFile(filePath).catch(throwUnreadable);
}

function decodeImage(bytes: Buffer): PixelImage | null {
  const signature = bytes.toString('hex', 0, 4);
  try {
    if (signature.startsWith(JPEG_SIGNATURE)) return decodeJpeg(bytes);
    if (signature !== PNG_SIGNATURE) return null;
    const pixelCount = bytes.readUInt32BE(PNG_WIDTH_OFFSET) * bytes.readUInt32BE(PNG_HEIGHT_OFFSET);
    if (pixelCount <= MAX_PIXEL_COUNT) return PNG.sync.read(bytes);
  } catch (error) {
    throw new AppError('analyzerFileUnreadable', `invalid image: ${String(error)}`);
  }
  throw new AppError('analyzerDataTooLarge', `image exceeds ${MAX_PIXEL_COUNT} pixels`);
}
