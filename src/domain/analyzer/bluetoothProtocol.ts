import { strFromU8 } from 'fflate';
import { AppError } from '../errors/appError';

export const REQUESTED_MTU = 512;
export const DATA_SERVICE_UUID = expandUuid(0x2000);

const CHUNK_COUNT_CHARACTERISTIC = 0x3000;
const MAX_CHUNK_COUNT = 25;

export function isAnalyzerName(deviceName: string): boolean {
  return deviceName.toLowerCase().startsWith('testo 300');
}

/** Reads a testo 300's chunks and joins them as bytes, since a chunk can end within a character. */
export async function readChunks(
  readCharacteristic: (uuid: string) => Promise<Uint8Array>,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array> {
  const countText = strFromU8(await readCharacteristic(expandUuid(CHUNK_COUNT_CHARACTERISTIC)));
  const chunkCount = Number.parseInt(countText, 10);
  if (chunkCount === 0) throw new AppError('analyzerNoReading', 'chunk count is 0');
  if (!(chunkCount > 0 && chunkCount <= MAX_CHUNK_COUNT)) {
    throw new AppError('analyzerDataDamaged', `chunk count "${countText}" is not in 0..25`);
  }

  const bytes: number[] = [];
  for (let chunkNumber = 1; chunkNumber <= chunkCount; chunkNumber += 1) {
    bytes.push(...(await readCharacteristic(expandUuid(CHUNK_COUNT_CHARACTERISTIC + chunkNumber))));
    onProgress(chunkNumber / chunkCount);
  }
  return Uint8Array.from(bytes);
}

function expandUuid(shortUuid: number): string {
  return `0000${shortUuid.toString(16)}-0000-1000-8000-00805f9b34fb`;
}
